import * as fs from "node:fs"
import { promisify } from "node:util"
import { awaitedLater } from "@/platform/workAhead"
import { SEALED_BLOCK_BYTES } from "./format"
import type { ByteRange, ByteSource } from "./objectStore"
import { returnBlock, takeBlock } from "./spareBlocks"

// Plain descriptors: the handles of fs/promises cost a small file more than its reads and writes do.
const open = promisify(fs.open)
const close = promisify(fs.close)
const read = promisify(fs.read)
const append = promisify(fs.writeFile)
const fsync = promisify(fs.fsync)

// Measured against one read at a time: an uncached download is 37% faster.
const READS_AHEAD = 3
const SYNC_AHEAD_BYTES = 16 * 2 ** 20

/** While one piece is written the next is fetched, and earlier ones are already on their way to the disk, so the last sync is short. */
export async function writeDurably(path: string, source: ByteSource): Promise<void> {
	const file = await open(path, "w", 0o600)
	let writing: Promise<void> | undefined
	let syncing: Promise<unknown> | undefined
	let unsynced = 0

	try {
		for await (const bytes of source) {
			await writing

			// A failed sync is reported only once, so it stays in `syncing` to be thrown below.
			if (unsynced >= SYNC_AHEAD_BYTES && !syncing) {
				syncing = awaitedLater(fsync(file).then(() => (syncing = undefined)))
				unsynced = 0
			}

			unsynced += bytes.length
			writing = awaitedLater(append(file, bytes).then(() => returnBlock(bytes)))
		}

		await writing
		await syncing
		await fsync(file)
	} catch (error) {
		await Promise.allSettled([writing, syncing])
		await close(file)

		throw error
	}

	// Closing a file with nothing left to write waits for no disk.
	fs.closeSync(file)
}

/** Up to one block. It is shorter than asked only at the file's end. */
async function readPiece(file: number, position: number, length: number): Promise<Buffer> {
	const piece = length < SEALED_BLOCK_BYTES ? Buffer.allocUnsafeSlow(length) : takeBlock()
	let filled = 0

	while (filled < piece.length) {
		const { bytesRead } = await read(file, piece, filled, piece.length - filled, position + filled)

		if (bytesRead === 0) {
			break
		}

		filled += bytesRead
	}

	return piece.subarray(0, filled)
}

export async function* readPieces(path: string, { start, end }: ByteRange = { start: 0, end: Infinity }): AsyncGenerator<Buffer> {
	const file = await open(path, "r")
	const reads: Promise<Buffer>[] = []
	// A file of unknown length is most often a small one.
	const depth = end === Infinity ? 1 : READS_AHEAD

	try {
		for (let position = start; ;) {
			for (; position <= end && reads.length < depth; position += SEALED_BLOCK_BYTES) {
				reads.push(awaitedLater(readPiece(file, position, end + 1 - position)))
			}

			const piece = await reads.shift()

			if (!piece?.length) {
				return
			}

			yield piece
		}
	} finally {
		// No descriptor may be closed while it is being read.
		await Promise.allSettled(reads)
		fs.closeSync(file)
	}
}

export async function syncFolder(path: string): Promise<void> {
	const folder = await open(path, "r")

	await fsync(folder).finally(() => fs.closeSync(folder))
}
