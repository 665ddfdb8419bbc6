import { expect, test } from "vitest"
import { parseDate } from "./dates"

test.each([
	["2027-01-06", "2027-01-06"],
	[" 2027/1/6 ", "2027-01-06"],
	["２０２７年　１月　６日（水）", "2027-01-06"],
	["２０２７ー１ー６", "2027-01-06"],
	["2027・1・6", "2027-01-06"],
	["2027 1 6", "2027-01-06"],
	["20270106", "2027-01-06"],
	["令和9年1月6日", "2027-01-06"],
	["㋿９年１月６日", "2027-01-06"],
	["令和元年7月27日", "2019-07-27"],
	["R8.1.5", "2026-01-05"],
	["r08/01/05", "2026-01-05"],
	["平成31年4月30日", "2019-04-30"],
	["2024/2/29", "2024-02-29"]
])("%s is %s", (text, value) => {
	expect(parseDate(text)).toEqual({ value })
})

test.each([
	["令和8年2月30日", "date_impossible"],
	["2027/13/1", "date_impossible"],
	["R0.1.5", "date_impossible"],
	["8.1.5", "date_ambiguous"],
	["01/02/2026", "date_ambiguous"],
	["1月6日", "date_ambiguous"],
	["270106", "date_ambiguous"],
	["2027116", "date_malformed"],
	["yesterday", "date_malformed"],
	["", "date_malformed"]
])("%s is refused as %s", (text, problem) => {
	expect(parseDate(text)).toEqual({ problem })
})
