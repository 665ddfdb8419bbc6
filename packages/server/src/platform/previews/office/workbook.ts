import { dateToSerial } from "numfmt"
import { builtInFormat, formatCell } from "./formatCell"
import { mainPartPath, readPart, relationsOf } from "./parts"
import { visibleText } from "./visibleText"
import { childNamed, elementsNamed, isTrue, type XmlElement } from "./xml"

export type Workbook = {
	/** Without the hidden ones. */
	sheets: { name: string; read: () => Uint8Array }[]
	textOfCell: (cell: XmlElement) => string
}

/** The number format of each cell style. */
function patternsOf(styles: Uint8Array): string[] {
	const lists = [...elementsNamed(styles, "numFmts", "cellXfs")]
	const entries = (name: string): XmlElement[] => lists.find(list => list.name === name)?.children ?? []
	const custom = new Map(entries("numFmts").map(({ attributes }) => [attributes.numFmtId, attributes.formatCode]))

	return entries("cellXfs").map(({ attributes: { numFmtId = "0" } }) => custom.get(numFmtId) || builtInFormat(Number(numFmtId)))
}

/** A character that XML cannot hold is written as _x000D_. */
function unescaped(text: string): string {
	return text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
}

export function openWorkbook(file: Buffer): Workbook {
	const path = mainPartPath(file, "xl/workbook.xml")
	const relations = relationsOf(file, path)
	const elements = [...elementsNamed(readPart(file, path), "workbookPr", "sheet")]
	const countsFrom1904 = elements.some(({ attributes }) => isTrue(attributes.date1904))

	function optionalPart(type: string): Uint8Array {
		const relation = relations.find(other => other.type === type)

		return relation ? readPart(file, relation.path) : new Uint8Array()
	}

	const patterns = patternsOf(optionalPart("styles"))
	const sharedStrings = Array.from(elementsNamed(optionalPart("sharedStrings"), "si"), visibleText)

	function textOfCell(cell: XmlElement): string {
		const { t: type = "n", s: style = "0" } = cell.attributes
		const pattern = patterns[Number(style)] || "General"
		const stored = type === "inlineStr" ? visibleText(cell) : (childNamed(cell, "v")?.text ?? "")

		if (stored === "") {
			// Some programs save a formula without its result, and leave the calculation to Excel.
			const formula = type === "n" && childNamed(cell, "f")

			return formula ? `=${formula.text}` : ""
		}

		switch (type) {
			case "n":
				return formatCell(Number(stored), pattern, countsFrom1904)
			case "d":
				return formatCell(dateToSerial(stored.split(/\D/, 6).map(Number)) ?? stored, pattern, false)
			case "b":
				return isTrue(stored) ? "TRUE" : "FALSE"
			case "e":
				return stored
			default:
				return formatCell(unescaped(type === "s" ? (sharedStrings[Number(stored)] ?? "") : stored), pattern, false)
		}
	}

	return {
		sheets: elements
			.filter(({ name, attributes: { state = "visible" } }) => name === "sheet" && state === "visible")
			.map(({ attributes: { name = "", relationId } }) => ({
				name,
				read: () => readPart(file, relations.find(({ id }) => id === relationId)?.path)
			})),
		textOfCell
	}
}
