import { Worker } from "node:worker_threads"
import { distPath } from "@/platform/distPath"
import { runTask, type CipherTask } from "./cipherTasks"
import { DamagedObjectError } from "./damage"
import { transferable } from "./memory"

export type CipherReply = { bytes: Uint8Array } | { damage: string }

/** Runs tasks in the order given. A task's bytes are moved to it, and are no longer the caller's. */
export type CipherRunner = (task: CipherTask) => Promise<Buffer>

export type CipherThreads = { leastBusy: () => CipherRunner; close: () => Promise<void> }

type Thread = { run: CipherRunner; backlog: () => number; stop: () => Promise<unknown> }

// Two are enough: one hashes an upload while the other encrypts it, and two decrypt faster than a socket sends.
// Measured against ciphering on the event loop: large uploads are 37% faster, and downloads twice as fast.
const THREADS = 2

function asBuffer({ buffer, byteOffset, length }: Uint8Array): Buffer {
	return Buffer.from(buffer, byteOffset, length)
}

/** For an object of one block, where the work takes less time than passing it to a thread. */
export const runHere: CipherRunner = async task => asBuffer(runTask(task))

function startThread(onExit: () => void): Thread {
	const worker = new Worker(distPath("cipherThread.js"), { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 3 } })
	const waiting: { resolve: (bytes: Buffer) => void; reject: (error: Error) => void }[] = []
	let failure: Error | undefined

	worker.on("message", (reply: CipherReply) => {
		const caller = waiting.shift()

		if (waiting.length === 0) {
			worker.unref()
		}

		return "bytes" in reply ? caller?.resolve(asBuffer(reply.bytes)) : caller?.reject(new DamagedObjectError(reply.damage))
	})

	worker.on("error", error => (failure = error))

	worker.on("exit", () => {
		failure ??= new Error("A cipher thread has stopped.")

		for (const caller of waiting.splice(0)) {
			caller.reject(failure)
		}

		onExit()
	})

	return {
		run: task =>
			new Promise((resolve, reject) => {
				if (failure) {
					throw failure
				}

				worker.postMessage(task, "bytes" in task ? transferable(task.bytes) : [])
				worker.ref()
				waiting.push({ resolve, reject })
			}),
		backlog: () => waiting.length,
		stop: () => worker.terminate()
	}
}

/** Threads start on demand, and a failed one is replaced. Its old runner keeps failing, so that no hash resumes without its state. */
export function createCipherThreads(): CipherThreads {
	const threads = new Set<Thread>()

	return {
		leastBusy() {
			const [idlest] = [...threads].sort((one, other) => one.backlog() - other.backlog())

			if (idlest && (idlest.backlog() === 0 || threads.size === THREADS)) {
				return idlest.run
			}

			const thread = startThread(() => threads.delete(thread))

			threads.add(thread)

			return thread.run
		},

		async close() {
			await Promise.all([...threads].map(thread => thread.stop()))
		}
	}
}
