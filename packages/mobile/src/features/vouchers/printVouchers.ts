import { previewKindOf } from "@bcs/shared/api/previews"
import { withConfirmation } from "@bcs/shared/rules/vouchers"
import { type Voucher, voucherField } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { fetchAllVoucherEdits, fetchAllVouchers, fetchVoucherTotals } from "@/features/vouchers/vouchers.queries"
import { conditionsOf, type VoucherSearch } from "@/features/vouchers/voucherSearch"
import { attributeText, editText, statusOf, totalsText } from "@/features/vouchers/voucherText"
import { ExplainedError } from "@/lib/api/errorText"
import { fetchPreview } from "@/lib/api/previews"
import { print } from "@/lib/device/print"
import { formatDateTime, formatNumber, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"

const MAX_PRINTED_ROWS = 5000
const COLUMNS = ["txDate", "amountYen", "counterparty", "docType", "ledgerRef", "memo"] as const

function printedAt(): string {
	return t("vouchers.printedAt", { time: formatDateTime(new Date()) })
}

export async function printList(search: VoucherSearch): Promise<void> {
	const totals = await fetchVoucherTotals(search.filter)

	if (totals.count > MAX_PRINTED_ROWS) {
		throw new ExplainedError(t("vouchers.tooManyToPrint", { number: formatNumber(MAX_PRINTED_ROWS) }))
	}

	const vouchers = await fetchAllVouchers({ ...search.filter, ...search.order })
	const { figures, caveats } = totalsText(totals)

	await print({
		title: t("vouchers.title"),
		lines: compact([joinFacts(...conditionsOf(search).map(condition => condition.label)), joinFacts(figures, caveats), printedAt()]),
		tables: [
			{
				head: [...COLUMNS.map(field => t(`vouchers.fields.${field}`)), t("vouchers.search.confirmed")],
				rows: vouchers.map(voucher => [...COLUMNS.map(field => attributeText(voucher, field)), statusOf(voucher).label]),
				rightAligned: COLUMNS.indexOf("amountYen")
			}
		]
	})
}

async function everyPage({ currentVersionId, mime }: Voucher): Promise<string[]> {
	const pictures: string[] = []

	for (let total = previewKindOf(mime) === "image" ? 1 : 0; pictures.length < total;) {
		const { uri, pageCount } = await fetchPreview(currentVersionId, pictures.length + 1, "page")

		pictures.push(uri)
		total = pageCount
	}

	return pictures
}

export async function printVoucher(voucher: Voucher): Promise<void> {
	const edits = withConfirmation(await fetchAllVoucherEdits(voucher.id), voucher)

	const facts = [
		...voucherField.options.map(field => [t(`vouchers.fields.${field}`), attributeText(voucher, field)]),
		[t("vouchers.search.confirmed"), statusOf(voucher).label],
		[t("vouchers.savedAt"), formatDateTime(voucher.savedAt)],
		[t("vouchers.search.submittedBy"), voucher.submittedBy.displayName],
		["SHA-256", voucher.sha256]
	]

	const history = edits.reverse().map(edit => {
		const { title, change = "" } = editText(edit)

		return [formatDateTime(edit.at), title, change, edit.reason ?? "", edit.user.displayName]
	})

	await print({
		title: voucher.name,
		lines: [printedAt()],
		tables: [{ rows: facts }, { rows: history }],
		pictures: await everyPage(voucher)
	})
}
