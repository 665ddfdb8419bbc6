import { id, instant, type Page } from "@bcs/shared/api/common"
import type { Voucher, VoucherFilter, VoucherSort, VouchersQuery, VoucherTotals } from "@bcs/shared/api/vouchers"
import { sql } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { readCursor, toPage } from "@/platform/database/paging"
import { findHits } from "./findHits"
import { mustKeepPaper } from "./keepPaperCondition"
import { ORDERS, usualOrder } from "./listOrders"
import { candidatesByTokens, scopeTokens } from "./searchTokens"
import { isIncomplete, matches } from "./voucherConditions"
import { hasDuplicate, leavesOutMarked, loadVouchers, toVoucher } from "./vouchers.queries"

/** How many rows are scanned in list order before the token index is used. It takes about a millisecond. */
const SCAN_LENGTH = 1000

/** Ends the cursor of a voucher whose sorted field is empty. Those follow all the others, in the order in which they were saved. */
const AMONG_EMPTY = "empty"

/** Whether a match can have this field empty. */
function allowsEmpty(filter: VoucherFilter, field: VoucherSort): boolean {
	const { dateFrom, dateTo, amountFrom, amountTo, counterparty } = filter

	return { txDate: dateFrom ?? dateTo, amountYen: amountFrom ?? amountTo, counterparty }[field] === undefined
}

/** The ids of a page and one more, each with the cursor that goes on from it. */
async function findPage(reader: Reader, query: VouchersQuery, scanLength: number): Promise<{ id: string; position: unknown[] }[]> {
	const { sort, direction = "desc", limit } = query
	const order = sort ? ORDERS[sort] : usualOrder(query)
	const cursors = z.union([z.tuple([order.position, id]), z.tuple([instant, id, z.literal(AMONG_EMPTY)])])
	const cursor = readCursor(query.cursor, cursors)
	const amongEmpty = cursor?.length === 3 ? cursor.slice(0, 2) : undefined
	const isPastValues = amongEmpty || (sort && query.empty === sort)
	const valued = isPastValues ? [] : await findHits(reader, query, { order, direction, after: cursor, limit, scanLength })
	const rest = { order: ORDERS.savedAt, direction, after: amongEmpty, limit: limit - valued.length, scanLength }
	const empty = sort && rest.limit >= 0 && allowsEmpty(query, sort) ? await findHits(reader, { ...query, lacking: sort }, rest) : []

	return [
		...valued.map(hit => ({ id: hit.id, position: [hit.position, hit.id] })),
		...empty.map(hit => ({ id: hit.id, position: [hit.position, hit.id, AMONG_EMPTY] }))
	]
}

/** With no `sort`, the order is by transaction date or date received where the search has a range of it, else by time saved. */
export async function searchVouchers(reader: Reader, query: VouchersQuery, scanLength: number = SCAN_LENGTH): Promise<Page<Voucher>> {
	const { items, nextCursor } = toPage(await findPage(reader, query, scanLength), query.limit, hit => hit.position)
	const rows = await loadVouchers(
		reader,
		items.map(hit => hit.id)
	)

	return { items: rows.map(toVoucher), nextCursor }
}

export async function totalVouchers(reader: Reader, filter: VoucherFilter): Promise<VoucherTotals> {
	const totals = await reader.db
		.selectFrom(sql`(${candidatesByTokens(reader, filter, await scopeTokens(reader))})`.as("voucher"))
		.select([
			sql<number>`count(*)`.as("count"),
			sql<number>`coalesce(sum(amount_yen), 0)::float8`.as("totalYen"),
			sql<number>`count(*) - count(amount_yen)`.as("withoutAmount"),
			sql<number>`count(*) filter (where not confirmed)`.as("unconfirmed"),
			sql<number>`count(*) filter (where not checked)`.as("unchecked"),
			sql<number>`count(*) filter (where ${isIncomplete})`.as("incomplete"),
			sql<number>`count(*) filter (where ${hasDuplicate(reader)})`.as("duplicate"),
			sql<number>`count(*) filter (where ${mustKeepPaper()})`.as("keepPaper")
		])
		.where(matches(reader, filter))
		.executeTakeFirstOrThrow()

	const leavesOut = await leavesOutMarked(reader)

	return { ...totals, complete: reader.caller.role === "admin" && !leavesOut, leavesOutMarked: leavesOut }
}
