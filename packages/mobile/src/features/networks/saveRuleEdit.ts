import type { CreateIpRuleBody, IpRule } from "@bcs/shared/api/networks"
import { pick } from "es-toolkit/object/pick"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { saveChanges } from "@/ui/form/saveChanges"
import { updateRule } from "./ruleActions"
import { rangeText } from "./ruleText"

const LABELS = { cidr: "cidr", label: "label", enabled: "enabled", expiresAt: "ends", principalId: "appliesTo" } as const

type Field = keyof typeof LABELS

function fieldText(field: Field, rule: IpRule): string {
	switch (field) {
		case "cidr":
			return rangeText(rule.cidr)
		case "label":
			return rule.label
		case "enabled":
			return t(`audit.values.${rule.enabled}`)
		case "expiresAt":
			return rule.expiresAt ? formatDateTime(rule.expiresAt) : t("networks.form.endings.never")
		case "principalId":
			return rule.principalName ?? t("networks.everyone")
	}
}

/** Sends what differs from the rule that the form opened with. Resolves with false when the administrator cancelled. */
export function saveRuleEdit(before: IpRule, wanted: CreateIpRuleBody, principalName: string | null): Promise<boolean> {
	const changed = (Object.keys(LABELS) as Field[]).filter(field => wanted[field] !== undefined && wanted[field] !== before[field])

	return saveChanges<IpRule, Field, boolean>({
		before,
		changes: pick(wanted, changed),
		send: body => updateRule(before.id, "principalId" in body ? { ...body, principalType: wanted.principalType } : body),
		labelOf: field => t(`networks.form.${LABELS[field]}`),
		textOf: (field, rule) => fieldText(field, rule.principalId === wanted.principalId ? { ...rule, principalName } : rule)
	})
}
