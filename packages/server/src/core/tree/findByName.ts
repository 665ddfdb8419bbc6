import type { SearchQuery } from "@bcs/shared/api/search"
import { lengthOf, searchWords } from "@bcs/shared/rules/text"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Reader } from "@/core/access/access"
import { holds, ownGrantsOf } from "@/core/access/accessRule"
import { beyond } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { wordPatterns } from "@/platform/database/textSearch"
import { idRows } from "./candidates"
import { mayContain } from "./itemNames"

/** Asks for `count` candidates with ids below `before`. Ids begin with the time they were made, so these are the newest. */
export type NameSearch = Pick<SearchQuery, "q" | "kind"> & { before: string | undefined; count: number }

/** How many of the newest items are scanned before the name index is used. It takes about a millisecond. */
export const SCAN_LENGTH = 2000

/** The most items that `findInFolders` scans. It takes about 30 ms. */
export const FEW_ITEMS = 100_000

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

/** Folders are few among the files, and have indexes of their own. */
function indexedKind(kind: NameSearch["kind"]): RawBuilder<unknown> {
	return ofKind(kind === "folder" ? kind : undefined)
}

function isMatch({ q, kind }: Pick<NameSearch, "q" | "kind">, narrowing: RawBuilder<SqlBool>): RawBuilder<SqlBool> {
	return sql`search_name like all(${wordPatterns(q)}) and ${ofKind(kind)} and ${narrowing}`
}

/**
 * The rows of `items` that match, newest first, from the index of names. It is read one period after another,
 * and with no `order by` outside, only until a limit is reached.
 */
export function indexedMatches(
	{ caller: { orgId } }: Reader,
	search: Omit<NameSearch, "count">,
	narrowing: RawBuilder<SqlBool>
): RawBuilder<unknown> {
	const items = sql`items where org_id = ${orgId} and ${indexedKind(search.kind)}`
	const marks = searchWords(search.q).map(word => sql`name_marks(${orgId}, period, ${word}, ${Math.min(lengthOf(word), 3)})`)

	return sql`
		with recursive periods(period) as (
			select (select period_of(id) from ${items} and ${olderThan(search.before)} order by id desc limit 1)
			union all
			select (select period_of(id) from ${items} and id < first_id_in(period) order by id desc limit 1)
			from periods where period is not null
		)
		select match.* from periods, lateral (
			select * from (
				select * from (
					select * from items
					where name_marks(org_id, period_of(id), search_name, 1) @> (${sql.join(marks, sql` || `)}) and ${indexedKind(search.kind)}
					${plannerFence}
				) candidate
				where org_id = ${orgId} and ${olderThan(search.before)} order by id desc ${plannerFence}
			) item
			where ${isMatch(search, narrowing)} ${plannerFence}
		) match
		where period is not null`
}

/** A common word fills its page from the newest items. Any other is looked up in the index of names. */
export async function findInOrganisation(
	reader: Reader,
	search: NameSearch,
	narrowing: RawBuilder<SqlBool> = sql`true`
): Promise<string[]> {
	const { kind, before, count } = search

	const scanned = await sql<{ id: string }>`
		select id from (
			select * from items where org_id = ${reader.caller.orgId} and ${indexedKind(kind)} and ${olderThan(before)}
			order by id desc limit ${SCAN_LENGTH}
		) item
		where ${isMatch(search, narrowing)} order by id desc limit ${count}`.execute(reader.db)

	if (scanned.rows.length === count) {
		return scanned.rows.map(row => row.id)
	}

	const indexed = await sql<{ id: string }>`select id from (${indexedMatches(reader, search, narrowing)}) item limit ${count}`.execute(
		reader.db
	)

	return indexed.rows.map(row => row.id)
}
