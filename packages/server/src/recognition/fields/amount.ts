import { MAX_AMOUNT_YEN } from "@bcs/shared/rules/amounts"
import { groupBy, median, sumBy, uniq, uniqBy } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { columnsOf, isStated } from "@/recognition/layout/statedText"
import type { Role } from "./amountLabels"
import {
	containsItsTax,
	isBeforeTax,
	isFollowedByCash,
	isPartOfTotal,
	isSumOfItems,
	totalsFromCash,
	totalsFromSubtotals,
	valuesOf
} from "./arithmetic"
import { choose, type Choice } from "./choice"
import { isInThousands, isInYuan, isMostlyForeign } from "./currency"
import { figuresIn, type Figure } from "./figures"
import { isLikelyMisread, mendYenSigns } from "./misreadings"

const WEIGHTS: Record<Role, number> = {
	billed: 7,
	total: 4.5,
	price: 2.5,
	paid: 2,
	subtotal: 1.5,
	taxable: 1,
	item: 0.5,
	tendered: 0.5,
	change: 0,
	tax: 0,
	discount: 0,
	aside: 0
}

const MAX_FIGURES = 400

/** Tills print the total double size, in width or in height. */
function prominenceOf({ piece, hasYenSign }: Figure, usual: { pitch: number; height: number }): number {
	const isLarge = pitchOf(piece) > 1.5 * usual.pitch || piece.height > 1.5 * usual.height

	return isLarge && hasYenSign ? 1.5 : 0
}

function isMarked({ hasYenSign, role, piece }: Figure): boolean {
	return hasYenSign || role !== "item" || /\d[,.]\d{3}/.test(piece.text)
}

function pitchOf({ left, right, text }: Figure["piece"]): number {
	return (right - left) / columnsOf(text)
}

/** The total paid or billed. Labels, print size and the document's arithmetic are scored, and a low or close score proposes nothing. */
export function findAmount(rows: Row[]): Choice<number> & { label: "billed" | "total" | null } {
	const read = figuresIn(rows).filter(figure => figure.value <= MAX_AMOUNT_YEN)

	read.splice(MAX_FIGURES / 2, Math.max(0, read.length - MAX_FIGURES))

	const figures = mendYenSigns(read)
	const byValue = groupBy(figures, figure => figure.value)
	const fromCash = totalsFromCash(figures)
	const fromSubtotals = totalsFromSubtotals(figures)
	const usual = { pitch: median(figures.map(({ piece }) => pitchOf(piece))), height: median(figures.map(({ piece }) => piece.height)) }
	const signed = figures.filter(figure => figure.hasYenSign)
	const isTicket = uniqBy(signed, figure => figure.value).length === 1 && figures.filter(figure => figure.value >= 100).length <= 3
	const billed = valuesOf(figures, "billed").filter(value => value >= 10)
	const isLabelled = valuesOf(figures, "billed", "total").length > 0
	const largestTendered = Math.max(0, ...valuesOf(figures, "tendered"))

	function scoreOf(value: number): number {
		const seen = (byValue[value] ?? []).filter(figure => WEIGHTS[figure.role] > 0)
		const counted = seen.filter(figure => figure.role !== "tendered")
		const isTaxed = containsItsTax(figures, value)
		const paidInCash = fromCash.includes(value) ? 3.5 : isFollowedByCash(figures, value) ? 3 : 0
		const isSum = isSumOfItems(figures, value)
		const isBorneOut = seen.length > 1 || isTaxed || isSum || paidInCash > 0 || fromSubtotals.includes(value)
		const lacksSign = signed.length >= 2 && !seen.some(figure => figure.hasYenSign || isStated(figure.piece))
		const isFaint = seen.every(figure => figure.piece.confidence < 0.8)

		const evidence = [
			sumBy(
				uniqBy(seen, figure => figure.role),
				figure => WEIGHTS[figure.role]
			),
			Math.max(0, ...counted.map(figure => prominenceOf(figure, usual) + (figure.isFormal ? 2.5 : 0))),
			paidInCash,
			isTaxed ? 2.5 : 0,
			fromSubtotals.includes(value) && (isTaxed || seen.some(figure => figure.role !== "item")) ? 2 : 0,
			isSum && !isLabelled ? 2.5 : 0,
			seen.length > 1 ? 0.5 : 0,
			signed.length > 0 && signed.every(figure => figure.value <= value) && !lacksSign && counted.some(isMarked) ? 1 : 0,
			isTicket && !isFaint && counted.some(figure => figure.hasYenSign && figure.role !== "subtotal") ? 2 : 0,
			!isBorneOut && (lacksSign || isFaint) ? -2.5 : 0,
			!isBorneOut && largestTendered > 0 && value > largestTendered ? -2 : 0,
			!isSum && !fromCash.includes(value) && !fromSubtotals.includes(value) && isLikelyMisread(figures, value) ? -3.5 : 0,
			// What is billed differs from 合計 by tax withheld or a balance carried over.
			billed.length > 0 && !billed.includes(value) ? -3 : 0,
			isPartOfTotal(figures, value) ? -3 : 0,
			isBeforeTax(figures, value) ? -7 : 0,
			value === 0 || (value < 10 && !seen.some(figure => figure.hasYenSign)) ? -6 : 0
		]

		return sumBy(evidence, points => points)
	}

	const values = uniq([...figures.map(figure => figure.value), ...fromCash])
	const choice = choose(
		values.map(value => ({ value, score: scoreOf(value) })),
		{ propose: 3.5, lead: 1.5, offer: 1.5 }
	)

	const chosen = figures.filter(({ value }) => value === choice.value)
	const label = (["billed", "total"] as const).find(role => chosen.some(figure => figure.role === role)) ?? null

	// A document in dollars, or in thousands of yen, may also state its total in yen.
	const isYen = !(isMostlyForeign(rows) || isInThousands(rows)) || chosen.some(figure => figure.role === label && figure.hasYenSign)

	return isYen && !isInYuan(rows) ? { ...choice, label } : { value: null, alternatives: [], label }
}
