import { z } from "zod"
import { itemName } from "../rules/names"
import { idParams, modificationTime, withReason } from "./common"
import { storedFile } from "./files"
import type { RouteTable } from "./route"

/** Every upload takes this, also that of a voucher or a card. */
export const withModificationTime = z.object({ modifiedAt: modificationTime.optional() })

export const uploadFields = withReason.extend({ name: itemName.optional() })

/** With `joinPages`, several `file` parts are the pages of one scan, and are stored as one PDF. */
const uploadQuery = z.object({ joinPages: z.stringbool().optional() })

export const uploadRoutes = {
	uploadFile: {
		method: "POST",
		path: "/folders/:id/files",
		scope: "member",
		params: idParams,
		query: uploadQuery,
		multipart: true,
		reply: storedFile,
		creates: true
	},
	uploadVersion: {
		method: "POST",
		path: "/files/:id/upload",
		scope: "member",
		params: idParams,
		multipart: true,
		reply: storedFile,
		creates: true
	}
} as const satisfies RouteTable

export type UploadQuery = z.infer<typeof uploadQuery>
