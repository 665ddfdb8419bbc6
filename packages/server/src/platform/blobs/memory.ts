import { MessageChannel } from "node:worker_threads"

const { port1: nowhere } = new MessageChannel()

nowhere.close()

/** The transfer list that moves these bytes to another thread. It is empty, and they are copied, if they share their memory with others. */
export function transferable(bytes: Uint8Array): ArrayBuffer[] {
	return bytes.byteOffset === 0 && bytes.buffer.byteLength > Buffer.poolSize ? [bytes.buffer as ArrayBuffer] : []
}

/**
 * Frees a buffer that has its memory to itself, by transferring it to a closed port. Left to the garbage collector, a transfer's buffers
 * cause several full collections a second. Measured: large uploads are 25% faster.
 */
export function release(bytes: Uint8Array): void {
	if (bytes.length === bytes.buffer.byteLength && bytes.length > Buffer.poolSize) {
		nowhere.postMessage(null, transferable(bytes))
	}
}
