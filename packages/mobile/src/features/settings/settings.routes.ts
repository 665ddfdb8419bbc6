import { PasswordScreen } from "@/features/settings/screens/password"
import { SettingsScreen } from "@/features/settings/screens/settings"
import { SupportScreen } from "@/features/support/screens/support"
import { UsageScreen } from "@/features/usage/screens/usage"
import type { Routes } from "@/lib/navigation"

export type SettingsParams = { Settings: undefined; Password: undefined; Support: undefined; Usage: undefined }

export const settingsRoutes: Routes<SettingsParams> = {
	Settings: { screen: SettingsScreen, path: "settings", title: "settings.title" },
	Password: { screen: PasswordScreen, path: "settings/password", title: "settings.changePassword" },
	Usage: { screen: UsageScreen, path: "admin/storage", title: "settings.usage.title" },
	Support: { screen: SupportScreen, path: "settings/support", title: "settings.support.title" }
}
