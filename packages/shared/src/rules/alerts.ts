export const ALERT_WINDOW_MINUTES = 10

/** How many different files one device must change, or download, within the window. */
export const ALERT_THRESHOLDS = { mass_change: 100, mass_download: 500 } as const

// These only serve a download. They are posted because their input is too long for a query string.
const READS_BY_POST = ["/archive", "/archives", "/access/check"]

/** Whether a held device may make this request. Anything not known to be a read is refused, so a new route is held too. */
export function isRead(method: string, path: string): boolean {
	return method === "GET" || method === "HEAD" || (method === "POST" && READS_BY_POST.includes(path))
}
