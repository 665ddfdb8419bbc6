import { id, type Page } from "@bcs/shared/api/common"
import type { FoundEntry, SearchQuery } from "@bcs/shared/api/search"
import { sql } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { FEW_FOLDERS, fewFolders } from "@/core/access/fewFolders"
import { mayBeVisible } from "@/core/tree/candidates"
import { FEW_ITEMS, findInFolders, findInOrganisation, indexedMatches, type NameSearch } from "@/core/tree/findByName"
import { requireItem } from "@/core/tree/items.queries"
import { readCursor } from "@/platform/database/paging"
import { inOrder, itemsWithIds, pageOfResults } from "./results"

/** A folder and those below it, where they are few. */
async function fewFoldersIn({ db }: Reader, folderId: string): Promise<string[] | undefined> {
	const { rows } = await sql<{ id: string }>`
		select id from folders where lineage @> array[${folderId}::uuid] limit ${FEW_FOLDERS + 1}`.execute(db)

	return rows.length > FEW_FOLDERS ? undefined : rows.map(folder => folder.id)
}

/** A search of a small folder, or by a member who sees a small part of the organisation, reads only that part. */
export async function searchItems(reader: Reader, query: SearchQuery): Promise<Page<FoundEntry>> {
	const { q, kind, sort, cursor } = query
	const folderId = query.folderId === reader.caller.rootFolderId ? undefined : query.folderId

	if (folderId) {
		await requireItem(reader, "folder", folderId, "view")
	}

	const folders = (folderId ? await fewFoldersIn(reader, folderId) : undefined) ?? (await fewFolders(reader))
	const amongFolders = async (search: NameSearch): Promise<string[] | undefined> => folders && findInFolders(reader, folders, search)

	// A locked folder is found by its name.
	const visible = reader.caller.marksLocked ? sql<boolean>`(kind = 'folder' or ${mayBeVisible(reader)})` : mayBeVisible(reader)
	const narrowing = folderId
		? sql<boolean>`${visible} and (parent_id in (select id from folders where lineage @> array[${folderId}::uuid])) is true`
		: visible

	if (sort) {
		const search = { q, kind, before: undefined, count: FEW_ITEMS }
		const ids = await amongFolders(search)

		return pageOfResults(reader, query, inOrder(reader, ids ? itemsWithIds(ids) : indexedMatches(reader, search, narrowing), query))
	}

	const start = readCursor(cursor, z.tuple([id]))

	return pageOfResults(reader, query, async (after = start, count) => {
		const search = { q, kind, before: after?.[0] as string | undefined, count }
		const ids = (await amongFolders(search)) ?? (await findInOrganisation(reader, search, narrowing))

		return ids.map(found => ({ id: found, position: [found] }))
	})
}
