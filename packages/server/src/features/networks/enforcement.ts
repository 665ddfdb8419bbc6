import type { Enforcement, ProxyTrouble, SetEnforcementBody } from "@bcs/shared/api/networks"
import { ApiError } from "@bcs/shared/errors"
import { networkAround } from "@bcs/shared/rules/addresses"
import { indexRules, onDevice, rulesAdmitting, ruleState } from "@bcs/shared/rules/networks"
import { uniqBy } from "es-toolkit"
import { recordAudit, type AuditDetail } from "@/core/audit/recordAudit"
import { changeAccess, lockAccess } from "@/core/gate/changeAccess"
import { ipv6Sightings, type MemberAt } from "@/core/gate/memberAddresses"
import { termsOf } from "@/core/gate/ruleTerms"
import { organisationOf } from "@/core/organisation"
import { requireAdministrator } from "@/features/accounts/recover"
import { asOperator, inTransaction, type Context, type RequestContext } from "@/platform/context"
import { allPages } from "@/platform/database/paging"
import type { Services } from "@/platform/services"
import { countRecoveryCodes, recentRecoveries } from "./recovery"
import { latelyRefused } from "./refusedAddresses"

const MAX_SUGGESTIONS = 5

async function uncoveredIpv6(context: Context, isUncovered: (sighting: MemberAt) => boolean): Promise<string[]> {
	const networks = new Set<string>()

	for await (const sighting of allPages(cursor => ipv6Sightings(context, cursor))) {
		if (isUncovered(sighting) && networks.add(networkAround(sighting.ip)).size === MAX_SUGGESTIONS) {
			break
		}
	}

	return [...networks]
}

export async function describeEnforcement(context: RequestContext, proxyTrouble: ProxyTrouble | null): Promise<Enforcement> {
	const { db, caller } = context
	const now = context.now()
	const rules = (await termsOf(db, caller.orgId)).filter(rule => ruleState(rule, now) === "active")
	const index = indexRules(rules)
	const isUncovered = ({ principalIds, ip }: MemberAt): boolean => rulesAdmitting(index, principalIds, ip, now).length === 0
	const ends = rulesAdmitting(index, onDevice(caller.principalIds, caller.deviceId), caller.ip, now).map(rule => rule.expiresAt)
	const hasIpv6 = rules.some(rule => rule.principalId === null && rule.cidr.includes(":"))

	return {
		enforced: (await organisationOf(context)).ipEnforced,
		ip: caller.ip,
		proxyTrouble,
		covered: ends.length > 0,
		coveredUntil: ends.includes(null) ? null : (ends.sort().at(-1) ?? null),
		missingIpv6: hasIpv6 ? [] : await uncoveredIpv6(context, isUncovered),
		openRefusals: uniqBy((await latelyRefused(context)).filter(isUncovered), ({ userId, ip }) => `${userId} ${ip}`).length,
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
