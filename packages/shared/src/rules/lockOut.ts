import { appliesTo, indexRules, isLasting, rulesAdmitting, type RuleTerms } from "./networks"

export const LOCK_OUT_REASONS = ["no_administrator", "last_rule", "own_address", "no_lasting_rule"] as const

export type LockOutReason = (typeof LOCK_OUT_REASONS)[number]

/** `addresses` are those that the member has used lately. */
export type Entrant = { id: string; principalIds: string[]; addresses: string[] }

/** Everything that decides whether an organisation can be reached. */
export type Access<Rule = RuleTerms> = {
	enforced: boolean
	rules: Rule[]
	/** The active administrators who have an approved device. */
	admins: Entrant[]
	/** Whoever makes the change, and where they are now. */
	actor: Entrant & { ip: string | null }
}

function lastingWayIn({ rules }: Access): (entrant: Entrant) => boolean {
	const index = indexRules(rules.filter(isLasting))

	return ({ principalIds, addresses }) => addresses.some(ip => index(ip).some(rule => appliesTo(rule, principalIds)))
}

function lastingRanges({ admins, rules }: Access): Set<string> {
	return new Set(
		rules.filter(rule => isLasting(rule) && admins.some(admin => appliesTo(rule, admin.principalIds))).map(rule => rule.cidr)
	)
}

export function admitsActor({ enforced, rules, actor }: Access, now: Date): boolean {
	return !enforced || rulesAdmitting(indexRules(rules), actor.principalIds, actor.ip, now).length > 0
}

/** Why a change must be refused, or null when someone can still get in after it. */
export function lockOutReason(before: Access, after: Access, now: Date): LockOutReason | null {
	if (after.admins.length === 0) {
		return "no_administrator"
	}

	if (!after.enforced) {
		return null
	}

	if (!admitsActor(after, now)) {
		return before.enforced && after.rules.length === 0 ? "last_rule" : "own_address"
	}

	const [couldStay, canStay] = [lastingWayIn(before), lastingWayIn(after)]
	const actorHere = { ...before.actor, addresses: before.actor.ip === null ? [] : [before.actor.ip] }

	// A rule that will expire does not count: it would lock the actor out later.
	if (before.enforced && couldStay(actorHere) && !canStay(after.actor)) {
		return "no_lasting_rule"
	}

	if (after.admins.some(canStay)) {
		return null
	}

	// After a month away no address is recent. A stolen phone must still be revocable then, so a change that makes nothing worse is allowed.
	const kept = lastingRanges(after)
	const wasAlreadySo = before.enforced && !before.admins.some(couldStay)

	return wasAlreadySo && [...lastingRanges(before)].every(cidr => kept.has(cidr)) ? null : "no_lasting_rule"
}
