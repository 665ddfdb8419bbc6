import type { InfiniteData, Query, QueryCacheNotifyEvent } from "@tanstack/react-query"
import { attempt, sumBy } from "es-toolkit"
import Constants from "expo-constants"
import { Platform } from "react-native"
import { isWithdrawn } from "@/lib/queries"
import { queryClient } from "@/lib/queryClient"
import { openRecords } from "@/lib/records"
import { onSessionEnd, useSession } from "@/lib/session.store"

// Each reply is kept by itself as it comes, and read back when a screen first asks for it, so no step handles the whole cache.

type Label = { key: string; owner: string; savedAt: number; size: number }

const KEPT_MS = 7 * 24 * 3600_000
const KEPT_PAGES = 10
/** A browser's storage ends at about 5 million characters, and the session and the outbox need some of them. */
const MAX_CHARACTERS = Platform.OS === "web" ? 2_500_000 : 20_000_000

const replies = openRecords<unknown>("cache")
const labels = openRecords<Label>("cacheLabels")

/** Another version of the app may expect replies of another shape. */
function currentOwner(): string | undefined {
	const { session } = useSession.getState()

	return session ? `${session.userId} ${Constants.expoConfig?.version}` : undefined
}

function keyOf(query: Query): string {
	return encodeURIComponent(query.queryHash)
}

function isExpired(savedAt: number): boolean {
	// A clock set back must not keep anything for longer.
	return Math.abs(Date.now() - savedAt) > KEPT_MS
}

function isUsable({ owner, savedAt }: Label): boolean {
	return owner === currentOwner() && !isExpired(savedAt)
}

function forget(key: string): void {
	replies.remove(key)
	labels.remove(key)
}

function firstPagesOf(data: unknown): unknown {
	const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>

	return Array.isArray(pages) && pageParams ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) } : data
}

/** A page has been added behind those that are kept, which are as they were. */
function isPastKeptPages({ state }: Query): boolean {
	return state.fetchMeta?.fetchMore !== undefined && (state.data as InfiniteData<unknown>).pages.length > KEPT_PAGES
}

/** The oldest replies go first. */
function makeRoom(size: number): void {
	const oldestFirst = labels.readAll().sort((first, second) => first.savedAt - second.savedAt)
	let excess = sumBy(oldestFirst, label => label.size) + size - MAX_CHARACTERS

	for (const label of oldestFirst) {
		if (excess <= 0) {
			return
		}

		forget(label.key)
		excess -= label.size
	}
}

function save(query: Query): void {
	const key = keyOf(query)
	const owner = currentOwner()
	const data = firstPagesOf(query.state.data)
	// A floor for small replies bounds their number, and with it the work of making room.
	const size = Math.max(JSON.stringify(data).length + 3 * key.length, MAX_CHARACTERS / 500)

	forget(key)

	if (owner && size <= MAX_CHARACTERS / 2) {
		makeRoom(size)
		labels.write(key, { key, owner, size, savedAt: query.state.dataUpdatedAt })
		replies.write(key, data)
	}
}

function restore(query: Query): void {
	const label = labels.read(keyOf(query))
	const data = label && isUsable(label) ? replies.read(label.key) : undefined

	if (label && data !== undefined) {
		query.setState({ data, dataUpdatedAt: label.savedAt, status: "success", isInvalidated: true })
	}
}

function follow(event: QueryCacheNotifyEvent): void {
	if (event.query.meta?.inMemoryOnly) {
		return
	}

	if (event.type === "added") {
		restore(event.query)
	} else if (event.type === "updated" && event.action.type === "success" && !isPastKeptPages(event.query)) {
		// A full device goes on working, with less to show offline.
		attempt(() => save(event.query))
	} else if (event.type === "updated" && event.action.type === "error" && isWithdrawn(event.action.error)) {
		forget(keyOf(event.query))
		event.query.setState({ data: undefined })
	}
}

function dropExpired(): void {
	labels
		.readAll()
		.filter(label => !isUsable(label))
		.forEach(({ key }) => forget(key))

	void queryClient.resetQueries({ predicate: ({ state }) => state.data !== undefined && isExpired(state.dataUpdatedAt) })
}

function wipe(): void {
	replies.clear()
	labels.clear()
}

/** Keeps what the server last answered for a week, for the signed-in member alone. Call it before the first screen. */
export function startOfflineCache(): () => void {
	const timer = setInterval(dropExpired, 60_000)
	const stops = [queryClient.getQueryCache().subscribe(follow), onSessionEnd(wipe), () => clearInterval(timer)]

	dropExpired()

	return () => stops.forEach(stop => stop())
}
