import { useQuery } from "@tanstack/react-query"
import { delay } from "es-toolkit/promise/delay"
import { Semaphore } from "es-toolkit/promise/semaphore"
import { useOnline } from "@/lib/api/connection.store"
import { isApiError } from "@/lib/api/http"
import { fetchPreview } from "@/lib/api/previews"

/** A row that scrolls past within this time asks for nothing, and a folder is drawn before its thumbnails. */
const SETTLE_MS = 400

/** The server draws a member's previews one at a time, and a browser's other connections stay free for lists. */
const requests = new Semaphore(2)

/** Null for a file that cannot be drawn, so that it is not asked for again. */
async function fetchThumbnail(versionId: string, signal: AbortSignal): Promise<string | null> {
	await delay(SETTLE_MS, { signal })
	await requests.acquire()

	try {
		return (await fetchPreview(versionId, 1, "thumbnail", signal)).uri
	} catch (error) {
		return isApiError(error, "unreadable") || isApiError(error, "preview_too_large") ? null : Promise.reject(error)
	} finally {
		requests.release()
	}
}

export function useThumbnail(versionId: string): string | null | undefined {
	return useQuery({
		queryKey: ["preview", versionId, "thumbnail"],
		queryFn: ({ signal }) => fetchThumbnail(versionId, signal),
		enabled: useOnline(),
		staleTime: "static",
		gcTime: 10 * 60_000,
		meta: { inMemoryOnly: true }
	}).data
}
