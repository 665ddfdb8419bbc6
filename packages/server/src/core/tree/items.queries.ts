import type { Entry, FileEntry, FolderEntry, ItemKind } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { levelOf, rankOf, type Level } from "@bcs/shared/rules/rights"
import { sql, type Selectable, type SelectQueryBuilder } from "kysely"
import { demand, isLive, visibleItems, type ItemId, type ItemQuery, type ItemTables, type Reader, type Sight } from "@/core/access/access"
import { rankIn } from "@/core/access/accessRule"
import { openItem } from "@/core/access/markedFolders"
import { readerLookUp } from "@/core/access/readerQuery"
import type { Viewer } from "@/platform/context"
import type { Tables } from "@/platform/database/db"

const COLUMNS = [
	"id",
	"kind",
	"name",
	"builtIn",
	"ownerId",
	"rightsFromId",
	"currentVersionId",
	"size",
	"mime",
	"voucherId",
	"updatedAt"
] as const

export type EntryRow = Pick<Selectable<Tables["items"]>, (typeof COLUMNS)[number]> & {
	rank: number
	ownerName: string | null
	modifiedAt: string
	/** The highest marked folder over the item, which may be the item itself. */
	markId: string | null
	markedAt: string | null
}

/** An item that passed the access check. `lineage` is that of the folder it lies in. */
export type FoundItem = EntryRow & { parentId: string | null; scopeId: string; lineage: string[]; live: boolean }

export const itemModifiedAt = sql<string>`coalesce(item.modified_at, item.updated_at)`

export const ENTRY_COLUMNS = [
	...COLUMNS.map(column => `item.${column}` as const),
	itemModifiedAt.as("modifiedAt"),
	sql<string | null>`(select display_name from users where users.id = item.owner_id)`.as("ownerName")
]

export function selectEntries(query: ItemQuery, viewer: Viewer): SelectQueryBuilder<ItemTables, "item" | "rights" | "place", EntryRow> {
	return query.select(ENTRY_COLUMNS).select([rankIn(viewer).as("rank"), "rights.markId", "rights.markedAt"])
}

export function selectFound(
	reader: Reader,
	only: ItemId,
	sight: Sight
): SelectQueryBuilder<ItemTables, "item" | "rights" | "place", FoundItem> {
	return selectEntries(visibleItems(reader, { ...sight, only }), reader.caller).select([
		"item.parentId",
		"rights.scopeId",
		"place.lineage",
		(sight.inTrash ? isLive.$castTo<boolean>() : sql<boolean>`true`).as("live")
	])
}

const selectItem = readerLookUp({ kind: "text", id: "uuid" }, (reader, { kind, id }: { kind: ItemKind; id: string }, sight: Sight) =>
	selectFound(reader, id, sight).where("item.kind", "=", kind)
)

export function findItem(reader: Reader, kind: ItemKind, id: string, sight: Sight = {}): Promise<FoundItem | undefined> {
	return selectItem(reader, { kind, id }, sight)
}

export function markOf({ id, markId }: EntryRow): { id: string; isMarked: boolean } {
	return { id, isMarked: markId !== null }
}

export function isInMarkedFolder({ id, markId }: Pick<EntryRow, "id" | "markId">): boolean {
	return markId !== null && markId !== id
}

export function demandItem<Found extends FoundItem>({ caller }: Reader, found: Found | undefined, level: Level): Found {
	const item = demand(found, level)

	// Cards' images lie outside Files, and change only through their cards.
	if (level !== "view" && item.lineage[0] !== caller.rootFolderId) {
		throw new ApiError("forbidden")
	}

	return item
}

/** The access check for one item: it throws unless the caller holds the level. Deleted items count only with `inTrash`. */
export async function requireItem(reader: Reader, kind: ItemKind, id: string, level: Level, sight: Sight = {}): Promise<FoundItem> {
	return demandItem(reader, await openItem(reader, viewer => findItem(viewer, kind, id, sight), markOf), level)
}

// Only the root and locked folders are shown with no rank.
function levelIn(row: EntryRow): Entry["level"] {
	return levelOf(Math.max(row.rank, rankOf("view")))
}

export function toFolderEntry(row: EntryRow): FolderEntry {
	const { id, name, updatedAt, modifiedAt, builtIn } = row

	return {
		kind: "folder",
		id,
		name,
		level: levelIn(row),
		updatedAt,
		modifiedAt,
		keepsOldRights: row.rightsFromId !== null,
		inMarkedFolder: isInMarkedFolder(row),
		builtIn,
		companyNetworksOnly: row.markedAt !== null,
		locked: row.markId !== null && row.rank === 0
	}
}

export function toFileEntry(row: EntryRow): FileEntry {
	return {
		kind: "file",
		id: row.id,
		name: row.name,
		level: levelIn(row),
		updatedAt: row.updatedAt,
		modifiedAt: row.modifiedAt,
		keepsOldRights: row.rightsFromId !== null,
		inMarkedFolder: isInMarkedFolder(row),
		size: row.size,
		mime: row.mime ?? "",
		owner: { id: row.ownerId ?? "", displayName: row.ownerName ?? "" },
		currentVersionId: row.currentVersionId ?? "",
		voucherId: row.voucherId
	}
}

export function toEntry(row: EntryRow): Entry {
	return row.kind === "folder" ? toFolderEntry(row) : toFileEntry(row)
}

/** The files among these that the caller can read, for lists of pointers such as shares and cards' links. */
export async function readableFiles(reader: Reader, ids: string[]): Promise<Map<string, FileEntry>> {
	const rows = await selectEntries(visibleItems(reader), reader.caller)
		.where(sql<boolean>`item.id = any(${ids})`)
		.execute()

	return new Map(rows.map(row => [row.id, toFileEntry(row)]))
}
