import { reason } from "@bcs/shared/api/common"
import type { StoredFile, Version } from "@bcs/shared/api/files"
import { makeVersionCurrent } from "@/features/trash/trash.queries"
import { showToast } from "@/lib/device/toast"
import { formatDateTime, formatSize, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { askForText } from "@/ui/overlay/askForText"
import { attempt, confirm } from "@/ui/overlay/dialogs"

export function versionTitle({ number, restoredFrom }: Version): string {
	return joinFacts(
		t("trash.versions.number", { number }),
		restoredFrom !== null && t("trash.versions.restoredFrom", { number: restoredFrom })
	)
}

export function versionFacts({ createdAt, size, createdBy }: Version): string {
	return joinFacts(formatDateTime(createdAt), formatSize(size), createdBy.displayName)
}

/** Asks first, and for a voucher asks why. Resolves with whether the version was restored. */
export async function restoreVersion(file: StoredFile, { id, number }: Version): Promise<boolean> {
	const question = {
		title: t("trash.versions.question", { number }),
		message: t("trash.versions.explanation"),
		confirmLabel: t("trash.restore")
	}

	async function save(why?: string): Promise<void> {
		await makeVersionCurrent(id, why)

		showToast(t("trash.versions.restored"))
	}

	if (file.voucherId) {
		return Boolean(await askForText({ ...question, label: t("trash.versions.reason"), schema: reason.min(1, "reason_required"), save }))
	}

	return (await confirm(question)) && attempt(save)
}
