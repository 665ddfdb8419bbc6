import { Platform } from "react-native"
import { deleteSession } from "@/features/accounts/accounts.queries"
import { countUnsentUploads } from "@/features/transfers/transfers"
import { t } from "@/lib/i18n/i18n"
import { endSession } from "@/lib/session/session.store"
import { confirm } from "@/ui/overlay/dialogs"

/** The device forgets the session at once, whether or not the server can be told. */
export function signOut(): void {
	deleteSession().catch(() => undefined)
	endSession()

	if (Platform.OS === "web") {
		history.replaceState(null, "", "/app/")
	}
}

/** Asks first if uploads would be dropped, and says whether to go on. */
export async function mayDropUploads(): Promise<boolean> {
	const count = countUnsentUploads()

	return (
		count === 0 ||
		confirm({
			title: t("transfers.unsentUploads", { count }),
			message: t("transfers.unsentUploadsHint"),
			confirmLabel: t("transfers.stopAndSignOut"),
			destructive: true
		})
	)
}

export async function signOutUnlessUploading(): Promise<void> {
	if (await mayDropUploads()) {
		signOut()
	}
}
