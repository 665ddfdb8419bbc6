import type { ItemKind } from "@bcs/shared/api/files"
import type { Insertable } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import type { Actor } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { prepared } from "@/platform/database/prepared"
import type { TreeChange } from "./changeTree"
import { freeName, nameColumns } from "./itemNames"

export type NewItem = { kind: ItemKind; parentId: string | null; name: string } & Partial<Insertable<Tables["items"]>>

/** The new item's id, or null when a live item of that folder has the name. */
export async function insertItem({ db, caller, now }: TreeChange<Actor>, item: NewItem): Promise<string | null> {
	const row = await db
		.insertInto("items")
		.values({ id: timeOrderedId(), orgId: caller.orgId, ownerId: caller.userId, updatedAt: now(), ...item, ...nameColumns(item.name) })
		.onConflict(conflict => conflict.columns(["parentId", "name"]).where("deletedAt", "is", null).doNothing())
		.returning("id")
		.modifyEnd(prepared)
		.executeTakeFirst()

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
