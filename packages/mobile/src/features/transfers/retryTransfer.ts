import { reason } from "@bcs/shared/api/common"
import { t } from "@/lib/i18n/i18n"
import { askForText } from "@/ui/overlay/askForText"
import { enqueue } from "./queue/queue"
import { findTransfer, type Transfer } from "./queue/transfers.store"

/** Asks for one reason at a time, even if several uploads would each replace a voucher. */
let asking = Promise.resolve()

export function needsReason(transfer: Transfer | undefined): boolean {
	return transfer?.failure === "problems.reason_required"
}

async function askAndResend(id: string): Promise<void> {
	const transfer = findTransfer(id)

	if (transfer?.kind !== "upload" || !needsReason(transfer)) {
		return
	}

	const given = await askForText({
		title: t("transfers.replaceVoucher"),
		message: t("transfers.replaceVoucherHint", { name: transfer.name }),
		label: t("transfers.reason"),
		confirmLabel: t("transfers.replace"),
		multiline: true,
		schema: reason.min(1, "reason_required")
	})

	if (given && findTransfer(id)) {
		// The reason is stated when an upload begins, so one that had begun starts again.
		enqueue([{ ...transfer, reason: given, uploadPath: undefined }])
	}
}

export function retryTransfer(transfer: Transfer): void {
	if (needsReason(transfer)) {
		asking = asking.then(() => askAndResend(transfer.id))
	} else {
		enqueue([transfer])
	}
}
