import { parentPort } from "node:worker_threads"
import { runTask, type CipherTask } from "./cipherTasks"
import type { CipherReply } from "./cipherThreads"
import { DamagedObjectError } from "./damage"
import { transferable } from "./memory"

parentPort?.on("message", (task: CipherTask) => {
	try {
		const bytes = runTask(task)

		parentPort?.postMessage({ bytes } satisfies CipherReply, transferable(bytes))
	} catch (error) {
		if (!(error instanceof DamagedObjectError)) {
			throw error
		}

		parentPort?.postMessage({ damage: error.what } satisfies CipherReply)
	}
})
