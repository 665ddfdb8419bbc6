import type { BlockedDetails } from "@bcs/shared/api/networks"
import { subHours } from "date-fns"
import { sql, type RawBuilder, type SqlBool } from "kysely"
import type { Context } from "@/platform/context"
import type { Db } from "@/platform/database/db"

// Long enough for a request made on a Friday evening. After that the member has moved on, and can ask again.
const LAPSES_AFTER_HOURS = 3 * 24

function lapsedBefore(now: Date): string {
	return subHours(now, LAPSES_AFTER_HOURS).toISOString()
}

/** For a row of `refused_addresses`: whether it holds a request that an answer could still help. */
export function isWaiting(now: Date): RawBuilder<SqlBool> {
	return sql`(request_state = 'waiting' and refused_addresses.requested_at > ${lapsedBefore(now)} and exists (
		select from devices asker join users member on member.id = asker.user_id
		where asker.id = refused_addresses.device_id and asker.status = 'approved' and member.status = 'active'
	))`
}

export async function countWaitingRequests({ db, caller, now }: Context): Promise<number> {
	const { count } = await db
		.selectFrom("refusedAddresses")
		.select(eb => eb.fn.countAll<number>().as("count"))
		.where("orgId", "=", caller.orgId)
		.where(isWaiting(now()))
		.executeTakeFirstOrThrow()

	return count
}

export async function requestOf(
	db: Db,
	{ orgId, deviceId }: { orgId: string; deviceId: string },
	now: Date
): Promise<BlockedDetails["request"]> {
	const row = await db
		.selectFrom("refusedAddresses")
		.select(["ip", "requestedAt", "requestState"])
		.where(eb => eb.and({ orgId, deviceId }))
		.where("requestState", "is not", null)
		.where("requestedAt", ">", lapsedBefore(now))
		.executeTakeFirst()

	return row?.requestedAt ? { ip: row.ip, requestedAt: row.requestedAt, declined: row.requestState === "declined" } : null
}
