import { id, instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import { itemKind } from "@bcs/shared/api/files"
import type { TrashedFolder, TrashEntry, TrashFilter, TrashQuery, TrashRef } from "@bcs/shared/api/trash"
import { ApiError } from "@bcs/shared/errors"
import { orderBy } from "es-toolkit"
import { sql } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { fewFolders } from "@/core/access/fewFolders"
import { foldersUnderHiddenParents } from "@/core/access/hiddenParents"
import { openItem } from "@/core/access/markedFolders"
import { firstVisible } from "@/core/tree/candidates"
import { findInOrganisation } from "@/core/tree/findByName"
import { markOf } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"
import { beyond, cursorText, readCursor, toPage } from "@/platform/database/paging"
import { containsText, wordPatterns } from "@/platform/database/textSearch"
import { deletedAsAsked, findDeleted, findDeletedAmong, findInsideDeleted, isAfter, type Position, type TrashRange } from "./findDeletions"
import { purgedInside } from "./purgedInside"
import { trashedCards } from "./trashedCards"
import { toTrashEntries, trashedItems, type TrashedRow, type DeletedAs } from "./trashedItems"

/** Text found in fewer names than this is looked up in the name index. For commoner text the trash itself is scanned. */
export const RARE_NAME = 100

const trashPosition = z.tuple([instant, id]).transform(([deletedAt, id]) => ({ deletedAt, id }))

function latestFirst<Row extends Position>(rows: Row[]): Row[] {
	return orderBy(rows, ["deletedAt", "id"], ["desc"])
}

/** The first `wanted` files and folders after a position. */
async function firstItems(
	context: RequestContext,
	filter: TrashFilter,
	start: Position | undefined,
	wanted: number
): Promise<TrashedRow[]> {
	const { q } = filter

	function firstDeletedAs(deletedAs: DeletedAs, find: (range: TrashRange) => Promise<Position[]>): Promise<TrashedRow[]> {
		return firstVisible<Position, TrashedRow>(
			wanted,
			(after = start, count) => find({ filter, after, count }),
			(found, room) => trashedItems(context, { ids: found.map(item => item.id), room, patterns: wordPatterns(q) }, deletedAs)
		)
	}

	const named = q ? await findInOrganisation(context, { q, before: undefined, count: RARE_NAME }) : undefined

	if (named && named.length < RARE_NAME) {
		return firstDeletedAs("either", range => findDeletedAmong(context, named, range))
	}

	const folders = await fewFolders(context)
	const alone = await firstDeletedAs("alone", range => findDeleted(context, folders, range))
	const adopted = q ? [] : await foldersUnderHiddenParents(context, "deletedWithParent")

	const inside = await firstDeletedAs("inside", async range => {
		if (q) {
			return findInsideDeleted(context, q, range)
		}

		return adopted.length > 0 ? findDeletedAmong(context, adopted, range) : []
	})

	return latestFirst([...alone, ...inside]).slice(0, wanted)
}

/** Files, folders and cards together, the latest deletion first. */
export async function listTrash(context: RequestContext, { cursor, limit, ...filter }: TrashQuery): Promise<Page<TrashEntry>> {
	const { q } = filter
	const start = readCursor(cursor, trashPosition)
	const rows = await firstItems(context, filter, start, limit + 1)

	const cards = await trashedCards(
		context,
		sql`${deletedAsAsked(filter, "card")} and ${isAfter(start, "card")} and ${q ? containsText("card.searchText", q) : sql`true`}`,
		limit + 1
	)

	return toPage(latestFirst([...(await toTrashEntries(context, rows)), ...cards]), limit, entry => [entry.deletedAt, entry.id])
}

export async function describeTrashed(context: RequestContext, { kind, id }: TrashRef): Promise<TrashEntry> {
	const find = async (reader: Reader): Promise<TrashedRow | undefined> =>
		(await trashedItems(reader, { ids: [id], room: 1, patterns: [] }, "either"))[0]
	const row = kind === "card" ? undefined : await openItem(context, find, markOf)
	const [entry] = row ? await toTrashEntries(context, [row]) : await trashedCards(context, sql`card.id = ${id}`, 1)

	if (entry?.kind !== kind) {
		throw new ApiError("not_found")
	}

	return entry
}

export async function describeTrashedFolder(context: RequestContext, id: string): Promise<TrashedFolder> {
	return { ...(await describeTrashed(context, { kind: "folder", id })), purgedFiles: await purgedInside(context, id) }
}

/** What comes back with a deleted folder, subfolders first. What was deleted from it earlier has its own row in the trash. */
export async function listInsideTrashed(
	context: RequestContext,
	folderId: string,
	{ cursor, limit }: PageQuery
): Promise<Page<TrashEntry>> {
	await describeTrashed(context, { kind: "folder", id: folderId })

	const [cursorKind = "folder", ...position] = readCursor(cursor, z.tuple([itemKind, cursorText, id])) ?? []
	const rows: TrashedRow[] = []

	for (const kind of itemKind.options.slice(itemKind.options.indexOf(cursorKind))) {
		const start = cursor && kind === cursorKind ? position : undefined

		const children = (after: { sortName: string; id: string } | undefined, count: number) =>
			context.db
				.selectFrom("items")
				.select(["sortName", "id"])
				.where(eb => eb.and({ parentId: folderId, kind }))
				.where(beyond(["sortName", "id"], after ? [after.sortName, after.id] : start, "asc"))
				.orderBy("sortName")
				.orderBy("id")
				.limit(count)
				.execute()

		const admitted = await firstVisible(limit + 1 - rows.length, children, (found, room) =>
			trashedItems(context, { ids: found.map(item => item.id), room, patterns: [] }, "inside")
		)

		rows.push(...admitted)
	}

	const page = toPage(rows, limit, row => [row.kind, row.sortName, row.id])

	return { ...page, items: await toTrashEntries(context, page.items) }
}
