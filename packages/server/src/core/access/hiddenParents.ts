import { sql } from "kysely"
import { isLive, itemsOf, type Reader } from "./access"
import { folderRow, holds, ownGrantsOf } from "./accessRule"
import { readerQuery } from "./readerQuery"

type Where = "live" | "deletedWithParent"

const selectFolders = readerQuery(({ db, caller }, _values: object, where: Where) =>
	itemsOf(db, caller.orgId)
		.select("item.id")
		.where(holds(caller, "view", ownGrantsOf("item.id")))
		.where(sql<boolean>`not ${holds(caller, "view", folderRow("place"))}`)
		.where("item.parentId", "is not", null)
		.where(where === "live" ? isLive : sql<boolean>`item.deleted_at is null and not ${isLive}`)
)

/** Folders that a member may view although their parent is hidden from them. They are listed at the top of Files, or of the trash. */
export async function foldersUnderHiddenParents(reader: Reader, where: Where): Promise<string[]> {
	return reader.caller.role === "admin" ? [] : (await selectFolders(reader, {}, where)).map(folder => folder.id)
}
