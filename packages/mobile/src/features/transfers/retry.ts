import { delay } from "es-toolkit/promise/delay"
import { AppState, Platform } from "react-native"
import { fetchMe } from "@/features/transfers/transfers.queries"
import { busyForMs, UnreachableError } from "@/lib/api/http"
import { TransferError } from "@/lib/transport/transferError"
import { transport } from "@/lib/transport/transport"
import { type Sending, sizeOfForm, type Watch } from "@/lib/transport/transportTypes"

export type Control = { signal?: AbortSignal; onProgress?: (bytesDone: number) => void }

const IDLE_TIMEOUT_SECONDS = 20
const MAX_STALLED_ATTEMPTS = 3
const PROBE_TIMEOUT_MS = 5000
/** An upload's last report leaves out its form's fields, so progress may fall by this much without a restart. */
const FORM_BYTES = 64 * 1024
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

/** A phone reports no progress while the app is out of sight, although iOS goes on transferring. */
function isWatching(): boolean {
	return Platform.OS === "web" || (AppState.currentState !== "background" && AppState.currentState !== "inactive")
}

/** Repeats an attempt whose connection broke, and gives up after 20 s without a byte. */
export async function withRetries<Result>(
	attempt: (watch: Watch) => Promise<Result>,
	{ signal, onProgress }: Control,
	extraSeconds = 0
): Promise<Result> {
	let stop = new AbortController()
	let isOver = signal?.aborted ?? false
	let idleSeconds = -extraSeconds
	let furthest = 0
	let stalled = 0

	function end(): void {
		isOver = true
		stop.abort()
	}

	function newWatch(): Watch {
		const own = (stop = new AbortController())
		let latest = 0

		return {
			signal: own.signal,
			isPaused: () => !signal?.aborted,
			onProgress(bytesDone, quietSeconds = 0) {
				// After a break iOS sends the request again from its start, for days and without a word. The next attempt does better.
				if (bytesDone < latest - FORM_BYTES) {
					return own.abort()
				}

				latest = bytesDone
				idleSeconds = -quietSeconds
				furthest = Math.max(furthest, bytesDone)
				onProgress?.(bytesDone)
			}
		}
	}

	// Counts timer ticks rather than clock time, so that time spent suspended does not cause a timeout.
	const ticker = setInterval(() => isWatching() && ++idleSeconds >= IDLE_TIMEOUT_SECONDS && end(), 1000)

	signal?.addEventListener("abort", end)

	try {
		while (!isOver && stalled < MAX_STALLED_ATTEMPTS) {
			const before = furthest

			try {
				return await attempt(newWatch())
			} catch (error) {
				if (isOver) {
					break
				}

				const waitMs = busyForMs(error)

				// The server answered, so waiting for a turn is neither silence nor a stall.
				if (waitMs) {
					idleSeconds = -extraSeconds

					await delay(waitMs)
					continue
				}

				if (!stop.signal.aborted && !(error instanceof UnreachableError)) {
					throw error
				}
			}

			stalled += (await serverAnswers()) && furthest === before ? 1 : 0

			await delay(1000)
		}
	} finally {
		clearInterval(ticker)
		signal?.removeEventListener("abort", end)
	}

	throw signal?.aborted || (await serverAnswers()) ? new TransferError("interrupted") : new UnreachableError()
}

/** Every attempt carries the same key, so the server keeps one however many reach it. */
export function sendOnce<Reply>(sending: Sending, control: Control): Promise<Reply> {
	return withRetries(watch => transport.send<Reply>(sending, watch), control, sizeOfForm(sending) / COPIED_BYTES_PER_SECOND)
}
