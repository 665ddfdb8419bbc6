import type { RestoreBody, RestoredItem, RestoreReply, TrashRef } from "@bcs/shared/api/trash"
import { ApiError } from "@bcs/shared/errors"
import { sortBy, uniqBy } from "es-toolkit"
import { itemsOf, underDeletion } from "@/core/access/access"
import { recordAudit } from "@/core/audit/recordAudit"
import { changeTree, type TreeChange } from "@/core/tree/changeTree"
import { pathTo } from "@/core/tree/describeItem"
import { freeName, nameColumns } from "@/core/tree/itemNames"
import { requireItem, type FoundItem } from "@/core/tree/items.queries"
import { recordVoucherEvent } from "@/core/tree/voucherEvents"
import type { RequestContext } from "@/platform/context"
import { prepared } from "@/platform/database/prepared"
import { purgedInside } from "./purgedInside"
import { decidingDeletion, isBeingPurged } from "./trash.queries"
import { restoreCard } from "./trashedCards"

type Outcome = Pick<RestoredItem, "name" | "movedToRoot" | "renamed" | "purgedFiles">

async function restoreItem(change: TreeChange, item: FoundItem, reason: string | undefined): Promise<Outcome> {
	const { db, caller } = change

	// Read now, because restoring a folder above it a moment ago has changed the answer.
	const { deletionId, folderGone, beingPurged } = await itemsOf(db, caller.orgId, item.id)
		.select([decidingDeletion.as("deletionId"), underDeletion().as("folderGone"), isBeingPurged(decidingDeletion).as("beingPurged")])
		.modifyEnd(prepared)
		.executeTakeFirstOrThrow()

	if (!deletionId || !item.parentId) {
		return { name: item.name, movedToRoot: item.rightsFromId !== null, renamed: false }
	}

	if (beingPurged) {
		throw new ApiError("being_purged")
	}

	const place = folderGone ? { parentId: caller.rootFolderId, rightsFromId: item.parentId } : { parentId: item.parentId }
	const name = await freeName(db, place.parentId, item.name, item.kind)
	const outcome = { name, movedToRoot: Boolean(folderGone), renamed: name !== item.name }
	const purged = item.kind === "folder" ? await purgedInside(change, item.id) : undefined

	await db
		.updateTable("items")
		.set({ ...place, ...nameColumns(name), deletedAt: null, deletedBy: null, purgeAt: null })
		.where("id", "=", item.id)
		.modifyEnd(prepared)
		.execute()

	if (item.kind === "folder" || item.voucherId) {
		await recordVoucherEvent(change, item, { field: "deleted", oldValue: "true", newValue: "false", reason })
	}

	await recordAudit(change, "restore", { type: item.kind, id: item.id }, { ...outcome, folderId: place.parentId, reason })

	return purged?.count ? { ...outcome, purgedFiles: purged } : outcome
}

/** The folder in which the caller will find the item: the root, where its own is hidden from them. */
async function folderOf(change: TreeChange, id: string): Promise<Pick<RestoredItem, "folderId" | "folderName">> {
	const { lineage } = await itemsOf(change.db, change.caller.orgId, id)
		.select("place.lineage")
		.modifyEnd(prepared)
		.executeTakeFirstOrThrow()

	const folder = (await pathTo(change, { id, lineage })).at(-1)

	return { folderId: folder?.id ?? null, folderName: folder?.name ?? null }
}

/** All or nothing, parents first. What is not in the trash is reported as it stands, so a repeated call changes nothing. */
export function restoreItems(context: RequestContext, { items, reason }: RestoreBody): Promise<RestoreReply> {
	return changeTree(context, "exclusive", async change => {
		const wanted = uniqBy(items, keyOf)
		const results = new Map<string, RestoredItem>()
		const found: FoundItem[] = []

		for (const { kind, id } of wanted) {
			if (kind === "card") {
				results.set(keyOf({ kind, id }), await restoreCard(change, id))
			} else {
				found.push(await requireItem(change, kind, id, "edit", { inTrash: true }))
			}
		}

		for (const item of sortBy(found, [({ lineage }) => lineage.length])) {
			const outcome = await restoreItem(change, item, reason)

			results.set(keyOf(item), { kind: item.kind, id: item.id, ...outcome, ...(await folderOf(change, item.id)) })
		}

		return { items: wanted.flatMap(item => results.get(keyOf(item)) ?? []) }
	})
}

function keyOf({ kind, id }: TrashRef): string {
	return `${kind}/${id}`
}
