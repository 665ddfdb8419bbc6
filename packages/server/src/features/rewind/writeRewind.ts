import { sql } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import { isLive, itemsOf } from "@/core/access/access"
import type { TreeChange } from "@/core/tree/changeTree"
import { deletionColumns } from "@/core/tree/deleteItem"
import { nameColumns } from "@/core/tree/itemNames"
import { recordVoucherEvent } from "@/core/tree/voucherEvents"
import { plannerFence } from "@/platform/database/plannerFence"
import { foldersAboveToday, type DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"
import type { RewindPlan } from "./planRewind"
import { slotOf, takesNewSlot } from "./resolveNameClashes"

const among = (steps: PlannedChange[]): ReturnType<typeof sql<boolean>> => sql`id = any(${steps.map(step => step.node.id)})`

/** Name uniqueness is checked row by row, so an item whose name another is about to take gets a temporary name first. */
async function assignTemporaryNames({ db }: TreeChange, tree: DraftTree, steps: PlannedChange[]): Promise<void> {
	const placed = steps.filter(takesNewSlot)
	const claimed = new Set(placed.map(({ node, name }) => slotOf(tree.placeOf(node).parentId, name)))
	const inTheWay = placed.filter(({ node }) => !node.deleted && claimed.has(slotOf(node.parentId, node.name)))

	await db
		.updateTable("items")
		.set({ name: sql`gen_random_uuid()` })
		.where(among(inTheWay))
		.execute()
}

/** One statement, so that the folders' triggers never see a half-moved tree. */
async function putBack({ db, caller, now }: TreeChange, tree: DraftTree, steps: PlannedChange[]): Promise<void> {
	const rows = steps.map(({ node, earlier, name, content }) => {
		const { parentId, rightsFromId } = tree.placeOf(node)
		const version = content ? { oldVersionId: earlier.versionId, newVersionId: timeOrderedId() } : {}

		return { id: node.id, parentId, rightsFromId, ...nameColumns(name), ...version }
	})

	await sql`
		with step as (
			select * from json_to_recordset(${JSON.stringify(rows)}) as step(
				id uuid, "parentId" uuid, "rightsFromId" uuid, name text, "searchName" text, "sortName" text, "oldVersionId" uuid, "newVersionId" uuid
			)
			left join lateral (
				select object_key, size, mime, sha256, number from file_versions where file_versions.id = step."oldVersionId" ${plannerFence}
			) old on true
		), appended as (
			insert into file_versions (id, org_id, file_id, number, object_key, size, mime, sha256, restored_from, created_by, created_at)
			select "newVersionId", ${caller.orgId}, id, (select max(number) + 1 from file_versions where file_id = step.id),
				object_key, size, mime, sha256, number, ${caller.userId}, ${now()}
			from step where "newVersionId" is not null
		)
		update items set
			parent_id = "parentId", rights_from_id = "rightsFromId", name = step.name, search_name = "searchName", sort_name = "sortName",
			deleted_at = null, deleted_by = null, purge_at = null,
			current_version_id = coalesce("newVersionId", current_version_id), size = coalesce(step.size, items.size), mime = coalesce(step.mime, items.mime),
			updated_at = case when "newVersionId" is null then updated_at else ${now()} end
		from step where items.id = step.id`.execute(db)
}

/** The vouchers in the trash that these steps may bring back. */
async function vouchersToRevive({ db, caller }: TreeChange, tree: DraftTree, steps: PlannedChange[]): Promise<{ id: string }[]> {
	const revived = steps
		.filter(({ node }) => [node, ...foldersAboveToday(tree.nodes, node)].some(item => item.deleted))
		.map(({ node }) => node.id)

	if (revived.length === 0) {
		return []
	}

	const candidates = sql`(
		select unnest(${revived}::uuid[])
		union all
		select voucher.id from folders below, lateral (select id from items where parent_id = below.id and voucher_id is not null ${plannerFence}) voucher
		where below.lineage && ${revived}::uuid[]
	)`

	return itemsOf(db, caller.orgId)
		.select("item.id")
		.where("item.voucherId", "is not", null)
		.where(sql<boolean>`item.id = any(array${candidates}) and not ${isLive}`)
		.execute()
}

export async function writeRewind(change: TreeChange, { tree, steps }: RewindPlan, reason: string | undefined): Promise<void> {
	const returning = steps.filter(step => !step.trash)
	const vouchers = await vouchersToRevive(change, tree, returning)

	// Items inside a trashed folder are not marked themselves, so that restoring the folder brings all of them back.
	await change.db
		.updateTable("items")
		.set(deletionColumns(change))
		.where(among(steps.filter(step => step.trash && tree.isInLiveFolder(step.node))))
		.execute()

	await assignTemporaryNames(change, tree, returning)
	await putBack(change, tree, returning)
	await recordVoucherEvent(
		change,
		{ kind: "file", id: vouchers.map(voucher => voucher.id) },
		{ field: "deleted", oldValue: "true", newValue: "false", reason }
	)
}
