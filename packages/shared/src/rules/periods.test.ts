import { expect, test } from "vitest"
import { datesOf } from "./periods"

test.each([
	["thisMonth", "2028-02-29", 4, "2028-02-01", "2028-02-29"],
	["lastMonth", "2027-01-31", 4, "2026-12-01", "2026-12-31"],
	["lastMonth", "2027-03-31", 4, "2027-02-01", "2027-02-28"],
	["thisYear", "2027-03-31", 4, "2026-04-01", "2027-03-31"],
	["thisYear", "2027-04-01", 4, "2027-04-01", "2028-03-31"],
	["thisYear", "2027-12-31", 1, "2027-01-01", "2027-12-31"],
	["lastYear", "2027-01-10", 12, "2025-12-01", "2026-11-30"],
	["lastYear", "2028-03-01", 3, "2027-03-01", "2028-02-29"]
] as const)("%s on %s, with years that begin in month %i, is %s to %s", (period, today, firstMonth, dateFrom, dateTo) => {
	expect(datesOf(period, today, firstMonth)).toEqual({ dateFrom, dateTo })
})
