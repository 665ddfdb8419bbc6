import type { Role } from "@bcs/shared/api/accounts"
import { indexRules, rulesAdmitting } from "@bcs/shared/rules/networks"
import { sql } from "kysely"
import { organisationOf } from "@/core/organisation"
import type { Context } from "@/platform/context"
import { seenMembers } from "./memberAddresses"
import { termsOf } from "./ruleTerms"

/** For a query that has `organisations` and `devices` in it: whether an open alert holds the device. */
export const hasHoldingAlert = sql<boolean>`(organisations.hold_on_alert and exists (
	select from alerts holding where holding.org_id = devices.org_id and holding.device_id = devices.id and holding.closed_at is null and holding.holds
))`

/**
 * An administrator is held only while another could release them: one with a device that is not held, on a network that is admitted.
 * It is asked at each refusal too, since that other administrator may have gone since the alert.
 */
export async function mayBeHeld(context: Context, member: { userId: string; role: Role }): Promise<boolean> {
	if (member.role !== "admin") {
		return true
	}

	const { db, caller, now } = context
	const { ipEnforced } = await organisationOf(context)
	const rules = indexRules(await termsOf(db, caller.orgId))

	const others = (await seenMembers(context, "admin")).filter(
		({ id, principalIds, seen }) =>
			id !== member.userId && (!ipEnforced || seen.some(({ ip }) => rulesAdmitting(rules, principalIds, ip, now()).length > 0))
	)

	const { rows } = await sql`
		select from devices join organisations on organisations.id = devices.org_id
		where user_id = any(${others.map(admin => admin.id)}) and status = 'approved' and not ${hasHoldingAlert} limit 1`.execute(db)

	return rows.length > 0
}
