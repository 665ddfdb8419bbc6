import { readFileSync } from "node:fs"
import { basename } from "node:path"
import { line, setConnected, until } from "@/testing/lifecycle"
import { launch } from "@/testing/screens"

// These drive whole screens against a real server. A failure is printed before its retry.
jest.retryTimes(2, { logErrorsBeforeRetry: true })

let admin

beforeAll(async () => {
	admin = await outside.startCompany()
})

async function approveNewDevice() {
	const [{ id }] = await admin.list("/devices?status=pending")

	await admin.post(`/devices/${id}/approve`)

	return id
}

async function enter(member) {
	const app = await launch()

	await app.signIn(member)

	await app.control("Check again")

	const deviceId = await approveNewDevice()

	await app.press("Check again")
	await app.see("Shared")

	return { ...app, deviceId }
}

test("an invitation link opens the app, and the new member waits for approval", async () => {
	const { invitationToken } = await admin.post("/members", { email: `${Date.now()}-${Math.random()}@example.co.jp` })
	const app = await launch({ openedBy: `bcs://link?server=${encodeURIComponent(line.url)}#token=${invitationToken}` })

	await app.see("Sakura Trading")
	await app.type("Your name", "Jiro")
	await app.type("Password", "correct horse battery")
	await app.press("Create account")
	await app.control("Check again")
	await approveNewDevice()
	await app.press("Check again")

	await app.see("Shared")
})

test("a member uploads, downloads and opens a file, reads the list offline, and is revoked", async () => {
	const app = await enter(await admin.addMember())

	phone.cameraAllowed = false
	phone.picked = [{ uri: phone.leaveFile("terms"), name: "契約書.txt", mimeType: "text/plain" }]

	await app.press(/^Shared$|^Shared [^w]/)
	await app.see("No files yet")
	await app.press("Upload")
	await app.press("Take a photo")
	await until(() => expect(app.alert.mock.calls[0][1]).toMatch(/camera is needed/))
	app.alert.mock.calls[0][2].find(({ text }) => text === "Open settings").onPress()
	expect(phone.settingsOpened).toBe(1)

	await app.press("Upload")
	await app.press("Choose files")
	await app.press(/^契約書\.txt/)
	await app.press("Download")
	await app.press("Open")
	await until(() => expect([basename(phone.handedOver[0]), readFileSync(phone.handedOver[0], "utf8")]).toEqual(["契約書.txt", "terms"]))

	setConnected(false)

	const offline = await launch()

	await offline.press(/^Shared$|^Shared [^w]/)
	await offline.see("契約書.txt")
	await offline.see("Offline – read only")
	expect(offline.screen.queryAllByRole("button", { name: "Upload", disabled: true }).length).toBe(1)

	await admin.post(`/devices/${app.deviceId}/revoke`)
	setConnected(true)

	await offline.see(/revoked this device/)
	await until(() => expect(phone.documents()).toEqual([]))
	expect(phone.storedText()).not.toContain("契約書")
})

test("a receipt scanned offline is filed on reconnect, and a reinstall is a new device", async () => {
	const member = await admin.addMember()
	const app = await enter(member)

	await app.press(/^Vouchers, tab|^Vouchers$/)
	await app.see("No vouchers yet")

	setConnected(false)
	phone.scannerPages = [phone.leaveFile("receipt")]

	await app.press("Scan voucher")
	await app.see("1 scan waiting to be sent")

	setConnected(true)

	await until(() => expect(app.screen.queryAllByText(/waiting to be sent|No vouchers yet/).length).toBe(0))
	expect(await member.list("/vouchers")).toMatchObject([{ source: "scan", name: expect.stringMatching(/^scan_\d{8}_\d{6}\.jpg$/) }])

	// Removing the app takes its storage, and on iOS leaves the keychain.
	phone.stores = new Map()

	const reinstalled = await launch()

	await reinstalled.signIn(member)
	await reinstalled.control("Check again")
	expect(await admin.list("/devices?status=pending")).toHaveLength(1)
})
