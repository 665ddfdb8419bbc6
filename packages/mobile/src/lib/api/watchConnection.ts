import { noop } from "es-toolkit/function/noop"
import { AppState } from "react-native"
import { api } from "@/lib/api/client"
import { setOnline, useConnection } from "@/lib/api/connection.store"
import { serverAddress } from "@/lib/api/serverAddress"
import { onNetworkChange } from "@/lib/device/networkChanges"

const ASK_EVERY_MS = 5000

/** The API client takes any answer as being online, and the lack of one as being offline. */
function askServer(): void {
	if (!useConnection.getState().online && serverAddress()) {
		api.checkHealth({}, { timeout: ASK_EVERY_MS }).catch(noop)
	}
}

/** The system tells when the network is gone. Only an answer from the server tells that it is back. */
export function watchConnection(): () => void {
	const timer = setInterval(() => AppState.currentState !== "background" && askServer(), ASK_EVERY_MS)
	const foreground = AppState.addEventListener("change", state => state === "active" && askServer())
	const stopListening = onNetworkChange(connected => (connected ? askServer() : setOnline(false)))

	return () => {
		clearInterval(timer)
		foreground.remove()
		stopListening()
	}
}
