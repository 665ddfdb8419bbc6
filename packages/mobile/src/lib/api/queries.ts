import type { Page } from "@bcs/shared/api/common"
import type { RouteName } from "@bcs/shared/api/routes"
import { NavigationContext } from "@react-navigation/native"
import {
	type DataTag,
	type InfiniteData,
	type QueryFunction,
	type QueryKey,
	useInfiniteQuery,
	useQuery,
	type UseQueryOptions,
	type UseQueryResult
} from "@tanstack/react-query"
import { compact } from "es-toolkit/array/compact"
import { startTransition, use, useEffect, useState } from "react"
import { type AnyRequest, type Arguments, callRoute, type CallOptions, pathOf, type Reply } from "@/lib/api/client"
import { isWithdrawn } from "@/lib/api/http"
import { isCached, offlineReply } from "@/lib/storage/offlineCache"

type ListRoute = { [Name in RouteName]: Reply<Name> extends Page<unknown> ? Name : never }[RouteName]
type ItemOf<Name extends ListRoute> = Name extends unknown ? (Reply<Name> extends Page<infer Item> ? Item : never) : never
type ReadOptions<Name extends RouteName> = Omit<UseQueryOptions<Reply<Name>>, "queryKey" | "queryFn">

export type PagedItems<Item> = {
	/** Undefined until the first page has come. */
	items: Item[] | undefined
	error: Error | null
	hasMore: boolean
	loadMore: () => void
	/** Loads the remaining pages, and gives all the items. */
	loadAll: (signal: AbortSignal) => Promise<Item[]>
	refetch: () => Promise<unknown>
}

type ListOptions<Item> = {
	enabled?: boolean
	/** Loads each next page without being asked, for a list that is searched or offered as a whole. */
	everyPage?: boolean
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

/** Replies are stored on the device under this key, so a change of its form would empty the offline cache. */
function keyOf(name: RouteName, request: AnyRequest = {}): QueryKey {
	return compact([pathOf(name, request), request.query ?? {}, request.body])
}

function pagesKeyOf(name: RouteName, request?: AnyRequest): QueryKey {
	return [...keyOf(name, request), "pages"]
}

export type CachedItems<Item> = { items: Item[]; hasMore: boolean; savedAt: number }

/** What was last read of a list, without asking the server. */
export function cachedItems<Name extends ListRoute>(name: Name, ...[request]: Arguments<Name>): CachedItems<ItemOf<Name>> | undefined {
	const reply = offlineReply(pagesKeyOf(name, request))
	const pages = (reply?.data as InfiniteData<Page<ItemOf<Name>>> | undefined)?.pages ?? []

	return reply && { items: pages.flatMap(page => page.items), hasMore: Boolean(pages.at(-1)?.nextCursor), savedAt: reply.savedAt }
}

function fetchPage<Name extends ListRoute>(
	name: Name,
	request: AnyRequest,
	cursor: string | null,
	options?: CallOptions
): Promise<Page<ItemOf<Name>>> {
	return callRoute(name, { ...request, query: { ...request.query, cursor: cursor ?? undefined } }, options) as Promise<Page<ItemOf<Name>>>
}

/** The key and the function of a route's query, for `useQuery` and the query client. */
export function apiQuery<Name extends RouteName>(
	name: Name,
	...[request]: Arguments<Name>
): { queryKey: DataTag<QueryKey, Reply<Name>>; queryFn: QueryFunction<Reply<Name>> } {
	return {
		queryKey: keyOf(name, request) as DataTag<QueryKey, Reply<Name>>,
		queryFn: ({ signal }) => callRoute(name, request, { signal })
	}
}

/** Reads one resource. */
export function useApiQuery<Name extends RouteName>(
	name: Name,
	...[request, options]: Arguments<Name, ReadOptions<Name>>
): UseQueryResult<Reply<Name>> {
	const queryKey = keyOf(name, request)

	return useQuery({
		queryKey,
		queryFn: ({ signal }) => callRoute(name, request, { signal }),
		subscribed: useSubscribed(queryKey),
		...options
	})
}

/** Reads a list of `{items, nextCursor}` a page at a time. */
export function usePagedItems<Name extends ListRoute>(
	name: Name,
	...[request, options]: Arguments<Name, ListOptions<ItemOf<Name>>>
): PagedItems<ItemOf<Name>> {
	const { enabled = true, everyPage, pollEvery } = options ?? {}
	const queryKey = pagesKeyOf(name, request)
	const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam, signal }) => fetchPage(name, request ?? {}, pageParam, { signal }),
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

	async function loadAll(signal: AbortSignal): Promise<ItemOf<Name>[]> {
		let loaded = { data, hasNextPage }

		while (loaded.hasNextPage && !signal.aborted) {
			loaded = await fetchNextPage({ cancelRefetch: false, throwOnError: true })
		}

		return loaded.data?.pages.flatMap(page => page.items) ?? []
	}

	useEffect(() => {
		if (everyPage && hasNextPage && !error) {
			void loadMore()
		}
	})

	return { items: pages?.flatMap(page => page.items), error, hasMore: hasNextPage, loadMore, loadAll, refetch }
}

/** A list's items, fetched a page at a time for as long as the caller asks for more. */
export async function* itemsOf<Name extends ListRoute>(name: Name, ...[request]: Arguments<Name>): AsyncGenerator<ItemOf<Name>> {
	let cursor: string | null = null

	do {
		const page: Page<ItemOf<Name>> = await fetchPage(name, request ?? {}, cursor)

		yield* page.items
		cursor = page.nextCursor
	} while (cursor)
}

export async function findItem<Item>(items: AsyncIterable<Item>, matches: (item: Item) => boolean): Promise<Item | undefined> {
	for await (const item of items) {
		if (matches(item)) {
			return item
		}
	}

	return undefined
}

export async function allItems<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
	const all: Item[] = []

	for await (const item of items) {
		all.push(item)
	}

	return all
}
