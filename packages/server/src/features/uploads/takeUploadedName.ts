import { itemName, splitExtension } from "@bcs/shared/rules/names"
import { changeTree } from "@/core/tree/changeTree"
import { freeName } from "@/core/tree/itemNames"
import { findItem } from "@/core/tree/items.queries"
import { updateItem } from "@/features/files/updateItem"
import type { RequestContext } from "@/platform/context"

/**
 * A voucher's replacement is another document, so it brings its own name, unless that is a client's stand-in such as "blob".
 * This follows the upload's commit, as a renaming needs the exclusive lock.
 */
export async function takeUploadedName(context: RequestContext, fileId: string, filename: string | undefined): Promise<void> {
	const name = itemName.safeParse(filename).data

	if (name && splitExtension(name).extension && (await findItem(context, "file", fileId))?.voucherId) {
		await changeTree(context, "exclusive", async change => {
			const file = await findItem(change, "file", fileId)

			if (file?.parentId && file.name !== name) {
				await updateItem(change, "file", fileId, { name: await freeName(change.db, file.parentId, name, "file") })
			}
		})
	}
}
