import { expect, test } from "vitest"
import { parseAmount } from "./amounts"

test.each([
	"5500",
	"５，５００",
	"¥5,500",
	"￥ ５５００",
	"\\5,500-",
	"5500円",
	" 金5,500円也 ",
	"５、５００",
	"5,500.00",
	"JPY 5500",
	"5 500"
])("%s is 5500", text => {
	expect(parseAmount(text)).toEqual({ value: 5500 })
})

test.each([
	["0", 0],
	["12万5千円", 125_000],
	["1億2,000万500", 120_000_500],
	["1,000,000,000,000", 10 ** 12]
])("%s is %d", (text, value) => {
	expect(parseAmount(text)).toEqual({ value })
})

test.each(["", "円", "万", "5.500", "5,50", "55.5", "-100", "▲100", "1e3", "0x10", "$55"])("%s is not guessed at", text => {
	expect(parseAmount(text)).toEqual({ problem: "amount_malformed" })
})

test("more than a trillion yen is too large", () => {
	expect(parseAmount("1000000000001")).toEqual({ problem: "amount_too_large" })
})
