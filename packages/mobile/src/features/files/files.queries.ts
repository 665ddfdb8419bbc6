import type { Comparison } from "@bcs/shared/api/batches"
import type { Person } from "@bcs/shared/api/common"
import type { Entry, FileDetail } from "@bcs/shared/api/files"
import { MAX_BATCH_ENTRIES } from "@bcs/shared/rules/limits"
import type { UseQueryResult } from "@tanstack/react-query"
import { chunk } from "es-toolkit/array/chunk"
import { api, type RequestOf } from "@/lib/api/client"
import { apiQuery, useApiQuery } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"

export function useFile(id: string): UseQueryResult<FileDetail> {
	return useApiQuery("getFile", { params: { id } })
}

/** Through the cache, so that the file's screen then opens offline. */
export function fetchFile(id: string): Promise<FileDetail> {
	return queryClient.fetchQuery({ ...apiQuery("getFile", { params: { id } }), staleTime: 0 })
}

export function renameEntry({ kind, id }: Entry, body: Omit<RequestOf<"updateFile">["body"], "folderId">): Promise<unknown> {
	return api[kind === "folder" ? "updateFolder" : "updateFile"]({ params: { id }, body })
}

export function moveEntry({ kind, id }: Entry, targetId: string): Promise<unknown> {
	return kind === "folder"
		? api.updateFolder({ params: { id }, body: { parentId: targetId } })
		: api.updateFile({ params: { id }, body: { folderId: targetId } })
}

export function deleteEntry({ kind, id }: Entry, reason: string | undefined): Promise<unknown> {
	return api[kind === "folder" ? "deleteFolder" : "deleteFile"]({ params: { id }, query: { requireReason: true, reason } })
}

/** For each name, the file of the folder that an upload would replace, if any. */
export async function compareNames(folderId: string, names: string[]): Promise<Comparison[]> {
	const comparisons: Comparison[] = []

	for (const paths of chunk(names, MAX_BATCH_ENTRIES)) {
		const entries = paths.map(path => ({ path, kind: "file" as const }))

		comparisons.push(...(await api.compareBatch({ params: { id: folderId }, body: { entries } })).items)
	}

	return comparisons
}

export async function fetchLastAuthor(id: string): Promise<Person | undefined> {
	return (await api.listVersions({ params: { id }, query: { limit: 1 } })).items[0]?.createdBy
}
