export type ParsedDate = { value: string } | { problem: "date_malformed" | "date_ambiguous" | "date_impossible" }

/** The year before each era's first. Documents printed ahead of a change of era carry the old one, so no era has an end here. */
const ERAS: Record<string, number> = { 令和: 2018, 令: 2018, R: 2018, 平成: 1988, 平: 1988, H: 1988, 昭和: 1925, 昭: 1925, S: 1925 }

const MONTH_AND_DAY = String.raw`[年/.\- ](\d{1,2})[月/.\- ](\d{1,2})日?`
const WESTERN = new RegExp(String.raw`^(?:西暦)?(\d{4})${MONTH_AND_DAY}$`)
const JAPANESE = new RegExp(String.raw`^(${Object.keys(ERAS).join("|")})\.? ?(元|\d{1,2})${MONTH_AND_DAY}$`)
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/
const YEAR_UNCLEAR = /^(\d{1,2}[年月/.\- ]\d{1,2}([月/.\- ]\d{1,4})?日?|\d{6})$/

/** A day of the calendar as YYYY-MM-DD, or null when there is no such day. */
export function calendarDate(year: number, month: number, day: number): string | null {
	const date = new Date(Date.UTC(year, month - 1, day))
	const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day

	return exists ? date.toISOString().slice(0, 10) : null
}

/** Reads a date as people write it: 2027/1/6, ２０２７年１月６日(水), 20270106, 令和9年1月6日 or R9.1.6. */
export function parseDate(text: string): ParsedDate {
	const plain = text
		.normalize("NFKC")
		.toUpperCase()
		.replace(/[ー‐‑–—―−]/g, "-")
		// A Japanese keyboard gives these for the full stop and the slash.
		.replace(/[。・]/g, ".")
		.replace(/\s+/g, " ")
		.replace(/ ?([年月日/.-]) ?/g, "$1")
		.replace(/\([月火水木金土日](曜日?)?\) ?$/, "")
		.trim()

	const [, era = "", eraYear, ...dayOfEraYear] = JAPANESE.exec(plain) ?? []
	const [, westernYear, ...dayOfWesternYear] = WESTERN.exec(plain) ?? COMPACT.exec(plain) ?? []

	if (!eraYear && !westernYear) {
		// 8.1.5 may be in Reiwa 8 or in 2008, and 01/02/2026 in January or February.
		return { problem: YEAR_UNCLEAR.test(plain) ? "date_ambiguous" : "date_malformed" }
	}

	const yearNumber = eraYear === "元" ? 1 : Number(eraYear ?? westernYear)
	const [month, day] = eraYear ? dayOfEraYear : dayOfWesternYear
	const value = yearNumber > 0 ? calendarDate((ERAS[era] ?? 0) + yearNumber, Number(month), Number(day)) : null

	return value ? { value } : { problem: "date_impossible" }
}
