import { Platform } from "react-native"
import { deleteSession } from "@/features/accounts/accounts.queries"
import { countUnsentUploads } from "@/features/transfers/transfers"
import { useConnection } from "@/lib/api/connection.store"
import { isApiError } from "@/lib/api/http"
import { serverAddress } from "@/lib/api/serverAddress"
import { t } from "@/lib/i18n/i18n"
import { endSession, useSession } from "@/lib/session/session.store"
import { readSecret, writeSecret } from "@/lib/storage/secrets"
import { confirm } from "@/ui/overlay/dialogs"

const KEY = "endedSessions"

/** Sessions that were left here, and that their server has not yet heard of. */
type Ended = { server: string; token: string }

function endedSessions(): Ended[] {
	return JSON.parse(readSecret(KEY) ?? "[]")
}

/** Only the server now in use: no answer from an earlier one would put the app offline. */
function reportEndedSessions(): void {
	for (const { token } of endedSessions().filter(({ server }) => server === serverAddress())) {
		const forget = (): void => writeSecret(KEY, JSON.stringify(endedSessions().filter(ended => ended.token !== token)))

		deleteSession(token).then(forget, error => isApiError(error, "unauthenticated") && forget())
	}
}

/** A sign-out made offline reaches the server at the next start, connection or sign-in. */
export function watchEndedSessions(): void {
	useConnection.subscribe(({ online }, before) => online && !before.online && reportEndedSessions())
	useSession.subscribe(({ session }, before) => session && session !== before.session && reportEndedSessions())
	reportEndedSessions()
}

/** The device forgets the session at once, whether or not the server can be told yet. */
export function signOut(): void {
	const { session } = useSession.getState()

	if (session) {
		writeSecret(KEY, JSON.stringify([...endedSessions(), { server: serverAddress(), token: session.token }]))
	}

	endSession()
	reportEndedSessions()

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
