import type { Folder } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { MAX_FOLDER_DEPTH } from "@bcs/shared/rules/limits"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeTree } from "@/core/tree/changeTree"
import { describeFolder } from "@/core/tree/describeItem"
import { insertItem } from "@/core/tree/insertItem"
import { requireItem, type FoundItem } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"

/** The root is at 0, and the folders in it at 1. */
export function depthOf(folder: FoundItem): number {
	return folder.parentId === null ? 0 : folder.lineage.length
}

export function createFolder(context: RequestContext, parentId: string, name: string): Promise<Folder> {
	return changeTree(context, "shared", async change => {
		if (depthOf(await requireItem(change, "folder", parentId, "edit")) >= MAX_FOLDER_DEPTH) {
			throw new ApiError("too_deep")
		}

		const id = await insertItem(change, { kind: "folder", parentId, name })

		if (!id) {
			throw new ApiError("name_taken")
		}

		await recordAudit(change, "create_folder", { type: "folder", id }, { name })

		return describeFolder(change, id)
	})
}
