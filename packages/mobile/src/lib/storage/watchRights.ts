import { MAX_PAGE_SIZE } from "@bcs/shared/rules/limits"
import { focusManager, onlineManager, type Query, type QueryCacheNotifyEvent } from "@tanstack/react-query"
import { chunk } from "es-toolkit/array/chunk"
import { difference } from "es-toolkit/array/difference"
import { uniq } from "es-toolkit/array/uniq"
import { noop } from "es-toolkit/function/noop"
import { api } from "@/lib/api/client"
import { isWithdrawn } from "@/lib/api/http"
import { queryClient } from "@/lib/api/queryClient"
import { useSession } from "@/lib/session/session.store"
import { cachedItemIds, dropCachedItems, itemIdsIn, itemIdsInKey } from "@/lib/storage/cachedItemIds"

/** Something on the device that follows the rights to folders, files or versions. */
export type Holder = { ids: () => string[]; drop: (withdrawn: Set<string>) => void }

const CHECK_EVERY_MS = 5 * 60_000

async function dropWithdrawn(holders: Holder[], suspects: string[]): Promise<void> {
	const { session } = useSession.getState()

	for (const ids of chunk(uniq([...suspects, ...holders.flatMap(holder => holder.ids())]), MAX_PAGE_SIZE)) {
		const { withdrawn } = await api.checkAccess({ body: { ids } })

		if (useSession.getState().session !== session) {
			return
		}

		if (withdrawn.length > 0) {
			holders.forEach(holder => holder.drop(new Set(withdrawn)))
		}
	}
}

/**
 * Removes from the cache, and from `downloads`, what the member can no longer view. The server is asked at once when a read is refused or a
 * list comes back without one of its rows. Otherwise it is asked after a start, a return to the app or to the network, and every few minutes.
 */
export function watchRights(downloads: Holder): () => void {
	const holders = [{ ids: cachedItemIds, drop: dropCachedItems }, downloads]
	const shownBefore = new WeakMap<Query, unknown>()
	let suspects: string[] = []
	let dueAt = 0
	let isQueued = false
	let lastCheck = Promise.resolve()

	function check(ids: string[] = []): void {
		suspects = suspects.concat(ids)

		if (!isQueued) {
			isQueued = true
			lastCheck = lastCheck.then(() => {
				isQueued = false
				dueAt = Date.now() + CHECK_EVERY_MS

				return dropWithdrawn(holders, suspects.splice(0)).catch(noop)
			})
		}
	}

	function follow(event: QueryCacheNotifyEvent): void {
		if (event.type !== "updated") {
			return
		}

		const { query, action } = event

		if (action.type === "fetch") {
			shownBefore.set(query, action.meta?.fetchMore ? undefined : query.state.data)
		} else if (action.type === "error" && isWithdrawn(action.error)) {
			check(itemIdsInKey(query.queryKey))
		} else if (action.type === "success" && !action.manual) {
			const before = shownBefore.get(query)
			const lost = before && before !== query.state.data ? difference(itemIdsIn(before), itemIdsIn(query.state.data)) : []

			shownBefore.delete(query)

			if (lost.length > 0 || Date.now() >= dueAt) {
				check(lost)
			}
		}
	}

	function makeDue(): void {
		dueAt = 0
	}

	const stops = [queryClient.getQueryCache().subscribe(follow), focusManager.subscribe(makeDue), onlineManager.subscribe(makeDue)]

	return () => stops.forEach(stop => stop())
}
