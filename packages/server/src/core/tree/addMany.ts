import { sql } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import { recordAudit } from "@/core/audit/recordAudit"
import { precompiled } from "@/platform/database/prepared"
import { auditUpload } from "./addFile"
import type { Content } from "./addVersion"
import type { TreeChange } from "./changeTree"
import { nameColumns } from "./itemNames"

/** A file if it has `content`, else a folder. */
export type Addition = { parentId: string; name: string; modifiedAt?: string; content?: Content }

// In the order of their names, so that two transactions do not each wait for a name that the other has taken.
// "is true" makes PostgreSQL hash the added ids. As a join, it would scan them all again for each file.
const insertUnlessTaken = precompiled(
	(_db, { orgId, userId, at, rows }: { orgId: string; userId: string; at: Date; rows: string }) => sql<{ id: string }>`
		with wanted as (
			select * from json_to_recordset(${rows}) as wanted(
				id uuid, kind text, "parentId" uuid, name text, "searchName" text, "sortName" text, "modifiedAt" timestamptz,
				"versionId" uuid, "objectKey" text, size bigint, mime text, sha256 text
			)
		), added as (
			insert into items (id, org_id, kind, parent_id, name, search_name, sort_name, owner_id, current_version_id, size, mime, updated_at, modified_at)
			select id, ${orgId}, kind, "parentId", name, "searchName", "sortName", ${userId}, "versionId", coalesce(size, 0), mime, ${at}, "modifiedAt"
			from wanted order by "parentId", name collate "C", id
			on conflict (parent_id, name) where deleted_at is null do nothing returning id
		), versions as (
			insert into file_versions (id, org_id, file_id, number, object_key, size, mime, sha256, created_by, created_at, modified_at)
			select "versionId", ${orgId}, id, 1, "objectKey", size, mime, sha256, ${userId}, ${at}, "modifiedAt"
			from wanted where kind = 'file' and (id in (select id from added)) is true
		)
		select id from added`
)

/** Adds items with one statement, and audits each. Gives each one's id, or null where its name is taken. Rights are the caller's to check. */
export async function addMany(change: TreeChange, additions: Addition[]): Promise<(string | null)[]> {
	const { orgId, userId } = change.caller
	const wanted = additions.map(addition => ({ id: timeOrderedId(), addition }))

	const rows = wanted.map(({ id, addition: { parentId, name, modifiedAt, content } }) =>
		Object.assign(
			{ id, kind: content ? "file" : "folder", parentId, modifiedAt, versionId: content && timeOrderedId() },
			nameColumns(name),
			content
		)
	)

	const inserted = await insertUnlessTaken(change.db, { orgId, userId, at: change.now(), rows: JSON.stringify(rows) })
	const added = new Set(inserted.map(row => row.id))

	return Promise.all(
		wanted.map(async ({ id, addition: { name, content } }) => {
			if (!added.has(id)) {
				return null
			}

			await (content
				? auditUpload(change, { id, name }, content, 1)
				: recordAudit(change, "create_folder", { type: "folder", id }, { name }))

			return id
		})
	)
}
