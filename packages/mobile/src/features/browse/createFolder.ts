import type { Page } from "@bcs/shared/api/common"
import type { Folder, FolderEntry } from "@bcs/shared/api/files"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { itemName } from "@bcs/shared/rules/names"
import { api, isApiError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { askForText } from "@/ui/overlay/askForText"

export async function askForNewFolder(parentId: string): Promise<void> {
	await askForText({
		title: t("files.newFolder"),
		label: t("files.folderName"),
		confirmLabel: t("files.create"),
		schema: itemName,
		save: name => api.post("/folders", { parentId, name })
	})
}

async function findSubfolder(parentId: string, name: string, cursor?: string): Promise<FolderEntry | undefined> {
	const { data } = await api.get<Page<FolderEntry>>(`/folders/${parentId}/children`, {
		params: { kind: "folder", limit: MAX_PAGE_SIZE, cursor }
	})

	return data.items.find(folder => folder.name === name) ?? (data.nextCursor ? findSubfolder(parentId, name, data.nextCursor) : undefined)
}

/** The id of the subfolder of that name, made if it is not there yet. */
export async function ensureSubfolder(parentId: string, name: string): Promise<string> {
	try {
		return (await api.post<Folder>("/folders", { parentId, name })).data.id
	} catch (error) {
		const existing = isApiError(error, "name_taken") && (await findSubfolder(parentId, name.normalize("NFC")))

		if (!existing) {
			throw error
		}

		return existing.id
	}
}
