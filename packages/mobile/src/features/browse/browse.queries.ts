import type { Entry, Folder, FolderEntry, ItemKind } from "@bcs/shared/api/files"
import type { Colleague } from "@bcs/shared/api/members"
import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import type { UseQueryResult } from "@tanstack/react-query"
import { useSort } from "@/features/browse/sort.store"
import { api } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"

export type Crumb = { id: string; name: string }

export function useFolder(folderId: string): UseQueryResult<Folder> {
	return useApiQuery("getFolder", { params: { id: folderId } })
}

/** What is in a folder, or, while there is a search text, whatever has such a name in any folder. */
export function useEntries(folderId: string, search = "", kind?: ItemKind): PagedItems<Entry> {
	const order = useSort()

	return usePagedItems(
		search ? "search" : "listChildren",
		search ? { query: { q: search, kind } } : { params: { id: folderId }, query: { ...order, kind } }
	)
}

export function useSubfolders(folderId: string): PagedItems<FolderEntry> {
	return usePagedItems("listChildren", { params: { id: folderId }, query: { kind: "folder" } }) as PagedItems<FolderEntry>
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
