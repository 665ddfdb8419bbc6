import { Platform } from "react-native"
import { cancelTransfer } from "@/features/transfers/queue/queue"
import { isActive, type Transfer } from "@/features/transfers/queue/transfers.store"
import { retryTransfer } from "@/features/transfers/retryTransfer"
import { openDownload } from "@/features/transfers/transfers"
import { t, type TextKey } from "@/lib/i18n/i18n"
import type { Action } from "@/ui/controls/actions"
import type { IconName } from "@/ui/display/icon"

/** An upload that failed for one of these has no file to send again. */
const HOPELESS: (TextKey | undefined)[] = ["transfers.sourceGone", "transfers.chooseAgain", "transfers.superseded", "errors.too_large"]

function canRetry({ kind, failure }: Transfer): boolean {
	return kind !== "upload" || !(HOPELESS.includes(failure) || /^problems\.(?!reason_required)/.test(failure ?? ""))
}

/** The one thing to do with a transfer in its present state. `name` is the file's name now. */
export function nextAction(transfer: Transfer, name?: string): (Action & { icon: IconName }) | null {
	if (isActive(transfer)) {
		return { label: t("transfers.cancel"), icon: "stop-circle-outline", onPress: () => cancelTransfer(transfer) }
	}

	if (transfer.status !== "done") {
		return canRetry(transfer)
			? { label: t("transfers.retry"), icon: "refresh", needs: { online: true }, onPress: () => retryTransfer(transfer) }
			: null
	}

	if (transfer.kind === "upload") {
		return null
	}

	const onPress = (): Promise<void> => openDownload(transfer.id, name)

	return Platform.OS === "web"
		? { label: t("transfers.save"), icon: "download-outline", onPress }
		: { label: t("transfers.open"), icon: "open-outline", onPress }
}
