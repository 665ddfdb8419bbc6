import type { ItemKind } from "@bcs/shared/api/files"
import { sql, type RawBuilder } from "kysely"
import { underDeletion } from "@/core/access/access"
import { plannerFence } from "@/platform/database/plannerFence"
import { prepared } from "@/platform/database/prepared"
import { idRows } from "./candidates"
import type { TreeChange } from "./changeTree"
import { lockDuplicates } from "./lockDuplicates"
import { queueRecognition } from "./queueRecognition"

/** A file or folder, or several files. */
type Items = { kind: ItemKind; id: string } | { kind: "file"; id: string[] }
type VoucherEvent = { field: "deleted"; oldValue: string | null; newValue: string | null; reason: string | undefined }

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

/** Follows new versions of these vouchers' files. Their contents are read afresh, and a form that still shows the old ones is stale. */
export async function recordReplacements(change: TreeChange, fileIds: string[], reason: string): Promise<void> {
	const { db, caller, now } = change

	await lockDuplicates(change)

	const { rows } = await sql<{ voucherId: string }>`
		with replaced as (
			update vouchers set sha256 = version.sha256, revision = revision + 1, replaced = true, differences = '[]', alternatives = null
			from ${idRows(fileIds)} file, lateral (
				select sha256, number from file_versions where id = (select current_version_id from items where id = file) ${plannerFence}
			) version
			where vouchers.file_id = file returning vouchers.id, version.number
		)
		insert into voucher_edits (org_id, voucher_id, field, old_value, new_value, reason, user_id, at)
		select ${caller.orgId}, id, 'file', number - 1, number, ${reason}, ${caller.userId}, ${now()} from replaced
		returning voucher_id`.execute(db)

	await queueRecognition(
		change,
		rows.map(row => row.voucherId)
	)
}

/** Adds a line to the history of every live voucher that the items are or hold, and returns how many those are. */
export async function recordVoucherEvent(change: TreeChange, item: Items, event: VoucherEvent): Promise<number> {
	const { db, caller, now } = change

	const { numAffectedRows } = await sql`
		insert into voucher_edits (org_id, voucher_id, field, old_value, new_value, reason, user_id, at)
		select ${caller.orgId}, voucher_id, ${event.field}, ${event.oldValue}, ${event.newValue}, ${event.reason || null}, ${caller.userId}, ${now()}
		from ${liveVouchersIn(item)} affected ${prepared}`.execute(db)

	return Number(numAffectedRows)
}
