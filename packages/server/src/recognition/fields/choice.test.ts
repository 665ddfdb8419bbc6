import { expect, test } from "vitest"
import { rowsIn } from "@/testing/rows"
import { voucherFieldsIn } from "./voucherFields"

test("two readings of a page that disagree propose nothing, and offer both", async () => {
	const readings = [rowsIn("2026/05/01 12:00 / 合計  ¥1,100"), rowsIn("2026/05/07 12:00 / 合計  ¥1,100")]

	expect(await voucherFieldsIn(readings, { today: "2027-01-06" })).toMatchObject({
		txDate: null,
		amountYen: 1100,
		alternatives: { txDate: ["2026-05-01", "2026-05-07"] }
	})
})
