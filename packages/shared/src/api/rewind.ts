import { z } from "zod"
import { MAX_EXCEPTED_ITEMS } from "../rules/restoration"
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
	rewindId: id.nullable(),
	/** Whether that rewind is the undo of another. */
	isUndo: z.boolean(),
	/** Whether that rewind has been undone. */
	undone: z.boolean(),
	/** How many of the items a rewind has taken back since. A rewind that was undone does not count. */
	rewoundCount: z.number()
})

/** A device whose changes the caller may rewind. */
export const rewindableDevice = z.object({ id, name: z.string(), user: person })

/** What every preview takes. */
export const planOptions = z.object({
	/** Items to leave as they are. */
	except: z.array(id).max(MAX_EXCEPTED_ITEMS, "too_many_excepted").optional(),
	/** Cuts `changes` and `left` to this length. `GET /rewinds/{id}/lines` has all of them, in pages. */
	limit: z.int().min(0).optional()
})

/** Without `manage` on the folder, `userId` or `deviceId` must be the caller's own. */
export const rewindPreviewBody = planOptions.extend({ at: instant, userId: id.optional(), deviceId: id.optional() })

/** An item as it is today. Its folder has no name here when the caller cannot view it. */
const listedItem = z.object({ kind: itemKind, id, name: z.string(), folderName: z.string().nullable() })

export const rewindChange = listedItem.extend({
	/** The number of the version whose contents come back. */
	toVersion: z.number().optional(),
	toVersionId: id.optional(),
	toName: z.string().optional(),
	toFolder: z.object({ id, name: z.string() }).optional(),
	/** Someone has more access in `toFolder` than where the item is now. */
	widens: z.literal(true).optional(),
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
	"purged",
	"excepted"
])

/** An item that does not go back, or not in every respect. In the second case it is among the changes too. */
export const leftItem = listedItem.extend({ reason: leftReason })

/** All that a plan says about one item. */
export const planLine = rewindChange.extend({
	reason: leftReason.optional(),
	/** What it takes to open `toVersionId`. A file in the trash can be previewed, but not downloaded. */
	version: z.object({ size: z.number(), mime: z.string(), sha256: z.string(), inTrash: z.boolean() }).optional()
})

export const planList = z.enum(["changes", "left", "purged"])

/** `q` finds an item by its name or its folder's, today's or the one that it would get. */
export const planLinesQuery = pageQuery.extend({ list: planList.default("changes"), q: z.string().max(255).optional() })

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
	/** True away from company networks, if the folder holds one that opens only there. */
	leavesOutMarked: z.boolean(),
	counts: rewindCounts,
	/** How many items change. One item can be in several of `counts`. */
	changeCount: z.number(),
	/** How many vouchers get an earlier image, and so the rewind's reason in their history. */
	voucherCount: z.number(),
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
	listRewindableDevices: {
		method: "GET",
		path: "/folders/:id/activity/devices",
		scope: "member",
		params: idParams,
		reply: z.object({ items: z.array(rewindableDevice) })
	},
	previewRewind: {
		method: "POST",
		path: "/folders/:id/rewind/preview",
		scope: "member",
		params: idParams,
		body: rewindPreviewBody,
		reply: rewindPreview
	},
	previewUndo: {
		method: "POST",
		path: "/rewinds/:id/undo/preview",
		scope: "member",
		params: idParams,
		body: planOptions.nullish(),
		reply: rewindPreview
	},
	listPlanLines: {
		method: "GET",
		path: "/rewinds/:id/lines",
		scope: "member",
		params: idParams,
		query: planLinesQuery,
		reply: pageOf(planLine)
	},
	applyRewind: { method: "POST", path: "/folders/:id/rewind", scope: "member", params: idParams, body: rewindBody, reply: rewind }
} as const satisfies RouteTable

export type Burst = z.infer<typeof burst>
export type RewindableDevice = z.infer<typeof rewindableDevice>
export type PlanOptions = z.infer<typeof planOptions>
export type PlanLine = z.infer<typeof planLine>
export type PlanList = z.infer<typeof planList>
export type PlanLinesQuery = z.infer<typeof planLinesQuery>
export type RewindPreviewBody = z.infer<typeof rewindPreviewBody>
export type RewindChange = z.infer<typeof rewindChange>
export type LeftReason = z.infer<typeof leftReason>
export type LeftItem = z.infer<typeof leftItem>
export type RewindCounts = z.infer<typeof rewindCounts>
export type RewindPreview = z.infer<typeof rewindPreview>
export type RewindBody = z.infer<typeof rewindBody>
export type Rewind = z.infer<typeof rewind>
