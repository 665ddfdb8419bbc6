import { sql } from "kysely"
import { type Reader, visibleItems } from "@/core/access/access"
import { forEachItem } from "@/core/tree/candidates"

/** Those of these folders, files and versions that the caller cannot view. What lies in the trash is still theirs. */
export async function findWithdrawn(reader: Reader, ids: string[]): Promise<string[]> {
	const versions = await reader.db
		.selectFrom("fileVersions")
		.select(["id", "fileId"])
		.where(sql<boolean>`id = any(${ids})`)
		.execute()

	const fileOf = new Map(versions.map(({ id, fileId }) => [id, fileId]))
	const itemOf = (id: string): string => fileOf.get(id) ?? id

	const { rows } = await forEachItem(ids.map(itemOf), only =>
		visibleItems(reader, { inTrash: true, withLocked: true, only }).select("item.id")
	).execute(reader.db)
	const visible = new Set(rows.map(({ id }) => id))

	return ids.filter(id => !visible.has(itemOf(id)))
}
