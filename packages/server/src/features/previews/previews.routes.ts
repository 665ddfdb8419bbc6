import { idParams } from "@bcs/shared/api/common"
import { previewQuery, textPreview } from "@bcs/shared/api/previews"
import type { Routes } from "@/platform/routing"
import { previewPage } from "./previewPage"
import { previewText } from "./previewText"

export const previewRoutes: Routes = {
	member(app) {
		app.get("/versions/:id/preview", { schema: { params: idParams, querystring: previewQuery } }, async (request, reply) => {
			const { image, mime, pageCount } = await previewPage(request.context, request.params.id, request.query)

			return reply.headers({ "content-type": mime, "x-page-count": pageCount }).send(image)
		})

		app.get("/versions/:id/text", { schema: { params: idParams, response: { 200: textPreview } } }, request =>
			previewText(request.context, request.params.id)
		)
	}
}
