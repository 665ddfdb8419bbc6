import { on } from "node:events"
import type { Readable } from "node:stream"

const MOST_WAITING = 8

/** A stream's pieces as they came. Its own iterator would copy those that are waiting into one, and stop the source after each. */
export async function* piecesOf(stream: Readable): AsyncGenerator<Buffer> {
	for await (const [piece] of stream.destroyed ? [] : on(stream, "data", { close: ["close"], highWaterMark: MOST_WAITING })) {
		yield piece
	}

	if (stream.errored || !stream.readableEnded) {
		throw stream.errored ?? new Error("The stream closed before its end.")
	}
}
