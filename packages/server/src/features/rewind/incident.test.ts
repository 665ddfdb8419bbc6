import { range } from "es-toolkit"
import { expect, test } from "vitest"
import {
	applyRewind,
	leftOf,
	move,
	namesInTrash,
	previewRewind,
	rename,
	restore,
	rewind,
	startProject,
	treeOf,
	undoRewind,
	uploadVoucher
} from "@/testing/restoration"

/** A project of a few files, and the member's device, which will attack them. */
async function startIncident(count = 3) {
	const company = await startProject()
	const { admin, member, project, moment } = company
	const files = await Promise.all(range(count).map(number => admin.upload(project, `${number}.txt`)))
	const treeThen = await treeOf(admin, project)
	const at = await moment()

	return {
		...company,
		files,
		treeThen,
		at,
		rewindDevice: (rewinder = admin, options = {}) => rewind(rewinder, project, at, { deviceId: member.deviceId, ...options }),
		async scramble(file) {
			await member.upload(project, file.name, "scrambled")

			return rename(member, file, `${file.name}.locked`)
		}
	}
}

test("what a colleague saved between two attacks comes back, under the old name", async () => {
	const { admin, member, project, files, scramble, rewindDevice } = await startIncident()

	for (const file of files) {
		await member.upload(project, file.name, "scrambled")
	}

	for (const file of files.slice(1)) {
		await admin.upload(project, file.name, "typed again")
		await member.delete(await scramble(file))
	}

	expect(leftOf(await rewindDevice())).toEqual({})
	expect(await treeOf(admin, project)).toEqual({ "0.txt": "0.txt", "1.txt": "typed again", "2.txt": "typed again" })
})

test("contents and names are mended after others have restored, moved or deleted the files, and what they did stays", async () => {
	const { admin, member, project, files, scramble, rewindDevice } = await startIncident()
	const [restored, moved, deleted] = await Promise.all(files.map(file => scramble(file)))

	await member.delete(restored)
	await restore(admin, restored)
	await move(admin, moved, await admin.createFolder("Suspect", project))
	await admin.delete(deleted)

	expect(leftOf(await rewindDevice())).toEqual({})
	expect(await namesInTrash(admin)).toEqual(["2.txt"])

	await restore(admin, deleted)

	expect(await treeOf(admin, project)).toEqual({ "0.txt": "0.txt", "Suspect/": "", "Suspect/1.txt": "1.txt", "2.txt": "2.txt" })
})

test("what the device made comes out of the trash if a colleague had saved to it or into it", async () => {
	const { admin, member, project, rewindDevice } = await startIncident(0)
	const folder = await member.createFolder("Made", project)
	const file = await member.upload(project, "made.txt")

	await member.upload(folder, "ransom.txt")
	await admin.upload(folder, "work.txt")
	await admin.upload(project, "made.txt", "edited")
	await member.delete(folder)
	await member.delete(await rename(member, file, "made.locked"))
	await rewindDevice()

	expect(await treeOf(admin, project)).toEqual({ "Made/": "", "Made/work.txt": "work.txt", "made.txt": "edited" })
})

test("vouchers get their images back, also in the trash, with the rewind's reason in their history", async () => {
	const { admin, member, project, moment } = await startProject()
	const vouchers = [await uploadVoucher(admin, project, "live.pdf"), await uploadVoucher(admin, project, "deleted.pdf")]
	const at = await moment()

	for (const { name } of vouchers) {
		await member.upload(project, name, "scrambled", { reason: "Attack" })
	}

	await admin.delete(vouchers[1])

	const preview = await previewRewind(admin, project, at, { deviceId: member.deviceId })
	const done = await admin.post(`/folders/${project.id}/rewind`, { planId: preview.planId, reason: "Ransomware" })

	expect(preview).toMatchObject({ voucherCount: 2, left: [] })

	await restore(admin, vouchers[1])

	for (const { voucherId, currentVersion } of vouchers) {
		expect((await admin.get(`/vouchers/${voucherId}`)).sha256).toBe(currentVersion.sha256)
		expect(await admin.list(`/vouchers/${voucherId}/edits`)).toContainEqual(
			expect.objectContaining({ field: "file", oldValue: "2", newValue: "3", reason: "Ransomware" })
		)
	}

	await undoRewind(admin, done)

	expect(await admin.list(`/vouchers/${vouchers[0].voucherId}/edits`)).toContainEqual(
		expect.objectContaining({ field: "file", newValue: "4", reason: "巻き戻し (Rewind)" })
	)
})

test("a rewind and its undo cancel out for the next administrator, and the timeline shows both", async () => {
	const { admin, project, files, treeThen, scramble, rewindDevice } = await startIncident()
	const second = await admin.addMember("Jiro", { role: "admin" })
	const marks = async () =>
		(await admin.list(`/folders/${project.id}/activity`)).map(burst => [burst.isUndo, burst.undone, burst.rewoundCount])

	await Promise.all(files.map(file => scramble(file)))

	const done = await rewindDevice(admin, { except: [files[0].id] })

	expect(await marks()).toEqual([
		[false, false, 0],
		[false, false, 2],
		[false, false, 0]
	])

	await undoRewind(admin, done)

	expect(await marks()).toEqual([
		[true, false, 0],
		[false, true, 0],
		[false, false, 0],
		[false, false, 0]
	])
	expect(leftOf(await rewindDevice(second))).toEqual({})
	expect(await treeOf(admin, project)).toEqual(treeThen)
})

test.each([
	["first", [0, 1]],
	["last", [1, 0]]
])("two infected devices are rewound one after the other, beginning with the one that struck %s", async (_which, order) => {
	const { admin, member, project, treeThen, moment } = await startIncident(1)
	const attacks = []

	for (const attacker of [member, await admin.addMember("Jiro")]) {
		attacks.push({ at: await moment(), deviceId: attacker.deviceId })

		await attacker.upload(project, "0.txt", `scrambled by ${attacker.id}`)
	}

	for (const { at, deviceId } of order.map(index => attacks[index])) {
		await rewind(admin, project, at, { deviceId })
	}

	expect(await treeOf(admin, project)).toEqual(treeThen)
})

test("the rewound folder's own name and place go back, and its timeline shows their change", async () => {
	const { admin, member, project, rewindDevice } = await startIncident(0)

	await move(member, await rename(member, project, "Pay up"), await admin.createFolder("Elsewhere", admin.shared))

	expect(await admin.list(`/folders/${project.id}/activity`)).toMatchObject([{ counts: { renamed: 1, moved: 1 } }])

	await rewindDevice()

	expect(await admin.namesIn(admin.shared)).toEqual(["Elsewhere", "Project"])
})

test("an unticked item stays as it is, keeps its new folder out of the trash, and can be rewound later", async () => {
	const { admin, member, project, files, treeThen, scramble, rewindDevice } = await startIncident(2)
	const note = await member.upload(await member.createFolder("New", project), "note.txt")

	await Promise.all(files.map(file => scramble(file)))

	const done = await rewindDevice(admin, { except: [files[0].id, note.id] })

	expect(leftOf(done)).toEqual({ "0.txt.locked": "excepted", "note.txt": "excepted", New: "holds_other_work" })
	expect(Object.keys(await treeOf(admin, project)).sort()).toEqual(["0.txt.locked", "1.txt", "New/", "New/note.txt"])

	const undo = await admin.post(`/rewinds/${done.id}/undo/preview`, { except: [files[1].id] })

	expect(undo).toMatchObject({ changeCount: 0, left: [{ name: "1.txt", reason: "excepted" }] })

	await rewindDevice()

	expect(await treeOf(admin, project)).toEqual(treeThen)
})

test("a plan is read in pages and searched, before and after it is applied, with today's rights", async () => {
	const { admin, member, project, files, at, scramble } = await startIncident()
	const manager = await admin.addMember("Jiro")

	await admin.grant(project, member, "edit")
	await admin.grant(project, manager, "manage")
	await Promise.all(files.map(file => scramble(file)))
	await rename(member, files[2], "ミツモリ 100%")
	await admin.upload(project, "1.txt.locked", "typed again")

	const preview = await previewRewind(manager, project, at, { deviceId: member.deviceId, limit: 1 })
	const lines = query => manager.list(`/rewinds/${preview.planId}/lines?limit=2&${new URLSearchParams(query)}`)
	const all = await lines({})

	expect(preview).toMatchObject({ changeCount: 3, changes: [{ id: all[0].id }] })
	expect(all.map(line => line.toName).sort()).toEqual(["0.txt", "1.txt", "2.txt"])

	for (const q of ["みつもり", "%", "２．ＴＸＴ"]) {
		const [line, ...others] = await lines({ q })

		expect([String(await manager.download(line.toVersionId)), others]).toEqual(["2.txt", []])
		expect(line.version).toMatchObject({ size: 5, inTrash: false })
	}

	await applyRewind(manager, preview)

	expect(await lines({ list: "left" })).toMatchObject([{ id: files[1].id, toName: "1.txt", reason: "changed_afterwards" }])

	await admin.grant(project, manager, "none")

	expect(await lines({})).toEqual([])
})

test("the devices to choose from are one's own, and for a manager those that have worked in the folder", async () => {
	const { admin, member, project, files, scramble } = await startIncident(1)
	const [manager, idle] = [await admin.addMember("Jiro"), await admin.addMember("Saburo")]
	const devicesFor = async client => (await client.get(`/folders/${project.id}/activity/devices`)).items.map(({ id }) => id).sort()
	const devicesOf = (...clients) => clients.map(client => client.deviceId).sort()

	await scramble(files[0])
	await admin.grant(project, member, "edit")
	await admin.grant(project, manager, "manage")

	expect(await devicesFor(member)).toEqual(devicesOf(member))
	expect(await devicesFor(manager)).toEqual(devicesOf(admin, member, manager))
	expect(await devicesFor(admin)).toEqual(devicesOf(admin, member, manager, idle))
})
