import type { previewRoutes } from "@bcs/shared/api/previews"
import type { Handlers } from "@/platform/routing"
import { previewPage } from "./previewPage"
import { previewText } from "./previewText"

export const previewHandlers: Handlers<typeof previewRoutes> = {
	previewPage: async ({ context, params, query, reply }) => {
		const { image, mime, pageCount } = await previewPage(context, params.id, query)

		return reply.headers({ "content-type": mime, "x-page-count": pageCount }).send(image)
	},
	previewText: ({ context, params }) => previewText(context, params.id)
}
