import type { Me } from "@bcs/shared/api/accounts"
import type { Entry } from "@bcs/shared/api/files"
import { pickFolder } from "@/features/browse/pickers/pickFolder"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import type { Entries } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"
import type { MenuEntry } from "@/ui/overlay/menu"

async function openRightsOfPickedFolder(): Promise<void> {
	const folder = await pickFolder({ title: t("admin.rights.title"), confirmLabel: t("admin.rights.pick"), level: "manage" })

	if (folder) {
		openScreen("FolderRights", { folderId: folder.id })
	}
}

export function adminMoreRows(me: Me): Entries<GroupRow> {
	return [
		{ label: t("admin.devices.title"), icon: "phone-portrait-outline", count: me.pendingDevices, onPress: () => openScreen("Devices") },
		{ label: t("admin.members.title"), icon: "person-outline", onPress: () => openScreen("Members") },
		{ label: t("admin.groups.title"), icon: "people-outline", onPress: () => openScreen("Groups") },
		{ label: t("admin.rights.title"), icon: "key-outline", onPress: openRightsOfPickedFolder },
		{ label: t("audit.title"), icon: "reader-outline", onPress: () => openScreen("Audit") }
	]
}

export function adminItemEntries(item: Entry): Entries<MenuEntry> {
	return [
		item.kind === "folder" && {
			label: t("admin.rights.title"),
			icon: "key-outline",
			needs: { level: "manage", held: item.level },
			onPress: () => openScreen("FolderRights", { folderId: item.id })
		}
	]
}
