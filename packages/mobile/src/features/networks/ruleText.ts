import type { IpRule } from "@bcs/shared/api/networks"
import { ANY_NETWORK, type RangeWarning } from "@bcs/shared/rules/networks"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { NamedRange } from "./networks.queries"

export function rangeText(cidr: string): string {
	return cidr === ANY_NETWORK ? t("networks.anyNetwork") : cidr
}

export function ruleName({ label, cidr }: IpRule): string {
	return label || rangeText(cidr)
}

/** A rule's subtitle: the range, the end and the people. The people come last, as a long name is cut short. */
export function ruleFacts({ label, cidr, principalName, expiresAt }: IpRule): string {
	return joinFacts(
		label && rangeText(cidr),
		expiresAt && t("networks.until", { time: formatDateTime(expiresAt) }),
		principalName ?? t("networks.everyone")
	)
}

export function warningText(warning: RangeWarning<NamedRange>): string {
	return t(`networks.warnings.${warning.kind}`, { name: "other" in warning ? warning.other.name : undefined })
}
