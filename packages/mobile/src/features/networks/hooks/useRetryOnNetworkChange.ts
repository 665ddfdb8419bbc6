import { debounce } from "es-toolkit/function/debounce"
import { noop } from "es-toolkit/function/noop"
import { useEffect } from "react"
import { AppState } from "react-native"
import { retryAccess } from "@/features/accounts/signIn"
import { onNetworkChange } from "@/lib/device/networkChanges"
import { useSession } from "@/lib/session/session.store"

// A change of network is reported several times, and before the new one carries traffic.
const SETTLE_MS = 1000

/** Also on coming back to the app: people leave it to join the office Wi-Fi or start a VPN. It never polls, as each refusal is audited. */
export function useRetryOnNetworkChange(): void {
	useEffect(() => {
		const retry = debounce(() => void retryAccess().catch(noop), SETTLE_MS)
		const stopListening = onNetworkChange(connected => connected && retry())
		const foreground = AppState.addEventListener("change", state => state === "active" && retry())

		// The refusal may be one kept from an earlier start, on another network.
		if (useSession.getState().session) {
			retry()
		}

		return () => {
			retry.cancel()
			stopListening()
			foreground.remove()
		}
	}, [])
}
