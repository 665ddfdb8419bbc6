import { UTCDateMini } from "@date-fns/utc/date/mini"
import { format } from "date-fns/format"

// Japan keeps no summer time, and a plain offset needs no time zone data on the phone.
const HOUR_MS = 3_600_000
export const JAPAN_OFFSET_MS = 9 * HOUR_MS

export function formatInJapan(instant: Date | string, pattern: string): string {
	return format(new UTCDateMini(new Date(instant).getTime() + JAPAN_OFFSET_MS), pattern)
}

/** The calendar date in Japan, as YYYY-MM-DD. */
export function dateInJapan(instant: Date | string): string {
	return formatInJapan(instant, "yyyy-MM-dd")
}

export function startOfJapanDay(date: string): Date {
	return new Date(Date.parse(`${date}T00:00:00Z`) - JAPAN_OFFSET_MS)
}

/** The first instant that is no longer on this date. */
export function endOfJapanDay(date: string): Date {
	return new Date(startOfJapanDay(date).getTime() + 24 * HOUR_MS)
}
