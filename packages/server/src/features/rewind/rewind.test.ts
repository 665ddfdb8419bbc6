import { expect, test } from "vitest"
import {
	applyRewind,
	DAY,
	leftOf,
	move,
	namesInTrash,
	previewRewind,
	rename,
	restore,
	rewind,
	startProject,
	treeOf,
	undoRewind
} from "@/testing/restoration"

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
	expect(preview.changes).toContainEqual({
		kind: "file",
		id: a.id,
		name: "a.locked",
		folderName: "Docs",
		toName: "a.txt",
		toVersion: 1,
		toVersionId: a.currentVersionId
	})
	expect(await treeOf(admin, project)).toEqual(before)

	const done = await applyRewind(admin, preview)

	await applyRewind(admin, preview)

	expect(await treeOf(admin, project)).toEqual(then)
	expect(await namesInTrash(admin)).toEqual(["New"])
	expect((await admin.get(`/files/${a.id}`)).modifiedAt).toBe(a.modifiedAt)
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

test("the timeline's bursts are whole, however few of the latest changes a page needs", async () => {
	const { admin, member, project, wait } = await startProject()
	const sizes = [1, 25, 2, 12, 1]

	for (const [burst, size] of sizes.entries()) {
		await wait(DAY)

		for (let number = 0; number < size; number++) {
			await wait(1000)
			await (burst % 2 ? admin : member).createFolder(`${burst}-${number}`, project)
		}
	}

	for (const folder of [project.id, admin.root]) {
		const bursts = await admin.list(`/folders/${folder}/activity?limit=1`)

		expect(bursts.slice(0, sizes.length).map(burst => burst.counts.added)).toEqual(sizes.toReversed())
		expect(bursts).toEqual(await admin.list(`/folders/${folder}/activity`))
	}
})
