import { ApiError } from "@bcs/shared/errors"
import { sql } from "kysely"
import { underDeletion, type Reader } from "@/core/access/access"
import { folderRow, holds } from "@/core/access/accessRule"
import type { FoundItem } from "./items.queries"

/** Deleting or moving a folder affects all its subfolders, so it needs edit on each of them. */
export async function requireDetachable({ db, caller }: Reader, item: FoundItem): Promise<void> {
	if (item.builtIn) {
		throw new ApiError("built_in")
	}

	if (item.kind === "file") {
		return
	}

	const { rows } = await sql`
		select from folders below
		where below.lineage @> array[${item.id}::uuid]
			and not ${holds(caller, "edit", folderRow("below"))} and not ${underDeletion("below.lineage")}
		limit 1`.execute(db)

	if (rows.length > 0) {
		throw new ApiError("forbidden")
	}
}
