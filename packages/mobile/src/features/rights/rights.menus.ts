import type { Entry } from "@bcs/shared/api/files"
import { pickFolder } from "@/features/browse/pickers/pickFolder"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import type { Entries } from "@/ui/controls/actions"
import type { MenuEntry } from "@/ui/overlay/menu"

export async function openRightsOfPickedFolder(): Promise<void> {
	const folder = await pickFolder({ title: t("admin.rights.title"), confirmLabel: t("admin.rights.pick"), level: "manage" })

	if (folder) {
		openScreen("FolderRights", { folderId: folder.id })
	}
}

export function rightsItemEntries(item: Entry): Entries<MenuEntry> {
	return [
		item.kind === "folder" && {
			label: t("admin.rights.title"),
			icon: "key-outline",
			needs: { level: "manage", held: item.level },
			onPress: () => openScreen("FolderRights", { folderId: item.id })
		}
	]
}
