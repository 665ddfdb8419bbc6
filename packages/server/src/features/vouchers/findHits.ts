import { sql, type RawBuilder } from "kysely"
import type { Reader } from "@/core/access/access"
import { beyond } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { prepared } from "@/platform/database/prepared"
import { usualOrder, type ListOrder } from "./listOrders"
import { hasTokens, candidatesByTokens, scopeTokens } from "./searchTokens"
import { boundsOf, matches, type Search } from "./voucherConditions"

export type Hit = { id: string; position: string | number }

/** Which page of a list is wanted. `scanLength` is how many rows are scanned in list order before the token index is used. */
export type Wanted = { order: ListOrder; direction: "asc" | "desc"; after: unknown[] | undefined; limit: number; scanLength: number }

/** The steps of the list's first row, of the row where the initial scan ends, and of its last row. */
type Extent = { first: number; scanned: number | null; last: number }

/** Each stretch is this much longer than the matches so far suggest is needed. */
const MARGIN = 1.5

/** A sorted list's first rows can differ from the rest: the latest dates are few, and never late. So the first stretch is at most this many scans long. */
const MAX_SCANS = 8

/**
 * The first `limit + 1` matches that have a value to be ordered by, at a cost that depends on the page size, not the archive's. A short scan
 * in list order finds common ones. Rare ones come from the token index, over a stretch of the list that is widened until it fills a page.
 * The planner cannot be left to choose: it has no estimate for a substring or a member's rights, and its wrong guess reads the whole table.
 */
export async function findHits(reader: Reader, search: Search, wanted: Wanted): Promise<Hit[]> {
	const { order, direction, limit, scanLength } = wanted
	const { column, step, range } = order
	const key = sql.ref(`voucher.${column}`)
	const after = sql`${key} is not null and ${beyond([key, "voucher.id"], wanted.after, direction)}`
	const listed = sql`from vouchers voucher where voucher.org_id = ${reader.caller.orgId} and ${boundsOf(search)[column]} and ${after}`
	const orderBy = (way: string): RawBuilder<unknown> => sql`order by ${key} ${sql.raw(way)}, voucher.id ${sql.raw(way)}`
	const inOrder = orderBy(direction)

	async function hitsAmong(candidates: RawBuilder<unknown>, narrowed: Search): Promise<Hit[]> {
		const { rows } = await sql<Hit>`
			select voucher.id, ${key} as position from (${candidates}) voucher
			where ${matches(reader, narrowed)} and ${after} ${inOrder} limit ${limit + 1}`.execute(reader.db)

		return rows
	}

	const scan = (length: number): Promise<Hit[]> => hitsAmong(sql`select * ${listed} ${inOrder} limit ${length}`, search)
	let hits = await scan(scanLength)
	const scansNeeded = (MARGIN * (limit + 1)) / hits.length

	// One name or amount can fill a step with far more rows than a longer scan reads.
	if (!range && hits.length <= limit && scansNeeded <= MAX_SCANS) {
		hits = await scan(Math.ceil(scanLength * scansNeeded))
	}

	if (hits.length > limit) {
		return hits
	}

	const { rows } = await sql<Extent>`
		select (select ${step} ${listed} ${inOrder} limit 1) as first,
			(select ${step} ${listed} ${inOrder} limit 1 offset ${scanLength}) as scanned,
			(select ${step} ${listed} ${orderBy(direction === "asc" ? "desc" : "asc")} limit 1) as last ${prepared}`.execute(reader.db)

	const [extent] = rows

	if (!extent || extent.scanned === null) {
		return hits
	}

	const { first, scanned, last } = extent
	const scopes = await scopeTokens(reader)

	// The tokens of a whole list's steps are slow to read, so they are used only for dates, and where no other token narrows the search.
	const needsNoSteps = !range || ((hasTokens(search) || scopes !== undefined) && !search[`${range}From`] && !search[`${range}To`])

	const wholeLength = Math.abs(last - first)
	let length = Math.max(Math.abs(scanned - first), 1)

	// With no filter but rights, an empty scan means that other members filed these vouchers, not that matches are rare.
	const seenIfNone = hasTokens(search) || (search.amountFrom ?? search.amountTo) !== undefined ? 0 : 1
	const growthAfter = (seen: number): number => (MARGIN * (limit + 1)) / (seen || seenIfNone)
	let growth = Math.min(growthAfter(hits.length), order === usualOrder(search) || search.lacking ? Infinity : MAX_SCANS)

	do {
		length = Math.min(Math.ceil(length * growth), wholeLength)

		const low = direction === "asc" ? first : first - length
		const stretch = length === wholeLength && needsNoSteps ? search : order.within(search, low, low + length)

		// Sorted first, duplicates are looked up only until the page is full.
		const sorted = search.duplicate ? inOrder : sql``

		hits = await hitsAmong(
			sql`select * from (${candidatesByTokens(reader, stretch, scopes)}) voucher ${sorted} ${plannerFence}`,
			stretch
		)
		growth = growthAfter(hits.length)
	} while (hits.length <= limit && length < wholeLength)

	return hits
}
