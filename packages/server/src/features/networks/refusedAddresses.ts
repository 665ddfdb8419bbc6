import { id, instant, type Page } from "@bcs/shared/api/common"
import { PROOFS, type RefusalsQuery, type RefusedAttempts } from "@bcs/shared/api/networks"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { indexRules, rulesAdmitting } from "@bcs/shared/rules/networks"
import { subHours } from "date-fns"
import { sql } from "kysely"
import { z } from "zod"
import { principalIds } from "@/core/access/viewerOf"
import { recentSince, type MemberAt } from "@/core/gate/memberAddresses"
import { isWaiting } from "@/core/gate/networkRequests"
import { termsOf } from "@/core/gate/ruleTerms"
import { personWithId } from "@/core/person"
import type { Context } from "@/platform/context"
import { beyond, mapPage, readCursor, toPage } from "@/platform/database/paging"

const refusedPrincipals = sql<string[]>`(
	select ${principalIds} || refused_addresses.device_id from users where id = refused_addresses.user_id
)`.as("principalIds")

/** The last day's refusals of callers who had the right password or a signed-in device. */
export function latelyRefused({ db, caller, now }: Context): Promise<(MemberAt & { userId: string })[]> {
	return db
		.selectFrom("refusedAddresses")
		.select(["userId", "ip", refusedPrincipals])
		.where("orgId", "=", caller.orgId)
		.where("lastAt", ">", subHours(now(), 24).toISOString())
		.where("proof", ">", PROOFS.indexOf("none"))
		.orderBy("lastAt", "desc")
		.limit(MAX_PAGE_SIZE)
		.execute()
}

/** A request is answered by whatever rule lets its device in, however that rule came to be. */
export async function closeAdmittedRequests({ db, caller, now }: Context): Promise<void> {
	const index = indexRules(await termsOf(db, caller.orgId))

	const requests = await db
		.selectFrom("refusedAddresses")
		.select(["id", "ip", refusedPrincipals])
		.where("orgId", "=", caller.orgId)
		.where("requestState", "is not", null)
		.execute()

	const ids = requests.filter(({ principalIds, ip }) => rulesAdmitting(index, principalIds, ip, now()).length > 0).map(row => row.id)

	if (ids.length > 0) {
		await db.updateTable("refusedAddresses").set({ requestState: null }).where("id", "in", ids).execute()
	}
}

export async function listRefusals(
	{ db, caller, now }: Context,
	{ waiting, cursor, limit }: RefusalsQuery
): Promise<Page<RefusedAttempts>> {
	const index = indexRules(await termsOf(db, caller.orgId))
	const waits = sql<boolean>`(${isWaiting(now())} is true)`

	// A waiting device keeps trying, so the time of its last attempt would reorder the requests under an administrator's finger.
	const order = waiting ? "requestedAt" : "lastAt"

	const rows = await db
		.selectFrom("refusedAddresses")
		.select(["id", "ip", "count", "proof", "lastAt", "requestedAt", "note", refusedPrincipals, waits.as("waiting")])
		.select(personWithId("refusedAddresses.userId").as("user"))
		.select(
			sql<
				RefusedAttempts["device"]
			>`(select json_build_object('id', id, 'name', name) from devices where id = refused_addresses.device_id)`.as("device")
		)
		.where("orgId", "=", caller.orgId)
		.where("lastAt", ">", recentSince(now()))
		.$if(waiting !== undefined, query => query.where(waits, "=", waiting ?? false))
		.where(beyond([order, "id"], readCursor(cursor, z.tuple([instant, id])), "desc"))
		.orderBy(order, "desc")
		.orderBy("id", "desc")
		.limit(limit + 1)
		.execute()

	return mapPage(
		toPage(rows, limit, row => [row[order] ?? "", row.id]),
		({ principalIds, ...row }) => ({
			...row,
			ip: row.ip || null,
			proof: PROOFS[row.proof] ?? "none",
			allowedNow: rulesAdmitting(index, principalIds, row.ip, now()).length > 0
		})
	)
}
