import type { Entry } from "@bcs/shared/api/files"
import { splitExtension, typedItemName, typeOfName } from "@bcs/shared/rules/names"
import { renameEntry } from "@/features/files/files.queries"
import { t } from "@/lib/i18n/i18n"
import { saveName } from "@/ui/form/saveChanges"
import { askForText } from "@/ui/overlay/askForText"
import { confirm } from "@/ui/overlay/dialogs"

/** Without its extension a file no longer opens in its app, so the extension stays unless the member says otherwise. */
async function settleExtension({ kind, name }: Entry, typed: string): Promise<string> {
	if (kind === "folder" || !typeOfName(name) || typeOfName(name) === typeOfName(typed)) {
		return typed
	}

	const { extension } = splitExtension(name)
	const kept = typed + extension

	const isMeant = await confirm({
		title: t("files.extension.title"),
		message: t("files.extension.message", { typed, kept }),
		confirmLabel: t("files.extension.change"),
		cancelLabel: t("files.extension.keep", { extension })
	})

	return isMeant ? typed : kept
}

export async function renameItem(item: Entry): Promise<void> {
	await askForText({
		title: t("files.rename"),
		label: t("files.name"),
		initial: item.name,
		schema: typedItemName,
		save: async typed => saveName(item, await settleExtension(item, typed), t("files.name"), body => renameEntry(item, body))
	})
}
