import { maxBy, meanBy, sortBy, sumBy } from "es-toolkit"

/** `confidence` runs from 0 to 1. */
export type Reading = { text: string; confidence: number }

/** `looks` are the engines' own readings, of which the text is the vote. Text that a document states has none. */
export type CloseReading = Reading & { looks?: Reading[] }

/** A stretch of text, placed on the page as it would be if held upright. */
export type Piece = Reading & {
	left: number
	right: number
	middle: number
	height: number
	/** A costly reading that includes kana. Three looks spell better than one. */
	readClosely: (looks: 1 | 3) => Promise<CloseReading>
}

/** The pieces that stand side by side, from left to right. */
export type Row = { text: string; pieces: Piece[]; middle: number; height: number }

function overlapAcross(a: Piece, b: Piece): number {
	return Math.min(a.right, b.right) - Math.max(a.left, b.left)
}

/** Higher the more surely the piece continues the row, and not above 0 when it cannot. */
function fit(row: Piece[], piece: Piece): number {
	if (row.some(other => overlapAcross(other, piece) > Math.max(other.height, piece.height))) {
		return 0
	}

	return 0.55 - Math.abs(meanBy(row, other => other.middle) - piece.middle) / meanBy([...row, piece], other => other.height)
}

export function rowsOf(pieces: Piece[]): Row[] {
	const rows: Piece[][] = []

	for (const piece of sortBy(pieces, ["middle"])) {
		const row = maxBy(rows.slice(-3), candidate => fit(candidate, piece))

		if (row && fit(row, piece) > 0) {
			row.push(piece)
		} else {
			rows.push([piece])
		}
	}

	return rows.map(row => {
		const inOrder = sortBy(row, ["left"])

		return {
			text: inOrder.map(piece => piece.text).join("  "),
			pieces: inOrder,
			middle: meanBy(row, piece => piece.middle),
			height: Math.max(...row.map(piece => piece.height))
		}
	})
}

export function legibilityOf(rows: Row[]): number {
	const pieces = rows.flatMap(row => row.pieces)

	return sumBy(pieces, piece => piece.text.length * piece.confidence) / (1 + sumBy(pieces, piece => piece.text.length))
}

/** The form in which every rule sees text. */
export function tidy(text: string): string {
	return text
		.normalize("NFKC")
		.replace(/[‐‑–—―−]/g, "-")
		.replaceAll("\\", "¥")
		.replace(/\s+/g, " ")
		.trim()
}
