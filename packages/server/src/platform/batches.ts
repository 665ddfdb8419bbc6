import { setImmediate as endOfTurn } from "node:timers/promises"

// A flush that takes longer stops holding up the next. A silently dead connection would otherwise block every request until TCP gives up.
const LONGEST_WAIT_MS = 1000

function settledOrOverdue(flush: Promise<unknown>): Promise<void> {
	return new Promise(resolve => {
		const timer = setTimeout(done, LONGEST_WAIT_MS)

		function done(): void {
			clearTimeout(timer)
			resolve()
		}

		flush.then(done, done)
	})
}

/**
 * Items that arrive in one turn of the event loop, or during a flush, share the next flush. So each caller waits for a flush that began
 * after its own call. `flush` answers each item in order, or gives nothing.
 */
export function inBatches<Item, Answer = void>(
	flush: (items: Item[]) => Promise<Answer[]> | Promise<void>
): (item: Item) => Promise<Answer> {
	let open: { items: Item[]; flushed: Promise<Answer[]> } | null = null
	let previous = Promise.resolve()

	async function flushNext(items: Item[]): Promise<Answer[]> {
		await previous
		await endOfTurn()

		open = null

		const flushing = flush(items)

		previous = settledOrOverdue(flushing)

		return (await flushing) ?? []
	}

	return item => {
		if (!open) {
			const items: Item[] = []

			open = { items, flushed: flushNext(items) }
		}

		const place = open.items.push(item) - 1

		return open.flushed.then(answers => answers[place] as Answer)
	}
}
