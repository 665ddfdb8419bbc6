import type { BatchItem } from "@bcs/shared/api/batches"
import { ApiError } from "@bcs/shared/errors"
import { failureFields } from "@bcs/shared/rules/batches"
import { retry } from "es-toolkit"
import type { FastifyRequest } from "fastify"
import pg from "pg"
import { recordRefusal, REFUSALS_BEHIND_GATE } from "@/core/audit/recordRefusal"
import { requestTarget } from "@/core/gate/passGate"
import { addMany } from "@/core/tree/addMany"
import type { Content } from "@/core/tree/addVersion"
import type { TreeChange } from "@/core/tree/changeTree"
import { requireItem } from "@/core/tree/items.queries"
import { commitUpload, removeObjects } from "@/features/uploads/commitUpload"
import { findFolders, forAdding } from "./findFolders"
import { receiveBatch, type ReceivedBatch, type ReceivedEntry } from "./receiveBatch"
import { settleClashes, type IncomingFile, type Outcome } from "./settleClashes"

/** Two batches that hold the same names in another order can wait for each other. PostgreSQL then rolls one back. */
function isDeadlock(error: unknown): boolean {
	return error instanceof pg.DatabaseError && error.code === "40P01"
}

async function addEntries(change: TreeChange, folderId: string, { manifest, entries }: ReceivedBatch): Promise<Outcome[]> {
	const top = await requireItem(change, "folder", folderId, "edit")
	const valid = entries.flatMap(entry => (entry instanceof ApiError ? [] : entry))
	const folderOf = await findFolders(change, top, valid, folders => addMany(change, folders))
	const outcomes = new Map<ReceivedEntry, Outcome | undefined>()
	const files: (IncomingFile & { entry: ReceivedEntry })[] = []

	for (const entry of valid) {
		const folder = (entry.content ? forAdding(folderOf(entry)) : folderOf(entry)) ?? new ApiError("not_found")

		if (folder instanceof ApiError) {
			outcomes.set(entry, folder)
		} else if (entry.content) {
			files.push({ entry, parentId: folder.id, name: entry.name, content: entry.content })
		} else {
			outcomes.set(entry, { outcome: folder.isNew ? "created" : "unchanged", id: folder.id })
		}
	}

	const ids = await addMany(change, files)
	const clashing = files.filter((_file, index) => !ids[index])
	const settled = await settleClashes(change, clashing, manifest)

	files.forEach(({ entry }, index) => outcomes.set(entry, { outcome: "created", id: ids[index] ?? null }))
	clashing.forEach(({ entry }, index) => outcomes.set(entry, settled[index]))

	return entries.map(entry => (entry instanceof ApiError ? entry : (outcomes.get(entry) as Outcome)))
}

/** The objects that these outcomes gave a row. */
function keptBy(outcomes: Outcome[], { entries }: ReceivedBatch): Set<Content | undefined> {
	const isKept = (outcome?: Outcome): boolean =>
		!(outcome instanceof ApiError) && (outcome?.outcome === "created" || outcome?.outcome === "versioned")

	return new Set(entries.map((entry, index) => (entry instanceof ApiError || !isKept(outcomes[index]) ? undefined : entry.content)))
}

/** Stores many files and folders with one commit. An entry that cannot be stored fails alone. */
export async function uploadBatch(request: FastifyRequest, folderId: string): Promise<BatchItem[]> {
	const stored: Content[] = []
	let kept = new Set<Content | undefined>()

	await requireItem(request.context, "folder", folderId, "edit")

	try {
		const batch = await receiveBatch(request, stored)

		const commit = (): Promise<Outcome[]> =>
			commitUpload(request, stored, async change => {
				const outcomes = await addEntries(change, folderId, batch)

				// From here the commit may succeed even if we get an error, so only the orphan sweep may remove these objects.
				kept = keptBy(outcomes, batch)

				return outcomes
			})

		const outcomes = await retry(commit, { retries: 3, shouldRetry: isDeadlock })

		for (const code of REFUSALS_BEHIND_GATE) {
			if (outcomes.some(outcome => outcome instanceof ApiError && outcome.code === code)) {
				await recordRefusal(request.context, "refused", code, requestTarget(request))
			}
		}

		return outcomes.map((outcome, index) => {
			const path = batch.manifest.entries[index]?.path ?? ""

			return outcome instanceof ApiError ? { path, outcome: "failed", id: null, ...failureFields(outcome) } : { path, ...outcome }
		})
	} finally {
		await removeObjects(
			request.context,
			stored.filter(content => !kept.has(content))
		)
	}
}
