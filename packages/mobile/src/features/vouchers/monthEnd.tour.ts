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

test("month end: on a tablet, the side navigation leads from the table of files to that of vouchers, where one is checked", async () => {
	const { app, admin } = await launchAsAdmin(async ({ admin, member }) => {
		await admin.upload(admin.root, "terms.txt")
		await fileVoucher(member, { counterparty: "Sakura", txDate: "2026-10-01", amountYen: 100 })
	})

	await app.widen(1200)
	await app.press("Sort by Size")
	await app.control("Size, descending")
	await app.see("terms.txt")
	await app.openTab("Recent")
	await app.openTab("Vouchers")
	await app.press("Sort by Amount")
	await app.control("Amount, descending")
	await app.press("Open the first voucher")

	// A press counts only once the voucher has been on screen for a moment.
	await until(() => expect(app.screen.getByLabelText("image.jpg").props["aria-busy"]).toBe(false))
	await app.press("Check and next")
	await until(async () => expect(await admin.list("/vouchers?checked=true")).toMatchObject([{ counterparty: "Sakura" }]))
})
