import { groupBy, uniq } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { isStated } from "@/recognition/layout/statedText"
import { choose, type Choice } from "./choice"
import { RANKS } from "./dateLabels"
import { mentionsOfDates } from "./dateMentions"
import { isTimed, rankOf, type PlacedMention } from "./dateRank"
import { findForm } from "./documentType"
import { compact, isInEnglish, pieceAt } from "./labels"

/** `claim` is how well the date stands for the transaction, if it was read right. `value` is null for a day that cannot be. */
type DateReading = { value: string | null; claim: number; check: keyof typeof CHECKS }

const BAR = { propose: 1.5, lead: 0.45, offer: -4.5 }
const CHECKS = { confirmed: 1, plain: 0, doubted: -8 }
const MAX_MENTIONS = 400

const WEEKDAYS = "日月火水木金土"
const STATED_ORDERS = { "month first": /mm?[/.-]dd?[/.-]yy/i, "day first": /dd?[/.-]mm?[/.-]yy/i }

function mentionsIn(rows: Row[]): PlacedMention[] {
	const isEnglish = isInEnglish(rows)

	return rows.flatMap((row, rowIndex) =>
		mentionsOfDates(row.text, isEnglish).map((mention, index, all) => {
			const before = row.text.slice(all[index - 1]?.end ?? 0, mention.start)

			return {
				...mention,
				row,
				rowIndex,
				before: index > 0 && /^ *(-|to) *$/.test(before) ? "~" : before,
				after: row.text.slice(mention.end)
			}
		})
	)
}

/** 03/04/2026 is in March or in April. Another date that can be read only one way, or a note of the order, settles it. */
function settleOrder(mentions: PlacedMention[], rows: Row[]): PlacedMention[] {
	const stated = Object.entries(STATED_ORDERS).flatMap(([order, note]) => (rows.some(row => note.test(row.text)) ? order : []))
	const [order, otherOrder] = uniq([...stated, ...mentions.flatMap(({ orders }) => (orders?.length === 1 ? orders : []))])

	return mentions.map(mention =>
		order && !otherOrder && mention.orders && mention.dates.length > 1
			? { ...mention, dates: mention.dates.filter((_, index) => mention.orders?.[index] === order) }
			: mention
	)
}

/** Whether the digits can be trusted. A printed weekday settles it. */
function checkOf(date: string, { row, start, after, isCut }: PlacedMention): DateReading["check"] {
	const weekday = /^\(?([日月火水木金土士±])[)曜]/.exec(compact(after))?.[1]?.replace(/[士±]/, "土")
	const piece = pieceAt(row, start)

	if (weekday && weekday !== WEEKDAYS[new Date(date).getUTCDay()]) {
		return "doubted"
	}

	if (!piece || isStated(piece)) {
		return "plain"
	}

	return weekday ? "confirmed" : isCut || piece.confidence < 0.7 ? "doubted" : "plain"
}

/** The day of the transaction: the day that a receipt was paid, or an invoice's date of issue. Never a due date or the day of printing. */
export function findDate(rows: Row[], today: string): Choice<string> {
	const form = findForm(rows)
	const isPossible = (date: string): boolean => date >= "2000-01-01" && date <= today
	const mentions = settleOrder(mentionsIn(rows).slice(0, MAX_MENTIONS), rows)
	const ranked = mentions.map(mention => ({ ...mention, rank: rankOf(mention, rows, form) }))

	const readings = ranked.flatMap((mention): DateReading[] => {
		const { rank, rowIndex, dates, orders, isLoose } = mention
		const rowsBelowFirst = rank > RANKS.lineItem ? rowIndex - (ranked.find(other => other.rank === rank)?.rowIndex ?? 0) : 0

		// A till prints the time with the sale's date. Of other dates of one rank, the first wins if the rest are well below it.
		const place = isTimed(mention) && (form ?? "receipt") === "receipt" ? 0.5 : -Math.min(0.6, 0.12 * rowsBelowFirst)
		const claim = rank + place - (isLoose && !isStated(pieceAt(mention.row, mention.start)) ? 1 : 0)
		const possible = dates.filter(isPossible)

		return possible.length === 0
			? [{ value: null, claim, check: "doubted" }]
			: possible.map((value, index) => ({ value, claim, check: orders || index === 0 ? checkOf(value, mention) : "doubted" }))
	})

	const candidates = Object.entries(groupBy(readings, reading => reading.value ?? "")).flatMap(([value, same]) => {
		// Tills repeat the date inside barcodes and slip numbers.
		const isEchoed = rows.some(row => row.text.includes(value.replaceAll("-", "")))
		const isRepeated = same.filter(({ claim }) => claim >= RANKS.inSentence).length > 1
		const score = Math.max(...same.map(({ claim, check }) => claim + CHECKS[check])) + (isEchoed || isRepeated ? 0.5 : 0)

		return value === "" ? [] : [{ value, score }]
	})

	const choice = choose(candidates, BAR)
	const claimOf = (some: DateReading[]): number => Math.max(...some.map(({ claim }) => claim))
	const best = claimOf(readings.filter(({ value, claim }) => value !== null || claim > RANKS.unlabelled))

	// When the document's own date is misread or lies ahead, a lesser one does not take its place.
	return choice.value && claimOf(readings.filter(({ value }) => value === choice.value)) < best - 1
		? { value: null, alternatives: [choice.value, ...choice.alternatives.slice(0, 2)] }
		: choice
}
