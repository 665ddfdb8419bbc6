import { Worker } from "node:worker_threads"
import { distPath } from "@/platform/distPath"
import { runTask, type CipherTask } from "./cipherTasks"
import { DamagedObjectError } from "./damage"
import { transferable } from "./memory"

export type CipherReply = { id: number } & ({ bytes: Uint8Array } | { damage: string } | { code?: string; message: string })

/** Starts tasks in the order given. A task's bytes are moved to it, and are no longer the caller's. */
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
export const runHere: CipherRunner = async task => asBuffer(await runTask(task))

function startThread(onExit: () => void): Thread {
	const worker = new Worker(distPath("cipherThread.js"), { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 3 } })
	const waiting = new Map<number, { resolve: (bytes: Buffer) => void; reject: (error: Error) => void }>()
	let lastId = 0
	let failure: Error | undefined

	worker.on("message", (reply: CipherReply) => {
		const caller = waiting.get(reply.id)

		waiting.delete(reply.id)

		if (waiting.size === 0) {
			worker.unref()
		}

		if ("bytes" in reply) {
			return caller?.resolve(asBuffer(reply.bytes))
		}

		caller?.reject(
			"damage" in reply ? new DamagedObjectError(reply.damage) : Object.assign(new Error(reply.message), { code: reply.code })
		)
	})

	worker.on("error", error => (failure = error))

	worker.on("exit", () => {
		failure ??= new Error("A cipher thread has stopped.")

		for (const caller of waiting.values()) {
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

				worker.postMessage({ id: ++lastId, task }, "bytes" in task ? transferable(task.bytes) : [])
				worker.ref()
				waiting.set(lastId, { resolve, reject })
			}),
		backlog: () => waiting.size,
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
