import type { ItemKind } from "@bcs/shared/api/files"
import { numberedName, SORT_NAME_LENGTH, sortNameOf } from "@bcs/shared/rules/names"
import { foldForSearch } from "@bcs/shared/rules/text"
import { range } from "es-toolkit"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Db } from "@/platform/database/db"
import { wordPatterns } from "@/platform/database/textSearch"

/** A name with the forms that it is searched and sorted by. */
export function nameColumns(name: string): { name: string; searchName: string; sortName: string } {
	return { name, searchName: foldForSearch(name), sortName: sortNameOf(name) }
}

/** A prefilter: true for every item whose name contains the words, and for a few others. It needs only `sort_name`, which is indexed. */
export function mayContain(typed: string): RawBuilder<SqlBool> {
	const patterns = wordPatterns(typed).map(pattern => pattern.replace(/\d+/g, "%$&"))

	return sql`(sort_name like all(${patterns}) or octet_length(sort_name) >= ${SORT_NAME_LENGTH})`
}

/** The name itself if no live item of the folder has it, else "name (2)" or the first free number after that. */
export async function freeName(db: Db, folderId: string, name: string, kind: ItemKind): Promise<string> {
	for (let first = 1, count = 4; ; first += count, count *= 4) {
		const candidates = range(first, first + count).map(number => (number === 1 ? name : numberedName(name, number, kind)))

		const rows = await db
			.selectFrom("items")
			.select("name")
			.where("parentId", "=", folderId)
			.where("deletedAt", "is", null)
			.where(eb => eb("name", "=", eb.fn.any(eb.val(candidates))))
			.execute()

		const taken = new Set(rows.map(row => row.name))
		const free = candidates.find(candidate => !taken.has(candidate))

		if (free !== undefined) {
			return free
		}
	}
}
