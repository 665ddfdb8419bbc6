import { PROOFS, type Proof } from "@bcs/shared/api/networks"
import { groupBy, sortBy } from "es-toolkit"
import { sql } from "kysely"
import type { Context } from "@/platform/context"

const ADDRESSES_PER_MEMBER = 50

/** Attempts with a wrong password are evicted first, so that they cannot push out one that had the right password. */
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
