import { parentPort } from "node:worker_threads"
import { runTask, type CipherTask } from "./cipherTasks"
import type { CipherReply } from "./cipherThreads"
import { DamagedObjectError } from "./damage"
import { transferable } from "./memory"

parentPort?.on("message", async ({ id, task }: { id: number; task: CipherTask }) => {
	try {
		const bytes = await runTask(task)

		parentPort?.postMessage({ id, bytes } satisfies CipherReply, transferable(bytes))
	} catch (error) {
		const { code, message } = error as NodeJS.ErrnoException

		// An error loses its class and its code between threads.
		parentPort?.postMessage(
			(error instanceof DamagedObjectError ? { id, damage: error.what } : { id, code, message }) satisfies CipherReply
		)
	}
})
