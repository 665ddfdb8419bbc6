import type { shareRoutes } from "@bcs/shared/api/shares"
import type { Handlers } from "@/platform/routing"
import { dismissShare, listShares, markSharesSeen, shareFile } from "./shares"

export const shareHandlers: Handlers<typeof shareRoutes> = {
	listShares: ({ context, query }) => listShares(context, query),
	shareFile: ({ context, body }) => shareFile(context, body),
	markSharesSeen: ({ context, body }) => markSharesSeen(context, body.until),
	dismissShare: ({ context, params }) => dismissShare(context, params.id)
}
