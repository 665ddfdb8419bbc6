import type { TrashFilter } from "@bcs/shared/api/trash"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { compact } from "es-toolkit"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { folderRow, holds } from "@/core/access/accessRule"
import { idRows, mayBeVisible } from "@/core/tree/candidates"
import { mayContain } from "@/core/tree/itemNames"
import { beyond } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { decidingDeletion, nearestDeletedFolder } from "./trash.queries"

/** A place in the trash's order. */
export type Position = { deletedAt: string; id: string }

export type TrashRange = { filter: TrashFilter; after: Position | undefined; count: number }

export const isInTrash = sql<SqlBool>`deleted_at is not null and purged_at is null`

/** The filter's conditions on who deleted the row named `deletion`, and when. */
export function deletedAsAsked({ deletedBy, dateFrom, dateTo }: TrashFilter, deletion: string): RawBuilder<SqlBool> {
	const deletedAt = sql.ref(`${deletion}.deletedAt`)

	const conditions = compact([
		sql`true`,
		deletedBy && sql`${sql.ref(`${deletion}.deletedBy`)} = ${deletedBy}`,
		dateFrom && sql`${deletedAt} >= ${startOfJapanDay(dateFrom)}`,
		dateTo && sql`${deletedAt} < ${endOfJapanDay(dateTo)}`
	])

	return sql`(${sql.join(conditions, sql` and `)})`
}

export function isAfter(position: Position | undefined, deletion: string, item: string = deletion): RawBuilder<SqlBool> {
	return beyond([`${deletion}.deletedAt`, `${item}.id`], position && [position.deletedAt, position.id], "desc")
}

/** Candidates deleted directly, the latest first: those that take their rights from `folders`, or else the whole organisation's. */
export async function findDeleted(
	reader: Reader,
	folders: string[] | undefined,
	{ filter, after, count }: TrashRange
): Promise<Position[]> {
	const latest = sql`order by deleted_at desc, id desc limit ${count}`
	const wanted = sql`${isInTrash} and ${deletedAsAsked(filter, "item")} and ${isAfter(after, "item")} and ${filter.q ? mayContain(filter.q) : sql`true`}`
	const among = (part: RawBuilder<unknown>): RawBuilder<Position> =>
		sql`select id, deleted_at from items item where ${part} and ${wanted} ${latest}`

	const query = folders
		? sql<Position>`select item.* from ${idRows(folders)} folder, lateral (${among(sql`rights_folder_id = folder`)}) item ${latest}`
		: among(sql`org_id = ${reader.caller.orgId} and ${mayBeVisible(reader)}`)

	return (await query.execute(reader.db)).rows
}

/** Candidates inside a deleted folder that may have `q` in their names. Each has that folder's time of deletion. */
export async function findInsideDeleted({ db, caller }: Reader, q: string, { filter, after, count }: TrashRange): Promise<Position[]> {
	// The deletions of each instant are read together, and no further back than the page needs.
	// Where the member cannot view a folder, only its subfolders can have grants that let them in.
	const { rows } = await sql<Position>`
		select item.id, deletion.deleted_at
		from (
			select deleted_at, array_agg(id) as ids from items deletion
			where org_id = ${caller.orgId} and kind = 'folder' and ${isInTrash} and ${deletedAsAsked(filter, "deletion")}
				and ${after ? sql`deleted_at <= ${after.deletedAt}` : sql`true`}
			group by deleted_at order by deleted_at desc ${plannerFence}
		) deletion,
		lateral (
			select item.id from (
				select id, case when (${holds(caller, "view", folderRow("place"))}) is true then '{file,folder}' else '{folder}' end::text[] as kinds
				from unnest(deletion.ids) top, lateral (select * from folders where lineage @> array[top] ${plannerFence}) place
				where place.id = top or ${nearestDeletedFolder} = top ${plannerFence}
			) folder,
			lateral (select id from items where parent_id = folder.id and kind = any(folder.kinds) and ${mayContain(q)} ${plannerFence}) item
			where ${isAfter(after, "deletion", "item")} order by item.id desc limit ${count}
		) item
		limit ${count}`.execute(db)

	return rows
}

/** Those of these items that are in the trash, alone or inside a folder. */
export async function findDeletedAmong({ db }: Reader, ids: string[], { filter, after, count }: TrashRange): Promise<Position[]> {
	const { rows } = await sql<Position>`
		select item.id, deletion.deleted_at from ${idRows(ids)} wanted,
			lateral (select id, parent_id, deleted_at from items where id = wanted ${plannerFence}) item,
			lateral (select lineage from folders where id = item.parent_id ${plannerFence}) place,
			lateral (select deleted_at, deleted_by from items where id = ${decidingDeletion} ${plannerFence}) deletion
		where ${deletedAsAsked(filter, "deletion")} and ${isAfter(after, "deletion", "item")}
		order by deletion.deleted_at desc, item.id desc limit ${count}`.execute(db)

	return rows
}
