import type { ReactNode } from "react"
import { View } from "react-native"
import { isActive, type Transfer } from "@/features/transfers/queue/transfers.store"
import { formatSize, joinFacts } from "@/lib/i18n/format"
import { t, type TextKey } from "@/lib/i18n/i18n"
import { Text } from "@/ui/display/text"
import { percentOf, ProgressBar } from "./progressBar"

const RUNNING = { download: "downloading", export: "downloading", upload: "uploading" } as const
const DONE = { download: "verified", export: "downloaded", upload: "uploaded" } as const

function statusOf(transfer: Transfer): TextKey {
	const { status, kind } = transfer

	if (status === "running") {
		return kind === "download" && transfer.checking ? "transfers.checking" : `transfers.${RUNNING[kind]}`
	}

	return `transfers.${status === "done" ? DONE[kind] : status}`
}

function amountOf({ status, bytesDone, bytesTotal }: Transfer): string {
	if (bytesTotal === null) {
		return formatSize(bytesDone)
	}

	const percent = bytesDone === 0 && status !== "done" ? 0 : percentOf(bytesDone, bytesTotal)

	return joinFacts(`${percent}%`, t("transfers.bytes", { done: formatSize(bytesDone), total: formatSize(bytesTotal) }))
}

/** The bar, the status, the percentage and the bytes, and why it failed. */
export function TransferProgress({ transfer }: { transfer: Transfer }): ReactNode {
	const { name, status, bytesDone, bytesTotal, failure } = transfer
	const color = isActive(transfer) ? "action" : status === "done" ? "success-fill" : "muted"

	return (
		<View className="gap-1 pt-1">
			<ProgressBar
				label={name}
				bytesDone={bytesDone}
				bytesTotal={bytesTotal}
				color={color}
			/>
			<View className="flex-row flex-wrap justify-between gap-x-2">
				<Text
					variant="caption"
					tone={status === "failed" ? "danger" : "muted"}
					aria-live="polite"
				>
					{t(statusOf(transfer))}
				</Text>
				<Text
					variant="caption"
					tone="muted"
					className="tabular-nums"
				>
					{amountOf(transfer)}
				</Text>
			</View>
			{status === "failed" && failure && (
				<Text
					variant="caption"
					tone="danger"
				>
					{t(failure)}
				</Text>
			)}
		</View>
	)
}
