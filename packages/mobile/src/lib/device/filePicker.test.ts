import { existsSync, readFileSync } from "node:fs"
import { fileURLToPath } from "node:url"
import { Platform } from "react-native"
import { launchAs, until } from "@/testing/lifecycle"

test("a chosen document is uploaded, Android's original stays, and an unreadable one stops no other", async () => {
	const admin = await outside.startCompany()
	const app = launchAs(admin)
	const [original, unreadable] = ["terms", "gone"].map(phone.leaveFile)

	phone.picked = [
		{ uri: `${unreadable}-moved`, name: "gone.txt", mimeType: "text/plain" },
		{ uri: original, name: "契約書.txt", mimeType: "text/plain" }
	]

	await app.queueUploads(await jest.requireActual("./filePicker").chooseFiles(), { folderId: admin.shared })

	await until(() => expect(app.allTransfers().map(({ status }) => status)).toEqual(["failed", "done"]))
	expect(await admin.list(`/folders/${admin.shared}/children`)).toMatchObject([{ name: "契約書.txt", size: 5 }])

	// On iOS the picker's answer is a copy already.
	expect(existsSync(fileURLToPath(original)) && readFileSync(fileURLToPath(original), "utf8")).toBe(Platform.OS === "android" && "terms")
})
