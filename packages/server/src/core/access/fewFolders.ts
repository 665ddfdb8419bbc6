import { sql } from "kysely"
import { plannerFence } from "@/platform/database/plannerFence"
import type { Reader } from "./access"
import { holds } from "./accessRule"
import { readerQuery } from "./readerQuery"

/** A member who sees more folders than this gets a page sooner from the organisation-wide indexes. */
export const FEW_FOLDERS = 2000

const selectFolders = readerQuery(
	({ caller }) => sql<{ id: string }>`
		select below.id from folders scope, lateral (select id from folders where scope_id = scope.id ${plannerFence}) below
		where ${holds(caller, "view", { id: sql`below.id`, scopeId: sql`scope.id` })} limit ${sql.lit(FEW_FOLDERS + 1)}`
)

/** The folders that the caller may view, where they are few. A list that starts from them costs the same in an organisation of any size. */
export async function fewFolders(reader: Reader): Promise<string[] | undefined> {
	if (reader.caller.role === "admin") {
		return undefined
	}

	const folders = await selectFolders(reader, {})

	return folders.length > FEW_FOLDERS ? undefined : folders.map(folder => folder.id)
}
