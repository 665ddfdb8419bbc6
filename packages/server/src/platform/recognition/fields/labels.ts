import { minBy } from "es-toolkit"
import type { Piece, Row } from "@/platform/recognition/layout/rows"

/** Labels are spaced out to fill their column: 合　計. */
export function compact(text: string): string {
	return text.replace(/\s/g, "")
}

export function pieceAt(row: Row, offset: number): Piece | undefined {
	let end = 0

	return row.pieces.find(piece => offset < (end += piece.text.length + 2))
}

/** The heading of the box or column that a value stands in. */
export function labelAbove(rows: Row[], rowIndex: number, piece: Piece | undefined): string {
	const above = rows[rowIndex - 1]

	if (!piece || !above || Math.abs(piece.middle - above.middle) > 3 * piece.height) {
		return ""
	}

	const over = above.pieces.filter(other => other.left < piece.right && other.right > piece.left - piece.height)
	const text = minBy(over, other => Math.abs(other.left + other.right - piece.left - piece.right))?.text ?? ""

	return /\d{2,}(?!\d*%)/.test(text) ? "" : compact(text)
}
