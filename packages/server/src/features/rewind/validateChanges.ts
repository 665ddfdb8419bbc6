import type { LeftReason } from "@bcs/shared/api/rewind"
import { MAX_FOLDER_DEPTH } from "@bcs/shared/rules/limits"
import { rankOf } from "@bcs/shared/rules/rights"
import { memoize, sumBy } from "es-toolkit"
import { sql } from "kysely"
import { accountingSees, anyoneGains } from "@/core/access/exposure"
import { isInMarkedFolder } from "@/core/tree/items.queries"
import type { Db } from "@/platform/database/db"
import { foldersAboveToday, leaveAlone, leaveInPlace, hasEffect, type DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"
import { forEachInBatches, inBatches } from "./inBatches"
import type { Place } from "./judgeHistory"
import type { RewindRequest } from "./reach"
import type { RewindNode } from "./rewindNodes"

type Audience = { widens: boolean; losesAccounting: boolean }
type CompareScopes = (scopes: [from: string, to: string]) => Promise<Audience | undefined>

const mayEdit = (node: RewindNode | undefined): boolean => node !== undefined && node.rank >= rankOf("edit")
const hasOwnGrants = (node: RewindNode): boolean => node.scopeId === node.id
/** Where the caller's rights can differ from those in the folder above. */
const hasOwnTerms = (node: RewindNode): boolean => hasOwnGrants(node) || node.markId === node.id

export function mayRewind(node: RewindNode): boolean {
	return node.rank >= rankOf(node.builtIn ? "manage" : "edit")
}

/** The rules that look at one item alone. */
function validateItem({ nodes }: DraftTree, planned: PlannedChange, excepted: Set<string>): void {
	const { node } = planned
	const { target, renaming } = node.history
	const rightsFolderOf = ({ rightsFromId, parentId }: Place): RewindNode | undefined => nodes.get(rightsFromId ?? parentId ?? "")

	if (node.purged) {
		leaveAlone(planned, "purged")
	} else if (node.builtIn && planned.trash) {
		leaveAlone(planned, "built_in")
	} else if (!mayRewind(node)) {
		leaveAlone(planned, "no_right")
	} else if (excepted.has(node.id)) {
		leaveAlone(planned, "excepted")
	} else if (node.voucher && planned.trash) {
		Object.assign(planned, { trash: false, left: "voucher" })
	}

	if (planned.move && !mayEdit(rightsFolderOf(target))) {
		leaveInPlace(planned, "no_right")
	}

	// The old name was shown only to those who could open the folder in which the item had it.
	const namedIn = renaming && planned.name !== node.name ? rightsFolderOf(renaming) : undefined

	if (namedIn && namedIn !== rightsFolderOf(node) && namedIn.rank < rankOf("view")) {
		Object.assign(planned, { name: node.name, left: "no_right" })
	}
}

/** Moving a folder takes along all below it, so it needs edit on each folder there that has grants or a mark of its own. */
function cancelForbiddenMoves(tree: DraftTree): void {
	for (const node of tree.nodes.values()) {
		const ancestors = hasOwnTerms(node) && !node.deleted && !mayEdit(node) ? foldersAboveToday(tree.nodes, node) : []

		for (const planned of ancestors.map(tree.plannedFor)) {
			if (planned?.move) {
				leaveInPlace(planned, "no_right")
			}
		}
	}
}

function cancelInvalidNesting(tree: DraftTree): void {
	for (const node of tree.nodes.values()) {
		if (node.kind !== "folder") {
			continue
		}

		const { chain, loops } = tree.rightsChain(node)
		const above = tree.foldersAbove(node)

		// In a chain that ends in a cycle, the last folder that moves is inside the cycle.
		const suspects = loops ? chain.toReversed() : above.length > MAX_FOLDER_DEPTH ? [node, ...above] : []
		const mover = suspects.map(tree.plannedFor).find(planned => planned?.move)

		if (mover) {
			leaveInPlace(mover, "cannot_nest")
		}
	}
}

/** As with any move, it takes manage to give anyone more access, or to take a voucher out of Accounting's sight. */
async function cancelExposingMoves(tree: DraftTree, moves: PlannedChange[], compare: CompareScopes): Promise<void> {
	const vouchers = [...tree.nodes.values()].filter(node => node.voucher && !node.deleted)
	const withVouchers = new Set(
		vouchers.flatMap(node => [node, ...tree.foldersAbove(node).filter(above => above.scopeId === node.scopeId)])
	)

	await inBatches(moves, async batch => {
		for (const planned of batch.filter(({ move }) => move)) {
			const { node } = planned
			const { chain } = tree.rightsChain(node)
			const scope = chain.find(hasOwnGrants)
			const leavesMark = isInMarkedFolder(node) && !chain.some(above => above.id === node.markId)
			const audience = scope && scope.id !== node.scopeId ? await compare([node.scopeId, scope.id]) : undefined
			const manages = node.rank >= rankOf("manage")

			planned.widens = leavesMark || (audience?.widens ?? false)

			if (!manages && planned.widens) {
				leaveInPlace(planned, "wider_audience")
			} else if (!manages && audience?.losesAccounting && withVouchers.has(node)) {
				leaveInPlace(planned, "no_right")
			}
		}
	})
}

function whyItStays(tree: DraftTree, node: RewindNode, folder: RewindNode, folderId: string): LeftReason | undefined {
	const { arrival, departure } = folder.history

	if (node.voucher) {
		return "voucher"
	}

	// Whatever is still in a folder that did not exist then was put there by a change that stands.
	if (
		arrival?.made ||
		node.id === folderId ||
		tree.plannedFor(node)?.left ||
		node.history.lastKeptId > ((arrival ?? departure)?.id ?? 0)
	) {
		return "holds_other_work"
	}

	return hasOwnTerms(node) && !mayEdit(node) ? "no_right" : undefined
}

/** A folder goes to the trash only if everything in it may. */
function keepNeededFolders(tree: DraftTree, node: RewindNode, folderId: string): void {
	for (const folder of tree.isDeleted(node) ? [] : tree.foldersAbove(node)) {
		const planned = tree.plannedFor(folder)
		const reason = planned?.trash && whyItStays(tree, node, folder, folderId)

		if (reason) {
			Object.assign(planned, { trash: false, left: node.rank < rankOf("view") ? "no_right" : reason })
		} else if (!planned?.trash && tree.isDeleted(folder)) {
			break
		}
	}
}

/** Names and contents go back in the trash too, so that a later restore gives a sound file. */
function requireLiveFolder(tree: DraftTree, planned: PlannedChange): void {
	if (planned.move && !tree.isInLiveFolder(planned.node)) {
		leaveInPlace(planned, "folder_gone")
	}

	if (planned.restore && !tree.isInLiveFolder(planned.node)) {
		Object.assign(planned, { restore: false, left: planned.left ?? "folder_gone" })
	}
}

/** An item that lies in a deleted folder, and will stay there, is in the trash already. */
function dropNeedlessTrashing(tree: DraftTree, planned: PlannedChange): void {
	const { node, trash, left } = planned

	if ((trash || left === "voucher") && !tree.isInLiveFolder(node) && foldersAboveToday(tree.nodes, node).some(folder => folder.deleted)) {
		Object.assign(planned, { trash: false, left: undefined })
	}
}

async function topDown(tree: DraftTree, plannedChanges: PlannedChange[]): Promise<PlannedChange[]> {
	const levels: PlannedChange[][] = []

	await forEachInBatches(plannedChanges, planned => (levels[tree.foldersAbove(planned.node).length] ??= []).push(planned))

	return levels.flat()
}

/** Cancels every planned change that breaks a rule. Cancelling one can invalidate others, so it repeats until nothing changes. */
export async function validateChanges(db: Db, tree: DraftTree, { folderId, exceptIds }: RewindRequest): Promise<void> {
	const compare: CompareScopes = memoize(
		async (scopes: [string, string]) => {
			const [from, to] = [sql`${scopes[0]}::uuid`, sql`${scopes[1]}::uuid`]

			const { rows } = await sql<Audience>`
				select ${anyoneGains(from, to)} as widens, ${accountingSees(from)} and not ${accountingSees(to)} as loses_accounting`.execute(db)

			return rows[0]
		},
		{ getCacheKey: String }
	)

	const excepted = new Set(exceptIds)
	const steps = tree.plannedChanges.filter(hasEffect)
	const standing = (): number => sumBy(steps, planned => Number(planned.trash) + Number(planned.restore) + Number(planned.move))

	await forEachInBatches(steps, planned => validateItem(tree, planned, excepted))

	cancelForbiddenMoves(tree)

	for (let before = Infinity; standing() < before;) {
		before = standing()
		cancelInvalidNesting(tree)

		const placed = await topDown(
			tree,
			steps.filter(({ move, restore }) => move || restore)
		)

		await cancelExposingMoves(tree, placed, compare)
		await forEachInBatches(tree.nodes.values(), node => keepNeededFolders(tree, node, folderId))
		await forEachInBatches(placed, planned => requireLiveFolder(tree, planned))
	}

	await forEachInBatches(steps, planned => dropNeedlessTrashing(tree, planned))
}
