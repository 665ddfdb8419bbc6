import { ApiError, invalidInput } from "@bcs/shared/errors"
import { MAX_FILE_BYTES } from "@bcs/shared/rules/limits"
import { itemName } from "@bcs/shared/rules/names"
import { randomUUID } from "expo-crypto"
import { handOver, holdFile } from "@/lib/device/deviceFiles"
import type { LocalFile } from "@/lib/device/localFile"
import { TransferError } from "@/lib/transport/transferError"
import { showError } from "@/ui/overlay/dialogs"
import { failureOf } from "./failure"
import { enqueue, whenCleanedUp } from "./queue/queue"
import { changeTransfer, findTransfer, isActive, putTransfers, slotOf, type Transfer, type Upload } from "./queue/transfers.store"
import { downloadUrl, type UploadTarget, uploadUrl } from "./transfers.queries"

export type DownloadableFile = { versionId: string; name: string; size: number; sha256: string; mime: string }

let lastOrder = 0

export function newTask(): Pick<Transfer, "id" | "status" | "bytesDone" | "order"> {
	lastOrder = Math.max(Date.now(), lastOrder + 1)

	return { id: randomUUID(), status: "queued", bytesDone: 0, order: lastOrder }
}

/** Refuses at once what the server would refuse only after the whole file. */
export function requireSendable({ name, size }: Pick<LocalFile, "name" | "size">): void {
	const { error } = itemName.safeParse(name)

	if (error) {
		throw invalidInput(error.issues)
	}

	if (size > MAX_FILE_BYTES) {
		throw new ApiError("too_large")
	}
}

/** Each file's failure shows on its own row, so one bad file stops no other. */
export async function queueUploads(files: LocalFile[], target: UploadTarget): Promise<void> {
	const place = { path: uploadUrl(target), reason: "reason" in target ? target.reason : undefined }
	const accepted: Upload[] = []

	await whenCleanedUp()

	for (const file of files) {
		const upload: Upload = { ...newTask(), ...place, kind: "upload", name: file.name, mime: file.mime, bytesTotal: file.size }

		try {
			requireSendable(file)
			await holdFile(slotOf(upload), file)

			accepted.push(upload)
		} catch (error) {
			putTransfers([{ ...upload, status: "failed", failure: error instanceof ApiError ? failureOf(error) : "transfers.sourceGone" }])
		}
	}

	enqueue(accepted)
}

/** Continues from the bytes that an earlier try left. */
export function startDownload({ versionId: id, name, size, sha256, mime }: DownloadableFile): void {
	const earlier = findTransfer(id)

	if (earlier && isActive(earlier)) {
		return
	}

	const bytesDone = earlier?.bytesDone ?? 0

	enqueue([{ ...newTask(), kind: "download", id, path: downloadUrl(id), name, mime, sha256, bytesDone, bytesTotal: size }])
}

/** Hands a finished download to another app. `name` is for a file renamed since. */
export async function openDownload(id: string, name?: string): Promise<void> {
	const transfer = findTransfer(id)

	if (transfer?.status !== "done") {
		return
	}

	try {
		await handOver(slotOf(transfer), { name: name ?? transfer.name, mime: transfer.mime })
	} catch (error) {
		if (error instanceof TransferError) {
			changeTransfer(id, { status: "failed", failure: failureOf(error), bytesDone: 0 })
		} else {
			showError(error)
		}
	}
}
