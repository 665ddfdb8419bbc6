import { delay } from "es-toolkit/promise/delay"
import { fetchMe } from "@/features/transfers/transfers.queries"
import { UnreachableError } from "@/lib/api/http"
import { TransferError } from "@/lib/transport/transferError"
import { transport } from "@/lib/transport/transport"
import { type Sending, sizeOfForm, type Watch } from "@/lib/transport/transportTypes"

export type Control = { signal?: AbortSignal; onProgress?: (bytesDone: number) => void }

const IDLE_TIMEOUT_SECONDS = 20
const MAX_STALLED_ATTEMPTS = 3
const PROBE_TIMEOUT_MS = 5000
/** How fast a slow phone copies a form to disk, which it does before the first byte leaves. */
const COPIED_BYTES_PER_SECOND = 20e6

/** A refusal in the middle of an upload arrives as a broken connection. This throws it, so that it is not taken for being offline. */
async function serverAnswers(): Promise<boolean> {
	try {
		await fetchMe({ timeout: PROBE_TIMEOUT_MS })

		return true
	} catch (error) {
		return error instanceof UnreachableError ? false : Promise.reject(error)
	}
}

/** Repeats an attempt whose connection broke, and gives up after 20 s without a byte. */
export async function withRetries<Result>(
	attempt: (watch: Watch) => Promise<Result>,
	{ signal, onProgress }: Control,
	extraSeconds = 0
): Promise<Result> {
	const stop = new AbortController()
	const abort = (): void => stop.abort()
	let idleSeconds = -extraSeconds
	let furthest = 0
	let stalled = 0

	// Counts timer ticks rather than clock time, so that time spent suspended in the background does not cause a timeout.
	const ticker = setInterval(() => ++idleSeconds >= IDLE_TIMEOUT_SECONDS && abort(), 1000)

	const watch: Watch = {
		signal: stop.signal,
		isPaused: () => !signal?.aborted,
		onProgress(bytesDone) {
			idleSeconds = 0
			furthest = Math.max(furthest, bytesDone)
			onProgress?.(bytesDone)
		}
	}

	signal?.addEventListener("abort", abort)

	try {
		while (!stop.signal.aborted && !signal?.aborted && stalled < MAX_STALLED_ATTEMPTS) {
			const before = furthest

			try {
				return await attempt(watch)
			} catch (error) {
				if (stop.signal.aborted) {
					break
				}

				if (!(error instanceof UnreachableError)) {
					throw error
				}
			}

			stalled += (await serverAnswers()) && furthest === before ? 1 : 0

			await delay(1000)
		}
	} finally {
		clearInterval(ticker)
		signal?.removeEventListener("abort", abort)
	}

	throw signal?.aborted || (await serverAnswers()) ? new TransferError("interrupted") : new UnreachableError()
}

/** Every attempt carries the same key, so the server keeps one however many reach it. */
export function sendOnce<Reply>(sending: Sending, control: Control): Promise<Reply> {
	return withRetries(watch => transport.send<Reply>(sending, watch), control, sizeOfForm(sending) / COPIED_BYTES_PER_SECOND)
}
