import { findKey, inRange } from "es-toolkit"
import { dateFromSerial, format, getFormatFromId, isDateFormat } from "numfmt"

const DAYS_FROM_1900_TO_1904 = 1462
const DAYS_TO_YEAR_10000 = 2_958_466

/** Passes over quoted text, escapes, brackets, "General" and exponents, and captures the codes for an era (g) and its year (e). */
const ERA_CODES = /"[^"]*"|[\\_*].|\[[^\]]*\]|General|E[+-]|(g+|e+)/gi

const ELAPSED_TIME = /\[(h+|m+|s+)\]/i

const ERA_NAME = new Intl.DateTimeFormat("ja-u-ca-japanese", { era: "long", timeZone: "UTC" })
const ERA_LETTER_AND_YEAR = new Intl.DateTimeFormat("en-u-ca-japanese", { era: "narrow", year: "numeric", timeZone: "UTC" })

/** Excel stores only the number of a built-in format. These are Japanese Excel's dates and times, which numfmt does not have. */
const JAPANESE_FORMATS: Record<string, number[]> = {
	"yyyy/m/d": [14],
	"yyyy/m/d h:mm": [22],
	"ge.m.d": [27, 36, 50, 57],
	ggge年m月d日: [28, 29, 51, 54, 58],
	"m/d/yy": [30],
	yyyy年m月d日: [31],
	h時mm分: [32],
	h時mm分ss秒: [33],
	yyyy年m月: [34, 52, 55],
	m月d日: [35, 53, 56]
}

export function builtInFormat(id: number): string {
	return findKey(JAPANESE_FORMATS, ids => ids.includes(id)) ?? getFormatFromId(id, "ja")
}

function eraText(code: string, serial: number, hasGannen: boolean): string {
	const [year = 0, month = 1, day] = dateFromSerial(serial)
	const part = (calendar: Intl.DateTimeFormat, type: string): string =>
		calendar.formatToParts(Date.UTC(year, month - 1, day)).find(found => found.type === type)?.value ?? ""

	if (/e/i.test(code)) {
		const eraYear = part(ERA_LETTER_AND_YEAR, "year")

		return hasGannen && eraYear === "1" ? "元" : eraYear.padStart(Math.min(code.length, 2), "0")
	}

	return code.length === 1 ? part(ERA_LETTER_AND_YEAR, "era") : part(ERA_NAME, "era").slice(0, code.length === 2 ? 1 : undefined)
}

/** numfmt has no Japanese calendar, so the era and its year go into the pattern as text. */
function withEra(pattern: string, serial: number): string {
	return pattern.replace(ERA_CODES, (match, code?: string) => (code ? `"${eraText(code, serial, pattern.includes("x-gannen"))}"` : match))
}

/** What Japanese Excel shows for a value. What it cannot show, such as a date before 1900, is ###### as there. */
export function formatCell(value: number | string, pattern: string, countsFrom1904: boolean): string {
	// Japanese Excel writes Apr, Thu and PM in English, unless the pattern names a language.
	const locale = /mmm|ddd|AM\/PM/i.test(pattern) && !pattern.includes("[$-") ? "en" : "ja"
	const options = { locale, throws: false, dateSpanLarge: false, dateErrorNumber: false }

	if (typeof value === "string" || !isDateFormat(pattern) || ELAPSED_TIME.test(pattern)) {
		return format(pattern, value, options).trim()
	}

	const serial = countsFrom1904 ? value + DAYS_FROM_1900_TO_1904 : value

	return format(inRange(serial, 0, DAYS_TO_YEAR_10000) ? withEra(pattern, serial) : pattern, serial, options).trim()
}
