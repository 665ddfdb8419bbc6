import type { LeftReason } from "@bcs/shared/api/rewind"
import type { Reader } from "@/core/access/access"
import { findChangedItems, loadObstacles } from "./findChangedItems"
import { forEachInBatches, inBatches } from "./inBatches"
import { appliedRewinds, reachOf, type RewindRequest } from "./reach"
import { chainFrom, type RewindNode, type RewindNodes } from "./rewindNodes"

/** What the rewind would do to one item. Validation switches off the parts that cannot be done, and sets `left` to the reason. */
export type PlannedChange = {
	node: RewindNode
	trash: boolean
	restore: boolean
	move: boolean
	/** The move gives someone more access. */
	widens: boolean
	name: string
	content: boolean
	left: LeftReason | undefined
}

/** The tree as the journal alone would have it, in which only the changed items differ from today. */
type Targets = { nodes: RewindNodes; changed: Set<RewindNode>; folderId: string }

function foldersFrom({ nodes, changed }: Targets, id: string | null): RewindNode[] {
	return chainFrom(nodes, id, folder => (changed.has(folder) ? folder.history.target : folder).parentId).chain
}

/** Whether its arrival is taken back, and nobody else has saved to it since. */
function wouldLeave({ changed, folderId }: Targets, node: RewindNode): boolean {
	const { arrival, lastSavedId } = node.history

	return changed.has(node) && node.id !== folderId && arrival !== undefined && lastSavedId < arrival.id
}

function isDeletedAnyway({ changed }: Targets, node: RewindNode): boolean {
	return changed.has(node) ? node.history.target.deleted && !node.history.arrival : node.deleted
}

/** The folders that would leave but for someone else's work in them. One that was deleted with that work in it comes back. */
async function foldersWithOtherWork(targets: Targets): Promise<Set<RewindNode>> {
	const needed = new Set<RewindNode>()

	await forEachInBatches(targets.nodes.values(), node => {
		const { lastKeptId } = node.history
		const isOtherWork = lastKeptId > 0 && !wouldLeave(targets, node)

		for (const item of isOtherWork ? foldersFrom(targets, node.id) : []) {
			if (isDeletedAnyway(targets, item)) {
				break
			}

			if (wouldLeave(targets, item) && lastKeptId > (item.history.arrival?.id ?? 0)) {
				needed.add(item)
			}
		}
	})

	return needed
}

/** Such an item goes to the trash where it is. Back in its folder it would be purged on that folder's earlier date. */
function wasTakenOutOfDeletedFolder(targets: Targets, node: RewindNode): boolean {
	const { departure, target, lastSavedId } = node.history

	return (
		departure !== undefined &&
		node.id !== targets.folderId &&
		lastSavedId < departure.id &&
		foldersFrom(targets, target.parentId).some(folder => isDeletedAnyway(targets, folder) && folder.history.deletionId < departure.id)
	)
}

function planChange(targets: Targets, node: RewindNode, isNeeded: boolean): PlannedChange {
	const { target, arrival, overridden } = node.history
	const leaves = wouldLeave(targets, node) && !isNeeded
	const isUnmade = leaves && arrival?.made === true
	const wouldMove = !isUnmade && target.parentId !== node.parentId
	const returnsToTrash = wouldMove && !isNeeded && wasTakenOutOfDeletedFolder(targets, node)
	const deleted = leaves || returnsToTrash || isDeletedAnyway(targets, node)
	// A voucher stays even so, and gets its first name and image.
	const isMended = !isUnmade || node.voucher
	const wasSavedTo = arrival !== undefined && !wouldLeave(targets, node) && node.id !== targets.folderId

	return {
		node,
		trash: deleted && !node.deleted,
		restore: node.deleted && !deleted,
		move: wouldMove && !returnsToTrash,
		widens: false,
		name: isMended ? target.name : node.name,
		content: isMended && target.version?.sha256 !== node.version?.sha256,
		left: isNeeded ? "holds_other_work" : wasSavedTo || (overridden && !leaves) ? "changed_afterwards" : undefined
	}
}

/** Every item with a change to take back, and what that takes, before rights and rules are considered. */
export async function findPlannedChanges(
	reader: Reader,
	request: RewindRequest
): Promise<{ nodes: RewindNodes; plannedChanges: PlannedChange[] }> {
	const rewinds = await appliedRewinds(reader)
	const journal = { reader, rewinds, reach: reachOf(request, rewinds) }
	const nodes: RewindNodes = new Map()
	const changed = await findChangedItems(journal, nodes, request.folderId)
	const targets = { nodes, changed: new Set(changed), folderId: request.folderId }

	await loadObstacles(
		journal,
		nodes,
		changed.filter(({ kind, history }) => kind === "folder" && (history.target.deleted || history.departure)).map(({ id }) => id)
	)

	const needed = await foldersWithOtherWork(targets)
	const batches = await inBatches(changed, batch => batch.map(node => planChange(targets, node, needed.has(node))))

	return { nodes, plannedChanges: batches.flat() }
}
