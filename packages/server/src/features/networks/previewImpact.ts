import type { Impact, ImpactBody } from "@bcs/shared/api/networks"
import { impactOf } from "@bcs/shared/rules/impact"
import type { Access } from "@bcs/shared/rules/lockOut"
import { ANY_NETWORK } from "@bcs/shared/rules/networks"
import { readAccess } from "@/core/gate/changeAccess"
import { seenMembers } from "@/core/gate/memberAddresses"
import { type StoredTerms } from "@/core/gate/ruleTerms"
import type { RequestContext } from "@/platform/context"
import { requireRule } from "./rules.queries"
import { settleUpdate } from "./writeRules"

/** The rule as the change would leave it, or null when there would be none. */
async function replacementOf(context: RequestContext, change: Exclude<ImpactBody, { change: "enforce" }>): Promise<StoredTerms | null> {
	const current = await requireRule(context, change.id)

	if (change.change === "delete") {
		return null
	}

	const { cidr, enabled, expiresAt, userId, groupId, deviceId } = await settleUpdate(context, current, change.rule)

	return { id: current.id, cidr: cidr ?? ANY_NETWORK, enabled, expiresAt, principalId: userId ?? groupId ?? deviceId }
}

/** What a change would do, judged by where members really worked lately. It changes nothing. */
export async function previewImpact(context: RequestContext, change: ImpactBody): Promise<Impact> {
	const before = await readAccess(context)
	const replacement = change.change === "enforce" ? null : await replacementOf(context, change)

	const after: Access =
		change.change === "enforce"
			? { ...before, enforced: true }
			: { ...before, rules: before.rules.flatMap(rule => (rule.id === change.id ? (replacement ?? []) : rule)) }

	return impactOf(before, after, await seenMembers(context), context.now(), replacement?.expiresAt)
}
