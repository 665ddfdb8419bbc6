import type { AlertKind } from "@bcs/shared/api/alerts"
import { ALERT_WINDOW_MINUTES } from "@bcs/shared/rules/alerts"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { rewindOfChange } from "@/features/rewind/rewindNodes"
import { nearestDeletedFolder } from "@/features/trash/trash.queries"
import type { Db } from "@/platform/database/db"
import { plannerFence } from "@/platform/database/plannerFence"

/** One device's changes, or its downloads. */
export type Source = { orgId: string; deviceId: string; kind: AlertKind }

export const alertWindow = sql`${sql.lit(ALERT_WINDOW_MINUTES)} * interval '1 minute'`

// A backlog is read a few seconds at a time, so that it is judged as it would have been at the time.
const slice = sql`interval '5 seconds'`

/**
 * Whether a `change` to a live item is the device's own doing: not a rewind, a restored version, or a restore out of a deleted folder,
 * which is the one move that leaves an item with another folder's rights.
 */
export const isOwnChange = sql<SqlBool>`(
	not change.before_deleted and ${rewindOfChange} is null
	and not (change.before_parent_id <> change.after_parent_id and change.after_rights_from_id is not null)
	and (change.before_version_id is not distinct from change.after_version_id
		or (select restored_from is null from file_versions where id = change.after_version_id) is not false)
)`

const changedFiles = sql`
	select file.* from taken, lateral (select * from changes change where id = taken.source_id and ${isOwnChange} ${plannerFence}) change, lateral (
		select change.item_id as id, change.before_parent_id as folder_id, before_version_id <> after_version_id as overwritten,
			before_name <> after_name as renamed, before_parent_id <> after_parent_id as moved, after_deleted as deleted, change.at
		where change.after_version_id is not null
		union all
		select inside.id, place.id, false, false, false, true, change.at
		from (select id, lineage from folders where lineage @> array[change.item_id] ${plannerFence}) place,
			lateral (select id from items where parent_id = place.id and kind = 'file' and deleted_at is null ${plannerFence}) inside
		where change.after_version_id is null and change.after_deleted and ${nearestDeletedFolder} = change.item_id
	) file
	where (
		select made.device_id = change.device_id and made.at > change.at - ${alertWindow}
		from (select id, device_id, at from changes where item_id = file.id ${plannerFence}) made order by made.id limit 1
	) is not true`

const downloadedFiles = sql`
	select file.id, file.parent_id, false, false, false, false, taken.at from taken,
		lateral (select id, parent_id from items where id = (select target_id::uuid from audit_entries where id = taken.source_id) ${plannerFence}) file`

export function isFrom({ deviceId, kind }: Source): RawBuilder<SqlBool> {
	return sql`device_id = ${deviceId} and kind = ${kind}`
}

/** The time of the oldest unread activity, up to `until`. */
export async function oldestUnread(db: Db, source: Source, until: string): Promise<string | undefined> {
	const { rows } = await sql<{ at: string }>`
		select at from unread_activity where ${isFrom(source)} and at <= ${until} order by at limit 1`.execute(db)

	return rows[0]?.at
}

/** Turns the unread activity from `at` on into recent files, and forgets those that have left the window. Tells whether any counts. */
export async function readActivity(db: Db, source: Source, at: string): Promise<boolean> {
	const { numAffectedRows } = await sql`
		with taken as (delete from unread_activity where ${isFrom(source)} and at < ${at}::timestamptz + ${slice} returning source_id, at),
			forgotten as (delete from recent_files where ${isFrom(source)} and at < ${at}::timestamptz - ${alertWindow})
		insert into recent_files (device_id, kind, file_id, folder_id, overwritten, renamed, moved, deleted, at)
		select ${source.deviceId}::uuid, ${source.kind}, * from (${source.kind === "mass_change" ? changedFiles : downloadedFiles}) file`.execute(
		db
	)

	return Boolean(numAffectedRows)
}
