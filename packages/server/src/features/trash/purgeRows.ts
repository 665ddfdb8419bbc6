import { sql } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import type { TreeChange } from "@/core/tree/changeTree"
import type { Actor } from "@/platform/context"
import { plannerFence } from "@/platform/database/plannerFence"
import { isCoveredByAlert } from "./coveredByAlert"
import { holdsVoucher, isBeingPurged, nearestDeletedFolder } from "./trash.queries"
import { cardName } from "./trashedCards"

/** How many rows are removed in one transaction, which holds the organisation's tree lock. */
export const PURGE_BATCH = 500

type Purge = TreeChange<Actor>
type DueItem = { id: string; deletedBy: string }

/** The deletions whose time has run out, and retained folders whose last voucher was taken out. An open alert keeps what it covers. */
export function dueDeletions(now: Date): ReturnType<typeof sql> {
	return sql`(
		select id, org_id from items item
		where deleted_at is not null and purged_at is null and voucher_id is null
			and (purge_at <= ${now} or (purge_at is null and not ${holdsVoucher(sql`item.id`)})) and not ${isCoveredByAlert}
	)`
}

/** Each folder marked for purging and its subfolders, except those deleted separately, which have purge dates of their own. */
function markedFolders(orgId: string): ReturnType<typeof sql> {
	return sql`(
		select place.id, mark.item_id as mark_id from purges mark,
			lateral (select id, lineage from folders where lineage @> array[mark.item_id] ${plannerFence}) place
		where mark.org_id = ${orgId} and ${nearestDeletedFolder} = mark.item_id
	)`
}

export async function markDue({ db, caller, now }: Purge): Promise<void> {
	await sql`
		insert into purges (item_id, org_id)
		select id, org_id from ${dueDeletions(now())} due where org_id = ${caller.orgId} and not ${isBeingPurged(sql`due.id`)}
		limit ${PURGE_BATCH}`.execute(db)
}

/** The row stays as a tombstone, so that a rewind can say what was purged and a folder's grants still apply to items restored out of it. */
async function leaveTombstones({ db, now }: Purge, due: DueItem[]): Promise<void> {
	await sql`
		update items set purged_at = ${now()}, deleted_at = coalesce(deleted_at, ${now()}), deleted_by = due."deletedBy",
			current_version_id = null, size = 0
		from json_to_recordset(${JSON.stringify(due)}) as due(id uuid, "deletedBy" uuid) where items.id = due.id`.execute(db)
}

async function removeFiles(purge: Purge, files: DueItem[]): Promise<void> {
	const ids = files.map(file => file.id)

	await leaveTombstones(purge, files)

	await sql`
		with versions as (delete from file_versions where file_id = any(${ids}) returning id, object_key),
			pages as (delete from previews where version_id in (select id from versions) returning object_key),
			pointers as (delete from shares where file_id = any(${ids})),
			links as (delete from card_links where file_id = any(${ids}))
		insert into purged_objects (org_id, object_key)
		select ${purge.caller.orgId}::uuid, object_key from (select object_key from versions union select object_key from pages) freed
		where not exists (select from file_versions kept where kept.object_key = freed.object_key and kept.file_id <> all(${ids}))
		on conflict do nothing`.execute(purge.db)
}

/** Folders go last, and only those with no voucher below. The others stay in the trash with no date. */
async function finishPurges(purge: Purge): Promise<number> {
	const { db, caller } = purge

	const { rows: folders } = await sql<DueItem>`
		select folder.id, (select deleted_by from items where id = folder.mark_id)
		from ${markedFolders(caller.orgId)} folder where not ${holdsVoucher(sql`folder.id`)}`.execute(db)

	await leaveTombstones(purge, folders)

	const { rows: finished } = await sql<{ id: string; kind: string; name: string; files: number; retained: boolean }>`
		with mark as (delete from purges where org_id = ${caller.orgId} returning item_id, file_count)
		update items set purge_at = null from mark where id = mark.item_id
		returning id, kind, name, mark.file_count as files, purged_at is null as retained`.execute(db)

	for (const { id, kind, ...detail } of finished) {
		await recordAudit(purge, "purge", { type: kind, id }, detail)
	}

	return finished.length
}

/** Removes one batch of what is marked, and tells whether there was any. */
export async function removeMarked(purge: Purge): Promise<boolean> {
	const { db, caller } = purge

	const { rows: files } = await sql<DueItem>`
		with due as (
			select item_id as id, item_id as mark_id from purges
			where org_id = ${caller.orgId} and (select kind = 'file' and purged_at is null from items where id = item_id)
			union all
			select file.id, folder.mark_id from ${markedFolders(caller.orgId)} folder, lateral (
				select id from items where parent_id = folder.id and kind = 'file' and deleted_at is null and voucher_id is null limit ${PURGE_BATCH}
			) file
			limit ${PURGE_BATCH}
		), counted as (
			update purges set file_count = file_count + batch.files
			from (select mark_id, count(*) as files from due group by mark_id) batch where item_id = batch.mark_id
		)
		select id, (select deleted_by from items where id = mark_id) from due`.execute(db)

	await removeFiles(purge, files)

	return files.length === PURGE_BATCH || (await finishPurges(purge)) > 0
}

export async function removeExpiredCards(purge: Purge): Promise<boolean> {
	const { db, caller, now } = purge

	const { rows: cards } = await sql<{ id: string; name: string; imageFileId: string | null; deletedBy: string }>`
		delete from cards card where id in (
			select id from cards where org_id = ${caller.orgId} and deleted_at is not null and purge_at <= ${now()} limit ${PURGE_BATCH}
		)
		returning id, ${cardName} as name, image_file_id, deleted_by`.execute(db)

	await removeFiles(
		purge,
		cards.flatMap(({ imageFileId, deletedBy }) => (imageFileId ? { id: imageFileId, deletedBy } : []))
	)

	for (const { id, name } of cards) {
		await recordAudit(purge, "purge", { type: "card", id }, { name })
	}

	return cards.length > 0
}
