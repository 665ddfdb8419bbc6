import { reason as reasonText } from "@bcs/shared/api/common"
import type { Entry } from "@bcs/shared/api/files"
import { pickFolder } from "@/features/browse/pickers/pickFolder"
import { deleteEntry, moveEntry } from "@/features/files/files.queries"
import { offerUndo } from "@/features/trash/offerUndo"
import { errorText } from "@/lib/api/errorText"
import { isApiError, UnansweredError, UnreachableError } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { showToast } from "@/lib/device/toast"
import { t } from "@/lib/i18n/i18n"
import { hideSnackbar, showSnackbar } from "@/ui/feedback/snackbar.store"
import { askForText } from "@/ui/overlay/askForText"
import { confirm, endsAccess, inform } from "@/ui/overlay/dialogs"

const FAILURES_NAMED = 5

/** One refusal does not stop the rest. Resolves with the items that were changed, once the others have been named. */
async function changeEach(items: Entry[], change: (item: Entry) => Promise<"cancelled" | undefined>): Promise<Entry[]> {
	const changed: Entry[] = []
	const failures: string[] = []
	let isUnknown = false

	for (const [index, item] of items.entries()) {
		if (items.length > 1) {
			showSnackbar(t("files.working", { done: index, total: items.length }))
		}

		try {
			if ((await change(item)) === "cancelled") {
				break
			}

			changed.push(item)
		} catch (error) {
			if (endsAccess(error)) {
				return []
			}

			failures.push(`${item.name}: ${errorText(error)}`)

			if (error instanceof UnreachableError || isApiError(error, "device_held")) {
				isUnknown = error instanceof UnansweredError

				break
			}
		}
	}

	hideSnackbar()
	void refreshQueries()

	if (failures.length > 0) {
		await inform(
			t(isUnknown ? "common.resultUnknown" : "files.notChanged", { count: items.length - changed.length }),
			failures.slice(0, FAILURES_NAMED).join("\n\n")
		)
	}

	return changed
}

export async function moveItems(items: Entry[], startId?: string): Promise<Entry[]> {
	const target = await pickFolder({
		title: t("files.moveTitle", { count: items.length, name: items[0]?.name }),
		confirmLabel: t("files.moveHere"),
		level: "edit",
		startId,
		moving: items
	})

	if (!target) {
		return []
	}

	const moved = await changeEach(items, async item => {
		await moveEntry(item, target.id)
	})

	if (moved.length > 0) {
		showToast(t("files.moved"))
	}

	return moved
}

function askForReason(item: Entry): Promise<string | undefined> {
	return askForText({
		title: t("files.reasonTitle"),
		message: t(`files.reasonMessage.${item.kind}`, { name: item.name }),
		label: t("files.reason"),
		confirmLabel: t("common.delete"),
		destructive: true,
		schema: reasonText.min(1, "reason_required")
	})
}

export async function deleteItems(items: Entry[]): Promise<Entry[]> {
	const [first] = items
	const title = items.length === 1 ? t("files.deleteOne", { name: first?.name }) : t("files.deleteMany", { count: items.length })

	if (!(await confirm({ title, message: t("files.deleteMessage"), confirmLabel: t("common.delete"), destructive: true }))) {
		return []
	}

	// Only the server knows whether a folder holds a voucher. One reason then serves the whole selection.
	let reason: string | undefined

	const deleted = await changeEach(items, async item => {
		try {
			await deleteEntry(item, reason)
		} catch (error) {
			if (!isApiError(error) || error.details.fields?.reason !== "reason_required") {
				throw error
			}

			reason = await askForReason(item)

			if (reason === undefined) {
				return "cancelled"
			}

			await deleteEntry(item, reason)
		}
	})

	if (deleted.length > 0) {
		offerUndo(deleted)
	}

	return deleted
}
