import type { IpRule } from "@bcs/shared/api/networks"
import { ANY_NETWORK, ruleState } from "@bcs/shared/rules/networks"
import type { ReactNode } from "react"
import { openRuleMenu } from "@/features/networks/ruleActions"
import { ruleFacts, ruleName } from "@/features/networks/ruleText"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"

const ICONS = { everyone: "business-outline", group: "people-outline", user: "person-outline", device: "phone-portrait-outline" } as const

export function RuleRow({ rule }: { rule: IpRule }): ReactNode {
	const state = ruleState(rule, new Date())

	return (
		<ItemRow
			icon={rule.cidr === ANY_NETWORK ? "cellular-outline" : ICONS[rule.principalType ?? "everyone"]}
			title={ruleName(rule)}
			subtitle={ruleFacts(rule)}
			trailing={state !== "active" && <Badge label={t(`networks.states.${state}`)} />}
			onPress={() => openScreen("IpRule", { ruleId: rule.id })}
			onMenu={() => openRuleMenu(rule)}
		>
			<Text
				variant="caption"
				tone="muted"
			>
				{rule.lastAdmittedAt
					? t("networks.lastAdmitted", { time: formatDateTime(rule.lastAdmittedAt) })
					: t("networks.neverAdmitted")}
			</Text>
		</ItemRow>
	)
}
