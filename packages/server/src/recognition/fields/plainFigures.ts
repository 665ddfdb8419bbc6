import type { Piece, Row } from "@/recognition/layout/rows"
import { KANJI_DIGITS, KANJI_UNITS, valueOfNumerals } from "./numerals"

const IN_KANJI = `[${KANJI_DIGITS}${KANJI_UNITS}]`
const NUMERAL = String.raw`[\d${KANJI_DIGITS}${KANJI_UNITS}]`
const NUMERALS = new RegExp(String.raw`(?<![言\d])([¥金] ?)?(${NUMERAL}(?:[ ,、.]?${NUMERAL}){0,20})( ?[円圓])?`, "g")

/** 1万2,800円 and 金壱萬円 are amounts. The 千円 of 単位:千円, the headings of digit boxes and a closing dash read as 一 are not. */
function inDigits(whole: string, sign: string | undefined, numerals: string, yen: string | undefined): string {
	const isCounted = new RegExp(String.raw`[\d${KANJI_DIGITS}]`).test(numerals) || Boolean(sign && yen)
	const isAmount = yen ? new RegExp(IN_KANJI).test(numerals) : sign?.startsWith("¥") && /[万萬億]/.test(numerals)
	const value = isAmount && isCounted && !/\d一$/.test(numerals) ? valueOfNumerals(numerals) : NaN

	return Number.isInteger(value) ? `${sign ?? ""}${value.toLocaleString("en")}円` : whole
}

const REWRITES: [RegExp, string][] = [
	[/(?<![A-Z])(?:JPY ?¥?|JP¥) ?(?=\d)/g, "¥"],
	[/(?<=\d) ?(?:JPY|yen)(?![a-z])/gi, "円"],
	[/(?<=\d{3}|¥ ?\d\d(?=\.00))\.00?(?![\d.]| ?%)/g, ""],
	// A cheque writer puts a star where the yen sign would be.
	[/[★☆※*]+(?=\d{1,3}(,\d{3})+[-也★☆※*])/g, "¥"],
	[/,,/g, ","],
	// An opening bracket that touches the figure is read as a digit.
	[/(?<=\d,\d{3})\d(?=[消税内])/g, "("]
]

// One digit to a box, or double-width digits.
const SPACED_DIGITS = /(?<![\d,.]|\d )\d(?:(?: | ?, ?)\d(?!\d)){2,}(?![,.]?\d| \d)/g

function plainText(text: string): string {
	const rewritten = REWRITES.reduce(
		(rest, [pattern, replacement]) => rest.replace(pattern, replacement),
		text.replace(NUMERALS, inDigits)
	)

	return rewritten.replace(SPACED_DIGITS, digits => digits.replace(/[ ,]/g, ""))
}

function centreOf({ left, right }: Piece): number {
	return (left + right) / 2
}

/** How many of the pieces, from the first on, are single digits at an even pitch. A box of ¥ before them allows wider boxes. */
function countBoxes(pieces: Piece[], before: Piece | undefined): number {
	const widest = before?.text === "¥" || pieces[0]?.text.startsWith("¥") ? 14 : 7
	const pitchAt = (index: number): number => centreOf(pieces[index] as Piece) - centreOf(pieces[index - 1] as Piece)

	const end = pieces.findIndex(
		({ text, height }, index) =>
			!(index === 0 ? /^¥? ?\d,?$/ : /^,?\d,? ?[円-]?$/).test(text) ||
			(index > 0 && (pitchAt(index) > widest * height || Math.abs(pitchAt(index) - pitchAt(1)) > 0.35 * pitchAt(1)))
	)

	return end < 0 ? pieces.length : end
}

function joinBoxes(pieces: Piece[]): Piece[] {
	const joined: Piece[] = []

	for (let index = 0; index < pieces.length;) {
		const count = countBoxes(pieces.slice(index, index + 13), pieces[index - 1])
		const boxes = pieces.slice(index, index + (count >= 3 ? count : 1))
		const [first, last] = [boxes[0], boxes.at(-1)] as [Piece, Piece]
		const text = boxes.length > 1 ? boxes.map(box => box.text.replace(/[ ,]/g, "")).join("") : first.text

		joined.push({ ...first, text, right: last.right, confidence: Math.min(...boxes.map(box => box.confidence)) })
		index += boxes.length
	}

	return joined
}

/** The same rows with every amount in plain digits, and marked as yen by ¥ or 円 alone. */
export function withPlainFigures(rows: Row[]): Row[] {
	return rows.map(row => {
		const pieces = joinBoxes(row.pieces).map(piece => ({ ...piece, text: piece.text === "JPY" ? "円" : plainText(piece.text) }))
		const signed = pieces.map((piece, index) =>
			piece.text === "円" && !/\d$/.test(pieces[index - 1]?.text ?? "") ? { ...piece, text: "¥" } : piece
		)

		return { ...row, pieces: signed, text: signed.map(piece => piece.text).join("  ") }
	})
}
