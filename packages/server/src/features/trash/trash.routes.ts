import type { trashRoutes } from "@bcs/shared/api/trash"
import type { Handlers } from "@/platform/routing"
import { listDeleters } from "./listDeleters"
import { describeTrashed, describeTrashedFolder, listInsideTrashed, listTrash } from "./listTrash"
import { restoreItems } from "./restoreItems"
import { restoreVersion } from "./restoreVersion"
import { previewTrashPeriod } from "./trashPeriod"

export const trashHandlers: Handlers<typeof trashRoutes> = {
	listTrash: ({ context, query }) => listTrash(context, query),
	listDeleters: ({ context, query }) => listDeleters(context, query),
	getTrashedFolder: ({ context, params }) => describeTrashedFolder(context, params.id),
	getTrashedFile: ({ context, params }) => describeTrashed(context, { kind: "file", id: params.id }),
	getTrashedCard: ({ context, params }) => describeTrashed(context, { kind: "card", id: params.id }),
	listInsideTrashed: ({ context, params, query }) => listInsideTrashed(context, params.id, query),
	previewTrashPeriod: ({ context, query }) => previewTrashPeriod(context, query.trashDays),
	restoreItems: ({ context, body }) => restoreItems(context, body),
	restoreVersion: ({ context, params, body }) => restoreVersion(context, params.id, body?.reason)
}
