import type { Difference, Duplicate, Voucher, VoucherEdit, VoucherField, VoucherTotals } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { formatDate, formatNumber, formatYen, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { Tone } from "@/ui/theme"

type Status = "deleted" | "confirmed" | "queued" | "failed" | "unconfirmed"

const TONES: Record<Status, Tone> = { deleted: "danger", confirmed: "muted", queued: "action", failed: "danger", unconfirmed: "warning" }

/** An attribute as it is shown. The history holds every value as text. */
export function valueText(field: VoucherField, value: string | number): string {
	switch (field) {
		case "txDate":
		case "receivedDate":
			return formatDate(String(value))
		case "amountYen":
			return formatYen(Number(value))
		case "docType":
			return t(`vouchers.docType.${value as Voucher["docType"]}`)
		case "source":
			return t(`vouchers.source.${value as Voucher["source"]}`)
		default:
			return String(value)
	}
}

export function attributeText(voucher: Voucher, field: VoucherField): string {
	const value = voucher[field]

	return value === null ? "" : valueText(field, value)
}

export function statusOf({ deleted, confirmed, ocrStatus }: Voucher): { label: string; tone: Tone } {
	const reading = ocrStatus === "queued" || ocrStatus === "failed" ? ocrStatus : "unconfirmed"
	const status = deleted ? "deleted" : confirmed ? "confirmed" : reading

	return { label: t(`vouchers.status.${status}`), tone: TONES[status] }
}

/** A line of history as its heading and, unless that says it all, its old and new values. */
export function editText({ field, oldValue, newValue }: Pick<VoucherEdit, "field" | "oldValue" | "newValue">): {
	title: string
	change?: string
} {
	if (field === "confirmed") {
		return { title: t("vouchers.status.confirmed") }
	}

	if (field === "deleted") {
		return { title: t(newValue === "true" ? "vouchers.edits.deleted" : "vouchers.edits.restored") }
	}

	if (field === "checked") {
		return { title: t(newValue === "true" ? "monthEnd.edits.checked" : "monthEnd.edits.cleared") }
	}

	const [from, to] = [oldValue, newValue].map(value => {
		if (value === null) {
			return t("vouchers.edits.empty")
		}

		return field === "file" ? t("vouchers.edits.version", { number: value }) : valueText(field, value)
	})

	return { title: t(`vouchers.fields.${field}`), change: t("vouchers.edits.change", { from, to }) }
}

export function differenceText(difference: Difference): string {
	return t("vouchers.differs.line", editText(difference))
}

export function duplicateText([first, second]: Duplicate[]): string {
	return compact([
		first && t(`vouchers.duplicate.${first.same}`, { person: first.submittedBy.displayName, date: formatDate(first.savedAt) }),
		second && t("vouchers.duplicate.more")
	]).join("\n")
}

export function totalsText({ count, totalYen, withoutAmount, complete, leavesOutMarked }: VoucherTotals): {
	figures: string
	caveats: string
} {
	return {
		figures: t("vouchers.totals", { count, number: formatNumber(count), total: formatYen(totalYen) }),
		caveats: joinFacts(
			!complete && t("vouchers.onlyVisible"),
			leavesOutMarked && t("networks.marks.leftOut"),
			withoutAmount > 0 && t("vouchers.withoutAmount", { count: withoutAmount })
		)
	}
}

export function choicesOf<Value extends string>(field: VoucherField, values: readonly Value[]): { value: Value; label: string }[] {
	return values.map(value => ({ value, label: valueText(field, value) }))
}
