import type { Alert, AlertDetail, AlertStatus } from "@bcs/shared/api/alerts"
import type { UseQueryResult } from "@tanstack/react-query"
import { api } from "@/lib/api/client"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"

// An open alert's count grows, and another administrator may close it.
const OPEN_POLL_MS = 5000

export function useAlerts(status: AlertStatus): PagedItems<Alert> {
	return usePagedItems("listAlerts", { query: { status } }, { pollEvery: () => status === "open" && OPEN_POLL_MS })
}

export function useAlert(id: string): UseQueryResult<AlertDetail> {
	return useApiQuery("getAlert", { params: { id } }, { refetchInterval: ({ state }) => state.data?.status === "open" && OPEN_POLL_MS })
}

export function dismissAlert(id: string): Promise<Alert> {
	return api.dismissAlert({ params: { id } })
}

export async function setHoldOnAlert(holdOnAlert: boolean): Promise<void> {
	await api.updateOrganisation({ body: { holdOnAlert } })
}
