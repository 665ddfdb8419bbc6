import { BATCH_BYTES, BATCHES_AT_ONCE, splitIntoBatches } from "@bcs/shared/rules/batchSizes"
import { MAX_BATCH_ENTRIES } from "@bcs/shared/rules/limits"
import { chunk } from "es-toolkit/array/chunk"
import { partition } from "es-toolkit/array/partition"
import { throttle } from "es-toolkit/function/throttle"
import { sum } from "es-toolkit/math/sum"
import { sumBy } from "es-toolkit/math/sumBy"
import { limitAsync } from "es-toolkit/promise/limitAsync"
import type { Control } from "@/features/transfers/retry"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import { TransferError } from "@/lib/transport/transferError"
import type { Differences } from "./findDifferences"
import { sizeOf, uploadBatch } from "./moveIn.queries"
import { changeMove, type ClashAnswer, type Move } from "./moves.store"
import { sendLargeFile } from "./sendLargeFile"
import { refused, type Result, type Settle, unreadable } from "./tally"

const SHOWN_EVERY_MS = 200

// Shared by all moves.
const inTurn = limitAsync((work: () => Promise<void>) => work(), BATCHES_AT_ONCE)

/** A file that cannot be read spoils its batch, which is then halved until that file is alone. */
async function sendBatch(folderId: string, entries: PickedEntry[], answer: ClashAnswer, control: Control): Promise<Result[]> {
	try {
		const items = await uploadBatch(folderId, entries, answer, control)

		return entries.map((entry, index) => {
			const item = items[index]

			return !item || item.outcome === "failed" ? refused(entry, item ?? {}) : { entry, outcome: item.outcome }
		})
	} catch (error) {
		if (!(error instanceof TransferError && error.problem === "sourceGone")) {
			throw error
		}
	}

	if (entries.length === 1) {
		return entries.map(unreadable)
	}

	const [first = [], second = []] = chunk(entries, Math.ceil(entries.length / 2))

	return [...(await sendBatch(folderId, first, answer, control)), ...(await sendBatch(folderId, second, answer, control))]
}

/** Sends the folders first, so that batches of files do not wait for each other to make them. A batch that fails as a whole stops the rest. */
export async function sendEntries(
	{ id, folderId, stop }: Move,
	differences: Differences,
	answer: ClashAnswer,
	settle: Settle
): Promise<void> {
	const clashes = new Set(answer.onClash === "skip" ? [] : differences.clashes)
	const [files, folders] = partition([...differences.missing, ...clashes], entry => entry.kind === "file")
	const totals = { filesTotal: files.length, bytesTotal: sumBy(files, sizeOf) }
	const batches = splitIntoBatches(files, sizeOf)
	const bytesSent = batches.map(() => 0)
	const errors: unknown[] = []
	let filesDone = 0

	const showProgress = throttle(
		() => changeMove(id, () => ({ progress: { ...totals, filesDone, bytesDone: sum(bytesSent) } })),
		SHOWN_EVERY_MS
	)

	async function sendFiles(batch: PickedEntry[], index: number): Promise<void> {
		const size = sumBy(batch, sizeOf)

		function onProgress(bytes: number): void {
			bytesSent[index] = Math.min(bytes, size)
			showProgress()
		}

		const control = { signal: stop.signal, onProgress }
		const [first] = batch

		if (first?.kind === "file" && size > BATCH_BYTES && (answer.onClash === "version" || !clashes.has(first))) {
			settle([await sendLargeFile(first, { topId: folderId, answer, isClash: clashes.has(first) }, control)])
		} else {
			settle(await sendBatch(folderId, batch, answer, control))
		}

		filesDone += batch.length
		onProgress(size)
	}

	changeMove(id, () => ({ phase: "sending" }))
	showProgress()

	for (const batch of chunk(folders, MAX_BATCH_ENTRIES)) {
		settle(await sendBatch(folderId, batch, answer, { signal: stop.signal }))
	}

	await Promise.all(
		batches.map((batch, index) =>
			inTurn(async () => {
				if (errors.length === 0) {
					await sendFiles(batch, index).catch((error: unknown) => errors.push(error))
				}
			})
		)
	)

	showProgress.cancel()

	if (errors.length > 0) {
		throw errors[0]
	}
}
