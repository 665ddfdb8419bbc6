import type { ItemKind } from "@bcs/shared/api/files"
import { sql, type RawBuilder } from "kysely"
import { underDeletion } from "@/core/access/access"
import { plannerFence } from "@/platform/database/plannerFence"
import { prepared } from "@/platform/database/prepared"
import { idRows } from "./candidates"
import type { TreeChange } from "./changeTree"
import { queueRecognition } from "./queueRecognition"

/** A file or folder, or several files. */
type Items = { kind: ItemKind; id: string } | { kind: "file"; id: string[] }
type VoucherEvent = { field: "file" | "deleted"; oldValue: string | null; newValue: string | null; reason: string | undefined }

/** The live vouchers that the items are or hold, as rows of `voucher_id` and `parent_id`. */
export function liveVouchersIn({ kind, id }: Items): RawBuilder<unknown> {
	const live = sql`select voucher_id, parent_id from items where voucher_id is not null and deleted_at is null`

	return kind === "file"
		? sql`(
			select item.* from ${idRows([id].flat())} file, lateral (${live} and id = file ${plannerFence}) item
			where exists (select from folders place where place.id = item.parent_id and not ${underDeletion()} ${plannerFence})
		)`
		: sql`(
			select item.* from (select id from folders place where lineage @> array[${id}::uuid] and not ${underDeletion()} ${plannerFence}) place,
				lateral (${live} and parent_id = place.id ${plannerFence}) item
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

/** Adds a line to the history of every live voucher that the items are or hold, and returns how many those are. */
export async function recordVoucherEvent(change: TreeChange, item: Items, event: VoucherEvent): Promise<number> {
	const { db, caller, now } = change

	const { numAffectedRows } = await sql`
		insert into voucher_edits (org_id, voucher_id, field, old_value, new_value, reason, user_id, at)
		select ${caller.orgId}, voucher_id, ${event.field}, ${event.oldValue}, ${event.newValue}, ${event.reason || null}, ${caller.userId}, ${now()}
		from ${liveVouchersIn(item)} affected ${prepared}`.execute(db)

	for (const fileId of event.field === "file" ? [item.id].flat() : []) {
		await followReplacement(change, fileId)
	}

	return Number(numAffectedRows)
}
