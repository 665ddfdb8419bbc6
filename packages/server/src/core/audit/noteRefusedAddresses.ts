import { PROOFS, type Proof } from "@bcs/shared/api/networks"
import { countBy } from "es-toolkit"
import { sql } from "kysely"
import type { Context } from "@/platform/context"

const ROWS_PER_MEMBER = 50

export type RefusedAttempt = { ip: string | null; deviceId: string | null; proof: Proof }

/**
 * Attempts are counted together only where address, proof and device all agree, so that what a row says is true of each.
 * Those with a wrong password are evicted first, so that they cannot push out a request or an attempt with the right one.
 */
export async function noteRefusedAddresses({ db, caller, now }: Context, attempts: RefusedAttempt[]): Promise<void> {
	const { orgId, userId } = caller

	if (userId === null || attempts.length === 0) {
		return
	}

	const counts = countBy(attempts, ({ ip, proof, deviceId }) => JSON.stringify({ ip: ip ?? "", proof: PROOFS.indexOf(proof), deviceId }))

	// Sorted, so that two servers lock the rows in the same order.
	const rows = Object.keys(counts)
		.sort()
		.map(key => ({ ...JSON.parse(key), orgId, userId, count: counts[key], lastAt: now() }))

	await db
		.insertInto("refusedAddresses")
		.values(rows)
		.onConflict(conflict =>
			conflict
				.columns(["orgId", "userId", "ip", "proof", "deviceId"])
				.doUpdateSet({ count: sql`refused_addresses.count + excluded.count`, lastAt: now() })
		)
		.execute()

	await sql`
		delete from refused_addresses where id in (
			select id from refused_addresses where org_id = ${orgId} and user_id = ${userId}
			order by request_state is not null desc, proof > 0 desc, last_at desc offset ${ROWS_PER_MEMBER}
		)`.execute(db)
}
