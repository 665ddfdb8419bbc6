const DIGITS = ["〇零", "一壱壹", "二弐貳弍", "三参參", "四肆", "五伍", "六陸", "七漆", "八捌", "九玖"]
const UNITS: Record<string, number> = { 十: 10, 拾: 10, 百: 100, 佰: 100, 陌: 100, 千: 1e3, 仟: 1e3, 阡: 1e3, 万: 1e4, 萬: 1e4, 億: 1e8 }

/** For use inside a pattern's brackets. */
export const KANJI_DIGITS = DIGITS.join("")
export const KANJI_UNITS = Object.keys(UNITS).join("")

const UNIT = new RegExp(`([${KANJI_UNITS}])`)
const DIGIT = new RegExp(`[${KANJI_DIGITS}]`, "g")

function sumOfUnits(text: string): number {
	const parts = text.split(UNIT)
	const units = parts.flatMap(part => UNITS[part] ?? [])
	const largest = Math.max(...units)

	if (units.length === 0) {
		return Number(text)
	}

	const at = parts.findIndex(part => UNITS[part] === largest)
	const [times, rest] = [sumOfUnits(parts.slice(0, at).join("") || "1"), sumOfUnits(parts.slice(at + 1).join(""))]

	return rest < largest && (times < 10 || (largest >= 1e4 && times < 1e4)) ? Math.round(times * largest) + rest : NaN
}

/** The number in 1万2,800, 1.5万, 壱萬弐千八百, 二十六 or 二〇二六. NaN when the units are out of order. */
export function valueOfNumerals(text: string): number {
	return sumOfUnits(text.replace(/[ ,、]/g, "").replace(DIGIT, digit => String(DIGITS.findIndex(forms => forms.includes(digit)))))
}
