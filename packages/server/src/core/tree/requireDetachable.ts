import { ApiError } from "@bcs/shared/errors"
import { sql } from "kysely"
import { underDeletion, type Reader } from "@/core/access/access"
import { folderRow, holds } from "@/core/access/accessRule"
import { asInOffice } from "@/core/access/markedFolders"
import type { FoundItem } from "./items.queries"

async function holdsUneditable({ db, caller }: Reader, folderId: string): Promise<boolean> {
	const { rows } = await sql`
		select from folders below
		where below.lineage @> array[${folderId}::uuid]
			and not ${holds(caller, "edit", folderRow("below"))} and not ${underDeletion("below.lineage")}
		limit 1`.execute(db)

	return rows.length > 0
}

/** Deleting or moving a folder affects all its subfolders, so it needs edit on each of them. */
export async function requireDetachable(reader: Reader, item: FoundItem): Promise<void> {
	if (item.builtIn) {
		throw new ApiError("built_in")
	}

	if (item.kind === "folder" && (await holdsUneditable(reader, item.id))) {
		throw (await holdsUneditable(asInOffice(reader), item.id))
			? new ApiError("forbidden", { reason: "subfolder_not_editable" })
			: new ApiError("company_network_required")
	}
}
