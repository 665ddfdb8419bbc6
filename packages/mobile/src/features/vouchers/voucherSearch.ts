import type { VoucherFilter, VoucherSort } from "@bcs/shared/api/vouchers"
import { compact } from "es-toolkit/array/compact"
import { omit } from "es-toolkit/object/omit"
import { asksFor, WORK, WORK_KINDS } from "@/features/vouchers/list/workMarks"
import { valueText } from "@/features/vouchers/voucherText"
import { t } from "@/lib/i18n/i18n"
import type { TableOrder } from "@/ui/table/column"

/** The submitter's name is kept beside the filter, which holds only the id. */
export type VoucherSearch = { filter: VoucherFilter; submitterName?: string; order?: TableOrder<VoucherSort> }

/** `kind` tells the conditions that a chip of their own may already show. */
export type Condition = { label: string; without: VoucherSearch; kind?: "date" | "work" }

const RANGES = { date: "txDate", amount: "amountYen", received: "receivedDate", saved: "txDate" } as const
const VALUES = ["counterparty", "docType", "source", "registrationNumber", "ledgerRef", "memo"] as const

/** Each part of a search in words, with the search that remains when it is taken away. */
export function conditionsOf(search: VoucherSearch): Condition[] {
	const { filter, submitterName } = search

	function condition(name: string, text: string, ...keys: (keyof VoucherFilter)[]): Condition {
		return {
			label: `${name}: ${text}`,
			kind: keys.includes("dateFrom") ? "date" : undefined,
			without: { ...search, filter: omit(filter, keys) }
		}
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
		filter.confirmed && condition(t("vouchers.search.confirmed"), t("vouchers.status.confirmed"), "confirmed"),
		filter.checked && condition(t("monthEnd.checkedBy"), t("monthEnd.checked"), "checked"),
		...WORK_KINDS.filter(work => asksFor(filter, work)).map(work => ({
			label: t(`monthEnd.marks.${work}`),
			without: { ...search, filter: omit(filter, [WORK[work][0]]) },
			kind: "work" as const
		})),
		filter.empty && condition(t("vouchers.search.empty"), t(`vouchers.fields.${filter.empty}`), "empty"),
		filter.deleted && condition(t("vouchers.search.deleted"), t(`vouchers.search.deletedOptions.${filter.deleted}`), "deleted")
	])
}
