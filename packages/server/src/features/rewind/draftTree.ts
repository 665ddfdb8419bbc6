import type { LeftReason } from "@bcs/shared/api/rewind"
import { chainFrom, type Wish } from "./findWishes"
import type { Place, RewindNode, RewindNodes } from "./rewindNodes"

/** The tree as it would be if the wishes that still stand came true. Until they are settled, it can have loops. */
export type DraftTree = {
	nodes: RewindNodes
	wishes: Wish[]
	wishOf: (node: RewindNode) => Wish | undefined
	placeOf: (node: RewindNode) => Place
	/** From the item's own folder up to the root. */
	foldersAbove: (node: RewindNode) => RewindNode[]
	/** The item, and then each folder that it would take its rights from. */
	rightsChain: (node: RewindNode) => { chain: RewindNode[]; loops: boolean }
	isDeleted: (node: RewindNode) => boolean
	isInLiveFolder: (node: RewindNode) => boolean
}

export function draftTree(nodes: RewindNodes, wishes: Wish[]): DraftTree {
	const byNode = new Map(wishes.map(wish => [wish.node, wish]))

	function placeOf(node: RewindNode): Place {
		const wish = byNode.get(node)

		return wish?.move ? wish.earlier : node
	}

	function isDeleted(node: RewindNode): boolean {
		const wish = byNode.get(node)

		return node.deleted ? !wish?.restore : Boolean(wish?.trash)
	}

	const foldersAbove = (node: RewindNode): RewindNode[] =>
		chainFrom(nodes, placeOf(node).parentId, folder => placeOf(folder).parentId).chain

	return {
		nodes,
		wishes,
		wishOf: node => byNode.get(node),
		placeOf,
		foldersAbove,
		rightsChain: node => chainFrom(nodes, node.id, link => placeOf(link).rightsFromId ?? placeOf(link).parentId),
		isDeleted,
		isInLiveFolder: node => !foldersAbove(node).some(isDeleted)
	}
}

/** From the item's own folder up to the root, as the tree is today. */
export function foldersAboveToday(nodes: RewindNodes, node: RewindNode): RewindNode[] {
	return chainFrom(nodes, node.parentId, folder => folder.parentId).chain
}

export function wantsAnything({ node, trash, restore, move, name, content }: Wish): boolean {
	return trash || restore || move || content || name !== node.name
}

export function leaveAlone(wish: Wish, reason: LeftReason): void {
	Object.assign(wish, { trash: false, restore: false, move: false, content: false, name: wish.node.name, left: reason })
}

/** The name stays too: the old one was shown only to those who could open the old folder. */
export function leaveInPlace(wish: Wish, reason: LeftReason): void {
	Object.assign(wish, { move: false, name: wish.node.name, left: reason })
}
