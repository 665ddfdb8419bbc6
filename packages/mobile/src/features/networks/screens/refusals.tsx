import type { RefusedAttempts } from "@bcs/shared/api/networks"
import { networkAround } from "@bcs/shared/rules/addresses"
import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RequestCard } from "@/features/networks/components/requestCard"
import { createIpRule, useRefusals } from "@/features/networks/networks.queries"
import { hoursFromNow } from "@/features/networks/ruleForm"
import { formatDateTime, formatNumber, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { attempt, confirm } from "@/ui/overlay/dialogs"

const LOOKS = {
	device: { icon: "phone-portrait-outline", tone: "success" },
	password: { icon: "key-outline", tone: "warning" },
	none: { icon: "help-circle-outline", tone: "muted" }
} as const

async function allowForDay({ user, ip, proof }: RefusedAttempts): Promise<void> {
	const question = { title: t("networks.refusals.sureTitle", { name: user.displayName }), message: t("networks.refusals.sureMessage") }

	if (ip === null || (proof !== "device" && !(await confirm({ ...question, confirmLabel: t("networks.refusals.allow") })))) {
		return
	}

	const rule = { cidr: networkAround(ip), label: t("networks.refusals.ruleLabel"), expiresAt: hoursFromNow("day") }

	await attempt(() => createIpRule({ ...rule, principalType: "user", principalId: user.id }), t("networks.refusals.allowed"))
}

function RefusalRow({ attempts }: { attempts: RefusedAttempts }): ReactNode {
	const { user, device, ip, count, lastAt, proof, allowedNow } = attempts
	const { mutate, isPending } = useMutation({ mutationFn: allowForDay })

	return (
		<ItemRow
			icon={LOOKS[proof].icon}
			title={user.displayName}
			subtitle={joinFacts(
				ip ?? t("networks.unreadable"),
				t("networks.refusals.times", { count, times: formatNumber(count) }),
				formatDateTime(lastAt)
			)}
			trailing={
				allowedNow && (
					<Badge
						tone="success"
						label={t("networks.covered")}
					/>
				)
			}
		>
			<Text
				variant="caption"
				tone={LOOKS[proof].tone}
			>
				{joinFacts(t(`networks.refusals.proof.${proof}`), device?.name)}
			</Text>
			{ip !== null && !allowedNow && (
				<Button
					variant="plain"
					className="-mb-2 -ml-4 self-start"
					label={t("networks.refusals.allow")}
					needs={{ online: true }}
					busy={isPending}
					onPress={() => mutate(attempts)}
				/>
			)}
		</ItemRow>
	)
}

export function RefusalsScreen(): ReactNode {
	const refusals = useRefusals()

	return (
		<View className="w-full max-w-2xl flex-1 self-center">
			<PagedList
				list={refusals}
				keyOf={attempts => attempts.id}
				renderItem={attempts => (attempts.waiting ? <RequestCard request={attempts} /> : <RefusalRow attempts={attempts} />)}
				empty={{ icon: "shield-checkmark-outline", title: t("networks.refusals.none"), message: t("networks.refusals.noneHint") }}
			/>
		</View>
	)
}
