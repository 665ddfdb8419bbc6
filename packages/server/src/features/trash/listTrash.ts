import { id, instant, type Page, type PageQuery, type Person } from "@bcs/shared/api/common"
import { itemKind } from "@bcs/shared/api/files"
import type { TrashEntry, TrashQuery, TrashRef } from "@bcs/shared/api/trash"
import { ApiError } from "@bcs/shared/errors"
import { endOfJapanDay, startOfJapanDay } from "@bcs/shared/rules/japanTime"
import { compact, orderBy } from "es-toolkit"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { z } from "zod"
import type { RequestContext } from "@/platform/context"
import { beyond, cursorText, readCursor, toPage } from "@/platform/database/paging"
import { containsText } from "@/platform/database/textSearch"
import { trashedCards } from "./trashedCards"
import { toTrashEntries, trashedItems } from "./trashedItems"

type Columns = { id: string; text: string; deletion: string }

function matching({ q, deletedBy, dateFrom, dateTo, cursor }: TrashQuery, columns: Columns): RawBuilder<SqlBool> {
	const deletedAt = `${columns.deletion}.deletedAt`

	const conditions = compact([
		q && containsText(columns.text, q),
		deletedBy && sql`${sql.ref(`${columns.deletion}.deletedBy`)} = ${deletedBy}`,
		dateFrom && sql`${sql.ref(deletedAt)} >= ${startOfJapanDay(dateFrom)}`,
		dateTo && sql`${sql.ref(deletedAt)} < ${endOfJapanDay(dateTo)}`,
		beyond([deletedAt, columns.id], readCursor(cursor, z.tuple([instant, id])), "desc")
	])

	return sql`(${sql.join(conditions, sql` and `)})`
}

/** Files, folders and cards together, the latest deletion first. */
export async function listTrash(context: RequestContext, query: TrashQuery): Promise<Page<TrashEntry>> {
	const rows = await trashedItems(context, { nested: Boolean(query.q) })
		.where(matching(query, { id: "item.id", text: "item.searchName", deletion: "deletion" }))
		.orderBy("deletion.deletedAt", "desc")
		.orderBy("item.id", "desc")
		.limit(query.limit + 1)
		.execute()

	const cards = await trashedCards(
		context,
		matching(query, { id: "card.id", text: "card.searchText", deletion: "card" }),
		query.limit + 1
	)
	const entries = orderBy([...(await toTrashEntries(context, rows)), ...cards], ["deletedAt", "id"], ["desc"])

	return toPage(entries, query.limit, entry => [entry.deletedAt, entry.id])
}

export async function describeTrashed(context: RequestContext, { kind, id }: TrashRef): Promise<TrashEntry> {
	const [entry] =
		kind === "card"
			? await trashedCards(context, sql`card.id = ${id}`, 1)
			: await toTrashEntries(
					context,
					await trashedItems(context, { nested: true }).where("item.id", "=", id).where("item.kind", "=", kind).execute()
				)

	if (!entry) {
		throw new ApiError("not_found")
	}

	return entry
}

/** What comes back with a deleted folder, subfolders first. What was deleted from it earlier has its own row in the trash. */
export async function listInsideTrashed(
	context: RequestContext,
	folderId: string,
	{ cursor, limit }: PageQuery
): Promise<Page<TrashEntry>> {
	await describeTrashed(context, { kind: "folder", id: folderId })

	const [cursorKind = "folder", ...position] = readCursor(cursor, z.tuple([itemKind, cursorText, id])) ?? []

	const rowsByKind = await Promise.all(
		itemKind.options.slice(itemKind.options.indexOf(cursorKind)).map(kind =>
			trashedItems(context, { nested: true })
				.where(eb => eb.and({ "item.parentId": folderId, "item.kind": kind }))
				.where("item.deletedAt", "is", null)
				.where(beyond(["item.sortName", "item.id"], cursor && kind === cursorKind ? position : undefined, "asc"))
				.orderBy("item.sortName")
				.orderBy("item.id")
				.limit(limit + 1)
				.execute()
		)
	)

	const page = toPage(rowsByKind.flat(), limit, row => [row.kind, row.sortName, row.id])

	return { ...page, items: await toTrashEntries(context, page.items) }
}

/** Who deleted what the caller sees in the trash. Unlike the list of colleagues, it includes those who have left. */
export async function listDeleters(context: RequestContext): Promise<Page<Person>> {
	const deleters = trashedItems(context, { nested: false }).clearSelect().select("deletion.deletedBy")

	const items = await context.db
		.selectFrom("users")
		.select(["id", "displayName"])
		.where(eb => eb.or([eb("id", "in", deleters), eb("id", "=", context.caller.userId)]))
		.where("orgId", "=", context.caller.orgId)
		.orderBy("displayName")
		.execute()

	return { items, nextCursor: null }
}
