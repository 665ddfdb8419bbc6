import type { Page } from "@bcs/shared/api/common"
import type { FirstSteps, Member, MembersQuery } from "@bcs/shared/api/members"
import { ApiError } from "@bcs/shared/errors"
import { matcherFor } from "@bcs/shared/rules/text"
import { sql, type SelectQueryBuilder } from "kysely"
import { z } from "zod"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { beyond, cursorText, readCursor, toPage } from "@/platform/database/paging"

function selectMembers({ db, caller }: Context): SelectQueryBuilder<Tables, "users", Member> {
	return db
		.selectFrom("users")
		.select(["id", "email", "displayName", "role", "status", "passwordEnded"])
		.select(sql<string[]>`array(select group_id from group_members where user_id = users.id)`.as("groupIds"))
		.where("orgId", "=", caller.orgId)
}

export function requireMember(context: Context, id: string): Promise<Member> {
	return selectMembers(context)
		.where("id", "=", id)
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

/** A company has few enough names to fold here, by the rule of every other search. They arrive joined by control characters. */
async function idsMatching({ db, caller }: Context, typed: string): Promise<string[]> {
	const { ids, names } = await db
		.selectFrom("users")
		.select([sql<string[]>`array_agg(id)`.as("ids"), sql<string>`string_agg(display_name || chr(2) || email, chr(1))`.as("names")])
		.where("orgId", "=", caller.orgId)
		.executeTakeFirstOrThrow()

	const matches = matcherFor(typed)
	const members = names.split("\u0001")

	return ids.filter((_id, place) => matches([members[place]]))
}

export async function listMembers(context: Context, { q, cursor, limit }: MembersQuery, status?: "active"): Promise<Page<Member>> {
	const rows = await selectMembers(context)
		.where(eb => eb.and({ status }))
		.where(q ? sql<boolean>`id = any(${await idsMatching(context, q)})` : sql<boolean>`true`)
		.where(beyond(["email"], readCursor(cursor, z.tuple([cursorText])), "asc"))
		.orderBy("email")
		.limit(limit + 1)
		.execute()

	return toPage(rows, limit, row => [row.email])
}

export function firstStepsOf({ db, caller }: Context): Promise<FirstSteps> {
	return db
		.selectFrom("organisations")
		.select([
			sql<boolean>`(
				select count(*) > 1 from users join devices on devices.user_id = users.id
				where users.org_id = organisations.id and role = 'admin' and users.status = 'active' and devices.status = 'approved'
			)`.as("secondWayIn"),
			sql<boolean>`exists (select from users where org_id = organisations.id offset 1)`.as("membersInvited"),
			sql<boolean>`exists (select from group_members where group_id = accounting_group_id)`.as("accountingFilled")
		])
		.where("id", "=", caller.orgId)
		.executeTakeFirstOrThrow()
}
