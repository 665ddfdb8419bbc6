import { calendarDate, parseDate } from "@bcs/shared/rules/dates"
import { mapValues, sortBy, uniq } from "es-toolkit"
import { compact } from "./labels"
import { KANJI_DIGITS, valueOfNumerals } from "./numerals"

type Parts = Record<string, string | undefined>

/** Where a line names a day. `dates` are its readings, the likeliest first; those of 03/04/2026 are in the order of `orders`. */
export type Mention = {
	dates: string[]
	start: number
	end: number
	/** Only digits and marks, as in 26.03.04, which a code could be too. */
	isLoose?: boolean
	/** The day seems to have lost a digit, as in 2026/03/4. */
	isCut?: boolean
	orders?: ("month first" | "day first")[]
}

// A day that runs into the time, as in 1/513:15, has one digit.
const DAY = String.raw`(?<day>[0-3] ?\d(?!\d?:)|[0-3]\d(?=\d\d?:)|\d(?=\d\d:)|\d(?!\d))(?<dayMark> *[日曰])?`
const ERA_YEAR = String.raw`(?<era>[令合今] ?和|平 ?成|(?<![A-Z])[RH]\.?) *(?<eraYear>元|\d ?\d?)`
const YEAR = String.raw`(?:${ERA_YEAR}|(?<year>2 ?0 ?\d ?\d)|(?<![\d¥,.:/-])(?<shortYear>\d\d?))`

// A small 年 or 月 is misread or lost more often than the digits around it.
const FIRST = String.raw` *(?<first>[年/.,、-]|\p{Script=Han}(?= *\d+ *月)|(?<=20\d\d *)(?=\d\d?月))[ -]*`
const SECOND = String.raw` *(?<second>[月/.,、-]|\p{Script=Han}(?= *\d+ *日))[ -]*`
const NUMERIC = new RegExp(String.raw`${YEAR}${FIRST}(?<month>[01]? ?\d)${SECOND}${DAY}`, "gu")

const IN_KANJI = `([${KANJI_DIGITS}十拾元]{1,4})`
const WRITTEN_OUT = new RegExp(`(令和|平成)?${IN_KANJI}年${IN_KANJI}月${IN_KANJI}日`, "g")

// Eight digits are a date only after a label that says so.
const UNPARTED = /(?<=(?:日付?|date)[ :]*)(20\d\d) *(\d\d) *(\d\d)(?!\d|-\d)/gi

const YEAR_LAST = /(?<![\d./-])(\d\d?)([/.-])(\d\d?)\2(20\d\d)(?!\d|[/.-]\d)/g
const SHORT_YEAR_LAST = /(?<![\d./-])(\d\d?)([/.-])(\d\d?)\2(\d\d)(?!\d|[/.-]\d)/g

const MONTHS = "january february march april may june july august september october november december".split(" ")
const MONTH = `(?<month>${[...MONTHS, "sept", ...MONTHS.map(name => name.slice(0, 3))].join("|")})(?![a-z])`
const ORDINAL = String.raw`(?<day>\d\d?) ?(?:st|nd|rd|th)?`

const ENGLISH = [
	String.raw`(?<![a-z])${MONTH}[ ./-]*${ORDINAL}[ ,./-]+(?<year>20\d\d)(?!\d)`,
	String.raw`(?<!\d)${ORDINAL}(?: ?(?:day )?of)?[ ./-]*${MONTH}[ ,./-]*(?<year>20\d\d|(?<=[/-])\d\d)(?!\d)`,
	String.raw`(?<year>20\d\d)[ ./-]${MONTH}[ ./-]+(?<day>\d\d?)(?![\d:])`
].map(source => new RegExp(source, "gi"))

function spanOf(match: RegExpExecArray): Pick<Mention, "start" | "end"> {
	return { start: match.index, end: match.index + match[0].length }
}

function datesOf(text: string): string[] {
	const parsed = parseDate(text)

	return "value" in parsed ? [parsed.value] : []
}

function datesOfShortYear(year: number, month: number, day: number): string[] {
	// A small year is far more likely to be of Reiwa than of the 2000s or of Heisei.
	const years = year < 13 ? [2018 + year] : [2000 + year, ...(year <= 31 ? [1988 + year] : [])]

	return years.flatMap(full => calendarDate(full, month, day) ?? [])
}

/** Phone, street and slip numbers also come in groups of digits. */
function looksLikeDate({ year, shortYear, first, month, second, day }: Parts, after: string): boolean {
	const runsOn = /^([-/.]\d|\d(?!\d?:\d))/.test(after)

	if (year) {
		return !runsOn && (first === "-") === (second === "-")
	}

	const isPadded = shortYear?.length === 2 && (first !== "-" || `${month}${day}`.length === 4)

	return !runsOn && first === second && first !== "," && (!shortYear || isPadded)
}

function yearFirstMentions(text: string): Mention[] {
	return Array.from(text.matchAll(NUMERIC)).flatMap(match => {
		const parts: Parts = mapValues({ ...match.groups }, part => part && compact(part))
		const { era = "", eraYear, year, shortYear, first, month, second, day, dayMark } = parts
		const span = spanOf(match)
		const isWorded = first === "年" || second === "月" || Boolean(dayMark)

		const dates = shortYear
			? datesOfShortYear(Number(shortYear), Number(month), Number(day))
			: datesOf(`${era.replace(/.和/, "令和")}${eraYear ?? year}/${month}/${day}`)

		const isLoose = Boolean(shortYear) && !isWorded
		const isCut = day?.length === 1 && (month?.startsWith("0") || (second === "月" && !dayMark))

		return isWorded || looksLikeDate(parts, text.slice(span.end)) ? [{ dates, isLoose, isCut, ...span }] : []
	})
}

function yearLastMentions(text: string, pattern: RegExp): Mention[] {
	return Array.from(text.matchAll(pattern), match => {
		const [first = 0, , second = 0, year = 0] = match.slice(1).map(Number)
		const monthFirst = calendarDate(2000 + (year % 100), first, second)
		const dayFirst = calendarDate(2000 + (year % 100), second, first)
		const orders = [...(monthFirst ? ["month first" as const] : []), ...(dayFirst ? ["day first" as const] : [])]

		return { dates: uniq([monthFirst ?? [], dayFirst ?? []].flat()), orders, ...spanOf(match) }
	})
}

function englishMention(match: RegExpExecArray): Mention {
	const { year, month = "", day } = match.groups ?? {}
	const date = calendarDate(2000 + (Number(year) % 100), MONTHS.findIndex(name => name.startsWith(month.toLowerCase())) + 1, Number(day))

	return { dates: date ? [date] : [], ...spanOf(match) }
}

function writtenOutMention(match: RegExpExecArray): Mention {
	const numbers = match.slice(2).map(part => valueOfNumerals(part.replace("元", "1")))

	return { dates: datesOf(`${match[1] ?? ""}${numbers.join("/")}`), ...spanOf(match) }
}

/** The days that a line names, from left to right. In English, 03/04/26 ends with its year. */
export function mentionsOfDates(text: string, isEnglish = false): Mention[] {
	const mentions = [
		...yearLastMentions(text, YEAR_LAST),
		...(isEnglish ? yearLastMentions(text, SHORT_YEAR_LAST) : []),
		...ENGLISH.flatMap(pattern => Array.from(text.matchAll(pattern), englishMention)),
		...yearFirstMentions(text),
		...Array.from(text.matchAll(WRITTEN_OUT), writtenOutMention),
		...Array.from(text.matchAll(UNPARTED), match => ({ dates: datesOf(match.slice(1).join("/")), ...spanOf(match) }))
	]

	const isTaken = ({ start, end }: Mention, index: number): boolean =>
		mentions.slice(0, index).some(other => other.start < end && other.end > start)

	return sortBy(
		mentions.filter((mention, index) => !isTaken(mention, index)),
		["start"]
	)
}
