import { inRange, minBy, sumBy } from "es-toolkit"
import type { Piece, Row } from "@/recognition/layout/rows"

/** Labels are spaced out to fill their column: 合　計. */
export function compact(text: string): string {
	return text.replace(/\s/g, "")
}

export function pieceAt(row: Row, offset: number): Piece | undefined {
	let end = 0

	return row.pieces.find(piece => offset < (end += piece.text.length + 2))
}

export function isInEnglish(rows: Row[]): boolean {
	const count = (pattern: RegExp): number => sumBy(rows, row => row.text.match(pattern)?.length ?? 0)

	return count(/[a-z]/gi) > 8 * count(/[\p{Script=Han}ぁ-ヿ]/gu)
}

function isLabel({ text }: Piece): boolean {
	return /\p{L}/u.test(text) && !/^[\d¥]+円?$/.test(text) && !/\d{2,}(?![\d.]* ?%)/.test(text)
}

/** Where a row of headings has a value under each, they pair off, however each is aligned in its cell. */
function headingInTable(rows: Row[], rowIndex: number, piece: Piece): Piece | undefined {
	const [headings = [], values = []] = [rows[rowIndex - 1]?.pieces, rows[rowIndex]?.pieces]
	const isTable = values.length > 1 && headings.length === values.length && headings.every(isLabel) && !values.some(isLabel)
	const heading = isTable ? headings[values.indexOf(piece)] : undefined

	return heading && piece.middle - heading.middle < 4 * Math.max(piece.height, heading.height) ? heading : undefined
}

/** The first line of a heading that has two, such as 前回 over 御請求額, or 合計金額 over (税込). */
function lineAbove(rows: Row[], heading: Piece): string {
	const isJustAbove = (other: Piece): boolean =>
		other.left < heading.right &&
		other.right > heading.left &&
		inRange(heading.middle - other.middle, 0.5 * heading.height, 1.7 * heading.height)

	const line = rows.flatMap(row => row.pieces).find(other => isJustAbove(other) && isLabel(other))

	return line && (heading.text.startsWith("(") || /^[前今当][回月]$/.test(compact(line.text))) ? line.text : ""
}

/** The label of a value that has none on its own row: one at its left that is not quite level, or the heading of its box or column. */
export function labelNear(rows: Row[], rowIndex: number, piece: Piece | undefined): string {
	if (!piece) {
		return ""
	}

	const nearby = rows.slice(Math.max(0, rowIndex - 3), rowIndex + 3).filter(row => row !== rows[rowIndex])
	const rise = (other: Piece): number => (piece.middle - other.middle) / Math.max(piece.height, other.height)

	const beside = nearby
		.filter(row => row.pieces.every(other => isLabel(other) || other.left > piece.right))
		.flatMap(row => {
			const parts = row.pieces.filter(other => other.right <= piece.left && Math.abs(rise(other)) < 0.9)

			return parts.slice(0, 1).map(part => ({ ...part, text: parts.map(({ text }) => text).join("") }))
		})

	const above = nearby
		.flatMap(row => row.pieces)
		.filter(other => other.left < piece.right && other.right > piece.left - piece.height && rise(other) > 0 && rise(other) < 3)

	const nearest =
		minBy(beside, other => Math.abs(rise(other))) ??
		headingInTable(rows, rowIndex, piece) ??
		minBy(above, other => rise(other) + Math.abs(other.left + other.right - piece.left - piece.right) / (20 * piece.height))

	return nearest && isLabel(nearest) ? compact(lineAbove(nearby, nearest) + nearest.text) : ""
}
