import { Platform } from "react-native"
import { type Control, withRetries, sendOnce } from "@/features/transfers/retry"
import { discardStored, sha256Of, storedFile } from "@/lib/device/deviceFiles"
import { sendResumable } from "@/lib/transport/resumable"
import { TransferError } from "@/lib/transport/transferError"
import { transport } from "@/lib/transport/transport"
import { changeTransfer, type Download, type Export, slotOf, type Transfer, type Upload } from "./transfers.store"

type Running = Control & { signal: AbortSignal }

/** A smaller upload goes in one request, and is sent again whole. */
const RESUMABLE_BYTES = 4 * 2 ** 20

async function download(transfer: Download, control: Running): Promise<void> {
	const { id, path, bytesTotal: size } = transfer
	const slot = slotOf(transfer)

	await withRetries(async watch => {
		const held = await storedFile(slot, transfer)

		// With every byte here already, a request for the rest would be refused.
		if (!held || held.size < (size ?? 0)) {
			await transport.download({ path, slot, size }, watch)
		}
	}, control)

	changeTransfer(id, { checking: true, bytesDone: size ?? 0, bytesPerSecond: 0 })

	if ((await sha256Of(slot, control.signal)) !== transfer.sha256) {
		await discardStored(slot)

		changeTransfer(id, { bytesDone: 0 })

		throw new TransferError("checksumMismatch")
	}
}

/** An export is made anew for each request, so it cannot be continued. */
async function fetchExport(transfer: Export, control: Running): Promise<void> {
	const slot = slotOf(transfer)

	await withRetries(async watch => {
		await discardStored(slot)
		await transport.download({ path: transfer.path, slot, size: transfer.bytesTotal }, watch)
	}, control)

	changeTransfer(transfer.id, { bytesTotal: (await storedFile(slot, transfer))?.size })
}

async function upload(transfer: Upload, control: Running): Promise<void> {
	const { id, path, name, reason, target, modifiedAt } = transfer
	const file = await storedFile(slotOf(transfer), transfer)
	let { uploadPath } = transfer

	if (!file) {
		throw new TransferError(uploadPath && Platform.OS === "web" ? "chooseAgain" : "sourceGone")
	}

	if (!target || file.size < RESUMABLE_BYTES) {
		return sendOnce({ path, fields: { name, reason, modifiedAt }, files: [file], idempotencyKey: id }, control)
	}

	const metadata = { ...target, filename: name, filetype: file.mime, reason, modifiedAt }

	function onBegun(begun: string): void {
		uploadPath = begun
		changeTransfer(id, { uploadPath })
	}

	await withRetries(watch => sendResumable({ file, metadata, uploadPath, onBegun }, watch), control)
}

export function runTransfer(transfer: Transfer, control: Running): Promise<void> {
	switch (transfer.kind) {
		case "download":
			return download(transfer, control)
		case "export":
			return fetchExport(transfer, control)
		case "upload":
			return upload(transfer, control)
	}
}
