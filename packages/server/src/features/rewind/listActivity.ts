import { instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import type { Burst, RewindableDevice } from "@bcs/shared/api/rewind"
import { BURST_GAP_SECONDS, MAX_REWIND_ITEMS } from "@bcs/shared/rules/restoration"
import { rankOf } from "@bcs/shared/rules/rights"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { holds } from "@/core/access/accessRule"
import { idRows } from "@/core/tree/candidates"
import { requireItem } from "@/core/tree/items.queries"
import { beyond, readCursor, toPage } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { appliedRewinds, takenBackBy, type AppliedRewind } from "./reach"
import { rewindOfChange, touchesFolders } from "./rewindNodes"

// Room for the largest rewind with several changes to each item. Older moments are reached by their date.
const CHANGES_ON_TIMELINE = 4 * MAX_REWIND_ITEMS

// Bursts are marked as rewound by this many of the latest rewinds, each of which adds a condition to the query.
const REWINDS_ON_TIMELINE = 500

// The timeline first reads this many changes for each burst that it wants, and then eight times as many, until it has them.
const CHANGES_PER_BURST = 10
const WIDENING = 8

/** The condition on a timeline's changes, and a query for the times of roughly the latest `count`, used only to bound the scan. */
type Journal = { touches: RawBuilder<SqlBool>; latest: (count: number) => RawBuilder<unknown> }

async function journalOf({ db, caller }: Reader, folderId: string): Promise<Journal> {
	const isInside = sql`lineage @> array[${folderId}::uuid] and ${holds(caller, "view")}`

	// Nearly every change lies below the root, so its folders need no listing.
	if (folderId === caller.rootFolderId) {
		return {
			touches: sql`exists (select from folders rights where id in (after_parent_id, before_parent_id) and (${isInside}) is true ${plannerFence})`,
			latest: () => sql`select at from changes where org_id = ${caller.orgId}`
		}
	}

	const ids = (await sql<{ id: string }>`select id from folders rights where ${isInside}`.execute(db)).rows.map(row => row.id)

	return {
		touches: sql`(${touchesFolders(ids)} or (change.item_id = ${folderId} and before_deleted is not null))`,
		latest: count => sql`
			select at from ${idRows(ids)} folder, lateral (
				select at from changes where after_parent_id = folder order by at desc limit ${Math.ceil(count / Math.ceil(ids.length / 100))}
			) change`
	}
}

/** The rewinds that have not been undone, from a list with the latest first. */
function inForce(rewinds: AppliedRewind[]): AppliedRewind[] {
	const standing: AppliedRewind[] = []

	for (const rewind of rewinds) {
		if (!standing.some(later => later.undoesId === rewind.id)) {
			standing.push(rewind)
		}
	}

	return standing
}

/** Whether one of these rewinds took back a `change`. */
function wasRewound(rewinds: AppliedRewind[]): RawBuilder<SqlBool> {
	const cases = rewinds.map(
		rewind => sql`(
			${takenBackBy(rewind)} and exists (select from rewind_items where item_id = change.item_id and rewind_id = ${rewind.id} and taken_back ${plannerFence})
		)`
	)

	return sql`(${sql.join([sql`false`, ...cases], sql` or `)})`
}

/** Groups these changes into bursts. With `since`, it leaves out any burst that may have begun earlier and so be incomplete. */
async function burstsAmong(
	{ db, caller }: Reader,
	changes: RawBuilder<SqlBool>,
	rewinds: AppliedRewind[],
	since: string | undefined,
	{ cursor, limit }: PageQuery
): Promise<Burst[]> {
	const position = readCursor(cursor, z.tuple([instant, z.int()]))
	const edge = sql`${since ?? "-infinity"}::timestamptz`
	const gap = sql`${BURST_GAP_SECONDS} * interval '1 second'`
	const takers = rewinds
		.filter(({ undoesId, appliedAt }) => undoesId === null && appliedAt >= (since ?? ""))
		.slice(0, REWINDS_ON_TIMELINE)

	const { rows } = await sql<Burst>`
		with recent as (
			select change.id, change.item_id, change.user_id, change.device_id, change.at, before_deleted, after_deleted,
				before_version_id <> after_version_id as overwritten, before_name <> after_name as renamed, before_parent_id <> after_parent_id as moved,
				${rewindOfChange} as rewind_id, ${wasRewound(takers)} as rewound
			from changes change
			where change.org_id = ${caller.orgId} and change.at >= ${edge} and ${changes}
				and exists (
					select from items item join folders rights on rights.id = item.rights_folder_id
					where item.id = change.item_id and item.built_in is null and ${holds(caller, "view")} ${plannerFence}
				)
			order by change.at desc limit ${CHANGES_ON_TIMELINE}
		), paced as (
			select *, coalesce(
				at - lag(at) over device > ${gap} or rewind_id is distinct from lag(rewind_id) over device, true
			) as opens
			from recent window device as (partition by user_id, device_id order by at, id)
		), bursts as (
			select user_id, device_id, rewind_id, min(id) as first_id, min(at) as started_at, max(at) as ended_at, count(distinct item_id) as item_count,
				count(distinct item_id) filter (where rewound and rewind_id is null) as rewound_count,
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
			rewound_count, exists (select from rewinds where id = rewind_id and undoes_id is not null) as is_undo,
			rewind_id is not null and rewind_id <> all(${rewinds.map(rewind => rewind.id)}) as undone,
			(select json_build_object('id', id, 'displayName', display_name) from users where id = user_id) as user,
			(select json_build_object('id', id, 'name', name) from devices where id = device_id) as device,
			(select name from items where id = (select item_id from changes where id = first_id)) as sample_name
		from bursts where started_at > ${edge} + ${gap} and ${beyond(["startedAt", "firstId"], position, "desc")}
		order by started_at desc, first_id desc limit ${limit + 1}`.execute(db)

	return rows
}

/** A folder's changes in bursts, the latest first. Without manage, only the caller's own. */
export async function listActivity(reader: Reader, folderId: string, page: PageQuery): Promise<Page<Burst>> {
	const { db, caller } = reader
	const folder = await requireItem(reader, "folder", folderId, "edit")
	const { touches, latest } = await journalOf(reader, folderId)
	const changes = sql<SqlBool>`change.user_id ${folder.rank < rankOf("manage") ? sql`= ${caller.userId}` : sql`is not null`} and ${touches}`
	const rewinds = inForce(await appliedRewinds(reader))

	for (let count = (page.limit + 1) * CHANGES_PER_BURST; ; count *= WIDENING) {
		const edge = sql<{ at: string }>`${latest(count)} order by at desc offset ${count} limit 1`
		const since = count < CHANGES_ON_TIMELINE ? (await edge.execute(db)).rows[0]?.at : undefined
		const bursts = await burstsAmong(reader, changes, rewinds, since, page)

		if (since === undefined || bursts.length > page.limit) {
			return toPage(bursts, page.limit, burst => [burst.startedAt, Number(burst.id)])
		}
	}
}

/** The caller's own devices. A manager also gets those that have changed anything in the folder, which the timeline would name too. */
export async function listRewindableDevices(reader: Reader, folderId: string): Promise<RewindableDevice[]> {
	const { db, caller } = reader
	const folder = await requireItem(reader, "folder", folderId, "edit")
	const { touches } = await journalOf(reader, folderId)

	// An administrator can list every device anyway, which spares a reading of the whole journal.
	const others =
		caller.role === "admin"
			? sql`device.decided_at is not null`
			: sql`device.id in (select device_id from changes change where org_id = ${caller.orgId} and ${touches})`

	const { rows } = await sql<RewindableDevice>`
		select device.id, device.name, json_build_object('id', users.id, 'displayName', display_name) as user
		from devices device join users on users.id = device.user_id
		where device.org_id = ${caller.orgId} and (device.user_id = ${caller.userId} or ${folder.rank < rankOf("manage") ? sql`false` : others})
		order by display_name, users.id, device.name, device.id`.execute(db)

	return rows
}
