import { previewKindOf } from "@bcs/shared/api/previews"
import { UnreachableError } from "@/lib/api/http"
import { previewParts } from "@/lib/api/previews"
import { keepPreview, keptPreview } from "@/lib/storage/keptPreviews"
import type { Holder } from "@/lib/storage/watchRights"
import { mayTransfer, removeTransfers } from "./queue/queue"
import { allTransfers, findTransfer, type Transfer } from "./queue/transfers.store"

/** The server draws each page. Later ones are read offline in another app. */
const KEPT_PAGES = 50
const COMPLETE = "complete"

/** By `order`, which a version downloaded again does not share with its earlier download. */
const dealtWith = new Set<number>()
let lastRound = Promise.resolve()

function downloads(): Transfer[] {
	return allTransfers().filter(({ kind }) => kind === "download")
}

/** A download goes when the rights to its file do. */
export const heldDownloads: Holder = {
	ids: () => downloads().map(({ id }) => id),
	drop: withdrawn => removeTransfers(downloads().filter(({ id }) => withdrawn.has(id)))
}

async function keepPreviewOf({ id, mime }: Transfer): Promise<void> {
	const isStillHere = (): boolean => findTransfer(id)?.status === "done"

	if (!isStillHere() || (await keptPreview(id, COMPLETE))) {
		return
	}

	for await (const [part, preview] of previewParts(id, mime, KEPT_PAGES)) {
		if (!isStillHere()) {
			return
		}

		await keepPreview(id, part, preview)
	}

	if (isStillHere()) {
		await keepPreview(id, COMPLETE, true)
	}
}

/** The app cannot draw a PDF or a workbook itself. So that a download can be read offline, its preview is fetched and kept with it. */
export function keepDownloadsReadable(): void {
	lastRound = lastRound.then(async () => {
		for (const download of downloads().filter(
			({ status, mime, temporary }) => status === "done" && !temporary && previewKindOf(mime)
		)) {
			if (mayTransfer() && !dealtWith.has(download.order)) {
				dealtWith.add(download.order)

				// A file that has no preview still opens in another app.
				await keepPreviewOf(download).catch(error => error instanceof UnreachableError && dealtWith.delete(download.order))
			}
		}
	})
}
