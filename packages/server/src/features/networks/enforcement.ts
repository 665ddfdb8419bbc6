import type { Enforcement, ProxyTrouble, SetEnforcementBody } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { networkAround } from "@bcs/shared/rules/addresses"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { indexRules, rulesAdmitting, ruleState } from "@bcs/shared/rules/networks"
import { differenceInHours } from "date-fns"
import { uniq } from "es-toolkit"
import { organisationOf } from "@/features/accounts/organisation"
import { requireAdministrator } from "@/features/accounts/recover"
import { recordAudit, type AuditDetail } from "@/features/audit/recordAudit"
import { asOperator, inTransaction, type Context, type RequestContext } from "@/platform/context"
import type { Services } from "@/platform/services"
import { changeAccess, lockAccess } from "./changeAccess"
import { seenMembers } from "./memberAddresses"
import { countRecoveryCodes, recentRecoveries } from "./recovery"
import { listRefusals } from "./refusedAddresses"
import { termsOf } from "./rules.queries"

const MAX_SUGGESTIONS = 5

export async function describeEnforcement(context: RequestContext, proxyTrouble: ProxyTrouble | null): Promise<Enforcement> {
	const { db, caller } = context
	const now = context.now()
	const rules = (await termsOf(db, caller.orgId)).filter(rule => ruleState(rule, now) === "active")
	const index = indexRules(rules)
	const refusals = (await listRefusals(context, { limit: MAX_PAGE_SIZE })).items.filter(row => !row.allowedNow)

	// Only approved devices count: a stranger's address must never be suggested.
	const uncovered = [
		...(await seenMembers(context)).flatMap(({ seen, principalIds }) =>
			seen.map(({ ip }) => ip).filter(ip => rulesAdmitting(index, principalIds, ip, now).length === 0)
		),
		...refusals.flatMap(({ ip, proof }) => (proof === "device" && ip ? ip : []))
	]

	const ends = rulesAdmitting(index, caller.principalIds, caller.ip, now).map(rule => rule.expiresAt)
	const hasIpv6 = rules.some(rule => rule.principalId === null && rule.cidr.includes(":"))

	return {
		enforced: (await organisationOf(context)).ipEnforced,
		ip: caller.ip,
		proxyTrouble,
		covered: ends.length > 0,
		coveredUntil: ends.includes(null) ? null : (ends.sort().at(-1) ?? null),
		missingIpv6: hasIpv6 ? [] : uniq(uncovered.filter(ip => ip.includes(":")).map(networkAround)).slice(0, MAX_SUGGESTIONS),
		openRefusals: refusals.filter(({ proof, lastAt }) => proof !== "none" && differenceInHours(now, lastAt) < 24).length,
		recoveryCodesLeft: await countRecoveryCodes(context),
		recoveries: await recentRecoveries(context)
	}
}

/** Returns whether anything changed. */
async function switchEnforcement(change: Context, enforced: boolean, detail: AuditDetail): Promise<boolean> {
	const { orgId } = change.caller

	const { numUpdatedRows } = await change.db
		.updateTable("organisations")
		.set({ ipEnforced: enforced })
		.where(eb => eb.and({ id: orgId, ipEnforced: !enforced }))
		.executeTakeFirst()

	if (numUpdatedRows > 0) {
		await recordAudit(
			change,
			"ip_enforcement",
			{ type: "organisation", id: orgId },
			{ before: { enforced: !enforced }, after: { enforced }, ...detail }
		)
	}

	return numUpdatedRows > 0
}

export async function setEnforcement(
	context: RequestContext,
	wanted: SetEnforcementBody,
	proxyTrouble: ProxyTrouble | null
): Promise<Enforcement> {
	const { enforced, acknowledgeProxy } = wanted

	await changeAccess(context, async change => {
		const hasChanged = await switchEnforcement(change, enforced, { proxyTrouble: proxyTrouble ?? undefined })

		if (hasChanged && enforced && proxyTrouble === "untrusted" && !acknowledgeProxy) {
			throw new ApiError("untrusted_proxy")
		}
	})

	return describeEnforcement(context, proxyTrouble)
}

/** The operator's last resort. It turns enforcement off for this administrator's organisation, and keeps the rules. */
export async function recoverNetwork(services: Services, adminEmail: string): Promise<{ wasEnforced: boolean }> {
	const { orgId } = await requireAdministrator(services, adminEmail)

	return inTransaction(asOperator(services, orgId), async change => {
		await lockAccess(change)

		return { wasEnforced: await switchEnforcement(change, false, { operator: true, requestedFor: adminEmail }) }
	})
}
