import { idParams, pageOf, pageQuery, withReason } from "@bcs/shared/api/common"
import {
	childrenQuery,
	createFolderBody,
	deleteQuery,
	entry,
	fileDetail,
	folder,
	searchQuery,
	storedFile,
	updateFileBody,
	updateFolderBody,
	version
} from "@bcs/shared/api/files"
import { changeTree } from "@/core/tree/changeTree"
import { deleteItem } from "@/core/tree/deleteItem"
import { describeFile, describeFolder, viewFile } from "@/core/tree/describeItem"
import { listVersions } from "@/core/tree/versions.queries"
import { searchItems } from "@/features/search/searchItems"
import { uploadToFolder, uploadVersion } from "@/features/uploads/uploadFile"
import type { Routes } from "@/platform/routing"
import { createFolder } from "./createFolder"
import { listChildren } from "./listChildren"
import { sendContent } from "./sendContent"
import { updateItem } from "./updateItem"

const upload = { params: idParams, consumes: ["multipart/form-data"], response: { 201: storedFile } }

export const fileRoutes: Routes = {
	member(app) {
		app.post("/folders", { schema: { body: createFolderBody, response: { 201: folder } } }, async ({ context, body }, reply) =>
			reply.code(201).send(await createFolder(context, body.parentId, body.name))
		)

		app.get("/folders/:id", { schema: { params: idParams, response: { 200: folder } } }, ({ context, params }) =>
			describeFolder(context, params.id)
		)

		app.patch(
			"/folders/:id",
			{ schema: { params: idParams, body: updateFolderBody, response: { 200: folder } } },
			({ context, params, body }) =>
				changeTree(context, "exclusive", async change => {
					await updateItem(change, "folder", params.id, { name: body.name, folderId: body.parentId })

					return describeFolder(change, params.id)
				})
		)

		app.get(
			"/folders/:id/children",
			{
				schema: { params: idParams, querystring: childrenQuery, response: { 200: pageOf(entry) } },
				// `toEntry` names each field, and checking them again was a third of the time for a long list.
				serializerCompiler: () => page => JSON.stringify(page)
			},
			({ context, params, query }) => listChildren(context, params.id, query)
		)

		app.get("/search", { schema: { querystring: searchQuery, response: { 200: pageOf(entry) } } }, ({ context, query }) =>
			searchItems(context, query)
		)

		app.post("/folders/:id/files", { schema: upload }, async (request, reply) =>
			reply.code(201).send(await uploadToFolder(request, request.params.id))
		)

		app.post("/files/:id/upload", { schema: upload }, async (request, reply) =>
			reply.code(201).send(await uploadVersion(request, request.params.id))
		)

		app.get("/files/:id", { schema: { params: idParams, response: { 200: fileDetail } } }, ({ context, params }) =>
			viewFile(context, params.id)
		)

		app.patch(
			"/files/:id",
			{ schema: { params: idParams, body: updateFileBody, response: { 200: storedFile } } },
			({ context, params, body }) =>
				changeTree(context, "exclusive", async change => {
					await updateItem(change, "file", params.id, body)

					return describeFile(change, params.id)
				})
		)

		for (const kind of ["folder", "file"] as const) {
			app.delete(
				`/${kind}s/:id`,
				{ schema: { params: idParams, querystring: deleteQuery, body: withReason.nullish() } },
				async ({ context, params, query, body }, reply) => {
					await deleteItem(context, kind, params.id, { ...query, ...body })

					return reply.code(204).send()
				}
			)
		}

		app.get(
			"/files/:id/versions",
			{ schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(version) } } },
			({ context, params, query }) => listVersions(context, params.id, query)
		)

		app.get(
			"/versions/:id/content",
			{ schema: { params: idParams }, compress: false, config: { sendsContent: true } },
			(request, reply) => sendContent(request, reply, request.params.id)
		)
	}
}
