import type { Entry, FileEntry } from "@bcs/shared/api/files"
import { rankOf } from "@bcs/shared/rules/rights"
import { minBy } from "es-toolkit/array/minBy"
import { archiveEntry } from "@/features/archive/archive.menus"
import { deleteItems, moveItems } from "@/features/files/changeItems"
import { fetchFile } from "@/features/files/files.queries"
import { renameItem } from "@/features/files/renameItem"
import { networksItemEntries } from "@/features/networks/networks.menus"
import { rightsItemEntries } from "@/features/rights/rights.menus"
import { shareFile } from "@/features/shares/components/shareSheet"
import { startDownload } from "@/features/transfers/transfers"
import { uploadNewVersion } from "@/features/transfers/uploadNewVersion"
import { trashItemEntries } from "@/features/trash/trash.menus"
import { vouchersItemEntries } from "@/features/vouchers/vouchers.menus"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { type Entries, needsEdit } from "@/ui/controls/actions"
import { showError } from "@/ui/overlay/dialogs"
import type { MenuEntry } from "@/ui/overlay/menu"

type Context = {
	/** Where the folder picker opens. */
	folderId?: string
	onMoved?: () => void
	onDeleted?: () => void
}

async function download(files: FileEntry[]): Promise<void> {
	try {
		for (const { id } of files) {
			const { name, currentVersion } = await fetchFile(id)
			const { id: versionId, size, sha256, mime } = currentVersion

			startDownload({ versionId, name, size, sha256, mime })
		}
	} catch (error) {
		showError(error)
	}
}

/** Files come one by one, and stay readable in the app. A folder comes only as a ZIP. */
export function downloadEntries(items: Entry[]): Entries<MenuEntry> {
	const files = items.filter(item => item.kind === "file")
	const hasFolder = files.length < items.length

	return [
		!hasFolder && { label: t("files.download"), icon: "download-outline", needs: { online: true }, onPress: () => download(files) },
		(hasFolder || files.length > 1) && archiveEntry(items)
	]
}

/** Move and Delete, for one item or a selection. The lowest level among them decides. */
function moveAndDeleteEntries(items: Entry[], { folderId, onMoved, onDeleted }: Context): MenuEntry[] {
	const availability = {
		needs: needsEdit(minBy(items, item => rankOf(item.level))?.level),
		blockedBecause: items.some(item => item.kind === "folder" && item.builtIn) && t("errors.built_in")
	}

	return [
		{
			...availability,
			label: t("files.move"),
			icon: "arrow-redo-outline",
			onPress: async () => (await moveItems(items, folderId)).length && onMoved?.()
		},
		{
			...availability,
			label: t("common.delete"),
			icon: "trash-outline",
			destructive: true,
			onPress: async () => (await deleteItems(items)).length && onDeleted?.()
		}
	]
}

export function selectionEntries(items: Entry[], folderId: string | undefined, onDone: () => void): Entries<MenuEntry> {
	return [...downloadEntries(items), ...moveAndDeleteEntries(items, { folderId, onMoved: onDone, onDeleted: onDone })]
}

/** What other features offer on a file or folder. */
export function featureEntries(item: Entry): Entries<MenuEntry> {
	return [...vouchersItemEntries(item), ...rightsItemEntries(item), ...networksItemEntries(item), ...trashItemEntries(item)]
}

export function itemEntries(item: Entry, context: Context): Entries<MenuEntry> {
	const needs = needsEdit(item.level)

	return [
		item.kind === "file" && {
			label: t("files.share.action"),
			icon: "people-outline",
			needs: { online: true },
			onPress: () => shareFile(item)
		},
		item.kind === "file" && {
			label: t("files.newVersion"),
			icon: "cloud-upload-outline",
			needs,
			onPress: () => uploadNewVersion(item)
		},
		{ label: t("files.rename"), icon: "pencil-outline", needs, onPress: () => renameItem(item) },
		...moveAndDeleteEntries([item], context),
		...featureEntries(item)
	]
}

export function recentEntry(): MenuEntry {
	return { label: t("files.recent.title"), icon: "time-outline", onPress: () => openScreen("Recent") }
}
