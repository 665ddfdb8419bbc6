import type { admin as english } from "@/locales/en/admin"
import type { Translation } from "@/locales/types"

export const admin: Translation<typeof english> = { title: "管理" }
