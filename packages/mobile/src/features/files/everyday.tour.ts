import { basename } from "node:path"
import { Platform } from "react-native"
import { setConnected, until } from "@/testing/lifecycle"
import { launch, launchAsAdmin } from "@/testing/screens"

const SHARED = /^Shared$|^Shared [^w]/

function pick(...names) {
	phone.picked = names.map(name => ({ uri: phone.leaveFile(`new ${name}`), name, mimeType: "text/plain" }))
}

test("everyday: replacing a colleague's file, another type, a lost extension and stray spaces are asked about or mended", async () => {
	let theirs, own
	const { app, admin } = await launchAsAdmin(async ({ admin, member }) => {
		theirs = await member.upload(member.shared, "theirs.txt")
		own = await admin.upload(admin.shared, "own.txt")
		await admin.createFolder("Twin ", admin.shared)
	})
	const versionsOf = async file => (await admin.list(`/files/${file.id}/versions`)).length

	await app.press(SHARED)
	await app.see("Twin␣")

	pick("theirs.txt", "own.txt")
	await app.press("Upload")
	await app.press("Choose files")
	await app.see(/theirs\.txt \(last saved by Hanako\)$/)
	await app.press("Do not replace")
	await until(async () => expect(await versionsOf(own)).toBe(2))
	expect(await versionsOf(theirs)).toBe(1)

	pick("theirs.docx")
	await app.press("Actions for theirs.txt")
	await app.press("Upload a new version")
	await app.see("Upload a different type of file?")
	await app.press("Upload as a new version")
	await until(async () => expect(await versionsOf(theirs)).toBe(2))

	await app.press("Actions for own.txt")
	await app.press("Rename")
	await app.type("Name", "Notes v1.2　")
	await app.press("Save")
	await app.press("Keep .txt")
	await app.see("Notes v1.2.txt")
})

test("everyday: a folder that would refuse a move says why, and cannot be chosen", async () => {
	const admin = await outside.startCompany()
	const member = await admin.addMember()
	const drafts = await admin.createFolder("Drafts", admin.shared)

	await admin.addMember("Jiro")
	await admin.grant(drafts, member, "edit")
	await admin.upload(drafts, "plan.txt")

	const app = await launch({ as: member })

	await app.press(SHARED)
	await app.press(/^Drafts/)
	await app.press("Actions for plan.txt")
	await app.press("Move")
	await app.control("Move here")
	await app.press("Shared")
	await app.see(/would change who can open it/)
	expect(app.screen.queryAllByRole("button", { name: "Move here", disabled: true })).toHaveLength(1)
})

test("everyday: offline, a folder sorts, the tree opens, and a file downloaded from its row is read", async () => {
	const { app } = await launchAsAdmin(async ({ admin }) => {
		await admin.createFolder("Contracts", admin.shared)
		await admin.upload(admin.shared, "scan 10.txt", "The longer one")
		await admin.upload(admin.shared, "scan 2.txt", "Short")
	})

	await app.press(SHARED)
	await app.press("Actions for scan 10.txt")
	await app.press("Download")
	await until(() => expect(phone.documents().join()).toContain("/complete/"))
	setConnected(false)

	const offline = await launch()
	// Rows are placed by position, so the tree of elements does not have their order.
	const names = () =>
		offline.screen.root
			.findAll(({ props }) => props.keyExtractor && props.data)
			.at(-1)
			.props.data.map(({ name }) => name)

	await offline.press(SHARED)
	await offline.see("Offline – read only")
	await until(() => expect(names()).toEqual(["Contracts", "scan 2.txt", "scan 10.txt"]))
	await offline.press("More actions")
	await offline.press("Sort")
	await offline.press("Largest first")
	await until(() => expect(names()).toEqual(["Contracts", "scan 10.txt", "scan 2.txt"]))

	await offline.press(/^scan 10\.txt/)
	await offline.see("The longer one")

	phone.viewableTypes = ["text/plain"]
	await offline.press("Open")
	await until(() =>
		expect(phone[Platform.OS === "android" ? "viewed" : "handedOver"].map(path => basename(path))).toEqual(["scan 10.txt"])
	)

	await offline.goBack()
	await offline.press("Folder tree")
	await offline.press("Expand Shared")
	await offline.control("Expand Contracts")
})

test("everyday: a photo taken while Android had ended the app is sent, and the member is told when its folder has gone", async () => {
	let site
	const { app, admin } = await launchAsAdmin(async ({ admin }) => (site = await admin.createFolder("Site")))
	const camera = jest.spyOn(jest.requireMock("expo-image-picker"), "launchCameraAsync").mockReturnValue(new Promise(() => {}))

	await app.press(/^Site/)
	await app.see("No files yet")
	await app.press("Upload")
	await app.press("Take a photo")
	await until(() => expect(camera).toHaveBeenCalled())
	await admin.delete(site)
	phone.pendingPhotos = [phone.leaveFile("photo")]

	const restarted = await launch()

	await restarted.see("Your photo was kept")
	await restarted.see(/own voucher folder instead:\s+photo_/)
	expect(await admin.namesIn(admin.me.voucherFolderId)).toEqual([expect.stringMatching(/^photo_/)])
})
