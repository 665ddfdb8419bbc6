import type { BlockedDetails } from "@bcs/shared/api/networks"
import { noop } from "es-toolkit/function/noop"
import { useEffect } from "react"
import { AppState } from "react-native"
import { retryAccess } from "@/features/accounts/signIn"
import { onArrival } from "@/lib/api/onArrival"
import { useSession } from "@/lib/session/session.store"

/** Each try is an audited refusal, so they thin out: about 115 in the first hour, and 60 in each one after it. */
function pauseAfter(tries: number): number {
	return tries < 24 ? 5000 : tries < 68 ? 15_000 : 60_000
}

const retry = (): void => void retryAccess().catch(noop)

/** Tries again when the network may have changed. It polls only while a request waits for its answer. */
export function useRetryAccess(request: BlockedDetails["request"]): void {
	const waitingSince = request && !request.declined ? request.requestedAt : null

	// The refusal may be one kept from an earlier start, on another network.
	useEffect(() => onArrival(retry, { startsNow: useSession.getState().session !== null }), [])

	useEffect(() => {
		let timer: ReturnType<typeof setTimeout>

		function pollAfter(tries: number): void {
			timer = setTimeout(() => {
				if (AppState.currentState !== "background") {
					retry()
				}

				pollAfter(tries + 1)
			}, pauseAfter(tries))
		}

		if (waitingSince) {
			pollAfter(0)
		}

		return () => clearTimeout(timer)
	}, [waitingSince])
}
