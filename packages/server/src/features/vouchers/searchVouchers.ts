import { id, instant, plainDate, type Page } from "@bcs/shared/api/common"
import type { Voucher, VoucherFilter, VouchersQuery, VoucherTotals } from "@bcs/shared/api/vouchers"
import { sql } from "kysely"
import { z } from "zod"
import type { Reader } from "@/features/rights/access"
import { beyond, readCursor, toPage } from "@/platform/database/paging"
import { dateBounds, indexHints, matches } from "./voucherConditions"
import { loadVouchers, toVoucher } from "./vouchers.queries"

/** About where reading on in order, at a million vouchers, costs as much as fetching every match. */
const WALK_LIMIT = 20_000

type Hit = { id: string; position: string }

function orderOf(filter: VoucherFilter): keyof ReturnType<typeof dateBounds> {
	if (filter.dateFrom || filter.dateTo) {
		return "txDate"
	}

	return filter.receivedFrom || filter.receivedTo ? "receivedDate" : "savedAt"
}

/**
 * Matches are either common, and a short walk in the list's order fills a page, or rare, and indexes fetch them all.
 * The planner cannot tell which for a substring or a member's rights, and its wrong guess reads the whole table. So this tries the walk first.
 */
async function findHits(reader: Reader, query: VouchersQuery, walkLimit: number): Promise<Hit[]> {
	const order = orderOf(query)
	const column = sql.ref(`voucher.${order}`)
	const after = beyond(
		[`voucher.${order}`, "voucher.id"],
		readCursor(query.cursor, z.tuple([order === "savedAt" ? instant : plainDate, id])),
		"desc"
	)
	const wanted = matches(reader, query)

	const walked = await sql<Hit>`
		select voucher.id, ${column} as position from (
			select * from vouchers voucher where voucher.org_id = ${reader.caller.orgId} and ${dateBounds(query)[order]} and ${after}
			order by ${column} desc, voucher.id desc limit ${walkLimit}
		) voucher
		where ${wanted} order by ${column} desc, voucher.id desc limit ${query.limit + 1}`.execute(reader.db)

	if (walked.rows.length > query.limit) {
		return walked.rows
	}

	const fetched = await sql<Hit>`
		select * from (
			select voucher.id, ${column} as position from vouchers voucher where ${wanted} and ${after} and ${await indexHints(reader, query)} offset 0
		) hits
		order by position desc, id desc limit ${query.limit + 1}`.execute(reader.db)

	return fetched.rows
}

/** Latest first: by transaction date or date received where the search has a range of it, else by time saved. */
export async function searchVouchers(reader: Reader, query: VouchersQuery, walkLimit: number = WALK_LIMIT): Promise<Page<Voucher>> {
	const { items, nextCursor } = toPage(await findHits(reader, query, walkLimit), query.limit, hit => [hit.position, hit.id])
	const rows = await loadVouchers(
		reader,
		items.map(hit => hit.id)
	)

	return { items: rows.map(toVoucher), nextCursor }
}

export async function totalVouchers(reader: Reader, filter: VoucherFilter): Promise<VoucherTotals> {
	const totals = await reader.db
		.selectFrom("vouchers as voucher")
		.select([
			sql<number>`count(*)`.as("count"),
			sql<number>`coalesce(sum(amount_yen), 0)::float8`.as("totalYen"),
			sql<number>`count(*) - count(amount_yen)`.as("withoutAmount"),
			sql<number>`count(*) filter (where not confirmed)`.as("unconfirmed")
		])
		.where(matches(reader, filter))
		.where(await indexHints(reader, filter))
		.executeTakeFirstOrThrow()

	return { ...totals, complete: reader.caller.role === "admin" }
}
