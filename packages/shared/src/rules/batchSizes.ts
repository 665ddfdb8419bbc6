import { MAX_BATCH_ENTRIES } from "./limits"

// Large enough that a commit costs little, and small enough that a cut connection loses little.
export const BATCH_BYTES = 16 * 2 ** 20
const BATCH_FILES = MAX_BATCH_ENTRIES / 2

/** Leaves two of a browser's six connections to a server for everything else. */
export const BATCHES_AT_ONCE = 4

/** Groups files, in order, into the batches that a client sends. A large file goes alone. */
export function splitIntoBatches<File>(files: File[], sizeOf: (file: File) => number): File[][] {
	const batches: File[][] = []
	let bytes = Infinity

	for (const file of files) {
		if (bytes + sizeOf(file) > BATCH_BYTES || batches.at(-1)?.length === BATCH_FILES) {
			batches.push([])
			bytes = 0
		}

		batches.at(-1)?.push(file)
		bytes += sizeOf(file)
	}

	return batches
}
