import { Platform } from "react-native"

/** An address needs dots, colons, a slash and hex letters, which no numeric keypad has. */
export const ADDRESS_INPUT = { kind: "code", keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "default" } as const
