import type { CardLink, LinkFileBody } from "@bcs/shared/api/cards"
import { id, instant, type Page, type PageQuery, type Person } from "@bcs/shared/api/common"
import { ApiError } from "@bcs/shared/errors"
import { isSameValue, requireNoConflict } from "@bcs/shared/rules/conflicts"
import { sql } from "kysely"
import { z } from "zod"
import { recordAudit } from "@/core/audit/recordAudit"
import { personWithId } from "@/core/person"
import { findItem, readableFiles, requireItem, toFileEntry } from "@/core/tree/items.queries"
import { inTransaction, type RequestContext } from "@/platform/context"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { requireCard } from "./cards.queries"

const addedBy = personWithId("cardLinks.addedBy").as("addedBy")
const notedBy = sql<Person>`coalesce(${personWithId("cardLinks.notedBy")}, ${personWithId("cardLinks.addedBy")})`.as("notedBy")

export async function listLinks(context: RequestContext, cardId: string, { cursor, limit }: PageQuery): Promise<Page<CardLink>> {
	await requireCard(context, cardId)

	const rows = await context.db
		.selectFrom("cardLinks")
		.select(["id", "fileId", "note", "addedAt", addedBy, notedBy])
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
		({ id, addedBy, fileId, note, notedBy }) => {
			const file = files.get(fileId)

			return { id, addedBy, accessible: file !== undefined, ...(file && { fileId, file, note, notedBy }) }
		}
	)
}

/** Linking a file again replaces its note. */
export function linkFile(context: RequestContext, cardId: string, body: LinkFileBody): Promise<CardLink> {
	return inTransaction(context, async change => {
		const { db, caller, now } = change
		const { fileId } = body
		const card = await requireCard(change, cardId, { lock: true })
		const file = await requireItem(change, "file", fileId, "view")
		const before = await db
			.selectFrom("cardLinks")
			.select(["note", "notedBy"])
			.where(eb => eb.and({ cardId, fileId }))
			.executeTakeFirst()

		requireNoConflict({ note: before?.note ?? null }, body)

		// `expected` with no note is a save in which the member chose to keep a colleague's.
		const note = (body.expected && body.note === undefined ? before?.note : body.note) || null
		const changed = { note, notedBy: isSameValue(note, before?.note) ? before?.notedBy : caller.userId }

		const link = await db
			.insertInto("cardLinks")
			.values({ orgId: caller.orgId, cardId, fileId, note, addedBy: caller.userId, addedAt: now() })
			.onConflict(conflict => conflict.columns(["cardId", "fileId"]).doUpdateSet(changed))
			.returning(["id", "fileId", "note", addedBy, notedBy])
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
