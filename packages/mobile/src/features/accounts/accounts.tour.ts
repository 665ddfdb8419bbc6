import { randomUUID } from "node:crypto"
import { line, setConnected, until } from "@/testing/lifecycle"
import { launch, launchAsAdmin } from "@/testing/screens"

async function approveNewDevice(admin) {
	const [{ id }] = await admin.list("/devices?status=pending")

	await admin.post(`/devices/${id}/approve`)
}

test("accounts: an invitation link opens the app, and the new member waits for approval", async () => {
	const admin = await outside.startCompany()
	const { invitationToken } = await admin.post("/members", { email: `${randomUUID()}@example.co.jp` })
	const openedBy = `bcs://link?server=${encodeURIComponent(line.url)}#token=${invitationToken}`
	const app = await launch({ openedBy })

	await app.see("Sakura Trading")
	await app.type("Your name", "Jiro")
	await app.type("Password", "correct horse battery")
	await app.press("Create account")
	await app.control("Check again")
	await approveNewDevice(admin)
	await app.press("Check again")

	await app.see("Shared")

	// Android starts the app from the same link again.
	const restarted = await launch({ openedBy })

	await restarted.press(/^Shared$|^Shared [^w]/)
	await restarted.see("No files yet")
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

test("accounts: a sign-out made offline ends the session once the server can be reached, even after a restart", async () => {
	const { app, admin } = await launchAsAdmin()

	await app.openTab("More")
	await app.press("Settings")
	line.down()
	await app.press("Sign out")
	await app.see("Sign out?")
	await app.press("Sign out")
	await app.control("Sign in")
	expect(await admin.outcome("GET", "/me")).toBe("ok")

	await (await launch()).control("Sign in")
	line.up()
	setConnected(true)
	await until(async () => expect(await admin.outcome("GET", "/me")).toBe("401 unauthenticated"))
})

test("accounts: a changed role shows at the next tap, and a revoked device is not said to be waiting", async () => {
	const admin = await outside.startCompany()
	const member = await admin.addMember()
	const app = await launch({ as: member })

	await app.see("Shared")
	await admin.patch(`/members/${member.id}`, { role: "admin" })
	await app.openTab("More")
	await app.control("Audit log")
	await admin.patch(`/members/${member.id}`, { role: "member" })
	await app.press("Settings")
	await app.goBack()
	await app.seeNo("Administrator")

	await admin.post(`/devices/${member.deviceId}/revoke`)
	await app.press("Settings")
	await app.see(/^This device cannot be used/)
})
