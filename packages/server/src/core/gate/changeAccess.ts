import { ApiError } from "@bcs/shared/errors"
import { admitsActor, lockOutReason, type Access, type LockOutReason } from "@bcs/shared/rules/lockOut"
import { onDevice } from "@bcs/shared/rules/networks"
import { sql } from "kysely"
import { viewerOf } from "@/core/access/viewerOf"
import { organisationOf } from "@/core/organisation"
import { inTransaction, type Context, type RequestContext } from "@/platform/context"
import { ipBlocked } from "./admission"
import { seenMembers } from "./memberAddresses"
import { termsOf, type StoredTerms } from "./ruleTerms"

const EXPLANATIONS: Record<LockOutReason, string> = {
	no_administrator: "This would leave no administrator with an approved device.",
	last_rule: "The last rule cannot be deleted while enforcement is on.",
	own_address: "No rule would admit you from the address that you are using.",
	no_lasting_rule: "This would leave only rules that expire. Keep one with no end for the network that you are on."
}

/** Serialises an organisation's changes to who may get in. */
export async function lockAccess({ db, caller }: Context): Promise<void> {
	await sql`select pg_advisory_xact_lock(hashtext('access'), hashtext(${caller.orgId}))`.execute(db)
}

export async function readAccess(context: RequestContext): Promise<Access<StoredTerms>> {
	const { orgId, userId, deviceId, ip } = context.caller
	const here = ip === null ? [] : [ip]

	const admins = (await seenMembers(context, "admin")).map(({ id, principalIds, deviceIds, seen }) => ({
		id,
		principalIds: [...principalIds, ...deviceIds],
		addresses: [...(id === userId ? here : []), ...seen.map(sighting => sighting.ip)]
	}))

	return {
		enforced: (await organisationOf(context)).ipEnforced,
		rules: await termsOf(context.db, orgId),
		admins,
		actor: { id: userId, ip, principalIds: onDevice((await viewerOf(context, userId)).principalIds, deviceId) }
	}
}

/** Another administrator may have shut this one out while the lock was held. */
async function requireStillAdmitted(change: RequestContext, access: Access): Promise<void> {
	const { db, caller, now } = change
	const device = await db.selectFrom("devices").select("status").where("id", "=", caller.deviceId).executeTakeFirstOrThrow()

	if (device.status !== "approved" || !access.admins.some(admin => admin.id === caller.userId)) {
		throw new ApiError("forbidden")
	}

	if (!admitsActor(access, now())) {
		throw await ipBlocked(change, caller.ip, caller)
	}
}

/** An administrator's change to members, devices, groups, rules or enforcement. It is undone if it would lock them or everyone out. */
export function changeAccess<Result>(context: RequestContext, work: (change: RequestContext) => Promise<Result>): Promise<Result> {
	return inTransaction(context, async change => {
		await lockAccess(change)

		const before = await readAccess(change)

		await requireStillAdmitted(change, before)

		const result = await work(change)
		const reason = lockOutReason(before, await readAccess(change), change.now())

		if (reason) {
			throw new ApiError("would_lock_out", { reason }, EXPLANATIONS[reason])
		}

		return result
	})
}
