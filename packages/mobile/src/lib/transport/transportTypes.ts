import type { LocalFile } from "@/lib/device/localFile"

export type Watch = {
	signal: AbortSignal
	/** After an abort: true if the transfer will be taken up again, so that its bytes are worth keeping. */
	isPaused: () => boolean
	/** `quietSeconds` is how much longer than usual the next report may take. */
	onProgress: (bytesDone: number, quietSeconds?: number) => void
}

export type Fetching = { path: string; slot: string; size: number | null }

export type Form = {
	fields?: Record<string, string | undefined>
	/** Sent after the fields, each as a part named "file". */
	files: LocalFile[]
}

export type Sending = Form & { path: string; idempotencyKey: string }

/** The rest of a resumable upload, from `offset`. */
export type Appending = { path: string; file: LocalFile; offset: number; headers: Record<string, string> }

/** The most that one request of a resumable upload carries, where the file has to be cut into pieces. */
export const PIECE_BYTES = 32 * 2 ** 20

/** One attempt at moving bytes. All throw `ApiError`, `UnreachableError` or `TransferError`, and anything once aborted. */
export type Transport = {
	/** Continues from what the slot holds, where the platform can. */
	download: (fetching: Fetching, watch: Watch) => Promise<void>
	send: <Reply>(sending: Sending, watch: Watch) => Promise<Reply>
	/** Sends some or all of the rest in one PATCH, and says how many bytes that was. Progress counts from `offset`. */
	append: (appending: Appending, watch: Watch) => Promise<number>
}

export function givenFields({ fields = {} }: Form): [string, string][] {
	return Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : [[name, value]]))
}

export function sizeOfForm({ files }: Form): number {
	return files.reduce((total, file) => total + file.size, 0)
}
