import { readdirSync } from "node:fs"
import { constants, getPriority, setPriority } from "node:os"
import { attempt } from "es-toolkit"

// Calls go ahead of the threads that move a transfer's bytes. Only Linux gives a thread a priority of its own.
const HAS_THREAD_PRIORITIES = process.platform === "linux"

const THIS_THREAD = 0

function lower(thread: number, steps: number): void {
	setPriority(thread, Math.min(getPriority(thread) + steps, constants.priority.PRIORITY_LOW))
}

export function lowerThisThread(): void {
	if (HAS_THREAD_PRIORITIES) {
		lower(THIS_THREAD, 10)
	}
}

/** Node's own threads, which read and write files, come after the event loop and before the cipher threads. */
export function lowerHelperThreads(): void {
	for (const thread of HAS_THREAD_PRIORITIES ? readdirSync("/proc/self/task").map(Number) : []) {
		if (thread !== process.pid) {
			// It may have ended since it was listed.
			attempt(() => lower(thread, 5))
		}
	}
}
