import type { ItemKind } from "@bcs/shared/api/files"
import type { Insertable } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import type { Actor } from "@/platform/context"
import { precompiled } from "@/platform/database/prepared"
import type { Tables } from "@/platform/database/db"
import type { TreeChange } from "./changeTree"
import { freeName, nameColumns } from "./itemNames"

type ItemRow = Insertable<Tables["items"]>

export type NewItem = { kind: ItemKind; parentId: string | null; name: string } & Partial<ItemRow>

const insertUnlessTaken = precompiled((db, row: ItemRow) =>
	db
		.insertInto("items")
		.values(row)
		.onConflict(conflict => conflict.columns(["parentId", "name"]).where("deletedAt", "is", null).doNothing())
		.returning("id")
)

/** The new item's id, or null when a live item of that folder has the name. */
export async function insertItem({ db, caller, now }: TreeChange<Actor>, item: NewItem): Promise<string | null> {
	const { orgId, userId: ownerId } = caller
	const [row] = await insertUnlessTaken(db, {
		id: timeOrderedId(),
		orgId,
		ownerId,
		size: 0,
		updatedAt: now(),
		...item,
		...nameColumns(item.name)
	})

	return row?.id ?? null
}

/** Inserts under the name, or as "name (2)" when that is taken. */
export async function insertBeside(change: TreeChange<Actor>, item: NewItem & { parentId: string }): Promise<{ id: string; name: string }> {
	// Another addition may take the free name first.
	for (;;) {
		const name = await freeName(change.db, item.parentId, item.name, item.kind)
		const id = await insertItem(change, { ...item, name })

		if (id) {
			return { id, name }
		}
	}
}
