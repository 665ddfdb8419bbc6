import type { ItemKind } from "@bcs/shared/api/files"
import { sql } from "kysely"
import { visibleItems, type Reader } from "@/core/access/access"
import { rankIn } from "@/core/access/accessRule"
import { readerQuery } from "@/core/access/readerQuery"
import { itemModifiedAt } from "@/core/tree/items.queries"
import { plannerFence } from "@/platform/database/plannerFence"

export type Slot = { parentId: string; name: string }

export type VisibleNamesake = {
	id: string
	kind: ItemKind
	name: string
	/** 0 for a locked folder. */
	rank: number
	size: number
	modifiedAt: string
	sha256: string | null
	voucherId: string | null
}

/** The live item that has a name. Of one that the caller cannot view, nothing is known but that. */
export type Namesake = VisibleNamesake | { id: null; kind: null }

const selectNamesakes = readerQuery((reader, { parentIds, names }: { parentIds: string[]; names: string[] }) => {
	// The folders asked about are known to be live.
	const visible = visibleItems(reader, { inTrash: true, withLocked: true, only: sql`taken.id` })
		.select(["item.id", "item.kind", "item.name", "item.size", "item.voucherId"])
		.select([itemModifiedAt.as("modifiedAt"), rankIn(reader.caller).as("rank")])
		.select(sql`(select sha256 from file_versions where id = item.current_version_id)`.as("sha256"))

	return sql<Namesake & { position: number }>`
		select slot.position, found.* from unnest(${parentIds}::uuid[], ${names}::text[]) with ordinality slot(parent_id, name, position)
		cross join lateral (select id from items where parent_id = slot.parent_id and name = slot.name and deleted_at is null ${plannerFence}) taken
		left join lateral (select * from ${visible} one ${plannerFence}) found on true`
})

/** What holds each name, in order. */
export async function findNamesakes(reader: Reader, slots: Slot[]): Promise<(Namesake | undefined)[]> {
	const values = { parentIds: slots.map(slot => slot.parentId), names: slots.map(slot => slot.name) }
	const rows = slots.length > 0 ? await selectNamesakes(reader, values) : []
	const byPosition = new Map(rows.map(row => [row.position, row]))

	return slots.map((_slot, index) => byPosition.get(index + 1))
}
