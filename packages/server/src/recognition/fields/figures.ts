import type { Piece, Row } from "@/recognition/layout/rows"
import { isStated } from "@/recognition/layout/statedText"
import { DEDUCTION, REMAINDER, roleOf, type Role } from "./amountLabels"
import { FOREIGN_AFTER, FOREIGN_BEFORE } from "./currency"
import { mentionsOfDates } from "./dateMentions"
import { compact, labelNear, pieceAt } from "./labels"
import { withPlainFigures } from "./plainFigures"

/** A number that may be money, with what its label says that it is. */
export type Figure = {
	value: number
	role: Role
	hasYenSign: boolean
	/** Written as a formal receipt writes its amount: ¥1,000-, 金1,000円 or ¥1,000(税込). */
	isFormal: boolean
	piece: Piece
}

const NUMBER =
	/(?<![\d/]|\d[-.:]|\d,(?=\d))(?:([-▲△]) ?)?([¥半羊夫Y] *)?([-▲△])?(\d{1,3}(?: ?[,.、。'] {0,2}\d{3})+(?!\d)|(?<=¥ *)\d{1,3}(?: \d{3})+(?![\d,.])|(?<=¥ *)\d(?: \d){2,}(?![\d,.])|\d+)/g
const NOT_MONEY = /^(?: ?(?:%|[kK]m|[pP](?![a-z])|ポイント|円? ?(?:以[上下]|未満))|[:/]|,\d|[.-] ?\d|\.? ?\d+ ?%)/
const COUNTER = /^ *[%点個名枚人件本回泊階号番年時分秒]/
const MONTH_OR_DAY = /^\d\d? ?[月日]/

const YEN_AFTER = /^ *(円|[巴丹月門円H](?![\p{L}\d]))/u
const BEFORE_TAX = /^ *円?-? *(\(?(消費)?税[抜別技](?!金?額|価)[^\d¥]*$|\+ ?(消費)?税)/
const FORMAL_ENDING = /^ *円? *(\.?[-ー一也]( |$)|\((消[^\d抜別]{2,6}|税[^\d抜別]{0,3})(\)|(?= {2}[^\d¥])|$))/

function withoutDates(text: string): string {
	return mentionsOfDates(text).reduce((rest, { start, end }) => rest.slice(0, start) + "/".repeat(end - start) + rest.slice(end), text)
}

/** Numbers that begin with a zero or run long without commas are codes. */
function isCode(written: string, hasSign: boolean): boolean {
	return /^0\d/.test(written) || (/^\d{8}/.test(written) && !hasSign)
}

/** A word in the next column, such as 件名, does not make a count of 5,500. */
function isCounting(written: string, after: string): boolean {
	return MONTH_OR_DAY.test(written + after) || (COUNTER.test(after) && !(written.includes(",") && after.startsWith(" ")))
}

/** The role that the words before a figure give it. Words far to the left, in a column of their own, come last. */
function roleInRow(words: string): Role {
	const nearest = compact(words.trimEnd().split("  ").at(-1) ?? "")
	const role = nearest.length > 2 ? roleOf(nearest) : "item"

	return role === "billed" ? role : roleOf(compact(words))
}

/** A heading labels the figure under it, but in a table of items or of tax rates it is the column's, not the document's total. */
function roleFromNearby(rows: Row[], rowIndex: number, piece: Piece): Role {
	const role = roleOf(labelNear(rows, rowIndex, piece))
	const isItem = rows[rowIndex]?.pieces.some(other => other.right < piece.left && /\p{L}{2}|%$/u.test(other.text))

	return isItem && (role === "total" || role === "price") ? "item" : role
}

function figuresInRow(rows: Row[], rowIndex: number): Figure[] {
	const row = rows[rowIndex] as Row
	const text = withoutDates(row.text)
	const figures: Figure[] = []

	let labelStart = 0
	let hadLabel = false

	for (const match of text.matchAll(NUMBER)) {
		const [whole, minusBefore, sign, minusAfter, written = ""] = match
		const end = match.index + whole.length
		const after = text.slice(end)
		const piece = pieceAt(row, end - 1)

		if (!piece || isCode(written, Boolean(sign)) || NOT_MONEY.test(after) || (!sign && isCounting(written, after))) {
			continue
		}

		const before = text.slice(0, match.index)
		const since = before.slice(labelStart).replace(/^ ?円/, "")

		// In 合計(うち消費税 ¥760) ¥8,360 the label is what stands before the brackets.
		const words = /^ ?\) *$/.test(since) ? before.replace(/\([^(]*$/, "") : since
		const label = compact(words)
		const isAfterKin = /(^|[^\p{L}]|[券一])金$/u.test(label)
		const hasYenSign = Boolean(sign) || isAfterKin || YEN_AFTER.test(after)
		const looksLikeMoney = hasYenSign || /\D/.test(written) || (isStated(piece) && piece.text === written)
		const hasLabel = /\p{L}/u.test(label)
		const previous = figures.at(-1)

		// In 合計 3 ¥500 the count has lost its 点, and the label belongs to the second number.
		const isCount = previous && previous.role !== "item" && !previous.hasYenSign && previous.value < 100 && hadLabel
		const count = isCount && !/\p{L}{2}/u.test(label) ? figures.pop() : undefined
		const role = count?.role ?? (hasLabel || !looksLikeMoney ? roleInRow(words) : roleFromNearby(rows, rowIndex, piece))

		hadLabel = hasLabel
		labelStart = end

		if (FOREIGN_BEFORE.test(before) || FOREIGN_AFTER.test(after)) {
			continue
		}

		figures.push({
			value: Number(written.replace(/\D/g, "")),
			role:
				(minusBefore || minusAfter) && role !== "paid" ? "discount" : BEFORE_TAX.test(after) && role !== "tax" ? "subtotal" : role,
			hasYenSign,
			isFormal: isAfterKin || (looksLikeMoney && FORMAL_ENDING.test(after)),
			piece
		})
	}

	return figures
}

export function figuresIn(rows: Row[]): Figure[] {
	const plain = withPlainFigures(rows)
	const byRow = plain.map((_, index) => figuresInRow(plain, index))
	const textOf = (index: number): string => compact(plain[index]?.text ?? "")
	const isDeduction = (index: number): boolean => DEDUCTION.test(textOf(index)) && byRow[index]?.at(-1)?.role === "discount"

	// The total straight after a deduction is what changes hands, whatever it is called.
	return byRow.flatMap((figures, index) =>
		figures.map(figure =>
			isDeduction(index - 1) && (figure.role === "total" || REMAINDER.test(textOf(index))) ? { ...figure, role: "billed" } : figure
		)
	)
}
