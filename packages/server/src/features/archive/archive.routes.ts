import type { archiveRoutes } from "@bcs/shared/api/archive"
import type { Handlers } from "@/platform/routing"
import { saveArchive, savedItems } from "./savedArchives"
import { sendArchive } from "./sendArchive"

export const archiveHandlers: Handlers<typeof archiveRoutes> = {
	downloadArchive: ({ request, reply, body }) => sendArchive(request, reply, body.items),
	saveArchive: ({ context, body }) => saveArchive(context, body.items),
	downloadSavedArchive: async ({ context, request, reply, params }) => sendArchive(request, reply, await savedItems(context, params.id))
}
