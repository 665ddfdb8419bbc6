import type { Entry, FileDetail, Version } from "@bcs/shared/api/files"
import type { UseQueryResult } from "@tanstack/react-query"
import { api, type RequestOf } from "@/lib/api/client"
import { useApiQuery } from "@/lib/api/queries"

export function useFile(id: string): UseQueryResult<FileDetail> {
	return useApiQuery("getFile", { params: { id } })
}

export async function fetchLatestVersion(id: string): Promise<Version | undefined> {
	return (await api.listVersions({ params: { id }, query: { limit: 1 } })).items[0]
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
