import type { CardLink, LinkFileBody } from "@bcs/shared/api/cards"
import { id, instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import { ApiError } from "@bcs/shared/errors"
import { z } from "zod"
import { recordAudit } from "@/core/audit/recordAudit"
import { personWithId } from "@/core/person"
import { findItem, readableFiles, requireItem, toFileEntry } from "@/core/tree/items.queries"
import { inTransaction, type RequestContext } from "@/platform/context"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { requireCard } from "./cards.queries"

export async function listLinks(context: RequestContext, cardId: string, { cursor, limit }: PageQuery): Promise<Page<CardLink>> {
	await requireCard(context, cardId)

	const rows = await context.db
		.selectFrom("cardLinks")
		.select(["id", "fileId", "note", "addedAt", personWithId("cardLinks.addedBy").as("addedBy")])
		.where("cardId", "=", cardId)
		.where(beyond(["addedAt", "id"], readCursor(cursor, z.tuple([instant, id])), "asc"))
		.orderBy("addedAt")
		.orderBy("id")
		.limit(limit + 1)
		.execute()

	const files = await readableFiles(
		context,
		rows.map(row => row.fileId)
	)

	return mapPage(
		toPage(rows, limit, row => [row.addedAt, row.id]),
		({ id, addedBy, fileId, note }) => {
			const file = files.get(fileId)

			return { id, addedBy, accessible: file !== undefined, ...(file && { fileId, file, note }) }
		}
	)
}

/** Linking a file again replaces its note. */
export function linkFile(context: RequestContext, cardId: string, { fileId, note }: LinkFileBody): Promise<CardLink> {
	return inTransaction(context, async change => {
		const { db, caller, now } = change
		const card = await requireCard(change, cardId)
		const file = await requireItem(change, "file", fileId, "view")

		const link = await db
			.insertInto("cardLinks")
			.values({ orgId: caller.orgId, cardId, fileId, note: note || null, addedBy: caller.userId, addedAt: now() })
			.onConflict(conflict => conflict.columns(["cardId", "fileId"]).doUpdateSet({ note: note || null }))
			.returning(["id", "fileId", "note", personWithId("cardLinks.addedBy").as("addedBy")])
			.executeTakeFirstOrThrow()

		await recordAudit(change, "card_link", { type: "card", id: cardId }, { name: card.personName, fileId, file: file.name })

		return { ...link, accessible: true, file: toFileEntry(file) }
	})
}

/** A link that the member cannot follow may matter to others, so only its maker or an administrator removes it. */
export function unlinkFile(context: RequestContext, cardId: string, linkId: string): Promise<void> {
	return inTransaction(context, async change => {
		const { db, caller } = change
		const card = await requireCard(change, cardId)

		const { fileId, addedBy } = await db
			.deleteFrom("cardLinks")
			.where(eb => eb.and({ id: linkId, cardId }))
			.returning(["fileId", "addedBy"])
			.executeTakeFirstOrThrow(() => new ApiError("not_found"))

		const file = await findItem(change, "file", fileId, { inTrash: true })

		if (!file && addedBy !== caller.userId && caller.role !== "admin") {
			throw new ApiError("forbidden")
		}

		await recordAudit(change, "card_unlink", { type: "card", id: cardId }, { name: card.personName, fileId, file: file?.name })
	})
}
