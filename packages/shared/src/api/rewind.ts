import { z } from "zod"
import { id, idParams, instant, pageOf, pageQuery, person, withReason } from "./common"
import { itemKind } from "./files"
import type { RouteTable } from "./route"

/** Changes that one device made with no pause between them. */
export const burst = z.object({
	id: z.string(),
	startedAt: instant,
	endedAt: instant,
	/** The moment to rewind to in order to take the whole burst back. */
	justBefore: instant,
	user: person,
	device: z.object({ id, name: z.string() }).nullable(),
	itemCount: z.number(),
	/** Today's name of one of the items. */
	sampleName: z.string(),
	counts: z.object({
		added: z.number(),
		overwritten: z.number(),
		renamed: z.number(),
		moved: z.number(),
		deleted: z.number(),
		restored: z.number()
	}),
	/** Set when these changes are themselves a rewind, which can be undone. */
	rewindId: id.nullable()
})

/** Without `manage` on the folder, `userId` or `deviceId` must be the caller's own. */
export const rewindPreviewBody = z.object({ at: instant, userId: id.optional(), deviceId: id.optional() })

/** An item as it is today. Its folder has no name here when the caller cannot view it. */
const listedItem = z.object({ kind: itemKind, id, name: z.string(), folderName: z.string().nullable() })

export const rewindChange = listedItem.extend({
	/** The number of the version whose contents come back. */
	toVersion: z.number().optional(),
	toName: z.string().optional(),
	toFolder: z.object({ id, name: z.string() }).optional(),
	trash: z.enum(["into", "outOf"]).optional()
})

export const leftReason = z.enum([
	"changed_afterwards",
	"holds_other_work",
	"voucher",
	"wider_audience",
	"no_right",
	"folder_gone",
	"cannot_nest",
	"name_taken",
	"built_in",
	"purged"
])

/** An item that does not go back, or not in every respect. In the second case it is among the changes too. */
export const leftItem = listedItem.extend({ reason: leftReason })

export const rewindCounts = z.object({
	contents: z.number(),
	names: z.number(),
	places: z.number(),
	restored: z.number(),
	trashed: z.number(),
	left: z.number(),
	purged: z.number()
})

export const rewindPreview = z.object({
	planId: id,
	folderId: id,
	counts: rewindCounts,
	changes: z.array(rewindChange),
	left: z.array(leftItem)
})

export const rewindBody = withReason.extend({ planId: id })
export const rewind = z.object({ id })

export const rewindRoutes = {
	listActivity: {
		method: "GET",
		path: "/folders/:id/activity",
		scope: "member",
		params: idParams,
		query: pageQuery,
		reply: pageOf(burst)
	},
	previewRewind: {
		method: "POST",
		path: "/folders/:id/rewind/preview",
		scope: "member",
		params: idParams,
		body: rewindPreviewBody,
		reply: rewindPreview
	},
	previewUndo: { method: "POST", path: "/rewinds/:id/undo/preview", scope: "member", params: idParams, reply: rewindPreview },
	applyRewind: { method: "POST", path: "/folders/:id/rewind", scope: "member", params: idParams, body: rewindBody, reply: rewind }
} as const satisfies RouteTable

export type Burst = z.infer<typeof burst>
export type RewindPreviewBody = z.infer<typeof rewindPreviewBody>
export type RewindChange = z.infer<typeof rewindChange>
export type LeftReason = z.infer<typeof leftReason>
export type LeftItem = z.infer<typeof leftItem>
export type RewindCounts = z.infer<typeof rewindCounts>
export type RewindPreview = z.infer<typeof rewindPreview>
export type RewindBody = z.infer<typeof rewindBody>
export type Rewind = z.infer<typeof rewind>
