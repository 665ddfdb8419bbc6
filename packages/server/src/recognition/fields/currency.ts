import { sumBy } from "es-toolkit"
import type { Row } from "@/recognition/layout/rows"
import { isInEnglish } from "./labels"

const CODES = "USD|EUR|GBP|CNY|RMB|KRW|TWD|HKD|SGD|AUD|CAD|CHF|THB|INR|VND|MYR|IDR|NZD|MXN|BRL|SEK|AED"
const NAMES = "(?:米|US|豪|台湾|香港|シンガポール|カナダ)?ドル|(?:人民)?元|ユーロ|ウォン|ポンド|バーツ|リンギット|ルピ[アー]|ペソ"

export const FOREIGN_BEFORE = new RegExp(`([$€£₩₹]|${CODES}) ?$`)
export const FOREIGN_AFTER = new RegExp(`^ ?(€|${NAMES}|(${CODES})(?! ?\\d))`)

const FOREIGN = new RegExp(
	String.raw`[$€£₩₹] ?\d|\d ?(€|${NAMES})|(単位|通貨)[ :]*(${NAMES})|\b(${CODES})\b|(?<![\d.])\d+\.(?!00)\d\d$`,
	"g"
)

function count(rows: Row[], pattern: RegExp): number {
	return sumBy(rows, row => row.text.match(pattern)?.length ?? 0)
}

/** The yuan is written with ¥ too. */
export function isInYuan(rows: Row[]): boolean {
	return count(rows, /\b(CNY|RMB)\b|人民[币幣元]|[发発]票/g) > count(rows, /\d ?円|JPY/g)
}

export function isInThousands(rows: Row[]): boolean {
	return count(rows, /単位[ :]*(千|万|百万)円/g) > 0
}

export function isMostlyForeign(rows: Row[]): boolean {
	const yen = count(rows, /¥ ?\d|円|JPY|\byen\b/gi)

	return count(rows, FOREIGN) > yen || (yen === 0 && isInEnglish(rows))
}
