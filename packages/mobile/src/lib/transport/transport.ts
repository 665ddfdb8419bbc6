import { DownloadTask, File, type UploadOptions, UploadType } from "expo-file-system"
import { Platform } from "react-native"
import { api } from "@/lib/api/client"
import { authorization, errorFromReply, UnreachableError } from "@/lib/api/http"
import { serverAddress } from "@/lib/api/serverAddress"
import { fileIn, folderOf, requireRoom } from "@/lib/device/deviceFiles"
import { onSessionEnd } from "@/lib/session/session.store"
import { openRecords } from "@/lib/storage/records"
import { writeFormFile } from "@/lib/transport/formFile"
import { TransferError } from "@/lib/transport/transferError"
import { type Fetching, givenFields, type Sending, sizeOfForm, type Transport, type Watch } from "@/lib/transport/transportTypes"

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
async function explainFailure(failure: unknown): Promise<Error> {
	const status = Number(/HTTP (\d{3})\b/.exec(String(failure))?.[1])

	if (!status) {
		requireRoom(0)

		return new UnreachableError()
	}

	if (status === 401 || status === 403) {
		// Throws the refusal with its code, if it was one of the three checks.
		await api.getMe()
	}

	return errorFromReply(status, null)
}

async function download({ path, slot, size }: Fetching, { signal, isPaused, onProgress }: Watch): Promise<void> {
	const url = serverAddress() + path
	const resumeData = resumeDataFor(slot)
	const file = fileIn(slot)

	// iOS does not tell how much of a paused download it holds.
	requireRoom(resumeData && Platform.OS === "ios" ? 0 : (size ?? 0) - (file.exists ? file.size : 0))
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
		throw signal.aborted ? failure : await explainFailure(failure)
	} finally {
		signal.removeEventListener("abort", onAbort)
	}
}

async function bodyOf(sending: Sending, signal: AbortSignal): Promise<{ file: File; options: UploadOptions; isCopy: boolean }> {
	const [first, second] = sending.files

	if (!first || sending.files.some(({ uri }) => !new File(uri).exists)) {
		throw new TransferError("sourceGone")
	}

	// iOS too writes a whole form to disk before it sends it.
	if (second || Platform.OS === "ios") {
		requireRoom(sizeOfForm(sending))
	}

	if (second) {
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

async function send<Reply>(sending: Sending, { signal, onProgress }: Watch): Promise<Reply> {
	const token = authorization() ?? ""
	const { file, options, isCopy } = await bodyOf(sending, signal)

	const { status, body } = await file
		.upload(serverAddress() + sending.path, {
			...options,
			headers: { ...options.headers, Authorization: token, "Idempotency-Key": sending.idempotencyKey },
			signal,
			onProgress: ({ bytesSent }) => onProgress(bytesSent)
		})
		.catch(() => Promise.reject(new UnreachableError()))
		.finally(() => isCopy && file.exists && file.delete())

	if (status >= 300) {
		throw errorFromReply(status, body, token)
	}

	return JSON.parse(body)
}

export const transport: Transport = { download, send }
