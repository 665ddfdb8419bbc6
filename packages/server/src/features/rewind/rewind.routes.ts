import type { rewindRoutes } from "@bcs/shared/api/rewind"
import type { Handlers } from "@/platform/routing"
import { applyRewind } from "./applyRewind"
import { listActivity } from "./listActivity"
import { previewRewind, previewUndo } from "./previewRewind"

export const rewindHandlers: Handlers<typeof rewindRoutes> = {
	listActivity: ({ context, params, query }) => listActivity(context, params.id, query),
	previewRewind: ({ context, params, body }) => previewRewind(context, params.id, body),
	previewUndo: ({ context, params }) => previewUndo(context, params.id),
	applyRewind: ({ context, params, body }) => applyRewind(context, params.id, body)
}
