import type {
	Burst,
	PlanLine,
	PlanList,
	PlanOptions,
	Rewind,
	RewindableDevice,
	RewindPreview,
	RewindPreviewBody
} from "@bcs/shared/api/rewind"
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query"
import { api, type CallOptions } from "@/lib/api/client"
import { UnreachableError } from "@/lib/api/http"
import { type PagedItems, useApiQuery, usePagedItems } from "@/lib/api/queries"
import { refreshQueries } from "@/lib/api/queryClient"

/** What a plan takes back: a folder's changes since a moment, an earlier rewind, or what raised an alert. */
export type PlanSource = { folderId: string; body: RewindPreviewBody } | { rewindId: string } | { alertId: string }

export type Applying = { plan: RewindPreview; reason?: string }

// The largest rewinds outlast an ordinary call's 20 seconds. Proxies commonly give up after 60.
const LONG_CALL_MS = 60_000
const REPEATS_WITHOUT_ANSWER = 3

function previewPlan(source: PlanSource, options: PlanOptions, call: CallOptions): Promise<RewindPreview> {
	if ("alertId" in source) {
		return api.previewAlertRewind({ params: { id: source.alertId }, body: options }, call)
	}

	return "rewindId" in source
		? api.previewUndo({ params: { id: source.rewindId }, body: options }, call)
		: api.previewRewind({ params: { id: source.folderId }, body: { ...source.body, ...options } }, call)
}

/** A plan's totals, without its lines. Never refreshed unasked: what is applied has to be what the member read. */
export function useRewindPlan(source: PlanSource, except: string[]): UseQueryResult<RewindPreview> {
	return useQuery({
		queryKey: ["rewindPlan", source, except],
		queryFn: ({ signal }) => previewPlan(source, { except, limit: 0 }, { signal, timeout: LONG_CALL_MS }),
		staleTime: "static",
		gcTime: 0,
		meta: { inMemoryOnly: true }
	})
}

export function usePlanLines(planId: string | undefined, list: PlanList, q: string): PagedItems<PlanLine> {
	return usePagedItems("listPlanLines", { params: { id: planId ?? "" }, query: { list, q } }, { enabled: planId !== undefined })
}

/** The server goes on when a call is cut, and answers a repeated one once the rewind is done. */
export function useApplyRewind(onError: (error: Error) => unknown): UseMutationResult<Rewind, Error, Applying> {
	return useMutation({
		mutationFn: ({ plan: { folderId, planId }, reason }) =>
			api.applyRewind({ params: { id: folderId }, body: { planId, reason } }, { timeout: LONG_CALL_MS }),
		retry: (failures, error) => error instanceof UnreachableError && failures < REPEATS_WITHOUT_ANSWER,
		onSuccess: () => void refreshQueries(),
		onError
	})
}

export function useActivity(id: string): PagedItems<Burst> {
	return usePagedItems("listActivity", { params: { id } })
}

export function useRewindableDevices(id: string): UseQueryResult<{ items: RewindableDevice[] }> {
	return useApiQuery("listRewindableDevices", { params: { id } })
}
