import type { LeftReason } from "@bcs/shared/api/rewind"
import { MAX_FOLDER_DEPTH } from "@bcs/shared/rules/limits"
import { rankOf } from "@bcs/shared/rules/rights"
import { memoize, sortBy, sumBy } from "es-toolkit"
import { sql } from "kysely"
import { accountingSees, anyoneGains } from "@/core/access/exposure"
import type { Db } from "@/platform/database/db"
import { foldersAboveToday, leaveAlone, leaveInPlace, hasEffect, type DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"
import type { RewindNode } from "./rewindNodes"

type Audience = { widens: boolean; losesAccounting: boolean }
type CompareScopes = (scopes: [from: string, to: string]) => Promise<Audience | undefined>

const mayEdit = (node: RewindNode | undefined): boolean => node !== undefined && node.rank >= rankOf("edit")
const hasOwnGrants = (node: RewindNode): boolean => node.scopeId === node.id

/** The rules that look at one item alone. */
function validateItem({ nodes }: DraftTree, planned: PlannedChange): void {
	const { node, earlier } = planned
	const destination = nodes.get(earlier.rightsFromId ?? earlier.parentId ?? "")

	if (node.purged) {
		leaveAlone(planned, "purged")
	} else if (node.lastKeptChangeId > earlier.changeId) {
		leaveAlone(planned, "changed_afterwards")
	} else if (node.builtIn && planned.trash) {
		leaveAlone(planned, "built_in")
	} else if (node.rank < rankOf(node.builtIn ? "manage" : "edit")) {
		leaveAlone(planned, "no_right")
	} else if (node.voucher && (planned.trash || planned.content)) {
		Object.assign(planned, { trash: false, content: false, left: "voucher" })
	}

	if (planned.move && !mayEdit(destination)) {
		leaveInPlace(planned, "no_right")
	}
}

/** Moving a folder takes along all below it, so it needs edit on each folder there that has grants of its own. */
function cancelForbiddenMoves(tree: DraftTree): void {
	for (const node of tree.nodes.values()) {
		const ancestors = hasOwnGrants(node) && !node.deleted && !mayEdit(node) ? foldersAboveToday(tree.nodes, node) : []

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

async function cancelExposingMoves(tree: DraftTree, topDown: PlannedChange[], compare: CompareScopes): Promise<void> {
	const vouchers = [...tree.nodes.values()].filter(node => node.voucher && !node.deleted)
	const withVouchers = new Set(
		vouchers.flatMap(node => [node, ...tree.foldersAbove(node).filter(above => above.scopeId === node.scopeId)])
	)

	for (const planned of topDown.filter(({ move }) => move)) {
		const { node } = planned
		const scope = tree.rightsChain(node).chain.find(hasOwnGrants)
		const audience = scope && scope.id !== node.scopeId ? await compare([node.scopeId, scope.id]) : undefined

		if (audience?.widens) {
			leaveInPlace(planned, "wider_audience")
		} else if (audience?.losesAccounting && withVouchers.has(node) && node.rank < rankOf("manage")) {
			leaveInPlace(planned, "no_right")
		}
	}
}

function whyItStays(tree: DraftTree, node: RewindNode, folderId: string): LeftReason | undefined {
	const planned = tree.plannedFor(node)

	if (node.voucher) {
		return "voucher"
	}

	if (node.lastKeptChangeId > 0 || node.id === folderId || (planned && !planned.trash)) {
		return "holds_other_work"
	}

	return hasOwnGrants(node) && !mayEdit(node) ? "no_right" : undefined
}

/** A folder goes to the trash only if everything in it may. */
function keepNeededFolders(tree: DraftTree, folderId: string): void {
	for (const node of tree.nodes.values()) {
		const reason = tree.isDeleted(node) ? undefined : whyItStays(tree, node, folderId)

		if (!reason) {
			continue
		}

		for (const folder of tree.foldersAbove(node)) {
			const planned = tree.plannedFor(folder)

			if (planned?.trash) {
				leaveAlone(planned, node.rank < rankOf("view") ? "no_right" : reason)
			} else if (tree.isDeleted(folder)) {
				break
			}
		}
	}
}

function requireLiveFolders(tree: DraftTree, topDown: PlannedChange[]): void {
	for (const planned of topDown.filter(({ wasAbsent }) => !wasAbsent)) {
		if (planned.move && !tree.isInLiveFolder(planned.node)) {
			leaveInPlace(planned, "folder_gone")
		}

		if (hasEffect(planned) && !tree.isInLiveFolder(planned.node)) {
			leaveAlone(planned, planned.left ?? "folder_gone")
		}
	}
}

/** Cancels every planned change that breaks a rule. Cancelling one can invalidate others, so it repeats until nothing changes. */
export async function validateChanges(db: Db, tree: DraftTree, folderId: string): Promise<void> {
	const compare: CompareScopes = memoize(
		async (scopes: [string, string]) => {
			const [from, to] = [sql`${scopes[0]}::uuid`, sql`${scopes[1]}::uuid`]

			const { rows } = await sql<Audience>`
				select ${anyoneGains(from, to)} as widens, ${accountingSees(from)} and not ${accountingSees(to)} as loses_accounting`.execute(db)

			return rows[0]
		},
		{ getCacheKey: String }
	)

	const standing = (): number =>
		sumBy(tree.plannedChanges, planned => Number(planned.trash) + Number(planned.restore) + Number(planned.move))

	for (const planned of tree.plannedChanges.filter(hasEffect)) {
		validateItem(tree, planned)
	}

	cancelForbiddenMoves(tree)

	for (let before = Infinity; standing() < before;) {
		before = standing()
		cancelInvalidNesting(tree)

		const depths = new Map(tree.plannedChanges.map(planned => [planned, tree.foldersAbove(planned.node).length]))
		const topDown = sortBy(tree.plannedChanges, [planned => depths.get(planned)])

		await cancelExposingMoves(tree, topDown, compare)
		keepNeededFolders(tree, folderId)
		requireLiveFolders(tree, topDown)
	}
}
