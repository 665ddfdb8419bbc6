import { authorization, http, UnreachableError } from "@/lib/api/http"
import { serverAddress } from "@/lib/api/serverAddress"
import { requireStorage, storedFile } from "@/lib/device/deviceFiles.web"
import { runFileJob } from "@/lib/device/runFileJob.web"
import { TransferError } from "@/lib/transport/transferError"
import {
	type Appending,
	type Fetching,
	givenFields,
	PIECE_BYTES,
	type Sending,
	type Transport,
	type Watch
} from "@/lib/transport/transportTypes"

async function download({ path, slot, size }: Fetching, { signal, onProgress }: Watch): Promise<void> {
	const partial = await storedFile(slot, { name: "", mime: "" })

	await requireStorage((size ?? 0) - (partial?.size ?? 0))
	await runFileJob({ job: "download", slot, url: serverAddress() + path, authorization: authorization() ?? "" }, signal, onProgress)
}

/** A file changed or moved since it was chosen fails its request just as a lost connection does. */
async function explainFailure(failure: unknown, blobs: (Blob | undefined)[]): Promise<never> {
	if (failure instanceof UnreachableError) {
		await Promise.all(blobs.map(blob => blob?.slice(0, 1).arrayBuffer())).catch(() => Promise.reject(new TransferError("sourceGone")))
	}

	throw failure
}

async function send<Reply>(sending: Sending, { signal, onProgress }: Watch): Promise<Reply> {
	const form = new FormData()

	givenFields(sending).forEach(([name, value]) => form.append(name, value))

	for (const { blob, name, mime } of sending.files) {
		if (!blob) {
			throw new TransferError("sourceGone")
		}

		form.append("file", blob.type === mime ? blob : blob.slice(0, blob.size, mime), name)
	}

	const { data } = await http
		.post<Reply>(sending.path, form, {
			headers: { "Idempotency-Key": sending.idempotencyKey },
			timeout: 0,
			signal,
			onUploadProgress: ({ loaded }) => onProgress(loaded)
		})
		.catch((failure: unknown) =>
			explainFailure(
				failure,
				sending.files.map(({ blob }) => blob)
			)
		)

	return data
}

/** In pieces, as a browser shows a refusal only once it has sent the whole body. */
async function append({ path, file: { blob }, offset, headers }: Appending, { signal, onProgress }: Watch): Promise<number> {
	const piece = blob?.slice(offset, offset + PIECE_BYTES)

	if (!piece) {
		throw new TransferError("sourceGone")
	}

	await http
		.patch(path, piece, { headers, timeout: 0, signal, onUploadProgress: ({ loaded }) => onProgress(loaded) })
		.catch((failure: unknown) => explainFailure(failure, [piece]))

	return piece.size
}

export const transport: Transport = { download, send, append }
