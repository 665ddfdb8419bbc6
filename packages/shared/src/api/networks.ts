import { z } from "zod"
import { firstAddress, toCidr } from "../rules/addresses"
import { SPANS } from "../rules/allowances"
import { expectedValues } from "../rules/conflicts"
import { LOCK_OUT_REASONS } from "../rules/lockOut"
import { ANY_NETWORK, MAX_RULES_AT_ONCE, ruleLabel } from "../rules/networks"
import { linesOfText } from "../rules/text"
import { foldWidth, parseRange } from "../rules/typedRange"
import { email, installId, typedPassword } from "./accounts"
import { id, idParams, instant, pageOf, pageQuery, person, principalType } from "./common"
import type { RouteTable } from "./route"

/** A range as people type it, which becomes its stored form. "any" is every network. */
export const typedCidr = z.string("required").transform((text, context) => {
	const typed = text === ANY_NETWORK ? null : parseRange(text)

	if (typed && "problem" in typed) {
		context.addIssue({ code: "custom", message: typed.problem })

		return z.NEVER
	}

	return typed ? toCidr(typed.range) : ANY_NETWORK
})

export const typedAddress = z.string("required").transform((text, context) => {
	const typed = parseRange(text)

	if ("problem" in typed || typed.range.prefix !== typed.range.bits) {
		context.addIssue({ code: "custom", message: "problem" in typed ? typed.problem : "address_not_single" })

		return z.NEVER
	}

	return firstAddress(typed.range)
})

export const rulePrincipalType = z.enum([...principalType.options, "device"])

export const ipRule = z.object({
	id,
	cidr: z.string(),
	/** Both are null for any network. */
	firstAddress: z.string().nullable(),
	lastAddress: z.string().nullable(),
	label: z.string(),
	enabled: z.boolean(),
	expiresAt: instant.nullable(),
	/** All three are null for a rule that is for everyone. */
	principalType: rulePrincipalType.nullable(),
	principalId: id.nullable(),
	/** For a device, its name and its member's. */
	principalName: z.string().nullable(),
	createdAt: instant,
	/** Accurate to the minute. Where several rules admit a request, only the narrowest is updated. */
	lastAdmittedAt: instant.nullable()
})

const ipRuleFields = z
	.object({
		cidr: typedCidr,
		label: ruleLabel,
		enabled: z.boolean(),
		expiresAt: instant.nullable(),
		principalType: rulePrincipalType.nullable(),
		principalId: id.nullable()
	})
	.partial()

export const updateIpRuleBody = ipRuleFields.extend({ expected: expectedValues(ipRuleFields.keyof().options) })
export const createIpRuleBody = ipRuleFields.extend({ cidr: typedCidr })
export const createIpRulesBody = z.object({
	rules: z.array(z.unknown()).min(1, "required").max(MAX_RULES_AT_ONCE, "too_many_lines").pipe(z.array(createIpRuleBody))
})

/** "untrusted": forwarding headers came from a peer outside TRUSTED_PROXIES. "silent": a trusted proxy named no caller. */
export const proxyTrouble = z.enum(["untrusted", "silent"])

export const setEnforcementBody = z.object({ enforced: z.boolean(), acknowledgeProxy: z.boolean().optional() })
export const enforcement = z.object({
	enforced: z.boolean(),
	ip: z.string().nullable(),
	proxyTrouble: proxyTrouble.nullable(),
	/** Whether a rule admits the caller from where they are, enforced or not. */
	covered: z.boolean(),
	/** Set when only rules that expire do. */
	coveredUntil: instant.nullish(),
	/** The /64s that members arrive from while no IPv6 rule for everyone exists. */
	missingIpv6: z.array(z.string()),
	/** How many pairs of member and address had the right password in the last day, and would still be refused. */
	openRefusals: z.number(),
	recoveryCodesLeft: z.number(),
	recoveries: z.array(z.object({ user: person, ip: z.string(), at: instant }))
})

export const impactBody = z.discriminatedUnion("change", [
	z.object({ change: z.literal("enforce") }),
	z.object({ change: z.literal("update"), id, rule: updateIpRuleBody }),
	z.object({ change: z.literal("delete"), id })
])
export const cutOffMember = z.object({
	user: person,
	/** Where they were seen and would be refused, the latest first. */
	networks: z.array(z.object({ cidr: z.string(), lastSeenAt: instant })),
	/** No address that they used lately would be left. */
	entirely: z.boolean(),
	/** Set when the loss comes only with a rule's expiry. */
	from: instant.nullable()
})
export const impact = z.object({ lockOut: z.enum(LOCK_OUT_REASONS).nullable(), cutOff: z.array(cutOffMember) })

export const addressTestQuery = z.object({ address: typedAddress })
/** Every rule whose range holds the address, also those that are off or expired. */
export const addressTest = z.object({ ip: z.string(), enforced: z.boolean(), rules: z.array(ipRule) })

/** From the weakest to the strongest: a wrong password, the right one, the right one on an approved device. */
export const PROOFS = ["none", "password", "device"] as const

/** One member's attempts from one address that all have the same proof, and the same device. */
export const refusedAttempts = z.object({
	id,
	user: person,
	/** Known only where the proof is "device". */
	device: z.object({ id, name: z.string() }).nullable(),
	ip: z.string().nullable(),
	count: z.number(),
	lastAt: instant,
	proof: z.enum(PROOFS),
	allowedNow: z.boolean(),
	/** Set once the member has asked to be let in. */
	requestedAt: instant.nullable(),
	note: z.string().nullable(),
	/** Whether that request still needs an answer. */
	waiting: z.boolean()
})
export const refusalsQuery = pageQuery.extend({ waiting: z.stringbool().optional() })

export const requestNote = linesOfText(500)
export const requestNetworkBody = z.object({ note: requestNote.nullish() })

/** "address" opens the request's network to its member. "device" opens any network to its device. */
export const allowRequestBody = z.object({ scope: z.enum(["address", "device"]).default("address"), span: z.enum(SPANS).default("hour") })

export const recoveryCodes = z.object({ codes: z.array(z.string()) })

/** Codes are in Crockford's base 32, which has no letter that can be taken for a digit. */
export const recoveryCode = z
	.string("required")
	.max(100, "too_long")
	.overwrite(text => foldWidth(text).toUpperCase().replace(/[\s-]/g, "").replaceAll("O", "0").replace(/[IL]/g, "1"))
	.min(1, "required")
export const recoverNetworkBody = z.object({ email, password: typedPassword, installId, code: recoveryCode })

/** What `ip_blocked` carries. Administrators are named only to an approved device. */
export const blockedDetails = z.object({
	ip: z.string().nullable().default(null),
	administrators: z.array(z.object({ displayName: z.string(), email: z.string() })).default([]),
	supportEmail: z.string().nullable().default(null),
	canRecover: z.boolean().default(false),
	/** This device's request to be let in, unless it was allowed. */
	request: z.object({ ip: z.string(), requestedAt: instant, declined: z.boolean() }).nullable().default(null)
})

export const networkRoutes = {
	recoverNetwork: {
		method: "POST",
		path: "/auth/recover-network",
		scope: "open",
		body: recoverNetworkBody,
		reply: ipRule,
		creates: true
	},
	requestNetwork: { method: "POST", path: "/auth/request-network", scope: "token", body: requestNetworkBody.nullish() },
	listIpRules: { method: "GET", path: "/ip-rules", scope: "admin", query: pageQuery, reply: pageOf(ipRule) },
	createIpRule: { method: "POST", path: "/ip-rules", scope: "admin", body: createIpRuleBody, reply: ipRule, creates: true },
	createIpRules: {
		method: "POST",
		path: "/ip-rules/batch",
		scope: "admin",
		body: createIpRulesBody,
		reply: pageOf(ipRule),
		creates: true
	},
	previewImpact: { method: "POST", path: "/ip-rules/impact", scope: "admin", body: impactBody, reply: impact },
	testAddress: { method: "GET", path: "/ip-rules/test", scope: "admin", query: addressTestQuery, reply: addressTest },
	getIpRule: { method: "GET", path: "/ip-rules/:id", scope: "admin", params: idParams, reply: ipRule },
	updateIpRule: { method: "PATCH", path: "/ip-rules/:id", scope: "admin", params: idParams, body: updateIpRuleBody, reply: ipRule },
	deleteIpRule: { method: "DELETE", path: "/ip-rules/:id", scope: "admin", params: idParams },
	getEnforcement: { method: "GET", path: "/ip-enforcement", scope: "admin", reply: enforcement },
	setEnforcement: { method: "PUT", path: "/ip-enforcement", scope: "admin", body: setEnforcementBody, reply: enforcement },
	listRefusals: { method: "GET", path: "/ip-refusals", scope: "admin", query: refusalsQuery, reply: pageOf(refusedAttempts) },
	allowRequest: {
		method: "POST",
		path: "/ip-refusals/:id/allow",
		scope: "admin",
		params: idParams,
		body: allowRequestBody,
		reply: ipRule,
		creates: true
	},
	declineRequest: { method: "POST", path: "/ip-refusals/:id/decline", scope: "admin", params: idParams },
	renewRecoveryCodes: { method: "POST", path: "/recovery-codes", scope: "admin", reply: recoveryCodes, creates: true }
} as const satisfies RouteTable

export type IpRule = z.infer<typeof ipRule>
export type CreateIpRuleBody = z.infer<typeof createIpRuleBody>
export type UpdateIpRuleBody = z.infer<typeof updateIpRuleBody>
export type ProxyTrouble = z.infer<typeof proxyTrouble>
export type SetEnforcementBody = z.infer<typeof setEnforcementBody>
export type Enforcement = z.infer<typeof enforcement>
export type ImpactBody = z.infer<typeof impactBody>
export type CutOffMember = z.infer<typeof cutOffMember>
export type Impact = z.infer<typeof impact>
export type AddressTest = z.infer<typeof addressTest>
export type Proof = (typeof PROOFS)[number]
export type RefusedAttempts = z.infer<typeof refusedAttempts>
export type RefusalsQuery = z.infer<typeof refusalsQuery>
export type AllowRequestBody = z.infer<typeof allowRequestBody>
export type RecoveryCodes = z.infer<typeof recoveryCodes>
export type RecoverNetworkBody = z.infer<typeof recoverNetworkBody>
export type BlockedDetails = z.infer<typeof blockedDetails>
