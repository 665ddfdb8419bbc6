import { expect, test } from "vitest"
import { withConfirmation } from "./vouchers"
import { saveVoucherBody, voucherFilter } from "../api/vouchers"
import { reasonsToKeepPaper, scanDeadline } from "./keepPaper"

test.each([
	["2026-04-08", "2026-06-17", "an ordinary fortnight"],
	["2026-02-28", "2026-05-14", "from the end of February to the end of April, then past Golden Week"],
	["2026-12-30", "2027-03-09", "to the end of a month that has no such day"],
	["2026-07-18", "2026-10-02", "past the citizens' holiday of 22 September 2026"]
])("paper received on %s may be scanned until %s: %s", (received, deadline) => {
	expect(scanDeadline(received)).toBe(deadline)
})

test("a scan is late from the first moment of the next day in Japan, and an electronic voucher never is", () => {
	const scan = { source: "scan", receivedDate: "2026-04-08", txDate: "2026-01-01", lowResolution: false, notColour: false } as const

	expect(reasonsToKeepPaper({ ...scan, savedAt: "2026-06-17T14:59:59Z" })).toEqual([])
	expect(reasonsToKeepPaper({ ...scan, savedAt: "2026-06-17T15:00:00Z" })).toEqual(["late"])
	expect(reasonsToKeepPaper({ ...scan, savedAt: "2026-06-01T00:00:00Z", receivedDate: null })).toEqual(["late"])
	expect(reasonsToKeepPaper({ ...scan, savedAt: "2027-01-01T00:00:00Z", source: "electronic", notColour: true })).toEqual([])
})

test("attributes are taken as people type them", () => {
	const typed = { revision: 1, txDate: "令和9年1月6日", amountYen: "￥５，５００", registrationNumber: "t7-0000-1205-0002" }

	expect(saveVoucherBody.parse(typed)).toEqual({
		revision: 1,
		txDate: "2027-01-06",
		amountYen: 5500,
		registrationNumber: "T7000012050002"
	})
})

test.each([-1, 1.5, 10 ** 12 + 1, 1e21, "", "abc", true])("%j is no amount", amountYen => {
	expect(saveVoucherBody.safeParse({ revision: 1, amountYen }).error?.issues[0]?.message).toMatch(/^amount_/)
})

test("a search ignores blank fields, keeps a bound of zero, and refuses a reversed range", () => {
	expect(voucherFilter.parse({ counterparty: "　", dateFrom: "", amountTo: "0" })).toEqual({ amountTo: 0 })
	expect(voucherFilter.safeParse({ amountFrom: "10,000", amountTo: "9000" }).error?.issues).toMatchObject([
		{ path: ["amountTo"], message: "range_reversed" }
	])
})

test("a confirmation from before they were written down takes its place in the history, once", () => {
	const voucher = { confirmedBy: { id: "1", displayName: "Hanako" }, confirmedAt: "2026-02-01T00:00:00.000Z" }
	const edits = [
		{ field: "memo", at: "2026-03-01T00:00:00.000Z" },
		{ field: "amountYen", at: voucher.confirmedAt }
	]
	const history = withConfirmation(edits, voucher)

	expect(history).toMatchObject([edits[0], { field: "confirmed", user: voucher.confirmedBy, at: voucher.confirmedAt }, edits[1]])
	expect(withConfirmation(history, voucher)).toEqual(history)
	expect(withConfirmation(edits, { confirmedBy: null, confirmedAt: null })).toEqual(edits)
})
