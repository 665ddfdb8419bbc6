import { id, type Page } from "@bcs/shared/api/common"
import { itemKind, type ItemKind } from "@bcs/shared/api/files"
import type { FoundEntry, RecentsQuery } from "@bcs/shared/api/search"
import { sql, type RawBuilder } from "kysely"
import { z } from "zod"
import { visibleItems, type Reader } from "@/core/access/access"
import { folderRow, holds } from "@/core/access/accessRule"
import { readerQuery } from "@/core/access/readerQuery"
import { firstVisible, forEachItem, idRows } from "@/core/tree/candidates"
import { readPaths } from "@/core/tree/describeItem"
import { ORDERS } from "@/core/tree/itemOrders"
import { selectEntries, toEntry } from "@/core/tree/items.queries"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { wordPatterns } from "@/platform/database/textSearch"

/** An item that may be a result, with its place in the order, which is what a cursor holds. */
export type Candidate = { id: string; position: unknown[] }

/** Gives the candidates after a position, or after the request's cursor. Fewer than `count` only at the end. */
export type NextCandidates = (after: unknown[] | undefined, count: number) => Promise<Candidate[]>

type Wanted = { ids: string[]; patterns: string[]; folderId: string; room: number }

const selectResults = readerQuery((reader, { ids, patterns, folderId, room }: Wanted) => {
	// A folder granted under a hidden one is shown at the root. Finding it from further up would tell where it really lies.
	const isShownInFolder = sql<boolean>`(${folderId}::uuid = place.lineage[1] or ${folderId}::uuid = any(place.lineage) and not exists (
		select from folders way where way.id = any(place.lineage[array_position(place.lineage, ${folderId}::uuid):])
			and not ${holds(reader.caller, "view", folderRow("way"))} ${plannerFence}
	))`

	return forEachItem(
		ids,
		only =>
			selectEntries(visibleItems(reader, { only, withLocked: true }), reader.caller)
				.select("place.lineage")
				.where("item.parentId", "is not", null)
				.where(sql<boolean>`place.lineage[1] = ${reader.caller.rootFolderId} and item.search_name like all(${patterns})`)
				.where(isShownInFolder),
		room
	)
})

/** The first candidates that the caller may view and that fit the query, each with its path. */
export async function pageOfResults(reader: Reader, query: RecentsQuery & { q?: string }, next: NextCandidates): Promise<Page<FoundEntry>> {
	const { q, folderId = reader.caller.rootFolderId, limit } = query

	const rows = await firstVisible(
		limit + 1,
		(after: Candidate | undefined, count) => next(after?.position, count),
		async (candidates, room) => {
			const positions = new Map(candidates.map(candidate => [candidate.id, candidate.position]))
			const found = await selectResults(reader, { ids: [...positions.keys()], patterns: wordPatterns(q), folderId, room })

			return found.map(row => ({ ...row, position: positions.get(row.id) ?? [] }))
		}
	)

	const page = toPage(rows, limit, row => row.position)
	const pathOf = await readPaths(reader, page.items)

	return mapPage(page, row => ({ ...toEntry(row), path: pathOf(row) }))
}

export function itemsWithIds(ids: string[]): RawBuilder<unknown> {
	return sql`select one.* from ${idRows(ids)} wanted, lateral (select * from items where id = wanted ${plannerFence}) one`
}

/** These rows of `items` in the order of a folder's list. Every page reads them all, and keeps only the first. */
export function inOrder({ db }: Reader, items: RawBuilder<unknown>, { sort = "name", direction, cursor }: RecentsQuery): NextCandidates {
	const { column, key } = ORDERS[sort]
	const start = readCursor(cursor, z.tuple([itemKind, key, id]))

	return async (after = start, count) => {
		const [kind, ...place] = after ?? []
		const isLater = after ? sql`(kind < ${kind} or kind = ${kind} and ${beyond([column, "id"], place, direction)})` : sql`true`

		const { rows } = await sql<{ id: string; kind: ItemKind; key: string | number }>`
			select id, kind, ${column} as key from (${items}) item where deleted_at is null and ${isLater}
			order by kind desc, key ${sql.raw(direction)}, id ${sql.raw(direction)} limit ${count}`.execute(db)

		return rows.map(row => ({ id: row.id, position: [row.kind, row.key, row.id] }))
	}
}
