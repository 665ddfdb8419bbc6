import { SEALED_BLOCK_BYTES } from "./format"

const MOST_SPARE = 24

const spare: ArrayBuffer[] = []

/**
 * Memory for one block, not cleared. A transfer uses the same few again and again: new memory costs a page fault for each 4 KB, and
 * has the collector go through the whole heap several times a second.
 */
export function takeBlock(): Buffer {
	const memory = spare.pop()

	return memory ? Buffer.from(memory) : Buffer.allocUnsafeSlow(SEALED_BLOCK_BYTES)
}

/** Returns these bytes' block to the pool, if they have one. Every view of it is detached, so none can show another file's bytes. */
export function returnBlock({ buffer }: Uint8Array): void {
	if (buffer.byteLength === SEALED_BLOCK_BYTES && spare.length < MOST_SPARE) {
		spare.push(structuredClone(buffer as ArrayBuffer, { transfer: [buffer as ArrayBuffer] }))
	}
}
