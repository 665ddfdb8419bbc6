import { randomUUID } from "node:crypto"
import { line } from "@/testing/lifecycle"
import { launch } from "@/testing/screens"

async function approveNewDevice(admin) {
	const [{ id }] = await admin.list("/devices?status=pending")

	await admin.post(`/devices/${id}/approve`)
}

test("accounts: an invitation link opens the app, and the new member waits for approval", async () => {
	const admin = await outside.startCompany()
	const { invitationToken } = await admin.post("/members", { email: `${randomUUID()}@example.co.jp` })
	const app = await launch({ openedBy: `bcs://link?server=${encodeURIComponent(line.url)}#token=${invitationToken}` })

	await app.see("Sakura Trading")
	await app.type("Your name", "Jiro")
	await app.type("Password", "correct horse battery")
	await app.press("Create account")
	await app.control("Check again")
	await approveNewDevice(admin)
	await app.press("Check again")

	await app.see("Shared")
})

test("accounts: a member signs in on a new device, and a reinstall is another", async () => {
	const admin = await outside.startCompany()
	const member = await admin.addMember()
	const app = await launch()

	await app.signIn(member)
	await app.press("Check again")
	await app.see("This device is still not approved.")
	await approveNewDevice(admin)
	await app.press("Check again")
	await app.see("Shared")

	// Removing the app takes its storage, and on iOS leaves the keychain.
	phone.stores = new Map()

	const reinstalled = await launch()

	await reinstalled.signIn(member)
	await reinstalled.control("Check again")
	expect(await admin.list("/devices?status=pending")).toHaveLength(1)
})
