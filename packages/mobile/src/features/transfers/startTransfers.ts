import { throttle } from "es-toolkit/function/throttle"
import { Platform } from "react-native"
import { useConnection } from "@/lib/api/connection.store"
import { onArrival } from "@/lib/api/onArrival"
import { refreshQueries } from "@/lib/api/queryClient"
import { discardCaptures, discardPicked } from "@/lib/device/deviceFiles"
import { onSessionEnd, useSession } from "@/lib/session/session.store"
import { watchRights } from "@/lib/storage/watchRights"
import { showError } from "@/ui/overlay/dialogs"
import { heldDownloads, keepDownloadsReadable } from "./keptDownloads"
import { handOverAndRemove, watchMarkedCopies } from "./markedCopies"
import { flushOutbox, retryLockedScans } from "./outbox/flushOutbox"
import { finishInterruptedCapture } from "./outbox/interruptedCapture"
import { noteMember } from "./outbox/outbox"
import { mayTransfer, onTransferEnd, resumeQueue, wipeQueue } from "./queue/queue"
import { findTransfer, type Transfer } from "./queue/transfers.store"
import { needsReason, retryTransfer } from "./retryTransfer"
import { openDownload } from "./transfers"

const refreshSoon = throttle(refreshQueries, 1000)

function carryOn(): void {
	if (mayTransfer()) {
		resumeQueue()
		keepDownloadsReadable()
		void flushOutbox()
	}
}

function followUp({ id, kind }: Transfer, error?: unknown): void {
	const transfer = findTransfer(id)

	if (transfer && needsReason(transfer)) {
		return retryTransfer(transfer)
	}

	if (error) {
		return
	}

	if (kind === "upload") {
		return refreshSoon()
	}

	if (transfer?.temporary) {
		return void handOverAndRemove(transfer)
	}

	keepDownloadsReadable()

	// In a browser, a finished download is saved to the Downloads folder at once.
	if (kind === "export" || Platform.OS === "web") {
		void openDownload(id)
	}
}

function wipe(): void {
	wipeQueue()
	discardPicked()
}

function followSession(now: { session: unknown }, before: { session: unknown }): void {
	// A picker that was open when the last session ended has queued that member's files since the wipe.
	if (now.session && !before.session) {
		wipe()
	}

	noteMember()
	carryOn()
}

/** Runs the queue and the outbox whenever they can, until the returned function is called. */
export function startTransfers(): () => void {
	const { session, hold } = useSession.getState()
	const stops = [
		useConnection.subscribe(carryOn),
		useSession.subscribe(followSession),
		onSessionEnd(wipe),
		onTransferEnd(followUp),
		watchMarkedCopies(),
		onArrival(retryLockedScans),
		watchRights(heldDownloads)
	]

	// The app may have been closed in the middle of a wipe.
	if (!session || hold?.code === "device_not_approved") {
		wipe()
	}

	noteMember()
	discardCaptures()
	finishInterruptedCapture().catch(showError)
	carryOn()

	return () => stops.forEach(stop => stop())
}
