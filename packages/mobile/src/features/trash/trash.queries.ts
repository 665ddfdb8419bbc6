import type { Organisation, UpdateOrganisationBody } from "@bcs/shared/api/accounts"
import type { Person } from "@bcs/shared/api/common"
import type { StoredFile, Version } from "@bcs/shared/api/files"
import type { PurgedFiles, RestoreReply, Shortening, TrashEntry, TrashFilter, TrashRef } from "@bcs/shared/api/trash"
import type { UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"

export type TrashedItem = TrashEntry & { purgedFiles?: PurgedFiles }

const TRASHED_ITEM_ROUTES = { folder: "getTrashedFolder", file: "getTrashedFile", card: "getTrashedCard" } as const

export function useTrash(filter: TrashFilter): PagedItems<TrashEntry> {
	return usePagedItems("listTrash", { query: filter })
}

export function useDeleters(): PagedItems<Person> {
	return usePagedItems("listDeleters")
}

/** `kind` comes from the address, so it may be none of the three. */
export function useTrashedItem({ kind, id }: TrashRef): UseQueryResult<TrashedItem> {
	return useApiQuery(TRASHED_ITEM_ROUTES[kind] ?? "getTrashedFile", { params: { id } })
}

export function useInsideTrashed(id: string): PagedItems<TrashEntry> {
	return usePagedItems("listInsideTrashed", { params: { id } })
}

export function restoreFromTrash(items: TrashRef[]): Promise<RestoreReply> {
	return api.restoreItems({ body: { items: items.map(({ kind, id }) => ({ kind, id })) } })
}

export function useVersions(id: string): PagedItems<Version> {
	return usePagedItems("listVersions", { params: { id }, query: { limit: 20 } })
}

export function makeVersionCurrent(id: string, reason: string | undefined): Promise<StoredFile> {
	return api.restoreVersion({ params: { id }, body: { reason } })
}

export function previewTrashPeriod(trashDays: number): Promise<Shortening> {
	return api.previewTrashPeriod({ query: { trashDays } })
}

export function updateOrganisation(body: UpdateOrganisationBody): Promise<Organisation> {
	return api.updateOrganisation({ body })
}
