import type { Entry, Folder, FolderEntry, ItemKind, MoveRefusal } from "@bcs/shared/api/files"
import type { Colleague } from "@bcs/shared/api/members"
import { MAX_MOVES_CHECKED, MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { allows } from "@bcs/shared/rules/rights"
import type { UseQueryResult } from "@tanstack/react-query"
import { bestListing } from "@/features/browse/offlineListing"
import { type Order, ORDERS, useSort } from "@/features/browse/sort.store"
import { api } from "@/lib/api/client"
import { useOnline } from "@/lib/api/connection.store"
import { cachedItems, type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"

export type Crumb = { id: string; name: string }

export function useFolder(folderId: string): UseQueryResult<Folder> {
	return useApiQuery("getFolder", { params: { id: folderId } })
}

/** An entry that comes from a search or from Recent has its path. */
export type ListedEntry = Entry & { path?: Crumb[] }

/** `isPartial`: offline, and more lies in the folder than was ever read. */
type Entries = PagedItems<ListedEntry> & { isPartial?: boolean }

const BY_NAME: Order = { sort: "name", direction: "asc" }
const SUBFOLDERS = { kind: "folder" } as const

/** Offline, a folder that was read in any order shows in every order, and in the tree. */
function fromCache(list: Entries, id: string, wanted: Order, kind?: ItemKind): Entries {
	const queries = [...ORDERS, ...(kind === "folder" ? [SUBFOLDERS] : [])]
	const listings = queries.flatMap(query => {
		const cached = cachedItems("listChildren", { params: { id }, query })

		return cached ? { ...cached, order: { ...BY_NAME, ...query } } : []
	})
	const best = bestListing(listings, wanted, kind)

	return best ? { ...list, items: best.items, error: null, hasMore: false, isPartial: best.hasMore } : list
}

/** `search` looks in every folder, or with `within` in this one and those below it. */
type Listing = { search?: string; within?: boolean; kind?: ItemKind }

/** What is in a folder, or, while there is a search text, whatever has such a name. */
export function useEntries(folderId: string, { search, within, kind }: Listing = {}): Entries {
	const order = useSort()
	const online = useOnline()
	const list = usePagedItems(
		search ? "search" : "listChildren",
		search
			? { query: { ...order, q: search, kind, folderId: within ? folderId : undefined } }
			: { params: { id: folderId }, query: { ...order, kind } }
	)

	return online || search ? list : fromCache(list, folderId, order, kind)
}

export function useRecents(): PagedItems<ListedEntry> {
	return usePagedItems("listRecents", { query: {} })
}

export function useSubfolders(folderId: string): PagedItems<FolderEntry> {
	const online = useOnline()
	const list = usePagedItems("listChildren", { params: { id: folderId }, query: SUBFOLDERS })

	return (online ? list : fromCache(list, folderId, BY_NAME, "folder")) as PagedItems<FolderEntry>
}

/** What a folder would refuse of these items. Of a large selection, the first are asked about. */
export function useMoveRefusals(moving: Entry[], folder?: Folder): { refusals: MoveRefusal[]; refusesAll: boolean; isChecking: boolean } {
	const items = moving.slice(0, MAX_MOVES_CHECKED).map(({ kind, id }) => ({ kind, id }))
	const enabled = items.length > 0 && allows(folder?.level ?? "none", "edit")
	const { data, isLoading } = useApiQuery(
		"checkMove",
		{ body: { folderId: folder?.id ?? "", items } },
		{ enabled, gcTime: 0, meta: { inMemoryOnly: true } }
	)

	return { refusals: data?.refusals ?? [], refusesAll: data?.refusals.length === items.length, isChecking: isLoading }
}

/** The way down to a folder, starting at the root, which the app calls "Files". */
export function crumbsOf(path: Crumb[], rootFolderId: string): Crumb[] {
	return [{ id: rootFolderId, name: t("files.title") }, ...path.filter(({ id }) => id !== rootFolderId)]
}

export function createFolder(parentId: string, name: string): Promise<Folder> {
	return api.createFolder({ body: { parentId, name } })
}

/** Every page, since the picker searches them on the device. */
export function useColleagues(includeDisabled?: boolean): PagedItems<Colleague> {
	return usePagedItems(includeDisabled ? "listMembers" : "listColleagues", { query: { limit: MAX_PAGE_SIZE } }, { everyPage: true })
}
