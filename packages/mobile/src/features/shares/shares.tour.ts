import { until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("shares: a new share is counted on its tab until Shared with me is opened", async () => {
	const { app, admin } = await launchAsAdmin(async ({ admin, member }) => {
		const file = await member.upload(member.shared, "agenda.txt", "Budget first")

		await member.post("/shares", { fileId: file.id, userId: admin.id })
	})

	await app.see("1")
	await app.openTab("More")
	await app.press(/^Shared with me/)
	await until(async () => expect((await admin.get("/me")).newShares).toBe(0))
	await app.seeNo("1")
	await app.press(/^agenda\.txt/)
	await app.see("Budget first")
})
