import { launchAsAdmin } from "@/testing/screens"

test("storage: an administrator sees what the company uses", async () => {
	const { app, admin } = await launchAsAdmin()

	await admin.upload(admin.shared, "plan.txt", "x".repeat(2048))
	await app.openTab("More")
	await app.press("Storage")
	await app.see("2 KB used")
	await app.press("Contact support")
	await app.see(/^Support will reply/)
})
