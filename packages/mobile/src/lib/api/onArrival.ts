import { debounce } from "es-toolkit/function/debounce"
import { AppState } from "react-native"
import { onNetworkChange } from "@/lib/device/networkChanges"

// A change of network is reported several times, and before the new one carries traffic.
const SETTLE_MS = 1000

/** Calls back when the device may be on another network. That includes coming back to the app: people leave it to start a VPN. */
export function onArrival(callback: () => void, { startsNow = false } = {}): () => void {
	const settled = debounce(callback, SETTLE_MS)
	const stopListening = onNetworkChange(connected => connected && settled())
	const foreground = AppState.addEventListener("change", state => state === "active" && settled())

	if (startsNow) {
		settled()
	}

	return () => {
		settled.cancel()
		stopListening()
		foreground.remove()
	}
}
