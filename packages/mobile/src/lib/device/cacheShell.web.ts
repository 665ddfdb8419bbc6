import { noop } from "es-toolkit/function/noop"

/** Lets the page open with no connection. A browser allows it only over HTTPS or on localhost. */
export function cacheShell(): void {
	if (!__DEV__) {
		navigator.serviceWorker?.register("/app/serviceWorker.js").catch(noop)
	}
}
