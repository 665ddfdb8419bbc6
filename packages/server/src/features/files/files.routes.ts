import type { fileRoutes } from "@bcs/shared/api/files"
import { changeTree } from "@/core/tree/changeTree"
import { deleteItem } from "@/core/tree/deleteItem"
import { describeFile, describeFolder, viewFile } from "@/core/tree/describeItem"
import { listVersions } from "@/core/tree/versions.queries"
import type { Handlers } from "@/platform/routing"
import { checkMove } from "./checkMove"
import { createFolder } from "./createFolder"
import { findWithdrawn } from "./findWithdrawn"
import { listChildren } from "./listChildren"
import { markFolder } from "./markFolder"
import { sendContent } from "./sendContent"
import { updateItem } from "./updateItem"

export const fileHandlers: Handlers<typeof fileRoutes> = {
	checkMove: async ({ context, body }) => ({ refusals: await checkMove(context, body) }),
	checkAccess: async ({ context, body }) => ({ withdrawn: await findWithdrawn(context, body.ids) }),
	createFolder: ({ context, body }) => createFolder(context, body.parentId, body.name),
	getFolder: ({ context, params }) => describeFolder(context, params.id),
	updateFolder: ({ context, params, body }) =>
		changeTree(context, "exclusive", async change => {
			await updateItem(change, "folder", params.id, { ...body, folderId: body.parentId })

			if (body.companyNetworksOnly !== undefined) {
				await markFolder(change, params.id, body.companyNetworksOnly)
			}

			return describeFolder(change, params.id)
		}),
	deleteFolder: ({ context, params, query, body }) => deleteItem(context, "folder", params.id, { ...query, ...body }),
	listChildren: ({ context, params, query }) => listChildren(context, params.id, query),
	getFile: ({ context, params }) => viewFile(context, params.id),
	updateFile: ({ context, params, body }) =>
		changeTree(context, "exclusive", async change => {
			await updateItem(change, "file", params.id, body)

			return describeFile(change, params.id)
		}),
	deleteFile: ({ context, params, query, body }) => deleteItem(context, "file", params.id, { ...query, ...body }),
	listVersions: ({ context, params, query }) => listVersions(context, params.id, query),
	downloadVersion: ({ request, reply, params }) => sendContent(request, reply, params.id)
}
