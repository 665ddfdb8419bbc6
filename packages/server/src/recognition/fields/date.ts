import { groupBy, sumBy, uniq } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { isStated } from "@/recognition/layout/statedText"
import { choose, type Choice } from "./choice"
import { labelAfter, NEVER, rankOfLabel, UNLABELLED } from "./dateLabels"
import { mentionsOfDates, type Mention } from "./dateMentions"
import { findForm, type Form } from "./documentType"
import { compact, isInEnglish, labelNear, pieceAt } from "./labels"

/** A mention with the text on either side of it. */
type Found = Mention & { row: Row; rowIndex: number; before: string; after: string }

const BAR = { propose: 1.5, lead: 0.45, offer: -4.5 }
const LINE_ITEM = 2.5
const IN_A_SENTENCE = 3.25
const DOUBTED = -8
const MAX_MENTIONS = 400

const WEEKDAYS = "日月火水木金土"
const STATED_ORDERS = { "month first": /mm?[/.-]dd?[/.-]yy/i, "day first": /dd?[/.-]mm?[/.-]yy/i }

function mentionsIn(rows: Row[]): Found[] {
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
function settleOrder(mentions: Found[], rows: Row[]): Found[] {
	const stated = Object.entries(STATED_ORDERS).flatMap(([order, note]) => (rows.some(row => note.test(row.text)) ? order : []))
	const [order, otherOrder] = uniq([...stated, ...mentions.flatMap(({ orders }) => (orders?.length === 1 ? orders : []))])

	return mentions.map(mention =>
		order && !otherOrder && mention.orders && mention.dates.length > 1
			? { ...mention, dates: mention.dates.filter((_, index) => mention.orders?.[index] === order) }
			: mention
	)
}

function rankOf({ row, rowIndex, start, before, after }: Found, rows: Row[], form: Form | null): number {
	// A number or a wide gap ends the label before: it belongs to another value. Letter-spaced labels have only single characters apart.
	const label = compact(before.replace(/^.*(\d\d|\S\S {2}(?=\S{2,}.*[日e]))/, "")).slice(-20)
	const following = labelAfter(compact(after))

	if (/[~〜]$/.test(label)) {
		return NEVER
	}

	const [own, trailing] = [label, following].map(text => rankOfLabel(text, form))

	if (own !== undefined || trailing !== undefined) {
		return trailing === NEVER ? NEVER : (own ?? trailing ?? NEVER)
	}

	const isInSentence = /\p{L}[^ ]* ?$/u.test(before) || /^[ぁ-ん]/.test(after)
	const isUnderAnother = mentionsOfDates(rows[rowIndex - 1]?.text ?? "").length > 0
	const headed = isInSentence || isUnderAnother ? undefined : rankOfLabel(labelNear(rows, rowIndex, pieceAt(row, start)), form)
	const isLineItem = row.pieces.length >= 3 && /\d,\d{3}|¥|\d円/.test(after) && !/^.{0,6}\d:\d\d/.test(after)
	const rank = headed ?? (isInSentence ? IN_A_SENTENCE : UNLABELLED)

	// A summary box has its date beside the total too, but under the form's own label.
	return isLineItem && rank <= 8 && rank !== rankOfLabel("発行", form) ? Math.min(rank, LINE_ITEM) : rank
}

/** What speaks for or against the digits having been read right. */
function reliabilityOf(date: string, { row, start, after, isLoose, isCut }: Found): number {
	const weekday = /^\(?([日月火水木金土士±])[)曜]/.exec(compact(after))?.[1]?.replace(/[士±]/, "土")
	const piece = pieceAt(row, start)

	if (weekday && weekday !== WEEKDAYS[new Date(date).getUTCDay()]) {
		return DOUBTED
	}

	if (!piece || isStated(piece)) {
		return 0
	}

	return weekday ? 1 : isCut || piece.confidence < 0.7 ? DOUBTED : isLoose ? -1 : 0
}

/** The day of the transaction: the day that a receipt was paid, or an invoice's date of issue. Never a due date or the day of printing. */
export function findDate(rows: Row[], today: string): Choice<string> {
	const form = findForm(rows)

	const mentions = settleOrder(mentionsIn(rows).slice(0, MAX_MENTIONS), rows)
	const ranked = mentions.map(mention => ({ ...mention, rank: rankOf(mention, rows, form) }))

	const readings = ranked.flatMap(mention => {
		const { rank, rowIndex } = mention
		const rowsBelowFirst = rowIndex - (ranked.find(other => other.rank === rank)?.rowIndex ?? 0)
		const isTimed = /^.{0,5}\d[:時]\d\d/.test(compact(mention.after))

		// A till prints the time with the sale's date. Of other dates of one rank, the first wins if the rest are well below it.
		const place = isTimed && (form ?? "receipt") === "receipt" ? 0.5 : rank > LINE_ITEM ? -Math.min(0.6, 0.12 * rowsBelowFirst) : 0
		const possible = mention.dates.filter(date => date >= "2000-01-01" && date <= today)

		// A document that is dated ahead must not be given one of its lesser dates instead.
		const dates = possible.length === 0 && rank > UNLABELLED ? mention.dates.slice(0, 1) : possible

		return dates.map((value, index) => ({
			value,
			score: rank + place + reliabilityOf(value, mention) + (mention.orders || index === 0 ? 0 : DOUBTED)
		}))
	})

	const candidates = Object.entries(groupBy(readings, reading => reading.value)).map(([value, same]) => {
		// Tills repeat the date inside barcodes and slip numbers.
		const isEchoed = rows.some(row => row.text.includes(value.replaceAll("-", "")))
		const isRepeated = sumBy(same, reading => (reading.score >= IN_A_SENTENCE ? 1 : 0)) > 1

		return { value, score: Math.max(...same.map(reading => reading.score)) + (isEchoed || isRepeated ? 0.5 : 0) }
	})

	const { value, alternatives } = choose(candidates, BAR)
	const isPossible = (date: string): boolean => date >= "2000-01-01" && date <= today

	return { value: value && isPossible(value) ? value : null, alternatives: alternatives.filter(isPossible) }
}
