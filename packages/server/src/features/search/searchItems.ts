import { id, type Page } from "@bcs/shared/api/common"
import type { Entry } from "@bcs/shared/api/files"
import type { SearchQuery } from "@bcs/shared/api/search"
import { foldForSearch } from "@bcs/shared/rules/text"
import { sql } from "kysely"
import { z } from "zod"
import { visibleItems, type Reader } from "@/core/access/access"
import { fewFolders } from "@/core/access/fewFolders"
import { readerQuery } from "@/core/access/readerQuery"
import { firstVisible, forEachItem, mayBeVisible } from "@/core/tree/candidates"
import { findInFolders, findInOrganisation } from "@/core/tree/findByName"
import { selectEntries, toEntry } from "@/core/tree/items.queries"
import { mapPage, readCursor, toPage } from "@/platform/database/paging"

const selectMatches = readerQuery((reader, { ids, folded, room }: { ids: string[]; folded: string; room: number }) =>
	forEachItem(
		ids,
		only =>
			selectEntries(visibleItems(reader, { only, withLocked: true }), reader.caller)
				.where("item.parentId", "is not", null)
				.where(sql<boolean>`place.lineage[1] = ${reader.caller.rootFolderId} and strpos(item.search_name, ${folded}) > 0`),
		room
	)
)

/** Newest first. A member who sees a small part of the organisation searches only that part. */
export async function searchItems(reader: Reader, { q, kind, cursor, limit }: SearchQuery): Promise<Page<Entry>> {
	const [start] = readCursor(cursor, z.tuple([id])) ?? []
	const folders = await fewFolders(reader)
	// A locked folder is found by its name.
	const narrowing = reader.caller.marksLocked ? sql<boolean>`(kind = 'folder' or ${mayBeVisible(reader)})` : mayBeVisible(reader)

	async function candidates(before: string | undefined = start, count: number): Promise<string[]> {
		const search = { q, kind, before, count }

		return (folders && (await findInFolders(reader, folders, search))) ?? findInOrganisation(reader, search, narrowing)
	}

	const rows = await firstVisible(limit + 1, candidates, (ids, room) => selectMatches(reader, { ids, folded: foldForSearch(q), room }))

	return mapPage(
		toPage(rows, limit, row => [row.id]),
		toEntry
	)
}
