import { ApiError } from "@bcs/shared/errors"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import { underDeletion, type Reader } from "./access"
import { holds } from "./accessRule"

/** For a query that has `organisations` in it. Null where no folder is marked. */
export const lastMarkedAt = sql<
	string | null
>`(select max(marked_at) from folders where org_id = organisations.id and marked_at is not null)`

/** The same reader on a company network. Use it only to explain what was left out or refused, never for what is sent. */
export function asInOffice({ db, caller }: Reader): Reader {
	return { db, caller: { ...caller, marksLocked: false } }
}

/**
 * Runs the access check for one item. Where only the caller's network keeps it from them, that is a 403 and not a 404.
 * What it finds is noted, so that a running transfer can be stopped and the app told to keep no copy.
 */
export async function openItem<Found>(
	reader: Reader,
	find: (reader: Reader) => Promise<Found | undefined>,
	describe: (found: Found) => { id: string; isMarked: boolean }
): Promise<Found | undefined> {
	const found = await find(reader)
	const withheld = !found && reader.caller.marksLocked ? await find(asInOffice(reader)) : undefined

	if (withheld && describe(withheld).isMarked) {
		throw new ApiError("company_network_required")
	}

	if (found) {
		const { id, isMarked } = describe(found)

		reader.caller.opened?.set(id, isMarked)
	}

	return found
}

/** Whether these folders are or hold one that the caller could view, were they on a company network. */
export async function holdLockedFolder(reader: Reader, folderIds: string[], { inTrash = false } = {}): Promise<boolean> {
	if (!reader.caller.marksLocked) {
		return false
	}

	const { rows } = await sql`
		select from folders rights
		where org_id = ${reader.caller.orgId} and mark_id is not null and lineage && ${folderIds}::uuid[]
			and ${holds(asInOffice(reader).caller, "view")} and ${inTrash ? sql`true` : sql`not ${underDeletion("rights.lineage")}`}
		limit 1`.execute(reader.db)

	return rows.length > 0
}

/** Whether any of these items is for company networks only. `below` leaves out the marked folders themselves, whose names are no secret. */
export function anyIsMarked(ids: RawBuilder<unknown>, { below = false } = {}): RawBuilder<SqlBool> {
	return sql`exists (
		select from items named join folders rights on rights.id = named.rights_folder_id
		where named.id = any(${ids}) and ${below ? sql`rights.mark_id <> named.id` : sql`rights.mark_id is not null`}
	)`
}
