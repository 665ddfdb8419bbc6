import { until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"
import { fileVoucher } from "../../../../server/src/testing/vouchers"

test("month end: on a phone, vouchers are filtered by what needs work, and checked together", async () => {
	const { app, admin } = await launchAsAdmin(async ({ member }) => {
		await fileVoucher(member, { counterparty: "Sakura", txDate: "2026-10-01", amountYen: 100 })
		await fileVoucher(member, { counterparty: "Fuji" })
	})

	await app.openTab("Vouchers")
	await app.press("A field empty 1")
	await app.seeNo("Sakura")
	await app.press("A field empty 1")
	await app.press("More actions")
	await app.press("Select")
	await app.press(/^Sakura/)
	await app.press(/^Fuji/)
	await app.press("More actions")
	await app.press("Mark as checked")
	await app.control("Unchecked 0")
	expect(await admin.list("/vouchers?checked=true")).toHaveLength(2)

	await app.press("More actions")
	await app.press(/^First month of the fiscal year/)
	await app.press("October")
	await until(async () => expect((await admin.get("/me")).organisation.fiscalYearStartMonth).toBe(10))
})
