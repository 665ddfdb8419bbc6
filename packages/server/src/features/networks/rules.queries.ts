import type { Page, PageQuery } from "@bcs/shared/api/common"
import type { AddressTest, IpRule } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { firstAddress, lastAddress, readRange, toCidr } from "@bcs/shared/rules/addresses"
import { indexRules } from "@bcs/shared/rules/networks"
import { sql, type SelectQueryBuilder } from "kysely"
import { z } from "zod"
import { cidrText } from "@/core/gate/ruleTerms"
import { organisationOf } from "@/core/organisation"
import type { Context } from "@/platform/context"
import type { Tables } from "@/platform/database/db"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"

type RuleRow = Omit<IpRule, "firstAddress" | "lastAddress"> & { position: number }

function selectRules({ db, caller }: Context): SelectQueryBuilder<Tables, "ipRules", RuleRow> {
	return db
		.selectFrom("ipRules")
		.select(["id", "position", cidrText, "label", "enabled", "expiresAt", "principalId", "createdAt", "lastAdmittedAt"])
		.select([
			sql<IpRule["principalType"]>`case
				when user_id is not null then 'user' when group_id is not null then 'group' when device_id is not null then 'device'
			end`.as("principalType"),
			sql<string | null>`coalesce(
				(select display_name from users where id = ip_rules.user_id),
				(select name from groups where id = ip_rules.group_id),
				(select name || ' (' || (select display_name from users where id = devices.user_id) || ')' from devices where id = ip_rules.device_id)
			)`.as("principalName")
		])
		.where("orgId", "=", caller.orgId)
		.orderBy("position")
}

function toRule({ position, ...row }: RuleRow): IpRule {
	const range = readRange(row.cidr)

	return {
		...row,
		cidr: range ? toCidr(range) : row.cidr,
		firstAddress: range && firstAddress(range),
		lastAddress: range && lastAddress(range)
	}
}

export async function rulesById(context: Context, ids: string[]): Promise<IpRule[]> {
	const rows = await selectRules(context)
		.where(sql<boolean>`id = any(${ids})`)
		.execute()

	return rows.map(toRule)
}

export async function requireRule(context: Context, id: string): Promise<IpRule> {
	return toRule(
		await selectRules(context)
			.where("id", "=", id)
			.executeTakeFirstOrThrow(() => new ApiError("not_found"))
	)
}

export async function listRules(context: Context, { cursor, limit }: PageQuery): Promise<Page<IpRule>> {
	const rows = await selectRules(context)
		.where(beyond(["position"], readCursor(cursor, z.tuple([z.int()])), "asc"))
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.position]),
		toRule
	)
}

export async function testAddress(context: Context, ip: string): Promise<AddressTest> {
	const holding = indexRules(await selectRules(context).execute())(ip)

	return { ip, enforced: (await organisationOf(context)).ipEnforced, rules: holding.map(toRule) }
}
