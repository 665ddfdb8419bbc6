import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { DAY, namesInTrash, restore, startFrozenCompany } from "@/testing/restoration"
import { seedFiles, seedFolders } from "@/testing/seedFiles"
import { startServer } from "@/testing/server"
import { RARE_NAME } from "./listTrash"
import { PURGE_BATCH } from "./purgeRows"

// The benchmark does the same with 100,000 files and 50,000 rows of trash, and times it.
const FILES = 2 * PURGE_BATCH + 1

const countIn = async (client, folder) => (await client.list(`/folders/${folder.id}/children?limit=1000`)).length

test("large folders come back whole, and asking again changes nothing", async () => {
	const { admin, member, server } = await startFrozenCompany()
	const folders = await Promise.all(range(4).map(number => member.createFolder(`Large ${number}`, member.shared)))

	for (const folder of folders) {
		await seedFiles(server.services.pool, member, folder, FILES)
		await member.delete(folder)
	}

	expect(await restore(member, ...folders)).toEqual(await restore(member, ...folders))
	expect(await Promise.all(folders.map(folder => countIn(member, folder)))).toEqual(folders.map(() => FILES))
	expect(await admin.list("/audit?action=restore")).toHaveLength(4)
})

test("a long trash pages newest first with no gap or repeat, and is purged batch by batch", async () => {
	const { admin, member, server, wait, purge } = await startFrozenCompany(await startServer())
	const folder = await member.createFolder("Large", member.shared)

	await seedFiles(server.services.pool, member, { id: member.shared }, FILES, { trashed: true })
	await seedFiles(server.services.pool, member, folder, FILES)
	await member.delete(folder)

	const entries = await member.list("/trash?limit=97")
	const times = entries.map(entry => entry.deletedAt)

	expect([entries.length, new Set(entries.map(entry => entry.id)).size]).toEqual([FILES + 1, FILES + 1])
	expect(times).toEqual(times.toSorted().reverse())

	await wait(31 * DAY)
	await purge()

	const audited = await admin.list("/audit?action=purge&limit=1000")

	expect(await member.list("/trash")).toEqual([])
	expect(await server.services.db.selectFrom("fileVersions").select("id").execute()).toEqual([])
	expect(audited).toHaveLength(FILES + 1)
	expect(audited.find(entry => entry.targetId === folder.id).detail.files).toBe(FILES)
})

test.for([0, 10 * RARE_NAME])(
	"a search of the trash pages through nested deletions with rights, beside %i numbered folders",
	async others => {
		const { admin, member, server, wait } = await startFrozenCompany()

		await seedFolders(server.services.pool, admin, { id: admin.shared }, others)

		const hidden = await admin.createFolder("Board")
		const granted = await admin.createFolder("1 granted", hidden)
		const earlier = await admin.createFolder("1 earlier", granted)

		await admin.grant(granted, member, "view")

		for (const number of range(4)) {
			await admin.upload(hidden, `1 secret ${number}`)
		}

		await admin.upload(granted, "1 with granted")
		await admin.upload(earlier, "1 with earlier")

		for (const item of [await admin.upload(granted, "1 alone"), earlier, hidden]) {
			await wait(1000)
			await admin.delete(item)
		}

		expect(await namesInTrash(member, "?q=1&limit=1")).toEqual([
			"1 with granted",
			"1 granted",
			"1 with earlier",
			"1 earlier",
			"1 alone"
		])
		expect(await namesInTrash(admin, "?q=1&limit=2")).toHaveLength(9)
		expect(await namesInTrash(admin, `?q=1&deletedBy=${member.id}`)).toEqual([])
		expect(await namesInTrash(admin, `/folder/${granted.id}/children?limit=1`)).toEqual(["1 with granted"])
	}
)
