import { takeRightWhile } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { labelAfter, RANKS, rankOfLabel } from "./dateLabels"
import { mentionsOfDates, type Mention } from "./dateMentions"
import type { Form } from "./documentType"
import { compact, labelNear, pieceAt } from "./labels"

/** A mention with the text on either side of it. */
export type PlacedMention = Mention & { row: Row; rowIndex: number; before: string; after: string }

// A company may have 印刷 or Start in its name.
const NAME = /御中|様$|殿$|会社|法人|\([株有]\)|\b(Ltd|Inc|LLC|K\.K)\b/
const BEFORE_A_CODE = /(電話|TEL|FAX|番号|\bNo)[.:]* ?$/i
const MONEY_AFTER = /\d,\d{3}|¥|\d円| \d+ {2}\d+$/
const BEFORE_AN_END = /[~〜] *$/

/** The words straight before a date: the nearest piece of text, with the single characters of a label that is spaced out. */
function labelBefore(text: string): string {
	const pieces = text
		.replace(/^.*\d\d/, "")
		.trim()
		.split(/ {2,}/)
	const short = takeRightWhile(pieces, piece => compact(piece).length <= 2)
	const words = pieces.slice(-short.length - 1).filter(piece => !NAME.test(piece) || /[日:]$/.test(piece))

	return compact(words.join("")).slice(-20)
}

export function isTimed({ after }: PlacedMention): boolean {
	return /^.{0,5}\d[:時]\d\d/.test(compact(after))
}

/** Coupons and notices follow a till's sums, and recognition loses the kana that say what their dates are. */
function isInTillFooter({ rowIndex }: PlacedMention, rows: Row[]): boolean {
	const isNearTime = rows.slice(rowIndex - 1, rowIndex + 2).some(row => /\d[:時] ?\d\d/.test(row.text))

	return !isNearTime && rows.slice(0, rowIndex).filter(row => row.text.includes("¥")).length >= 4
}

/** How well a date stands for the day of the transaction, by its label or else by its place. */
export function rankOf(mention: PlacedMention, rows: Row[], form: Form | null): number {
	const { row, rowIndex, start, before, after } = mention
	const trailing = rankOfLabel(labelAfter(compact(after)), form)

	if (trailing === RANKS.never || BEFORE_A_CODE.test(before) || BEFORE_AN_END.test(before)) {
		return RANKS.never
	}

	const labelled = rankOfLabel(labelBefore(before), form) ?? trailing

	if (labelled !== undefined) {
		return labelled
	}

	const isInSentence = /\p{L}[^ ]* ?$/u.test(before) || /^[ぁ-ん]/.test(after)
	const isUnderAnother = mentionsOfDates(rows[rowIndex - 1]?.text ?? "").length > 0
	const headed = isInSentence || isUnderAnother ? undefined : rankOfLabel(labelNear(rows, rowIndex, pieceAt(row, start)), form)

	if (headed === undefined && form === "receipt" && isInTillFooter(mention, rows)) {
		return RANKS.never
	}

	const rank = headed ?? (isInSentence ? RANKS.inSentence : RANKS.unlabelled)
	const isBesideMoney = row.pieces.length >= 3 && MONEY_AFTER.test(after) && !(form === "receipt" && isTimed(mention))

	// A summary box has its date beside the total too, but under the document's own label.
	return isBesideMoney && rank !== RANKS.own && rank !== RANKS.issued ? Math.min(rank, RANKS.lineItem) : rank
}
