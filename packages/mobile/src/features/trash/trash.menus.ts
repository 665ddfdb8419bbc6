import type { Me } from "@bcs/shared/api/accounts"
import type { Entry } from "@bcs/shared/api/files"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { type Entries, needsEdit } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"
import type { MenuEntry } from "@/ui/overlay/menu"

export function trashMoreRows({ user, rootFolderId, sharedFolderId }: Me): Entries<GroupRow> {
	return [
		{ label: t("trash.title"), icon: "trash-outline", onPress: () => openScreen("Trash") },
		{
			label: t("trash.rewind.title"),
			icon: "play-back-outline",
			onPress: () => openScreen("Rewind", { folderId: user.role === "admin" ? rootFolderId : sharedFolderId })
		}
	]
}

export function trashItemEntries(item: Entry): Entries<MenuEntry> {
	return [
		item.kind === "folder" && {
			label: t("trash.rewind.title"),
			icon: "play-back-outline",
			needs: needsEdit(item.level),
			onPress: () => openScreen("Rewind", { folderId: item.id })
		}
	]
}
