import { PasswordScreen } from "@/features/settings/screens/password"
import { SettingsScreen } from "@/features/settings/screens/settings"
import { SupportScreen } from "@/features/support/screens/support"
import type { Routes } from "@/lib/navigation"

export type SettingsParams = { Settings: undefined; Password: undefined; Support: undefined }

export const settingsRoutes: Routes<SettingsParams> = {
	Settings: { screen: SettingsScreen, path: "settings", title: "settings.title" },
	Password: { screen: PasswordScreen, path: "settings/password", title: "settings.changePassword" },
	Support: { screen: SupportScreen, path: "settings/support", title: "settings.support.title" }
}
