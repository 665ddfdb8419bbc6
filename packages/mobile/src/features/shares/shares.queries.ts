import type { CreateShareBody, Share, ShareSent } from "@bcs/shared/api/shares"
import { api } from "@/lib/api/client"
import { type PagedItems, usePagedItems } from "@/lib/api/queries"

export function useShares(): PagedItems<Share> {
	return usePagedItems("listShares")
}

export function sendShare(body: CreateShareBody): Promise<ShareSent> {
	return api.shareFile({ body })
}

export function dismissShare(id: string): Promise<unknown> {
	return api.dismissShare({ params: { id } })
}

export function markSharesSeen(until: string): Promise<unknown> {
	return api.markSharesSeen({ body: { until } })
}
