import { partition } from "es-toolkit"
import { sql } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import { isLive, itemsOf } from "@/core/access/access"
import type { TreeChange } from "@/core/tree/changeTree"
import { deletionColumns } from "@/core/tree/deleteItem"
import { nameColumns } from "@/core/tree/itemNames"
import { recordReplacements, recordVoucherEvent } from "@/core/tree/voucherEvents"
import { plannerFence } from "@/platform/database/plannerFence"
import { foldersAboveToday, type DraftTree } from "./draftTree"
import type { PlannedChange } from "./findPlannedChanges"
import { forEachInBatches, inBatches } from "./inBatches"
import type { RewindPlan } from "./planRewind"
import { slotOf, takesNewSlot } from "./resolveNameClashes"

const among = (steps: PlannedChange[]): ReturnType<typeof sql<boolean>> => sql`id = any(${steps.map(step => step.node.id)})`

/** Name uniqueness is checked row by row, so an item whose name another is about to take gets a temporary name first. */
async function assignTemporaryNames({ db }: TreeChange, tree: DraftTree, steps: PlannedChange[]): Promise<void> {
	const claimed = new Set<string>()

	await forEachInBatches(steps, step => takesNewSlot(tree, step) && claimed.add(slotOf(tree.placeOf(step.node).parentId, step.name)))

	await inBatches(steps, async batch => {
		const inTheWay = batch.filter(({ node }) => !node.deleted && claimed.has(slotOf(node.parentId, node.name)))

		await db
			.updateTable("items")
			.set({ name: sql`gen_random_uuid()` })
			.where(among(inTheWay.filter(step => takesNewSlot(tree, step))))
			.execute()
	})
}

async function putBack({ db, caller, now }: TreeChange, tree: DraftTree, steps: PlannedChange[]): Promise<void> {
	const rows = steps.map(({ node, restore, name, content }) => {
		const { parentId, rightsFromId } = tree.placeOf(node)
		const version = content ? { oldVersionId: node.history.target.version?.id, newVersionId: timeOrderedId() } : {}

		return { id: node.id, parentId, rightsFromId, restore, ...nameColumns(name), ...version }
	})

	await sql`
		with step as (
			select * from json_to_recordset(${JSON.stringify(rows)}) as step(
				id uuid, "parentId" uuid, "rightsFromId" uuid, restore boolean, name text, "searchName" text, "sortName" text,
				"oldVersionId" uuid, "newVersionId" uuid
			)
			left join lateral (
				select object_key, size, mime, sha256, number, coalesce(modified_at, created_at) as modified_at
				from file_versions where file_versions.id = step."oldVersionId" ${plannerFence}
			) old on true
		), appended as (
			insert into file_versions (id, org_id, file_id, number, object_key, size, mime, sha256, restored_from, created_by, created_at, modified_at)
			select "newVersionId", ${caller.orgId}, id, (select max(number) + 1 from file_versions where file_id = step.id),
				object_key, size, mime, sha256, number, ${caller.userId}, ${now()}, modified_at
			from step where "newVersionId" is not null
		)
		update items set
			parent_id = "parentId", rights_from_id = "rightsFromId", name = step.name, search_name = "searchName", sort_name = "sortName",
			deleted_at = case when not restore then deleted_at end, deleted_by = case when not restore then deleted_by end,
			purge_at = case when not restore then purge_at end,
			current_version_id = coalesce("newVersionId", current_version_id), size = coalesce(step.size, items.size), mime = coalesce(step.mime, items.mime),
			updated_at = case when "newVersionId" is null then updated_at else ${now()} end, modified_at = coalesce(step.modified_at, items.modified_at)
		from step where items.id = step.id and items.${among(steps)}`.execute(db)
}

/** The vouchers in the trash that these steps may bring back. */
async function vouchersToRevive({ db, caller }: TreeChange, tree: DraftTree, steps: PlannedChange[]): Promise<{ id: string }[]> {
	const revived = steps
		.filter(({ node, restore, move }) => (restore || move) && (node.voucher || node.kind === "folder"))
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

export async function writeRewind(change: TreeChange, { tree, steps }: RewindPlan, reason: string): Promise<void> {
	const returning = steps.filter(({ node, restore, move, content, name }) => restore || move || content || name !== node.name)
	const [folders, files] = partition(returning, ({ node }) => node.kind === "folder")
	const revived = await vouchersToRevive(change, tree, returning)

	await inBatches(
		steps.filter(step => step.trash),
		batch =>
			change.db
				.updateTable("items")
				.set(deletionColumns(change))
				.where(among(batch.filter(({ node }) => tree.isMarkedDeleted(node))))
				.execute()
	)

	await assignTemporaryNames(change, tree, returning)

	// The folders go in one statement, so that their triggers never see a half-moved tree.
	await putBack(change, tree, folders)
	await inBatches(files, batch => putBack(change, tree, batch))

	await recordVoucherEvent(
		change,
		{ kind: "file", id: revived.map(voucher => voucher.id) },
		{ field: "deleted", oldValue: "true", newValue: "false", reason }
	)

	await recordReplacements(
		change,
		files.filter(({ node, content }) => content && node.voucher).map(({ node }) => node.id),
		reason
	)
}
