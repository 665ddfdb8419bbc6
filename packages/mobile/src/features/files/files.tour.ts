import { readFileSync } from "node:fs"
import { basename } from "node:path"
import { setConnected, until } from "@/testing/lifecycle"
import { launch } from "@/testing/screens"

test("files: a member uploads, downloads and opens a file, reads the list offline, and is revoked", async () => {
	const admin = await outside.startCompany()
	const member = await admin.addMember()
	const app = await launch({ as: member })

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

	await admin.post(`/devices/${member.deviceId}/revoke`)
	setConnected(true)

	await offline.see(/an administrator revoked it/)
	await until(() => expect(phone.documents()).toEqual([]))
	expect(phone.storedText()).not.toContain("契約書")
})
