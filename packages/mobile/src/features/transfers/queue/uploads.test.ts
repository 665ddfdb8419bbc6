import { createHash, randomBytes, randomUUID } from "node:crypto"
import { launchAs, launchWithoutScreens, letSecondsPass, line, setConnected, setLocked, until } from "@/testing/lifecycle"

const MB = 2 ** 20
const [PATCH, BEGIN] = [/^PATCH/, /^POST \/uploads$/]
const LARGE = randomBytes(24 * MB)

let admin
let folder

beforeAll(async () => {
	admin = await outside.startCompany()
})

beforeEach(async () => {
	folder = await admin.createFolder(randomUUID())
})

const picked = (content, name = "図面.bin") => ({ uri: phone.leaveFile(content), name, size: content.length, mime: "text/plain" })
const sha256 = content => createHash("sha256").update(content).digest("hex")
const states = app => app.allTransfers().map(({ failure, status }) => failure ?? status)

/** Newest first. */
async function versionsStored() {
	const [file] = await admin.list(`/folders/${folder.id}/children`)

	return (await admin.list(`/files/${file.id}/versions`)).map(version => version.sha256)
}

function headOf(app) {
	return admin.call("HEAD", app.allTransfers()[0].uploadPath, undefined, { "Tus-Resumable": "1.0.0" })
}

/** Begins the large upload, and waits until the server holds its first part and hears no more. */
async function stallHalfway(app) {
	line.fail({ on: PATCH, stallRequestAfter: 18 * MB })

	await app.queueUploads([picked(LARGE)], { folderId: folder.id })
	await until(async () => expect(Number((await headOf(app)).headers.get("upload-offset"))).toBeGreaterThan(0))
}

async function expectResumed(app, from) {
	await until(() => expect(states(app)).toEqual(["done"]))

	expect(await versionsStored()).toEqual([sha256(LARGE)])
	expect(line.calls(BEGIN)).toHaveLength(1)
	expect(line.calls(PATCH).at(-1).offset).toBeGreaterThanOrEqual(from)
}

test("a large upload goes on from its bytes after a cut", async () => {
	const app = launchAs(admin)

	line.fail({ on: PATCH, cutRequestAfter: 5 * MB })
	await app.queueUploads([picked(LARGE)], { folderId: folder.id })

	await expectResumed(app, 4 * MB)
	await until(() => expect(phone.documents()).toEqual([]))
})

test("it goes on after a tunnel and a kill", async () => {
	const app = launchAs(admin)

	await stallHalfway(app)
	setConnected(false)
	await until(() => (letSecondsPass(25), expect(states(app)).toEqual(["transfers.connectionLost"])))
	line.up()

	await expectResumed(launchWithoutScreens(), 16 * MB)
})

test("a locked screen is no silence, and a connection lost behind it costs no bytes", async () => {
	const app = launchAs(admin)

	await stallHalfway(app)
	setLocked(true)
	letSecondsPass(600)
	await admin.get("/me")

	expect([states(app), line.calls(PATCH).length]).toEqual([["running"], 1])

	line.down()
	line.up()
	setLocked(false)

	await expectResumed(app, 16 * MB)
})

test("one whose last answer was lost in a kill makes one version", async () => {
	line.fail({ on: PATCH, holdReply: true })
	await launchAs(admin).queueUploads([picked(LARGE)], { folderId: folder.id })
	await until(() => expect(line.calls(PATCH)[0].status).toBe(204))

	await expectResumed(launchWithoutScreens(), 0)
	expect(line.calls(PATCH)).toHaveLength(1)
})

test("two uploads of one name end in the order chosen, and others do not wait", async () => {
	const app = launchAs(admin)
	const corrected = Buffer.from("corrected")

	await stallHalfway(app)
	await app.queueUploads([picked(corrected), picked(corrected, "議事録.txt")], { folderId: folder.id })
	await until(() => expect(states(app)).toEqual(["running", "queued", "done"]))

	line.down()
	line.up()

	await until(() => expect(states(app)).toEqual(["done", "done", "done"]))
	expect(await versionsStored()).toEqual([sha256(corrected), sha256(LARGE)])
})

test("a cancelled upload frees its bytes on the server, and cannot be retried over a later one", async () => {
	const app = launchAs(admin)

	await stallHalfway(app)
	await app.queueUploads([picked(Buffer.from("corrected"))], { folderId: folder.id })

	app.cancelTransfer(app.allTransfers()[0])

	await until(() => expect(states(app)).toEqual(["transfers.superseded", "done"]))
	await until(() => expect(line.calls(/^DELETE/)).toMatchObject([{ status: 204 }]))
	await until(() => expect(phone.documents()).toEqual([]))
})
