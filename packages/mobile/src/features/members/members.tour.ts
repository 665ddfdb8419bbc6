import { line, until } from "@/testing/lifecycle"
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

test("members: a pasted list is invited into a group, and goes on after the connection was cut", async () => {
	const { app, admin, member } = await launchAsAdmin()
	const emails = Array.from({ length: 6 }, (_, index) => `new${index}.${member.email}`)

	await app.openTab("More")
	await app.press("Members")
	await app.press("More actions")
	await app.press("Invite from a list")
	await app.type("Email addresses", `${emails[0]}\nken@example`)
	await app.see(/Line 2: ken@example/)
	await app.type("Email addresses", ["Name\tEmail", ...[...emails, member.email].map(email => `Someone\t${email}`)].join("\n"))
	await app.press("Group: None")
	await app.press("Accounting")
	line.fail({ on: /^POST \/members/, cutRequestAfter: 1 })
	await app.press("Invite")
	await app.see("3 invited")
	await app.press("Invite")
	await app.see("6 invited")
	await app.see("Already a member, and left unchanged")

	expect((await admin.get(`/groups/${admin.me.accountingGroupId}`)).memberIds).toHaveLength(6)
})
