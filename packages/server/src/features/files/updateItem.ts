import type { ItemKind } from "@bcs/shared/api/files"
import { ApiError } from "@bcs/shared/errors"
import { type FieldValues, requireNoConflict } from "@bcs/shared/rules/conflicts"
import { MAX_FOLDER_DEPTH } from "@bcs/shared/rules/limits"
import { rankOf } from "@bcs/shared/rules/rights"
import { sql } from "kysely"
import { demand, type Reader } from "@/core/access/access"
import { accountingSees, anyoneGains } from "@/core/access/exposure"
import { recordAudit } from "@/core/audit/recordAudit"
import type { TreeChange } from "@/core/tree/changeTree"
import { nameColumns } from "@/core/tree/itemNames"
import { isInMarkedFolder, requireItem, type FoundItem } from "@/core/tree/items.queries"
import { requireDetachable } from "@/core/tree/requireDetachable"
import { liveVouchersIn } from "@/core/tree/voucherEvents"
import { violates } from "@/platform/database/connect"
import { depthOf } from "./createFolder"

async function requireRoomIn({ db }: Reader, folder: FoundItem, destination: FoundItem): Promise<void> {
	// A folder restored to the root inherits from its old parent, so a move can create a cycle of rights without a cycle of folders.
	const { rows } = await sql<{ loops: boolean; height: number }>`
		with recursive above as (
			select ${destination.id}::uuid as id
			union
			select unnest(array[items.parent_id, items.rights_from_id]) from above join items on items.id = above.id
		)
		select exists (select from above where id = ${folder.id}) as loops,
			(select max(cardinality(lineage)) from folders where lineage @> array[${folder.id}::uuid]) - ${folder.lineage.length} as height`.execute(db)

	if (rows[0]?.loops) {
		throw new ApiError("move_into_itself")
	}

	if (depthOf(destination) + (rows[0]?.height ?? 0) > MAX_FOLDER_DEPTH) {
		throw new ApiError("too_deep")
	}
}

/** Whether the move raises anyone's level, or takes a voucher out of Accounting's sight. */
async function changesWhoSees({ db }: Reader, item: FoundItem, destination: FoundItem): Promise<boolean> {
	if (item.scopeId === item.id || item.scopeId === destination.scopeId) {
		return false
	}

	const from = sql`${item.scopeId}::uuid`
	const to = sql`${destination.scopeId}::uuid`

	const { rows } = await sql`
		select where ${anyoneGains(from, to)} or (
			${accountingSees(from)} and not ${accountingSees(to)} and exists (
				select from ${liveVouchersIn(item)} voucher join folders on folders.id = voucher.parent_id
				where ${item.kind} = 'file' or folders.scope_id = ${from}
			)
		)`.execute(db)

	return rows.length > 0
}

export async function requireDestination(reader: Reader, item: FoundItem, folderId: string): Promise<FoundItem> {
	const destination = await requireItem(reader, "folder", folderId, "edit")

	await requireDetachable(reader, item)

	if (item.kind === "folder") {
		await requireRoomIn(reader, item, destination)
	}

	const leavesMarkedFolder = isInMarkedFolder(item) && destination.markId !== item.markId

	if (item.rank < rankOf("manage") && (leavesMarkedFolder || (await changesWhoSees(reader, item, destination)))) {
		throw new ApiError("forbidden", { reason: "changes_who_sees" })
	}

	return destination
}

/** Renames an item, moves it, or both at once. */
export async function updateItem(
	change: TreeChange,
	kind: ItemKind,
	id: string,
	wanted: { name?: string; folderId?: string; expected?: FieldValues<"name"> }
): Promise<void> {
	const item = await requireItem(change, kind, id, "edit")

	requireNoConflict({ name: item.name }, wanted)

	const { name = item.name, folderId = item.parentId } = wanted
	const destination = folderId && folderId !== item.parentId ? await requireDestination(change, item, folderId) : null

	if (item.builtIn && name !== item.name) {
		demand(item, "manage")
	}

	try {
		await change.db
			.updateTable("items")
			.set({ ...nameColumns(name), ...(destination && { parentId: destination.id, rightsFromId: null }) })
			.where("id", "=", id)
			.execute()
	} catch (error) {
		throw violates(error, "items_name") ? new ApiError("name_taken") : error
	}

	if (name !== item.name) {
		await recordAudit(change, "rename", { type: kind, id }, { name, before: item.name, after: name })
	}

	if (destination) {
		await recordAudit(
			change,
			"move",
			{ type: kind, id },
			{ name, fromFolderId: item.parentId, toFolderId: destination.id, to: destination.name }
		)
	}
}
