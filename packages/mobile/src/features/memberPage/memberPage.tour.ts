import { launchAsAdmin } from "@/testing/screens"

test("memberPage: a member's page shows their own devices, groups, rules and activity, and resets their password", async () => {
	const { app, member } = await launchAsAdmin(async ({ admin, member }) => {
		const sales = await admin.post("/groups", { name: "Sales", memberIds: [member.id] })

		await admin.post("/ip-rules", { cidr: "198.51.100.0/24", label: "Showroom", principalType: "group", principalId: sales.id })
		await admin.post("/ip-rules", { cidr: "192.0.2.1", label: "Home of Taro", principalType: "user", principalId: admin.id })
		await member.patch("/me/device", { name: "Work iPhone" })
		await member.upload(member.shared, "quote.txt")
	})

	await app.openTab("More")
	await app.press("Members")
	await app.press(/^Hanako/)

	for (const shown of ["Work iPhone", "Sales", "Showroom", "Hanako uploaded quote.txt"]) {
		await app.see(shown)
	}

	await app.seeNo(/^(Home of Taro|Accounting|Test phone)$/)

	await app.press("More actions")
	await app.press("Reset password")
	await app.see(/stops working now/)
	await app.press("Reset password")
	await app.see(/link#token=/)
	await app.press("Close")
	await app.see(/^Their password was reset/)
	expect(await member.outcome("GET", "/me")).toBe("401 unauthenticated")

	await app.press("Show all in the audit log")
	await app.control("Show everything")
})
