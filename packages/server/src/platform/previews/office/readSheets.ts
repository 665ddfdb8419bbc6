import type { Sheet, TextPreview } from "@bcs/shared/api/previews"
import { uniq } from "es-toolkit"
import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS, MAX_TEXT_LENGTH } from "@/platform/decoder/limits"
import { openWorkbook, type Workbook } from "./workbook"
import { childNamed, elementsNamed, isTrue } from "./xml"

/** `cells` holds the texts that are not empty, by column number. */
type Row = { number: number; cells: Map<number, string> }

function columnNumber(reference: string): number {
	return Array.from(reference.replace(/\d+$/, "")).reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0)
}

function columnLetters(number: number): string {
	return number > 0 ? columnLetters(Math.floor((number - 1) / 26)) + String.fromCharCode(65 + ((number - 1) % 26)) : ""
}

function* visibleRows(sheet: Uint8Array, { textOfCell }: Workbook): Generator<Row> {
	const hiddenColumns: { min: number; max: number }[] = []
	let showsZeros = true
	let number = 0

	for (const { name, attributes, children } of elementsNamed(sheet, "sheetView", "col", "row")) {
		const isHidden = isTrue(attributes.hidden) || Number(attributes.width ?? attributes.ht) === 0

		if (name === "sheetView") {
			showsZeros = isTrue(attributes.showZeros ?? "true")
		} else if (name === "col" && isHidden) {
			hiddenColumns.push({ min: Number(attributes.min), max: Number(attributes.max) })
		} else if (name === "row") {
			const cells = new Map<number, string>()
			let column = 0

			number = Number(attributes.r ?? number + 1)

			for (const cell of isHidden ? [] : children) {
				const { r: reference, t: type = "n" } = cell.attributes
				const isBlankZero = !showsZeros && type === "n" && childNamed(cell, "v")?.text === "0"

				column = reference ? columnNumber(reference) : column + 1

				const text = isBlankZero || hiddenColumns.some(({ min, max }) => min <= column && column <= max) ? "" : textOfCell(cell)

				if (text) {
					cells.set(column, text)
				}
			}

			if (cells.size > 0) {
				yield { number, cells }
			}
		}
	}
}

function textOfSheet({ name, rows }: Sheet): string {
	return [`[${name}]`, ...rows.map(({ cells }) => cells.join("\t").trimEnd())].join("\n")
}

/** What Excel shows, without empty rows and columns. The limits are for all sheets together. */
export function readSheets(file: Buffer): TextPreview {
	const workbook = openWorkbook(file)
	const sheets: Sheet[] = []
	let rowsLeft = MAX_SHEET_ROWS
	let charactersLeft = MAX_TEXT_LENGTH
	let isFull = false
	let hasMoreColumns = false

	for (const { name, read } of workbook.sheets) {
		const rows: Row[] = []

		for (const row of visibleRows(read(), workbook)) {
			rowsLeft -= 1
			charactersLeft -= [...row.cells.values()].join("\t").length
			isFull = rowsLeft < 0 || charactersLeft < 0

			if (isFull) {
				break
			}

			rows.push(row)
		}

		const used = uniq(rows.flatMap(({ cells }) => [...cells.keys()])).sort((first, second) => first - second)
		const columns = used.slice(0, MAX_SHEET_COLUMNS)

		hasMoreColumns ||= used.length > columns.length

		sheets.push({
			name,
			columns: columns.map(columnLetters),
			rows: rows.map(({ number, cells }) => ({ number, cells: columns.map(column => cells.get(column) ?? "") }))
		})

		if (isFull) {
			break
		}
	}

	return { text: sheets.map(textOfSheet).join("\n\n"), truncated: isFull || hasMoreColumns, sheets }
}
