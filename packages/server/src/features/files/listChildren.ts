import { id, type Page } from "@bcs/shared/api/common"
import { itemKind, type ChildrenQuery, type Entry, type ItemKind } from "@bcs/shared/api/files"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import { visibleItems, type Reader } from "@/core/access/access"
import { foldersUnderHiddenParents } from "@/core/access/hiddenParents"
import { asInOffice } from "@/core/access/markedFolders"
import { readerQuery } from "@/core/access/readerQuery"
import { ORDERS } from "@/core/tree/itemOrders"
import { requireItem, selectEntries, toEntry, type EntryRow } from "@/core/tree/items.queries"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"

type Place = { folderId: string; adopted: string[]; afterKey: string | number; afterId: string; limit: number }
type Shape = Pick<ChildrenQuery, "sort" | "direction"> & { kinds: ItemKind[]; cursorKind: ItemKind | undefined; adopts: boolean }

/** One statement checks the folder and reads an index range for each kind. A folder that the caller cannot view gives no rows. */
const selectChildren = readerQuery((reader, { folderId, adopted, afterKey, afterId, limit }: Place, shape: Shape) => {
	const column: RawBuilder<string | number> = ORDERS[shape.sort].column
	const inFolder = sql<boolean>`item.parent_id = ${folderId}`
	const folder = visibleItems(reader, { only: folderId }).select("item.id")

	const byKind = shape.kinds.map(kind =>
		// The folder's ancestors are checked for deletion once, above, and not for each child.
		selectEntries(visibleItems(reader, { inTrash: true, withLocked: kind === "folder" }), reader.caller)
			.where("item.deletedAt", "is", null)
			.where(shape.adopts && kind === "folder" ? sql<boolean>`(${inFolder} or item.id = any(${adopted}))` : inFolder)
			.select(column.as("sortKey"))
			.where("item.kind", "=", sql.lit(kind))
			.where(beyond([column, "item.id"], kind === shape.cursorKind ? [afterKey, afterId] : undefined, shape.direction))
			.orderBy(column, shape.direction)
			.orderBy("item.id", shape.direction)
			.limit(limit)
	)

	return sql<EntryRow & { sortKey: string | number }>`
		select * from (${sql.join(byKind, sql` union all `)}) child where exists ${folder} limit ${limit}`
})

export async function listChildren(reader: Reader, folderId: string, query: ChildrenQuery): Promise<Page<Entry>> {
	const { sort, direction, limit } = query
	const [cursorKind, afterKey = "", afterId = ""] = readCursor(query.cursor, z.tuple([itemKind, ORDERS[sort].key, id])) ?? []
	const kinds: ItemKind[] = query.kind ? [query.kind] : cursorKind === "file" ? ["file"] : ["folder", "file"]
	const isRoot = folderId === reader.caller.rootFolderId
	const adopted = kinds.includes("folder") && isRoot ? await foldersUnderHiddenParents(asInOffice(reader), "live") : []
	const shape = { sort, direction, kinds, cursorKind, adopts: adopted.length > 0 }
	const rows = await selectChildren(reader, { folderId, adopted, afterKey, afterId, limit: limit + 1 }, shape)

	// This says why there are no rows, and notes a marked folder as opened.
	if (!rows[0] || rows[0].markId !== null) {
		await requireItem(reader, "folder", folderId, "view")
	}

	return mapPage(
		toPage(rows, limit, row => [row.kind, row.sortKey, row.id]),
		toEntry
	)
}
