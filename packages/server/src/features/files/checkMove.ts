import type { MoveCheckBody, MoveRefusal } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { findMoveRefusals } from "@bcs/shared/rules/moves"
import type { Reader } from "@/core/access/access"
import { freeName } from "@/core/tree/itemNames"
import { requireItem } from "@/core/tree/items.queries"
import { requireDestination } from "./updateItem"

/** Says what moving each item would meet, and changes nothing. */
export async function checkMove(reader: Reader, { folderId, items }: MoveCheckBody): Promise<MoveRefusal[]> {
	await requireItem(reader, "folder", folderId, "view")

	return findMoveRefusals(items, async ({ kind, id }) => {
		const item = await requireItem(reader, kind, id, "edit")

		if (item.parentId === folderId) {
			return
		}

		await requireDestination(reader, item, folderId)

		if ((await freeName(reader.db, folderId, item.name, kind)) !== item.name) {
			throw new ApiError("name_taken")
		}
	})
}
