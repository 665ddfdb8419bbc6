import type { TrashFilter } from "@bcs/shared/api/trash"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { compact } from "es-toolkit"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { holds, type Reader } from "@/core/access/access"
import { idRows, mayBeVisible } from "@/core/tree/candidates"
import { mayContain } from "@/core/tree/itemNames"
import { beyond } from "@/platform/database/paging"
import { decidingDeletion, nearestDeletedFolder } from "./trash.queries"

/** A place in the trash's order. */
export type Position = { deletedAt: string; id: string }

export type Stretch = { filter: TrashFilter; after: Position | undefined; count: number }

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

/** Candidates that were themselves deleted, the latest first: among those that `folders` decide for, or else in the whole organisation. */
export async function findDeleted(reader: Reader, folders: string[] | undefined, { filter, after, count }: Stretch): Promise<Position[]> {
	const latest = sql`order by deleted_at desc, id desc limit ${count}`
	const wanted = sql`${isInTrash} and ${deletedAsAsked(filter, "item")} and ${isAfter(after, "item")} and ${filter.q ? mayContain(filter.q) : sql`true`}`
	const among = (part: RawBuilder<unknown>): RawBuilder<Position> =>
		sql`select id, deleted_at from items item where ${part} and ${wanted} ${latest}`

	const query = folders
		? sql<Position>`select item.* from ${idRows(folders)} folder, lateral (${among(sql`rights_folder_id = folder`)}) item ${latest}`
		: among(sql`org_id = ${reader.caller.orgId} and ${mayBeVisible(reader)}`)

	return (await query.execute(reader.db)).rows
}

/** Candidates that went to the trash inside a folder, and may have `q` in their names. Each bears that folder's time. */
export async function findInsideDeleted({ db, caller }: Reader, q: string, { filter, after, count }: Stretch): Promise<Position[]> {
	// The deletions of each instant are read together, and no further back than the page needs.
	// Where the member cannot view a folder, only its subfolders can have grants that let them in.
	const { rows } = await sql<Position>`
		select item.id, deletion.deleted_at
		from (
			select deleted_at, array_agg(id) as ids from items deletion
			where org_id = ${caller.orgId} and kind = 'folder' and ${isInTrash} and ${deletedAsAsked(filter, "deletion")}
				and ${after ? sql`deleted_at <= ${after.deletedAt}` : sql`true`}
			group by deleted_at order by deleted_at desc offset 0
		) deletion,
		lateral (
			select item.id from (
				select id, case when (${holds(caller, "view", "place.scopeId")}) is true then '{file,folder}' else '{folder}' end::text[] as kinds
				from unnest(deletion.ids) top, lateral (select * from folders where lineage @> array[top] offset 0) place
				where place.id = top or ${nearestDeletedFolder} = top offset 0
			) folder,
			lateral (select id from items where parent_id = folder.id and kind = any(folder.kinds) and ${mayContain(q)} offset 0) item
			where ${isAfter(after, "deletion", "item")} order by item.id desc limit ${count}
		) item
		limit ${count}`.execute(db)

	return rows
}

/** Those of these items that are in the trash, alone or inside a folder. */
export async function findDeletedAmong({ db }: Reader, ids: string[], { filter, after, count }: Stretch): Promise<Position[]> {
	const { rows } = await sql<Position>`
		select item.id, deletion.deleted_at from ${idRows(ids)} wanted,
			lateral (select id, parent_id, deleted_at from items where id = wanted offset 0) item,
			lateral (select lineage from folders where id = item.parent_id offset 0) place,
			lateral (select deleted_at, deleted_by from items where id = ${decidingDeletion} offset 0) deletion
		where ${deletedAsAsked(filter, "deletion")} and ${isAfter(after, "deletion", "item")}
		order by deletion.deleted_at desc, item.id desc limit ${count}`.execute(db)

	return rows
}
