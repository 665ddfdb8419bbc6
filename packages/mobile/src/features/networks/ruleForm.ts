import { type CreateIpRuleBody, type IpRule, rulePrincipalType, typedCidr } from "@bcs/shared/api/networks"
import { lastSecondOf } from "@bcs/shared/rules/allowances"
import { parseDate } from "@bcs/shared/rules/dates"
import { ANY_NETWORK, ruleLabel } from "@bcs/shared/rules/networks"
import { addHours } from "date-fns/addHours"
import { z } from "zod"

const HOURS = { day: 24, week: 7 * 24 }

const principal = z.object({ type: rulePrincipalType, id: z.string(), name: z.string() })

const fields = z.object({
	cidr: z.string(),
	anyNetwork: z.boolean(),
	label: ruleLabel,
	principal: principal.nullable(),
	/** "kept" leaves an existing end as it is. */
	ends: z.enum(["never", "kept", "day", "week", "date"]),
	lastDay: z.string(),
	enabled: z.boolean()
})

export const pastedRules = z.object({ text: z.string().trim().min(1, "required") })

export type Principal = z.infer<typeof principal>
export type RuleFields = z.infer<typeof fields>

export function hoursFromNow(span: keyof typeof HOURS): string {
	return addHours(new Date(), HOURS[span]).toISOString()
}

function expiryOf({ ends, lastDay }: RuleFields): { value: string | null | undefined } | { problem: string } {
	if (ends !== "date") {
		return { value: ends === "never" ? null : ends === "kept" ? undefined : hoursFromNow(ends) }
	}

	const day = lastDay.trim() ? parseDate(lastDay) : { problem: "required" }

	if ("problem" in day) {
		return day
	}

	const end = lastSecondOf(day.value)

	return end > new Date() ? { value: end.toISOString() } : { problem: "expiry_past" }
}

export const ruleForm = fields.transform((form, context): CreateIpRuleBody => {
	const cidr = typedCidr.safeParse(form.anyNetwork && form.principal ? ANY_NETWORK : form.cidr)
	const expiry = expiryOf(form)

	if (cidr.error) {
		context.addIssue({ code: "custom", path: ["cidr"], message: cidr.error.issues[0]?.message })
	}

	if ("problem" in expiry) {
		context.addIssue({ code: "custom", path: ["lastDay"], message: expiry.problem })
	}

	if (cidr.error || "problem" in expiry) {
		return z.NEVER
	}

	return {
		cidr: cidr.data,
		label: form.label,
		enabled: form.enabled,
		expiresAt: expiry.value,
		principalType: form.principal?.type ?? null,
		principalId: form.principal?.id ?? null
	}
})

export function fieldsOf(rule: Partial<IpRule>): RuleFields {
	const { cidr = "", label = "", enabled = true, expiresAt, principalType: type, principalId: id, principalName } = rule

	return {
		cidr: cidr === ANY_NETWORK ? "" : cidr,
		anyNetwork: cidr === ANY_NETWORK,
		label,
		principal: type && id ? { type, id, name: principalName ?? "" } : null,
		ends: expiresAt ? "kept" : "never",
		lastDay: "",
		enabled
	}
}
