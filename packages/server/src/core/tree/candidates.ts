import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely"
import { type ItemId, type Reader } from "@/core/access/access"
import { holds } from "@/core/access/accessRule"
import { plannerFence } from "@/platform/database/plannerFence"

const MOST_AT_ONCE = 10_000

/** A list of ids as rows. The subquery hides the list's length from the planner, which would otherwise replan at each call. */
export function idRows(ids: string[]): RawBuilder<unknown> {
	return sql`unnest((select ${ids}::uuid[]))`
}

/** Runs a single-item query for each id, in order. It stays a primary key lookup even when statistics are stale. */
export function forEachItem<Row>(ids: string[], query: (only: ItemId) => Expression<Row>, limit?: number): RawBuilder<Row> {
	return sql`
		select found.* from ${idRows(ids)} with ordinality wanted(id, position), lateral (select * from ${query(sql`wanted.id`)} one ${plannerFence}) found
		order by wanted.position ${limit === undefined ? sql`` : sql`limit ${limit}`}`
}

/** A cheap filter on rows of `items`, ahead of `visibleItems`. "is true" keeps it a filter, which leaves an index's order intact. */
export function mayBeVisible({ caller }: Reader): RawBuilder<SqlBool> {
	return sql`(${holds(caller, "view", { id: sql`rights_folder_id` })}) is true`
}

/**
 * The first `wanted` rows of a list whose candidates come cheaply from an index, and whose rows come from the full access check.
 * `next` gives the candidates after one, fewer than `count` only at the end, and `admit` the rows for the first `room` of them that pass.
 */
export async function firstVisible<Candidate, Row>(
	wanted: number,
	next: (after: Candidate | undefined, count: number) => Promise<Candidate[]>,
	admit: (candidates: Candidate[], room: number) => Promise<Row[]>
): Promise<Row[]> {
	const rows: Row[] = []
	let after: Candidate | undefined

	for (let count = Math.ceil(wanted * 1.25); rows.length < wanted; count = Math.min(count * 4, MOST_AT_ONCE)) {
		const candidates = await next(after, count)

		rows.push(...(candidates.length > 0 ? await admit(candidates, wanted - rows.length) : []))
		after = candidates.at(-1)

		if (candidates.length < count) {
			break
		}
	}

	return rows
}
