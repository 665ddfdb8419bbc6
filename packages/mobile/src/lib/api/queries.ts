import type { Page } from "@bcs/shared/api/common"
import { NavigationContext } from "@react-navigation/native"
import { type QueryKey, useInfiniteQuery, useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query"
import { startTransition, use, useEffect, useState } from "react"
import { api, isWithdrawn } from "@/lib/api/http"
import { isCached } from "@/lib/storage/offlineCache"

export type QueryParams = Record<string, string | number | boolean | undefined>

export type PagedItems<Item, Extra = object> = {
	/** Undefined until the first page has come. */
	items: Item[] | undefined
	/** For whatever a list's reply holds beside its items, such as a total. */
	firstPage: (Page<Item> & Extra) | undefined
	error: Error | null
	hasMore: boolean
	loadMore: () => void
	refetch: () => Promise<unknown>
}

type ListOptions<Item> = {
	enabled?: boolean
	/** Milliseconds until the list is read again, or false. */
	pollEvery?: (items: Item[]) => number | false
}

/**
 * Screens stay mounted under the one in front. This follows a change of screens once that has been painted,
 * and starts as false where `waitsForPaint` says so.
 */
export function useInFront(waitsForPaint?: () => boolean): boolean {
	const navigation = use(NavigationContext)
	const [inFront, setInFront] = useState(() => (navigation?.isFocused() ?? true) && !waitsForPaint?.())

	useEffect(() => {
		const follow = (): void => startTransition(() => setInFront(navigation?.isFocused() ?? true))
		const stops = [navigation?.addListener("focus", follow), navigation?.addListener("blur", follow)]

		follow()

		return () => stops.forEach(stop => stop?.())
	}, [navigation])

	return inFront
}

/** Only the screen in front reads from the server, and it first paints what it already has. */
function useSubscribed(queryKey: QueryKey): boolean {
	return useInFront(() => isCached(queryKey))
}

/** Reads one resource. Its key is `[path, params]`. */
export function useApiQuery<Reply>(
	path: string,
	params: QueryParams = {},
	options: Omit<UseQueryOptions<Reply>, "queryKey" | "queryFn"> = {}
): UseQueryResult<Reply> {
	const queryKey = [path, params]

	return useQuery({
		queryKey,
		queryFn: async ({ signal }) => (await api.get<Reply>(path, { params, signal })).data,
		subscribed: useSubscribed(queryKey),
		...options
	})
}

/** Reads a list of `{items, nextCursor}` a page at a time. */
export function usePagedItems<Item, Extra = object>(
	path: string,
	params: QueryParams = {},
	{ enabled = true, pollEvery }: ListOptions<Item> = {}
): PagedItems<Item, Extra> {
	const queryKey = [path, params, "pages"]
	const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
		queryKey,
		queryFn: async ({ pageParam, signal }) =>
			(await api.get<Page<Item> & Extra>(path, { params: { ...params, cursor: pageParam ?? undefined }, signal })).data,
		initialPageParam: null as string | null,
		getNextPageParam: page => page.nextCursor,
		refetchInterval: ({ state }) => pollEvery?.(state.data?.pages.flatMap(page => page.items) ?? []) ?? false,
		subscribed: useSubscribed(queryKey),
		enabled
	})
	const pages = isWithdrawn(error) ? undefined : data?.pages

	async function loadMore(): Promise<void> {
		if (!hasNextPage) {
			return
		}

		// Asked for during a refresh, the first call only waits for that to end.
		const result = await fetchNextPage({ cancelRefetch: false })

		if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length) {
			await fetchNextPage({ cancelRefetch: false })
		}
	}

	return { items: pages?.flatMap(page => page.items), firstPage: pages?.[0], error, hasMore: hasNextPage, loadMore, refetch }
}
