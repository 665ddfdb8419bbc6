import type { Voucher } from "@bcs/shared/api/vouchers"
import { useEffect, useEffectEvent, useState } from "react"
import { prefetchVoucher } from "@/features/vouchers/vouchers.queries"
import type { PagedItems } from "@/lib/api/queries"

/** `earlier` are the rows that stood above it, which give its place once a change has taken it out of the list. */
type Place = { id: string; earlier: Voucher[]; isDone: boolean }

export type CurrentVoucher = {
	id: string | undefined
	/** Its row, if the list has it. */
	index: number | undefined
	previous: Voucher | undefined
	next: Voucher | undefined
	show: (voucher: Voucher | undefined) => void
	/** Shows the next voucher, once its page has come, or none after the last. */
	moveOn: () => void
}

const ROWS_LOADED_AHEAD = 20

function indexOfNext(items: Voucher[], { id, earlier }: Place): number {
	const index = items.findIndex(voucher => voucher.id === id)

	if (index >= 0) {
		return index + 1
	}

	const earlierIds = new Set(earlier.map(voucher => voucher.id))

	return items.findLastIndex(voucher => earlierIds.has(voucher.id)) + 1
}

/** The voucher that is shown beside the table, and its neighbours in a list that keeps changing under it. */
export function useCurrentVoucher({ items = [], hasMore, loadMore }: PagedItems<Voucher>): CurrentVoucher {
	const [place, setPlace] = useState<Place>()
	const nextIndex = place ? indexOfNext(items, place) : 0
	const index = place && items[nextIndex - 1]?.id === place.id ? nextIndex - 1 : undefined
	const next = items[nextIndex]
	const needsMore = place !== undefined && hasMore && items.length - nextIndex < ROWS_LOADED_AHEAD

	function show(voucher: Voucher | undefined): void {
		setPlace(voucher && { id: voucher.id, earlier: items.slice(0, items.indexOf(voucher)), isDone: false })
	}

	if (place?.isDone && (next || !hasMore)) {
		show(next)
	}

	// After every render, since each change's refresh cancels a page that is on its way.
	useEffect(() => {
		if (needsMore) {
			loadMore()
		}
	})

	const readAhead = useEffectEvent(() => place && next && prefetchVoucher(next))

	useEffect(() => void readAhead(), [place?.id, next?.id])

	return {
		id: place?.id,
		index,
		previous: items[(index ?? nextIndex) - 1],
		next,
		show,
		moveOn: () => setPlace(now => (now && now.id === place?.id ? { ...now, isDone: true } : now))
	}
}
