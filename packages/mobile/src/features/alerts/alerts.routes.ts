import { AlertScreen } from "@/features/alerts/screens/alert"
import { AlertRewindScreen } from "@/features/alerts/screens/alertRewind"
import { AlertsScreen } from "@/features/alerts/screens/alerts"
import type { Routes } from "@/lib/navigation"

export type AlertsParams = { Alerts: undefined; Alert: { alertId: string }; AlertRewind: { alertId: string } }

export const alertsRoutes: Routes<AlertsParams> = {
	Alerts: { screen: AlertsScreen, path: "alerts", title: "alerts.title" },
	// The server's mail links to this address.
	Alert: { screen: AlertScreen, path: "alerts/:alertId", title: "alerts.detailTitle" },
	AlertRewind: { screen: AlertRewindScreen, path: "alerts/:alertId/undo", title: "alerts.undoTitle" }
}
