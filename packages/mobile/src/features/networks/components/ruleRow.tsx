import type { IpRule } from "@bcs/shared/api/networks"
import { ANY_NETWORK, ruleState } from "@bcs/shared/rules/networks"
import type { ReactNode } from "react"
import { Badge } from "@/components/badge"
import { ItemRow } from "@/components/itemRow"
import { Text } from "@/components/text"
import { openRuleMenu } from "@/features/networks/ruleActions"
import { ruleFacts, ruleName } from "@/features/networks/ruleText"
import { formatDateTime } from "@/lib/format"
import { t } from "@/lib/i18n"
import { openScreen } from "@/lib/navigation"

const ICONS = { everyone: "business-outline", group: "people-outline", user: "person-outline" } as const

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
