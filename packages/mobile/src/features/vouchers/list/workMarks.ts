import type { Voucher, VoucherFilter } from "@bcs/shared/api/vouchers"
import { isIncomplete } from "@bcs/shared/rules/vouchers"
import { compact } from "es-toolkit/array/compact"
import { omitBy } from "es-toolkit/object/omitBy"
import { t } from "@/lib/i18n/i18n"

/** What can need work, by the name of its count in the totals: the filter's parameter and value that find it. */
export const WORK = {
	unconfirmed: ["confirmed", false],
	unchecked: ["checked", false],
	incomplete: ["incomplete", true],
	duplicate: ["duplicate", true],
	keepPaper: ["keepPaper", true]
} as const

export type Work = keyof typeof WORK

export const WORK_KINDS = Object.keys(WORK) as Work[]

export function asksFor(filter: VoucherFilter, work: Work): boolean {
	const [parameter, value] = WORK[work]

	return filter[parameter] === value
}

export function withoutWork(filter: VoucherFilter): VoucherFilter {
	return omitBy(filter, (_, parameter) => WORK_KINDS.some(work => WORK[work][0] === parameter && asksFor(filter, work)))
}

/** A row's warnings, in the words of their filters. Fields that recognition may yet fill are not called empty. */
export function warningsOf(voucher: Voucher): string[] {
	return compact([
		isIncomplete(voucher) && voucher.ocrStatus !== "queued" && t("monthEnd.marks.incomplete"),
		voucher.duplicate && t("monthEnd.marks.duplicate"),
		voucher.keepPaper.length > 0 && t("monthEnd.marks.keepPaper")
	])
}
