import { typeOfName } from "@bcs/shared/rules/names"
import { chooseFiles } from "@/lib/device/filePicker"
import { t } from "@/lib/i18n/i18n"
import { attempt, confirm } from "@/ui/overlay/dialogs"
import { queueUploads } from "./transfers"

/** A version takes the file's name, so one of another type is asked about first. A voucher takes the new file's name instead. */
export async function uploadNewVersion({ id, name, voucherId }: { id: string; name: string; voucherId?: string | null }): Promise<void> {
	await attempt(async () => {
		const [chosen] = await chooseFiles({ multiple: false })
		const question = {
			title: t("files.replace.otherType"),
			message: t("files.replace.otherTypeHint", { chosen: chosen?.name, name }),
			confirmLabel: t("files.replace.confirm")
		}

		if (chosen && (voucherId || typeOfName(chosen.name) === typeOfName(name) || (await confirm(question)))) {
			await queueUploads([chosen], { fileId: id })
		}
	})
}
