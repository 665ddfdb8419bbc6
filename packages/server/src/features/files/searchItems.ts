import { id, type Page } from "@bcs/shared/api/common"
import type { Entry, SearchQuery } from "@bcs/shared/api/files"
import { foldForSearch } from "@bcs/shared/rules/text"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import { visibleItems, type Reader } from "@/features/rights/access"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { containsText } from "@/platform/database/textSearch"
import { selectEntries, toEntry, type EntryRow } from "./items.queries"

/** About ten milliseconds of reading in order. */
const WALK_LENGTH = 20_000

/** Checks the rights of one candidate after another, and stops when the page is full. */
function visibleAmong(reader: Reader, candidates: RawBuilder<unknown>, { kind, limit }: SearchQuery): Promise<EntryRow[]> {
	const entry = selectEntries(visibleItems(reader, { only: sql`candidate.id` }), reader.caller)
		.where("item.parentId", "is not", null)
		.where(sql<boolean>`place.lineage[1] in (${reader.caller.rootFolderId})`)
		.where(eb => eb.and({ "item.kind": kind }))
		.limit(1)

	return sql<EntryRow>`
		select entry.* from (${candidates} order by id desc offset 0) candidate, lateral ${entry} entry order by candidate.id desc limit ${limit + 1}`
		.execute(reader.db)
		.then(result => result.rows)
}

/**
 * Newest first: items' ids are ordered by the time they were made. A common word fills its page from the newest items,
 * where the index would fetch and sort every match. Any other goes on to the index.
 */
export async function searchItems(reader: Reader, query: SearchQuery): Promise<Page<Entry>> {
	const { q, cursor, limit } = query
	const remaining = sql`items where org_id = ${reader.caller.orgId} and ${beyond(["id"], readCursor(cursor, z.tuple([id])), "desc")}`

	const walked = sql`
		select id from (select id, search_name from ${remaining} order by id desc limit ${WALK_LENGTH}) newest
		where strpos(search_name, ${foldForSearch(q)}) > 0`

	const indexed = sql`select id from (select id from ${remaining} and ${containsText("searchName", q)} offset 0) matches`
	const newest = await visibleAmong(reader, walked, query)
	const rows = newest.length > limit ? newest : await visibleAmong(reader, indexed, query)

	return mapPage(
		toPage(rows, limit, row => [row.id]),
		toEntry
	)
}
