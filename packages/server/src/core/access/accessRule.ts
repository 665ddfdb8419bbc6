import { rankOf, type Level } from "@bcs/shared/rules/rights"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Viewer } from "@/platform/context"

/**
 * The folder that an item takes its rights from (`items.rights_folder_id`; for a folder, itself). `scopeId` is the folder whose grants
 * apply there, and `isUnmarked` whether it opens away from company networks. Give them where the query has them already, to save a lookup.
 */
export type RightsFolder = { id: RawBuilder<unknown>; scopeId?: RawBuilder<unknown>; isUnmarked?: RawBuilder<SqlBool> }

/** A row of `folders` that the query has under this alias. */
export function folderRow(alias: string): RightsFolder {
	return { id: sql.ref(`${alias}.id`), scopeId: sql.ref(`${alias}.scopeId`), isUnmarked: sql`${sql.ref(`${alias}.markId`)} is null` }
}

/** A folder, counting only grants on the folder itself. */
export function ownGrantsOf(idColumn: string): RightsFolder {
	return { id: sql.ref(idColumn), scopeId: sql.ref(idColumn) }
}

/** The first half of the one definition of access: the `from` and `where` of the ranks that a viewer holds in a folder. */
function heldRanks(
	viewer: Viewer,
	{ id, scopeId = sql`(select scope_id from folders scoped where scoped.id = ${id})` }: RightsFolder
): RawBuilder<unknown> {
	const [ranks, applies] =
		viewer.role === "admin"
			? [sql`select ${sql.lit(rankOf("manage"))} as held_rank`, sql`true`]
			: [
					sql`select folder_id as held_id, rank as held_rank from folder_grants where principal_id = any(${viewer.principalIds})`,
					sql`held_id = ${scopeId}`
				]

	return sql`from (${ranks}) held where ${applies}`
}

/**
 * The second half: a marked folder opens only on company networks, for administrators too. It stays outside the `exists` of `holds`,
 * which PostgreSQL could otherwise no longer hash.
 */
function isReachable(viewer: Viewer, { id, isUnmarked }: RightsFolder): RawBuilder<SqlBool> {
	if (!viewer.marksLocked) {
		return sql`true`
	}

	return (
		isUnmarked ??
		sql`not exists (select from folders marked where marked.org_id = ${viewer.orgId} and marked.id = ${id} and marked.mark_id is not null)`
	)
}

/** The rule as a column: the viewer's highest rank, or 0. */
export function rankIn(viewer: Viewer, folder: RightsFolder = folderRow("rights")): RawBuilder<number> {
	return sql`(select coalesce(max(held_rank), 0) ${heldRanks(viewer, folder)} and ${isReachable(viewer, folder)})`
}

/** The rule as a condition. */
export function holds(viewer: Viewer, level: Level, folder: RightsFolder = folderRow("rights")): RawBuilder<SqlBool> {
	return sql`(exists (select ${heldRanks(viewer, folder)} and held_rank >= ${sql.lit(rankOf(level))}) and ${isReachable(viewer, folder)})`
}
