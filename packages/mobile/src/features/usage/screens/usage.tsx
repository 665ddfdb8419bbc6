import { usageByKind } from "@bcs/shared/api/usage"
import type { ReactNode } from "react"
import { View } from "react-native"
import { StorageWarning } from "@/features/usage/components/storageWarning"
import { useUsage } from "@/features/usage/usage.queries"
import { formatSize } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { Button } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { Loaded } from "@/ui/feedback/loaded"
import { Facts } from "@/ui/lists/facts"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

export function UsageScreen(): ReactNode {
	return (
		<Loaded query={useUsage()}>
			{({ usedBytes, quotaBytes, byKind }) => (
				<ScrollScreen>
					<StorageWarning />
					<Text variant="heading">
						{quotaBytes === null
							? t("settings.usage.used", { used: formatSize(usedBytes) })
							: t("settings.usage.usedOf", { used: formatSize(usedBytes), quota: formatSize(quotaBytes) })}
					</Text>
					{quotaBytes !== null && (
						<View
							aria-hidden
							className="h-2 overflow-hidden rounded-full bg-field"
						>
							<View
								className="h-full bg-action-fill"
								style={{ width: `${Math.min(100, (100 * usedBytes) / Math.max(quotaBytes, 1))}%` }}
							/>
						</View>
					)}
					<Facts
						facts={usageByKind
							.keyof()
							.options.map(kind => ({ label: t(`settings.usage.${kind}`), value: formatSize(byKind[kind]) }))}
					/>
					<Button
						variant="secondary"
						label={t("settings.support.title")}
						onPress={() => openScreen("Support")}
					/>
				</ScrollScreen>
			)}
		</Loaded>
	)
}
