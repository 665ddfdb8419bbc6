import { instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import type { Burst } from "@bcs/shared/api/rewind"
import { BURST_GAP_SECONDS, MAX_REWIND_ITEMS } from "@bcs/shared/rules/restoration"
import { rankOf } from "@bcs/shared/rules/rights"
import { sql } from "kysely"
import { z } from "zod"
import { requireItem } from "@/features/files/items.queries"
import { holds, type Reader } from "@/features/rights/access"
import { beyond, readCursor, toPage } from "@/platform/database/paging"
import { rewindOfChange, touchesFolders } from "./rewindNodes"

// Room for the largest rewind with several changes to each item. Older moments are reached by their date.
const CHANGES_ON_TIMELINE = 4 * MAX_REWIND_ITEMS

/** A folder's changes in bursts, the latest first. Without manage, only the caller's own. */
export async function listActivity(reader: Reader, folderId: string, { cursor, limit }: PageQuery): Promise<Page<Burst>> {
	const { db, caller } = reader
	const folder = await requireItem(reader, "folder", folderId, "edit")
	const position = readCursor(cursor, z.tuple([instant, z.int()]))

	const { rows: inside } = await sql<{ id: string }>`
		select id from folders rights where lineage @> array[${folderId}::uuid] and ${holds(caller, "view")}`.execute(db)

	const ids = inside.map(row => row.id)

	const { rows } = await sql<Burst>`
		with recent as (
			select change.id, change.item_id, change.user_id, change.device_id, change.at, before_deleted, after_deleted,
				before_version_id <> after_version_id as overwritten, before_name <> after_name as renamed, before_parent_id <> after_parent_id as moved,
				${rewindOfChange} as rewind_id
			from changes change
			where change.org_id = ${caller.orgId} and change.user_id ${folder.rank < rankOf("manage") ? sql`= ${caller.userId}` : sql`is not null`}
				and ${touchesFolders(ids)}
				and exists (
					select from items item join folders rights on rights.id = item.rights_folder_id
					where item.id = change.item_id and item.built_in is null and ${holds(caller, "view")} offset 0
				)
			order by change.at desc limit ${CHANGES_ON_TIMELINE}
		), paced as (
			select *, coalesce(
				at - lag(at) over device > ${BURST_GAP_SECONDS} * interval '1 second' or rewind_id is distinct from lag(rewind_id) over device, true
			) as opens
			from recent window device as (partition by user_id, device_id order by at, id)
		), bursts as (
			select user_id, device_id, rewind_id, min(id) as first_id, min(at) as started_at, max(at) as ended_at, count(distinct item_id) as item_count,
				json_build_object(
					'added', count(*) filter (where before_deleted is null),
					'overwritten', count(distinct item_id) filter (where overwritten),
					'renamed', count(distinct item_id) filter (where renamed),
					'moved', count(distinct item_id) filter (where moved),
					'deleted', count(distinct item_id) filter (where after_deleted and not before_deleted),
					'restored', count(distinct item_id) filter (where before_deleted and not after_deleted)
				) as counts
			from (select *, count(*) filter (where opens) over (partition by user_id, device_id order by at, id) as number from paced) numbered
			group by user_id, device_id, rewind_id, number
		)
		select first_id::text as id, started_at, ended_at, started_at - interval '1 millisecond' as just_before, item_count, counts, rewind_id,
			(select json_build_object('id', id, 'displayName', display_name) from users where id = user_id) as user,
			(select json_build_object('id', id, 'name', name) from devices where id = device_id) as device,
			(select name from items where id = (select item_id from changes where id = first_id)) as sample_name
		from bursts where ${beyond(["startedAt", "firstId"], position, "desc")}
		order by started_at desc, first_id desc limit ${limit + 1}`.execute(db)

	return toPage(rows, limit, row => [row.startedAt, Number(row.id)])
}
