import type { Me } from "@bcs/shared/api/accounts"
import { openRightsOfPickedFolder } from "@/features/rights/rights.menus"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import type { Entries } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"

export function adminMoreRows(me: Me): Entries<GroupRow> {
	return [
		{ label: t("alerts.title"), icon: "warning-outline", count: me.openAlerts, onPress: () => openScreen("Alerts") },
		{ label: t("admin.devices.title"), icon: "phone-portrait-outline", count: me.pendingDevices, onPress: () => openScreen("Devices") },
		{ label: t("admin.members.title"), icon: "person-outline", onPress: () => openScreen("Members") },
		{ label: t("admin.groups.title"), icon: "people-outline", onPress: () => openScreen("Groups") },
		{ label: t("admin.rights.title"), icon: "key-outline", onPress: openRightsOfPickedFolder },
		{ label: t("audit.title"), icon: "reader-outline", onPress: () => openScreen("Audit") },
		{ label: t("settings.usage.title"), icon: "server-outline", onPress: () => openScreen("Usage") }
	]
}
