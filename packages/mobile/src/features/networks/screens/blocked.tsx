import { blockedDetails } from "@bcs/shared/api/networks"
import type { ErrorDetails } from "@bcs/shared/errors"
import { openURL } from "expo-linking"
import type { ReactNode } from "react"
import { View } from "react-native"
import { CheckAgain } from "@/features/accounts/components/checkAgain"
import { AskAdministrator } from "@/features/networks/components/askAdministrator"
import { RecoverySheet } from "@/features/networks/components/recoverySheet"
import { useRetryAccess } from "@/features/networks/hooks/useRetryAccess"
import { WaitingScans } from "@/features/transfers/components/waitingScans"
import { captureFor } from "@/features/transfers/outbox/interruptedCapture"
import { sendScan } from "@/features/transfers/outbox/outbox"
import { scanDocument } from "@/lib/device/camera"
import { copyText } from "@/lib/device/clipboard"
import { t } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { Button, IconButton } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { type GroupRow, RowGroup } from "@/ui/lists/rowGroup"
import { showError } from "@/ui/overlay/dialogs"
import { openOverlay } from "@/ui/overlay/overlay.store"
import { GateScreen } from "@/ui/screen/gateScreen"

async function scanForLater(): Promise<void> {
	const pages = await captureFor({ source: "scan" }, scanDocument)

	if (pages.length > 0) {
		await sendScan({ pages, source: "scan" })
	}
}

/** Writes the request for the member. A phone with no mail app gets the address copied instead. */
function contactRow(label: string, email: string, ip: string | null): GroupRow {
	const subject = encodeURIComponent(t("networks.blocked.mailSubject"))
	const body = encodeURIComponent(t("networks.blocked.mailBody", { ip: ip ?? t("networks.unreadable") }))
	const url = `mailto:${encodeURIComponent(email).replace("%40", "@")}?subject=${subject}&body=${body}`

	return { label, hint: email, icon: "mail-outline", onPress: () => openURL(url).catch(() => copyText(email)) }
}

function SeenAddress({ ip }: { ip: string | null }): ReactNode {
	return (
		<View className="min-h-15 flex-row items-center rounded-3xl bg-card py-2 pr-1 pl-4">
			<View className="flex-1">
				<Text
					variant="caption"
					tone="muted"
				>
					{t("networks.yourAddress")}
				</Text>
				<Text
					selectable
					variant={ip && ip.length < 30 ? "strong" : "small"}
				>
					{ip ?? t("networks.blocked.unreadableHint")}
				</Text>
			</View>
			{ip !== null && (
				<IconButton
					icon="copy-outline"
					tone="muted"
					label={t("common.copy")}
					onPress={() => copyText(ip)}
				/>
			)}
		</View>
	)
}

export function BlockedScreen({ refusal }: { refusal: ErrorDetails }): ReactNode {
	const { ip, administrators, supportEmail, canRecover, request } = blockedDetails.parse(refusal)
	const signedIn = useSession(state => state.session !== null)

	useRetryAccess(request)

	return (
		<GateScreen
			icon="globe-outline"
			title={t("errors.ip_blocked")}
			message={t(canRecover ? "networks.blocked.adviceToAdmin" : "networks.blocked.advice")}
		>
			<SeenAddress ip={ip} />
			{signedIn && ip !== null && administrators.length > 0 && (
				<AskAdministrator
					ip={ip}
					request={request}
				/>
			)}
			<RowGroup
				rows={[
					canRecover && {
						label: t("networks.recovery.use"),
						icon: "key-outline",
						onPress: () => openOverlay(close => <RecoverySheet onClose={close} />)
					}
				]}
			/>
			<RowGroup
				title={t("networks.blocked.ask")}
				rows={[
					...administrators.map(({ displayName, email }) => contactRow(displayName, email, ip)),
					supportEmail !== null &&
						(canRecover || administrators.length === 0) &&
						contactRow(t("networks.blocked.support"), supportEmail, ip)
				]}
			/>
			{signedIn && (
				<View className="gap-2">
					<Button
						variant="secondary"
						icon="scan-outline"
						label={t("networks.blocked.scan")}
						onPress={() => scanForLater().catch(showError)}
					/>
					<View className="overflow-hidden rounded-2xl">
						<WaitingScans />
					</View>
				</View>
			)}
			<CheckAgain unchanged={t("networks.blocked.unchanged")} />
		</GateScreen>
	)
}
