/**
 * Group commit. An item that finds no flush running is flushed at once. Those that arrive during a flush share the next one,
 * so each caller still waits for a flush that began after its own call.
 */
export function inBatches<Item>(flush: (items: Item[]) => Promise<unknown>): (item: Item) => Promise<void> {
	let previous: Promise<unknown> = Promise.resolve()
	let open: { items: Item[]; flushed: Promise<unknown> } | null = null

	return async item => {
		if (!open) {
			const items: Item[] = []

			const flushed = previous.then(() => {
				open = null

				return flush(items)
			})

			open = { items, flushed }
			previous = flushed.catch(() => undefined)
		}

		open.items.push(item)

		await open.flushed
	}
}
