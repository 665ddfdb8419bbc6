import type { VoucherFilter } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { omit } from "es-toolkit/object/omit"
import { valueText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"

/** The submitter's name is kept beside the filter, which holds only the id. */
export type VoucherSearch = { filter: VoucherFilter; submitterName?: string }

export type Condition = { label: string; without: VoucherSearch }

const RANGES = { date: "txDate", amount: "amountYen", received: "receivedDate", saved: "txDate" } as const
const VALUES = ["counterparty", "docType", "source", "registrationNumber", "ledgerRef", "memo"] as const

/** Each part of a search in words, with the search that remains when it is taken away. */
export function conditionsOf(search: VoucherSearch): Condition[] {
	const { filter, submitterName } = search

	function condition(name: string, text: string, ...keys: (keyof VoucherFilter)[]): Condition {
		return { label: `${name}: ${text}`, without: { ...search, filter: omit(filter, keys) } }
	}

	const ranges = (["date", "amount", "received", "saved"] as const).map(range => {
		const keys = [`${range}From`, `${range}To`] as const
		const [from, to] = keys.map(key => filter[key]).map(bound => (bound === undefined ? "" : valueText(RANGES[range], bound)))
		const name = t(range === "saved" ? "vouchers.edits.first" : `vouchers.fields.${RANGES[range]}`)

		return (from || to) && condition(name, t("vouchers.search.range", { from, to }).trim(), ...keys)
	})

	return compact([
		...ranges,
		...VALUES.map(field => filter[field] && condition(t(`vouchers.fields.${field}`), valueText(field, filter[field]), field)),
		filter.submittedBy && condition(t("vouchers.search.submittedBy"), submitterName ?? "", "submittedBy"),
		filter.confirmed !== undefined &&
			condition(
				t("vouchers.search.confirmed"),
				t(filter.confirmed ? "vouchers.status.confirmed" : "vouchers.status.unconfirmed"),
				"confirmed"
			),
		filter.empty && condition(t("vouchers.search.empty"), t(`vouchers.fields.${filter.empty}`), "empty"),
		filter.deleted && condition(t("vouchers.search.deleted"), t(`vouchers.search.deletedOptions.${filter.deleted}`), "deleted")
	])
}
