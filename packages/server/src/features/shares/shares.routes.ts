import type { shareRoutes } from "@bcs/shared/api/shares"
import type { Handlers } from "@/platform/routing"
import { dismissShare, listShares, shareFile } from "./shares"

export const shareHandlers: Handlers<typeof shareRoutes> = {
	listShares: ({ context, query }) => listShares(context, query),
	shareFile: ({ context, body }) => shareFile(context, body),
	dismissShare: ({ context, params }) => dismissShare(context, params.id)
}
