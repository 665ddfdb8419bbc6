import type { transfers as english } from "@/locales/en/transfers"
import type { Translation } from "@/locales/types"

export const transfers: Translation<typeof english> = { title: "転送" }
