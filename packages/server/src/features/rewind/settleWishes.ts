import type { LeftReason } from "@bcs/shared/api/rewind"
import { MAX_FOLDER_DEPTH } from "@bcs/shared/rules/limits"
import { rankOf } from "@bcs/shared/rules/rights"
import { memoize, sortBy, sumBy } from "es-toolkit"
import { sql } from "kysely"
import { accountingSees, anyoneGains } from "@/core/access/exposure"
import type { Db } from "@/platform/database/db"
import { foldersAboveToday, leaveAlone, leaveInPlace, wantsAnything, type DraftTree } from "./draftTree"
import type { Wish } from "./findWishes"
import type { RewindNode } from "./rewindNodes"

type Audience = { widens: boolean; losesAccounting: boolean }
type CompareScopes = (scopes: [from: string, to: string]) => Promise<Audience | undefined>

const mayEdit = (node: RewindNode | undefined): boolean => node !== undefined && node.rank >= rankOf("edit")
const hasOwnGrants = (node: RewindNode): boolean => node.scopeId === node.id

/** The rules that look at one item alone. */
function screenWish({ nodes }: DraftTree, wish: Wish): void {
	const { node, earlier } = wish
	const destination = nodes.get(earlier.rightsFromId ?? earlier.parentId ?? "")

	if (node.purged) {
		leaveAlone(wish, "purged")
	} else if (node.lastKeptChangeId > earlier.changeId) {
		leaveAlone(wish, "changed_afterwards")
	} else if (node.builtIn && wish.trash) {
		leaveAlone(wish, "built_in")
	} else if (node.rank < rankOf(node.builtIn ? "manage" : "edit")) {
		leaveAlone(wish, "no_right")
	} else if (node.voucher && (wish.trash || wish.content)) {
		Object.assign(wish, { trash: false, content: false, left: "voucher" })
	}

	if (wish.move && !mayEdit(destination)) {
		leaveInPlace(wish, "no_right")
	}
}

/** Moving a folder takes along all below it, so it needs edit on each folder there that has grants of its own. */
function holdGuardedFolders(tree: DraftTree): void {
	for (const node of tree.nodes.values()) {
		const carriers = hasOwnGrants(node) && !node.deleted && !mayEdit(node) ? foldersAboveToday(tree.nodes, node) : []

		for (const wish of carriers.map(tree.wishOf)) {
			if (wish?.move) {
				leaveInPlace(wish, "no_right")
			}
		}
	}
}

function untangle(tree: DraftTree): void {
	for (const node of tree.nodes.values()) {
		if (node.kind !== "folder") {
			continue
		}

		const { chain, loops } = tree.rightsChain(node)
		const above = tree.foldersAbove(node)

		// The last mover on a looping chain is part of the loop itself.
		const suspects = loops ? chain.toReversed() : above.length > MAX_FOLDER_DEPTH ? [node, ...above] : []
		const mover = suspects.map(tree.wishOf).find(wish => wish?.move)

		if (mover) {
			leaveInPlace(mover, "cannot_nest")
		}
	}
}

async function guardAudience(tree: DraftTree, topDown: Wish[], compare: CompareScopes): Promise<void> {
	const vouchers = [...tree.nodes.values()].filter(node => node.voucher && !node.deleted)
	const withVouchers = new Set(
		vouchers.flatMap(node => [node, ...tree.foldersAbove(node).filter(above => above.scopeId === node.scopeId)])
	)

	for (const wish of topDown.filter(({ move }) => move)) {
		const { node } = wish
		const scope = tree.rightsChain(node).chain.find(hasOwnGrants)
		const audience = scope && scope.id !== node.scopeId ? await compare([node.scopeId, scope.id]) : undefined

		if (audience?.widens) {
			leaveInPlace(wish, "wider_audience")
		} else if (audience?.losesAccounting && withVouchers.has(node) && node.rank < rankOf("manage")) {
			leaveInPlace(wish, "no_right")
		}
	}
}

function whyItStays(tree: DraftTree, node: RewindNode, folderId: string): LeftReason | undefined {
	const wish = tree.wishOf(node)

	if (node.voucher) {
		return "voucher"
	}

	if (node.lastKeptChangeId > 0 || node.id === folderId || (wish && !wish.trash)) {
		return "holds_other_work"
	}

	return hasOwnGrants(node) && !mayEdit(node) ? "no_right" : undefined
}

/** A folder goes to the trash only if everything in it may. */
function spareFolders(tree: DraftTree, folderId: string): void {
	for (const node of tree.nodes.values()) {
		const reason = tree.isDeleted(node) ? undefined : whyItStays(tree, node, folderId)

		if (!reason) {
			continue
		}

		for (const folder of tree.foldersAbove(node)) {
			const wish = tree.wishOf(folder)

			if (wish?.trash) {
				leaveAlone(wish, node.rank < rankOf("view") ? "no_right" : reason)
			} else if (tree.isDeleted(folder)) {
				break
			}
		}
	}
}

function requireLiveFolders(tree: DraftTree, topDown: Wish[]): void {
	for (const wish of topDown.filter(({ wasAbsent }) => !wasAbsent)) {
		if (wish.move && !tree.isInLiveFolder(wish.node)) {
			leaveInPlace(wish, "folder_gone")
		}

		if (wantsAnything(wish) && !tree.isInLiveFolder(wish.node)) {
			leaveAlone(wish, wish.left ?? "folder_gone")
		}
	}
}

/** Switches off every wish that breaks a rule. Each one that falls can bring down others, so it repeats until none does. */
export async function settleWishes(db: Db, tree: DraftTree, folderId: string): Promise<void> {
	const compare: CompareScopes = memoize(
		async (scopes: [string, string]) => {
			const [from, to] = [sql`${scopes[0]}::uuid`, sql`${scopes[1]}::uuid`]

			const { rows } = await sql<Audience>`
				select ${anyoneGains(from, to)} as widens, ${accountingSees(from)} and not ${accountingSees(to)} as loses_accounting`.execute(db)

			return rows[0]
		},
		{ getCacheKey: String }
	)

	const standing = (): number => sumBy(tree.wishes, wish => Number(wish.trash) + Number(wish.restore) + Number(wish.move))

	for (const wish of tree.wishes.filter(wantsAnything)) {
		screenWish(tree, wish)
	}

	holdGuardedFolders(tree)

	for (let before = Infinity; standing() < before;) {
		before = standing()
		untangle(tree)

		const depths = new Map(tree.wishes.map(wish => [wish, tree.foldersAbove(wish.node).length]))
		const topDown = sortBy(tree.wishes, [wish => depths.get(wish)])

		await guardAudience(tree, topDown, compare)
		spareFolders(tree, folderId)
		requireLiveFolders(tree, topDown)
	}
}
