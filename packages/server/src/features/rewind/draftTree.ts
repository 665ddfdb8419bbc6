import type { LeftReason } from "@bcs/shared/api/rewind"
import type { PlannedChange } from "./findPlannedChanges"
import type { Place } from "./judgeHistory"
import { chainFrom, type RewindNode, type RewindNodes } from "./rewindNodes"

/** The tree as it would be after the planned changes. It can have cycles until they are validated. */
export type DraftTree = {
	nodes: RewindNodes
	plannedChanges: PlannedChange[]
	plannedFor: (node: RewindNode) => PlannedChange | undefined
	placeOf: (node: RewindNode) => Place
	/** From the item's own folder up to the root. */
	foldersAbove: (node: RewindNode) => RewindNode[]
	/** The item, and then each folder that it would take its rights from. */
	rightsChain: (node: RewindNode) => { chain: RewindNode[]; loops: boolean }
	isDeleted: (node: RewindNode) => boolean
	isInLiveFolder: (node: RewindNode) => boolean
	/** What goes to the trash inside a folder is not marked itself, so that restoring the folder brings it back. */
	isMarkedDeleted: (node: RewindNode) => boolean
}

export function draftTree(nodes: RewindNodes, plannedChanges: PlannedChange[]): DraftTree {
	const byNode = new Map(plannedChanges.map(planned => [planned.node, planned]))

	function placeOf(node: RewindNode): Place {
		return byNode.get(node)?.move ? node.history.target : node
	}

	function isDeleted(node: RewindNode): boolean {
		const planned = byNode.get(node)

		return node.deleted ? !planned?.restore : Boolean(planned?.trash)
	}

	const foldersAbove = (node: RewindNode): RewindNode[] =>
		chainFrom(nodes, placeOf(node).parentId, folder => placeOf(folder).parentId).chain

	const isInLiveFolder = (node: RewindNode): boolean => !foldersAbove(node).some(isDeleted)

	return {
		nodes,
		plannedChanges,
		plannedFor: node => byNode.get(node),
		placeOf,
		foldersAbove,
		rightsChain: node => chainFrom(nodes, node.id, link => placeOf(link).rightsFromId ?? placeOf(link).parentId),
		isDeleted,
		isInLiveFolder,
		isMarkedDeleted: node => isDeleted(node) && (node.deleted || isInLiveFolder(node))
	}
}

/** From the item's own folder up to the root, as the tree is today. */
export function foldersAboveToday(nodes: RewindNodes, node: RewindNode): RewindNode[] {
	return chainFrom(nodes, node.parentId, folder => folder.parentId).chain
}

export function hasEffect({ node, trash, restore, move, name, content }: PlannedChange): boolean {
	return trash || restore || move || content || name !== node.name
}

export function leaveAlone(planned: PlannedChange, reason: LeftReason): void {
	Object.assign(planned, { trash: false, restore: false, move: false, content: false, name: planned.node.name, left: reason })
}

export function leaveInPlace(planned: PlannedChange, reason: LeftReason): void {
	Object.assign(planned, { move: false, left: reason })
}
