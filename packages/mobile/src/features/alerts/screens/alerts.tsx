import { type Alert, alertStatus, type AlertStatus } from "@bcs/shared/api/alerts"
import { ALERT_THRESHOLDS, ALERT_WINDOW_MINUTES } from "@bcs/shared/rules/alerts"
import { type ReactNode, useState } from "react"
import { setHoldOnAlert, useAlerts } from "@/features/alerts/alerts.queries"
import { alertTitle } from "@/features/alerts/alertText"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { useMe } from "@/lib/session/me"
import { Segments } from "@/ui/controls/segments"
import { SwitchRow } from "@/ui/controls/switchRow"
import { Badge } from "@/ui/display/badge"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import { PagedList } from "@/ui/lists/pagedList"
import { attempt } from "@/ui/overlay/dialogs"

function AlertRow({ alert }: { alert: Alert }): ReactNode {
	const { id, kind, user, device, from, held, outcome } = alert

	return (
		<ItemRow
			title={alertTitle(alert)}
			subtitle={joinFacts(user.displayName, device.name)}
			icon={kind === "mass_change" ? "warning-outline" : "download-outline"}
			trailing={
				held && (
					<Badge
						label={t("alerts.held")}
						tone="warning"
					/>
				)
			}
			onPress={() => openScreen("Alert", { alertId: id })}
		>
			<Text
				variant="caption"
				tone="muted"
			>
				{joinFacts(formatDateTime(from), outcome && t(`alerts.outcomes.${outcome}`))}
			</Text>
		</ItemRow>
	)
}

export function AlertsScreen(): ReactNode {
	const { organisation, openAlerts } = useMe()
	const [status, setStatus] = useState<AlertStatus>("open")
	const alerts = useAlerts(status)
	const rule = { minutes: ALERT_WINDOW_MINUTES, changes: ALERT_THRESHOLDS.mass_change, downloads: ALERT_THRESHOLDS.mass_download }

	return (
		<>
			<Segments
				className="mx-4 my-2"
				options={alertStatus.options.map(value => ({
					value,
					label: t(`alerts.views.${value}`),
					count: value === "open" ? openAlerts : 0
				}))}
				value={status}
				onChange={setStatus}
			/>
			<PagedList
				list={alerts}
				keyOf={alert => alert.id}
				renderItem={alert => <AlertRow alert={alert} />}
				header={
					<SwitchRow
						className="mx-4 mb-2 rounded-3xl bg-card px-4 py-1"
						label={t("alerts.hold")}
						hint={t("alerts.holdHint")}
						value={organisation.holdOnAlert}
						needs={{ online: true }}
						onChange={on => attempt(() => setHoldOnAlert(on), t("common.saved"))}
					/>
				}
				empty={{ icon: "shield-checkmark-outline", title: t(`alerts.none.${status}`), message: t("alerts.rule", rule) }}
			/>
		</>
	)
}
