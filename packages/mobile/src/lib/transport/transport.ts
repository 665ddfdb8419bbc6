import { DownloadTask, File, type UploadOptions, UploadType } from "expo-file-system"
import { Platform } from "react-native"
import { api } from "@/lib/api/client"
import { authorization, errorFromReply, http, UnreachableError } from "@/lib/api/http"
import { serverAddress } from "@/lib/api/serverAddress"
import { fileIn, folderOf, isShortOf, requireRoom } from "@/lib/device/deviceFiles"
import type { LocalFile } from "@/lib/device/localFile"
import { onSessionEnd } from "@/lib/session/session.store"
import { openRecords } from "@/lib/storage/records"
import { writeFormFile, writePiece } from "@/lib/transport/formFile"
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

/** What iOS needs to resume a paused download. It holds the request's token, so it is encrypted and goes with the session. */
const pausedOnIos = openRecords<string>("pausedDownloads")

onSessionEnd(pausedOnIos.clear)

function resumeDataFor(slot: string): string | undefined {
	if (Platform.OS === "android") {
		// Android's resume data is the offset to continue from.
		return fileIn(slot).exists ? String(fileIn(slot).size) : undefined
	}

	const data = pausedOnIos.read(slot)

	pausedOnIos.remove(slot)

	return folderOf(slot).exists ? data : undefined
}

/** A failed download tells only its status, inside its message. */
async function explainFailure(failure: unknown, { path, slot, size }: Fetching): Promise<Error> {
	const status = Number(/HTTP (\d{3})\b/.exec(String(failure))?.[1])

	if (!status) {
		// iOS has deleted what it had fetched by now, and Android has kept it.
		return isShortOf(Platform.OS === "ios" ? (size ?? 0) : 0) ? new TransferError("deviceFull") : new UnreachableError()
	}

	if (status === 401 || status === 403) {
		// Throws the refusal with its code, if it was one of the three checks.
		await api.getMe()
	}

	if (status === 500 && size) {
		const start = fileIn(slot).exists ? fileIn(slot).size : 0

		// Throws `damaged`, if that is what the next byte is.
		await http.get(path, { headers: { Range: `bytes=${start}-${start}` }, responseType: "arraybuffer" })
	}

	return errorFromReply(status, null)
}

async function download({ path, slot, size }: Fetching, { signal, isPaused, onProgress }: Watch): Promise<void> {
	const url = serverAddress() + path
	const resumeData = resumeDataFor(slot)
	const file = fileIn(slot)

	requireRoom((size ?? 0) - (file.exists ? file.size : 0))
	folderOf(slot).create({ intermediates: true, idempotent: true })

	const options = {
		headers: { Authorization: authorization() ?? "" },
		onProgress: ({ bytesWritten }: { bytesWritten: number }) => onProgress(bytesWritten)
	}
	const task = resumeData
		? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
		: File.createDownloadTask(url, file, options)

	async function stop(): Promise<void> {
		if (Platform.OS === "android" || !isPaused()) {
			return task.cancel()
		}

		await task.pauseAsync()

		pausedOnIos.write(slot, task.savable().resumeData ?? "")
	}

	let onAbort = (): void => {}

	try {
		await new Promise((resolve, reject) => {
			// Android never settles a task that is cancelled between two reads, so an abort does not wait for it.
			onAbort = () => void stop().then(() => reject(new TransferError("interrupted")), reject)

			signal.addEventListener("abort", onAbort)
			void (resumeData ? task.resumeAsync() : task.downloadAsync()).then(done => done && resolve(done), reject)
		})
	} catch (failure) {
		throw signal.aborted ? failure : await explainFailure(failure, { path, slot, size })
	} finally {
		signal.removeEventListener("abort", onAbort)
	}
}

type Body = { file: File; options: UploadOptions; isCopy: boolean }

function requireSources(files: LocalFile[]): void {
	if (files.some(({ uri }) => !new File(uri).exists)) {
		throw new TransferError("sourceGone")
	}
}

/** The system sends it, so on iOS it goes on while the screen is locked. Returns the reply's text. */
async function upload(path: string, bodyOf: () => Promise<Body>, headers: Record<string, string>, watch: Watch): Promise<string> {
	const token = authorization() ?? ""
	const { file, options, isCopy } = await bodyOf()

	// iOS writes a whole form to disk before it sends it.
	const copiedBytes = Platform.OS === "ios" && options.uploadType === UploadType.MULTIPART ? file.size : null

	const { status, body } = await file
		.upload(serverAddress() + path, {
			...options,
			headers: { ...options.headers, ...headers, Authorization: token },
			signal: watch.signal,
			onProgress: ({ bytesSent }) => watch.onProgress(bytesSent)
		})
		.catch(() =>
			Promise.reject(copiedBytes !== null && isShortOf(copiedBytes) ? new TransferError("deviceFull") : new UnreachableError())
		)
		.finally(() => isCopy && file.exists && file.delete())

	if (status >= 300) {
		throw errorFromReply(status, body, token)
	}

	return body
}

async function formBody(sending: Sending, signal: AbortSignal): Promise<Body> {
	const [first, second] = sending.files

	requireSources(sending.files)

	if (!first || second) {
		const { file, contentType } = await writeFormFile(sending, signal)

		return { file, options: { headers: { "Content-Type": contentType } }, isCopy: true }
	}

	const parameters = Object.fromEntries(givenFields(sending))

	return {
		file: new File(first.uri),
		options: { uploadType: UploadType.MULTIPART, fieldName: "file", mimeType: first.mime, parameters },
		isCopy: false
	}
}

async function send<Reply>(sending: Sending, watch: Watch): Promise<Reply> {
	return JSON.parse(
		await upload(sending.path, () => formBody(sending, watch.signal), { "Idempotency-Key": sending.idempotencyKey }, watch)
	)
}

/** The native upload sends only whole files. From the start that is the file itself, and after a break a copy of its next piece. */
async function append({ path, file, offset, headers }: Appending, watch: Watch): Promise<number> {
	requireSources([file])

	const source = new File(file.uri)
	const isCopy = offset > 0
	const length = isCopy ? Math.min(PIECE_BYTES, file.size - offset) : file.size

	async function bodyOf(): Promise<Body> {
		return {
			file: isCopy ? await writePiece(source, { offset, length }, watch.signal) : source,
			options: { httpMethod: "PATCH" },
			isCopy
		}
	}

	await upload(path, bodyOf, headers, watch)

	return length
}

export const transport: Transport = { download, send, append }
