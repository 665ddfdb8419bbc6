import type { DeleteQuery, ItemKind } from "@bcs/shared/api/files"
import { invalidField } from "@bcs/shared/errors"
import { sql, type RawBuilder } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import type { RequestContext } from "@/platform/context"
import { changeTree, type TreeChange } from "./changeTree"
import { requireItem } from "./items.queries"
import { requireDetachable } from "./requireDetachable"
import { recordVoucherEvent } from "./voucherEvents"

/** The columns that a deletion sets. The tree's lock keeps the trash period from changing meanwhile. */
export function deletionColumns({ caller, now }: TreeChange): { deletedAt: Date; deletedBy: string; purgeAt: RawBuilder<string> } {
	return {
		deletedAt: now(),
		deletedBy: caller.userId,
		purgeAt: sql`(select ${now()}::timestamptz + trash_days * interval '24 hours' from organisations where id = ${caller.orgId})`
	}
}

/** Marks the top item only. What lies under it is hidden through its lineage. */
export function deleteItem(context: RequestContext, kind: ItemKind, id: string, { reason, requireReason }: DeleteQuery): Promise<void> {
	return changeTree(context, "exclusive", async change => {
		const item = await requireItem(change, kind, id, "edit")

		await requireDetachable(change, item)

		const vouchers = await recordVoucherEvent(change, item, { field: "deleted", oldValue: "false", newValue: "true", reason })

		if (vouchers > 0 && requireReason && !reason) {
			throw invalidField("reason", "reason_required")
		}

		await change.db.updateTable("items").set(deletionColumns(change)).where("id", "=", id).execute()
		await recordAudit(change, "delete", { type: kind, id }, { name: item.name, reason })
	})
}
