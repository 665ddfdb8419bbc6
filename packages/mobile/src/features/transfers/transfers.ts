import { ApiError, invalidInput } from "@bcs/shared/errors"
import { MAX_FILE_BYTES } from "@bcs/shared/rules/limits"
import { itemName } from "@bcs/shared/rules/names"
import { noop } from "es-toolkit/function/noop"
import { randomUUID } from "expo-crypto"
import { handOver, holdFile } from "@/lib/device/deviceFiles"
import type { Handover, LocalFile } from "@/lib/device/localFile"
import { mayKeepVersion } from "@/lib/storage/markedReplies"
import { TransferError } from "@/lib/transport/transferError"
import { showError } from "@/ui/overlay/dialogs"
import { failureOf } from "./failure"
import { enqueue, whenCleanedUp } from "./queue/queue"
import {
	allTransfers,
	changeTransfer,
	dropTransfers,
	findTransfer,
	isActive,
	putTransfers,
	slotOf,
	type Transfer,
	type Upload
} from "./queue/transfers.store"
import { isSameFile, resumesByItself } from "./queue/uploadOrder"
import { downloadUrl, type UploadTarget, uploadUrl } from "./transfers.queries"

export type DownloadableFile = { versionId: string; name: string; size: number; sha256: string; mime: string }

let lastOrder = 0
let lastChoice = Promise.resolve()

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

/** A browser cannot reopen a file after a reload. Chosen again, the same file takes over the upload that it had begun. */
function takeOverBegun(upload: Upload): Upload {
	const begun = allTransfers().find(
		(other): other is Upload =>
			other.kind === "upload" &&
			other.failure === "transfers.chooseAgain" &&
			isSameFile(upload, other) &&
			other.bytesTotal === upload.bytesTotal &&
			other.modifiedAt === upload.modifiedAt
	)

	if (!begun) {
		return upload
	}

	dropTransfers([begun.id])

	return { ...upload, uploadPath: begun.uploadPath, bytesDone: begun.bytesDone }
}

async function holdAndQueue(files: LocalFile[], given: UploadTarget): Promise<void> {
	const target = "fileId" in given ? { fileId: given.fileId } : given
	const place = { target, path: uploadUrl(given), reason: "reason" in given ? given.reason : undefined }
	const accepted: Upload[] = []

	await whenCleanedUp()

	for (const file of files) {
		const { name, mime, size: bytesTotal, modifiedAt } = file
		const upload: Upload = { ...newTask(), ...place, kind: "upload", name, mime, bytesTotal, modifiedAt }

		try {
			requireSendable(file)
			await holdFile(slotOf(upload), file)

			accepted.push(takeOverBegun(upload))
		} catch (error) {
			putTransfers([{ ...upload, status: "failed", failure: error instanceof ApiError ? failureOf(error) : "transfers.sourceGone" }])
		}
	}

	enqueue(accepted)
}

/** Each file's failure shows on its own row, so one bad file stops no other. Choices join the queue in turn, however long a file takes to hold. */
export function queueUploads(files: LocalFile[], target: UploadTarget): Promise<void> {
	const queued = lastChoice.then(() => holdAndQueue(files, target))

	lastChoice = queued.catch(noop)

	return queued
}

/** The uploads that signing out would drop. */
export function countUnsentUploads(): number {
	return allTransfers().filter(transfer => transfer.kind === "upload" && (isActive(transfer) || resumesByItself(transfer))).length
}

/** Continues from the bytes that an earlier try left. */
export function startDownload({ versionId: id, name, size, sha256, mime }: DownloadableFile): void {
	const earlier = findTransfer(id)

	if (earlier && isActive(earlier)) {
		return
	}

	const bytesDone = earlier?.bytesDone ?? 0

	enqueue([
		{
			...newTask(),
			kind: "download",
			id,
			path: downloadUrl(id),
			name,
			mime,
			sha256,
			bytesDone,
			bytesTotal: size,
			temporary: !mayKeepVersion(id)
		}
	])
}

/** Hands a finished download to another app. `name` is for a file renamed since. */
export async function openDownload(id: string, name?: string, to: Handover = "view"): Promise<void> {
	const transfer = findTransfer(id)

	if (transfer?.status !== "done") {
		return
	}

	try {
		await handOver(slotOf(transfer), { name: name ?? transfer.name, mime: transfer.mime }, transfer.kind === "export" ? "share" : to)
	} catch (error) {
		if (error instanceof TransferError) {
			changeTransfer(id, { status: "failed", failure: failureOf(error), bytesDone: 0 })
		} else {
			showError(error)
		}
	}
}
