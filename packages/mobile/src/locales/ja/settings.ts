import type { settings as english } from "@/locales/en/settings"
import type { Translation } from "@/locales/types"

export const settings: Translation<typeof english> = { title: "設定", more: "その他", administrator: "管理者", adminSection: "管理" }
