import type { alertRoutes } from "@bcs/shared/api/alerts"
import type { Handlers } from "@/platform/routing"
import { listAlerts } from "./alerts.queries"
import { dismissAlert, previewAlertRewind } from "./decideAlert"
import { describeAlert } from "./describeAlert"

export const alertHandlers: Handlers<typeof alertRoutes> = {
	listAlerts: ({ context, query }) => listAlerts(context, query),
	getAlert: ({ context, params }) => describeAlert(context, params.id),
	dismissAlert: ({ context, params }) => dismissAlert(context, params.id),
	previewAlertRewind: ({ context, params, body }) => previewAlertRewind(context, params.id, body ?? {})
}
