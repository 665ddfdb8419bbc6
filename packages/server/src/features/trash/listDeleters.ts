import { id, type Page, type Person } from "@bcs/shared/api/common"
import type { DeletersQuery } from "@bcs/shared/api/trash"
import { sql } from "kysely"
import { z } from "zod"
import { fewFolders } from "@/core/access/fewFolders"
import { foldersUnderHiddenParents } from "@/core/access/hiddenParents"
import { idRows, mayBeVisible } from "@/core/tree/candidates"
import type { RequestContext } from "@/platform/context"
import { beyond, cursorText, readCursor, toPage } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import { isInTrash } from "./findDeletions"
import { isBeingPurged, nearestDeletedFolder } from "./trash.queries"

/** Who deleted what the caller sees in the trash. Unlike the list of colleagues, it includes those who have left. */
export async function listDeleters(context: RequestContext, { cursor, limit }: DeletersQuery): Promise<Page<Person>> {
	const { db, caller } = context
	const folders = await fewFolders(context)
	const listed = sql`${isInTrash} and not ${isBeingPurged(sql`item.id`)}`

	const hasDeleted = folders
		? sql`person.id in (
			select deleted_by from ${idRows(folders)} folder, lateral (select id, deleted_by from items item where rights_folder_id = folder and ${listed} ${plannerFence}) item
		)`
		: sql`(
			select true from items item where org_id = ${caller.orgId} and deleted_by = person.id and ${listed} and ${mayBeVisible(context)}
			order by deleted_at desc limit 1
		)`

	const deletedHiddenParent = sql`person.id in (
		select (select deleted_by from items where id = ${nearestDeletedFolder}) from folders place
		where place.id = any(${await foldersUnderHiddenParents(context, "deletedWithParent")})
	)`

	const { rows } = await sql<Person>`
		select id, display_name from (
			select id, display_name from users
			where org_id = ${caller.orgId} and ${beyond(["displayName", "id"], readCursor(cursor, z.tuple([cursorText, id])), "asc")}
			order by display_name, id ${plannerFence}
		) person
		where id = ${caller.userId} or ${hasDeleted} or ${deletedHiddenParent} order by display_name, id limit ${limit + 1}`.execute(db)

	return toPage(rows, limit, person => [person.displayName, person.id])
}
