import { randomUUID } from "node:crypto"
import { afterEach, expect, test, vi } from "vitest"
import { newObjectKey, storeKeyOf } from "@/platform/blobs/objectKeys"
import { startCompany, startServer } from "@/testing/server"
import { pictureOf } from "@/testing/documents"
import { sweepObjects } from "./sweepObjects"

const HOUR = 3_600_000

afterEach(() => vi.restoreAllMocks())

function letPass(hours) {
	const now = Date.now

	vi.spyOn(Date, "now").mockImplementation(() => now() + hours * HOUR)
}

async function keysIn({ services }, folder?) {
	const keys = []

	for await (const key of services.store.list(folder)) {
		keys.push(key)
	}

	return keys.sort()
}

test("the sweep takes an old orphan, and nothing that is named, recent or not ours", async () => {
	const { server, admin, orgId } = await startCompany(await startServer())
	const { store, contents } = server.services
	const first = await admin.upload(admin.shared, "a.txt", "first")
	const picture = await admin.upload(admin.shared, "a.jpg", await pictureOf(["Receipt"]), { type: "image/jpeg" })

	await admin.delete(await admin.upload(admin.shared, "a.txt", "second"))
	await admin.get(`/versions/${picture.currentVersionId}/preview`)
	await store.put(`${orgId}/notes.txt`, [Buffer.from("the operator's")])

	const wanted = await keysIn(server, orgId)
	const stranger = storeKeyOf(randomUUID(), newObjectKey())

	await store.put(stranger, [Buffer.from("another installation's")])
	await contents.write(orgId, [Buffer.from("left by a crash")])

	expect(wanted).toHaveLength(5)

	letPass(47)
	expect(await sweepObjects(server.services)).toBe(0)

	vi.restoreAllMocks()
	letPass(49)
	expect(await sweepObjects(server.services)).toBe(1)

	expect(await keysIn(server, orgId)).toEqual(wanted)
	expect(await keysIn(server)).toContain(stranger)

	await admin.post("/trash/restore", { items: [{ kind: "file", id: first.id }] })

	expect(String(await admin.download(first.currentVersionId))).toBe("first")
})

test("the sweep takes nothing while purge is paused after a restore", async () => {
	const { server, orgId } = await startCompany(await startServer())

	await server.services.contents.write(orgId, [Buffer.from("perhaps a later upload")])
	await server.services.ownerPool.query("update installation set purge_paused = true")

	letPass(49)

	expect(await sweepObjects(server.services)).toBe(0)
	expect(await keysIn(server, orgId)).toHaveLength(1)
})

test("an upload so slow that the sweep took its bytes is refused, and makes no file", async () => {
	const { server, admin } = await startCompany(await startServer())
	const { contents } = server.services
	const { write } = contents
	let swept

	vi.spyOn(contents, "write").mockImplementation(async (orgId, source) => {
		const object = await write(orgId, source)

		letPass(49)
		swept = await sweepObjects(server.services)

		return object
	})

	await expect(admin.upload(admin.shared, "slow.txt")).rejects.toThrow("503")
	expect(swept).toBe(1)
	expect(await admin.namesIn(admin.shared)).toEqual([])
})
