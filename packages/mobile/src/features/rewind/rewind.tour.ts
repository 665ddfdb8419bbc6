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
