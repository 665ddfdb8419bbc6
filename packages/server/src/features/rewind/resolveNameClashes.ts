import { numberedName } from "@bcs/shared/rules/names"
import { sql } from "kysely"
import type { Db } from "@/platform/database/db"
import type { DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"
import { forEachInBatches, inBatches } from "./inBatches"

export function slotOf(parentId: string | null, name: string): string {
	return `${parentId}/${name}`
}

/** Whether the item needs a name in a folder that it does not hold today. A deleted item needs none. */
export function takesNewSlot(tree: DraftTree, planned: PlannedChange): boolean {
	return (planned.restore || planned.move || planned.name !== planned.node.name) && !tree.isMarkedDeleted(planned.node)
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
	const leaving = new Set<string>()
	const taken = new Set<string>()
	let waiting: PlannedChange[] = []

	await forEachInBatches(tree.plannedChanges, planned => {
		const isPlaced = takesNewSlot(tree, planned)

		if (isPlaced) {
			waiting.push(planned)
		}

		if (isPlaced || tree.isMarkedDeleted(planned.node)) {
			leaving.add(planned.node.id)
		}
	})

	/** Gives each item its name with this number where that is free, and returns the others. */
	async function claim(batch: PlannedChange[], number: number): Promise<PlannedChange[]> {
		const claims = batch.map(planned => ({
			planned,
			parentId: tree.placeOf(planned.node).parentId,
			name: number === 1 ? planned.name : numberedName(planned.name, number, planned.node.kind)
		}))

		const refused: PlannedChange[] = []

		const found = await occupants(
			db,
			claims.map(({ parentId }) => parentId),
			claims.map(({ name }) => name)
		)

		for (const { parentId, name } of found.filter(({ id }) => !leaving.has(id))) {
			taken.add(slotOf(parentId, name))
		}

		for (const { planned, parentId, name } of claims) {
			if (taken.has(slotOf(parentId, name))) {
				planned.left ??= "name_taken"
				refused.push(planned)
			} else {
				planned.name = name
				taken.add(slotOf(parentId, name))
			}
		}

		return refused
	}

	for (let number = 1; waiting.length > 0; number++) {
		waiting = (await inBatches(waiting, batch => claim(batch, number))).flat()
	}
}
