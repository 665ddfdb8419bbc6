import type { RestoredItem, TrashEntry } from "@bcs/shared/api/trash"
import { ApiError } from "@bcs/shared/errors"
import { daysUntilPurge } from "@bcs/shared/rules/restoration"
import { sql, type Expression, type SqlBool } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import type { TreeChange } from "@/core/tree/changeTree"
import type { RequestContext } from "@/platform/context"

export const cardName = sql<string>`trim(card.person_name || ' ' || card.company)`

function isCallers({ caller }: RequestContext): Expression<SqlBool> {
	return sql`(card.org_id = ${caller.orgId} and ${caller.role === "admin" ? sql`true` : sql`card.created_by = ${caller.userId}`})`
}

/** The deleted cards that meet a condition on `card`, newest first. They show to their creator and to administrators. */
export async function trashedCards(context: RequestContext, condition: Expression<SqlBool>, limit: number): Promise<TrashEntry[]> {
	const rows = await context.db
		.selectFrom("cards as card")
		.innerJoin("users", "users.id", "card.deletedBy")
		.leftJoin("items as image", "image.id", "card.imageFileId")
		.select(["card.id", cardName.as("name"), "card.deletedAt", "card.purgeAt", "users.id as deleterId", "users.displayName"])
		.select(["image.currentVersionId", "image.size", "image.mime"])
		.where(isCallers(context))
		.where("card.deletedAt", "is not", null)
		.where(condition)
		.orderBy("card.deletedAt", "desc")
		.orderBy("card.id", "desc")
		.limit(limit)
		.$narrowType<{ deletedAt: string; purgeAt: string }>()
		.execute()

	return rows.map(row => ({
		kind: "card",
		id: row.id,
		name: row.name,
		level: "edit",
		deletedAt: row.deletedAt,
		deletedBy: { id: row.deleterId, displayName: row.displayName },
		daysLeft: daysUntilPurge(row.purgeAt, context.now()),
		purgeAt: row.purgeAt,
		path: [],
		folderGone: false,
		foldersToRestore: [],
		content: row.currentVersionId ? { versionId: row.currentVersionId, size: row.size ?? 0, mime: row.mime ?? "" } : null,
		voucherId: null
	}))
}

export async function restoreCard(change: TreeChange, id: string): Promise<RestoredItem> {
	const { name, deletedAt } = await change.db
		.selectFrom("cards as card")
		.select([cardName.as("name"), "card.deletedAt"])
		.where("card.id", "=", id)
		.where(isCallers(change))
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))

	if (deletedAt) {
		await change.db
			.updateTable("cards")
			.set({ deletedAt: null, deletedBy: null, purgeAt: null, isDraft: false })
			.where("id", "=", id)
			.execute()
		await recordAudit(change, "restore", { type: "card", id }, { name })
	}

	return { kind: "card", id, name, folderId: null, folderName: null, movedToRoot: false, renamed: false }
}
