import { childNamed, isTrue, type XmlElement } from "./xml"

/** Furigana (rt, rPh), tracked deletions, tab stops (in pPr), and the second copy of a text box kept for old programs. */
const UNSEEN = new Set(["rt", "rPh", "del", "moveFrom", "pPr", "Fallback"])

const CHARACTERS: Record<string, string> = { tab: "\t", br: "\n", cr: "\n", noBreakHyphen: "-" }

/** Word's older form of furigana is a field code: EQ \o\ad(\s\up 9(reading),word) */
const WORD_UNDER_FURIGANA = /^\s*EQ .*\\s\\(?:up|do) ?\d+\(.*\)[,;](.*)\)\s*$/

function isHidden(run: XmlElement): boolean {
	const vanish = childNamed(childNamed(run, "rPr"), "vanish")

	return vanish !== undefined && isTrue(vanish.attributes.val ?? "true")
}

/** What a reader sees of a paragraph, a table's row or a cell. Word, PowerPoint and Excel name these elements alike. */
export function visibleText(top: XmlElement): string {
	let fieldCode = ""

	function textOf(element: XmlElement): string {
		const { name, children } = element

		if (UNSEEN.has(name) || isHidden(element)) {
			return ""
		}

		switch (name) {
			case "t":
				return element.text
			case "p":
				return `${children.map(textOf).join("")}\n`
			case "tr": {
				const cells = children.filter(child => child.name === "tc" || child.name === "sdt")

				return `${cells.map(cell => textOf(cell).trimEnd()).join("\t")}\n`
			}
			case "instrText":
				fieldCode += element.text

				return ""
			case "fldChar": {
				const word = WORD_UNDER_FURIGANA.exec(fieldCode)?.[1] ?? ""

				fieldCode = ""

				return word
			}
			default:
				return CHARACTERS[name] ?? children.map(textOf).join("")
		}
	}

	return textOf(top)
}
