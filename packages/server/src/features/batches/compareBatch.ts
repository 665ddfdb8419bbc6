import type { CompareBody, Comparison } from "@bcs/shared/api/batches"
import { ApiError } from "@bcs/shared/errors"
import { checkEntry, compareFile, failureFields, type CheckedEntry } from "@bcs/shared/rules/batches"
import { requireItem } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"
import { findNamesakes } from "./batches.queries"
import { findFolders, forAdding } from "./findFolders"

/** Says what a batch of these entries would meet, so that only what differs is sent. It changes nothing. */
export async function compareBatch(context: RequestContext, folderId: string, entries: CompareBody["entries"]): Promise<Comparison[]> {
	const top = await requireItem(context, "folder", folderId, "edit")
	const offers = entries.map(({ size, ...given }) => ({ path: given.path, size, entry: checkEntry(given) }))
	const valid = offers.flatMap(({ entry }) => (entry instanceof ApiError ? [] : entry))
	const folderOf = await findFolders(context, top, valid)

	const slots = valid.flatMap(entry => {
		const folder = entry.kind === "file" ? forAdding(folderOf(entry)) : undefined

		return !folder || folder instanceof ApiError ? [] : { entry, parentId: folder.id, name: entry.name }
	})

	const namesakes = new Map((await findNamesakes(context, slots)).map((namesake, index) => [slots[index]?.entry, namesake]))

	function compare(entry: CheckedEntry, size = 0): Omit<Comparison, "path"> | ApiError {
		const folder = entry.kind === "file" ? forAdding(folderOf(entry)) : folderOf(entry)
		const namesake = namesakes.get(entry)

		if (folder instanceof ApiError) {
			return folder
		}

		if (entry.kind === "folder") {
			return { state: folder ? "same" : "new" }
		}

		if (size > context.config.maxFileBytes) {
			return new ApiError("too_large")
		}

		if (namesake?.kind === "file") {
			return compareFile({ size, modifiedAt: entry.modifiedAt }, namesake)
		}

		return { state: namesake ? "differs" : "new" }
	}

	return offers.map(({ path, size, entry }) => {
		const result = entry instanceof ApiError ? entry : compare(entry, size)

		return result instanceof ApiError ? { path, state: "failed", ...failureFields(result) } : { path, ...result }
	})
}
