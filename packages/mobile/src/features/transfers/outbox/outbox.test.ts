import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { launchAs, launchWithoutScreens, letSecondsPass, line, setConnected, until } from "@/testing/lifecycle"

const SEND = /^POST \/vouchers$/
const PICTURE = readFileSync(join(__dirname, "../../../../assets/badge.png"))

let admin
let member

beforeAll(async () => {
	admin = await outside.startCompany()
	member = await admin.addMember()
})

function scanOf(name = `${randomUUID()}.png`, pageCount = 1, folderId = undefined) {
	const pages = Array.from({ length: pageCount }, () => ({
		uri: phone.leaveFile(PICTURE),
		name,
		size: PICTURE.length,
		mime: "image/png"
	}))

	return { name, pages, folderId, source: "scan" }
}

const vouchersOf = async ({ name }) => (await admin.list("/vouchers")).filter(voucher => voucher.name.startsWith(name.slice(0, -4)))
const isEmptied = app => until(() => expect([...app.useOutbox.getState().scans, ...phone.documents()]).toEqual([]))

test("two scans of one name made offline survive a restart and become two vouchers", async () => {
	const app = launchAs(member)
	const scan = scanOf("image.png")

	setConnected(false)
	await app.sendScan(scan)
	await app.sendScan(scanOf("image.png"))

	const restarted = launchWithoutScreens()

	// iOS does not report that an upload has no connection, so there it takes the timeout.
	await until(() => (letSecondsPass(25), expect(restarted.useConnection.getState().online).toBe(false)))
	expect(restarted.useOutbox.getState().scans).toHaveLength(2)

	setConnected(true)

	await isEmptied(restarted)
	expect((await vouchersOf(scan)).map(({ name }) => name).sort()).toEqual(["image (2).png", "image.png"])
})

test("a scan of three pages is one voucher, also when the app is killed before the answer", async () => {
	const scan = scanOf(undefined, 3)

	line.fail({ on: SEND, holdReply: true })
	await launchAs(member).sendScan(scan)
	await until(() => expect(line.calls(SEND)[0].status).toBe(201))

	await isEmptied(launchWithoutScreens())
	expect(line.calls(SEND)).toHaveLength(2)
	expect(await vouchersOf(scan)).toMatchObject([{ mime: "application/pdf", source: "scan" }])
})

test("a scan waits through another member's session, and goes when its owner is back", async () => {
	const app = launchAs(member)
	const scan = scanOf()
	const others = scanOf()

	phone.scannerPages = [phone.leaveFile(PICTURE)]
	scan.pages = await app.scanDocument()

	// The session ends while the scanner is still open.
	setConnected(false)
	app.endSession()
	await app.sendScan(scan)
	app.startSession({ token: admin.token, userId: admin.id })
	setConnected(true)
	await app.sendScan(others)

	await until(async () => expect(await vouchersOf(others)).toHaveLength(1))
	expect(await vouchersOf(scan)).toEqual([])

	app.endSession()
	app.startSession({ token: member.token, userId: member.id })

	await isEmptied(app)
	expect(await vouchersOf(scan)).toMatchObject([{ submittedBy: { id: member.id } }])
})

test("a scan whose folder is gone goes to the member's own", async () => {
	const app = launchAs(member)
	const [kept, deleted] = [await admin.createFolder("Kept", admin.shared), await admin.createFolder("Deleted", admin.shared)]
	const scans = [scanOf(undefined, 1, kept.id), scanOf(undefined, 1, deleted.id)]

	setConnected(false)
	await app.sendScan(scans[0])
	await app.sendScan(scans[1])
	await admin.delete(deleted)
	setConnected(true)

	await isEmptied(app)
	expect(await vouchersOf(scans[0])).toMatchObject([{ folderId: kept.id }])
	expect(await vouchersOf(scans[1])).toMatchObject([{ folderId: member.me.voucherFolderId }])
})

test("a photo taken for a folder outlives the session, and arrives as an ordinary file", async () => {
	const app = launchAs(member)
	const [kept, deleted] = [await admin.createFolder("Site", admin.shared), await admin.createFolder("Gone", admin.shared)]
	const photos = [kept, deleted].map(folder => ({ ...scanOf(undefined, 1, folder.id), asFile: true }))

	setConnected(false)
	await app.sendScan(photos[0])
	await app.sendScan(photos[1])
	app.endSession()
	await admin.delete(deleted)
	app.startSession({ token: member.token, userId: member.id })
	setConnected(true)

	await isEmptied(app)
	expect(await admin.list(`/folders/${kept.id}/children`)).toMatchObject([{ name: photos[0].name, voucherId: null }])
	expect((await admin.list(`/folders/${member.me.voucherFolderId}/children`)).map(file => file.name)).toContain(photos[1].name)
})

test("a scan that the server cannot take is kept with its reason, and holds up no other", async () => {
	const app = launchAs(member)
	const broken = { ...scanOf(), docType: "unknown to this server" }
	const good = scanOf()

	await app.sendScan(broken)
	await app.sendScan(good)

	await until(async () => expect(await vouchersOf(good)).toHaveLength(1))
	await until(() => expect(app.useOutbox.getState().scans).toMatchObject([{ name: broken.name }]))
	expect(Object.values(app.useOutbox.getState().failures)).toEqual(["problems.malformed"])
})

test("a scan made on a blocked network is kept, and is no reason to say offline", async () => {
	const app = launchAs(member)
	const scan = scanOf()
	const office = line.ip

	await admin.post("/ip-rules", { cidr: office, label: "Office" })
	await admin.put("/ip-enforcement", { enforced: true })

	line.ip = "198.51.100.9"
	await app.sendScan(scan)

	await until(() => expect(app.useSession.getState().hold).toMatchObject({ code: "ip_blocked" }))
	expect(app.useConnection.getState().online).toBe(true)

	line.ip = office
	app.liftHold()

	await isEmptied(app)
	expect(await vouchersOf(scan)).toHaveLength(1)
})
