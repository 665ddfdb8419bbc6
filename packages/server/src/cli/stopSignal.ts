/** The handlers stay, as Ctrl-C arrives twice under npm and the second must not cut the shutdown short. */
export function stopSignal(): Promise<unknown> {
	return new Promise(resolve => ["SIGINT", "SIGTERM", "SIGHUP"].forEach(signal => process.on(signal, resolve)))
}
