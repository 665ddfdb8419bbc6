import { createMMKV } from "react-native-mmkv"

/** Small values that are no secret. They go when the app is removed. */
export const preferences = createMMKV({ id: "preferences" })
