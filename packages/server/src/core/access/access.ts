import { ApiError } from "@bcs/shared/errors"
import { rankOf, type Level } from "@bcs/shared/rules/rights"
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely"
import type { Viewer } from "@/platform/context"
import type { Db, Tables } from "@/platform/database/db"
import { plannerFence } from "@/platform/database/plannerFence"

export type Reader = { db: Db; caller: Viewer }

/** `rights` is the folder whose grants decide for the item. `place` is the folder it lies in, or itself for a root. */
export type ItemTables = Tables & { item: Tables["items"]; rights: Tables["folders"]; place: Tables["folders"] }
export type ItemQuery = SelectQueryBuilder<ItemTables, "item" | "rights" | "place", object>

/** One item's id, or SQL that gives it. */
export type ItemId = string | RawBuilder<unknown>

function rankOn(viewer: Viewer, scopeId: RawBuilder<unknown>): RawBuilder<number> {
	if (viewer.role === "admin") {
		return sql`${sql.lit(rankOf("manage"))}`
	}

	return sql`(select coalesce(max(rank), 0) from folder_grants where folder_id = ${scopeId} and principal_id = any(${viewer.principalIds}))`
}

/** The highest of a member's own and group grants on a scope folder. */
export function rankIn(viewer: Viewer, scopeColumn: string = "rights.scopeId"): RawBuilder<number> {
	return rankOn(viewer, sql.ref(scopeColumn))
}

/** The same rule as a condition, in a form that lets the planner start from the member's grants or from the row. */
export function holds(viewer: Viewer, level: Level, scopeColumn: string = "rights.scopeId"): RawBuilder<SqlBool> {
	if (viewer.role === "admin") {
		return sql`true`
	}

	return sql`exists (
		select from (select folder_id as held_id from folder_grants where principal_id = any(${viewer.principalIds}) and rank >= ${sql.lit(rankOf(level))}) held
		where held_id = ${sql.ref(scopeColumn)}
	)`
}

/** Whether a folder or any of its real ancestors is deleted. */
export function underDeletion(lineageColumn: string = "place.lineage"): RawBuilder<SqlBool> {
	return sql`exists (
		select from items above where above.id = any(${sql.ref(lineageColumn)}) and above.kind = 'folder' and above.deleted_at is not null ${plannerFence}
	)`
}

export const isLive = sql<SqlBool>`(item.deleted_at is null and not ${underDeletion()})`

/** The organisation's items, with no check of rights. Start from `visibleItems` wherever a member will see the result. */
export function itemsOf(db: Db, orgId: string, only?: ItemId): ItemQuery {
	// Apart from the other conditions, or a planner with stale statistics finds one item by reading all of the organisation's.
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

/** The one access check: the items that the caller may view. Everyone may list the root. */
export function visibleItems({ db, caller }: Reader, { inTrash = false, only }: { inTrash?: boolean; only?: ItemId } = {}): ItemQuery {
	const query = itemsOf(db, caller.orgId, only)
		.where(sql<SqlBool>`(item.built_in = 'root' or ${holds(caller, "view")})`)
		.where(isNoHiddenCard(caller))

	return inTrash ? query : query.where(isLive)
}

/**
 * The same check for the children of a live folder, with their ranks. Nearly every file has its folder's rights, which are worked out
 * once. `among` says which items to look at.
 */
export function visibleChildren(
	{ db, caller }: Reader,
	folderId: string,
	among: RawBuilder<SqlBool>
): SelectQueryBuilder<ItemTables, "item" | "place", { rank: number }> {
	const rankBy = (id: unknown): RawBuilder<number> => rankOn(caller, sql`(select scope_id from folders where id = ${id})`)
	const rank = sql<number>`case when item.rights_folder_id = ${folderId} then ${rankBy(folderId)} else ${rankBy(sql`item.rights_folder_id`)} end`

	return db
		.selectFrom("items as item")
		.innerJoin("folders as place", join => join.on("place.id", "=", folderId).on("place.orgId", "=", caller.orgId))
		.select(rank.as("rank"))
		.where(among)
		.where("item.deletedAt", "is", null)
		.where(rank, ">=", sql.lit(rankOf("view")))
		.where(isNoHiddenCard(caller))
}

/** What a member cannot view does not exist for them. What they can view but not do is forbidden. */
export function demand<Found extends { rank: number }>(found: Found | undefined, level: Level): Found {
	if (!found) {
		throw new ApiError("not_found")
	}

	if (level !== "view" && found.rank < rankOf(level)) {
		throw new ApiError("forbidden")
	}

	return found
}
