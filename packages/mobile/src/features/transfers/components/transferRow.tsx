import type { ReactNode } from "react"
import { removeTransfers } from "@/features/transfers/queue/queue"
import { isActive, useTransfers } from "@/features/transfers/queue/transfers.store"
import { t } from "@/lib/i18n/i18n"
import { IconButton } from "@/ui/controls/button"
import { ItemRow } from "@/ui/lists/itemRow"
import { nextAction } from "./transferActions"
import { TransferProgress } from "./transferProgress"

export function TransferRow({ id }: { id: string }): ReactNode {
	const transfer = useTransfers(state => state.byId[id])

	if (!transfer) {
		return null
	}

	const { name, kind } = transfer
	const action = nextAction(transfer)

	return (
		<ItemRow
			title={name}
			isFileName
			icon={kind === "upload" ? "cloud-upload-outline" : "cloud-download-outline"}
			control={
				<>
					{action && (
						<IconButton
							{...action}
							tone="action"
							label={t("transfers.actionOn", { action: action.label, name })}
						/>
					)}
					{!isActive(transfer) && (
						<IconButton
							icon="close"
							tone="muted"
							label={t("transfers.actionOn", { action: t("transfers.remove"), name })}
							onPress={() => removeTransfers([transfer])}
						/>
					)}
				</>
			}
		>
			<TransferProgress transfer={transfer} />
		</ItemRow>
	)
}
