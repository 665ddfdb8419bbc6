import type { Burst, Rewind, RewindPreview, RewindPreviewBody } from "@bcs/shared/api/rewind"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/client"
import { apiQuery, type PagedItems, usePagedItems } from "@/lib/api/queries"

/** What a plan takes back: a folder's changes since a moment, an earlier rewind, or what raised an alert. */
export type PlanSource = { folderId: string; body: RewindPreviewBody } | { rewindId: string } | { alertId: string }

/** Never refreshed unasked: what is applied has to be what the member read. */
export function useRewindPlan(source: PlanSource): UseQueryResult<RewindPreview> {
	const query =
		"rewindId" in source
			? apiQuery("previewUndo", { params: { id: source.rewindId } })
			: "alertId" in source
				? apiQuery("previewAlertRewind", { params: { id: source.alertId } })
				: apiQuery("previewRewind", { params: { id: source.folderId }, body: source.body })

	return useQuery({ ...query, staleTime: "static", gcTime: 0, meta: { inMemoryOnly: true } })
}

export function useActivity(id: string): PagedItems<Burst> {
	return usePagedItems("listActivity", { params: { id } })
}

export function applyRewind({ folderId, planId }: RewindPreview): Promise<Rewind> {
	return api.applyRewind({ params: { id: folderId }, body: { planId } })
}
