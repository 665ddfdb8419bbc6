import type { Me } from "@bcs/shared/api/accounts"
import type { Entry } from "@bcs/shared/api/files"
import type { Entries } from "@/components/actions"
import type { MenuEntry } from "@/components/menu"
import type { GroupRow } from "@/components/rowGroup"
import { pickFolder } from "@/features/files/pickers/pickFolder"
import { t } from "@/lib/i18n"
import { openScreen } from "@/lib/navigation"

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
