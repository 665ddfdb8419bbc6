import { itemName } from "@bcs/shared/rules/names"
import { createFolder, findSubfolder } from "@/features/browse/browse.queries"
import { isApiError } from "@/lib/api/http"
import { t } from "@/lib/i18n/i18n"
import { askForText } from "@/ui/overlay/askForText"

export async function askForNewFolder(parentId: string): Promise<void> {
	await askForText({
		title: t("files.newFolder"),
		label: t("files.folderName"),
		confirmLabel: t("files.create"),
		schema: itemName,
		save: name => createFolder(parentId, name)
	})
}

/** The id of the subfolder of that name, made if it is not there yet. */
export async function ensureSubfolder(parentId: string, name: string): Promise<string> {
	try {
		return (await createFolder(parentId, name)).id
	} catch (error) {
		const existing = isApiError(error, "name_taken") && (await findSubfolder(parentId, name.normalize("NFC")))

		if (!existing) {
			throw error
		}

		return existing.id
	}
}
