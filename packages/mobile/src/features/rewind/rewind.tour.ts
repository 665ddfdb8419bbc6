import { launchAsAdmin } from "@/testing/screens"

test("rewind: a colleague's upload is rewound, and the rewind undone", async () => {
	const { app, admin } = await launchAsAdmin(({ member }) => member.upload(member.shared, "wrong.txt"))

	await app.openTab("More")
	await app.press("Rewind")
	await app.press(/wrong\.txt/)
	await app.see("Goes to the trash")
	await app.press("Rewind")
	await app.see("1 item was put back")
	expect(await admin.namesIn(admin.shared)).toEqual([])

	await app.press("Undo this rewind")
	await app.see("Comes back from the trash")
	await app.press("Undo this rewind")
	await app.control("Open the folder")
	expect(await admin.namesIn(admin.shared)).toEqual(["wrong.txt"])
})

test("rewind: one device is chosen by time, a returning version is opened, and an unticked file is named as left", async () => {
	const { app, admin } = await launchAsAdmin(async ({ admin, member }) => {
		for (const name of ["a.txt", "b.txt"]) {
			await admin.upload(admin.shared, name, `good ${name}`, { type: "text/plain" })
			await member.upload(member.shared, name, "scrambled")
		}
	})

	await app.openTab("More")
	await app.press("Rewind")
	await app.press("Choose a date and time")
	await app.type("Date", "2020/1/6")
	await app.type("Time (Japan)", "9:00")
	await app.press("Whose changes: Everyone")
	await app.press("Hanako")
	await app.press("Which device: Any device")
	await app.press("Test phone")
	await app.press("Show what would change")
	await app.see(/what Hanako did on “Test phone”/)

	await app.press("Open the version that a.txt gets back")
	await app.see("good a.txt")
	await app.press("Close")
	await app.press("Rewind b.txt")
	await app.press("Update the preview")
	await app.control("Left (1)")
	await app.press("Rewind")
	await app.see("1 item was put back")
	await app.see("Unticked, so it is left as it is.")

	const files = await admin.list(`/folders/${admin.shared}/children`)

	expect(files.map(file => file.size)).toEqual(["good a.txt".length, "scrambled".length])
})
