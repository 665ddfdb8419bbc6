import { line } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("support: a question is sent", async () => {
	const { app } = await launchAsAdmin()

	await app.openTab("More")
	await app.press("Settings")
	await app.press("Contact support")
	await app.type("Subject", "Question")
	await app.type("Message", "請求書が見つかりません。")
	await app.press("Send")
	await app.control("Change password")
	expect(line.calls(/^POST \/support/)[0].status).toBeLessThan(300)
})
