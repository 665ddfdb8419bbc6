import { calendarDate, parseDate } from "@bcs/shared/rules/dates"
import { groupBy, mapValues, sumBy } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { choose, type Candidate, type Choice } from "./choice"
import { compact, labelNear, pieceAt } from "./labels"

type Parts = Record<string, string | undefined>
type Mention = { dates: string[]; isLoose: boolean; start: number; end: number }

// A day that runs into the time, as in 1/513:15, has one digit.
const DAY = String.raw`(?<day>[0-3] ?\d(?!\d?:)|[0-3]\d(?=\d\d?:)|\d(?=\d\d:)|\d(?!\d))(?<dayMark> *[日曰])?`
const ERA_YEAR = String.raw`(?<era>令 ?和|平 ?成|(?<![A-Z])[RH]\.?) ?(?<eraYear>元|\d ?\d?)`
const YEAR = String.raw`(?:${ERA_YEAR}|(?<year>2 ?0 ?\d ?\d)|(?<![\d¥,.:/-])(?<shortYear>\d\d?))`

// A small 年 or 月 is misread or lost more often than the digits around it.
const FIRST = String.raw` *(?<first>[年/.,、-]|\p{Script=Han}(?= *\d+ *月)|(?<=20\d\d *)(?=\d\d?月))[ -]*`
const SECOND = String.raw` *(?<second>[月/.,、-]|\p{Script=Han}(?= *\d+ *日))[ -]*`
const NUMERIC = new RegExp(String.raw`${YEAR}${FIRST}(?<month>[01]? ?\d)${SECOND}${DAY}`, "gu")

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
const ENGLISH = new RegExp(String.raw`(?:(\d\d?)[ -]*)?(${MONTHS.join("|")})[a-z]*[ .-]*(?:(\d\d?)(?:st|nd|rd|th)?[, ]+)?(20\d\d)`, "gi")

const OWN_DATE =
	/発行|請求(年月)?日|領収(年月)?日|取引日|取扱日|利用(年月)?日|見積(年月)?日|作成日|買上日|購入日|売上日|精算|出庫|日付|issue|invoicedate|datepaid|^date/i
const OTHER_DATE =
	/期限|期日|有効|納期|納品|納入|締|期間|予定|入庫|入館|入場|振込|振替|引落|前回|次回|失効|開催|公演|搭乗|支払日|注文日|電話|TEL|FAX|due|until|expir|valid|period/i
const WEEKDAYS = "日月火水木金土"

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

function numericMentions(text: string): Mention[] {
	return Array.from(text.matchAll(NUMERIC)).flatMap(match => {
		const parts: Parts = mapValues({ ...match.groups }, part => part && compact(part))
		const { era = "", eraYear, year, shortYear, first, month, second, day, dayMark } = parts
		const end = match.index + match[0].length
		const isWorded = first === "年" || second === "月" || Boolean(dayMark)
		const parsed = parseDate(`${era}${eraYear ?? year}/${month}/${day}`)
		const inFull = "value" in parsed ? [parsed.value] : []
		const dates = shortYear ? datesOfShortYear(Number(shortYear), Number(month), Number(day)) : inFull

		return isWorded || looksLikeDate(parts, text.slice(end))
			? [{ dates, isLoose: !!shortYear && !isWorded, start: match.index, end }]
			: []
	})
}

function englishMentions(text: string): Mention[] {
	return Array.from(text.matchAll(ENGLISH), match => {
		const [whole, dayFirst, month = "", dayAfter, year] = match
		const date = calendarDate(Number(year), MONTHS.indexOf(month.toLowerCase()) + 1, Number(dayAfter ?? dayFirst))

		return { dates: date ? [date] : [], isLoose: false, start: match.index, end: match.index + whole.length }
	})
}

export function mentionsOfDates(text: string): Mention[] {
	return [...numericMentions(text), ...englishMentions(text)]
}

function weekdayScore(date: string, after: string): number {
	const printed = /^\(?([日月火水木金土士±])[)曜]/.exec(after)?.[1]?.replace(/[士±]/, "土")

	if (!printed) {
		return 0
	}

	return printed === WEEKDAYS[new Date(date).getUTCDay()] ? 2 : -3.5
}

function candidatesIn(rows: Row[], rowIndex: number, today: string): Candidate<string>[] {
	const row = rows[rowIndex] as Row

	return mentionsOfDates(row.text).flatMap(({ dates, isLoose, start, end }, index, all) => {
		const before = compact(row.text.slice(all[index - 1]?.end ?? 0, start)).slice(-12)
		const after = compact(row.text.slice(end))
		const label = /\p{L}/u.test(before) ? before : labelNear(rows, rowIndex, pieceAt(row, start))
		const isOther = OTHER_DATE.test(label) || /^(\(.\))?(~|まで|迄|から|より|締)/.test(after) || before.endsWith("~")
		const hasTime = /^.{0,5}\d[:時]\d\d/.test(after)
		const context = (isLoose ? 2 : 3) + (isOther ? -3 : OWN_DATE.test(label) || after.startsWith("発行") ? 2 : 0) + (hasTime ? 1 : 0)

		return dates
			.filter(date => date <= today && date >= "2000-01-01")
			.map((value, rank) => ({ value, score: context + weekdayScore(value, after) - 1.5 * rank - (0.9 * rowIndex) / rows.length }))
	})
}

/** The day of the transaction: a receipt's own, or an invoice's date of issue rather than its due date. */
export function findDate(rows: Row[], today: string): Choice<string> {
	const mentions = rows.flatMap((_, index) => candidatesIn(rows, index, today))

	const candidates = Object.entries(groupBy(mentions, mention => mention.value)).map(([value, same]) => {
		// Tills repeat the date inside barcodes and slip numbers.
		const echoes = sumBy(rows, row => (row.text.includes(value.replaceAll("-", "")) ? 1 : 0)) + same.length - 1

		return { value, score: Math.max(...same.map(mention => mention.score)) + Math.min(1, 0.75 * echoes) }
	})

	return choose(candidates, { propose: 1.1, lead: 0.1, offer: -1 })
}
