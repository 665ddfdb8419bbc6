import { z } from "zod"
import { expectedValues } from "../rules/conflicts"
import { id, idParams, level, pageOf, pageQuery, person, principalType } from "./common"
import type { RouteTable } from "./route"

export const grant = z.object({ principalType, principalId: id, name: z.string(), level })

export const folderGrants = pageOf(grant).extend({
	/** What decides while the folder has no grant of its own. */
	inherited: z.array(grant)
})

export const setGrantBody = z.object({
	principalType,
	principalId: id,
	level,
	/** A folder's first grant ends its inheritance. This keeps the inherited grants as its own. */
	copyInherited: z.boolean().default(false),
	/** The level that decides for the principal now, inherited or not, or null for none. */
	expected: expectedValues(["level"])
})
export const grantParams = z.object({ id, principalId: id })

/** One member who can open a folder, and why. */
export const opener = z.object({ user: person, level, isAdmin: z.boolean(), through: z.array(grant) })

/** What a grant would do, before it is made. */
export const grantEffect = z.object({
	losing: z.array(person),
	/** The groups through which the member would still hold more than the level chosen. */
	outrankedBy: z.array(grant)
})

export const grantRoutes = {
	listGrants: { method: "GET", path: "/folders/:id/grants", scope: "member", params: idParams, reply: folderGrants },
	setGrant: { method: "PUT", path: "/folders/:id/grants", scope: "member", params: idParams, body: setGrantBody, reply: grant },
	previewGrant: {
		method: "POST",
		path: "/folders/:id/grants/preview",
		scope: "member",
		params: idParams,
		body: setGrantBody,
		reply: grantEffect
	},
	removeGrant: { method: "DELETE", path: "/folders/:id/grants/:principalId", scope: "member", params: grantParams },
	listOpeners: { method: "GET", path: "/folders/:id/openers", scope: "member", params: idParams, query: pageQuery, reply: pageOf(opener) }
} as const satisfies RouteTable

export type Grant = z.infer<typeof grant>
export type FolderGrants = z.infer<typeof folderGrants>
export type SetGrantBody = z.infer<typeof setGrantBody>
export type Opener = z.infer<typeof opener>
export type GrantEffect = z.infer<typeof grantEffect>
