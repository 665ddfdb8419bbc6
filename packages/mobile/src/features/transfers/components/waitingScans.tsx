import type { ReactNode } from "react"
import { View } from "react-native"
import { removeScan, retryScan } from "@/features/transfers/outbox/flushOutbox"
import { useOutbox, type WaitingScan } from "@/features/transfers/outbox/outbox.store"
import { formatDateTime, joinFacts } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { IconButton } from "@/ui/controls/button"
import { Text } from "@/ui/display/text"
import { ItemRow } from "@/ui/lists/itemRow"
import { confirm } from "@/ui/overlay/dialogs"
import { ProgressBar } from "./progressBar"

async function discard(id: string): Promise<void> {
	const question = { title: t("transfers.discardScan"), message: t("transfers.discardScanHint"), confirmLabel: t("transfers.discard") }

	if (await confirm({ ...question, destructive: true })) {
		await removeScan(id)
	}
}

function ScanRow({ scan: { id, name, keptAt, pages } }: { scan: WaitingScan }): ReactNode {
	const bytesDone = useOutbox(({ sending }) => (sending?.id === id ? sending.bytesDone : null))
	const failure = useOutbox(({ failures }) => failures[id])
	const labelled = (action: string): string => t("transfers.actionOn", { action, name })

	return (
		<ItemRow
			title={name}
			isFileName
			icon={failure ? "alert-circle-outline" : "time-outline"}
			subtitle={joinFacts(formatDateTime(keptAt), pages.length > 1 && t("transfers.pages", { count: pages.length }))}
			control={
				bytesDone === null && (
					<>
						{failure && (
							<IconButton
								icon="refresh"
								tone="action"
								label={labelled(t("transfers.retry"))}
								needs={{ online: true }}
								onPress={() => retryScan(id)}
							/>
						)}
						<IconButton
							icon="trash-outline"
							tone="muted"
							label={labelled(t("transfers.discard"))}
							onPress={() => discard(id)}
						/>
					</>
				)
			}
		>
			{bytesDone !== null && (
				<ProgressBar
					label={name}
					bytesDone={bytesDone}
					bytesTotal={pages.reduce((total, page) => total + page.size, 0)}
				/>
			)}
			<Text
				variant="caption"
				tone={failure ? "danger" : "muted"}
			>
				{t(failure ?? (bytesDone === null ? "transfers.scanWaiting" : "transfers.scanSending"))}
			</Text>
		</ItemRow>
	)
}

/** The signed-in member's unsent scans, or those bound for one folder. Another member's stay hidden. */
export function WaitingScans({ folderId }: { folderId?: string }): ReactNode {
	const memberId = useSession(({ session }) => session?.userId)
	const scans = useOutbox(state => state.scans).filter(scan => scan.ownerId === memberId && (!folderId || scan.folderId === folderId))

	if (scans.length === 0) {
		return null
	}

	return (
		<View className="self-stretch bg-warning-fill/10">
			<Text
				role="heading"
				variant="label"
				className="px-4 pt-3"
			>
				{t("transfers.waitingScans", { count: scans.length })}
			</Text>
			{scans.map(scan => (
				<ScanRow
					key={scan.id}
					scan={scan}
				/>
			))}
		</View>
	)
}
