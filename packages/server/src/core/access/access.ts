import { ApiError } from "@bcs/shared/errors"
import { rankOf, type Level } from "@bcs/shared/rules/rights"
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely"
import type { Viewer } from "@/platform/context"
import type { Db, Tables } from "@/platform/database/db"
import { plannerFence } from "@/platform/database/plannerFence"
import { folderRow, holds } from "./accessRule"

export type Reader = { db: Db; caller: Viewer }

/** `rights` is the folder whose grants decide for the item. `place` is the folder it lies in, or itself for a root. */
export type ItemTables = Tables & { item: Tables["items"]; rights: Tables["folders"]; place: Tables["folders"] }
export type ItemQuery = SelectQueryBuilder<ItemTables, "item" | "rights" | "place", object>

/** One item's id, or SQL that gives it. */
export type ItemId = string | RawBuilder<unknown>

/** Whether a folder or any of its real ancestors is deleted. */
export function underDeletion(lineageColumn: string = "place.lineage"): RawBuilder<SqlBool> {
	return sql`exists (
		select from items above where above.id = any(${sql.ref(lineageColumn)}) and above.kind = 'folder' and above.deleted_at is not null ${plannerFence}
	)`
}

export const isLive = sql<SqlBool>`(item.deleted_at is null and not ${underDeletion()})`

/** The organisation's items, with no check of rights. Start from `visibleItems` wherever a member will see the result. */
export function itemsOf(db: Db, orgId: string, only?: ItemId): ItemQuery {
	// Fenced, or with stale statistics the planner may find one item by scanning all of the organisation's.
	const source = only === undefined ? sql`items` : sql`(select * from items where id = ${only} ${plannerFence})`

	return db
		.selectFrom(source.as("item") as unknown as "items as item")
		.innerJoin("folders as rights", "rights.id", "item.rightsFolderId")
		.innerJoin("folders as place", join => join.on("place.id", "=", sql`coalesce(item.parent_id, item.id)`))
		.where("item.orgId", "=", orgId)
		.where("item.purgedAt", "is", null)
}

/** Cards' pictures lie outside Files. A deleted card's is its creator's and the administrators' to see, like the card. */
function isNoHiddenCard(viewer: Viewer): RawBuilder<SqlBool> {
	if (viewer.role === "admin") {
		return sql`true`
	}

	return sql`(place.lineage[1] = ${viewer.rootFolderId} or not exists (
		select from cards where image_file_id = item.id and cards.deleted_at is not null and created_by <> ${viewer.userId} ${plannerFence}
	))`
}

/** `withLocked` adds the marked folders themselves, whose names are shown on any network. They come with rank 0. */
export type Sight = { inTrash?: boolean; withLocked?: boolean }

const UNMARKED_OR_TOP = { ...folderRow("rights"), isUnmarked: sql<SqlBool>`(rights.mark_id is null or rights.mark_id = item.id)` }

/** The access check for a query: the items that the caller may view, and the root. For one item, use `requireItem`. */
export function visibleItems({ db, caller }: Reader, { inTrash, withLocked, only }: Sight & { only?: ItemId } = {}): ItemQuery {
	const query = itemsOf(db, caller.orgId, only)
		.where(sql<SqlBool>`(item.built_in = 'root' or ${holds(caller, "view", withLocked ? UNMARKED_OR_TOP : undefined)})`)
		.where(isNoHiddenCard(caller))

	return inTrash ? query : query.where(isLive)
}

/** Throws 404 for what the caller cannot view, and 403 where they can view it but lack the level. */
export function demand<Found extends { rank: number }>(found: Found | undefined, level: Level): Found {
	if (!found) {
		throw new ApiError("not_found")
	}

	if (level !== "view" && found.rank < rankOf(level)) {
		throw new ApiError("forbidden")
	}

	return found
}
