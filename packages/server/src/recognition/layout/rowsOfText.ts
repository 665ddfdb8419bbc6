import { rowsOf, type Piece, type Row } from "./rows"
import { columnsOf, statedPiece } from "./statedText"

type Cell = { text: string; left: number; right: number }

const HEIGHT = 20
const LINE_PITCH = 32
const CELL_WIDTH = 120

// The head and the foot of a long document are what matter.
const MAX_LINES = 400
const MAX_CELLS_IN_LINE = 20
const MAX_LINE_LENGTH = 1000

const ENDS_AN_ADDRESS = /(御中|様|殿)\s*$/

function widthOf(text: string): number {
	return (columnsOf(text) * HEIGHT) / 2
}

function cellsOfTableRow(texts: string[]): Cell[] {
	return texts.map((text, column) => ({
		text: text.slice(0, MAX_LINE_LENGTH),
		left: column * CELL_WIDTH,
		right: column * CELL_WIDTH + Math.min(widthOf(text), CELL_WIDTH - HEIGHT)
	}))
}

/** Plain text lines up its columns with spaces. */
function cellsOfLine(line: string): Cell[] {
	return Array.from(line.matchAll(/\S+(\s\S+)*/g), ({ 0: text, index }) => {
		const left = widthOf(line.slice(0, index))

		return { text, left, right: left + widthOf(text) }
	})
}

function rowsOfCells(lines: Cell[][]): Row[] {
	const written = lines
		.map(cells => cells.filter(({ text }) => text.trim() !== "").slice(0, MAX_CELLS_IN_LINE))
		.filter(cells => cells.length > 0)
	const pieces: Piece[] = []
	let middle = 0

	written.splice(MAX_LINES / 2, Math.max(0, written.length - MAX_LINES))

	for (const cells of written) {
		pieces.push(...cells.map(({ text, left, right }) => statedPiece(text, { left, right, middle, height: HEIGHT })))

		// Alignment is lost, so the issuer's lines come straight under the addressee's. A gap keeps the two apart.
		middle += cells.length === 1 && ENDS_AN_ADDRESS.test(cells[0]?.text ?? "") ? 4 * LINE_PITCH : LINE_PITCH
	}

	return rowsOf(pieces)
}

/** Lays out text that has no places of its own, as if it were on a page. A tab parts the cells of a table. */
export function rowsOfText(text: string): Row[] {
	const lines = text.split(/\r?\n/).map(line => line.slice(0, MAX_LINE_LENGTH))

	return rowsOfCells(lines.map(line => (line.includes("\t") ? cellsOfTableRow(line.split("\t")) : cellsOfLine(line))))
}

/** The same for a grid, whose cells may hold several lines. */
export function rowsOfGrid(grid: string[][]): Row[] {
	return rowsOfCells(
		grid.flatMap(cells => {
			const linesByCell = cells.map(cell => cell.split(/\r?\n/, 10))
			const length = Math.max(...linesByCell.map(lines => lines.length))

			return Array.from({ length }, (_, index) => cellsOfTableRow(linesByCell.map(lines => lines[index] ?? "")))
		})
	)
}
