import { TZDate } from "@date-fns/tz"
import { addDays, format } from "date-fns"

// Japan keeps no summer time, and a plain offset needs no time zone data on the phone.
const JAPAN = "+09:00"

export function formatInJapan(instant: Date | string, pattern: string): string {
	return format(new TZDate(new Date(instant), JAPAN), pattern)
}

/** The calendar date in Japan, as YYYY-MM-DD. */
export function dateInJapan(instant: Date | string): string {
	return formatInJapan(instant, "yyyy-MM-dd")
}

export function startOfJapanDay(date: string): Date {
	return new Date(`${date}T00:00:00${JAPAN}`)
}

/** The first instant that is no longer on this date. */
export function endOfJapanDay(date: string): Date {
	return new Date(addDays(new TZDate(startOfJapanDay(date), JAPAN), 1).getTime())
}
