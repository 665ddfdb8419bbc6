import type { FileEntry } from "@bcs/shared/api/files"
import { type VoucherSource, voucherSource } from "@bcs/shared/api/vouchers"
import { partition } from "es-toolkit/array/partition"
import { captureFor } from "@/features/transfers/outbox/interruptedCapture"
import { sendScan } from "@/features/transfers/outbox/outbox"
import { createVoucherFromFile } from "@/features/vouchers/vouchers.queries"
import { conditionsOf } from "@/features/vouchers/voucherSearch"
import { setVoucherSearch, useVoucherSearch } from "@/features/vouchers/voucherSearch.store"
import { scanDocument } from "@/lib/device/camera"
import { chooseFiles } from "@/lib/device/filePicker"
import type { LocalFile } from "@/lib/device/localFile"
import { someNames } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { showSnackbar } from "@/ui/feedback/snackbar.store"
import { Dialog } from "@/ui/overlay/dialog"
import { attempt, inform, showError } from "@/ui/overlay/dialogs"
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

/** A new voucher has no date or name yet, so a search would hide it. */
function leaveSearch(): void {
	const search = useVoucherSearch.getState()

	if (conditionsOf(search).length > 0) {
		setVoucherSearch({ ...search, filter: {} })
		showSnackbar(t("vouchers.add.searchLeft"), { label: t("vouchers.add.searchAgain"), onPress: () => setVoucherSearch(search) })
	}
}

/** One document's failure stops no other. */
async function keep(documents: LocalFile[][], source: VoucherSource): Promise<void> {
	const [empty, filled] = partition(documents, pages => pages.some(page => page.size === 0))
	const failures: unknown[] = []

	for (const pages of filled) {
		// A PDF is presumed to be electronic. With its source left open, the server can propose that a scanner made it.
		const isOpen = source === "electronic" && pages[0]?.mime === "application/pdf"

		await sendScan({ pages, source: isOpen ? undefined : source }).catch(error => failures.push(error))
	}

	if (filled.length > failures.length) {
		leaveSearch()
	}

	if (empty.length > 0) {
		await inform(t("vouchers.add.empty"), t("vouchers.add.emptyHint", { names: someNames(empty.flat().map(page => page.name)) }))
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
