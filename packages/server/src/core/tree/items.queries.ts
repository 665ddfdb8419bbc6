import type { Entry, FileEntry, FolderEntry, ItemKind } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { levelOf, rankOf, type Level } from "@bcs/shared/rules/rights"
import { sql, type Selectable, type SelectQueryBuilder } from "kysely"
import { demand, isLive, visibleItems, type ItemId, type ItemQuery, type ItemTables, type Reader } from "@/core/access/access"
import { rankIn } from "@/core/access/accessRule"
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
	return query.select(ENTRY_COLUMNS).select(rankIn(viewer).as("rank"))
}

export function selectFound(
	reader: Reader,
	only: ItemId,
	inTrash: boolean
): SelectQueryBuilder<ItemTables, "item" | "rights" | "place", FoundItem> {
	return selectEntries(visibleItems(reader, { inTrash, only }), reader.caller).select([
		"item.parentId",
		"rights.scopeId",
		"place.lineage",
		(inTrash ? isLive.$castTo<boolean>() : sql<boolean>`true`).as("live")
	])
}

const selectItem = readerLookUp({ kind: "text", id: "uuid" }, (reader, { kind, id }: { kind: ItemKind; id: string }, inTrash: boolean) =>
	selectFound(reader, id, inTrash).where("item.kind", "=", kind)
)

export function findItem(reader: Reader, kind: ItemKind, id: string, { inTrash = false } = {}): Promise<FoundItem | undefined> {
	return selectItem(reader, { kind, id }, inTrash)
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
export async function requireItem(
	reader: Reader,
	kind: ItemKind,
	id: string,
	level: Level,
	options: { inTrash?: boolean } = {}
): Promise<FoundItem> {
	return demandItem(reader, await findItem(reader, kind, id, options), level)
}

// Only the root is shown with no grant.
function levelIn(row: EntryRow): Entry["level"] {
	return levelOf(Math.max(row.rank, rankOf("view")))
}

export function toFolderEntry(row: EntryRow): FolderEntry {
	const { id, name, updatedAt, modifiedAt, builtIn } = row

	return { kind: "folder", id, name, level: levelIn(row), updatedAt, modifiedAt, keepsOldRights: row.rightsFromId !== null, builtIn }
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
