import type { ReactNode } from "react"
import { Platform, View } from "react-native"
import { useDownload } from "@/features/transfers/hooks/useDownload"
import { isActive } from "@/features/transfers/queue/transfers.store"
import { type DownloadableFile, openDownload, startDownload } from "@/features/transfers/transfers"
import { t } from "@/lib/i18n/i18n"
import { Button } from "@/ui/controls/button"
import { nextAction } from "./transferActions"
import { TransferProgress } from "./transferProgress"

/** A version's download from start to end: the button, then the bar and Cancel, then Open or Retry. */
export function DownloadControl({ file }: { file: DownloadableFile }): ReactNode {
	const transfer = useDownload(file.versionId)

	if (!transfer || transfer.status === "cancelled") {
		return (
			<Button
				label={t("transfers.download")}
				icon="download-outline"
				needs={{ online: true }}
				onPress={() => startDownload(file)}
			/>
		)
	}

	const action = nextAction(transfer, file.name)

	return (
		<View className="gap-3">
			{action && (
				<Button
					{...action}
					variant={isActive(transfer) ? "secondary" : "primary"}
				/>
			)}
			{Platform.OS === "android" && transfer.status === "done" && (
				<Button
					variant="secondary"
					label={t("transfers.sendOrSave")}
					icon="share-social-outline"
					onPress={() => openDownload(transfer.id, file.name, "share")}
				/>
			)}
			<TransferProgress transfer={transfer} />
		</View>
	)
}
