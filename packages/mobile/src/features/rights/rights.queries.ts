import type { FolderGrants, Grant, GrantEffect, Opener, SetGrantBody } from "@bcs/shared/api/grants"
import type { UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"

export function useGrants(id: string): UseQueryResult<FolderGrants> {
	return useApiQuery("listGrants", { params: { id } })
}

export function useOpeners(id: string): PagedItems<Opener> {
	return usePagedItems("listOpeners", { params: { id } })
}

export function useGrantEffect(id: string, body: SetGrantBody): UseQueryResult<GrantEffect> {
	return useApiQuery("previewGrant", { params: { id }, body }, { gcTime: 0, meta: { inMemoryOnly: true } })
}

export function setGrant(id: string, body: SetGrantBody): Promise<Grant> {
	return api.setGrant({ params: { id }, body })
}

export function removeGrant(id: string, principalId: string): Promise<unknown> {
	return api.removeGrant({ params: { id, principalId } })
}
