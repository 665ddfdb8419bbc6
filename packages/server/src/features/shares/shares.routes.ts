import { idParams, pageOf, pageQuery } from "@bcs/shared/api/common"
import { createShareBody, share, shareSent } from "@bcs/shared/api/shares"
import type { Routes } from "@/platform/routing"
import { dismissShare, listShares, shareFile } from "./shares"

export const shareRoutes: Routes = {
	member(app) {
		app.get("/shares", { schema: { querystring: pageQuery, response: { 200: pageOf(share) } } }, ({ context, query }) =>
			listShares(context, query)
		)

		app.post("/shares", { schema: { body: createShareBody, response: { 201: shareSent } } }, async ({ context, body }, reply) =>
			reply.code(201).send(await shareFile(context, body))
		)

		app.delete("/shares/:id", { schema: { params: idParams } }, async ({ context, params }, reply) => {
			await dismissShare(context, params.id)

			return reply.code(204).send()
		})
	}
}
