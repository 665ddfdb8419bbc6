import { id, instant, type Page } from "@bcs/shared/api/common"
import type { FoundEntry, RecentsQuery } from "@bcs/shared/api/search"
import { sql } from "kysely"
import { z } from "zod"
import type { Reader } from "@/core/access/access"
import { requireItem } from "@/core/tree/items.queries"
import { beyond, readCursor } from "@/platform/database/paging"
import { inOrder, itemsWithIds, pageOfResults } from "./results"

/** How many of a member's latest uses of files are looked at. */
const USES = 1000

type Use = { id: string; usedAt: string }

/** Each file once, the latest first. A voucher stands for its file. */
async function latestUses({ db, caller }: Reader, after?: unknown[]): Promise<Use[]> {
	const { rows } = await sql<Use>`
		select * from (
			select coalesce((select file_id from vouchers where vouchers.id = target_id::uuid), target_id::uuid) as id, max(at) as used_at
			from (
				(
					select target_id, at from audit_entries where user_id = ${caller.userId} and is_use_of_file(action, target_type, detail)
					order by at desc limit ${USES}
				)
				union all
				(select target_id, at from repeated_views where user_id = ${caller.userId} order by at desc limit ${USES})
			) use
			group by 1
		) file
		where ${beyond(["usedAt", "id"], after, "desc")} order by used_at desc, id desc`.execute(db)

	return rows
}

export async function listRecents(reader: Reader, query: RecentsQuery): Promise<Page<FoundEntry>> {
	if (query.folderId) {
		await requireItem(reader, "folder", query.folderId, "view")
	}

	if (query.sort) {
		const uses = await latestUses(reader)

		return pageOfResults(reader, query, inOrder(reader, itemsWithIds(uses.map(use => use.id)), query))
	}

	const start = readCursor(query.cursor, z.tuple([instant, id]))

	return pageOfResults(reader, query, async (after = start) => {
		const uses = await latestUses(reader, after)

		return uses.map(use => ({ id: use.id, position: [use.usedAt, use.id] }))
	})
}
