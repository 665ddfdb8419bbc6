import { availableParallelism } from "node:os"
import { clamp } from "es-toolkit"
import { distPath } from "@/platform/distPath"
import type { PreviewOperations } from "@/platform/previews/previewer.entry"
import { PREVIEW_TIMEOUT_MS, RECOGNITION_TIMEOUT_MS } from "./limits"
import { createProcessPool } from "./processPool"
import type { RecognitionOperations } from "./results"

/** Everything that parses a user's file, run in child processes. Each method throws `UnreadableError` for a file that it cannot read. */
export type Decoder = PreviewOperations & RecognitionOperations & { close: () => Promise<void> }

export const PREVIEW_PROCESSES = 2
export const RECOGNITION_PROCESSES = clamp(Math.floor(availableParallelism() / 2), 1, 4)

/** Starts nothing until it is used. Previews have their own process pool, so that a backlog of scans does not delay them. */
export function createDecoder(): Decoder {
	const previews = createProcessPool<PreviewOperations>({
		script: distPath("previewer.js"),
		processes: PREVIEW_PROCESSES,
		niceness: 5,
		timeoutMs: PREVIEW_TIMEOUT_MS
	})

	const recognition = createProcessPool<RecognitionOperations>({
		script: distPath("recogniser.js"),
		processes: RECOGNITION_PROCESSES,
		niceness: 10,
		timeoutMs: RECOGNITION_TIMEOUT_MS
	})

	return {
		renderPage: previews.operation("renderPage"),
		extractText: previews.operation("extractText"),
		joinPages: previews.operation("joinPages"),
		readVoucher: recognition.operation("readVoucher"),
		readCard: recognition.operation("readCard"),
		inspectScan: recognition.operation("inspectScan"),
		async close() {
			await Promise.all([previews.close(), recognition.close()])
		}
	}
}
