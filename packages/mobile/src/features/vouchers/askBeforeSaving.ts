import type { VoucherDetail } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { differencesOpenIn, draftText, type VoucherDraft } from "@/features/vouchers/hooks/useVoucherForm"
import { isBeingRead } from "@/features/vouchers/vouchers.queries"
import { differenceText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import { confirm } from "@/ui/overlay/dialogs"

const SEARCHED_BY = ["txDate", "counterparty", "amountYen"] as const

/** Whether to go on with a save. It asks if that would leave empty a field that the law searches by, or pass over what the document says. */
export async function askBeforeSaving(voucher: VoucherDetail, draft: VoucherDraft): Promise<boolean> {
	// A confirmed voucher's empty fields have been asked about once.
	const empty = SEARCHED_BY.filter(field => draft[field].trim() === "" && (!voucher.confirmed || draftText(voucher[field]) !== ""))
	const differences = differencesOpenIn(voucher, draft)

	const [first, ...others] = compact([
		!voucher.confirmed && isBeingRead(voucher) && { title: t("vouchers.ask.reading"), message: t("vouchers.ask.readingHint") },
		empty.length > 0 && {
			title: t("vouchers.ask.empty", { count: empty.length }),
			message: t("vouchers.ask.emptyHint", {
				fields: empty.map(field => t(`vouchers.fields.${field}`)).join(t("vouchers.ask.separator"))
			})
		},
		differences.length > 0 && { title: t("vouchers.ask.differs"), message: differences.map(differenceText).join("\n") }
	])

	return (
		!first ||
		confirm({
			title: first.title,
			message: [first, ...others].map(doubt => doubt.message).join("\n\n"),
			confirmLabel: t("vouchers.ask.saveAnyway"),
			cancelLabel: t("common.keepEditing")
		})
	)
}
