import type { cards as english } from "@/locales/en/cards"
import type { Translation } from "@/locales/types"

export const cards: Translation<typeof english> = { title: "名刺" }
