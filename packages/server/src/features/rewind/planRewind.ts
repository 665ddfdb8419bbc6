import { createHash } from "node:crypto"
import type { RewindPreview } from "@bcs/shared/api/rewind"
import { rankOf } from "@bcs/shared/rules/rights"
import { sumBy } from "es-toolkit"
import type { Reader } from "@/core/access/access"
import { draftTree, hasEffect, type DraftTree } from "./draftTree"
import { findPlannedChanges, type PlannedChange } from "./findPlannedChanges"
import { inBatches } from "./inBatches"
import type { RewindRequest } from "./reach"
import { resolveNameClashes } from "./resolveNameClashes"
import { validateChanges } from "./validateChanges"

export type RewindPlan = {
	tree: DraftTree
	steps: PlannedChange[]
	totals: Pick<RewindPreview, "counts" | "changeCount" | "voucherCount">
	/** Equal for two plans exactly when they would do the same to the same items. */
	fingerprint: string
}

/** Whether the preview names the item. It names nothing that the caller cannot view. */
export function isListed(planned: PlannedChange): boolean {
	return planned.node.rank >= rankOf("view") && (hasEffect(planned) || planned.left !== undefined)
}

async function fingerprintOf(steps: PlannedChange[]): Promise<string> {
	const hash = createHash("sha256")

	await inBatches(steps, batch => {
		const effects = batch.map(({ node: { id, history }, trash, restore, move, widens, name, content }) => [
			id,
			history.lastChangeId,
			trash,
			restore,
			move && [history.target.parentId, widens],
			name,
			content && history.target.version?.id
		])

		hash.update(JSON.stringify(effects))
	})

	return hash.digest("hex")
}

/** Works out what a rewind would do today. It reads and never writes. */
export async function planRewind(reader: Reader, request: RewindRequest): Promise<RewindPlan> {
	const { nodes, plannedChanges } = await findPlannedChanges(reader, request)
	const tree = draftTree(nodes, plannedChanges)

	await validateChanges(reader.db, tree, request)
	await resolveNameClashes(reader.db, tree)

	const listed = plannedChanges.filter(isListed)
	const steps = listed.filter(hasEffect)
	const count = (test: (planned: PlannedChange) => boolean): number => sumBy(listed, planned => Number(test(planned)))

	return {
		tree,
		steps,
		fingerprint: await fingerprintOf(steps),
		totals: {
			changeCount: steps.length,
			voucherCount: count(({ node, content }) => content && node.voucher),
			counts: {
				contents: count(({ content }) => content),
				names: count(({ node, name }) => name !== node.name),
				places: count(({ move }) => move),
				restored: count(({ restore }) => restore),
				trashed: count(({ trash }) => trash),
				left: count(({ left }) => left !== undefined && left !== "purged"),
				purged: count(({ left }) => left === "purged")
			}
		}
	}
}
