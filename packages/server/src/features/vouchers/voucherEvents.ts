import type { ItemKind } from "@bcs/shared/api/files"
import { sql, type RawBuilder } from "kysely"
import type { TreeChange } from "@/features/files/changeTree"
import { underDeletion } from "@/features/rights/access"
import { queueRecognition } from "./recogniseVoucher"

type Item = { kind: ItemKind; id: string }
type VoucherEvent = { field: "file" | "deleted"; oldValue: string | null; newValue: string | null; reason: string | undefined }

/** The live vouchers that an item is or holds, as rows of `voucher_id` and `parent_id`. */
export function liveVouchersIn(item: Item): RawBuilder<unknown> {
	return sql`(
		select item.voucher_id, item.parent_id from items item join folders place on place.id = item.parent_id
		where item.voucher_id is not null and item.deleted_at is null and not ${underDeletion()}
			and ${item.kind === "file" ? sql`item.id = ${item.id}` : sql`place.lineage @> array[${item.id}::uuid]`}
	)`
}

/** New contents are read and inspected afresh, and a form that still shows the old ones is stale. */
async function followReplacement(change: TreeChange, fileId: string): Promise<void> {
	const { rows } = await sql<{ id: string }>`
		update vouchers set sha256 = version.sha256, revision = revision + 1
		from items join file_versions version on version.id = items.current_version_id
		where items.id = ${fileId} and vouchers.file_id = ${fileId} returning vouchers.id`.execute(change.db)

	for (const { id } of rows) {
		await queueRecognition(change, id)
	}
}

/** Adds a line to the history of every live voucher that the item is or holds, and returns how many those are. */
export async function recordVoucherEvent(change: TreeChange, item: Item, event: VoucherEvent): Promise<number> {
	const { db, caller, now } = change

	const { numAffectedRows } = await sql`
		insert into voucher_edits (org_id, voucher_id, field, old_value, new_value, reason, user_id, at)
		select ${caller.orgId}, voucher_id, ${event.field}, ${event.oldValue}, ${event.newValue}, ${event.reason || null}, ${caller.userId}, ${now()}
		from ${liveVouchersIn(item)} affected`.execute(db)

	if (event.field === "file") {
		await followReplacement(change, item.id)
	}

	return Number(numAffectedRows)
}
