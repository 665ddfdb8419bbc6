import type { Entry, ItemKind } from "@bcs/shared/api/files"
import { sortNameOf } from "@bcs/shared/rules/names"
import { orderBy } from "es-toolkit/array/orderBy"
import type { Order } from "@/features/browse/sort.store"
import type { CachedItems } from "@/lib/api/queries"

/** A folder's contents as they were once read, in some order. */
export type Listing = CachedItems<Entry> & { order: Order }

const SORT_KEYS = {
	name: (entry: Entry) => sortNameOf(entry.name),
	modifiedAt: (entry: Entry) => entry.modifiedAt,
	size: (entry: Entry) => (entry.kind === "file" ? entry.size : 0)
}

/** As the server sorts. */
function sorted(entries: Entry[], { sort, direction }: Order): Entry[] {
	const keyed = entries.map(entry => ({ entry, kind: entry.kind, key: SORT_KEYS[sort](entry), id: entry.id }))

	return orderBy(keyed, ["kind", "key", "id"], ["desc", direction]).map(({ entry }) => entry)
}

/** The newest of a folder's listings that can give this order, or else a part of the folder, which `hasMore` then says. */
export function bestListing(listings: Listing[], wanted: Order, kind?: ItemKind): Pick<Listing, "items" | "hasMore"> | undefined {
	const judged = listings.map(({ items, hasMore, savedAt, order }) => {
		// Folders come first in every order.
		const isWhole = !hasMore || (kind === "folder" && items.at(-1)?.kind === "file")

		return { items, savedAt, isWhole, isRight: isWhole || (order.sort === wanted.sort && order.direction === wanted.direction) }
	})
	const [best] = orderBy(judged, ["isRight", "savedAt"], ["desc"])
	const items = best?.items.filter(entry => !kind || entry.kind === kind) ?? []

	return best && { items: sorted(items, wanted), hasMore: !best.isWhole }
}
