import { ApiError } from "@bcs/shared/errors"
import { allows } from "@bcs/shared/rules/rights"
import { compact } from "es-toolkit/array/compact"
import { noop } from "es-toolkit/function/noop"
import { failureOf } from "@/features/transfers/failure"
import { progressMeter } from "@/features/transfers/queue/progressMeter"
import { mayTransfer } from "@/features/transfers/queue/queue"
import { type Control, sendOnce } from "@/features/transfers/retry"
import { fetchFolder, fetchMe, scanUploadUrl, voucherUploadUrl } from "@/features/transfers/transfers.queries"
import { isApiError, isLocked, isWithdrawn } from "@/lib/api/http"
import { refreshQueries } from "@/lib/api/queryClient"
import { discardStored, storedFile } from "@/lib/device/deviceFiles"
import { someNames } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { TransferError } from "@/lib/transport/transferError"
import { endsAccess, inform } from "@/ui/overlay/dialogs"
import { dropScan, reloadScans, setScanFailure, slotOfPage, useOutbox, type WaitingScan } from "./outbox.store"

const RETRY_AFTER_MS = 30_000

let flushing = false
let askedAgain = false
let retryTimer: ReturnType<typeof setTimeout> | undefined

/** Asked beforehand, as the refusal of a large upload may arrive as a broken connection. Without a folder, a scan goes to the member's own. */
async function usableFolder(folderId: string | undefined, { signal }: Control): Promise<string | undefined> {
	try {
		const folder = folderId ? await fetchFolder(folderId, { signal }) : undefined

		// The scan waits for a company network. In the member's own folder it would open from anywhere.
		if (folder?.locked) {
			throw new ApiError("company_network_required")
		}

		return folder && allows(folder.level, "edit") ? folderId : undefined
	} catch (error) {
		return isWithdrawn(error) && !isLocked(error) ? undefined : Promise.reject(error)
	}
}

async function ownFolder({ signal }: Control): Promise<string> {
	return (await fetchMe({ signal })).voucherFolderId
}

/** Resolves with whether the scan had to go to another folder than the chosen one. */
async function send({ id, ownerId, name, folderId, asFile, docType, source, pages }: WaitingScan): Promise<boolean> {
	const stop = new AbortController()
	// Attempts take the session's token as it is, so none may follow a change of member.
	const unwatch = useSession.subscribe(({ session }) => session?.userId !== ownerId && stop.abort())
	const control = {
		signal: stop.signal,
		onProgress: progressMeter(null, ({ bytesDone }) =>
			useOutbox.setState(({ sending }) => (sending?.id === id ? { sending: { id, bytesDone } } : {}))
		)
	}

	try {
		useOutbox.setState({ sending: { id, bytesDone: 0 } })

		const files = compact(await Promise.all(pages.map((page, index) => storedFile(slotOfPage(id, index), page))))

		if (files.length < pages.length) {
			throw new TransferError("sourceGone")
		}

		const usable = await usableFolder(folderId, control)
		const call = asFile
			? { path: scanUploadUrl(usable ?? (await ownFolder(control)), pages.length), fields: { name } }
			: { path: voucherUploadUrl(), fields: { name, folderId: usable, docType, source } }

		await sendOnce({ ...call, files, idempotencyKey: id }, control)

		return usable !== folderId
	} finally {
		unwatch()
		useOutbox.setState({ sending: null })
	}
}

/** True where the fault is this scan's, and not the connection's, the session's or the server's. */
function isLasting(error: unknown): boolean {
	if (error instanceof TransferError) {
		return error.problem !== "interrupted"
	}

	const passes = endsAccess(error) || isApiError(error, "device_held")

	return !passes && isApiError(error) && error.status !== 429 && (error.status < 500 || error.code === "storage_full")
}

export async function removeScan(id: string): Promise<void> {
	dropScan(id)

	await discardStored(`outbox/${id}`).catch(noop)
}

async function sendAll(): Promise<void> {
	const diverted: string[] = []

	for (const { id } of reloadScans()) {
		const scan = reloadScans().find(waiting => waiting.id === id)

		if (!mayTransfer() || !scan || scan.ownerId !== useSession.getState().session?.userId || useOutbox.getState().failures[id]) {
			continue
		}

		try {
			if (await send(scan)) {
				diverted.push(scan.name)
			}

			await removeScan(id)

			void refreshQueries()
		} catch (error) {
			if (isLasting(error)) {
				setScanFailure(id, failureOf(error))
			} else {
				clearTimeout(retryTimer)
				retryTimer = setTimeout(flushOutbox, RETRY_AFTER_MS)
			}
		}
	}

	if (diverted.length > 0) {
		void inform(t("transfers.diverted"), t("transfers.divertedHint", { names: someNames(diverted) }))
	}
}

/** Sends the signed-in member's scans, one at a time. */
export async function flushOutbox(): Promise<void> {
	askedAgain = true

	if (flushing) {
		return
	}

	flushing = true

	try {
		while (askedAgain) {
			askedAgain = false

			await sendAll()
		}
	} finally {
		flushing = false
	}
}

export function retryScan(id: string): void {
	setScanFailure(id, undefined)
	void flushOutbox()
}

/** Each try from elsewhere is an audited refusal, so a scan for a marked folder is tried again only when the network may have changed. */
export function retryLockedScans(): void {
	Object.entries(useOutbox.getState().failures).forEach(([id, failure]) => failure === "errors.company_network_required" && retryScan(id))
}
