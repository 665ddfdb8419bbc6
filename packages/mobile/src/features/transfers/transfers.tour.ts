import { readFileSync } from "node:fs"
import { basename } from "node:path"
import { unzipSync } from "fflate"
import { line, until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("transfers: a finished download is listed, and cleared from the device", async () => {
	const { app } = await launchAsAdmin(({ admin }) => admin.upload(admin.root, "terms.txt"))

	await app.press("Actions for terms.txt")
	await app.press("Download")
	await app.openTab("More")
	await app.press("Transfers")
	await app.see(/Downloaded and verified/)
	// The file, its preview, and the mark that the preview is whole.
	await until(() => expect(phone.documents()).toHaveLength(3))

	await app.press("Clear finished")
	await app.press("Clear")
	await app.see("No transfers")
	await until(() => expect(phone.documents()).toEqual([]))
})

test("transfers: a folder and the whole company are handed over as ZIPs", async () => {
	const { app } = await launchAsAdmin(({ admin }) => admin.upload(admin.shared, "覚書.txt"))
	const namesIn = (path: string) => Object.keys(unzipSync(new Uint8Array(readFileSync(path))))

	await app.press("Actions for Shared")
	await app.press("Download as ZIP")
	await until(() => expect(phone.handedOver.map(path => basename(path))).toEqual(["Shared.zip"]))

	await app.openTab("More")
	await app.press("Download all files")
	await app.see(/^1 file, /)
	await app.press("Download")
	await until(() => expect(phone.handedOver).toHaveLength(2))

	expect(phone.handedOver.map(namesIn)).toEqual([
		["Shared/", "Shared/覚書.txt"],
		expect.arrayContaining([expect.stringMatching(/.\/Shared\/覚書\.txt$/)])
	])
})

test("transfers: signing out asks before it drops an upload", async () => {
	const { app } = await launchAsAdmin()

	line.fail({ on: /^POST .*files$/, holdReply: true })
	phone.picked = [{ uri: phone.leaveFile("terms"), name: "契約書.txt", mimeType: "text/plain" }]

	await app.press("Upload")
	await app.press("Choose files")
	await app.see(/1 transfer/)
	await app.openTab("More")
	await app.press("Settings")
	await app.press("Sign out")
	await app.see("Sign out?")
	await app.press("Sign out")
	await app.see("1 upload has not finished")
	await app.press("Stop and sign out")
	await app.control("Sign in")
})
