import type { AlertDetail } from "@bcs/shared/api/alerts"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useAlert } from "@/features/alerts/alerts.queries"
import { alertTitle, waysOf } from "@/features/alerts/alertText"
import { AlertActions } from "@/features/alerts/components/alertActions"
import { formatDateTime, formatNumber, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import type { ScreenProps } from "@/lib/navigation"
import { Icon } from "@/ui/display/icon"
import { Text } from "@/ui/display/text"
import { Loaded } from "@/ui/feedback/loaded"
import { Notice } from "@/ui/feedback/notice"
import { Facts, SectionTitle } from "@/ui/lists/facts"
import { ScrollScreen } from "@/ui/screen/scrollScreen"

export function AlertScreen({ route }: ScreenProps<"Alert">): ReactNode {
	return (
		<Loaded query={useAlert(route.params.alertId)}>
			{alert => (
				<>
					<ScrollScreen>
						<Summary alert={alert} />
						<Standing alert={alert} />
						<Circumstances alert={alert} />
					</ScrollScreen>
					{alert.status === "open" && <AlertActions alert={alert} />}
				</>
			)}
		</Loaded>
	)
}

function Summary({ alert }: { alert: AlertDetail }): ReactNode {
	return (
		<View className="items-center gap-1">
			<Icon
				name="warning"
				size={44}
				tone={alert.status === "open" ? "danger" : "muted"}
			/>
			<Text
				role="heading"
				variant="heading"
				className="text-center"
			>
				{alertTitle(alert)}
			</Text>
			<Text
				variant="small"
				tone="muted"
				className="text-center"
			>
				{waysOf(alert)}
			</Text>
		</View>
	)
}

function Standing({ alert: { outcome, closedBy, closedAt, held, device } }: { alert: AlertDetail }): ReactNode {
	if (outcome && closedAt) {
		return (
			<Notice
				kind="success"
				title={t(`alerts.outcomes.${outcome}`)}
				message={joinFacts(closedBy?.displayName, formatDateTime(closedAt))}
			/>
		)
	}

	if (device.status !== "approved") {
		return <Notice message={t("alerts.standing.revoked")} />
	}

	return (
		<Notice
			kind="warning"
			message={t(held ? "alerts.standing.held" : "alerts.standing.running")}
		/>
	)
}

function Circumstances({ alert: { user, device, from, to, folders, otherFolders } }: { alert: AlertDetail }): ReactNode {
	const places = folders.map(({ name, path, count }) => ({
		label: [...path.slice(1).map(folder => folder.name), name].join(" › "),
		value: t("alerts.files", { count, number: formatNumber(count) })
	}))

	return (
		<>
			<Facts
				facts={[
					{ label: t("alerts.member"), value: user.displayName },
					{ label: t("audit.device"), value: joinFacts(device.name, device.os) },
					{ label: t("audit.address"), value: device.lastIp },
					{ label: t("alerts.from"), value: formatDateTime(from) },
					{ label: t("alerts.to"), value: formatDateTime(to) }
				]}
			/>
			<SectionTitle title={t("alerts.where")} />
			<Facts facts={[...places, otherFolders > 0 && { label: t("alerts.otherFolders"), value: formatNumber(otherFolders) }]} />
		</>
	)
}
