import type { Page } from "@bcs/shared/api/common"
import type { InfiniteData, QueryKey } from "@tanstack/react-query"
import { queryClient } from "@/lib/api/queryClient"
import { cachedKeys, cachedReply, forgetReply } from "@/lib/storage/offlineCache"

/** A folder, file or voucher in a reply. Only a voucher has an id other than its item's. */
type Mention = { id: string; itemId: string }

/** Whatever follows a folder's rights comes with the member's level. */
function mentionsIn(value: unknown): Mention[] {
	if (typeof value !== "object" || value === null) {
		return []
	}

	const { id, level, kind, fileId } = value as Record<string, string | undefined>
	const itemId = level && (kind === "folder" || kind === "file" ? id : fileId)

	return id && itemId ? [{ id, itemId }] : Object.values(value).flatMap(mentionsIn)
}

export function itemIdsIn(reply: unknown): string[] {
	return mentionsIn(reply).map(({ itemId }) => itemId)
}

export function itemIdsInKey([path]: QueryKey): string[] {
	return /^\/(?:folders|files)\/([\da-f-]{36})/.exec(String(path))?.slice(1) ?? []
}

/** A folder's contents are most of the cache, and are left unread: the folder stands for them. */
export function cachedItemIds(): string[] {
	return cachedKeys().flatMap(key => [
		...itemIdsInKey(key),
		...(String(key[0]).endsWith("/children") ? [] : itemIdsIn(cachedReply(key)?.data))
	])
}

/** A list loses these items' rows and keeps the others. Any other reply that is about one of them goes. */
export function dropCachedItems(withdrawn: Set<string>): void {
	const replies = cachedKeys().map(queryKey => ({ queryKey, ...cachedReply(queryKey) }))
	const withdrawnIn = (value: unknown): Mention[] => mentionsIn(value).filter(({ itemId }) => withdrawn.has(itemId))
	const gone = new Set([...withdrawn, ...replies.flatMap(({ data }) => withdrawnIn(data).map(({ id }) => id))])

	for (const { queryKey, data, savedAt } of replies) {
		const [path] = queryKey
		const { pages, pageParams } = Object(data) as Partial<InfiniteData<Page<unknown>>>

		if (
			String(path)
				.split("/")
				.some(step => gone.has(step)) ||
			(!pages && withdrawnIn(data).length > 0)
		) {
			forgetReply(queryKey)
		} else if (pages && withdrawnIn(pages).length > 0) {
			const kept = pages.map(page => ({ ...page, items: page.items.filter(row => withdrawnIn(row).length === 0) }))

			queryClient.setQueryData(queryKey, { pages: kept, pageParams }, { updatedAt: savedAt })
			void queryClient.invalidateQueries({ queryKey, exact: true })
		}
	}

	// Previews do not say whose they are. Those on screen are read again.
	void queryClient.resetQueries({ predicate: ({ meta, state }) => meta?.inMemoryOnly === true && state.data !== undefined })
}
