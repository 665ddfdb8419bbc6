import { ApiError } from "@bcs/shared/errors"
import { sql } from "kysely"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"

/** Changes to who gets in take turns within an organisation. */
export async function lockAccess({ db, caller }: Context): Promise<void> {
	await sql`select pg_advisory_xact_lock(hashtext('access'), hashtext(${caller.orgId}))`.execute(db)
}

async function approvedAdminDevices({ db, caller }: Context): Promise<string[]> {
	const rows = await db
		.selectFrom("users")
		.innerJoin("devices", "devices.userId", "users.id")
		.select("devices.id")
		.where(eb => eb.and({ "users.orgId": caller.orgId, "users.role": "admin", "users.status": "active", "devices.status": "approved" }))
		.execute()

	return rows.map(row => row.id)
}

/** An administrator's change to members, devices, groups, rules or enforcement. It is undone if nobody could get in afterwards. */
export function changeAccess<Result>(context: RequestContext, work: (change: RequestContext) => Promise<Result>): Promise<Result> {
	return inTransaction(context, async change => {
		await lockAccess(change)

		// Another administrator may have demoted or revoked this one while the lock was held.
		if (!(await approvedAdminDevices(change)).includes(change.caller.deviceId)) {
			throw new ApiError("forbidden")
		}

		const result = await work(change)

		if ((await approvedAdminDevices(change)).length === 0) {
			throw new ApiError("would_lock_out")
		}

		return result
	})
}
