import type { Page, PageQuery } from "@bcs/shared/api/common"
import type { FolderGrants, Grant, Opener } from "@bcs/shared/api/grants"
import { LEVELS, levelOf } from "@bcs/shared/rules/rights"
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely"
import { z } from "zod"
import { principalIds } from "@/core/access/viewerOf"
import { requireItem } from "@/core/tree/items.queries"
import type { RequestContext } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { beyond, cursorText, mapPage, readCursor, toPage } from "@/platform/database/paging"

type Person = { id: string; displayName: string; email: string; role: string; principalIds: string[] }

export async function grantsOn({ db }: RequestContext, folderId: string): Promise<Grant[]> {
	const rows = await db
		.selectFrom("folderGrants")
		.leftJoin("users", "users.id", "folderGrants.userId")
		.leftJoin("groups", "groups.id", "folderGrants.groupId")
		.select(["principalId", "rank", "groupId", sql<string>`coalesce(users.display_name, groups.name)`.as("name")])
		.where("folderId", "=", folderId)
		.orderBy(sql`group_id is null`)
		.orderBy("name")
		.execute()

	return rows.map(({ principalId, rank, groupId, name }) => ({
		principalType: groupId ? "group" : "user",
		principalId,
		name,
		level: levelOf(rank)
	}))
}

export async function listGrants(context: RequestContext, folderId: string): Promise<FolderGrants> {
	const { scopeId } = await requireItem(context, "folder", folderId, "manage")
	const deciding = await grantsOn(context, scopeId)

	return { items: scopeId === folderId ? deciding : [], inherited: scopeId === folderId ? [] : deciding, nextCursor: null }
}

/** Whether these grants, or their role, let a row of `users` open a folder. */
export function opensBy(grants: Grant[]): RawBuilder<SqlBool> {
	const ids = grants.filter(grant => grant.level !== "none").map(grant => grant.principalId)

	return sql`(role = 'admin' or id = any(${ids}) or id in (select user_id from group_members where group_id = any(${ids})))`
}

export function activeMembers({ db, caller }: RequestContext): SelectQueryBuilder<Tables, "users", Person> {
	return db
		.selectFrom("users")
		.select(["id", "displayName", "email", "role", principalIds.as("principalIds")])
		.where(eb => eb.and({ orgId: caller.orgId, status: "active" }))
		.orderBy("email")
}

/** Explains to a manager which level these grants give a member, and through which grant. */
export function explain(member: Person, grants: Grant[]): Opener {
	const through = grants.filter(grant => member.principalIds.includes(grant.principalId))
	const isAdmin = member.role === "admin"
	const level = isAdmin ? "manage" : (LEVELS.findLast(candidate => through.some(grant => grant.level === candidate)) ?? "none")

	return { user: { id: member.id, displayName: member.displayName }, level, isAdmin, through }
}

export async function listOpeners(context: RequestContext, folderId: string, { cursor, limit }: PageQuery): Promise<Page<Opener>> {
	const grants = await grantsOn(context, (await requireItem(context, "folder", folderId, "manage")).scopeId)

	const members = await activeMembers(context)
		.where(opensBy(grants))
		.where(beyond(["email"], readCursor(cursor, z.tuple([cursorText])), "asc"))
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(members, limit, member => [member.email]),
		member => explain(member, grants)
	)
}
