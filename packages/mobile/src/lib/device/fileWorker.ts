import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex } from "@noble/hashes/utils.js"
import { throttle } from "es-toolkit/function/throttle"
import { isNamed, openSlot } from "@/lib/device/originFiles.web"

// A web worker, one per job. Only a worker can write bytes to disk as they arrive, and hashing here does not block the screen.

export type FileJob = { job: "download"; slot: string; url: string; authorization: string } | { job: "hash"; slot: string }

export type FileOutcome =
	| { outcome: "done"; sha256?: string }
	| { outcome: "refused"; status: number; body: string }
	| { outcome: "unreachable" | "deviceFull" | "interrupted" }

export type FileNews = FileOutcome | { outcome: "progress"; bytesDone: number }

type OpenFile = {
	getSize: () => number
	read: (into: Uint8Array, options: { at: number }) => number
	write: (bytes: Uint8Array, options: { at: number }) => number
	truncate: (size: number) => void
	close: () => void
}

const CHUNK_BYTES = 4 * 1024 * 1024
const REPORT_EVERY_MS = 100

const stop = new AbortController()

function tell(news: FileNews): void {
	self.postMessage(news)
}

const report = throttle((bytesDone: number) => tell({ outcome: "progress", bytesDone }), REPORT_EVERY_MS)

async function download(file: OpenFile, url: string, authorization: string): Promise<FileOutcome> {
	let at = file.getSize()

	const headers = { Authorization: authorization, ...(at > 0 && { Range: `bytes=${at}-` }) }
	const reply = await fetch(url, { headers, signal: stop.signal, cache: "no-store" })

	if (!reply.ok || !reply.body) {
		return { outcome: "refused", status: reply.status, body: await reply.text() }
	}

	// A server or proxy that ignores the Range header sends the file from its start.
	if (reply.status !== 206) {
		at = 0
		file.truncate(0)
	}

	const reader = reply.body.getReader()

	for (let { value } = await reader.read(); value; { value } = await reader.read()) {
		// Out of space, a write may come up short without an error.
		if (file.write(value, { at }) !== value.length) {
			return { outcome: "deviceFull" }
		}

		at += value.length
		report(at)
	}

	return { outcome: "done" }
}

async function hash(file: OpenFile): Promise<FileOutcome> {
	const sum = sha256.create()
	const chunk = new Uint8Array(CHUNK_BYTES)

	for (let at = 0; at < file.getSize(); at += CHUNK_BYTES) {
		sum.update(chunk.subarray(0, file.read(chunk, { at })))

		// Yields, so that a message from the page to stop can be received.
		await new Promise(resolve => setTimeout(resolve))

		stop.signal.throwIfAborted()
	}

	return { outcome: "done", sha256: bytesToHex(sum.digest()) }
}

async function run(job: FileJob): Promise<FileOutcome> {
	const handle = await openSlot(job.slot, { create: true })
	const file = await (handle as unknown as { createSyncAccessHandle: () => Promise<OpenFile> }).createSyncAccessHandle()

	try {
		return await (job.job === "hash" ? hash(file) : download(file, job.url, job.authorization))
	} finally {
		file.close()
	}
}

function outcomeOf(error: unknown): FileOutcome {
	if (isNamed(error, "QuotaExceededError")) {
		return { outcome: "deviceFull" }
	}

	// A failed fetch is a TypeError. The file may also still be open in a page that is just closing.
	return { outcome: error instanceof TypeError || isNamed(error, "NoModificationAllowedError") ? "unreachable" : "interrupted" }
}

self.onmessage = ({ data }: MessageEvent<FileJob | "stop">) => {
	if (data === "stop") {
		return stop.abort()
	}

	void run(data).catch(outcomeOf).then(tell)
}
