import { instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import { PROOFS, type RefusedAttempts } from "@bcs/shared/api/networks"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { indexRules, rulesAdmitting } from "@bcs/shared/rules/networks"
import { subHours } from "date-fns"
import { sql } from "kysely"
import { z } from "zod"
import { principalIds } from "@/core/access/viewerOf"
import { recentSince, type MemberAt } from "@/core/gate/memberAddresses"
import { termsOf } from "@/core/gate/ruleTerms"
import type { Context } from "@/platform/context"
import { beyond, cursorText, mapPage, readCursor, toPage } from "@/platform/database/paging"

/** The last day's refusals of callers who had the right password or a signed-in device. */
export function latelyRefused({ db, caller, now }: Context): Promise<MemberAt[]> {
	return db
		.selectFrom("refusedAddresses")
		.select(["ip", sql<string[]>`(select ${principalIds} from users where id = refused_addresses.user_id)`.as("principalIds")])
		.where("orgId", "=", caller.orgId)
		.where("lastAt", ">", subHours(now(), 24).toISOString())
		.where("proof", ">", PROOFS.indexOf("none"))
		.orderBy("lastAt", "desc")
		.limit(MAX_PAGE_SIZE)
		.execute()
}

export async function listRefusals({ db, caller, now }: Context, { cursor, limit }: PageQuery): Promise<Page<RefusedAttempts>> {
	const index = indexRules(await termsOf(db, caller.orgId))

	const rows = await db
		.selectFrom("refusedAddresses")
		.innerJoin("users", "users.id", "refusedAddresses.userId")
		.select(["userId", "displayName", "ip", "count", "proof", "lastAt", principalIds.as("principalIds")])
		.where("refusedAddresses.orgId", "=", caller.orgId)
		.where("lastAt", ">", recentSince(now()))
		.where(beyond(["lastAt", "userId", "ip"], readCursor(cursor, z.tuple([instant, z.guid(), cursorText])), "desc"))
		.orderBy("lastAt", "desc")
		.orderBy("userId", "desc")
		.orderBy("ip", "desc")
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row.lastAt, row.userId, row.ip]),
		row => ({
			user: { id: row.userId, displayName: row.displayName },
			ip: row.ip || null,
			count: row.count,
			lastAt: row.lastAt,
			proof: PROOFS[row.proof] ?? "none",
			allowedNow: rulesAdmitting(index, row.principalIds, row.ip, now()).length > 0
		})
	)
}
