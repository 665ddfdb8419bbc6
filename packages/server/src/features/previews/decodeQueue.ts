import { ApiError } from "@bcs/shared/errors"
import { Semaphore } from "es-toolkit"
import { PREVIEW_PROCESSES } from "@/platform/decoder/decoder"

export const MAX_WAITING_PREVIEWS = 100

const loaded = new Semaphore(PREVIEW_PROCESSES)
const queues = new Map<string, { turn: Semaphore; waiting: number }>()

async function holding<Result>(semaphore: Semaphore, work: () => Promise<Result>): Promise<Result> {
	await semaphore.acquire()

	return work().finally(() => semaphore.release())
}

/**
 * A file is loaded into memory only when a decoder is free for it. Each member's queue submits one file at a time,
 * so a member who opens a folder of a thousand photographs keeps nobody else waiting.
 */
export async function queueDecoding<Result>(queueName: string, work: () => Promise<Result>): Promise<Result> {
	const queue = queues.get(queueName) ?? { turn: new Semaphore(1), waiting: 0 }

	if (queue.waiting >= MAX_WAITING_PREVIEWS) {
		throw new ApiError("rate_limited")
	}

	queue.waiting++
	queues.set(queueName, queue)

	try {
		return await holding(queue.turn, () => holding(loaded, work))
	} finally {
		if (--queue.waiting === 0) {
			queues.delete(queueName)
		}
	}
}
