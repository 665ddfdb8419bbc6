import type { LeftReason } from "@bcs/shared/api/rewind"
import { sql, type Selectable, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import type { Tables } from "@/platform/database/db"
import {
	boundedIds,
	foldersEverInside,
	loadNodes,
	obstaclesBelow,
	rewindOfChange,
	touchesFolders,
	type Earlier,
	type JournalRange,
	type RewindNode,
	type RewindNodes
} from "./rewindNodes"

export type RewindRequest = Pick<
	Selectable<Tables["rewinds"]>,
	"folderId" | "moment" | "onlyUserId" | "onlyDeviceId" | "undoesId" | "horizon"
>

/** What the rewind would do to one item. Validation switches off the parts that cannot be done, and sets `left` to the reason. */
export type PlannedChange = {
	node: RewindNode
	earlier: Earlier
	/** It was not among the live items then: it did not exist, or lay in the trash. */
	wasAbsent: boolean
	trash: boolean
	restore: boolean
	move: boolean
	name: string
	content: boolean
	left?: LeftReason
}

async function rangeOf(
	{ db, caller }: Reader,
	{ moment, onlyUserId, onlyDeviceId, undoesId, horizon }: RewindRequest
): Promise<JournalRange> {
	if (undoesId) {
		const undone = await db
			.selectFrom("rewinds")
			.select(["firstChangeId", "lastChangeId"])
			.where("id", "=", undoesId)
			.executeTakeFirstOrThrow()

		return {
			seen: sql`change.id >= ${undone.firstChangeId}`,
			takenBack: sql`change.id <= ${undone.lastChangeId}`,
			kept: sql`change.id > ${undone.lastChangeId}`
		}
	}

	const takenBack = sql<SqlBool>`(
		change.id <= ${horizon}
		and ${onlyUserId ? sql`change.user_id is not distinct from ${onlyUserId}` : sql`true`}
		and ${onlyDeviceId ? sql`change.device_id is not distinct from ${onlyDeviceId}` : sql`true`}
	)`

	// The caller's own earlier rewinds are not protected, or one that did not go back far enough would block a second try.
	const ownEarlierRewind = sql`(change.id <= ${horizon} and change.user_id is not distinct from ${caller.userId} and ${rewindOfChange} is not null)`

	return { seen: sql`change.at > ${new Date(moment ?? 0)}`, takenBack, kept: sql`not (${takenBack} or ${ownEarlierRewind})` }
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

/** The items with a change to take back that lie in the folder now, or did then. */
async function loadChanged(reader: Reader, request: RewindRequest, range: JournalRange, nodes: RewindNodes): Promise<RewindNode[]> {
	const { folderId, undoesId, moment, onlyUserId, onlyDeviceId } = request
	const { orgId } = reader.caller
	const inside = undoesId ? null : await foldersEverInside(reader, folderId, range.seen)

	const changed = await boundedIds(
		reader,
		sql`
			select distinct item_id as id from changes change where org_id = ${orgId} and ${range.seen} and ${range.takenBack}
				and ${inside ? touchesFolders(inside) : sql`true`}`
	)

	// These have no line in the journal: they were purged from a folder that its vouchers kept in the trash.
	const purgedWithFolder = await boundedIds(
		reader,
		sql`
			select id from items item
			where org_id = ${orgId} and purged_at = deleted_at and purged_at > ${moment} and parent_id = any(${inside ?? []})
				and (select purged_at is null from items where id = item.parent_id)
				and ${onlyUserId ? sql`deleted_by = ${onlyUserId}` : sql`true`}
				and ${onlyDeviceId ? sql`deleted_by = (select user_id from devices where id = ${onlyDeviceId})` : sql`true`}`
	)

	const ids = [...new Set([...changed, ...purgedWithFolder])].sort()

	await loadNodes(reader, range, nodes, [folderId, ...ids])

	const under = (id: string | null, link: "parentId" | "firstParentId"): boolean =>
		chainFrom(nodes, id, node => node[link]).chain.some(node => node.id === folderId)

	return ids
		.flatMap(id => nodes.get(id) ?? [])
		.filter(({ id, parentId, earlier }) => {
			const earlierParentId = earlier?.parentId ?? parentId
			const wasInside = (): boolean => under(earlierParentId, "parentId") || under(earlierParentId, "firstParentId")

			return id !== folderId && (undoesId !== null || under(parentId, "parentId") || wasInside())
		})
}

function earlierOf(node: RewindNode): Earlier {
	return node.earlier ?? { ...node, changeId: Infinity, deleted: false, versionId: null, versionNumber: null }
}

/** Every item that would have to change for the tree to stand as it stood, before rights and rules are considered. */
export async function findPlannedChanges(
	reader: Reader,
	request: RewindRequest
): Promise<{ nodes: RewindNodes; plannedChanges: PlannedChange[] }> {
	const range = await rangeOf(reader, request)
	const nodes: RewindNodes = new Map()
	const changed = await loadChanged(reader, request, range, nodes)
	const earlierById = new Map(changed.map(node => [node.id, earlierOf(node)]))

	// An item that a colleague has changed since does not count as deleted, even if its folder was.
	function layInDeletedFolder(node: RewindNode, earlier: Earlier): boolean {
		const { chain } = chainFrom(nodes, earlier.parentId, folder => earlierById.get(folder.id)?.parentId ?? folder.parentId)

		return (
			node.lastKeptChangeId === 0 &&
			chain.some(folder => earlierById.get(folder.id)?.deleted ?? (folder.deleted && folder.lastChangeId < earlier.changeId))
		)
	}

	const plannedChanges = changed.map((node): PlannedChange => {
		const earlier = earlierOf(node)
		const wasAbsent = earlier.deleted || layInDeletedFolder(node, earlier)

		return {
			node,
			earlier,
			wasAbsent,
			trash: wasAbsent && !node.deleted,
			restore: !wasAbsent && node.deleted,
			move: !wasAbsent && earlier.parentId !== node.parentId,
			name: wasAbsent ? node.name : earlier.name,
			content: !wasAbsent && node.contentDiffers
		}
	})

	const movedOrTrashed = plannedChanges
		.filter(planned => planned.node.kind === "folder" && (planned.trash || planned.move))
		.map(planned => planned.node.id)

	await loadNodes(reader, range, nodes, movedOrTrashed.length > 0 ? await obstaclesBelow(reader, range, movedOrTrashed) : [])

	return { nodes, plannedChanges }
}
