import { sql } from "kysely"
import { expect, test } from "vitest"
import { startCompany } from "@/testing/server"
import { lookUp } from "./batched"

const findName = lookUp({ id: "uuid" }, (db, { id }) => db.selectFrom("users").select("displayName").where("id", "=", id))

test("look-ups that share a statement each get their own row or none, and a bad value fails only its own", async () => {
	const { server, admin, member, orgId } = await startCompany()
	const nameOf = id =>
		findName(server.services.db, { id }).then(
			row => row?.displayName,
			error => error.code
		)

	expect(await Promise.all([member.id, orgId, admin.id, member.id].map(nameOf))).toEqual(["Hanako", undefined, "Taro", "Hanako"])
	expect(await Promise.all([admin.id, "no id", member.id].map(nameOf))).toEqual(["Taro", "22P02", "Hanako"])
})

test("a look-up that gets no answer does not hold up other requests", async () => {
	const { server, member } = await startCompany()
	const holder = await server.services.pool.connect()
	const waitForLock = lookUp({ key: "bigint" }, (db, { key }) => db.selectNoFrom(sql`pg_advisory_xact_lock(${key})`.as("locked")))

	await holder.query("select pg_advisory_lock(77)")

	const stuck = waitForLock(server.services.db, { key: 77 })

	expect(await Promise.race([stuck, member.outcome("GET", "/me")])).toBe("ok")

	holder.release(true)
	await stuck
})

test("members who ask for one file at the same moment are each judged by their own rights", async () => {
	const [{ admin, member }, { member: stranger }] = [await startCompany(), await startCompany()]
	const colleague = await admin.addMember("Jiro")
	const folder = await admin.createFolder("Payroll", admin.shared)

	await admin.grant(folder, member, "view")

	const path = `/versions/${(await admin.upload(folder, "june.txt")).currentVersionId}/content`
	const callers = Array(10).fill([member, colleague, stranger, admin]).flat()

	expect(await Promise.all(callers.map(caller => caller.outcome("GET", path)))).toEqual(
		Array(10).fill(["ok", "404 not_found", "404 not_found", "ok"]).flat()
	)
})
