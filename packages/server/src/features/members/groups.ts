import type { Page, PageQuery } from "@bcs/shared/api/common"
import type { CreateGroupBody, Group, UpdateGroupBody } from "@bcs/shared/api/members"
import { ApiError } from "@bcs/shared/errors"
import { requireNoConflict } from "@bcs/shared/rules/conflicts"
import { membersAfter } from "@bcs/shared/rules/groups"
import { difference, uniq } from "es-toolkit"
import { sql, type SelectQueryBuilder } from "kysely"
import pg from "pg"
import { z } from "zod"
import { recordAudit } from "@/core/audit/recordAudit"
import type { Context } from "@/platform/context"
import { violates } from "@/platform/database/connect"
import type { Tables } from "@/platform/database/db"
import { beyond, cursorText, readCursor, toPage } from "@/platform/database/paging"
import { dropGrants } from "./dropGrants"

const FOREIGN_KEY_VIOLATION = "23503"

function selectGroups({ db, caller }: Context): SelectQueryBuilder<Tables, "groups", Group> {
	return db
		.selectFrom("groups")
		.select([
			"id",
			"name",
			"builtIn",
			sql<string[]>`array(select user_id from group_members where group_id = groups.id)`.as("memberIds")
		])
		.where("orgId", "=", caller.orgId)
}

export function requireGroup(context: Context, id: string): Promise<Group> {
	return selectGroups(context)
		.where("id", "=", id)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

export async function listGroups(context: Context, { cursor, limit }: PageQuery): Promise<Page<Group>> {
	const rows = await selectGroups(context)
		.where(beyond(["name"], readCursor(cursor, z.tuple([cursorText])), "asc"))
		.orderBy("name")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.name])
}

function refuseTakenName(error: unknown): never {
	throw violates(error, "groups_name") ? new ApiError("name_taken") : error
}

/** Returns the names of the members added and removed, for the audit log. */
async function setMembers(
	{ db, caller }: Context,
	group: Pick<Group, "id" | "memberIds">,
	wanted: string[]
): Promise<{ added: string[]; removed: string[] }> {
	const added = difference(uniq(wanted), group.memberIds)
	const removed = difference(group.memberIds, wanted)

	async function namesOf(ids: string[]): Promise<string[]> {
		const rows = await db
			.selectFrom("users")
			.select("displayName")
			.where("orgId", "=", caller.orgId)
			.where(sql<boolean>`id = any(${ids})`)
			.execute()

		if (rows.length < ids.length) {
			throw new ApiError("not_found")
		}

		return rows.map(row => row.displayName)
	}

	const names = { added: await namesOf(added), removed: await namesOf(removed) }

	await sql`delete from group_members where group_id = ${group.id} and user_id = any(${removed})`.execute(db)
	await sql`insert into group_members (org_id, group_id, user_id) select ${caller.orgId}, ${group.id}, unnest(${added}::uuid[])`.execute(
		db
	)

	return names
}

export async function createGroup(change: Context, { name, memberIds }: CreateGroupBody): Promise<Group> {
	const { id } = await change.db
		.insertInto("groups")
		.values({ orgId: change.caller.orgId, name })
		.returning("id")
		.executeTakeFirstOrThrow()
		.catch(refuseTakenName)

	await recordAudit(
		change,
		"group_create",
		{ type: "group", id },
		{ name, ...(await setMembers(change, { id, memberIds: [] }, memberIds)) }
	)

	return requireGroup(change, id)
}

export async function updateGroup(change: Context, id: string, wanted: UpdateGroupBody): Promise<Group> {
	const group = await requireGroup(change, id)
	const { name = group.name } = wanted

	if (group.builtIn === "everyone") {
		throw new ApiError("built_in")
	}

	requireNoConflict({ name: group.name }, wanted)

	await change.db.updateTable("groups").set({ name }).where("id", "=", id).execute().catch(refuseTakenName)

	const renaming = name === group.name ? {} : { before: group.name, after: name }
	const { added, removed } = await setMembers(change, group, membersAfter(group.memberIds, wanted))

	if (name !== group.name || added.length > 0 || removed.length > 0) {
		await recordAudit(change, "group_change", { type: "group", id }, { name, ...renaming, added, removed })
	}

	return requireGroup(change, id)
}

/** Refused while a rule or a folder's grant names the group. A deleted folder's grants cannot be edited, so those go with the group. */
export async function deleteGroup(change: Context, id: string): Promise<void> {
	const group = await requireGroup(change, id)

	if (group.builtIn) {
		throw new ApiError("built_in")
	}

	await dropGrants(change, id, "onDeletedFolders")

	try {
		await change.db.deleteFrom("groups").where("id", "=", id).execute()
	} catch (error) {
		throw error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION ? new ApiError("group_in_use") : error
	}

	await recordAudit(change, "group_delete", { type: "group", id }, { name: group.name })
}
