import { id, instant, type Page } from "@bcs/shared/api/common"
import { itemKind, type ChildrenQuery, type Entry, type ItemKind } from "@bcs/shared/api/files"
import { sql } from "kysely"
import { z } from "zod"
import { holds, isLive, itemsOf, visibleItems, type Reader } from "@/features/rights/access"
import { beyond, cursorText, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { requireItem, selectEntries, toEntry, type EntryRow } from "./items.queries"

const ORDERS = {
	name: { column: "item.sortName", key: cursorText },
	updatedAt: { column: "item.updatedAt", key: instant },
	size: { column: "item.size", key: z.int() }
} as const

/** Folders that the member may view although their parent is hidden from them. They are listed in the root. */
async function foldersUnderHiddenParents({ db, caller }: Reader): Promise<string[]> {
	const rows = await itemsOf(db, caller.orgId)
		.select("item.id")
		.where(holds(caller, "view", "item.id"))
		.where(sql<boolean>`not ${holds(caller, "view", "place.scopeId")}`)
		.where("item.parentId", "is not", null)
		.where(isLive)
		.execute()

	return rows.map(row => row.id)
}

export async function listChildren(reader: Reader, folderId: string, query: ChildrenQuery): Promise<Page<Entry>> {
	await requireItem(reader, "folder", folderId, "view")

	const { column, key } = ORDERS[query.sort]
	const [cursorKind, ...position] = readCursor(query.cursor, z.tuple([itemKind, key, id])) ?? []
	const kinds: ItemKind[] = query.kind ? [query.kind] : cursorKind === "file" ? ["file"] : ["folder", "file"]
	const rows: (EntryRow & { sortKey: string | number })[] = []

	for (const kind of kinds) {
		const isMembersRoot = folderId === reader.caller.rootFolderId && reader.caller.role !== "admin"
		const adopted = kind === "folder" && isMembersRoot ? await foldersUnderHiddenParents(reader) : []

		const found = await selectEntries(visibleItems(reader), reader.caller)
			.select(`${column} as sortKey`)
			.where("item.kind", "=", kind)
			.where(
				adopted.length > 0
					? sql<boolean>`(item.parent_id = ${folderId} or item.id = any(${adopted}))`
					: sql<boolean>`item.parent_id = ${folderId}`
			)
			.where(beyond([column, "item.id"], kind === cursorKind ? position : undefined, query.direction))
			.orderBy(column, query.direction)
			.orderBy("item.id", query.direction)
			.limit(query.limit + 1 - rows.length)
			.execute()

		if (rows.push(...found) > query.limit) {
			break
		}
	}

	return mapPage(
		toPage(rows, query.limit, row => [row.kind, row.sortKey, row.id]),
		toEntry
	)
}
