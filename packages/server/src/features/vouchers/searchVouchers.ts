import type { Page } from "@bcs/shared/api/common"
import type { Voucher, VoucherFilter, VouchersQuery, VoucherTotals } from "@bcs/shared/api/vouchers"
import { sql } from "kysely"
import type { Reader } from "@/core/access/access"
import { toPage } from "@/platform/database/paging"
import { findHits } from "./findHits"
import { candidatesByTokens, scopeTokens } from "./searchTokens"
import { matches } from "./voucherConditions"
import { leavesOutMarked, loadVouchers, toVoucher } from "./vouchers.queries"

/** How many rows are scanned in list order before the token index is used. It takes about a millisecond. */
const SCAN_LENGTH = 1000

/** Latest first: by transaction date or date received where the search has a range of it, else by time saved. */
export async function searchVouchers(reader: Reader, query: VouchersQuery, scanLength: number = SCAN_LENGTH): Promise<Page<Voucher>> {
	const { items, nextCursor } = toPage(await findHits(reader, query, scanLength), query.limit, hit => [hit.position, hit.id])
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
			sql<number>`count(*) filter (where not confirmed)`.as("unconfirmed")
		])
		.where(matches(reader, filter))
		.executeTakeFirstOrThrow()

	const leavesOut = await leavesOutMarked(reader)

	return { ...totals, complete: reader.caller.role === "admin" && !leavesOut, leavesOutMarked: leavesOut }
}
