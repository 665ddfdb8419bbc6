import { z } from "zod"
import { linesOfText } from "../rules/text"
import { id, idParams, instant, pageOf, pageQuery, person } from "./common"
import { fileEntry } from "./files"
import type { RouteTable } from "./route"

export const createShareBody = z.object({ fileId: id, userId: id, note: linesOfText(500).optional() })

/** A share is a pointer and grants nothing, so the sender is told whether the colleague can follow it. */
export const shareSent = z.object({ id, recipientHasAccess: z.boolean() })

export const share = z.object({
	id,
	from: person,
	sharedAt: instant,
	accessible: z.boolean(),
	file: fileEntry.optional(),
	note: z.string().nullish()
})

export const shareRoutes = {
	listShares: { method: "GET", path: "/shares", scope: "member", query: pageQuery, reply: pageOf(share) },
	shareFile: { method: "POST", path: "/shares", scope: "member", body: createShareBody, reply: shareSent, creates: true },
	markSharesSeen: { method: "POST", path: "/shares/seen", scope: "member", body: z.object({ until: instant }) },
	dismissShare: { method: "DELETE", path: "/shares/:id", scope: "member", params: idParams }
} as const satisfies RouteTable

export type CreateShareBody = z.infer<typeof createShareBody>
export type ShareSent = z.infer<typeof shareSent>
export type Share = z.infer<typeof share>
