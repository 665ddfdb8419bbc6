import { dropRightWhile, dropWhile } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { mentionsOfDates } from "./dateMentions"

const FAX_WORDS = /(?<![a-z])(FAX|FROM|TO:|P\. ?\d+|PAGE)(?![a-z])|送信|受信|発信/i
const PAGE_NUMBER = /(^| )(Page )?\d+ ?(\/|of) ?\d+ ?(ページ)?( |$)/i
const PAGE_ADDRESS = /(https?|file):\/\/|about:blank/

// In points. Browsers print their lines within 13 mm of the edge, and a till roll is never as wide as A5.
const MARGIN = 37
const NARROWEST_SHEET = 400

/**
 * A page without the lines that a fax or a browser added along its edges, which tell when it was sent or printed.
 * A browser set to English writes 1/10/27, whatever the page's language. `sheet` is the page's size, when the rows are placed in points.
 */
export function withoutAddedLines(rows: Row[], sheet?: { width: number; height: number }): Row[] {
	const edges = [...rows.slice(0, 1), ...rows.slice(-2)]
	const isFromBrowser = [PAGE_NUMBER, PAGE_ADDRESS].every(pattern => edges.some(row => pattern.test(row.text)))

	function isAdded({ text, middle }: Row): boolean {
		const hasDate = mentionsOfDates(text, true).length > 0
		const isTimed = hasDate && /\d:\d\d/.test(text)
		const isInMargin = sheet !== undefined && sheet.width > NARROWEST_SHEET && Math.min(middle, sheet.height - middle) < MARGIN

		return isTimed && (isInMargin || FAX_WORDS.test(text))
	}

	const isBrowserLine = (row: Row, index: number): boolean =>
		isFromBrowser &&
		(index === 0 || index === rows.length - 1) &&
		row.pieces.some(({ text }) => mentionsOfDates(text, true)[0]?.start === 0)

	return dropRightWhile(
		dropWhile(
			rows.filter((row, index) => !isBrowserLine(row, index)),
			isAdded
		),
		isAdded
	)
}
