import { createHash } from "node:crypto"
import type { LeftItem, RewindChange, RewindPreview } from "@bcs/shared/api/rewind"
import { rankOf } from "@bcs/shared/rules/rights"
import { sortBy } from "es-toolkit"
import type { Reader } from "@/core/access/access"
import { draftTree, foldersAboveToday, hasEffect, type DraftTree } from "./draftTree"
import { findPlannedChanges, type RewindRequest, type PlannedChange } from "./findPlannedChanges"
import { resolveNameClashes } from "./resolveNameClashes"
import type { RewindNode } from "./rewindNodes"
import { validateChanges } from "./validateChanges"

export type RewindPlan = Pick<RewindPreview, "counts" | "changes" | "left"> & {
	tree: DraftTree
	steps: PlannedChange[]
	/** Equal for two plans exactly when they would do the same to the same items. */
	fingerprint: string
}

function listed({ nodes }: DraftTree, { kind, id, name, parentId }: RewindNode): Omit<LeftItem, "reason"> {
	const folder = nodes.get(parentId ?? "")

	return { kind, id, name, folderName: folder && (folder.rank >= rankOf("view") || folder.parentId === null) ? folder.name : null }
}

function toChange(tree: DraftTree, { node, earlier, ...planned }: PlannedChange): RewindChange {
	const destination = planned.move ? tree.nodes.get(earlier.parentId ?? "") : undefined

	return {
		...listed(tree, node),
		toVersion: planned.content ? (earlier.versionNumber ?? undefined) : undefined,
		toName: planned.name === node.name ? undefined : planned.name,
		toFolder: destination && { id: destination.id, name: destination.name },
		trash: planned.trash ? "into" : planned.restore ? "outOf" : undefined
	}
}

/** Whether the item was absent then, lies in a deleted folder today, and will stay there. */
function staysAbsent(tree: DraftTree, { wasAbsent, node }: PlannedChange): boolean {
	return wasAbsent && !tree.isInLiveFolder(node) && foldersAboveToday(tree.nodes, node).some(folder => folder.deleted)
}

/** Works out what a rewind would do today. It reads and never writes. */
export async function planRewind(reader: Reader, request: RewindRequest): Promise<RewindPlan> {
	const { nodes, plannedChanges } = await findPlannedChanges(reader, request)
	const tree = draftTree(nodes, plannedChanges)

	await validateChanges(reader.db, tree, request.folderId)
	await resolveNameClashes(reader.db, tree)

	const shown = plannedChanges.filter(planned => planned.node.rank >= rankOf("view") && !staysAbsent(tree, planned))
	const steps = shown.filter(hasEffect)
	const changes = steps.map(step => toChange(tree, step))
	const left = shown.flatMap(({ node, left: reason }) => (reason ? { ...listed(tree, node), reason } : []))
	const purged = left.filter(item => item.reason === "purged").length
	const count = (test: (change: RewindChange) => unknown): number => changes.filter(test).length

	const effects = steps.map(({ node, earlier, trash, restore, move, name, content }) => [
		node.id,
		node.lastChangeId,
		earlier.changeId,
		trash,
		restore,
		move,
		name,
		content
	])

	return {
		tree,
		steps,
		fingerprint: createHash("sha256").update(JSON.stringify(effects)).digest("hex"),
		changes: sortBy(changes, [change => change.kind !== "folder"]),
		left,
		counts: {
			contents: count(change => change.toVersion),
			names: count(change => change.toName),
			places: count(change => change.toFolder),
			restored: count(change => change.trash === "outOf"),
			trashed: count(change => change.trash === "into"),
			left: left.length - purged,
			purged
		}
	}
}
