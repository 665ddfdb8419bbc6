import type { ErrorCode } from "@bcs/shared/errors"
import { failureOf } from "@/features/transfers/failure"
import { type Control, withRetries } from "@/features/transfers/retry"
import { isApiError } from "@/lib/api/http"
import type { PickedEntry } from "@/lib/device/pickedEntry"
import { onSessionEnd } from "@/lib/session/session.store"
import { openRecords } from "@/lib/storage/records"
import { sendResumable } from "@/lib/transport/resumable"
import { TransferError } from "@/lib/transport/transferError"
import { uploadBatch } from "./moveIn.queries"
import type { ClashAnswer } from "./moves.store"
import { refused, type Result } from "./tally"

type Sending = { topId: string; answer: ClashAnswer; isClash: boolean }

/** Where the server has each unfinished file, so that it also continues when its folder is picked again after a restart. */
const begun = openRecords<string>("begunMoves")

onSessionEnd(begun.clear)

const OF_THIS_FILE: ErrorCode[] = ["invalid", "name_taken", "too_large"]

/** Sends one file as a resumable upload. That makes a new version where the name is taken, so it cannot keep both. */
export async function sendLargeFile(entry: PickedEntry & { kind: "file" }, sending: Sending, control: Control): Promise<Result> {
	const { topId, answer, isClash } = sending
	const { path, file } = entry
	const above = path.split("/").slice(0, -1).join("/")
	const [folder] = above ? await uploadBatch(topId, [{ path: above, kind: "folder" }], answer, { signal: control.signal }) : []
	const folderId = folder ? folder.id : topId

	if (!folderId) {
		return refused(entry, folder ?? {})
	}

	const key = [folderId, file.name, file.size, file.modifiedAt].join("/")
	const metadata = { folderId, filename: file.name, filetype: file.mime, modifiedAt: file.modifiedAt, reason: answer.reason }
	const onBegun = (uploadPath: string): void => begun.write(key, uploadPath)

	try {
		await withRetries(watch => sendResumable({ file, metadata, uploadPath: begun.read(key), onBegun }, watch), control)
	} catch (error) {
		if (OF_THIS_FILE.some(code => isApiError(error, code)) || (error instanceof TransferError && error.problem === "sourceGone")) {
			return { entry, outcome: "failed", reason: failureOf(error) }
		}

		throw error
	}

	begun.remove(key)

	return { entry, outcome: isClash ? "versioned" : "created" }
}
