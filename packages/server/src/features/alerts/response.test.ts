import { expect, test } from "vitest"
import { inBatches, MINUTE, overwrite, startWatchedCompany } from "@/testing/alerts"
import { multipart, OFFICE } from "@/testing/client"
import { applyRewind, DAY, move, namesInTrash, refs, rename, rewind, treeOf } from "@/testing/restoration"
import { startServer } from "@/testing/server"
import { detectAlerts } from "./detectAlerts"

const HELD = "403 device_held"

const tryUpload = (client, folder) =>
	client.outcome("POST", `/folders/${folder.id}/files`, multipart({ name: "new.txt" }, { content: "new" }))

test("an alert's plan takes back all that the device did across the company, keeps colleagues' work, and closes the alert", async () => {
	const { admin, member, folder, files, alerts, wait } = await startWatchedCompany(100)
	const own = { id: member.me.voucherFolderId }

	await member.upload(own, "fresh.txt", "typed a moment ago")
	await wait(1000)
	await member.upload(own, "fresh.txt", "scrambled")
	await rename(member, folder, "Contracts.locked")
	await wait(10_000)
	await overwrite(member, files)
	await member.upload(admin.shared, "ransom.txt")
	await admin.upload(folder, "0.txt", "rewritten")

	const [alert] = await alerts()

	await admin.post(`/devices/${member.deviceId}/revoke`)
	const preview = await admin.post(`/alerts/${alert.id}/rewind/preview`, { limit: 1 })
	const narrower = await admin.post(`/alerts/${alert.id}/rewind/preview`, { except: [preview.changes[0].id] })

	expect([preview.changes.length, narrower.changeCount]).toEqual([1, preview.changeCount - 1])

	await applyRewind(admin, preview)

	expect(await treeOf(admin, own)).toEqual({ "fresh.txt": "typed a moment ago" })
	expect(await treeOf(admin, { id: admin.shared })).toEqual({
		...Object.fromEntries(files.map(({ name }) => [`Contracts/${name}`, name])),
		"Contracts/": "",
		"Contracts/0.txt": "rewritten"
	})
	expect(await alerts()).toMatchObject([{ status: "closed", outcome: "undone", closedBy: { id: admin.id } }])
})

test("an alert stays open after a rewind by a member, or one that leaves some of the device's changes standing", async () => {
	const { admin, member, folder, files, alerts, moment } = await startWatchedCompany(101)
	const at = await moment()

	await admin.grant({ id: admin.root }, member, "edit")
	await overwrite(member, files.slice(1))

	const [alert] = await alerts()
	const preview = await admin.post(`/alerts/${alert.id}/rewind/preview`)

	await overwrite(member, files.slice(0, 1))
	await applyRewind(admin, preview)
	await rewind(admin, folder, at, { deviceId: member.deviceId })
	await rewind(member, { id: admin.root }, at, { deviceId: member.deviceId })

	expect(await alerts()).toMatchObject([{ status: "open" }])
})

test("with the setting on, a device can only read until an administrator decides", async () => {
	const { admin, member, folder, files, alerts, wait } = await startWatchedCompany(100)

	expect(admin.me.organisation.holdOnAlert).toBe(false)

	await admin.patch("/organisation", { holdOnAlert: true })
	await overwrite(member, files)

	const [alert] = await alerts()

	expect(alert.held).toBe(true)
	expect(await tryUpload(member, folder)).toBe(HELD)
	expect(await member.outcome("DELETE", `/files/${files[0].id}`)).toBe(HELD)
	expect(await member.outcome("POST", "/cards", { personName: "Yamada" })).toBe(HELD)
	expect((await member.download(files[0].currentVersionId)).toString()).toBe("0.txt")
	expect(await member.outcome("POST", "/archive", refs(folder))).toBe("ok")
	expect((await member.get("/me")).device.held).toBe(true)
	expect(await admin.list("/audit?action=refused")).toMatchObject(Array(3).fill({ detail: { code: "device_held" } }))

	await wait(60 * MINUTE)
	await admin.post(`/alerts/${alert.id}/dismiss`)
	await wait(5 * MINUTE)
	await overwrite(member, files)

	expect(await alerts("?status=open")).toEqual([])
	expect(await tryUpload(member, folder)).toBe("ok")
})

test("an administrator is held only while another can act", async () => {
	const { admin, folder, files, alerts, server } = await startWatchedCompany(100)
	const [first, second] = [await admin.addMember("Jiro", { role: "admin" }), await admin.addMember("Saburo", { role: "admin" })]

	await admin.patch("/organisation", { holdOnAlert: true })
	await overwrite(first, files)

	const [alert] = await alerts()

	expect(await first.outcome("POST", `/alerts/${alert.id}/dismiss`)).toBe(HELD)
	expect(await first.outcome("PATCH", "/organisation", { holdOnAlert: false })).toBe(HELD)

	await second.patch(`/members/${admin.id}`, { role: "member" })
	await overwrite(second, files)
	await detectAlerts(server.services)

	expect(await second.list("/alerts")).toHaveLength(2)
	expect([await tryUpload(first, folder), await tryUpload(second, folder)]).toEqual([HELD, "ok"])

	await second.post("/ip-rules", { cidr: OFFICE, label: "Office", principalType: "user", principalId: first.id })
	await second.post("/ip-rules", { cidr: OFFICE, label: "Office", principalType: "user", principalId: second.id })
	await second.put("/ip-enforcement", { enforced: true })

	expect(await tryUpload(first, folder)).toBe(HELD)

	await second.patch(`/members/${second.id}`, { role: "member" })

	expect(await tryUpload(first, folder)).toBe("ok")
	expect((await first.list("/alerts")).map(each => each.held)).toEqual([false, false])
})

test("nothing that an open alert covers is purged, whoever deleted it, and the rest of the trash is", async () => {
	const { admin, member, folder, files, alerts, wait, purge } = await startWatchedCompany(100, await startServer())
	const [empty, sorted] = [await admin.createFolder("Empty", admin.shared), await admin.createFolder("Sorted", admin.shared)]
	const unrelated = await admin.upload(admin.shared, "unrelated.txt")

	await inBatches(files, file => move(member, file, { id: admin.shared }))
	await member.delete(files[0])
	await member.delete(empty)
	await move(admin, files[2], sorted)

	const [alert] = await alerts()

	for (const item of [files[1], sorted, folder, unrelated]) {
		await admin.delete(item)
	}

	await wait(31 * DAY)
	await purge()

	expect((await namesInTrash(admin)).sort()).toEqual(["0.txt", "1.txt", "Contracts", "Empty", "Sorted"])

	await admin.post(`/alerts/${alert.id}/dismiss`)
	await purge()

	expect(await namesInTrash(admin)).toEqual([])
})
