import { contains, readAddress, readRange, widen, type Range } from "./addresses"
import { lineOfText } from "./text"

/** Stands in a rule's `cidr` for every readable address. */
export const ANY_NETWORK = "any"
export const MAX_RULES = 5000
export const MAX_RULES_AT_ONCE = 1000
/** How far back addresses, refusals and recoveries are remembered. */
export const RECENT_DAYS = 30

export const MAX_LABEL_LENGTH = 100

export const ruleLabel = lineOfText(MAX_LABEL_LENGTH)

/** What decides whom a rule admits. With no `principalId` it is for everyone. */
export type RuleTerms = { cidr: string; enabled: boolean; expiresAt: string | null; principalId: string | null }

/** Gives the rules whose range holds an address, the narrowest first. An unreadable address is in none. */
export type RuleIndex<Rule> = (ip: string | null) => Rule[]

/** A look-up costs one step for each prefix length in use, however many rules there are. */
export function indexRules<Rule extends RuleTerms>(rules: Rule[]): RuleIndex<Rule> {
	const anywhere = rules.filter(rule => rule.cidr === ANY_NETWORK)
	const byRange = new Map<string, Rule[]>()
	const prefixes = { 32: new Set<number>(), 128: new Set<number>() }
	const keyOf = ({ bits, prefix, first }: Range): string => `${bits} ${prefix} ${first}`

	for (const rule of rules) {
		const range = readRange(rule.cidr)

		if (range) {
			const same = byRange.get(keyOf(range)) ?? []

			same.push(rule)
			byRange.set(keyOf(range), same)
			prefixes[range.bits].add(range.prefix)
		}
	}

	const longestFirst = { 32: [...prefixes[32]].sort((a, b) => b - a), 128: [...prefixes[128]].sort((a, b) => b - a) }

	return ip => {
		const address = ip === null ? null : readAddress(ip)

		return address
			? [...longestFirst[address.bits].flatMap(prefix => byRange.get(keyOf(widen(address, prefix))) ?? []), ...anywhere]
			: []
	}
}

export function ruleState({ enabled, expiresAt }: RuleTerms, now: Date): "active" | "off" | "expired" {
	if (expiresAt !== null && Date.parse(expiresAt) <= now.getTime()) {
		return "expired"
	}

	return enabled ? "active" : "off"
}

export function appliesTo({ principalId }: RuleTerms, principalIds: string[]): boolean {
	return principalId === null || principalIds.includes(principalId)
}

export function isLasting({ enabled, expiresAt }: RuleTerms): boolean {
	return enabled && expiresAt === null
}

/** A company network is an address inside an enabled rule that is for everyone and has no end. */
export function isCompanyNetwork(index: RuleIndex<RuleTerms>, ip: string | null): boolean {
	return index(ip).some(rule => rule.principalId === null && isLasting(rule))
}

/** What a rule can name to admit a member on a device: the member, their groups, and the device if it is known. */
export function onDevice(principalIds: string[], deviceId: string | null | undefined): string[] {
	return deviceId ? [...principalIds, deviceId] : principalIds
}

/** The rules that let this member in from this address. `principalIds` comes from `onDevice`. */
export function rulesAdmitting<Rule extends RuleTerms>(
	index: RuleIndex<Rule>,
	principalIds: string[],
	ip: string | null,
	now: Date
): Rule[] {
	return index(ip).filter(rule => appliesTo(rule, principalIds) && ruleState(rule, now) === "active")
}

export type RangeWarning<Other> = { kind: "everything" | "wide" | "private" } | { kind: "duplicate" | "inside" | "around"; other: Other }

const WIDEST_USUAL_PREFIX = { 32: 16, 128: 32 }

// Private, carrier-grade NAT, loopback and link-local: no caller across the internet has one of these.
const PRIVATE_RANGES = "10.0.0.0/8 172.16.0.0/12 192.168.0.0/16 100.64.0.0/10 127.0.0.0/8 169.254.0.0/16 fc00::/7 fe80::/10 ::1/128"
	.split(" ")
	.flatMap(cidr => readRange(cidr) ?? [])

/** What is worth a second look before a range is saved. `others` are the active rules for the same people. */
export function warningsFor<Other extends { range: Range }>(range: Range, others: Other[]): RangeWarning<Other>[] {
	const warnings: RangeWarning<Other>[] = []
	const overlapping = others.filter(other => contains(other.range, range) || contains(range, other.range))
	const other = overlapping.find(each => each.range.prefix === range.prefix) ?? overlapping[0]

	if (range.prefix < WIDEST_USUAL_PREFIX[range.bits]) {
		warnings.push({ kind: range.prefix === 0 ? "everything" : "wide" })
	}

	if (PRIVATE_RANGES.some(each => contains(each, range))) {
		warnings.push({ kind: "private" })
	}

	if (other) {
		warnings.push({
			kind: other.range.prefix === range.prefix ? "duplicate" : other.range.prefix < range.prefix ? "inside" : "around",
			other
		})
	}

	return warnings
}
