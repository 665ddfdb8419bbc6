import * as fs from "node:fs"
import { promisify } from "node:util"

// Node has it, but TypeScript declares it only for browsers.
declare const WebAssembly: { Memory: new (size: { initial: number }) => { buffer: ArrayBuffer } }

const open = promisify(fs.open)
const write = promisify(fs.write)

/** Each call must have settled before the next. `finish` writes what is still held, and syncs nothing. */
export type Appender = { append: (bytes: Buffer) => Promise<void>; finish: () => Promise<void>; close: () => void }

type Direct = { file: number; stage: Buffer }

/** Smaller files stay in the system's cache, as previews and recognition read them at once. */
export const CACHED_BYTES = 16 * 2 ** 20

// A direct write's address, place and length must all be multiples of the disk's block. This is a multiple of any.
const PAGE = 65_536
const STAGE_PAGES = 18

/** Null on macOS, and on a file system that has no direct writes. */
async function openDirect(path: string): Promise<Direct | null> {
	const { O_DIRECT, O_WRONLY } = fs.constants

	// WebAssembly memory is the only kind in JavaScript that is guaranteed to be page-aligned.
	const stage = Buffer.from(new WebAssembly.Memory({ initial: STAGE_PAGES }).buffer)
	const file = O_DIRECT ? await open(path, O_WRONLY | O_DIRECT).catch(() => null) : null

	return file === null ? null : { file, stage }
}

/**
 * Fills a new file. Past its first megabytes it goes straight to the disk: filling the cache can cost more than encrypting does,
 * and pushes out the database's pages.
 */
export function appenderFor(path: string, file: number): Appender {
	let direct: Direct | null | undefined
	let position = 0
	let held = 0

	async function writeTo(target: number, bytes: Buffer): Promise<void> {
		// On a disk that is filling up, a write comes up short before one fails.
		for (let written = 0; written < bytes.length;) {
			written += (await write(target, bytes, written, bytes.length - written, position + written)).bytesWritten
		}

		position += bytes.length
	}

	async function writeDirectly({ file: target, stage }: Direct, bytes: Buffer): Promise<void> {
		for (let taken = 0; taken < bytes.length;) {
			const copied = bytes.copy(stage, held, taken)
			const end = held + copied

			taken += copied
			held = end % PAGE

			await writeTo(target, stage.subarray(0, end - held))

			stage.copyWithin(0, end - held, end)
		}
	}

	return {
		async append(bytes) {
			const cached = Math.max(0, CACHED_BYTES - position)
			const rest = bytes.subarray(cached)

			await writeTo(file, bytes.subarray(0, cached))

			if (rest.length > 0 && direct === undefined) {
				direct = await openDirect(path)
			}

			await (direct ? writeDirectly(direct, rest) : writeTo(file, rest))
		},

		finish: async () => (direct ? writeTo(file, direct.stage.subarray(0, held)) : undefined),
		close: () => (direct ? fs.closeSync(direct.file) : undefined)
	}
}
