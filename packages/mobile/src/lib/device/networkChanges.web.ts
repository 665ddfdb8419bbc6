// In Chromium, NetInfo listens to the connection's type and misses these two events.
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
	const changed = (): void => listener(navigator.onLine)

	window.addEventListener("online", changed)
	window.addEventListener("offline", changed)

	return () => {
		window.removeEventListener("online", changed)
		window.removeEventListener("offline", changed)
	}
}
