import type { Routes } from "@/lib/navigation"

export type SettingsParams = Record<never, never>

export const settingsRoutes: Routes<SettingsParams> = {}
