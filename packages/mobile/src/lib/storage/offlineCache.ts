import { withoutMarkedRows } from "@bcs/shared/rules/markedFolders"
import { hashKey, type InfiniteData, type Query, type QueryCacheNotifyEvent, type QueryKey, replaceEqualDeep } from "@tanstack/react-query"
import { difference } from "es-toolkit/array/difference"
import { uniq } from "es-toolkit/array/uniq"
import { sumBy } from "es-toolkit/math/sumBy"
import { attempt } from "es-toolkit/util/attempt"
import Constants from "expo-constants"
import { Platform } from "react-native"
import { isWithdrawn, UnreachableError } from "@/lib/api/http"
import { queryClient } from "@/lib/api/queryClient"
import { onSessionEnd, useSession } from "@/lib/session/session.store"
import { mayKeepReply, onNewMark, watchMarks } from "@/lib/storage/markedReplies"
import { openRecords } from "@/lib/storage/records"

// Each reply is kept by itself as it comes, and read back when a screen first asks for it, so no step handles the whole cache.

type Label = { key: string; owner: string; savedAt: number; size: number; pageParams?: unknown[] }

/** One record: a page of a list, or the whole of any other reply. */
type Part = { key: string; value: unknown; length: number }

const KEPT_MS = 7 * 24 * 3600_000
const KEPT_PAGES = 10
/** A browser's storage ends at about 5 million characters, and the session and the outbox need some of them. */
const MAX_CHARACTERS = Platform.OS === "web" ? 2_500_000 : 20_000_000

const replies = openRecords<unknown>("cache")
const labels = openRecords<Label>("cacheLabels")
const lastSaved = new WeakMap<Query, { savedAt: number; parts: Part[] }>()

/** Another version of the app may expect replies of another shape. */
function currentOwner(): string | undefined {
	const { session } = useSession.getState()

	return session ? `${session.userId} ${Constants.expoConfig?.version}` : undefined
}

function keyOf({ queryKey }: { queryKey: QueryKey }): string {
	return encodeURIComponent(hashKey(queryKey))
}

function partKeysOf({ key, pageParams }: Pick<Label, "key" | "pageParams">): string[] {
	return pageParams?.map((_cursor, index) => `${key}/${index}`) ?? [key]
}

function isExpired(savedAt: number): boolean {
	// A clock set back must not keep anything for longer.
	return Math.abs(Date.now() - savedAt) > KEPT_MS
}

function isUsable({ owner, savedAt }: Label): boolean {
	return owner === currentOwner() && !isExpired(savedAt)
}

function forget(key: string): void {
	partKeysOf(labels.read(key) ?? { key }).forEach(replies.remove)
	labels.remove(key)
}

function split(data: unknown): { values: unknown[]; pageParams?: unknown[] } {
	const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>

	return Array.isArray(pages) && pageParams
		? { values: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
		: { values: [data] }
}

/** The oldest of the other replies go first. */
function makeRoom({ key, size }: Label): void {
	const oldestFirst = labels
		.readAll()
		.filter(label => label.key !== key)
		.sort((first, second) => first.savedAt - second.savedAt)
	let excess = sumBy(oldestFirst, label => label.size) + size - MAX_CHARACTERS

	for (const label of oldestFirst) {
		if (excess <= 0) {
			return
		}

		forget(label.key)
		excess -= label.size
	}
}

/** Writes only the pages that are new or have changed, as a long list would otherwise stall its own scrolling. */
function save(query: Query): void {
	const key = keyOf(query)
	const owner = currentOwner()
	const { values, pageParams } = split(query.state.data)
	const before = labels.read(key)
	const last = lastSaved.get(query)
	// What was saved last may since have been evicted, or been replaced from another tab.
	const stored = last && last.savedAt === before?.savedAt ? last.parts : []
	const unchanged = new Map(stored.filter((part, index) => part.value === values[index]).map(part => [part.key, part]))
	const parts = partKeysOf({ key, pageParams }).map(
		(partKey, index) => unchanged.get(partKey) ?? { key: partKey, value: values[index], length: JSON.stringify(values[index]).length }
	)
	// Each reply counts as at least this size, which limits how many there are and so the cost of eviction.
	const size = Math.max(
		sumBy(parts, part => part.length + 3 * key.length),
		MAX_CHARACTERS / 500
	)

	if (!owner || !mayKeepReply(query.queryKey) || size > MAX_CHARACTERS / 2) {
		return forget(key)
	}

	const label = { key, owner, size, pageParams, savedAt: query.state.dataUpdatedAt }

	// Removed first, so that a failed write leaves a gap and not a mix of old and new pages.
	difference(partKeysOf(before ?? { key }), [...unchanged.keys()]).forEach(replies.remove)

	if (size > (before?.size ?? 0)) {
		makeRoom(label)
	}

	labels.write(key, label)
	difference(parts, stored).forEach(part => replies.write(part.key, withoutMarkedRows(part.value)))
	lastSaved.set(query, { savedAt: label.savedAt, parts })
}

function usableLabel(queryKey: QueryKey): Label | undefined {
	const label = labels.read(keyOf({ queryKey }))

	return label && isUsable(label) ? label : undefined
}

type Reply = { data: unknown; savedAt: number }

function storedReply(queryKey: QueryKey): Reply | undefined {
	const label = usableLabel(queryKey)
	const values = label ? partKeysOf(label).map(replies.read) : []

	return label && !values.includes(undefined)
		? { data: label.pageParams ? { pages: values, pageParams: label.pageParams } : values[0], savedAt: label.savedAt }
		: undefined
}

function restore(query: Query): void {
	const reply = storedReply(query.queryKey)

	if (reply) {
		query.setState({ data: reply.data, dataUpdatedAt: reply.savedAt, status: "success", isInvalidated: true })
	}
}

/** From memory, or else from the device. */
export function cachedReply(queryKey: QueryKey): Reply | undefined {
	const state = queryClient.getQueryState(queryKey)

	return state?.data === undefined ? storedReply(queryKey) : { data: state.data, savedAt: state.dataUpdatedAt }
}

/** What may be shown of a reply offline. Memory can hold more, of marked folders. */
export function offlineReply(queryKey: QueryKey): Reply | undefined {
	const reply = mayKeepReply(queryKey) ? cachedReply(queryKey) : undefined

	return reply && { ...reply, data: withoutMarkedRows(reply.data) }
}

export function cachedKeys(): QueryKey[] {
	const inMemory = queryClient
		.getQueryCache()
		.findAll({ predicate: ({ state, meta }) => state.data !== undefined && !meta?.inMemoryOnly })

	return uniq([...labels.readAll().map(({ key }) => key), ...inMemory.map(keyOf)]).map(key => JSON.parse(decodeURIComponent(key)))
}

export function forgetReply(queryKey: QueryKey): void {
	forget(keyOf({ queryKey }))
	void queryClient.resetQueries({ queryKey, exact: true })
}

/** Whether a screen has this to show at once, from memory or from the device. */
export function isCached(queryKey: QueryKey): boolean {
	return queryClient.getQueryData(queryKey) !== undefined || usableLabel(queryKey) !== undefined
}

/** Offline, memory shows no more of a marked folder than the device has kept. */
function hideMarked(query: Query): void {
	const { data } = query.state

	query.setState({ data: mayKeepReply(query.queryKey) ? replaceEqualDeep(data, withoutMarkedRows(data)) : undefined })
}

function follow(event: QueryCacheNotifyEvent): void {
	if (event.query.meta?.inMemoryOnly) {
		return
	}

	if (event.type === "added") {
		restore(event.query)
	} else if (event.type === "updated" && event.action.type === "success") {
		// A full device goes on working, with less to show offline.
		attempt(() => save(event.query))
	} else if (event.type === "updated" && event.action.type === "error" && isWithdrawn(event.action.error)) {
		forget(keyOf(event.query))
		event.query.setState({ data: undefined })
	} else if (event.type === "updated" && event.action.type === "error" && event.action.error instanceof UnreachableError) {
		hideMarked(event.query)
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

function wipeAndRefill(): void {
	wipe()
	void queryClient.invalidateQueries(undefined, { cancelRefetch: false })
}

/** Keeps what the server last answered for a week, for the signed-in member alone. Call it before the first screen. */
export function startOfflineCache(): () => void {
	const timer = setInterval(dropExpired, 60_000)
	const stops = [
		queryClient.getQueryCache().subscribe(follow),
		onSessionEnd(wipe),
		watchMarks(),
		onNewMark(wipeAndRefill),
		() => clearInterval(timer)
	]

	dropExpired()

	return () => stops.forEach(stop => stop())
}
