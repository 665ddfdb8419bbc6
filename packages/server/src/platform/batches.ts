import { setImmediate as endOfTurn } from "node:timers/promises"

/**
 * Items that arrive in one turn of the event loop, or during a flush, share the next flush. So each caller waits for a flush that began
 * after its own call. `flush` answers each item in order, or gives nothing.
 */
export function inBatches<Item, Answer = void>(flush: (items: Item[]) => Promise<Answer[] | void>): (item: Item) => Promise<Answer> {
	let previous: Promise<unknown> = Promise.resolve()
	let open: { items: Item[]; flushed: Promise<Answer[] | void> } | null = null

	return item => {
		if (!open) {
			const items: Item[] = []

			const flushed = previous
				.then(() => endOfTurn())
				.then(() => {
					open = null

					return flush(items)
				})

			open = { items, flushed }
			previous = flushed.catch(() => undefined)
		}

		const place = open.items.push(item) - 1

		return open.flushed.then(answers => answers?.[place] as Answer)
	}
}
