import type { Alert } from "@bcs/shared/api/alerts"
import { dismissAlert } from "@/features/alerts/alerts.queries"
import { namesIn } from "@/features/alerts/alertText"
import { decideOnDevice } from "@/features/devices/devices.queries"
import { t } from "@/lib/i18n/i18n"
import { openScreen } from "@/lib/navigation"
import { attempt, confirm } from "@/ui/overlay/dialogs"

export function previewUndo({ id }: Alert): void {
	openScreen("AlertRewind", { alertId: id })
}

/** The device is revoked before the preview, since a plan would not stay true while the device went on. */
export async function revokeAndRespond(alert: Alert): Promise<void> {
	const agreed = await confirm({
		title: t("admin.devices.revokeTitle", namesIn(alert)),
		message: t(`alerts.revokeMessage.${alert.kind}`, namesIn(alert)),
		confirmLabel: t("admin.devices.revoke"),
		destructive: true
	})

	if (!agreed || !(await attempt(() => decideOnDevice(alert.device.id, "revoke")))) {
		return
	}

	if (alert.kind === "mass_change") {
		return previewUndo(alert)
	}

	await attempt(() => dismissAlert(alert.id), t("admin.devices.decided.revoke"))
}

export async function closeAlert(alert: Alert): Promise<void> {
	const agreed = await confirm({
		title: t("alerts.closeTitle"),
		message: t(alert.held ? "alerts.closeHeldMessage" : "alerts.closeMessage"),
		confirmLabel: t("alerts.close")
	})

	if (agreed) {
		await attempt(() => dismissAlert(alert.id), t("alerts.closed"))
	}
}
