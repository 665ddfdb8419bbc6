import { useConnection } from "@/lib/api/connection.store"
import { onNewMark } from "@/lib/storage/markedReplies"
import { discard, removeTransfers } from "./queue/queue"
import { allTransfers, TEMPORARY_SLOTS, type Transfer } from "./queue/transfers.store"
import { openDownload } from "./transfers"

// The app that is handed a file may read it only after the sheet has closed.
const HAND_OVER_MS = 60_000

function removeFinished(isMeant: (transfer: Transfer) => unknown): void {
	removeTransfers(allTransfers().filter(transfer => transfer.kind !== "upload" && transfer.status === "done" && isMeant(transfer)))
}

export async function handOverAndRemove({ order, id }: Transfer): Promise<void> {
	await openDownload(id)

	setTimeout(() => removeFinished(transfer => transfer.order === order), HAND_OVER_MS)
}

/** Keeps downloads from folders for company networks only off the device, until the returned function is called. */
export function watchMarkedCopies(): () => void {
	const stops = [
		onNewMark(() => removeFinished(() => true)),
		useConnection.subscribe(({ online }) => !online && removeFinished(transfer => transfer.temporary))
	]

	// They have no record, so any that is there was left when the app stopped.
	discard(TEMPORARY_SLOTS)

	return () => stops.forEach(stop => stop())
}
