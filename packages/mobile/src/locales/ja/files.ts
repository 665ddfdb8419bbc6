import type { files as english } from "@/locales/en/files"
import type { Translation } from "@/locales/types"

export const files: Translation<typeof english> = { title: "ファイル" }
