import type { Person } from "@bcs/shared/api/common"
import { RECENT_DAYS } from "@bcs/shared/rules/networks"
import { subHours } from "date-fns"
import { sql } from "kysely"
import { principalIds } from "@/features/rights/viewerOf"
import type { Context, RequestContext } from "@/platform/context"
import type { Job } from "@/platform/jobs/job"

// A phone on a carrier may have a new address every few minutes.
const ADDRESSES_PER_MEMBER = 200

export type Sighting = { ip: string; lastSeenAt: string }
export type SeenMember = Person & { principalIds: string[]; seen: Sighting[] }

export function recentSince(now: Date): string {
	return subHours(now, RECENT_DAYS * 24).toISOString()
}

export async function noteAddress({ db, caller: { orgId, userId, ip }, now }: RequestContext): Promise<void> {
	if (ip !== null) {
		await db
			.insertInto("memberAddresses")
			.values({ orgId, userId, ip, lastSeenAt: now() })
			.onConflict(conflict => conflict.columns(["orgId", "userId", "ip"]).doUpdateSet({ lastSeenAt: now() }))
			.execute()
	}
}

/** The members who can pass the first two checks, each with the addresses they used lately, the latest first. */
export function seenMembers({ db, caller, now }: Context, role?: "admin"): Promise<SeenMember[]> {
	return db
		.selectFrom("users")
		.select(["id", "displayName", principalIds.as("principalIds")])
		.select(
			sql<Sighting[]>`(
				select coalesce(json_agg(json_build_object('ip', ip, 'lastSeenAt', last_seen_at) order by last_seen_at desc), '[]')
				from member_addresses where org_id = users.org_id and user_id = users.id and last_seen_at > ${recentSince(now())}
			)`.as("seen")
		)
		.where(eb => eb.and({ orgId: caller.orgId, status: "active", role }))
		.where(sql<boolean>`exists (select from devices where user_id = users.id and status = 'approved')`)
		.orderBy("displayName")
		.execute()
}

export const forgetAddressesJob: Job<unknown> = {
	name: "forget_addresses",
	lane: "general",
	maxAttempts: 1,
	schedule: "47 * * * *",
	async run({ db, now }) {
		await db.deleteFrom("refusedAddresses").where("lastAt", "<", recentSince(now())).execute()

		await sql`
			delete from member_addresses where last_seen_at < ${recentSince(now())} or (user_id, ip) in (
				select user_id, ip
				from (select user_id, ip, row_number() over (partition by user_id order by last_seen_at desc) as place from member_addresses) ranked
				where place > ${ADDRESSES_PER_MEMBER}
			)`.execute(db)
	}
}
