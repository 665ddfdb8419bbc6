import type { Me } from "@bcs/shared/api/accounts"
import type { ArchiveItem } from "@bcs/shared/api/archive"
import { saveExport } from "@/features/transfers/saveExport"
import { formatSize } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { Entries } from "@/ui/controls/actions"
import type { GroupRow } from "@/ui/lists/rowGroup"
import { confirm, showError } from "@/ui/overlay/dialogs"
import type { MenuEntry } from "@/ui/overlay/menu"
import { archiveUrl, saveArchive } from "./archive.queries"

/** From here the member is told the size first, as a folder does not show it. */
const LARGE = { fileCount: 500, size: 500e6 }

/** With a `hint`, it asks whatever the size. */
async function downloadArchive(items: ArchiveItem[], hint?: string): Promise<void> {
	try {
		const { id, name, fileCount, size } = await saveArchive(items)
		const amount = t("transfers.zipAmount", { count: fileCount, size: formatSize(size) })
		const question = {
			title: t("transfers.zipQuestion", { name }),
			message: [amount, hint].join("\n").trim(),
			confirmLabel: t("transfers.download")
		}
		const needsAsking = hint || fileCount >= LARGE.fileCount || size >= LARGE.size

		if (!needsAsking || (await confirm(question))) {
			await saveExport({ path: archiveUrl(id), name, mime: "application/zip", estimatedSize: size || undefined })
		}
	} catch (error) {
		showError(error)
	}
}

export function archiveEntry(items: ArchiveItem[]): MenuEntry {
	return { label: t("transfers.downloadZip"), icon: "archive-outline", needs: { online: true }, onPress: () => downloadArchive(items) }
}

export function archiveMoreRows({ rootFolderId }: Me): Entries<GroupRow> {
	return [
		{
			label: t("transfers.exportCompany"),
			icon: "archive-outline",
			needs: { online: true },
			onPress: () => downloadArchive([{ kind: "folder", id: rootFolderId }], t("transfers.exportCompanyHint"))
		}
	]
}
