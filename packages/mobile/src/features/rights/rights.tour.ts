import { until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("rights: a private folder is opened to a member", async () => {
	const { app, member } = await launchAsAdmin(({ admin }) => admin.createFolder("Payroll"))

	expect(await member.namesIn(member.root)).not.toContain("Payroll")

	await app.press("Actions for Payroll")
	await app.press("Folder rights")
	await app.press("Add a member")
	await app.press(/^Hanako/)
	await app.press("Save")
	await until(async () => expect(await member.namesIn(member.root)).toContain("Payroll"))
})
