import { Platform } from "react-native"
import { api, authorization } from "@/lib/api/http"
import { endSession } from "@/lib/session/session.store"

/** The device forgets the session at once, whether or not the server can be told. */
export function signOut(): void {
	api.post("/auth/sign-out", undefined, { headers: { Authorization: authorization() } }).catch(() => undefined)
	endSession()

	if (Platform.OS === "web") {
		history.replaceState(null, "", "/app/")
	}
}
