import { errorFromReply, UnreachableError } from "@/lib/api/http"
import type { FileJob, FileNews, FileOutcome } from "@/lib/device/fileWorker"
import { TransferError } from "@/lib/transport/transferError"

/** Ends only when the worker has closed the file, also after an abort, so that the file can then be deleted. */
export async function runFileJob(
	job: FileJob,
	signal: AbortSignal,
	onProgress?: (bytesDone: number) => void
): Promise<{ sha256?: string }> {
	const worker = new Worker(new URL("./fileWorker", window.location.href))
	const stop = (): void => worker.postMessage("stop")

	const result = await new Promise<FileOutcome>(resolve => {
		worker.onmessage = ({ data }: MessageEvent<FileNews>) =>
			data.outcome === "progress" ? onProgress?.(data.bytesDone) : resolve(data)
		worker.onerror = () => resolve({ outcome: "unreachable" })
		worker.postMessage(job)
		signal.addEventListener("abort", stop)

		if (signal.aborted) {
			stop()
		}
	})

	signal.removeEventListener("abort", stop)
	worker.terminate()

	switch (result.outcome) {
		case "done":
			return result
		case "refused":
			throw errorFromReply(result.status, result.body, job.job === "download" && job.authorization)
		case "unreachable":
			throw new UnreachableError()
		default:
			throw new TransferError(result.outcome)
	}
}
