import { distance } from "fastest-levenshtein"
import { isStated } from "@/recognition/layout/statedText"
import { containsItsTax, totalsFromCash, totalsFromSubtotals, valuesOf } from "./arithmetic"
import type { Figure } from "./figures"

/** A yen sign is often read as a digit, usually 4. If other figures confirm the number only without its first digit, drop that digit. */
export function mendYenSigns(figures: Figure[]): Figure[] {
	const known = [...figures.map(figure => figure.value), ...totalsFromCash(figures), ...totalsFromSubtotals(figures)]
	const usesSigns = figures.filter(figure => figure.hasYenSign).length >= 2

	return figures.map(figure => {
		const rest = Number(/^[12479]([1-9]\d+)$/.exec(String(figure.value))?.[1])
		const isBorneOut = known.filter(value => value === figure.value).length > 1 || containsItsTax(figures, figure.value)
		const isRestBorneOut = known.includes(rest) || containsItsTax(figures, rest)

		return usesSigns && !isStated(figure.piece) && !figure.hasYenSign && !isBorneOut && isRestBorneOut
			? { ...figure, value: rest }
			: figure
	})
}

/** A small number after 消費税 may be the rate without its %. */
function isTaxInYen({ role, value, hasYenSign }: Figure): boolean {
	return role === "tax" && value > (hasYenSign ? 0 : 10)
}

/**
 * A till prints its total several times, with the tax inside it. A value that was recognised only once is doubted
 * when the tax does not fit it, even less a part that is not taxed, or when a value one digit away fits as well.
 */
export function isLikelyMisread(figures: Figure[], value: number): boolean {
	const [figure, repeat] = figures.filter(other => other.value === value)

	if (!figure || repeat || isStated(figure.piece)) {
		return false
	}

	const untaxed = [0, ...valuesOf(figures, "taxable", "tax")]
	const isTaxed = untaxed.some(part => containsItsTax(figures, value - part))
	const twins = figures.filter(
		other => !["tendered", "change", "tax"].includes(other.role) && distance(`${other.value}`, `${value}`) === 1
	)

	return isTaxed
		? twins.some(twin => containsItsTax(figures, twin.value))
		: figures.some(isTaxInYen) || twins.some(twin => twin.role !== "item")
}
