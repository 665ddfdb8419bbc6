import type { Enforcement } from "@bcs/shared/api/networks"
import { ruleState } from "@bcs/shared/rules/networks"
import { matcherFor } from "@bcs/shared/rules/text"
import { sortBy } from "es-toolkit/array/sortBy"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { RuleRow } from "@/features/networks/components/ruleRow"
import { StatusCard } from "@/features/networks/components/statusCard"
import { StatusNotices } from "@/features/networks/components/statusNotices"
import { useEnforcement, useRules } from "@/features/networks/networks.queries"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { noResults } from "@/ui/feedback/emptyState"
import { Loaded } from "@/ui/feedback/loaded"
import { SectionTitle } from "@/ui/lists/facts"
import { PagedList } from "@/ui/lists/pagedList"
import { RowGroup } from "@/ui/lists/rowGroup"
import { ScreenHeader } from "@/ui/screen/screenHeader"

const SEARCH_FROM_RULES = 10
const needs = { online: true }

function Tools({ status: { openRefusals, recoveryCodesLeft } }: { status: Enforcement }): ReactNode {
	return (
		<RowGroup
			rows={[
				{
					label: t("networks.refusals.title"),
					icon: "hand-left-outline",
					count: openRefusals,
					onPress: () => openScreen("IpRefusals")
				},
				{ label: t("networks.test.title"), icon: "locate-outline", needs, onPress: () => openScreen("AddressTest") },
				{
					label: t("networks.codes.title"),
					icon: "key-outline",
					value: t("networks.codes.left", { count: recoveryCodesLeft }),
					onPress: () => openScreen("RecoveryCodes")
				}
			]}
		/>
	)
}

export function RulesScreen(): ReactNode {
	const enforcement = useEnforcement()
	const rules = useRules()
	const [search, setSearch] = useState("")
	const total = rules.items?.length ?? 0
	const matches = matcherFor(search)
	const matching = rules.items?.filter(rule => matches([rule.label, rule.cidr, rule.principalName]))
	const items = matching && sortBy(matching, [rule => Number(ruleState(rule, new Date()) === "expired")])

	return (
		<View className="w-full max-w-2xl flex-1 self-center">
			<ScreenHeader
				search={total >= SEARCH_FROM_RULES ? { label: t("networks.search"), onSearch: setSearch } : undefined}
				actions={[{ label: t("networks.addRule"), icon: "add", needs, onPress: () => openScreen("NewIpRule") }]}
				menu={[{ label: t("networks.paste.title"), icon: "clipboard-outline", needs, onPress: () => openScreen("PasteIpRules") }]}
			/>
			<Loaded query={enforcement}>
				{status => (
					<PagedList
						list={{ ...rules, items, refetch: () => Promise.all([rules.refetch(), enforcement.refetch()]) }}
						keyOf={rule => rule.id}
						renderItem={rule => <RuleRow rule={rule} />}
						empty={
							search
								? noResults()
								: { icon: "globe-outline", title: t("networks.noRules"), message: t("networks.noRulesHint") }
						}
						header={
							search ? null : (
								<View className="gap-4 px-4 pt-3">
									<StatusCard status={status} />
									<StatusNotices
										status={status}
										hasRules={total > 0}
									/>
									{total > 0 && <Tools status={status} />}
									{total > 0 && <SectionTitle title={t("networks.allowed")} />}
								</View>
							)
						}
					/>
				)}
			</Loaded>
		</View>
	)
}
