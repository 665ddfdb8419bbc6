import { line, until } from "@/testing/lifecycle"
import { launch, launchAsAdmin } from "@/testing/screens"

const HOTEL = "198.51.100.9"

test("networks: rules are added, pasted, edited and tested, a refused member is allowed, and a recovery code lets the administrator back in", async () => {
	const { app, admin, member } = await launchAsAdmin(async ({ admin, member }) => {
		await admin.post("/ip-rules", { cidr: line.ip, label: "Head office" })
		await admin.put("/ip-enforcement", { enforced: true })
		await member.from(HOTEL).call("POST", "/auth/sign-in", member.signInBody())
	})

	await app.openTab("More")
	await app.press(/^IP rules/)
	await app.press("Add a rule")
	await app.type("Address or range", "192.0.2.0/28")
	await app.type("Label (optional)", "Osaka")
	await app.press("Save")

	await app.press(/^Osaka/)
	await app.type("Label (optional)", "Osaka branch")
	await app.press("Save")
	await app.control(/^Osaka branch/)

	await app.press("More actions")
	await app.press("Paste a list")
	await app.type("Addresses, one per line", "192.0.2.30,Nagoya")
	await app.press("Add 1 rule")
	await app.control(/^Nagoya/)

	await app.press(/^Refused attempts/)
	await app.press("Allow for a day")
	await until(async () => expect(await member.from(HOTEL).outcome("GET", "/me")).toBe("ok"))
	await app.goBack()

	await app.press("Test an address")
	await app.type("IP address", HOTEL)
	await app.press("Test")
	await app.see("Allowed only for Hanako.")
	await app.goBack()

	await app.press(/^Recovery codes/)
	await app.press("Create codes")
	await app.see("These are shown only once")

	const [code] = app.screen.getByText(/^\w{4}-\w{4}-\w{4}-\w{4}/).props.children.split("\n")

	line.ip = "192.0.2.200"

	const blocked = await launch()

	await blocked.press("Use a recovery code")
	await blocked.type("Recovery code", code)
	await blocked.type("Password", admin.password)
	await blocked.press("Let me in")
	await blocked.see("You are in for one hour")
})
