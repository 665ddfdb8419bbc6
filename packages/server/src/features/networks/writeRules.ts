import type { CreateIpRuleBody, IpRule, UpdateIpRuleBody } from "@bcs/shared/api/networks"
import { ApiError, invalidField } from "@bcs/shared/errors"
import { requireNoConflict } from "@bcs/shared/rules/conflicts"
import { ANY_NETWORK, MAX_RULES } from "@bcs/shared/rules/networks"
import { isEqual, pick } from "es-toolkit"
import { recordAudit } from "@/core/audit/recordAudit"
import { organisationOf } from "@/core/organisation"
import type { Context } from "@/platform/context"
import { closeAdmittedRequests } from "./refusedAddresses"
import { requireRule, rulesById } from "./rules.queries"

type Columns = {
	cidr: string | null
	label: string
	enabled: boolean
	expiresAt: string | null
	userId: string | null
	groupId: string | null
	deviceId: string | null
}
type Settle = (wanted: CreateIpRuleBody, fieldPrefix?: string) => Columns

function audited(rule: IpRule): Partial<IpRule> {
	return pick(rule, ["cidr", "label", "enabled", "expiresAt", "principalType", "principalId", "principalName"])
}

/** Makes the function that checks a rule against this organisation and gives its columns. */
async function settler(context: Context): Promise<Settle> {
	const { id: orgId, everyoneGroupId } = await organisationOf(context)

	const idsIn = async (table: "users" | "groups" | "devices"): Promise<Set<string>> =>
		new Set((await context.db.selectFrom(table).select("id").where("orgId", "=", orgId).execute()).map(row => row.id))

	const known = { user: await idsIn("users"), group: await idsIn("groups"), device: await idsIn("devices") }

	return ({ cidr, label = "", enabled = true, expiresAt = null, principalType = null, principalId = null }, fieldPrefix = "") => {
		if ((principalType === null) !== (principalId === null)) {
			throw invalidField(fieldPrefix + (principalId === null ? "principalId" : "principalType"), "required")
		}

		if (principalType && principalId && !known[principalType].has(principalId)) {
			throw new ApiError("not_found")
		}

		const userId = principalType === "user" ? principalId : null
		const groupId = principalType === "group" && principalId !== everyoneGroupId ? principalId : null
		const deviceId = principalType === "device" ? principalId : null

		if (cidr === ANY_NETWORK && !userId && !groupId && !deviceId) {
			throw invalidField(`${fieldPrefix}cidr`, "any_needs_principal")
		}

		return { cidr: cidr === ANY_NETWORK ? null : cidr, label, enabled, expiresAt, userId, groupId, deviceId }
	}
}

/** The columns that a rule would have after a change. Setting either half of the principal to null makes it everyone's. */
export async function settleUpdate(context: Context, current: IpRule, wanted: UpdateIpRuleBody): Promise<Columns> {
	const isCleared = (wanted.principalId === null || wanted.principalType === null) && !wanted.principalId && !wanted.principalType

	return (await settler(context))({ ...current, ...wanted, ...(isCleared && { principalType: null, principalId: null }) })
}

/** Takes no account of the limit on rules, which must not stand in the way of a recovery. */
export async function insertRules(change: Context, rows: Columns[]): Promise<IpRule[]> {
	const inserted = await change.db
		.insertInto("ipRules")
		.values(rows.map(row => ({ ...row, orgId: change.caller.orgId, createdAt: change.now() })))
		.returning("id")
		.execute()

	const rules = await rulesById(
		change,
		inserted.map(row => row.id)
	)

	for (const rule of rules) {
		await recordAudit(
			change,
			"ip_rule_add",
			{ type: "ip_rule", id: rule.id },
			{ name: rule.label || rule.cidr, before: null, after: audited(rule) }
		)
	}

	await closeAdmittedRequests(change)

	return rules
}

/** All or nothing. `fieldPrefix` tells where in the request's body a rule stands. */
export async function addRules(
	change: Context,
	wanted: CreateIpRuleBody[],
	fieldPrefix: (index: number) => string = () => ""
): Promise<IpRule[]> {
	const settle = await settler(change)

	const rows = wanted.map((rule, index) => {
		if (rule.expiresAt && Date.parse(rule.expiresAt) <= change.now().getTime()) {
			throw invalidField(`${fieldPrefix(index)}expiresAt`, "expiry_past")
		}

		return settle(rule, fieldPrefix(index))
	})

	const { count } = await change.db
		.selectFrom("ipRules")
		.select(eb => eb.fn.countAll<number>().as("count"))
		.where("orgId", "=", change.caller.orgId)
		.executeTakeFirstOrThrow()

	if (count + rows.length > MAX_RULES) {
		throw new ApiError("too_many_rules")
	}

	return insertRules(change, rows)
}

export async function updateRule(change: Context, id: string, wanted: UpdateIpRuleBody): Promise<IpRule> {
	const current = await requireRule(change, id)

	requireNoConflict(current, wanted)

	await change.db
		.updateTable("ipRules")
		.set(await settleUpdate(change, current, wanted))
		.where("id", "=", id)
		.execute()

	const rule = await requireRule(change, id)
	const [before, after] = [audited(current), audited(rule)]

	if (!isEqual(before, after)) {
		await recordAudit(change, "ip_rule_change", { type: "ip_rule", id }, { name: rule.label || rule.cidr, before, after })
		await closeAdmittedRequests(change)
	}

	return rule
}

export async function deleteRule(change: Context, id: string): Promise<void> {
	const rule = await requireRule(change, id)

	await change.db.deleteFrom("ipRules").where("id", "=", id).execute()
	await recordAudit(
		change,
		"ip_rule_delete",
		{ type: "ip_rule", id },
		{ name: rule.label || rule.cidr, before: audited(rule), after: null }
	)
}
