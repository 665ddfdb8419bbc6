import { vouchersQuery } from "@bcs/shared/api/vouchers"
import { scanDeadline } from "@bcs/shared/rules/keepPaper"
import { isIncomplete } from "@bcs/shared/rules/vouchers"
import fc from "fast-check"
import { sql } from "kysely"
import { expect, test } from "vitest"
import { viewerOf } from "@/core/access/viewerOf"
import { asOperator } from "@/platform/context"
import { allPages } from "@/platform/database/paging"
import { startCompany } from "@/testing/server"
import { fileVoucher } from "@/testing/vouchers"
import { mustKeepPaper } from "./keepPaperCondition"
import { searchVouchers } from "./searchVouchers"

// Each in ascending order. A company form does not count.
const VALUES = {
	txDate: ["2024-01-01", "2026-08-01", "2026-10-02", "2026-10-03"],
	amountYen: [0, 99, 100, 101, 5500, 1_000_000_000_000],
	counterparty: ["ABC", "株式会社アオキ", "イトウ", "㈲ウエダ", "富士", "富士山", "𩸽屋"]
}

const MARKS = {
	checked: voucher => voucher.checked,
	duplicate: voucher => voucher.duplicate,
	keepPaper: voucher => voucher.keepPaper.length > 0,
	incomplete: isIncomplete
}

test("every sort and filter gives each match once, in order and with the empty ones last, by the list or by the index", async () => {
	const { admin, member, server, orgId } = await startCompany()
	const pick = (values, index) => values[index % (values.length + 1)] ?? null

	for (let index = 0; index < 24; index++) {
		const values = Object.fromEntries(Object.entries(VALUES).map(([field, all]) => [field, pick(all, index % 20)]))
		const { id } = await fileVoucher(index % 2 ? admin : member, { ...values, source: index % 3 ? "scan" : "electronic" })

		await admin.post("/vouchers/check", { ids: [id], checked: index % 4 === 0 })
	}

	const everything = { [admin.id]: await admin.list("/vouchers"), [member.id]: await member.list("/vouchers") }
	const optional = { checked: fc.boolean(), duplicate: fc.boolean(), keepPaper: fc.boolean(), incomplete: fc.boolean() }
	const filters = fc.subarray([...Object.keys(optional), "dateFrom", "amountTo"], { maxLength: 2 }).chain(keys => {
		const all = { ...optional, dateFrom: fc.constant("2026-08-01"), amountTo: fc.constant(100) }

		return fc.record(Object.fromEntries(keys.map(key => [key, all[key]])))
	})

	const cases = fc.tuple(
		fc.constantFrom(admin.id, member.id),
		filters,
		fc.constantFrom(...Object.keys(VALUES)),
		fc.constantFrom("asc", "desc"),
		fc.constantFrom(1, 3, 100)
	)

	for (const [userId, filter, sort, direction, scanLength] of fc.sample(cases, { seed: 3, numRuns: 70 })) {
		const reader = { db: server.services.db, caller: await viewerOf(asOperator(server.services, orgId), userId) }
		const typed = Object.fromEntries(Object.entries({ ...filter, sort, direction }).map(([key, value]) => [key, String(value)]))
		const sign = direction === "asc" ? 1 : -1
		const place = voucher => (voucher[sort] === null ? 100 : sign * VALUES[sort].indexOf(voucher[sort]))
		const found = []

		const expected = everything[userId]
			.filter(voucher => Object.entries(MARKS).every(([mark, has]) => (filter[mark] ?? has(voucher)) === has(voucher)))
			.filter(voucher => !filter.dateFrom || (voucher.txDate ?? "") >= filter.dateFrom)
			.filter(voucher => !filter.amountTo || (voucher.amountYen ?? Infinity) <= filter.amountTo)
			.sort((one, other) => place(one) - place(other) || sign * (one.id < other.id ? -1 : 1))

		for await (const { id } of allPages(cursor =>
			searchVouchers(reader, vouchersQuery.parse({ ...typed, cursor, limit: 3 }), scanLength)
		)) {
			found.push(id)
		}

		expect(found, JSON.stringify({ typed, scanLength })).toEqual(expected.map(voucher => voucher.id))
	}

	const totals = await admin.get("/vouchers/totals")

	for (const mark of ["duplicate", "keepPaper", "incomplete"]) {
		expect(totals[mark], mark).toBeGreaterThan(0)
		expect(totals[mark], mark).toBe(everything[admin.id].filter(MARKS[mark]).length)
	}
})

test("the search finds a scan late from the very day that its voucher says so, whenever it was received", async () => {
	const { server } = await startCompany()
	const received = Array.from({ length: 51 * 365 }, (_, day) => new Date(Date.UTC(2000, 0, 1 + day)).toISOString().slice(0, 10))
	const sample = received.filter((date, index) => index % 11 === 0 || date.startsWith("2027") || date.startsWith("2019"))

	const { rows } = await sql`
		select tx_date, saved_at from unnest(${sample}::date[], ${sample.map(scanDeadline)}::date[]) paper (tx_date, deadline),
			unnest(array[false, true]) late,
			lateral (
				select tx_date as received_date, 'scan' as source, false as low_resolution, false as not_colour,
					(deadline + 1 - interval '1 second' * (not late)::int) at time zone 'Asia/Tokyo' as saved_at
			) scan
		where (select ${mustKeepPaper()} from (select scan.*, paper.tx_date) voucher) <> late`.execute(server.services.db)

	expect(rows).toEqual([])
})
