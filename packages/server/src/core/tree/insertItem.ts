import type { ItemKind } from "@bcs/shared/api/files"
import { sql, type Insertable } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import type { Actor } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { insertTogether } from "@/platform/database/together"
import type { TreeChange } from "./changeTree"
import { freeName, nameColumns } from "./itemNames"

const TYPES = {
	id: "uuid",
	orgId: "uuid",
	kind: "text",
	parentId: "uuid",
	name: "text",
	searchName: "text",
	sortName: "text",
	builtIn: "text",
	ownerId: "uuid",
	currentVersionId: "uuid",
	size: "bigint",
	mime: "text",
	voucherId: "uuid",
	updatedAt: "timestamptz"
}

type ItemRow = Pick<Insertable<Tables["items"]>, keyof typeof TYPES>

export type NewItem = { kind: ItemKind; parentId: string | null; name: string } & Partial<ItemRow>

// In the order of their names, so that two transactions do not each wait for a name that the other has taken.
const insertUnlessTaken = insertTogether<ItemRow, { id: string }>(
	TYPES,
	(columns, asked) => sql`
		insert into items (${columns}) select ${columns} from ${asked} order by name, place
		on conflict (parent_id, name) where deleted_at is null do nothing returning id`
)

/** The new item's id, or null when a live item of that folder has the name. */
export async function insertItem({ db, caller, now }: TreeChange<Actor>, item: NewItem): Promise<string | null> {
	const { orgId, userId: ownerId } = caller
	const row = await insertUnlessTaken(db, {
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
