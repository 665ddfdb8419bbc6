import { idParams, pageOf, pageQuery } from "@bcs/shared/api/common"
import { folderGrants, grant, grantEffect, grantParams, opener, setGrantBody } from "@bcs/shared/api/grants"
import type { Routes } from "@/platform/routing"
import { listGrants, listOpeners } from "./grants.queries"
import { previewGrant, removeGrant, setGrant } from "./setGrant"

export const rightsRoutes: Routes = {
	member(app) {
		app.get("/folders/:id/grants", { schema: { params: idParams, response: { 200: folderGrants } } }, ({ context, params }) =>
			listGrants(context, params.id)
		)

		app.put(
			"/folders/:id/grants",
			{ schema: { params: idParams, body: setGrantBody, response: { 200: grant } } },
			({ context, params, body }) => setGrant(context, params.id, body)
		)

		app.post(
			"/folders/:id/grants/preview",
			{ schema: { params: idParams, body: setGrantBody, response: { 200: grantEffect } } },
			({ context, params, body }) => previewGrant(context, params.id, body)
		)

		app.delete("/folders/:id/grants/:principalId", { schema: { params: grantParams } }, async ({ context, params }, reply) => {
			await removeGrant(context, params.id, params.principalId)

			return reply.code(204).send()
		})

		app.get(
			"/folders/:id/openers",
			{ schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(opener) } } },
			({ context, params, query }) => listOpeners(context, params.id, query)
		)
	}
}
