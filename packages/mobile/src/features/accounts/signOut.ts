import { Platform } from "react-native"
import { deleteSession } from "@/features/accounts/accounts.queries"
import { endSession } from "@/lib/session/session.store"

/** The device forgets the session at once, whether or not the server can be told. */
export function signOut(): void {
	deleteSession().catch(() => undefined)
	endSession()

	if (Platform.OS === "web") {
		history.replaceState(null, "", "/app/")
	}
}
