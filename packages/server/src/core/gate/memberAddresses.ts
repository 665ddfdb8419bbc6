import type { Page } from "@bcs/shared/api/common"
import { PROOFS } from "@bcs/shared/api/networks"
import type { SeenMember, Sighting } from "@bcs/shared/rules/impact"
import { RECENT_DAYS } from "@bcs/shared/rules/networks"
import { subHours } from "date-fns"
import { sql } from "kysely"
import { z } from "zod"
import { principalIds } from "@/core/access/viewerOf"
import type { Context, RequestContext } from "@/platform/context"
import { beyond, readCursor, toPage } from "@/platform/database/paging"
import { plannerFence } from "@/platform/database/plannerFence"
import type { Job } from "@/platform/jobs/job"

// A phone on a carrier may have a new address every few minutes.
const ADDRESSES_PER_MEMBER = 200

const SIGHTINGS_AT_ONCE = 50

const canPass = sql<boolean>`(users.status = 'active' and exists (select from devices where user_id = users.id and status = 'approved'))`

export type MemberAt = { principalIds: string[]; ip: string }

export function recentSince(now: Date): string {
	return subHours(now, RECENT_DAYS * 24).toISOString()
}

export async function noteAddress({ db, caller: { orgId, userId, deviceId, ip }, now }: RequestContext): Promise<void> {
	if (ip !== null) {
		await db
			.insertInto("memberAddresses")
			.values({ orgId, userId, ip, deviceId, lastSeenAt: now() })
			.onConflict(conflict => conflict.columns(["orgId", "userId", "ip"]).doUpdateSet({ deviceId, lastSeenAt: now() }))
			.execute()
	}
}

/**
 * The members who can pass the first two checks, each with the addresses they used lately, the latest first.
 * An administrator whose password was reset is no way in: the link may never arrive.
 */
export function seenMembers({ db, caller, now }: Context, role?: "admin"): Promise<(SeenMember & { deviceIds: string[] })[]> {
	return db
		.selectFrom("users")
		.select(["id", "displayName", principalIds.as("principalIds")])
		.select(sql<string[]>`array(select id from devices where user_id = users.id and status = 'approved')`.as("deviceIds"))
		.select(
			sql<Sighting[]>`(
				select coalesce(json_agg(json_build_object('ip', ip, 'deviceId', device_id, 'lastSeenAt', last_seen_at) order by last_seen_at desc), '[]')
				from member_addresses where org_id = users.org_id and user_id = users.id and last_seen_at > ${recentSince(now())}
			)`.as("seen")
		)
		.where(eb => eb.and({ orgId: caller.orgId, role }))
		.where(canPass)
		.$if(role === "admin", admins => admins.where("passwordEnded", "=", false))
		.orderBy("displayName")
		.execute()
}

/** Where members lately worked, or were refused, over IPv6. Only approved devices count: a stranger's address must never be suggested. */
export async function ipv6Sightings({ db, caller, now }: Context, cursor: string | undefined): Promise<Page<MemberAt>> {
	const since = recentSince(now())
	const after = beyond(["userId", "ip"], readCursor(cursor, z.tuple([z.string(), z.string()])), "asc")
	const page = sql`order by user_id, ip limit ${SIGHTINGS_AT_ONCE + 1}`
	const wanted = sql`org_id = ${caller.orgId} and strpos(ip, ':') > 0 and ${after}`

	const { rows } = await sql<MemberAt & { userId: string }>`
		select user_id, ip, (select ${principalIds} from users where id = seen.user_id) || array_agg(device_id) as principal_ids from (
			(
				select user_id, ip, device_id from member_addresses address where ${wanted} and last_seen_at > ${since}
					and exists (select from users where id = address.user_id and ${canPass} ${plannerFence}) ${page}
			) union (
				select distinct on (user_id, ip) user_id, ip, device_id from refused_addresses
				where ${wanted} and last_at > ${since} and proof = ${PROOFS.indexOf("device")} ${page}
			)
		) seen group by user_id, ip ${page}`.execute(db)

	return toPage(rows, SIGHTINGS_AT_ONCE, row => [row.userId, row.ip])
}

export const forgetAddressesJob: Job<unknown> = {
	name: "forget_addresses",
	workerPool: "general",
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
