import { instant, type Page, type PageQuery } from "@bcs/shared/api/common"
import { PROOFS, type Proof, type RefusedAttempts } from "@bcs/shared/api/networks"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { indexRules, rulesAdmitting } from "@bcs/shared/rules/networks"
import { subHours } from "date-fns"
import { groupBy, sortBy } from "es-toolkit"
import { sql } from "kysely"
import { z } from "zod"
import { principalIds } from "@/features/rights/viewerOf"
import type { Context } from "@/platform/context"
import { beyond, cursorText, mapPage, readCursor, toPage } from "@/platform/database/paging"
import { recentSince, type MemberAt } from "./memberAddresses"
import { termsOf } from "./rules.queries"

const ADDRESSES_PER_MEMBER = 50

/** Strangers' guesses are the first to be forgotten, so that they cannot push out an attempt that had the password. */
export async function noteRefusedAddresses({ db, caller, now }: Context, attempts: { ip: string | null; proof: Proof }[]): Promise<void> {
	const { orgId, userId } = caller

	if (userId === null || attempts.length === 0) {
		return
	}

	const rows = Object.entries(groupBy(attempts, ({ ip }) => ip ?? "")).map(([ip, same]) => ({
		orgId,
		userId,
		ip,
		count: same.length,
		proof: Math.max(...same.map(({ proof }) => PROOFS.indexOf(proof))),
		lastAt: now()
	}))

	await db
		.insertInto("refusedAddresses")
		.values(sortBy(rows, ["ip"]))
		.onConflict(conflict =>
			conflict.columns(["orgId", "userId", "ip"]).doUpdateSet({
				count: sql`refused_addresses.count + excluded.count`,
				proof: sql`greatest(refused_addresses.proof, excluded.proof)`,
				lastAt: now()
			})
		)
		.execute()

	await sql`
		delete from refused_addresses where org_id = ${orgId} and user_id = ${userId} and ip in (
			select ip from refused_addresses where org_id = ${orgId} and user_id = ${userId}
			order by proof > 0 desc, last_at desc offset ${ADDRESSES_PER_MEMBER}
		)`.execute(db)
}

/** The last day's refusals of someone who had the password or a device. */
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
