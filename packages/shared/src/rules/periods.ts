import { UTCDateMini } from "@date-fns/utc/date/mini"
import { addDays } from "date-fns/addDays"
import { addMonths } from "date-fns/addMonths"
import { format } from "date-fns/format"
import { startOfMonth } from "date-fns/startOfMonth"

const APRIL = 4

export const PERIODS = ["thisMonth", "lastMonth", "thisYear", "lastYear"] as const

export type Period = (typeof PERIODS)[number]

/** The first and last date of a period around today. Years are fiscal, and begin in the given month, from 1 to 12. */
export function datesOf(period: Period, today: string, fiscalYearStartMonth: number = APRIL): { dateFrom: string; dateTo: string } {
	const month = startOfMonth(new UTCDateMini(today))
	const year = addMonths(month, -((month.getMonth() + 1 - fiscalYearStartMonth + 12) % 12))
	const [current, months] = period.endsWith("Month") ? [month, 1] : [year, 12]
	const first = period.startsWith("last") ? addMonths(current, -months) : current

	return { dateFrom: format(first, "yyyy-MM-dd"), dateTo: format(addDays(addMonths(first, months), -1), "yyyy-MM-dd") }
}
