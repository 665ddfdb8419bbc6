import { appliesTo, indexRules, isLasting, rulesAdmitting, type RuleTerms } from "./networks"

export const LOCK_OUT_REASONS = ["no_administrator", "last_rule", "own_address", "no_lasting_rule"] as const

export type LockOutReason = (typeof LOCK_OUT_REASONS)[number]

/** `addresses` are those that the member has used lately. `principalIds` includes the devices that they can come on. */
export type Entrant = { id: string; principalIds: string[]; addresses: string[] }

/** Everything that decides whether an organisation can be reached. */
export type Access<Rule = RuleTerms> = {
	enforced: boolean
	rules: Rule[]
	/** The active administrators who have an approved device. */
	admins: Entrant[]
	/** Whoever makes the change, and where they are now. */
	actor: Omit<Entrant, "addresses"> & { ip: string | null }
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
	const here = ({ actor }: Access): Entrant => ({ ...actor, addresses: actor.ip === null ? [] : [actor.ip] })

	// Only the present address counts: an earlier one may be that of an office which has moved. A rule that expires would lock out later.
	if (before.enforced && couldStay(here(before)) && !canStay(here(after))) {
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
