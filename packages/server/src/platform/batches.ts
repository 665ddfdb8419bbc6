import { setImmediate as endOfTurn } from "node:timers/promises"

/** Flushes that share a lane run one at a time, in the order in which they were first asked for. */
export type Lane = { last: Promise<unknown> }

export function newLane(): Lane {
	return { last: Promise.resolve() }
}

/**
 * Items that arrive in one turn of the event loop, or while the lane is busy, share the next flush. So each caller waits for a flush
 * that began after its own call. `flush` answers each item in order, or gives nothing.
 */
export function inBatches<Item, Answer = void>(
	flush: (items: Item[]) => Promise<Answer[] | void>,
	lane: Lane = newLane()
): (item: Item) => Promise<Answer> {
	let open: { items: Item[]; flushed: Promise<Answer[] | void> } | null = null

	return item => {
		if (!open) {
			const items: Item[] = []

			const flushed = lane.last
				.then(() => endOfTurn())
				.then(() => {
					open = null

					return flush(items)
				})

			open = { items, flushed }
			lane.last = flushed.catch(() => undefined)
		}

		const place = open.items.push(item) - 1

		return open.flushed.then(answers => answers?.[place] as Answer)
	}
}
