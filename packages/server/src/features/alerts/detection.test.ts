import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { addFiles, inBatches, MINUTE, overwrite, startWatchedCompany } from "@/testing/alerts"
import { move, refs, rename, restore, rewind, undoRewind } from "@/testing/restoration"

test("the hundredth different file raises one alert, whatever was done to each, and it grows while the burst lasts", async () => {
	const { admin, member, folder, files, alerts, wait, server } = await startWatchedCompany(102)
	const from = server.services.now().toISOString()

	await overwrite(member, files.slice(0, 40))
	await inBatches(files.slice(20, 60), file => rename(member, file, `${file.name}.locked`))
	await inBatches(files.slice(60, 80), file => move(member, file, { id: admin.shared }))
	await wait(9 * MINUTE)
	await inBatches(files.slice(80, 99), file => member.delete(file))
	await overwrite(admin, files.slice(100))

	expect(await alerts()).toEqual([])

	await member.delete(files[99])

	const [alert] = await alerts("?status=open")

	expect(alert).toMatchObject({ kind: "mass_change", status: "open", count: 100, from, held: false })
	expect(alert).toMatchObject({ user: { id: member.id, displayName: "Hanako" }, device: { id: member.deviceId, name: "Test phone" } })

	await wait(9 * MINUTE)
	await overwrite(member, files.slice(100))

	expect(await alerts()).toMatchObject([{ id: alert.id, count: 102, from, to: server.services.now().toISOString() }])
	expect(await admin.get(`/alerts/${alert.id}`)).toMatchObject({
		counts: { overwritten: 42, renamed: 40, moved: 20, deleted: 20 },
		folders: [{ id: folder.id, name: "Contracts", path: [{ id: admin.root }, { id: admin.shared }], count: 102 }],
		otherFolders: 0
	})
	expect([(await admin.get("/me")).openAlerts, (await member.get("/me")).openAlerts]).toEqual([1, 0])
	expect(await admin.list("/audit?action=alert_mass_change")).toMatchObject([{ targetId: alert.id, detail: { member: "Hanako" } }])
})

test("a backlog is judged by when things happened: slow work raises nothing, and a burst of an hour ago still does", async () => {
	const { member, files, alerts, wait } = await startWatchedCompany(100)

	await overwrite(member, files.slice(0, 50))
	await wait(11 * MINUTE)
	await overwrite(member, files.slice(50))
	await wait(60 * MINUTE)

	expect(await alerts()).toEqual([])

	await overwrite(member, files)
	await wait(60 * MINUTE)

	expect(await alerts()).toMatchObject([{ count: 100 }])
})

test("a device's own new files count only after ten minutes, and a deleted folder counts as its files", async () => {
	const { admin, member, alerts, wait } = await startWatchedCompany(0)
	const top = await member.createFolder("Import", admin.shared)
	const files = [...(await addFiles(member, top, 50)), ...(await addFiles(member, await member.createFolder("Inner", top), 50))]

	await overwrite(member, files)
	await member.delete(top)

	expect(await alerts()).toEqual([])

	await restore(member, top)
	await wait(11 * MINUTE)
	await rename(member, top, "Renamed")

	expect(await alerts()).toEqual([])

	await member.delete(top)

	const [alert] = await alerts()

	expect(await admin.get(`/alerts/${alert.id}`)).toMatchObject({
		count: 100,
		counts: { deleted: 100 },
		folders: [{ count: 50 }, { count: 50 }]
	})
})

test("no rewind, undo or restore raises an alert", async () => {
	const { admin, member, folder, files, alerts, moment, wait } = await startWatchedCompany(100)
	const helper = await admin.addMember("Jiro", { role: "admin" })
	const at = await moment()

	await overwrite(member, files)
	await inBatches(files, file => rename(member, file, `${file.name}.locked`))
	await wait(1000)
	await undoRewind(helper, await rewind(helper, folder, at))
	await wait(1000)
	await inBatches(files, file => helper.post(`/versions/${file.currentVersionId}/restore`))
	await inBatches(files, file => member.delete(file))
	await restore(helper, ...files)
	await member.delete(folder)
	await restore(helper, ...files)

	expect((await alerts()).map(alert => alert.user.id)).toEqual([member.id])
})

test("500 different files downloaded, singly or in a ZIP, raise an alert that holds nothing and has nothing to undo", async () => {
	const { admin, member, files, alerts } = await startWatchedCompany(500)

	await admin.patch("/organisation", { holdOnAlert: true })
	await member.post("/archive", refs(...files.slice(1)))
	await inBatches(files.slice(1, 20), file => member.download(file.currentVersionId))

	expect(await alerts()).toEqual([])

	await member.download(files[0].currentVersionId)

	const [alert] = await alerts()

	expect(alert).toMatchObject({ kind: "mass_download", count: 500, held: false })
	expect(await member.outcome("PATCH", `/files/${files[0].id}`, { name: "new.txt" })).toBe("ok")
	expect(await admin.outcome("POST", `/alerts/${alert.id}/rewind/preview`)).toBe("409 wrong_state")

	await admin.post(`/devices/${member.deviceId}/revoke`)

	expect(await admin.post(`/alerts/${alert.id}/dismiss`)).toMatchObject({ status: "closed", outcome: "revoked" })
})

test("work that was called intended may run to its end, and a later burst is a new incident", async () => {
	const { admin, member, files, alerts, wait, server } = await startWatchedCompany(100)

	await overwrite(member, files)

	const [first] = await alerts()

	await Promise.all(range(2).map(() => admin.post(`/alerts/${first.id}/dismiss`)))
	await wait(30_000)
	await overwrite(member, files)

	expect(await alerts()).toMatchObject([{ id: first.id, status: "closed", outcome: "intended", closedBy: { id: admin.id } }])
	expect(await admin.list("/audit?action=alert_dismiss")).toHaveLength(1)

	await wait(2 * MINUTE)
	await overwrite(member, files)

	expect(await alerts("?status=open")).toMatchObject([{ count: 100, from: server.services.now().toISOString() }])
	expect(await alerts("?status=closed")).toMatchObject([{ id: first.id }])
	expect(await alerts("?limit=1")).toHaveLength(2)
})
