import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query"
import { AppState } from "react-native"
import { useConnection } from "@/lib/api/connection.store"
import { onSessionEnd, useSession } from "@/lib/session/session.store"

export const queryClient = new QueryClient({
	defaultOptions: {
		// A read is tried even when offline: its failure is quick, and its success ends the offline state.
		queries: { networkMode: "always", retry: false, refetchOnReconnect: true, staleTime: 2000, gcTime: 30 * 60_000 },
		mutations: { networkMode: "always" }
	}
})

/** Call after any change: what is on screen is read again now, and the rest when it is next shown. */
export function refreshQueries(): Promise<void> {
	return queryClient.invalidateQueries()
}

onlineManager.setEventListener(report => useConnection.subscribe(state => report(state.online)))
AppState.addEventListener("change", state => focusManager.setFocused(state === "active" && !useSession.getState().hold))

// The screens stay mounted behind a block. Out of focus they stop polling, and they are read again when it lifts.
useSession.subscribe(({ hold }, before) => Boolean(hold) !== Boolean(before.hold) && focusManager.setFocused(!hold))
onSessionEnd(() => queryClient.clear())
