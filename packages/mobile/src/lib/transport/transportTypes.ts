import type { LocalFile } from "@/lib/device/localFile"

export type Watch = {
	signal: AbortSignal
	/** After an abort: true if the transfer will be taken up again, so that its bytes are worth keeping. */
	isPaused: () => boolean
	onProgress: (bytesDone: number) => void
}

export type Fetching = { path: string; slot: string; size: number | null }

export type Form = {
	fields?: Record<string, string | undefined>
	/** Sent after the fields, each as a part named "file". */
	files: LocalFile[]
}

export type Sending = Form & { path: string; idempotencyKey: string }

/** One attempt at moving bytes. Both throw `ApiError`, `UnreachableError` or `TransferError`, and anything once aborted. */
export type Transport = {
	/** Continues from what the slot holds, where the platform can. */
	download: (fetching: Fetching, watch: Watch) => Promise<void>
	send: <Reply>(sending: Sending, watch: Watch) => Promise<Reply>
}

export function givenFields({ fields = {} }: Form): [string, string][] {
	return Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : [[name, value]]))
}

export function sizeOfForm({ files }: Form): number {
	return files.reduce((total, file) => total + file.size, 0)
}
