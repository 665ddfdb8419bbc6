import { line, setConnected, until } from "@/testing/lifecycle"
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

test("networks: a folder is marked, a request is answered in one tap, and a rule is made for one device", async () => {
	const { app, admin, member } = await launchAsAdmin(async ({ admin, member }) => {
		await admin.post("/ip-rules", { cidr: line.ip })
		await admin.put("/ip-enforcement", { enforced: true })
		await admin.createFolder("Payroll")
		await member.from(HOTEL).post("/auth/request-network", { note: "At the hotel" })
	})

	await app.press("Actions for Payroll")
	await app.press("Limit to company networks")
	await app.press("Limit")
	await app.see("Company only")

	await app.openTab("More")
	await app.press(/^Access requests/)
	await app.see("At the hotel")
	await app.press("Allow this address: Today")
	await app.see("Nobody is waiting")
	expect(await member.from(HOTEL).outcome("GET", "/me")).toBe("ok")
	await app.goBack()

	await app.press(/^IP rules/)
	await app.press("Add a rule")
	await app.type("Address or range", "192.0.2.7")
	await app.press("Limit to certain people or days")
	await app.press(/^For\b/)
	await app.press("One device")
	await app.press(/^Hanako/)
	await app.press("Save")
	await until(async () => expect((await admin.list("/ip-rules")).at(-1)).toMatchObject({ principalId: member.deviceId }))
})

test("networks: a dialog and a voucher's form keep what was typed when the network shuts them out", async () => {
	const office = line.ip

	const { app, admin } = await launchAsAdmin(async ({ admin }) => {
		const file = await admin.upload(admin.shared, "payslip.txt")

		await admin.post(`/files/${file.id}/voucher`)
		await admin.post("/ip-rules", { cidr: office })
		await admin.put("/ip-enforcement", { enforced: true })
		await admin.patch(`/folders/${admin.shared}`, { companyNetworksOnly: true })
	})

	await app.control("Upload")
	await app.control(/^Shared/)
	await app.press("More actions")
	await app.press("New folder")
	await app.type("Folder name", "Half typed")
	line.ip = HOTEL
	await app.press("Create")
	await app.see("Access from this network is not allowed")
	await app.seeNo("Shared")
	line.ip = office
	await app.press("Check again")
	await app.press("Create")
	await until(async () => expect(await admin.namesIn(admin.root)).toContain("Half typed"))

	await app.openTab("Vouchers")
	await app.press(/payslip/)
	await app.type("Counterparty", "Typed so far")
	setConnected(false)
	await jest.requireActual("@/lib/api/queryClient").refreshQueries()
	await app.see("Could not load this")
	expect(phone.storedText()).not.toContain("payslip")
	setConnected(true)
	await app.seeNo("Could not load this")
	await until(() => expect(app.screen.queryAllByDisplayValue("Typed so far").length).toBe(1))
})
