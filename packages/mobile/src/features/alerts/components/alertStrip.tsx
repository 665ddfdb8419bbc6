import { useRoute } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useAlerts } from "@/features/alerts/alerts.queries"
import { alertTitle } from "@/features/alerts/alertText"
import { joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Touchable } from "@/ui/controls/touchable"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"

/** Navigation puts it under the header of every screen. It tells a held device so, and an administrator of open alerts. */
export function AlertStrip(): ReactNode {
	const { device, openAlerts } = useMe()
	const isAboutAlerts = useRoute().name.startsWith("Alert")

	if (device.held) {
		return (
			<View
				role="status"
				className="items-center bg-warning-fill px-4 py-1"
			>
				<Text
					variant="label"
					tone="black"
				>
					{t("alerts.heldHere")}
				</Text>
			</View>
		)
	}

	return openAlerts > 0 && !isAboutAlerts && <OpenAlerts expected={openAlerts} />
}

function OpenAlerts({ expected }: { expected: number }): ReactNode {
	const { items } = useAlerts("open")
	const count = items?.length ?? expected
	const only = count === 1 ? items?.[0] : undefined

	return (
		count > 0 && (
			<View role="alert">
				<Touchable
					className="flex-row items-center gap-3 bg-danger-fill px-4 py-2"
					onPress={() => (only ? openScreen("Alert", { alertId: only.id }) : openScreen("Alerts"))}
				>
					<Icon
						name="warning"
						size={20}
						tone="white"
					/>
					<Text
						variant="label"
						tone="white"
						numberOfLines={2}
						className="flex-1"
					>
						{only ? joinFacts(alertTitle(only), only.user.displayName, only.device.name) : t("alerts.waiting", { count })}
					</Text>
					<Icon
						name="chevron-forward"
						size={18}
						tone="white"
					/>
				</Touchable>
			</View>
		)
	)
}
