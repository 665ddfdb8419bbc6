import { TUS_BYTES, TUS_VERSION, writeMetadata } from "@bcs/shared/api/tus"
import { api, pathOf } from "@/lib/api/client"
import { http, isApiError, UnreachableError } from "@/lib/api/http"
import type { LocalFile } from "@/lib/device/localFile"
import { transport } from "@/lib/transport/transport"
import type { Watch } from "@/lib/transport/transportTypes"

// A tus client. tus-js-client would send from JavaScript, which a phone stops when its screen locks, and would read the file into memory.

export type Resumable = {
	file: LocalFile
	metadata: Record<string, string | undefined>
	/** Where the server has the upload, once it has been begun. */
	uploadPath: string | undefined
	onBegun: (uploadPath: string) => void
}

const TUS = { "Tus-Resumable": TUS_VERSION }

/** How fast a slow server joins the parts, which it does before it answers the last of them. */
const JOINED_BYTES_PER_SECOND = 20e6

/** Null for an upload that the server no longer has. */
async function offsetOf(uploadPath: string, signal: AbortSignal): Promise<number | null> {
	try {
		return Number((await http.head(uploadPath, { headers: TUS, signal })).headers["upload-offset"])
	} catch (error) {
		if (isApiError(error, "not_found")) {
			return null
		}

		// The reply to a HEAD has no body. This throws the refusal with its details, if it was one of the three checks.
		await (isApiError(error) && api.getMe())

		throw error
	}
}

async function begin({ file, metadata, onBegun }: Resumable, signal: AbortSignal): Promise<string> {
	const headers = { ...TUS, "Upload-Length": String(file.size), "Upload-Metadata": writeMetadata(metadata) }
	const uploadPath = String((await http.post(pathOf("createUpload"), undefined, { headers, signal })).headers.location)

	onBegun(uploadPath)

	return uploadPath
}

/** One attempt, which goes on from the bytes that the server has. */
export async function sendResumable(resumable: Resumable, watch: Watch): Promise<void> {
	const { file, uploadPath } = resumable
	const held = uploadPath ? await offsetOf(uploadPath, watch.signal) : null
	const path = uploadPath && held !== null ? uploadPath : await begin(resumable, watch.signal)
	let offset = held ?? 0

	function onProgress(sent: number): void {
		watch.onProgress(offset + sent, offset + sent >= file.size ? file.size / JOINED_BYTES_PER_SECOND : 0)
	}

	try {
		while (offset < file.size) {
			const headers = { ...TUS, "Content-Type": TUS_BYTES, "Upload-Offset": String(offset) }

			onProgress(0)
			offset += await transport.append({ path, file, offset, headers }, { ...watch, onProgress })
		}
	} catch (error) {
		// The bytes of a request that was cut arrived after we asked. The next attempt asks again.
		throw isApiError(error, "offset_mismatch") ? new UnreachableError() : error
	}
}

/** The server sweeps an upload that it is not told about, so a failure does not matter. */
export function abandonResumable(uploadPath: string): void {
	http.delete(uploadPath, { headers: TUS }).catch(() => undefined)
}
