import { typedItemName } from "@bcs/shared/rules/names"
import { createFolder } from "@/features/browse/browse.queries"
import { t } from "@/lib/i18n/i18n"
import { askForText } from "@/ui/overlay/askForText"

export async function askForNewFolder(parentId: string): Promise<void> {
	await askForText({
		title: t("files.newFolder"),
		label: t("files.folderName"),
		confirmLabel: t("files.create"),
		schema: typedItemName,
		save: name => createFolder(parentId, name)
	})
}
