import type { BatchItem, BatchManifest } from "@bcs/shared/api/batches"
import { ApiError } from "@bcs/shared/errors"
import { numberedName } from "@bcs/shared/rules/names"
import { rankOf } from "@bcs/shared/rules/rights"
import { refusalToReplace } from "@bcs/shared/rules/vouchers"
import { addFile, replaceFile } from "@/core/tree/addFile"
import type { Content } from "@/core/tree/addVersion"
import type { TreeChange } from "@/core/tree/changeTree"
import { findNamesakes, type Namesake, type Slot } from "./batches.queries"

export type IncomingFile = Slot & { content: Content }
export type Outcome = Pick<BatchItem, "outcome" | "id"> | ApiError

const COPIES_CHECKED = 10

/** The copy that an earlier "keep both" made of these bytes, so that a batch sent again makes no other. */
async function findCopy(change: TreeChange, { parentId, name, content }: IncomingFile): Promise<string | undefined> {
	const slots = Array.from({ length: COPIES_CHECKED }, (_, index) => ({ parentId, name: numberedName(name, index + 2) }))
	const copies = await findNamesakes(change, slots)

	return copies.find(copy => copy?.kind === "file" && copy.sha256 === content.sha256)?.id ?? undefined
}

async function keepBoth(change: TreeChange, file: IncomingFile): Promise<Outcome> {
	const id = await findCopy(change, file)

	return id
		? { outcome: "unchanged", id }
		: { outcome: "created", id: (await addFile(change, { folderId: file.parentId, name: file.name, content: file.content })).id }
}

async function settle(change: TreeChange, file: IncomingFile, namesake: Namesake | undefined, manifest: BatchManifest): Promise<Outcome> {
	const { onClash, reason } = manifest

	if (namesake?.kind === "file" && namesake.sha256 === file.content.sha256) {
		return { outcome: "unchanged", id: namesake.id }
	}

	if (onClash === "skip") {
		return { outcome: "skipped", id: namesake?.id ?? null }
	}

	if (onClash === "version" && namesake?.kind === "folder") {
		return new ApiError("name_taken")
	}

	// A file restored to this folder keeps the rights of the one that it came from, so the sender may be unable to edit it.
	if (onClash === "keepBoth" || namesake?.kind !== "file" || namesake.rank < rankOf("edit")) {
		return keepBoth(change, file)
	}

	const refusal = namesake.voucherId && refusalToReplace(file.content, reason)

	if (refusal) {
		return refusal
	}

	await replaceFile(change, namesake, file.content, reason)

	namesake.sha256 = file.content.sha256

	return { outcome: "versioned", id: namesake.id }
}

/** Decides, in order, what becomes of files whose names are taken. */
export async function settleClashes(change: TreeChange, files: IncomingFile[], manifest: BatchManifest): Promise<Outcome[]> {
	const namesakes = await findNamesakes(change, files)
	// A batch may name one file twice. The second then has to see the version that the first made.
	const byId = new Map(namesakes.map(namesake => [namesake?.id, namesake]))
	const outcomes: Outcome[] = []

	for (const [index, file] of files.entries()) {
		outcomes.push(await settle(change, file, byId.get(namesakes[index]?.id), manifest))
	}

	return outcomes
}
