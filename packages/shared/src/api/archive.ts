import { z } from "zod"
import { id, idParams } from "./common"
import { itemKind } from "./files"
import type { RouteTable } from "./route"

export const MAX_ARCHIVE_ITEMS = 10_000

export const archiveBody = z.object({
	items: z
		.array(z.object({ kind: itemKind, id }))
		.min(1, "required")
		.max(MAX_ARCHIVE_ITEMS, "too_many_files")
})

/** A selection kept for a week, for a downloader that can only send GET. `size` is the sum of its files' sizes when it was made. */
export const savedArchive = z.object({ id, name: z.string(), fileCount: z.number(), size: z.number() })

export const archiveRoutes = {
	downloadArchive: { method: "POST", path: "/archive", scope: "member", body: archiveBody, sends: "application/zip" },
	saveArchive: { method: "POST", path: "/archives", scope: "member", body: archiveBody, reply: savedArchive, creates: true },
	downloadSavedArchive: { method: "GET", path: "/archives/:id/content", scope: "member", params: idParams, sends: "application/zip" }
} as const satisfies RouteTable

export type ArchiveItem = z.infer<typeof archiveBody>["items"][number]
export type SavedArchive = z.infer<typeof savedArchive>
