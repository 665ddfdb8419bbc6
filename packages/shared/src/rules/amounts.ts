export const MAX_AMOUNT_YEN = 10 ** 12

export type ParsedAmount = { value: number } | { problem: "amount_malformed" | "amount_too_large" }

// Japanese fonts draw the backslash as a yen sign. A closing dash or 也 guards a written amount against added digits.
const WRITTEN = /^(?:[¥\\金]|JPY)?¥? ?(.+?) ?(?:円|JPY|YEN)?(?:也|\.?-)?$/
const WHOLE = /^(\d+|\d{1,3}(?:[, ]\d{3})+)(?:\.00?)?$/
const IN_MYRIADS = /^(?:([\d,]+)億)?(?:([\d,]+)万)?(?:(\d)千|(\d,\d{3}|\d{1,4}))?$/

function wholeNumber(text = "0"): number {
	return Number(WHOLE.exec(text)?.[1]?.replace(/[, ]/g, ""))
}

function myriads(text: string): number {
	const parts = IN_MYRIADS.exec(text)

	if (!parts) {
		return NaN
	}

	return [1e8, 1e4, 1e3, 1].reduce((sum, unit, index) => sum + unit * wholeNumber(parts[index + 1]), 0)
}

/** Reads whole yen as people write them: 5500, ５，５００, ¥5,500-, 5500円 or 12万5千円. "5.500" and "5,50" are refused, not guessed at. */
export function parseAmount(text: string): ParsedAmount {
	const plain = text
		.normalize("NFKC")
		.toUpperCase()
		.replace(/[ー‐‑–—―−]/g, "-")
		.replaceAll("、", ",")
		.replace(/\s+/g, " ")
		.trim()

	const figure = WRITTEN.exec(plain)?.[1] ?? ""
	const value = /[億万千]/.test(figure) ? myriads(figure) : wholeNumber(figure)

	if (Number.isNaN(value)) {
		return { problem: "amount_malformed" }
	}

	return value > MAX_AMOUNT_YEN ? { problem: "amount_too_large" } : { value }
}
