import type { SearchQuery } from "@bcs/shared/api/search"
import { foldForSearch, lengthOf } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { holds, ownGrantsOf } from "@/core/access/accessRule"
import { beyond } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { idRows } from "./candidates"
import { mayContain } from "./itemNames"

/** Asks for `count` candidates with ids below `before`. Ids begin with the time they were made, so these are the newest. */
export type NameSearch = Pick<SearchQuery, "q" | "kind"> & { before: string | undefined; count: number }

/** How many of the newest items are scanned before the name index is used. It takes about a millisecond. */
export const SCAN_LENGTH = 2000

/** The most items that `findInFolders` scans. It takes about 30 ms. */
const FEW_ITEMS = 100_000

/** Extra candidates are fetched, since a second scan would cost more when some turn out not to match. */
const SPARE = 10

function olderThan(before: string | undefined): RawBuilder<unknown> {
	return beyond(["id"], before ? [before] : undefined, "desc")
}

function ofKind(kind: NameSearch["kind"]): RawBuilder<unknown> {
	return kind ? sql`kind = ${sql.lit(kind)}` : sql`true`
}

/** Scans the names of the items that take their rights from these folders. Gives undefined if there are too many. */
export async function findInFolders(
	{ db, caller }: Reader,
	folders: string[],
	{ q, kind, before, count }: NameSearch
): Promise<string[] | undefined> {
	// A folder that is not listed through its parent has grants of its own, or keeps the rights of the folder it came from.
	const { rows } = await sql<{ complete: boolean; ids: string[] | null }>`
		with folder as (select ${idRows(folders)} as id)
		select count(*) < ${FEW_ITEMS} as complete,
			(array_agg(id order by id desc) filter (where ${mayContain(q)} and ${olderThan(before)}))[1:${count * SPARE}] as ids
		from (
			select item.* from folder, lateral (select id, sort_name from items where parent_id = folder.id and ${ofKind(kind)} ${plannerFence}) item
			union all
			select id, sort_name from items where ${ofKind(kind)} and parent_id not in (table folder) and id = any(array(
				select id from items where rights_from_id = any(array(table folder))
				union all
				select id from folder where ${holds(caller, "view", ownGrantsOf("folder.id"))}
			))
			limit ${FEW_ITEMS}
		) own`.execute(db)

	return rows[0]?.complete ? (rows[0].ids ?? []) : undefined
}

/** A common word fills its page from the newest items. Any other is looked up in the index of names, one period after another. */
export async function findInOrganisation(
	reader: Reader,
	{ q, kind, before, count }: NameSearch,
	narrowing: RawBuilder<SqlBool> = sql`true`
): Promise<string[]> {
	const { orgId } = reader.caller
	const folded = foldForSearch(q)

	// Folders are few among the files, and have indexes of their own.
	const indexedKind = ofKind(kind === "folder" ? kind : undefined)
	const items = sql`items where org_id = ${orgId} and ${indexedKind}`
	const newest = sql`from ${items} and ${olderThan(before)} order by id desc`
	const isMatch = sql`strpos(search_name, ${folded}) > 0 and ${ofKind(kind)} and ${narrowing}`
	const columns = sql`id, org_id, kind, search_name, rights_folder_id`

	const scanned = await sql<{ id: string }>`
		select id from (select ${columns} ${newest} limit ${SCAN_LENGTH}) item where ${isMatch} order by id desc limit ${count}`.execute(reader.db)

	if (scanned.rows.length === count) {
		return scanned.rows.map(row => row.id)
	}

	// With no `order by` outside, the recursion stops as soon as the limit is reached.
	const indexed = await sql<{ id: string }>`
		with recursive periods(period) as (
			select (select period_of(id) ${newest} limit 1)
			union all
			select (select period_of(id) from ${items} and id < first_id_in(period) order by id desc limit 1)
			from periods where period is not null
		)
		select match.id from periods, lateral (
			select id from (
				select * from (
					select ${columns} from items
					where name_marks(org_id, period_of(id), search_name, 1) @> name_marks(${orgId}, period, ${folded}, ${Math.min(lengthOf(folded), 3)})
						and ${indexedKind}
					${plannerFence}
				) candidate
				where org_id = ${orgId} and ${olderThan(before)} order by id desc ${plannerFence}
			) item
			where ${isMatch} ${plannerFence}
		) match
		limit ${count}`.execute(reader.db)

	return indexed.rows.map(row => row.id)
}
