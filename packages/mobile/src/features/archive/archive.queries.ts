import type { ArchiveItem, SavedArchive } from "@bcs/shared/api/archive"
import { api, urlOf } from "@/lib/api/client"

/** The server counts every file first, which takes a while for a whole company. */
const COUNTING_MS = 120_000

export function saveArchive(items: ArchiveItem[]): Promise<SavedArchive> {
	return api.saveArchive({ body: { items: items.map(({ kind, id }) => ({ kind, id })) } }, { timeout: COUNTING_MS })
}

export function archiveUrl(id: string): string {
	return urlOf("downloadSavedArchive", { params: { id } })
}
