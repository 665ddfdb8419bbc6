import { noop } from "es-toolkit/function/noop"
import { failureOf } from "@/features/transfers/failure"
import { useConnection } from "@/lib/api/connection.store"
import { isWithdrawn } from "@/lib/api/http"
import { discardStored } from "@/lib/device/deviceFiles"
import { useSession } from "@/lib/session/session.store"
import { previewsSlotOf } from "@/lib/storage/keptPreviews"
import { abandonResumable } from "@/lib/transport/resumable"
import { progressMeter } from "./progressMeter"
import { runTransfer } from "./runTransfer"
import {
	allTransfers,
	changeTransfer,
	dropAllTransfers,
	dropTransfers,
	findTransfer,
	putTransfers,
	slotOf,
	type Transfer
} from "./transfers.store"
import { nextToRun, resumesByItself, supersededBy } from "./uploadOrder"

const MAX_RUNNING = 3

type Listener = (transfer: Transfer, error?: unknown) => void

const running = new Map<string, { stop: AbortController; ended: Promise<void> }>()
const listeners = new Set<Listener>()

/** Nothing starts while files are being deleted, or a new download could lose its file to an old one's removal. */
let pendingCleanup = Promise.resolve()

/** Called when a run ends, with its error unless it succeeded. */
export function onTransferEnd(listener: Listener): () => void {
	listeners.add(listener)

	return () => listeners.delete(listener)
}

export function whenCleanedUp(): Promise<void> {
	return pendingCleanup
}

export function mayTransfer(): boolean {
	const { session, hold } = useSession.getState()

	return session !== null && hold === null && useConnection.getState().online
}

async function run(transfer: Transfer, signal: AbortSignal): Promise<void> {
	const { id, kind, bytesTotal } = transfer
	const onProgress = progressMeter(bytesTotal, progress => {
		const current = findTransfer(id)

		// The last report may come after the bytes have ended.
		if (!signal.aborted && current?.status === "running" && !("checking" in current && current.checking)) {
			changeTransfer(id, progress)
		}
	})

	changeTransfer(id, { status: "running", failure: undefined, checking: false, bytesPerSecond: 0 })

	try {
		await pendingCleanup
		await runTransfer(transfer, { signal, onProgress })

		// An upload that the server took is done, even if it was cancelled too late.
		if (kind === "upload" || !signal.aborted) {
			changeTransfer(id, { status: "done", bytesDone: findTransfer(id)?.bytesTotal ?? 0 })
			listeners.forEach(listener => listener(transfer))
		}

		if (transfer.kind === "upload") {
			discard(slotOf(transfer))

			for (const earlier of supersededBy(transfer, allTransfers())) {
				abandonParts(earlier)
				changeTransfer(earlier.id, { status: "failed", failure: "transfers.superseded" })
				discard(slotOf(earlier))
			}
		}
	} catch (error) {
		if (signal.aborted) {
			return
		}

		changeTransfer(id, { status: "failed", failure: failureOf(error) })
		listeners.forEach(listener => listener(transfer, error))

		if (kind !== "upload" && isWithdrawn(error)) {
			changeTransfer(id, { bytesDone: 0 })
			discard(slotOf(transfer))
		}
	}
}

export function advanceQueue(): void {
	if (!mayTransfer()) {
		return
	}

	for (const transfer of nextToRun(allTransfers(), id => running.has(id), MAX_RUNNING - running.size)) {
		const stop = new AbortController()
		const ended = run(transfer, stop.signal).finally(() => {
			running.delete(transfer.id)
			advanceQueue()
		})

		running.set(transfer.id, { stop, ended })
	}
}

/** Deletes files once the runs that write them have stopped. */
export function discard(slot: string, ids: string[] = []): void {
	const runs = ids.flatMap(id => running.get(id) ?? [])

	runs.forEach(({ stop }) => stop.abort())

	pendingCleanup = Promise.all([pendingCleanup, ...runs.map(({ ended }) => ended)])
		.then(() => discardStored(slot))
		.catch(noop)
}

/** Frees the bytes that the server holds of an upload. */
function abandonParts(transfer: Transfer): void {
	if (transfer.kind === "upload" && transfer.uploadPath && transfer.status !== "done") {
		abandonResumable(transfer.uploadPath)
		changeTransfer(transfer.id, { uploadPath: undefined, bytesDone: 0 })
	}
}

export function cancelTransfer(transfer: Transfer): void {
	abandonParts(transfer)
	changeTransfer(transfer.id, { status: "cancelled", bytesDone: 0 })

	// An upload keeps its file, for a retry.
	if (transfer.kind === "upload") {
		running.get(transfer.id)?.stop.abort()
	} else {
		discard(slotOf(transfer), [transfer.id])
	}

	advanceQueue()
}

/** Adds transfers, or puts failed and cancelled ones back in the queue. */
export function enqueue(transfers: Transfer[]): void {
	putTransfers(transfers.map(transfer => ({ ...transfer, status: "queued", failure: undefined })))
	advanceQueue()
}

export function resumeQueue(): void {
	enqueue(allTransfers().filter(resumesByItself))
}

export function removeTransfers(transfers: Transfer[]): void {
	transfers.forEach(abandonParts)
	dropTransfers(transfers.map(({ id }) => id))
	transfers.forEach(transfer => discard(slotOf(transfer), [transfer.id]))
	transfers.filter(({ kind }) => kind === "download").forEach(({ id }) => discard(previewsSlotOf(id)))
	advanceQueue()
}

export function wipeQueue(): void {
	dropAllTransfers()
	discard("transfers", [...running.keys()])
}
