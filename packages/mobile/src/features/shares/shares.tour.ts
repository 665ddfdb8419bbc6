import { launchAsAdmin } from "@/testing/screens"

test("shares: a shared file is opened from Shared with me", async () => {
	const { app } = await launchAsAdmin(async ({ admin, member }) => {
		const file = await member.upload(member.shared, "agenda.txt", "Budget first")

		await member.post("/shares", { fileId: file.id, userId: admin.id })
	})

	await app.openTab("More")
	await app.press("Shared with me")
	await app.press(/^agenda\.txt/)
	await app.see("Budget first")
})
