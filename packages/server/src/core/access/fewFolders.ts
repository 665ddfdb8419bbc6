import { sql } from "kysely"
import { holds, type Reader } from "./access"
import { readerQuery } from "./readerQuery"

/** Past this many, a member sees enough of the organisation for its own indexes to fill their page sooner. */
export const FEW_FOLDERS = 2000

const selectFolders = readerQuery(
	({ caller }) => sql<{ id: string }>`
		select below.id from folders scope, lateral (select id from folders where scope_id = scope.id offset 0) below
		where ${holds(caller, "view", "scope.id")} limit ${sql.lit(FEW_FOLDERS + 1)}`
)

/** The folders that the caller may view, where they are few. A list that starts from them costs the same in an organisation of any size. */
export async function fewFolders(reader: Reader): Promise<string[] | undefined> {
	if (reader.caller.role === "admin") {
		return undefined
	}

	const folders = await selectFolders(reader, {})

	return folders.length > FEW_FOLDERS ? undefined : folders.map(folder => folder.id)
}
