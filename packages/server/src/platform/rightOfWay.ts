// A call is a few short steps, and each would wait behind the megabytes that transfers move in one turn of the event loop.
const LONGEST_WAIT_MS = 10
const TRANSFERS_SHARE_MS = 5

// A call that is older than this is waiting for something else.
const YOUNG_MS = 50

const calls = new Set<{ beganAt: number }>()

let transfersGoUntil = 0
let waiting: { over: Promise<void>; end: () => void } | undefined

function hasYoungCall(now: number): boolean {
	for (const call of calls) {
		if (now - call.beganAt <= YOUNG_MS) {
			return true
		}

		calls.delete(call)
	}

	return false
}

/** Holds this process's transfers back until the function that it returns is called. */
export function beginCall(): () => void {
	const call = { beganAt: performance.now() }

	calls.add(call)

	return () => {
		calls.delete(call)

		if (!hasYoungCall(performance.now())) {
			waiting?.end()
		}
	}
}

function startWaiting(): NonNullable<typeof waiting> {
	let resolve: () => void

	const over = new Promise<void>(given => (resolve = given))

	function end(): void {
		clearTimeout(timer)
		waiting = undefined
		resolve()
	}

	const timer = setTimeout(() => {
		transfersGoUntil = performance.now() + TRANSFERS_SHARE_MS
		end()
	}, LONGEST_WAIT_MS)

	return { over, end }
}

/** A transfer awaits this between its pieces. However many calls come, transfers keep a third of the time. */
export function giveWay(): Promise<void> | undefined {
	const now = performance.now()

	if (now < transfersGoUntil || !hasYoungCall(now)) {
		return undefined
	}

	waiting ??= startWaiting()

	return waiting.over
}

/** A small upload, which comes in one piece, never waits. */
export async function* givingWay<Piece>(source: AsyncIterable<Piece>): AsyncGenerator<Piece> {
	let isFirst = true

	for await (const piece of source) {
		await (isFirst ? undefined : giveWay())

		isFirst = false

		yield piece
	}
}
