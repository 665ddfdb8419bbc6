import { launchAsAdmin } from "@/testing/screens"

test("audit: the log is filtered by action", async () => {
	const { app } = await launchAsAdmin(({ member }) => member.upload(member.shared, "quote.txt"))

	await app.openTab("More")
	await app.press("Audit log")
	await app.see(/^Hanako uploaded/)
	await app.press("Filter")
	await app.press("Action: Any")
	await app.press("Device approved")
	await app.press("Show")
	await app.seeNo(/^Hanako uploaded/)
	await app.see(/^Taro approved/)
})
