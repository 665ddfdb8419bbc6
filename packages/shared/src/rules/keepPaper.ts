import holidayCalendar from "@holiday-jp/holiday_jp"
import { addDays } from "date-fns/addDays"
import { addMonths } from "date-fns/addMonths"
import { formatISO } from "date-fns/formatISO"
import { isWeekend } from "date-fns/isWeekend"
import { parseISO } from "date-fns/parseISO"
import { millisecondsInDay } from "date-fns/constants"
import type { KeepPaperReason, Voucher } from "../api/vouchers"
import { startOfJapanDay } from "./japanTime"

export const CYCLE_MONTHS = 2
export const BUSINESS_DAYS = 7

function toPlainDate(day: Date): string {
	return formatISO(day, { representation: "date" })
}

export function isBusinessDay(day: Date): boolean {
	return !isWeekend(day) && !(toPlainDate(day) in holidayCalendar.holidays)
}

/** The last day on which paper received on a date may be saved as a scan: two months, then seven business days. */
export function scanDeadline(receivedDate: string): string {
	// As the Civil Code counts: from the next day to the day before the same date two months on, or to the month's end if it has no such date.
	const first = addDays(parseISO(receivedDate), 1)
	const counterpart = addMonths(first, CYCLE_MONTHS)
	let day = counterpart.getDate() === first.getDate() ? addDays(counterpart, -1) : counterpart

	for (let left = BUSINESS_DAYS; left > 0;) {
		day = addDays(day, 1)

		if (isBusinessDay(day)) {
			left--
		}
	}

	return toPlainDate(day)
}

type Scan = Pick<Voucher, "source" | "receivedDate" | "txDate" | "savedAt"> & { lowResolution: boolean; notColour: boolean }

/** Why a scan cannot stand in for its paper. With no date received, the paper counts as received on the transaction date. */
export function reasonsToKeepPaper(scan: Scan): KeepPaperReason[] {
	if (scan.source !== "scan") {
		return []
	}

	const received = scan.receivedDate ?? scan.txDate
	const late = received !== null && Date.parse(scan.savedAt) >= startOfJapanDay(scanDeadline(received)).getTime() + millisecondsInDay

	return [
		...(scan.lowResolution ? (["low_resolution"] as const) : []),
		...(scan.notColour ? (["not_colour"] as const) : []),
		...(late ? (["late"] as const) : [])
	]
}
