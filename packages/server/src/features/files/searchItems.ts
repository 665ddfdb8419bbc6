import { id, type Page } from "@bcs/shared/api/common"
import type { Entry, SearchQuery } from "@bcs/shared/api/files"
import { sql } from "kysely"
import { z } from "zod"
import { visibleItems, type Reader } from "@/features/rights/access"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { containsText } from "@/platform/database/textSearch"
import { selectEntries, toEntry } from "./items.queries"

/** Newest first: items' ids are ordered by the time they were made. */
export async function searchItems(reader: Reader, { q, kind, cursor, limit }: SearchQuery): Promise<Page<Entry>> {
	const rows = await selectEntries(visibleItems(reader), reader.caller)
		.where(containsText("item.searchName", q))
		.where("item.parentId", "is not", null)
		.where(sql<boolean>`place.lineage[1] in (${reader.caller.rootFolderId})`)
		.where(eb => eb.and({ "item.kind": kind }))
		.where(beyond(["item.id"], readCursor(cursor, z.tuple([id])), "desc"))
		.orderBy("item.id", "desc")
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.id]),
		toEntry
	)
}
