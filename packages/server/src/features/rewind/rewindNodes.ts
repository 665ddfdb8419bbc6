import type { ItemKind } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { MAX_REWIND_ITEMS } from "@bcs/shared/rules/restoration"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { rankIn } from "@/core/access/accessRule"
import { isBeingPurged } from "@/features/trash/trash.queries"
import { plannerFence } from "@/platform/database/plannerFence"

/** Which rows of the journal, named `change`, a rewind looks at, and of those, which it takes back and which it must keep. */
export type JournalRange = Record<"seen" | "takenBack" | "kept", RawBuilder<SqlBool>>

/** The id of the rewind that wrote a `change`, or null. A rewind holds the exclusive lock, so its changes are an unbroken run. */
export const rewindOfChange = sql<string | null>`(
	select id from rewinds where org_id = change.org_id and applied_at = change.at and change.id between first_change_id and last_change_id
)`

/** Whether a `change` happened in one of these folders, or took its item out of one. */
export function touchesFolders(ids: string[]): RawBuilder<SqlBool> {
	return sql`(after_parent_id = any(${ids}) or (before_parent_id <> after_parent_id and before_parent_id = any(${ids})))`
}

export type Place = { parentId: string | null; rightsFromId: string | null }

/** An item before the first change that is taken back. One that did not exist yet counts as deleted. */
export type Earlier = Place & { changeId: number; name: string; deleted: boolean; versionId: string | null; versionNumber: number | null }

/** An item as it is today, with what the journal says about it. */
export type RewindNode = Place & {
	id: string
	kind: ItemKind
	name: string
	builtIn: boolean
	voucher: boolean
	deleted: boolean
	purged: boolean
	rank: number
	scopeId: string
	/** A folder's ancestors, so that one query can fetch them all. */
	lineage: string[] | null
	earlier: Earlier | null
	contentDiffers: boolean
	/** Its folder when the range begins, whoever moved it since. */
	firstParentId: string | null
	/** Each 0 where the range has none. */
	lastChangeId: number
	lastKeptChangeId: number
}

export type RewindNodes = Map<string, RewindNode>

// The planner fences keep these as lookups by key: statistics are most stale just after the burst that is to be rewound.
async function selectNodes({ db, caller }: Reader, range: JournalRange, ids: string[]): Promise<RewindNode[]> {
	const { rows } = await sql<RewindNode>`
		select item.id, item.kind, item.name, item.parent_id, item.rights_from_id, rights.scope_id, ${rankIn(caller)} as rank,
			case item.kind when 'folder' then rights.lineage end as lineage,
			item.built_in is not null as built_in, item.voucher_id is not null as voucher, item.deleted_at is not null as deleted,
			item.purged_at is not null or ${isBeingPurged(sql`item.id`)} as purged,
			coalesce(history.first_parent_id, item.parent_id) as first_parent_id,
			coalesce(history.last_id, 0) as last_change_id, coalesce(history.last_kept_id, 0) as last_kept_change_id,
			coalesce(old.sha256 <> (select sha256 from file_versions where id = item.current_version_id), false) as content_differs,
			case when first.id is not null then json_build_object(
				'changeId', first.id, 'name', coalesce(first.before_name, item.name), 'deleted', coalesce(first.before_deleted, true),
				'parentId', first.before_parent_id, 'rightsFromId', first.before_rights_from_id, 'versionId', old.id, 'versionNumber', old.number
			) end as earlier
		from unnest(${ids}::uuid[]) wanted(id)
		cross join lateral (select * from items where id = wanted.id ${plannerFence}) item
		cross join lateral (select id, scope_id, lineage from folders where id = item.rights_folder_id ${plannerFence}) rights
		cross join lateral (
			select min(id) filter (where ${range.takenBack}) as first_id, max(id) filter (where ${range.kept}) as last_kept_id,
				max(id) as last_id, (array_agg(before_parent_id order by id))[1] as first_parent_id
			from (select * from changes where item_id = item.id ${plannerFence}) change where ${range.seen}
		) history
		left join lateral (select * from changes where id = history.first_id ${plannerFence}) first on true
		left join lateral (select id, number, sha256 from file_versions where id = first.before_version_id ${plannerFence}) old on true`.execute(db)

	return rows
}

/** Adds these items to the map, with every folder that they lie in or take rights from, now or earlier. */
export async function loadNodes(
	reader: Reader,
	range: JournalRange,
	nodes: RewindNodes,
	ids: (string | null | undefined)[]
): Promise<void> {
	const missing = [...new Set(ids)].filter((id): id is string => typeof id === "string" && !nodes.has(id))

	if (missing.length === 0) {
		return
	}

	const found = await selectNodes(reader, range, missing)

	for (const node of found) {
		nodes.set(node.id, node)
	}

	const above = found.flatMap(node => [
		...(node.lineage ?? []),
		node.parentId,
		node.rightsFromId,
		node.firstParentId,
		node.earlier?.parentId,
		node.earlier?.rightsFromId
	])

	await loadNodes(reader, range, nodes, above)
}

/** The ids that a query gives, which must be few enough for one transaction. */
export async function boundedIds({ db }: Reader, query: RawBuilder<unknown>): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`select id from (${query}) found limit ${MAX_REWIND_ITEMS + 1}`.execute(db)

	if (rows.length > MAX_REWIND_ITEMS) {
		throw new ApiError("rewind_too_large")
	}

	return rows.map(row => row.id)
}

/** The folders that have been inside a folder at any time in the range, itself included. */
export async function foldersEverInside({ db, caller }: Reader, folderId: string, seen: RawBuilder<SqlBool>): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		with recursive moved as materialized (
			select change.item_id, (select lineage from folders where id = change.before_parent_id) from changes change
			where change.org_id = ${caller.orgId} and ${seen} and change.after_version_id is null and change.before_parent_id <> change.after_parent_id
		), tops as (
			select ${folderId}::uuid as id
			union
			select moved.item_id from tops join moved on tops.id = any(moved.lineage)
		)
		select id from folders where lineage && array(select id from tops)`.execute(db)

	return rows.map(row => row.id)
}

/** Below these folders, whatever could keep one of them from being moved or trashed: folders, vouchers and colleagues' work. */
export function obstaclesBelow(reader: Reader, range: JournalRange, folderIds: string[]): Promise<string[]> {
	const below = sql`select id from folders where lineage && ${folderIds}::uuid[]`

	return boundedIds(
		reader,
		sql`
			${below}
			union
			select voucher.id from (${below}) below, lateral (select id from items where parent_id = below.id and voucher_id is not null ${plannerFence}) voucher
			union
			select item_id from (${below}) below, lateral (
				select item_id from changes change where after_parent_id = below.id and ${range.seen} and ${range.kept} ${plannerFence}
			) kept`
	)
}
