import { idParams, pageOf, pageQuery } from "@bcs/shared/api/common"
import { burst, rewind, rewindBody, rewindPreview, rewindPreviewBody } from "@bcs/shared/api/rewind"
import type { Routes } from "@/platform/routing"
import { applyRewind } from "./applyRewind"
import { listActivity } from "./listActivity"
import { previewRewind, previewUndo } from "./previewRewind"

const previewing = { params: idParams, response: { 200: rewindPreview } }

export const rewindRoutes: Routes = {
	member(app) {
		app.get(
			"/folders/:id/activity",
			{ schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(burst) } } },
			({ context, params, query }) => listActivity(context, params.id, query)
		)

		app.post("/folders/:id/rewind/preview", { schema: { ...previewing, body: rewindPreviewBody } }, ({ context, params, body }) =>
			previewRewind(context, params.id, body)
		)

		app.post("/rewinds/:id/undo/preview", { schema: previewing }, ({ context, params }) => previewUndo(context, params.id))

		app.post(
			"/folders/:id/rewind",
			{ schema: { params: idParams, body: rewindBody, response: { 200: rewind } } },
			({ context, params, body }) => applyRewind(context, params.id, body)
		)
	}
}
