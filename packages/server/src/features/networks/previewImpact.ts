import type { CutOffMember, Impact, ImpactBody } from "@bcs/shared/api/networks"
import { networkAround } from "@bcs/shared/rules/addresses"
import { lockOutReason, type Access } from "@bcs/shared/rules/lockOut"
import { ANY_NETWORK, indexRules, rulesAdmitting } from "@bcs/shared/rules/networks"
import { uniqBy } from "es-toolkit"
import { readAccess } from "@/core/gate/changeAccess"
import { seenMembers, type SeenMember, type Sighting } from "@/core/gate/memberAddresses"
import { type StoredTerms } from "@/core/gate/ruleTerms"
import type { RequestContext } from "@/platform/context"
import { requireRule } from "./rules.queries"
import { settleUpdate } from "./writeRules"

type Admitted = (member: SeenMember, at: Date) => Sighting[]

function admittedUnder({ enforced, rules }: Access): Admitted {
	const index = indexRules(rules)

	return ({ seen, principalIds }, at) => seen.filter(({ ip }) => !enforced || rulesAdmitting(index, principalIds, ip, at).length > 0)
}

function lossOf(member: SeenMember, before: Admitted, after: Admitted, at: Date): Omit<CutOffMember, "from"> | null {
	const kept = new Set(after(member, at))
	const lost = before(member, at).filter(sighting => !kept.has(sighting))
	const networks = lost.map(({ ip, lastSeenAt }) => ({ cidr: networkAround(ip), lastSeenAt: new Date(lastSeenAt).toISOString() }))

	if (lost.length === 0) {
		return null
	}

	return {
		user: { id: member.id, displayName: member.displayName },
		networks: uniqBy(networks, ({ cidr }) => cidr),
		entirely: kept.size === 0
	}
}

/** The rule as the change would leave it, or null when there would be none. */
async function replacementOf(context: RequestContext, change: Exclude<ImpactBody, { change: "enforce" }>): Promise<StoredTerms | null> {
	const current = await requireRule(context, change.id)

	if (change.change === "delete") {
		return null
	}

	const { cidr, enabled, expiresAt, userId, groupId } = await settleUpdate(context, current, change.rule)

	return { id: current.id, cidr: cidr ?? ANY_NETWORK, enabled, expiresAt, principalId: userId ?? groupId }
}

/** What a change would do, judged by where members really worked lately. It changes nothing. */
export async function previewImpact(context: RequestContext, change: ImpactBody): Promise<Impact> {
	const now = context.now()
	const before = await readAccess(context)
	const replacement = change.change === "enforce" ? null : await replacementOf(context, change)

	const after: Access =
		change.change === "enforce"
			? { ...before, enforced: true }
			: { ...before, rules: before.rules.flatMap(rule => (rule.id === change.id ? (replacement ?? []) : rule)) }

	const [admittedBefore, admittedAfter] = [admittedUnder(before), admittedUnder(after)]
	const expiry = replacement?.expiresAt ? new Date(replacement.expiresAt) : now

	const cutOff = (await seenMembers(context)).flatMap((member): CutOffMember[] => {
		const atOnce = lossOf(member, admittedBefore, admittedAfter, now)
		const later = expiry > now ? lossOf(member, admittedBefore, admittedAfter, expiry) : null

		return atOnce ? [{ ...atOnce, from: null }] : later ? [{ ...later, from: expiry.toISOString() }] : []
	})

	return { lockOut: lockOutReason(before, after, now), cutOff }
}
