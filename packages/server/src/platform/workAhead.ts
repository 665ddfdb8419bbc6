/** Maps in order, with up to `depth` items in work at once. */
export async function* mapAhead<Item, Result>(
	source: AsyncIterable<Item> | Iterable<Item>,
	depth: number,
	work: (item: Item) => Promise<Result>
): AsyncGenerator<Result> {
	const running: Promise<Result>[] = []

	for await (const item of source) {
		running.push(awaitedLater(work(item)))

		if (running.length === depth) {
			yield running.shift() as Promise<Result>
		}
	}

	yield* running
}

/** Keeps a failure from ending the process in the time before the promise is awaited. */
export function awaitedLater<Result>(promise: Promise<Result>): Promise<Result> {
	promise.catch(() => undefined)

	return promise
}
