import type { Entry, Folder, FolderEntry, ItemKind } from "@bcs/shared/api/files"
import type { UseQueryResult } from "@tanstack/react-query"
import { useSort } from "@/features/browse/sort.store"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"
import { t } from "@/lib/i18n/i18n"

export type Crumb = { id: string; name: string }

export function useFolder(folderId: string): UseQueryResult<Folder> {
	return useApiQuery<Folder>(`/folders/${folderId}`)
}

/** What is in a folder, or, while there is a search text, whatever has such a name in any folder. */
export function useEntries(folderId: string, search = "", kind?: ItemKind): PagedItems<Entry> {
	const order = useSort()

	return usePagedItems<Entry>(search ? "/search" : `/folders/${folderId}/children`, search ? { q: search, kind } : { ...order, kind })
}

export function useSubfolders(folderId: string): PagedItems<FolderEntry> {
	return usePagedItems<FolderEntry>(`/folders/${folderId}/children`, { kind: "folder" })
}

/** The way down to a folder, starting at the root, which the app calls "Files". */
export function crumbsOf(path: Crumb[], rootFolderId: string): Crumb[] {
	return [{ id: rootFolderId, name: t("files.title") }, ...path.filter(({ id }) => id !== rootFolderId)]
}
