import type { rewindRoutes } from "@bcs/shared/api/rewind"
import type { Handlers } from "@/platform/routing"
import { applyRewind } from "./applyRewind"
import { listActivity, listRewindableDevices } from "./listActivity"
import { listPlanLines } from "./planLines"
import { previewRewind, previewUndo } from "./previewRewind"

export const rewindHandlers: Handlers<typeof rewindRoutes> = {
	listActivity: ({ context, params, query }) => listActivity(context, params.id, query),
	listRewindableDevices: async ({ context, params }) => ({ items: await listRewindableDevices(context, params.id) }),
	previewRewind: ({ context, params, body }) => previewRewind(context, params.id, body),
	previewUndo: ({ context, params, body }) => previewUndo(context, params.id, body ?? {}),
	listPlanLines: ({ context, params, query }) => listPlanLines(context, params.id, query),
	applyRewind: ({ context, params, body }) => applyRewind(context, params.id, body)
}
