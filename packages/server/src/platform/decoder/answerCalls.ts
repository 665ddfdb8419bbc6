import { Worker } from "node:worker_threads"
import { distPath } from "@/platform/distPath"
import type { Call, Operations, Reply } from "./protocol"
import { UnreadableError } from "./unreadable"

async function answer(operations: Operations, { name, args }: Call): Promise<Reply> {
	try {
		return { value: await operations[name]?.(...(args as never[])) }
	} catch (error) {
		// Each library has errors of its own for a file that it cannot parse.
		return { reason: error instanceof UnreadableError ? error.reason : "damaged", message: String(error) }
	}
}

/** Runs in a child process of a pool, and answers the parent's calls. */
export function answerCalls(operations: Operations): void {
	new Worker(distPath("decoderWatchdog.js"), { workerData: process.ppid }).unref()

	// A terminal or systemd signals the whole group. The server decides when this process ends, so that a call under way can finish.
	process.on("SIGINT", () => undefined)
	process.on("SIGTERM", () => undefined)

	process.on("disconnect", () => process.kill(process.pid, "SIGKILL"))
	process.on("message", async (call: Call) => process.send?.(await answer(operations, call)))
	process.send?.("ready")
}
