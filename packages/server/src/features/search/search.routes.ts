import type { searchRoutes } from "@bcs/shared/api/search"
import type { Handlers } from "@/platform/routing"
import { listRecents } from "./listRecents"
import { searchItems } from "./searchItems"

export const searchHandlers: Handlers<typeof searchRoutes> = {
	search: ({ context, query }) => searchItems(context, query),
	listRecents: ({ context, query }) => listRecents(context, query)
}
