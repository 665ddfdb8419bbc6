import { id, instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import type { CreateShareBody, Share, ShareSent } from "@bcs/shared/api/shares"
import { ApiError } from "@bcs/shared/errors"
import { z } from "zod"
import { viewerOf } from "@/core/access/viewerOf"
import { recordAudit } from "@/core/audit/recordAudit"
import { findItem, readableFiles, requireItem } from "@/core/tree/items.queries"
import { requireMember } from "@/features/members/members.queries"
import { inTransaction, type RequestContext } from "@/platform/context"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"

export function shareFile(context: RequestContext, { fileId, userId, note }: CreateShareBody): Promise<ShareSent> {
	return inTransaction(context, async change => {
		const { db, caller } = change
		const file = await requireItem(change, "file", fileId, "view")
		const recipient = await requireMember(change, userId)
		const message = { note: note || null, sharedAt: change.now(), seen: false }

		const share = await db
			.insertInto("shares")
			.values({ orgId: caller.orgId, fileId, fromUserId: caller.userId, toUserId: userId, ...message })
			.onConflict(conflict => conflict.columns(["fileId", "toUserId", "fromUserId"]).doUpdateSet(message))
			.returning("id")
			.executeTakeFirstOrThrow()

		await recordAudit(change, "share", { type: "file", id: fileId }, { name: file.name, to: recipient.displayName })

		const seen = await findItem({ db, caller: await viewerOf(change, userId) }, "file", fileId)

		return { id: share.id, recipientHasAccess: seen !== undefined && recipient.status === "active" }
	})
}

export async function listShares(context: RequestContext, { cursor, limit }: PageQuery): Promise<Page<Share>> {
	const rows = await context.db
		.selectFrom("shares")
		.innerJoin("users", "users.id", "shares.fromUserId")
		.select(["shares.id", "fileId", "note", "sharedAt", "fromUserId", "displayName"])
		.where("toUserId", "=", context.caller.userId)
		.where(beyond(["sharedAt", "shares.id"], readCursor(cursor, z.tuple([instant, id])), "desc"))
		.orderBy("sharedAt", "desc")
		.orderBy("shares.id", "desc")
		.limit(limit + 1)
		.execute()

	const files = await readableFiles(
		context,
		rows.map(row => row.fileId)
	)

	return mapPage(
		toPage(rows, limit, row => [row.sharedAt, row.id]),
		row => {
			const file = files.get(row.fileId)
			const from = { id: row.fromUserId, displayName: row.displayName }

			return { id: row.id, from, sharedAt: row.sharedAt, accessible: file !== undefined, ...(file && { file, note: row.note }) }
		}
	)
}

/** `until` is the time of the newest share that was shown, so that one arriving meanwhile stays new. */
export async function markSharesSeen({ db, caller }: RequestContext, until: string): Promise<void> {
	await db
		.updateTable("shares")
		.set({ seen: true })
		.where(eb => eb.and({ toUserId: caller.userId, seen: false }))
		.where("sharedAt", "<=", until)
		.execute()
}

export async function dismissShare({ db, caller }: RequestContext, shareId: string): Promise<void> {
	await db
		.deleteFrom("shares")
		.where(eb => eb.and({ id: shareId, toUserId: caller.userId }))
		.returning("id")
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}
