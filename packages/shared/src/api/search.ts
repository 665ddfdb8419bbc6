import { z } from "zod"
import { lineOfText } from "../rules/text"
import { id, pageOf, pageQuery } from "./common"
import { childrenQuery, fileEntry, folderEntry, itemKind, path } from "./files"
import type { RouteTable } from "./route"

/** With no `sort`, the latest come first. With one, folders come before files. `folderId` keeps to that folder and those below it. */
export const recentsQuery = pageQuery.extend({
	folderId: id.optional(),
	sort: childrenQuery.shape.sort.unwrap().optional(),
	direction: childrenQuery.shape.direction
})

export const searchQuery = recentsQuery.extend({ q: lineOfText(255).min(1, "required"), kind: itemKind.optional() })

const foundEntry = z.discriminatedUnion("kind", [folderEntry.extend({ path }), fileEntry.extend({ path })])

export const searchRoutes = {
	search: { method: "GET", path: "/search", scope: "member", query: searchQuery, reply: pageOf(foundEntry) },
	/** The files that the caller last opened or changed, on any device. */
	listRecents: { method: "GET", path: "/recents", scope: "member", query: recentsQuery, reply: pageOf(foundEntry) }
} as const satisfies RouteTable

export type RecentsQuery = z.infer<typeof recentsQuery>
export type SearchQuery = z.infer<typeof searchQuery>
export type FoundEntry = z.infer<typeof foundEntry>
