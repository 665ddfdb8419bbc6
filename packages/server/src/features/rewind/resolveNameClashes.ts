import { numberedName } from "@bcs/shared/rules/names"
import { sql } from "kysely"
import type { Db } from "@/platform/database/db"
import type { DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"

export function slotOf(parentId: string | null, name: string): string {
	return `${parentId}/${name}`
}

export function takesNewSlot(planned: PlannedChange): boolean {
	return planned.restore || planned.move || planned.name !== planned.node.name
}

// Written as an ordered index seek. With an equality, stale statistics can make PostgreSQL scan the folder once per name.
async function occupants(db: Db, parentIds: (string | null)[], names: string[]): Promise<{ id: string; parentId: string; name: string }[]> {
	const { rows } = await sql<{ id: string; parentId: string; name: string }>`
		select item.* from unnest(${parentIds}::uuid[], ${names}::text[]) slot(parent_id, name), lateral (
			select id, parent_id, name from items
			where (parent_id, name) >= (slot.parent_id, slot.name collate "C") and deleted_at is null order by parent_id, name limit 1
		) item
		where item.parent_id = slot.parent_id and item.name = slot.name collate "C"`.execute(db)

	return rows
}

/** A clash keeps both: the item that comes back gets "name (2)". */
export async function resolveNameClashes(db: Db, tree: DraftTree): Promise<void> {
	const leaving = new Set(tree.plannedChanges.filter(planned => planned.trash || takesNewSlot(planned)).map(planned => planned.node.id))
	const taken = new Set<string>()
	let waiting = tree.plannedChanges.filter(takesNewSlot)

	for (let number = 1; waiting.length > 0; number++) {
		const claims = waiting.map(planned => ({
			planned,
			parentId: tree.placeOf(planned.node).parentId,
			name: number === 1 ? planned.name : numberedName(planned.name, number, planned.node.kind)
		}))

		const found = await occupants(
			db,
			claims.map(claim => claim.parentId),
			claims.map(claim => claim.name)
		)

		for (const { parentId, name } of found.filter(({ id }) => !leaving.has(id))) {
			taken.add(slotOf(parentId, name))
		}

		waiting = []

		for (const { planned, parentId, name } of claims) {
			if (taken.has(slotOf(parentId, name))) {
				planned.left ??= "name_taken"
				waiting.push(planned)
			} else {
				planned.name = name
				taken.add(slotOf(parentId, name))
			}
		}
	}
}
