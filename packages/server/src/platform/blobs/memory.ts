import { isMainThread, MessageChannel } from "node:worker_threads"

const { port1: nowhere } = new MessageChannel()

nowhere.close()

/** The transfer list that moves these bytes to another thread. It is empty, and they are copied, if they share their memory with others. */
export function transferable(bytes: Uint8Array): ArrayBuffer[] {
	return bytes.byteOffset === 0 && bytes.buffer.byteLength > Buffer.poolSize ? [bytes.buffer as ArrayBuffer] : []
}

/**
 * Frees a buffer that a cipher thread has finished with, by sending it to a closed port. The collector would let 30 MB
 * pile up in each thread first, and new memory costs page faults that reused memory does not.
 */
export function release(bytes: Uint8Array): void {
	if (!isMainThread) {
		nowhere.postMessage(null, transferable(bytes))
	}
}
