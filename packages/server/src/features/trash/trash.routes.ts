import { idParams, pageOf, pageQuery, person, withReason } from "@bcs/shared/api/common"
import { storedFile } from "@bcs/shared/api/files"
import { deletersQuery, restoreBody, restoreReply, trashEntry, trashQuery, trashRef } from "@bcs/shared/api/trash"
import type { Routes } from "@/platform/routing"
import { listDeleters } from "./listDeleters"
import { describeTrashed, listInsideTrashed, listTrash } from "./listTrash"
import { restoreItems } from "./restoreItems"
import { restoreVersion } from "./restoreVersion"

const page = { 200: pageOf(trashEntry) }

export const trashRoutes: Routes = {
	member(app) {
		app.get("/trash", { schema: { querystring: trashQuery, response: page } }, ({ context, query }) => listTrash(context, query))

		app.get("/trash/deleters", { schema: { querystring: deletersQuery, response: { 200: pageOf(person) } } }, ({ context, query }) =>
			listDeleters(context, query)
		)

		for (const kind of trashRef.shape.kind.options) {
			app.get(`/trash/${kind}/:id`, { schema: { params: idParams, response: { 200: trashEntry } } }, ({ context, params }) =>
				describeTrashed(context, { kind, id: params.id })
			)
		}

		app.get(
			"/trash/folder/:id/children",
			{ schema: { params: idParams, querystring: pageQuery, response: page } },
			({ context, params, query }) => listInsideTrashed(context, params.id, query)
		)

		app.post("/trash/restore", { schema: { body: restoreBody, response: { 200: restoreReply } } }, ({ context, body }) =>
			restoreItems(context, body)
		)

		app.post(
			"/versions/:id/restore",
			{ schema: { params: idParams, body: withReason.nullish(), response: { 200: storedFile } } },
			({ context, params, body }) => restoreVersion(context, params.id, body?.reason)
		)
	}
}
