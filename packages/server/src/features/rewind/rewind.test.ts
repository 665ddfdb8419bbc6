import { expect, test } from "vitest"
import { Client } from "@/testing/client"
import {
	applyRewind,
	DAY,
	move,
	namesInTrash,
	previewRewind,
	rename,
	restore,
	rewind,
	startFrozenCompany,
	treeOf,
	undoRewind,
	uploadVoucher
} from "@/testing/restoration"

async function startProject() {
	const company = await startFrozenCompany()

	return { ...company, project: await company.admin.createFolder("Project", company.admin.shared) }
}

const leftOf = preview => Object.fromEntries(preview.left.map(item => [item.name, item.reason]))

test("a rewind brings back contents, names, places and deletions, destroys nothing, and is undone by another", async () => {
	const { admin, member, project, moment } = await startProject()
	const docs = await admin.createFolder("Docs", project)
	const [a, b, c] = [await admin.upload(docs, "a.txt"), await admin.upload(docs, "b.txt"), await admin.upload(project, "c.txt")]
	const then = await treeOf(admin, project)
	const at = await moment()

	await member.upload(docs, "a.txt", "scrambled")
	await rename(member, a, "a.locked")
	await move(member, b, project)
	await member.delete(c)
	await member.upload(await member.createFolder("New", project), "note.txt")

	const before = await treeOf(admin, project)
	const preview = await previewRewind(admin, project, at)

	expect(preview.counts).toEqual({ contents: 1, names: 1, places: 1, restored: 1, trashed: 2, left: 0, purged: 0 })
	expect(preview.changes).toContainEqual({ kind: "file", id: a.id, name: "a.locked", folderName: "Docs", toName: "a.txt", toVersion: 1 })
	expect(await treeOf(admin, project)).toEqual(before)

	const done = await applyRewind(admin, preview)

	await applyRewind(admin, preview)

	expect(await treeOf(admin, project)).toEqual(then)
	expect(await namesInTrash(admin)).toEqual(["New"])
	expect((await admin.list(`/files/${a.id}/versions`)).map(version => version.restoredFrom)).toEqual([1, null, null])
	expect(await admin.list("/audit?action=rewind")).toMatchObject([{ targetId: project.id, detail: { counts: preview.counts } }])

	await undoRewind(admin, done)

	expect(await treeOf(admin, project)).toEqual(before)
})

test("swapped names and folders turned inside out go back in one step", async () => {
	const { admin, project, moment } = await startProject()
	const outer = await admin.createFolder("Outer", project)
	const inner = await admin.createFolder("Inner", outer)
	const [a, b] = [await admin.upload(inner, "a.txt"), await admin.upload(inner, "b.txt")]
	const then = await treeOf(admin, project)
	const at = await moment()

	await rename(admin, a, "spare")
	await rename(admin, b, "a.txt")
	await rename(admin, a, "b.txt")
	await move(admin, inner, project)
	await move(admin, outer, inner)
	await rewind(admin, project, at)

	expect(await treeOf(admin, project)).toEqual(then)
	expect((await admin.get(`/files/${a.id}`)).path.slice(-2).map(folder => folder.name)).toEqual(["Outer", "Inner"])
})

test("what was moved out of the folder comes back with its contents, and the rest of the tree is untouched", async () => {
	const { admin, project, moment } = await startProject()
	const elsewhere = await admin.createFolder("Elsewhere", admin.shared)
	const docs = await admin.createFolder("Docs", project)

	await admin.upload(docs, "a.txt")

	const at = await moment()

	await move(admin, docs, elsewhere)
	await admin.upload(docs, "a.txt", "changed outside")
	await admin.upload(elsewhere, "other.txt")
	await rewind(admin, project, at)

	expect(await treeOf(admin, project)).toEqual({ "Docs/": "", "Docs/a.txt": "a.txt" })
	expect(await treeOf(admin, elsewhere)).toEqual({ "other.txt": "other.txt" })
})

test("a plan is stale once its own items change, and not when colleagues work on others", async () => {
	const { admin, member, project, moment } = await startProject()

	await admin.upload(project, "a.txt")

	const at = await moment()
	const added = await admin.createFolder("Added", project)

	await admin.upload(project, "a.txt", "2")

	for (const interfere of [() => member.upload(project, "a.txt", "3"), () => member.upload(added, "mine.txt")]) {
		const { planId } = await previewRewind(admin, project, at)

		await interfere()

		expect(await admin.outcome("POST", `/folders/${project.id}/rewind`, { planId })).toBe("409 stale")
	}

	const preview = await previewRewind(admin, project, at)

	await member.upload(project, "later.txt")
	await applyRewind(admin, preview)

	expect(await treeOf(admin, project)).toEqual({ "a.txt": "a.txt", "later.txt": "later.txt" })
})

test("narrowed to one member, it leaves what a colleague changed afterwards and the new folder that holds their work", async () => {
	const { admin, member, project, moment } = await startProject()

	for (const name of ["theirs.txt", "both.txt", "after.txt", "taken.txt"]) {
		await admin.upload(project, name)
	}

	const at = await moment()
	const added = await member.createFolder("Added", project)

	await admin.upload(project, "after.txt", "colleague first")
	await member.upload(project, "after.txt", "member second")
	await member.upload(project, "both.txt", "member first")
	await admin.upload(project, "both.txt", "colleague second")
	await admin.upload(project, "theirs.txt", "colleague only")
	await member.upload(added, "junk.txt")
	await admin.upload(added, "work.txt")
	await rename(member, await member.upload(project, "taken.txt", "scrambled"), "taken.locked")
	await admin.upload(project, "taken.txt", "typed again")

	const done = await rewind(admin, project, at, { userId: member.id })

	expect(leftOf(done)).toEqual({ "both.txt": "changed_afterwards", Added: "holds_other_work", "taken.locked": "name_taken" })

	expect(await treeOf(admin, project)).toEqual({
		"Added/": "",
		"Added/work.txt": "work.txt",
		"after.txt": "colleague first",
		"both.txt": "colleague second",
		"theirs.txt": "colleague only",
		"taken.txt": "typed again",
		"taken (2).txt": "taken.txt"
	})
})

test("a narrowed rewind that did not go back far enough is followed by one that does", async () => {
	const { admin, member, project, moment } = await startProject()
	const file = await admin.upload(project, "a.txt")
	const beforeOverwriting = await moment()

	await member.upload(project, "a.txt", "scrambled")

	const beforeRenaming = await moment()

	await rename(member, file, "a.locked")

	for (const at of [beforeRenaming, beforeOverwriting]) {
		expect(leftOf(await rewind(admin, project, at, { deviceId: member.deviceId }))).toEqual({})
	}

	expect(await treeOf(admin, project)).toEqual({ "a.txt": "a.txt" })
})

test("a member with edit rewinds one of their own devices, and nobody else's changes", async () => {
	const { admin, member, project, moment } = await startProject()
	const laptop = new Client(member.url, member.email)

	await admin.post(`/devices/${(await laptop.signIn()).deviceId}/approve`)

	const at = await moment()
	const path = `/folders/${project.id}/rewind/preview`

	await laptop.upload(project, "ransom.txt")
	await member.upload(project, "from the phone.txt")
	await admin.upload(project, "colleague.txt")

	for (const narrowing of [{}, { userId: admin.id }, { deviceId: admin.deviceId }]) {
		expect(await member.outcome("POST", path, { at, ...narrowing })).toBe("403 forbidden")
	}

	expect((await member.list(`/folders/${project.id}/activity`)).map(burst => burst.user.id)).toEqual([member.id, member.id])

	await rewind(member, project, at, { deviceId: laptop.deviceId })

	expect(await admin.namesIn(project)).toEqual(["colleague.txt", "from the phone.txt"])

	const byAdmin = await rewind(admin, project, at)

	expect(await member.outcome("POST", `/rewinds/${byAdmin.id}/undo/preview`)).toBe("403 forbidden")
	expect(await member.outcome("POST", `/folders/${project.id}/rewind`, { planId: byAdmin.planId })).toBe("404 not_found")
})

test("it touches only what the caller may edit, and names nothing that they cannot view", async () => {
	const { admin, member, project, moment } = await startProject()
	const [secret, readOnly] = [await admin.createFolder("Secret", project), await admin.createFolder("Read only", project)]
	const draft = await admin.upload(secret, "Secret dismissal.txt")

	await admin.grant(project, member, "manage")
	await admin.grant(secret, member, "none")
	await admin.grant(readOnly, member, "view")

	const at = await moment()
	const added = await admin.createFolder("Added", project)

	await admin.grant(await admin.createFolder("Secret corner", added), member, "none")
	await admin.upload(secret, "Secret plan.txt")
	await admin.upload(readOnly, "rules.txt")
	await rename(admin, draft, "notice.txt")
	await move(admin, draft, project)

	const before = await treeOf(admin, project)
	const activity = await member.list(`/folders/${project.id}/activity`)
	const done = await rewind(member, project, at)

	expect(leftOf(done)).toEqual({ Added: "no_right", "rules.txt": "no_right", "notice.txt": "no_right" })
	expect(JSON.stringify([done, activity])).not.toContain("Secret")
	expect(await treeOf(admin, project)).toEqual(before)
})

test("it changes no grant, and moves nothing to where more people would see it", async () => {
	const { admin, member, project, moment } = await startProject()
	const personnel = await admin.createFolder("人事", project)
	const file = await admin.upload(project, "pay.txt", "old")
	const at = await moment()

	await admin.grant(personnel, member, "none")
	await move(admin, file, personnel)
	await admin.upload(personnel, "pay.txt", "new")

	expect(leftOf(await rewind(admin, project, at))).toEqual({ "pay.txt": "wider_audience" })
	expect(await treeOf(admin, personnel)).toEqual({ "pay.txt": "old" })
	expect(await member.namesIn(project)).toEqual([])
})

test("it never trashes a voucher or changes its image, and records a voucher's return", async () => {
	const { admin, project, moment } = await startProject()
	const archive = await admin.createFolder("Archive", project)
	const [replaced, deleted] = [await uploadVoucher(admin, project, "replaced.pdf"), await uploadVoucher(admin, archive, "deleted.pdf")]
	const at = await moment()

	await admin.upload(project, "replaced.pdf", "%PDF-1.4 sharper", { reason: "Rescanned" })
	await rename(admin, replaced, "renamed.pdf")
	await admin.delete(archive)
	await uploadVoucher(admin, await admin.createFolder("Added", project), "added.pdf")

	expect(leftOf(await rewind(admin, project, at))).toEqual({ "renamed.pdf": "voucher", Added: "voucher", "added.pdf": "voucher" })

	const tree = await treeOf(admin, project)
	const edits = await admin.list(`/vouchers/${deleted.voucherId}/edits`)

	expect(Object.keys(tree)).toEqual(["Added/", "Added/added.pdf", "Archive/", "Archive/deleted.pdf", "replaced.pdf"])
	expect(tree["replaced.pdf"]).toBe("%PDF-1.4 sharper")
	expect(edits.filter(edit => edit.field === "deleted" && edit.newValue === "false")).toHaveLength(1)
})

test("it lists what was purged, also from a folder that a voucher kept in the trash", async () => {
	const { admin, project, moment, wait, purge } = await startProject()
	const archive = await admin.createFolder("Archive", project)
	const alone = await admin.upload(project, "alone.txt")

	await admin.upload(archive, "inside.txt")
	await uploadVoucher(admin, archive, "receipt.pdf")

	const at = await moment()

	await admin.delete(alone)
	await admin.delete(archive)
	await wait(31 * DAY)
	await purge()

	const done = await rewind(admin, project, at)

	expect(leftOf(done)).toEqual({ "alone.txt": "purged", "inside.txt": "purged" })
	expect(done.counts).toMatchObject({ restored: 1, left: 0, purged: 2 })
})

test("a file that had been taken out of a deleted folder goes back to the trash", async () => {
	const { admin, project, moment } = await startProject()
	const old = await admin.createFolder("Old", project)
	const file = await admin.upload(old, "a.txt")

	await admin.delete(old)

	const at = await moment()

	await restore(admin, file)
	await rewind(admin, project, at)

	expect((await namesInTrash(admin)).sort()).toEqual(["Old", "a.txt"])
})

test("the timeline groups one device's changes into bursts, and shows a rewind as one of its own", async () => {
	const { admin, member, project, wait } = await startProject()
	const files = [await admin.upload(project, "a.txt"), await admin.upload(project, "b.txt")]
	const path = `/folders/${project.id}/activity?limit=1`

	await member.upload(project, "early.txt")
	await wait(600_000)

	for (const file of files) {
		await member.upload(project, file.name, "scrambled")
		await rename(member, file, `${file.name}.locked`)
		await wait(30_000)
	}

	const [burst, ...earlier] = await admin.list(path)

	expect(burst).toMatchObject({ itemCount: 2, counts: { overwritten: 2, renamed: 2, added: 0 }, device: { id: member.deviceId } })
	expect(Date.parse(burst.endedAt) - Date.parse(burst.startedAt)).toBe(30_000)
	expect(earlier.map(({ counts }) => counts.added)).toEqual([1, 2])

	const done = await rewind(admin, project, burst.justBefore, { deviceId: burst.device.id })

	await admin.upload(project, "next.txt")

	expect(await admin.namesIn(project)).toEqual(["a.txt", "b.txt", "early.txt", "next.txt"])
	expect((await admin.list(path)).slice(0, 2).map(({ rewindId }) => rewindId)).toEqual([null, done.id])
})
