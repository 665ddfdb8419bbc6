import { setImmediate as endOfTurn } from "node:timers/promises"
import { noop } from "es-toolkit"

/** Runs what it is given one at a time, in order. */
export type Lane = <Result>(work: () => Promise<Result>) => Promise<Result>

// Work that takes longer is overtaken. A connection that has died in silence would otherwise hold every request until TCP gives up.
const LONGEST_TURN_MS = 1000

export function newLane(): Lane {
	let free: Promise<void> = Promise.resolve()

	return async work => {
		const turn = free
		let leave = noop

		free = new Promise(resolve => (leave = resolve))

		await turn

		const timer = setTimeout(leave, LONGEST_TURN_MS)

		try {
			return await work()
		} finally {
			clearTimeout(timer)
			leave()
		}
	}
}

/**
 * Items that arrive in one turn of the event loop, or while the lane is busy, share the next flush. So each caller waits for a flush
 * that began after its own call. `flush` answers each item in order, or gives nothing.
 */
export function inBatches<Item, Answer = void>(
	flush: (items: Item[]) => Promise<Answer[]> | Promise<void>,
	lane: Lane = newLane()
): (item: Item) => Promise<Answer> {
	let open: { items: Item[]; flushed: Promise<Answer[]> } | null = null

	return item => {
		if (!open) {
			const items: Item[] = []

			const flushed = lane(async () => {
				await endOfTurn()

				open = null

				return (await flush(items)) ?? []
			})

			open = { items, flushed }
		}

		const place = open.items.push(item) - 1

		return open.flushed.then(answers => answers[place] as Answer)
	}
}
