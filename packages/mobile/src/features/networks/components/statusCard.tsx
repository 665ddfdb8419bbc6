import type { Enforcement } from "@bcs/shared/api/networks"
import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { View } from "react-native"
import { addNetworkOf, turnOff, turnOn } from "@/features/networks/ruleActions"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { SwitchRow } from "@/ui/controls/switchRow"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { attempt } from "@/ui/overlay/dialogs"

/** The enforcement switch, and whether the administrator's own address is allowed. */
export function StatusCard({ status: { enforced, ip, covered, coveredUntil } }: { status: Enforcement }): ReactNode {
	const { mutate, isPending } = useMutation({ mutationFn: (wanted: boolean) => attempt(wanted ? turnOn : turnOff) })
	const isSettled = covered && !coveredUntil

	return (
		<View className="rounded-3xl bg-card px-4 py-1">
			<SwitchRow
				label={t("networks.enforce")}
				hint={t(enforced ? "networks.enforcedHint" : "networks.openHint")}
				value={enforced}
				needs={{ online: true }}
				onChange={wanted => !isPending && mutate(wanted)}
			/>
			<View className="gap-3 border-t border-separator/60 py-3">
				<View className="flex-row flex-wrap items-center justify-between gap-2">
					<View className="shrink">
						<Text
							variant="caption"
							tone="muted"
						>
							{t("networks.yourAddress")}
						</Text>
						<Text selectable>{ip ?? t("networks.unreadable")}</Text>
					</View>
					<Badge
						tone={isSettled ? "success" : "warning"}
						label={
							coveredUntil
								? t("networks.until", { time: formatDateTime(coveredUntil) })
								: t(covered ? "networks.covered" : "networks.notCovered")
						}
					/>
				</View>
				{ip !== null && !isSettled && (
					<Button
						icon="add"
						label={t("networks.addMine")}
						needs={{ online: true }}
						onPress={() => addNetworkOf(ip)}
					/>
				)}
			</View>
		</View>
	)
}
