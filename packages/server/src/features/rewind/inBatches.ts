import { setImmediate } from "node:timers/promises"
import { chunk } from "es-toolkit"

const BATCH_SIZE = 500

/** Works through a long list a few milliseconds at a time, so that the process goes on answering other companies. */
export async function inBatches<Value, Result>(values: Value[], work: (batch: Value[]) => Result | Promise<Result>): Promise<Result[]> {
	const results: Result[] = []

	for (const batch of chunk(values, BATCH_SIZE)) {
		results.push(await work(batch))

		await setImmediate()
	}

	return results
}

export async function forEachInBatches<Value>(values: Iterable<Value>, work: (value: Value) => void): Promise<void> {
	await inBatches([...values], batch => batch.forEach(work))
}
