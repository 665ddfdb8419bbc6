import type { FileEntry } from "@bcs/shared/api/files"
import { type VoucherSource, voucherSource } from "@bcs/shared/api/vouchers"
import { captureFor } from "@/features/transfers/outbox/interruptedCapture"
import { sendScan } from "@/features/transfers/outbox/outbox"
import { createVoucherFromFile } from "@/features/vouchers/vouchers.queries"
import { scanDocument } from "@/lib/device/camera"
import { chooseFiles } from "@/lib/device/filePicker"
import type { LocalFile } from "@/lib/device/localFile"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Dialog } from "@/ui/overlay/dialog"
import { attempt, showError } from "@/ui/overlay/dialogs"
import { openOverlay } from "@/ui/overlay/overlay.store"

type Answer<Value> = { value: Value; label: string }

/** A dialog stacks its buttons from the bottom up. */
function choose<Value>(title: string, message: string, answers: Answer<Value>[], dismissible: boolean): Promise<Value | undefined> {
	return openOverlay<Value>(close => (
		<Dialog
			title={title}
			message={message}
			onClose={() => dismissible && close()}
			buttons={
				<>
					{dismissible && (
						<Button
							variant="plain"
							className="w-full"
							label={t("common.cancel")}
							onPress={() => close()}
						/>
					)}
					{[...answers].reverse().map(({ value, label }) => (
						<Button
							key={label}
							variant="secondary"
							className="w-full"
							label={label}
							onPress={() => close(value)}
						/>
					))}
				</>
			}
		/>
	))
}

/** One document's failure stops no other. */
async function keep(documents: LocalFile[][], source: VoucherSource): Promise<void> {
	const failures: unknown[] = []

	for (const pages of documents) {
		await sendScan({ pages, source }).catch(error => failures.push(error))
	}

	if (failures.length > 0) {
		showError(failures[0])
	}
}

export async function scanVouchers(): Promise<void> {
	const pages = await captureFor({ source: "scan" }, scanDocument).catch(error => (showError(error), []))
	const count = pages.length

	const answers = [
		{ value: true, label: t("vouchers.add.together") },
		{ value: false, label: t("vouchers.add.apart", { count }) }
	]

	// There is no way to cancel, and the pages are kept even if the dialog is closed for the member, as at a sign-out.
	const together = count > 1 && (await choose(t("vouchers.add.howMany", { count }), t("vouchers.add.howManyHint"), answers, false))

	await keep(together ? [pages] : pages.map(page => [page]), "scan")
}

export async function uploadVouchers(source: VoucherSource): Promise<void> {
	const files = await chooseFiles().catch(error => (showError(error), []))

	await keep(
		files.map(file => [file]),
		source
	)
}

export async function fileAsVoucher({ id, name }: FileEntry): Promise<void> {
	const answers = voucherSource.options.map(value => ({ value, label: t(`vouchers.source.${value}`) }))
	const source = await choose(t("vouchers.add.fileAs"), t("vouchers.add.fileAsHint", { name }), answers, true)

	if (source) {
		await attempt(async () => openScreen("Voucher", { voucherId: (await createVoucherFromFile(id, source)).id }))
	}
}
