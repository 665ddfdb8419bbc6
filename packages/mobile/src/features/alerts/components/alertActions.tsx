import type { Alert } from "@bcs/shared/api/alerts"
import type { ReactNode } from "react"
import { closeAlert, previewUndo, revokeAndRespond } from "@/features/alerts/decideOnAlert"
import { t } from "@/lib/i18n/i18n"
import { useMe } from "@/lib/session/me"
import { Button } from "@/ui/controls/button"
import { BottomBar } from "@/ui/screen/bottomBar"

/** The device in the administrator's hand is not offered for revoking: they could not go on to undo its changes. */
export function AlertActions({ alert }: { alert: Alert }): ReactNode {
	const { kind, device } = alert
	const isInHand = device.id === useMe().device.id
	const isApproved = device.status === "approved"

	return (
		<BottomBar>
			{isApproved && !isInHand ? (
				<Button
					destructive
					label={t(`alerts.revoke.${kind}`)}
					needs={{ online: true }}
					onPress={() => revokeAndRespond(alert)}
				/>
			) : (
				kind === "mass_change" && (
					<Button
						label={t("alerts.undo")}
						needs={{ online: true }}
						onPress={() => previewUndo(alert)}
					/>
				)
			)}
			<Button
				variant="secondary"
				label={t(isApproved ? "alerts.intended" : "alerts.close")}
				needs={{ online: true }}
				onPress={() => closeAlert(alert)}
			/>
		</BottomBar>
	)
}
