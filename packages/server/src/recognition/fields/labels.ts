import { minBy } from "es-toolkit"
import type { Piece, Row } from "@/recognition/layout/rows"

/** Labels are spaced out to fill their column: 合　計. */
export function compact(text: string): string {
	return text.replace(/\s/g, "")
}

export function pieceAt(row: Row, offset: number): Piece | undefined {
	let end = 0

	return row.pieces.find(piece => offset < (end += piece.text.length + 2))
}

function isLabel({ text }: Piece): boolean {
	return /\p{L}/u.test(text) && !/\d{2,}(?![\d.]* ?%)/.test(text)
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
		minBy(above, other => rise(other) + Math.abs(other.left + other.right - piece.left - piece.right) / (20 * piece.height))

	return nearest && isLabel(nearest) ? compact(nearest.text) : ""
}
