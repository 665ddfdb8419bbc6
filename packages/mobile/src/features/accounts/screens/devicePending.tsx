import type { ErrorDetails } from "@bcs/shared/errors"
import type { ReactNode } from "react"
import { CheckAgain } from "@/features/accounts/components/checkAgain"
import { formatDateTime } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { Facts } from "@/ui/lists/facts"
import { GateScreen } from "@/ui/screen/gateScreen"

export function DevicePendingScreen({ refusal }: { refusal: ErrorDetails }): ReactNode {
	const { deviceStatus = "pending", deviceName, requestedAt } = refusal

	return (
		<GateScreen
			icon="phone-portrait-outline"
			title={t(deviceStatus === "pending" ? "accounts.pending.title" : "accounts.pending.closedTitle")}
			message={t(`accounts.pending.because.${deviceStatus}`)}
		>
			<Facts
				facts={[
					{ label: t("accounts.deviceName"), value: deviceName },
					{ label: t("accounts.pending.requestedAt"), value: requestedAt && formatDateTime(requestedAt) }
				]}
			/>
			<CheckAgain unchanged={t("accounts.pending.unchanged")} />
		</GateScreen>
	)
}
