import { id, instant, plainDate } from "@bcs/shared/api/common"
import type { VoucherFilter, VouchersQuery } from "@bcs/shared/api/vouchers"
import { millisecondsInDay } from "date-fns/constants"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { beyond, readCursor } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { prepared } from "@/platform/database/prepared"
import { hasTokens, candidatesByTokens, scopeTokens } from "./searchTokens"
import { dateBounds, matches } from "./voucherConditions"

export type Hit = { id: string; position: string }

/** The dates, in Japan, of the list's first row, of the row where the initial scan ends, and of its last row. */
type Extent = { first: string; scanned: string | null; last: string }

const ORDERS = {
	date: { column: "txDate", day: sql`tx_date`, position: plainDate },
	received: { column: "receivedDate", day: sql`received_date`, position: plainDate },
	saved: { column: "savedAt", day: sql`(saved_at at time zone 'UTC' + interval '9 hours')::date`, position: instant }
} as const

/** Each period is this much longer than the matches so far suggest is needed. */
const MARGIN = 1.5

function rangeToOrderBy(filter: VoucherFilter): keyof typeof ORDERS {
	return (["date", "received"] as const).find(range => filter[`${range}From`] || filter[`${range}To`]) ?? "saved"
}

/**
 * The first `limit + 1` matches, at a cost that depends on the page size, not the archive's. A short scan in list order finds common ones.
 * Rare ones come from the token index, over a period that is widened until it fills a page, so few more rows are fetched than are shown.
 * The planner cannot be left to choose: it has no estimate for a substring or a member's rights, and its wrong guess reads the whole table.
 */
export async function findHits(reader: Reader, query: VouchersQuery, scanLength: number): Promise<Hit[]> {
	const range = rangeToOrderBy(query)
	const { column, day, position } = ORDERS[range]
	const key = sql.ref(`voucher.${column}`)
	const after = beyond([`voucher.${column}`, "voucher.id"], readCursor(query.cursor, z.tuple([position, id])), "desc")
	const listed = sql`from vouchers voucher where voucher.org_id = ${reader.caller.orgId} and ${dateBounds(query)[column]} and ${after}`
	const latestFirst = sql`order by ${key} desc, voucher.id desc`

	async function hitsAmong(candidates: RawBuilder<unknown>, filter: VoucherFilter): Promise<Hit[]> {
		const { rows } = await sql<Hit>`
			select voucher.id, ${key} as position from (${candidates}) voucher
			where ${matches(reader, filter)} and ${after} ${latestFirst} limit ${query.limit + 1}`.execute(reader.db)

		return rows
	}

	let hits = await hitsAmong(sql`select * ${listed} ${latestFirst} limit ${scanLength}`, query)

	if (hits.length > query.limit) {
		return hits
	}

	const { rows } = await sql<Extent>`
		select (select ${day} ${listed} ${latestFirst} limit 1) as first,
			(select ${day} ${listed} ${latestFirst} limit 1 offset ${scanLength}) as scanned,
			(select ${day} ${listed} order by ${key}, voucher.id limit 1) as last ${prepared}`.execute(reader.db)

	const [extent] = rows

	if (!extent?.scanned) {
		return hits
	}

	const scopes = await scopeTokens(reader)

	// Date tokens for the whole archive are slow to read, so they are used only where no other token narrows the search.
	const needsNoPeriod = (hasTokens(query) || scopes !== undefined) && !query[`${range}From`] && !query[`${range}To`]

	const [end, wholeLength] = [Date.parse(extent.first), Date.parse(extent.first) - Date.parse(extent.last)]
	let length = Math.max(end - Date.parse(extent.scanned), millisecondsInDay)

	do {
		// With no filter but rights, an empty scan means that other members filed the latest vouchers, not that matches are rare.
		const seen = hits.length || (hasTokens(query) || (query.amountFrom ?? query.amountTo) !== undefined ? 0 : 1)

		length = seen > 0 ? (length * MARGIN * (query.limit + 1)) / seen : wholeLength

		const from = new Date(end - Math.min(length, wholeLength)).toISOString().slice(0, 10)
		const period = length >= wholeLength && needsNoPeriod ? query : { ...query, [`${range}From`]: from, [`${range}To`]: extent.first }

		hits = await hitsAmong(
			sql`select * from (${candidatesByTokens(reader, period, scopes)}) candidatesByTokens ${plannerFence}`,
			period
		)
	} while (hits.length <= query.limit && length < wholeLength)

	return hits
}
