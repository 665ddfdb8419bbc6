import { launchAsAdmin } from "@/testing/screens"

test("trash: one file is restored from the list, and another from its preview", async () => {
	const { app, admin } = await launchAsAdmin(async ({ admin }) => {
		await admin.delete(await admin.upload(admin.shared, "memo.txt"))
		await admin.delete(await admin.upload(admin.shared, "plan.txt", "Launch in April"))
	})

	await app.openTab("More")
	await app.press("Trash")
	await app.press("Restore memo.txt")
	await app.see("Restored to “Shared”")
	await app.press(/^plan\.txt/)
	await app.see("Launch in April")
	await app.press("Restore")
	await app.see("The trash is empty")
	expect(await admin.namesIn(admin.shared)).toEqual(["memo.txt", "plan.txt"])
})
