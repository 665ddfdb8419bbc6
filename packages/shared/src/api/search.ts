import type { z } from "zod"
import { lineOfText } from "../rules/text"
import { pageOf, pageQuery } from "./common"
import { entry, itemKind } from "./files"
import type { RouteTable } from "./route"

export const searchQuery = pageQuery.extend({ q: lineOfText(255).min(1, "required"), kind: itemKind.optional() })

export const searchRoutes = {
	search: { method: "GET", path: "/search", scope: "member", query: searchQuery, reply: pageOf(entry) }
} as const satisfies RouteTable

export type SearchQuery = z.infer<typeof searchQuery>
