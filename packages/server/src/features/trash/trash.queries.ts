import { sql, type RawBuilder, type SqlBool } from "kysely"
import { plannerFence } from "@/platform/database/plannerFence"

/** The id of the folder `place` if it is deleted, or else of the nearest deleted folder above it. */
export const nearestDeletedFolder = sql<string | null>`(
	select place.lineage[max(array_position(place.lineage, above.id))] from items above
	where above.id = any(place.lineage) and above.kind = 'folder' and above.deleted_at is not null
)`

/** The id of the deleted item that put `item` in the trash: itself, or the nearest deleted folder above it. Null for a live item. */
export const decidingDeletion = sql<string | null>`case when item.deleted_at is not null then item.id else ${nearestDeletedFolder} end`

export function isBeingPurged(deletionId: RawBuilder<unknown>): RawBuilder<SqlBool> {
	return sql`exists (select from purges where purges.item_id = ${deletionId})`
}

/** Whether a folder in the trash has an ordinary file that would be purged with the deletion that put it there. */
export function holdsOrdinaryFile(folderId: RawBuilder<unknown>, deletionId: RawBuilder<unknown>): RawBuilder<SqlBool> {
	return sql`exists (
		select from folders place
		where place.lineage @> array[${folderId}] and ${nearestDeletedFolder} = ${deletionId} and exists (
			select from items file where file.parent_id = place.id and file.kind = 'file' and file.deleted_at is null and file.voucher_id is null ${plannerFence}
		) ${plannerFence}
	)`
}

/** Whether any voucher, deleted or not, lies below a folder. */
export function holdsVoucher(folderId: RawBuilder<unknown>): RawBuilder<SqlBool> {
	return sql`exists (
		select from folders below
		where below.lineage @> array[${folderId}]
			and exists (select from items voucher where voucher.parent_id = below.id and voucher.voucher_id is not null ${plannerFence})
		${plannerFence}
	)`
}
