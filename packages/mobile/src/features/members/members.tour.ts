import { until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("members: a member is invited, and a new group filled", async () => {
	const { app, admin, member } = await launchAsAdmin()

	await app.openTab("More")
	await app.press("Members")
	await app.press("Invite a member")
	await app.type("Email address", `new.${member.email}`)
	await app.press("Invite")
	await app.see(/link#token=/)
	await app.press("Close")
	await app.goBack()

	await app.press("Groups")
	await app.press("New group")
	await app.type("Group name", "HR")
	await app.press("Save")
	await app.press(/^Hanako/)
	await app.press("Save")

	const { id } = (await admin.list("/groups")).find(({ name }) => name === "HR")

	await until(async () => expect(await admin.get(`/groups/${id}`)).toMatchObject({ memberIds: [member.id] }))
})
