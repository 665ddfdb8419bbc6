import { sql } from "kysely"
import { expect, test } from "vitest"
import { changeTree } from "@/core/tree/changeTree"
import { asOperator, inTransaction } from "@/platform/context"
import { multipart } from "@/testing/client"
import { READING, recognise } from "@/testing/readings"
import { startCompany } from "@/testing/server"
import { fileVoucher, saveVoucher, sendVoucher } from "@/testing/vouchers"

const WAITING = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"

const untilWaiting = ({ services }, count) =>
	expect.poll(async () => (await services.ownerPool.query(WAITING)).rowCount, { timeout: 20_000 }).toBe(count)

test.each([
	["saved", ({ member }, voucher) => saveVoucher(member, voucher, { amountYen: 100 })],
	["read", (company, voucher) => recognise(company, voucher)],
	[
		"replaced",
		({ member }, voucher) => member.post(`/files/${voucher.fileId}/upload`, multipart({ reason: "Rescan" }, { content: "new" }))
	]
])("a voucher is %s just as a copy of it arrives, and both succeed", async (_, change) => {
	const company = await startCompany()
	const { server, orgId, admin, member } = company
	const voucher = await sendVoucher(member, {}, "paper")
	const both: Promise<unknown>[] = []

	// The copy is first in line to look for duplicates, and has to mark the voucher that is being changed.
	await inTransaction(asOperator(server.services, orgId), async ({ db }) => {
		await sql`select pg_advisory_xact_lock(hashtext('duplicates'), hashtext(${orgId}))`.execute(db)
		both.push(sendVoucher(admin, {}, "paper"))
		await untilWaiting(server, 1)
		both.push(change(company, voucher))
		await untilWaiting(server, 2)
	})

	expect(await Promise.allSettled(both)).toMatchObject([{ status: "fulfilled" }, { status: "fulfilled" }])
})

test("a reading that makes a duplicate waits for a change to many vouchers", async () => {
	const company = await startCompany()
	const { server, orgId, member } = company
	const { txDate, amountYen, counterparty } = READING
	const filed = await fileVoucher(member, { txDate, amountYen, counterparty })
	const unread = await sendVoucher(member)
	let reading

	await changeTree(asOperator(server.services, orgId), "exclusive", async ({ db }) => {
		await sql`select from vouchers where id = ${filed.id} for no key update`.execute(db)
		reading = recognise(company, unread)
		await untilWaiting(server, 1)
		await sql`select from vouchers where id = ${unread.id} for no key update`.execute(db)
	})
	await reading

	expect(await member.get("/vouchers/totals")).toMatchObject({ duplicate: 2 })
})
