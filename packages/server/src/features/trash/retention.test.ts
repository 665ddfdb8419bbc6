import { beforeAll, expect, test } from "vitest"
import { DAY, namesInTrash, restore, startFrozenCompany, treeOf, uploadVoucher } from "@/testing/restoration"
import { startServer } from "@/testing/server"

let server

beforeAll(async () => {
	server = await startServer()
})

async function daysLeft(client) {
	return Object.fromEntries((await client.list("/trash")).map(entry => [entry.name, entry.daysLeft]))
}

test("the trash period governs what is in the trash: a longer one at once, a shorter one no nearer than seven days", async () => {
	const { admin, wait, purge } = await startFrozenCompany(server)

	await admin.delete(await admin.upload(admin.shared, "old.txt"))
	await admin.delete(await uploadVoucher(admin, { id: admin.shared }, "receipt.pdf"))
	await wait(17 * DAY)
	await admin.delete({ kind: "card", ...(await admin.post("/cards", { personName: "Yamada" })) })
	await wait(10 * DAY)
	await admin.delete(await admin.createFolder("New", admin.shared))

	const shortening = days => admin.get(`/trash/shortening?trashDays=${days}`)

	expect(await shortening(31)).toEqual({ count: 0, firstPurgeAt: null })
	expect(await shortening(10)).toEqual({ count: 2, firstPurgeAt: new Date(server.services.now().getTime() + 7 * DAY).toISOString() })

	await admin.patch("/organisation", { trashDays: 10 })

	expect(await daysLeft(admin)).toEqual({ "old.txt": 3, Yamada: 7, New: 10, "receipt.pdf": null })

	await admin.patch("/organisation", { trashDays: 11 })

	expect(await daysLeft(admin)).toEqual({ "old.txt": 3, Yamada: 7, New: 11, "receipt.pdf": null })

	await admin.patch("/organisation", { trashDays: 60 })

	expect(await daysLeft(admin)).toEqual({ "old.txt": 33, Yamada: 50, New: 60, "receipt.pdf": null })

	await admin.patch("/organisation", { trashDays: 1 })
	await wait(7 * DAY - 1000)
	await purge()

	expect(await namesInTrash(admin)).toHaveLength(4)

	await wait(1000)
	await purge()

	expect(await namesInTrash(admin)).toEqual(["receipt.pdf"])
})

test("a retained folder shows when its ordinary files go, and afterwards says which are missing, to those who could see them", async () => {
	const { admin, member, wait, purge } = await startFrozenCompany(server)
	const folder = await admin.createFolder("2026", admin.shared)
	const [receipts, notes, earlier, secret] = await Promise.all(
		["Receipts", "Notes", "Earlier", "Secret"].map(name => admin.createFolder(name, folder))
	)

	await uploadVoucher(admin, receipts, "receipt.pdf")
	await Promise.all([
		admin.upload(folder, "a.txt"),
		admin.upload(notes, "b.txt"),
		admin.upload(earlier, "c.txt"),
		admin.upload(secret, "d.txt")
	])
	await admin.grant(secret, admin, "manage")
	await admin.delete(earlier)
	await wait(DAY)
	await admin.delete(folder)

	const purgeAt = new Date(server.services.now().getTime() + 30 * DAY).toISOString()

	expect(await member.get(`/trash/folder/${folder.id}`)).toMatchObject({ daysLeft: null, purgeAt, purgedFiles: { count: 0 } })
	expect(await member.get(`/trash/folder/${receipts.id}`)).toMatchObject({ daysLeft: null, purgeAt: null })

	await wait(31 * DAY)
	await purge()

	expect(await admin.get(`/trash/folder/${folder.id}`)).toMatchObject({ purgeAt: null, purgedFiles: { count: 3 } })
	expect(await restore(member, folder)).toMatchObject([{ purgedFiles: { count: 2, names: ["a.txt", "b.txt"] } }])

	await wait(1000)
	await admin.delete(folder)

	expect((await restore(member, folder))[0]).not.toHaveProperty("purgedFiles")
})

test("a member's folder under a hidden parent is in their trash when anything above it is deleted", async () => {
	const { admin, member } = await startFrozenCompany(server)
	const top = await admin.createFolder("Projects", admin.shared)
	const hidden = await admin.createFolder("Hidden", top)
	const own = await admin.createFolder("Mine", hidden)

	await admin.upload(await admin.createFolder("Inner", own), "plan.txt")
	await admin.grant(hidden, admin, "manage")
	await admin.grant(own, member, "manage")
	await admin.delete(top)

	expect((await namesInTrash(member, "?limit=1")).sort()).toEqual(["Mine", "Projects"])

	await restore(admin, top)
	await admin.delete(hidden)

	expect(await namesInTrash(admin)).toEqual(["Hidden"])
	expect(await member.list(`/trash?deletedBy=${admin.id}`)).toMatchObject([
		{ id: own.id, daysLeft: 30, path: [{ id: member.root }], folderGone: true, foldersToRestore: [] }
	])
	expect(await namesInTrash(member, `?deletedBy=${member.id}`)).toEqual([])
	expect((await member.list("/trash/deleters")).map(person => person.id)).toContain(admin.id)
	expect(await restore(member, own)).toMatchObject([{ movedToRoot: true }])
	expect(await treeOf(member, own)).toEqual({ "Inner/": "", "Inner/plan.txt": "plan.txt" })
	expect(await namesInTrash(member)).toEqual([])
})
