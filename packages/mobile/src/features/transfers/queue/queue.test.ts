import { randomBytes, randomUUID } from "node:crypto"
import { readFileSync, statSync } from "node:fs"
import { basename } from "node:path"
import { Platform } from "react-native"
import { launchAs, launchWithoutScreens, letSecondsPass, line, setConnected, until } from "@/testing/lifecycle"

const MB = 2 ** 20
const CONTENT = /content$/

let admin

beforeAll(async () => {
	admin = await outside.startCompany()
})

async function stored(content = randomBytes(4 * MB), name = `${randomUUID()}.bin`, folder = admin.shared) {
	const file = await admin.upload(folder, name, content)
	const { id, size, sha256, mime } = file.currentVersion

	return { file, id, content, download: { versionId: id, name, size, sha256, mime } }
}

function picked(name, content = name) {
	return { uri: phone.leaveFile(content), name, size: Buffer.byteLength(content), mime: "text/plain" }
}

const reaches = (app, id, state) => until(() => expect(app.findTransfer(id)).toMatchObject(state))

async function stallHalfway(app, { download }) {
	line.fail({ on: CONTENT, stallAfter: 2 * MB })
	app.startDownload(download)

	await until(() => expect(app.findTransfer(download.versionId).bytesDone).toBeGreaterThan(0))
}

async function expectOpens(app, { id, content }) {
	await reaches(app, id, { status: "done", bytesDone: content.length })
	await app.openDownload(id)

	expect(readFileSync(phone.handedOver.at(-1)).equals(content)).toBe(true)
}

test("a download is verified in small pieces, and handed over under its real name", async () => {
	const app = launchAs(admin)
	const names = ['契約書 "最終"[1]^|100%25#?.pdf', "A.jpg", "a.jpg"]
	const files = await Promise.all([stored(undefined, names[0]), stored(Buffer.from("A"), names[1]), stored(Buffer.alloc(0), names[2])])
	const long = await stored(Buffer.from("long"), `${"請".repeat(250)}.pdf`)

	for (const file of [...files, long]) {
		app.startDownload(file.download)
		await expectOpens(app, file)
	}

	expect(phone.handedOver.map(path => basename(path))).toEqual([...names, `${"請".repeat(83)}.pdf`])
	expect(phone.largestRead).toBe(MB)
})

test("a transfer and a call that the server is too busy for are sent again after the time it names", async () => {
	const app = launchAs(admin)
	const file = await stored(Buffer.from("busy"))
	const started = Date.now()

	line.fail({ on: CONTENT, refuseAs: "busy" })
	line.fail({ on: /GET \/shares/, refuseAs: "busy" })
	app.startDownload(file.download)

	expect((await app.http.get("/shares")).data.items).toEqual([])

	await expectOpens(app, file)

	expect(line.calls(CONTENT).map(call => call.status)).toEqual([429, 200])
	expect(Date.now() - started).toBeGreaterThanOrEqual(1000)
})

test("a file that is damaged on the server is called so", async () => {
	const app = launchAs(admin)
	const file = await stored(Buffer.from("damaged"))

	line.fail({ on: CONTENT, refuseAs: "damaged" })
	line.fail({ on: CONTENT, refuseAs: "damaged" })
	app.startDownload(file.download)

	await reaches(app, file.id, { status: "failed", failure: "errors.damaged" })
})

test("one changed byte fails the download and deletes it, and the retry starts from zero", async () => {
	const app = launchAs(admin)
	const file = await stored()

	line.fail({ on: CONTENT, flipByte: true })
	app.startDownload(file.download)

	await reaches(app, file.id, { status: "failed", failure: "transfers.checksumMismatch", bytesDone: 0 })
	expect(phone.documents()).toEqual([])

	app.startDownload(file.download)

	await expectOpens(app, file)
	expect(line.calls(CONTENT).map(({ range }) => range)).toEqual([undefined, undefined])
})

test("after 20 s without a byte a download fails, and later takes up the rest of the same version", async () => {
	const app = launchAs(admin)
	const file = await stored()

	await stallHalfway(app, file)
	await until(() => (letSecondsPass(20), expect(app.findTransfer(file.id).status).toBe("failed")))
	await admin.upload(admin.shared, file.file.name, "a newer version")

	const restarted = launchWithoutScreens()

	restarted.enqueue([restarted.findTransfer(file.id)])

	await expectOpens(restarted, file)
	expect(line.calls(CONTENT).at(-1)).toMatchObject({ range: expect.stringMatching(/^bytes=[1-9]/), status: 206 })
})

test("a whole file in answer to a range replaces the bytes held", async () => {
	const app = launchAs(admin)
	const file = await stored()

	await stallHalfway(app, file)
	await until(() => (letSecondsPass(20), expect(app.findTransfer(file.id).status).toBe("failed")))

	line.fail({ on: CONTENT, ignoreRange: true })
	app.startDownload(file.download)

	await expectOpens(app, file)
	expect(line.calls(CONTENT).at(-1)).toMatchObject({ range: expect.any(String), status: 200 })
})

test("a download goes on by itself after a cut, a tunnel and a kill", async () => {
	const app = launchAs(admin)
	const file = await stored()

	line.fail({ on: CONTENT, cutAfter: MB })
	line.fail({ on: CONTENT, stallAfter: MB })
	app.startDownload(file.download)

	await until(() => expect(line.calls(CONTENT)[1].status).toBeDefined())
	setConnected(false)
	await until(() => (letSecondsPass(20), expect(app.findTransfer(file.id).failure).toBe("transfers.connectionLost")))

	line.fail({ on: CONTENT, stallAfter: MB })
	setConnected(true)
	await until(() => expect(line.calls(CONTENT)[2].status).toBeDefined())
	await expectOpens(launchWithoutScreens(), file)

	// iOS gives out its bytes only at a pause.
	expect(line.calls(CONTENT).at(-1).status).toBe(Platform.OS === "android" ? 206 : 200)
})

test("cancelling stops a download and removes its bytes", async () => {
	const app = launchAs(admin)
	const file = await stored()

	await stallHalfway(app, file)
	app.cancelTransfer(app.findTransfer(file.id))

	await until(() => expect(phone.documents()).toEqual([]))
	expect(app.findTransfer(file.id).status).toBe("cancelled")

	app.startDownload(file.download)
	await expectOpens(app, file)
})

test("a full device says so: Android before anything is fetched, and iOS when the download fails", async () => {
	const app = launchAs(admin)
	const file = await stored()

	phone.freeBytes = MB
	app.startDownload(file.download)

	await reaches(app, file.id, { status: "failed", failure: "transfers.deviceFull" })
	expect(line.calls(CONTENT)).toHaveLength(Platform.OS === "ios" ? 1 : 0)
})

test("space that iOS would clear on demand is not taken for a full device", async () => {
	const app = launchAs(admin)
	const file = await stored()

	phone.purgeableBytes = phone.freeBytes - MB
	app.startDownload(file.download)

	await expectOpens(app, file)
})

test("a file is read in copies, so that Hermes counts their memory and collects it", async () => {
	launchAs(admin)

	const { File } = jest.requireActual("expo-file-system")
	const { readInChunks } = jest.requireActual("@/lib/device/deviceFiles")
	const areNative = []

	await readInChunks(new File(phone.leaveFile(randomBytes(2 * MB))), chunk => areNative.push(phone.nativeBuffers.has(chunk.buffer)), {})

	expect(areNative).toEqual([false, false])
})

test("a revoked device's next download is refused, not taken for offline, and nothing stays on it", async () => {
	const member = await admin.addMember()
	const app = launchAs(member)
	const [first, second] = await Promise.all([stored(), stored()])

	app.startDownload(first.download)
	await reaches(app, first.id, { status: "done" })
	await admin.post(`/devices/${member.deviceId}/revoke`)
	app.startDownload(second.download)

	await until(() => expect(app.useSession.getState().hold).toMatchObject({ code: "device_not_approved" }))
	await until(() => expect(phone.documents()).toEqual([]))
	expect(app.useConnection.getState().online).toBe(true)
	expect(app.allTransfers()).toEqual([])
	expect(phone.storedText()).not.toContain(first.file.name)
})

test("uploads keep their exact names, and each bad one fails alone with its reason", async () => {
	const app = launchAs(admin)
	const folder = await admin.createFolder(randomUUID())
	const names = ["100%25.txt", '見積 "2"[a].jpg']

	await app.queueUploads([picked("a/b"), { ...picked("huge"), size: 2 ** 31 + 1 }, ...names.map(name => picked(name))], {
		folderId: folder.id
	})

	await until(() =>
		expect(app.allTransfers().map(({ failure, status }) => failure ?? status)).toEqual([
			"problems.name_slash",
			"errors.too_large",
			"done",
			"done"
		])
	)
	expect(await admin.namesIn(folder)).toEqual(names)
	await until(() => expect(phone.documents()).toEqual([]))
})

test("a file picked as one member's session ends is not sent by the next member", async () => {
	const app = launchAs(await admin.addMember())
	const folder = await admin.createFolder(randomUUID(), admin.shared)

	app.endSession()
	await app.queueUploads([picked("first member's.txt")], { folderId: folder.id })
	app.startSession({ token: admin.token, userId: admin.id })
	await app.queueUploads([picked("next member's.txt")], { folderId: folder.id })

	await until(() =>
		expect(Object.values(app.useTransfers.getState().byId)).toMatchObject([{ name: "next member's.txt", status: "done" }])
	)
	expect(await admin.namesIn(folder)).toEqual(["next member's.txt"])
})

test("an upload whose answer was lost in a kill makes one version", async () => {
	const { file } = await stored(Buffer.from("first"))

	line.fail({ on: /upload$/, holdReply: true })
	await launchAs(admin).queueUploads([picked("second.txt")], { fileId: file.id })
	await until(() => expect(line.calls(/upload$/)[0].status).toBeDefined())

	const restarted = launchWithoutScreens()

	await until(() => expect(restarted.allTransfers()).toMatchObject([{ status: "done" }]))
	expect(await admin.list(`/files/${file.id}/versions`)).toHaveLength(2)
})

test("an export is streamed to the device and handed over, and its refusal is thrown", async () => {
	const app = launchAs(admin)
	const request = { path: app.urlOf("exportAudit", { query: { action: "sign_in" } }), name: "監査ログ.csv", mime: "text/csv" }

	await app.saveExport(request)
	await until(() => expect(basename(phone.handedOver[0])).toBe("監査ログ.csv"))

	expect(statSync(phone.handedOver[0]).size).toBeGreaterThan(0)
	expect(line.calls(/export/)[0].call).toBe("GET /audit/export.csv?action=sign_in")
	await expect(launchAs(await admin.addMember()).saveExport(request)).rejects.toMatchObject({ code: "forbidden" })
})
