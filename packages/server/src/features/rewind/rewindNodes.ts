import type { ItemKind } from "@bcs/shared/api/files"
import { compact, groupBy } from "es-toolkit"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { rankIn } from "@/core/access/accessRule"
import { isBeingPurged } from "@/features/trash/trash.queries"
import { plannerFence } from "@/platform/database/plannerFence"
import { inBatches } from "./inBatches"
import { judgeHistory, type Change, type ItemState, type Judgement } from "./judgeHistory"
import { withinReach, type AppliedRewind, type Reach } from "./reach"

/** The id of the rewind that wrote a `change`, or null. A rewind holds the exclusive lock, so its changes are an unbroken run. */
export const rewindOfChange = sql<string | null>`(
	select id from rewinds where org_id = change.org_id and applied_at = change.at and change.id between first_change_id and last_change_id
)`

/** Whether a `change` happened in one of these folders, or took its item out of one. */
export function touchesFolders(ids: string[]): RawBuilder<SqlBool> {
	return sql`(after_parent_id = any(${ids}) or (before_parent_id <> after_parent_id and before_parent_id = any(${ids})))`
}

/** An item as it is today, with what the journal says about it. */
export type RewindNode = ItemState & {
	id: string
	kind: ItemKind
	builtIn: boolean
	voucher: boolean
	purged: boolean
	rank: number
	scopeId: string
	markId: string | null
	/** A folder's ancestors, so that one query can fetch them all. */
	lineage: string[] | null
	history: Judgement
}

export type RewindNodes = Map<string, RewindNode>

/** The journal as one rewind reads it. */
export type Journal = { reader: Reader; reach: Reach; rewinds: AppliedRewind[] }

const versionWithId = (id: RawBuilder<unknown>): RawBuilder<unknown> =>
	sql`(select json_build_object('id', id, 'number', number, 'sha256', sha256) from file_versions where id = ${id})`

// The planner fences keep these as lookups by key: statistics are most stale just after the burst that is to be rewound.
async function selectItems(
	{ reader, rewinds }: Journal,
	ids: string[]
): Promise<(Omit<RewindNode, "history"> & { rewindIds: string[] })[]> {
	const { rows } = await sql<Omit<RewindNode, "history"> & { rewindIds: string[] }>`
		select item.id, item.kind, item.name, item.parent_id, item.rights_from_id, rights.scope_id, rights.mark_id, ${rankIn(reader.caller)} as rank,
			case item.kind when 'folder' then rights.lineage end as lineage, ${versionWithId(sql`item.current_version_id`)} as version,
			item.built_in is not null as built_in, item.voucher_id is not null as voucher, item.deleted_at is not null as deleted,
			item.purged_at is not null or ${isBeingPurged(sql`item.id`)} as purged,
			array(
				select rewind_id from (select * from rewind_items where item_id = item.id ${plannerFence}) judged
				where taken_back and rewind_id = any(${rewinds.map(rewind => rewind.id)})
			) as rewind_ids
		from unnest(${ids}::uuid[]) wanted(id)
		cross join lateral (select * from items where id = wanted.id ${plannerFence}) item
		cross join lateral (select id, scope_id, mark_id, lineage from folders where id = item.rights_folder_id ${plannerFence}) rights`.execute(
		reader.db
	)

	return rows
}

/** The latest first. An item that was rewound before has all of its changes read, since that rewind may have reached further back. */
async function selectChanges(
	{ reader, reach }: Journal,
	items: { id: string; rewindIds: string[] }[]
): Promise<(Change & { itemId: string })[]> {
	const { rows } = await sql<Change & { itemId: string }>`
		select item_id, change.id, at, user_id, device_id, before_deleted is null as made,
			before_name as name, before_parent_id as parent_id, before_rights_from_id as rights_from_id, before_deleted as deleted,
			case when before_version_id <> after_version_id then ${versionWithId(sql`before_version_id`)} end as version,
			(before_version_id <> after_version_id) is true as content_changed, (before_name <> after_name) is true as name_changed,
			(before_parent_id <> after_parent_id) is true as place_changed, (before_deleted <> after_deleted) is true as deletion_changed
		from unnest(${items.map(item => item.id)}::uuid[], ${items.map(item => item.rewindIds.length > 0)}::boolean[]) wanted(id, rewound)
		cross join lateral (select * from changes where item_id = wanted.id ${plannerFence}) change
		where wanted.rewound or ${withinReach(reach)}
		order by change.id desc`.execute(reader.db)

	return rows
}

async function selectNodes(journal: Journal, ids: string[]): Promise<RewindNode[]> {
	const items = await selectItems(journal, ids)
	const changes = groupBy(await selectChanges(journal, items), change => change.itemId)

	return items.map(item => {
		const rewinds = item.rewindIds.length > 0 ? journal.rewinds.filter(({ id }) => item.rewindIds.includes(id)) : []

		return Object.assign(item, { history: judgeHistory(journal.reach, item, changes[item.id] ?? [], rewinds) })
	})
}

/** Adds these items to the map, with every folder that they lie in or take rights from, now or earlier. */
export async function loadNodes(journal: Journal, nodes: RewindNodes, ids: string[]): Promise<void> {
	const above = new Set<string | null | undefined>()

	await inBatches(ids, async batch => {
		const missing = batch.filter(id => !nodes.has(id))

		for (const node of missing.length > 0 ? await selectNodes(journal, missing) : []) {
			const { target, firstOwn, renaming, firstParentId } = node.history
			const places = [node, target, firstOwn, renaming].flatMap(place => [place?.parentId, place?.rightsFromId])

			nodes.set(node.id, node)

			for (const id of [...(node.lineage ?? []), firstParentId, ...places]) {
				above.add(id)
			}
		}
	})

	if (above.size > 0) {
		await loadNodes(journal, nodes, compact([...above]))
	}
}

/** A node and those above it, by whichever link is given. It ends early, with `loops`, where the links run in a circle. */
export function chainFrom(
	nodes: RewindNodes,
	id: string | null,
	next: (node: RewindNode) => string | null
): { chain: RewindNode[]; loops: boolean } {
	const chain: RewindNode[] = []

	for (let node = nodes.get(id ?? ""); node; node = nodes.get(next(node) ?? "")) {
		if (chain.includes(node)) {
			return { chain, loops: true }
		}

		chain.push(node)
	}

	return { chain, loops: false }
}
