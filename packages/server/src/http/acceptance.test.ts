import { createHash, randomBytes } from "node:crypto"
import { describe, expect, test, vi } from "vitest"
import { type Api, backends, fileForm, HOTEL, refused } from "@/testing/backends"
import { pictureOf, receiptLines } from "@/testing/documents"

// The API's side of the specification's twelve acceptance checks. What the screens show is in the app's tests.

async function confirmedVoucher(member: Api, counterparty: string, amountYen: number | string) {
	const { id, revision } = await member.uploadVoucher({ body: fileForm("receipt.txt", `${counterparty} ${amountYen}`) })

	return member.saveVoucher({ id, body: { revision, counterparty, amountYen } })
}

describe.each(backends)("$name", ({ company }) => {
	test("1: a new device waits until an administrator approves it", async () => {
		const { admin, jiro, home } = await company({ approved: false })

		await refused(jiro.getMe(), "device_not_approved", { deviceStatus: "pending", deviceName: "Phone" })
		expect((await admin.listDevices({ query: { status: "pending" } })).items).toMatchObject([{ id: jiro.deviceId }])

		await admin.approveDevice({ id: jiro.deviceId })

		expect((await jiro.listChildren({ id: home.rootFolderId })).items).toContainEqual(expect.objectContaining({ builtIn: "shared" }))
	})

	test("2: a revoked device is refused at its next call, and its session is over for good", async () => {
		const { admin, jiro } = await company()

		await admin.revokeDevice({ id: jiro.deviceId })
		await refused(jiro.listVouchers(), "device_not_approved", { deviceStatus: "revoked" })
		await admin.approveDevice({ id: jiro.deviceId })
		await refused(jiro.getMe(), "unauthenticated")
	})

	test("3: a rule is added, enforced and edited, and sign-in from outside it is refused and audited", async () => {
		const { admin, jiro, fromHotel } = await company()
		const signInAtHotel = () => fromHotel(() => jiro.signIn({ body: jiro.credentials }))

		await fromHotel(jiro.getMe)
		await refused(admin.setEnforcement({ body: { enforced: true } }), "would_lock_out")

		const { id, ...rule } = await admin.createIpRule({ body: { cidr: "２０３．０．１１３．７７／２４", label: "Office" } })

		expect(rule).toMatchObject({ cidr: "203.0.113.0/24", lastAddress: "203.0.113.255" })
		expect(await admin.previewImpact({ body: { change: "enforce" } })).toMatchObject({
			lockOut: null,
			cutOff: [{ user: { displayName: "Jiro" }, networks: [{ cidr: `${HOTEL}/32` }], entirely: true }]
		})
		expect(await admin.setEnforcement({ body: { enforced: true } })).toMatchObject({ enforced: true, covered: true })

		await refused(signInAtHotel(), "ip_blocked", { ip: HOTEL })

		expect((await admin.listAudit({ query: { action: "sign_in_refused" } })).items).toMatchObject([
			{ userId: jiro.userId, ip: HOTEL, detail: { code: "ip_blocked" } }
		])
		expect(await admin.previewImpact({ body: { change: "update", id, rule: { cidr: HOTEL } } })).toMatchObject({
			lockOut: "own_address"
		})

		await refused(admin.updateIpRule({ id, body: { cidr: HOTEL } }), "would_lock_out")
		await refused(admin.deleteIpRule({ id }), "would_lock_out", { reason: "last_rule" })
		await admin.updateIpRule({ id, body: { cidr: "192.0.0.0/4" } })

		expect(await admin.getIpRule({ id })).toMatchObject({ cidr: "192.0.0.0/4", label: "Office" })
		expect(await signInAtHotel()).toMatchObject({ deviceStatus: "approved" })
	})

	test("4: a member with view cannot delete", async () => {
		const { jiro, folder, upload, grantJiro } = await company()
		const file = await upload("nda.txt")

		await grantJiro("view")
		await refused(jiro.deleteFile(file), "forbidden")

		expect((await jiro.listChildren(folder)).items).toMatchObject([{ name: "nda.txt", level: "view" }])
	})

	test("5: a scanned receipt gets proposals from system-ocr", async () => {
		const reading = { txDate: "2025-11-06", counterparty: "さくら文具", amountYen: 1100 }
		const { jiro } = await company({ reading })
		const scan = pictureOf(receiptLines({ shop: reading.counterparty, date: "2025年11月6日", amount: reading.amountYen }))
		const { id } = await jiro.uploadVoucher({ body: fileForm("scan.jpg", scan, "image/jpeg") })

		await vi.waitUntil(async () => (await jiro.getVoucher({ id })).ocrStatus !== "queued", { timeout: 110_000, interval: 200 })

		expect(await jiro.getVoucher({ id })).toMatchObject({ ...reading, ocrStatus: "done", confirmed: false })

		const edits = (await jiro.listVoucherEdits({ id })).items.map(({ field, user }) => `${field} ${user.id}`)

		expect(edits).toEqual(expect.arrayContaining(Object.keys(reading).map(field => `${field} system-ocr`)))
	})

	test("6: a confirmed amount changes only with a reason, which the history keeps", async () => {
		const { jiro } = await company()
		const { id, revision } = await confirmedVoucher(jiro, "Sakura Trading", "５，５００")
		const save = (reason?: string) => jiro.saveVoucher({ id, body: { revision, amountYen: 5000, reason } })

		await refused(save(), "invalid", { fields: { reason: "reason_required" } })
		await save("Misread")
		await refused(save("Again"), "stale")

		expect((await jiro.listVoucherEdits({ id })).items[0]).toMatchObject({
			oldValue: "5500",
			newValue: "5000",
			reason: "Misread",
			user: { displayName: "Jiro" }
		})
	})

	test("7: vouchers are found by counterparty and amount together", async () => {
		const { jiro } = await company()
		const { id } = await confirmedVoucher(jiro, "Sakura Trading", 5500)
		const query = { counterparty: "Sakura Trading", amountFrom: 1000, amountTo: 10_000 }

		await confirmedVoucher(jiro, "Sakura Trading", 10_001)
		await confirmedVoucher(jiro, "Aoba Foods", 5500)

		expect((await jiro.listVouchers({ query })).items).toMatchObject([{ id }])
		expect(await jiro.totalVouchers({ query })).toMatchObject({ count: 1, totalYen: 5500, complete: false })
	})

	test("8: a deleted file returns to its folder, and that is audited", async () => {
		const { admin, jiro, folder, upload } = await company()
		const { id } = await upload("plan.txt")

		await jiro.deleteFile({ id })

		expect((await jiro.listTrash()).items).toMatchObject([{ id, daysLeft: 30, folderGone: false }])

		await jiro.restoreItems({ body: { items: [{ kind: "file", id }] } })

		expect((await jiro.listChildren(folder)).items).toMatchObject([{ id }])
		expect((await admin.listAudit({ query: { action: "restore" } })).items).toMatchObject([{ targetId: id, userId: jiro.userId }])
	})

	test("9: restoring the older version records a third", async () => {
		const { jiro, upload } = await company()
		const first = await upload("ガイド.txt", "first")

		await upload("ガイド.txt".normalize("NFD"), "second")

		const { currentVersionId } = await jiro.restoreVersion({ id: first.currentVersionId })

		expect((await jiro.listVersions(first)).items).toMatchObject([{ number: 3, restoredFrom: 1 }, { size: 6 }, { size: 5 }])
		expect(String((await jiro.downloadVersion({ id: currentVersionId })).bytes)).toBe("first")
	})

	test("10: a card's link tells nothing about a file that the member cannot read", async () => {
		const { admin, jiro, upload, grantJiro } = await company()
		const file = await upload("contract.txt")
		const card = await admin.createCard({ body: { personName: "ヤマダ" } })
		const link = await admin.linkFile({ id: card.id, body: { fileId: file.id, note: "Signed" } })

		expect((await jiro.listCardLinks(card)).items).toMatchObject([{ accessible: true, note: "Signed", file: { name: "contract.txt" } }])

		await grantJiro("none")
		await refused(jiro.getFile(file), "not_found")

		expect((await jiro.listCardLinks(card)).items).toEqual([{ id: link.id, accessible: false, addedBy: link.addedBy }])
	})

	test("11: a download resumes from its bytes, and its checksum passes", async () => {
		const { jiro, upload } = await company()
		const content = randomBytes(300_000)
		const { currentVersionId: id } = await upload("large.bin", content)
		const start = await jiro.downloadVersion({ id, headers: { Range: "bytes=0-99999" } })
		const rest = await jiro.downloadVersion({ id, headers: { Range: "bytes=100000-" } })

		expect(rest.headers["content-range"]).toBe("bytes 100000-299999/300000")
		expect(Buffer.concat([start.bytes, rest.bytes]).equals(content)).toBe(true)
		expect(rest.headers["x-content-sha256"]).toBe(createHash("sha256").update(content).digest("hex"))
	})

	test("12: offline a call gets no answer rather than a refusal, and the session outlasts it", async () => {
		const { jiro, folder, upload, connect } = await company()

		connect(false)
		await expect(upload("late.txt")).rejects.toMatchObject({ code: "ERR_NETWORK" })
		connect(true)

		expect((await jiro.listChildren(folder)).items).toEqual([])
	})
})
