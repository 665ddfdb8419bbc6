import { expect, test } from "vitest"
import { startCompany, startServer } from "@/testing/server"
import { whileDeletionAllowed, whileNothingIsDeleted } from "./deletionGuard"
import { adoptContents, confirmPairing } from "./installation"

const mayDelete = async ({ services }) => (await whileDeletionAllowed(services, async () => true)) ?? false

test("deletion waits for a running backup", async () => {
	const { services } = await startServer()
	const order = []
	let deleting

	await whileNothingIsDeleted(services, async () => {
		deleting = whileDeletionAllowed(services, async () => order.push("deletion"))

		const waiting = "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'"

		await expect.poll(async () => (await services.ownerPool.query(waiting)).rowCount, { timeout: 10_000 }).toBe(1)

		order.push("backup")
	})

	await deleting

	expect(order).toEqual(["backup", "deletion"])
})

test("a database that went back in time deletes nothing, however often it tries, until the operator adopts the contents", async () => {
	const server = await startServer()
	const { ownerPool } = server.services
	const [before] = (await ownerPool.query("select generation from installation")).rows

	await confirmPairing(server.services)
	await ownerPool.query("update installation set generation = $1", [before.generation])

	expect([await mayDelete(server), await mayDelete(server), await mayDelete(server)]).toEqual([false, false, false])

	await adoptContents(server.services)

	expect(await mayDelete(server)).toBe(true)
})

test("a database deletes nothing among another's contents", async () => {
	const { server, admin } = await startCompany(await startServer())

	await admin.upload(admin.root, "theirs.txt")

	expect(await mayDelete(await startServer({ dataDir: server.services.config.dataDir }))).toBe(false)
	expect(await mayDelete(server)).toBe(true)
})

test("nothing is deleted while purge is paused, and requests cannot lift the pause", async () => {
	const server = await startServer()

	await server.services.ownerPool.query("update installation set purge_paused = true")

	await expect(server.services.pool.query("update installation set purge_paused = false")).rejects.toThrow("permission denied")

	expect(await mayDelete(server)).toBe(false)
})
