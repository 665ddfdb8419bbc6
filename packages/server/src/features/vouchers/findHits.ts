import { id, instant, plainDate } from "@bcs/shared/api/common"
import type { VoucherFilter, VouchersQuery } from "@bcs/shared/api/vouchers"
import { millisecondsInDay } from "date-fns/constants"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { beyond, readCursor } from "@/platform/database/paging"
import { prepared } from "@/platform/database/prepared"
import { hasWords, marked, scopeWords } from "./searchMarks"
import { dateBounds, matches } from "./voucherConditions"

export type Hit = { id: string; position: string }

/** The days, in Japan, of the first row in the list's order, of the row at which a walk ends, and of the last row. */
type Extent = { first: string; walked: string | null; last: string }

const ORDERS = {
	date: { column: "txDate", day: sql`tx_date`, position: plainDate },
	received: { column: "receivedDate", day: sql`received_date`, position: plainDate },
	saved: { column: "savedAt", day: sql`(saved_at at time zone 'UTC' + interval '9 hours')::date`, position: instant }
} as const

/** A period is made this much longer than the matches so far say it must be. */
const MARGIN = 1.5

function rangeToOrderBy(filter: VoucherFilter): keyof typeof ORDERS {
	return (["date", "received"] as const).find(range => filter[`${range}From`] || filter[`${range}To`]) ?? "saved"
}

/**
 * The first `limit + 1` matches, at a cost that follows the page and not the archive. Common matches fill a page in a short walk down the list.
 * Rarer ones come from the index of marks, for periods that grow until one fills a page, so few more are fetched than are shown.
 * The planner cannot be left to choose: it has no estimate for a substring or a member's rights, and its wrong guess reads the whole table.
 */
export async function findHits(reader: Reader, query: VouchersQuery, walkLength: number): Promise<Hit[]> {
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

	let hits = await hitsAmong(sql`select * ${listed} ${latestFirst} limit ${walkLength}`, query)

	if (hits.length > query.limit) {
		return hits
	}

	const { rows } = await sql<Extent>`
		select (select ${day} ${listed} ${latestFirst} limit 1) as first,
			(select ${day} ${listed} ${latestFirst} limit 1 offset ${walkLength}) as walked,
			(select ${day} ${listed} order by ${key}, voucher.id limit 1) as last ${prepared}`.execute(reader.db)

	const [extent] = rows

	if (!extent?.walked) {
		return hits
	}

	const scopes = await scopeWords(reader)

	// The marks of the whole archive's period take long to read, and are needed only where no others narrow the search.
	const needsNoPeriod = (hasWords(query) || scopes !== undefined) && !query[`${range}From`] && !query[`${range}To`]

	const [end, wholeLength] = [Date.parse(extent.first), Date.parse(extent.first) - Date.parse(extent.last)]
	let length = Math.max(end - Date.parse(extent.walked), millisecondsInDay)

	do {
		// Where only rights narrow the list, an empty walk means that others filed last, not that matches are rare.
		const seen = hits.length || (hasWords(query) || (query.amountFrom ?? query.amountTo) !== undefined ? 0 : 1)

		length = seen > 0 ? (length * MARGIN * (query.limit + 1)) / seen : wholeLength

		const from = new Date(end - Math.min(length, wholeLength)).toISOString().slice(0, 10)
		const period = length >= wholeLength && needsNoPeriod ? query : { ...query, [`${range}From`]: from, [`${range}To`]: extent.first }

		hits = await hitsAmong(sql`select * from (${marked(reader, period, scopes)}) marked offset 0`, period)
	} while (hits.length <= query.limit && length < wholeLength)

	return hits
}
