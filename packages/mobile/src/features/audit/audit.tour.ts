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

test("audit: the log is filtered by device and file, and each filter is set back to Any", async () => {
	const { app } = await launchAsAdmin(async ({ admin, member }) => {
		await member.upload(member.shared, "quote.txt")
		await admin.upload(admin.shared, "plan.txt")
	})

	await app.openTab("More")
	await app.press("Audit log")
	await app.press("Filter")

	for (const field of ["Member", "Device"]) {
		await app.press(`${field}: Any`)
		await app.press(/^Hanako/)
	}

	await app.press("Action: Any")
	await app.press("Upload")
	await app.press("Show")
	await app.see("Hanako • Test phone • Upload")
	await app.see("Hanako uploaded quote.txt")
	await app.seeNo(/^Taro/)

	await app.press("Filter")
	await app.press("Clear: Member")
	await app.press("Clear: Device")
	await app.press("Action: Upload")
	await app.press(/^Any/)
	await app.press("File: Any")
	await app.press(/^Shared/)
	await app.press(/^plan\.txt/)
	await app.press("Show")
	await app.see("Taro uploaded plan.txt")
	await app.seeNo(/^Hanako/)
})
