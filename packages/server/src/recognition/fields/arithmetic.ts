import { sum, uniq } from "es-toolkit"
import type { Role } from "./amountLabels"
import type { Figure } from "./figures"

const TAX_RATES = [10, 8]
const RATE_UNTIL_2014 = 5

export function valuesOf(figures: Figure[], ...roles: Role[]): number[] {
	return uniq(figures.filter(figure => roles.includes(figure.role)).map(figure => figure.value)).slice(0, 12)
}

/** Each value, and each sum of two: a receipt states tax for 10% and for 8% apart. */
function aloneOrPaired(values: number[]): number[] {
	return [...values, ...values.flatMap((first, index) => values.slice(index + 1).map(second => first + second))]
}

/** What was handed over, less the change. */
export function totalsFromCash(figures: Figure[]): number[] {
	const changes = valuesOf(figures, "change")
	const tendered = valuesOf(figures, "tendered")
	const handedOver = tendered.length > 0 ? tendered : changes.some(Boolean) ? valuesOf(figures, "paid") : []

	return handedOver.flatMap(cash => changes.map(change => cash - change)).filter(total => total > 0)
}

/** The same sum where the labels were unreadable: the total, then further down a round payment and its change. */
export function isFollowedByCash(figures: Figure[], total: number): boolean {
	const at = figures.findIndex(figure => figure.value === total)
	const below = at < 0 ? [] : figures.slice(at + 1).filter(({ role }) => !["billed", "total", "subtotal"].includes(role))

	return below.some(({ value }, index) => value > total && value % 100 === 0 && below[index + 1]?.value === value - total)
}

/** A subtotal with tax added, or a discount taken off, or both. */
export function totalsFromSubtotals(figures: Figure[]): number[] {
	const taxes = aloneOrPaired(valuesOf(figures, "tax")).filter(Boolean)
	const discounts = valuesOf(figures, "discount")
	const reductions = uniq([0, ...discounts, sum(discounts)])

	return valuesOf(figures, "subtotal").flatMap(subtotal =>
		[0, ...taxes].flatMap(tax => reductions.filter(reduction => tax + reduction > 0).map(reduction => subtotal + tax - reduction))
	)
}

/** A slip may draw a line under its items and print their sum with no word. */
export function isSumOfItems(figures: Figure[], total: number): boolean {
	const marked = figures.filter(figure => figure.hasYenSign || figure.value >= 100)
	const at = marked.findLastIndex(figure => figure.value === total)
	const above = marked.slice(0, Math.max(0, at)).filter(({ role }) => ["item", "price", "tax"].includes(role))

	return above.length >= 2 && sum(above.map(figure => figure.value)) === total && marked.slice(at).every(({ value }) => value <= total)
}

function isTaxOn(net: number, tax: number): boolean {
	return [...TAX_RATES, RATE_UNTIL_2014].some(rate => Math.abs((net * rate) / 100 - tax) < 1)
}

/** Some forms call the sum before tax 合計 too. */
export function isBeforeTax(figures: Figure[], value: number): boolean {
	const totals = valuesOf(figures, "billed", "total", "paid")

	// Where the labels are lost, the tax comes before the sum. Change, which can look the same, comes after the cash.
	const isSummedUnlabelled = figures.some(
		(tax, index) => tax.value > 0 && figures[index + 1]?.value === value + tax.value && isTaxOn(value, tax.value)
	)

	return isSummedUnlabelled || valuesOf(figures, "tax").some(tax => tax > 0 && totals.includes(value + tax))
}

/** Whether the tax printed is the tax inside this total, at one rate or split between both. */
export function containsItsTax(figures: Figure[], total: number): boolean {
	const taxes = valuesOf(figures, "tax", "taxable").filter(Boolean)
	const isTaxIn = (gross: number, rate: number): boolean => taxes.some(tax => Math.abs((gross * rate) / (100 + rate) - tax) < 1)
	const parts = valuesOf(figures, "taxable", "tax")

	return (
		TAX_RATES.some(rate => isTaxIn(total, rate)) ||
		parts.some(part => parts.includes(total - part) && isTaxIn(part, 10) && isTaxIn(total - part, 8))
	)
}

/** The sum for one tax rate has its own subtotal and tax, as a total does. With the other rate's sum it makes the labelled total. */
export function isPartOfTotal(figures: Figure[], value: number): boolean {
	const totals = valuesOf(figures, "billed", "total")
	const items = valuesOf(figures, "item")

	return !totals.includes(value) && items.includes(value) && totals.some(total => total > value && items.includes(total - value))
}
