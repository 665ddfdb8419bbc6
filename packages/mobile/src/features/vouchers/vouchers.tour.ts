import { setConnected, until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("vouchers: a receipt scanned offline is filed on reconnect, and then confirmed", async () => {
	const { app, admin } = await launchAsAdmin()

	await app.openTab("Vouchers")
	await app.see("No vouchers yet")

	setConnected(false)
	phone.scannerPages = [phone.leaveFile("receipt")]

	await app.press("Scan voucher")
	await app.see("1 scan waiting to be sent")

	setConnected(true)

	await app.seeNo(/waiting to be sent|No vouchers yet/)
	expect(await admin.list("/vouchers")).toMatchObject([{ source: "scan", name: expect.stringMatching(/^scan_\d{8}_\d{6}\.jpg$/) }])

	await app.press(/^scan_/)
	await app.type("Counterparty", "Sakura Stationery")
	await app.type("Amount", "5,500")
	await app.control("Read again")
	await app.press("Save")
	await app.see(/^Empty: Transaction date\./)
	await app.press("Save anyway")
	await until(async () =>
		expect(await admin.list("/vouchers")).toMatchObject([{ counterparty: "Sakura Stationery", amountYen: 5500, confirmed: true }])
	)
})
