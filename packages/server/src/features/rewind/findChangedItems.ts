import { ApiError } from "@bcs/shared/errors"
import { MAX_REWIND_ITEMS } from "@bcs/shared/rules/restoration"
import { sql, type RawBuilder } from "kysely"
import { plannerFence } from "@/platform/database/plannerFence"
import { inBatches } from "./inBatches"
import { takenBackBy, withinReach } from "./reach"
import { chainFrom, loadNodes, touchesFolders, type Journal, type RewindNode, type RewindNodes } from "./rewindNodes"

/** The ids that a query gives, in order. They must be few enough for one transaction. */
async function boundedIds({ reader }: Journal, query: RawBuilder<unknown>): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		select id from (select id from (${query}) found limit ${MAX_REWIND_ITEMS + 1}) bounded order by id`.execute(reader.db)

	if (rows.length > MAX_REWIND_ITEMS) {
		throw new ApiError("rewind_too_large")
	}

	return rows.map(row => row.id)
}

/** The folders that have been inside a folder at any time within reach, itself included. */
async function foldersEverInside({ reader, reach }: Journal, folderId: string): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		with recursive moved as materialized (
			select change.item_id, (select lineage from folders where id = change.before_parent_id) from changes change
			where change.org_id = ${reader.caller.orgId} and ${withinReach(reach)}
				and change.after_version_id is null and change.before_parent_id <> change.after_parent_id
		), tops as (
			select ${folderId}::uuid as id
			union
			select moved.item_id from tops join moved on tops.id = any(moved.lineage)
		)
		select id from folders where lineage && array(select id from tops)`.execute(reader.db)

	return rows.map(row => row.id)
}

async function changedInFolder(journal: Journal, nodes: RewindNodes, folderId: string): Promise<RewindNode[]> {
	const { moment, onlyUserId, onlyDeviceId } = journal.reach
	const { orgId } = journal.reader.caller
	const inside = await foldersEverInside(journal, folderId)

	const changed = await boundedIds(
		journal,
		sql`
			select distinct item_id as id from changes change
			where org_id = ${orgId} and ${takenBackBy(journal.reach)} and ${touchesFolders(inside)} and item_id <> ${folderId}`
	)

	// These have no line in the journal: they were purged from a folder that its vouchers kept in the trash.
	const purgedWithFolder = new Set(
		await boundedIds(
			journal,
			sql`
				select id from items item
				where org_id = ${orgId} and purged_at = deleted_at and purged_at > ${moment} and parent_id = any(${inside})
					and (select purged_at is null from items where id = item.parent_id)
					and ${onlyUserId ? sql`deleted_by = ${onlyUserId}` : sql`true`}
					and ${onlyDeviceId ? sql`deleted_by = (select user_id from devices where id = ${onlyDeviceId})` : sql`true`}`
		)
	)

	const ids = [folderId, ...changed.filter(id => !purgedWithFolder.has(id)), ...purgedWithFolder]

	await loadNodes(journal, nodes, ids)

	for (const node of [...purgedWithFolder].flatMap(id => nodes.get(id) ?? [])) {
		node.history.target.deleted = node.history.arrival !== undefined
	}

	const holds = (id: string | null, next: (folder: RewindNode) => string | null): boolean =>
		chainFrom(nodes, id, next).chain.some(folder => folder.id === folderId)

	function liesOrLayInside({ id, parentId, history }: RewindNode): boolean {
		const then = history.firstOwn?.parentId ?? parentId

		return [id, then].some(start => holds(start, node => node.parentId)) || holds(then, node => node.history.firstParentId)
	}

	const batches = await inBatches(ids, batch =>
		batch
			.flatMap(id => nodes.get(id) ?? [])
			.filter(node => (node.history.firstOwn || purgedWithFolder.has(node.id)) && liesOrLayInside(node))
	)

	return batches.flat()
}

/** Loads the items with a change to take back: those of the rewind that is undone, or those that lie in the folder or did then. */
export async function findChangedItems(journal: Journal, nodes: RewindNodes, folderId: string): Promise<RewindNode[]> {
	const { undoesId } = journal.reach

	if (undoesId === null) {
		return changedInFolder(journal, nodes, folderId)
	}

	const ids = await boundedIds(journal, sql`select item_id as id from rewind_items where rewind_id = ${undoesId} and taken_back`)

	await loadNodes(journal, nodes, [folderId, ...ids])

	return ids.flatMap(id => nodes.get(id) ?? [])
}

/** Loads whatever could keep one of these folders from being moved or trashed: the folders, vouchers and changed items below it. */
export async function loadObstacles(journal: Journal, nodes: RewindNodes, folderIds: string[]): Promise<void> {
	if (folderIds.length === 0) {
		return
	}

	const ids = await boundedIds(
		journal,
		sql`
			with below as (select id from folders where lineage && ${folderIds}::uuid[])
			select id from below
			union
			select voucher.id from below, lateral (select id from items where parent_id = below.id and voucher_id is not null ${plannerFence}) voucher
			union
			select item_id from below, lateral (
				select item_id from changes change where after_parent_id = below.id and ${withinReach(journal.reach)} ${plannerFence}
			) changed`
	)

	await loadNodes(journal, nodes, ids)
}
