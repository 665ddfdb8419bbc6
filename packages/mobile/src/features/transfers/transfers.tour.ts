import { launchAsAdmin } from "@/testing/screens"

test("transfers: a finished download is listed, and cleared from the device", async () => {
	const { app } = await launchAsAdmin(({ admin }) => admin.upload(admin.root, "terms.txt"))

	await app.press("Actions for terms.txt")
	await app.press("Download")
	await app.openTab("More")
	await app.press("Transfers")
	await app.see(/Downloaded and verified/)
	expect(phone.documents()).toHaveLength(1)

	await app.press("Clear finished")
	await app.press("Clear")
	await app.see("No transfers")
	expect(phone.documents()).toEqual([])
})
