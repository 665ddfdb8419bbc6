import { Readable } from "node:stream"
import { crc32 } from "node:zlib"
import { JAPAN_OFFSET_MS } from "@bcs/shared/rules/japanTime"
import { clamp, sum } from "es-toolkit"
import { createSpool } from "./spool"

// The records are those of PKWARE's APPNOTE.TXT, section 4.3. They are written here to save memory, not time: ZIP libraries hold every
// entry until they write the archive's directory, and an export may have a million.

/** A name that ends in "/" is a folder's. */
export type ZipEntry = { name: string; savedAt: Date | string; body: Buffer | AsyncIterable<Buffer> }

type Written = { name: Buffer; savedAt: number; isStreamed: boolean; offset: number; crc: number; size: number; packedSize: number }

const [VERSION, VERSION_64] = [20, 45]
const [NAMES_ARE_UTF8, SIZES_FOLLOW] = [0x0800, 0x0008]
const [MOST_16, MOST_32] = [0xffff, 0xffffffff]
const DOS_TIMES = [Date.UTC(1980, 0, 1), Date.UTC(2107, 11, 31)] as const

// Info-ZIP's unzip garbles the names of an archive that says it was made on DOS.
const MADE_ON_UNIX = 3 << 8
const [PLAIN_FILE, FOLDER] = [0o100644 * 2 ** 16, 0o40755 * 2 ** 16 + 0x10]
const SLASH = 0x2f

// Pictures and PDFs do not shrink, so nothing is compressed. A body whose checksum comes after it goes in deflate's plain blocks,
// as programs that read a ZIP from a stream cannot find the end of a stored one.
const [STORED, DEFLATE] = [0, 8]
const LAST_BLOCK = Buffer.of(1, 0, 0, 0xff, 0xff)

/** Smaller pieces are gathered, as each write to a socket costs about what copying 50 KB does. */
const SENT_AT_ONCE = 256 * 1024

/** Little-endian numbers, each as wide as the same place in `widths` says. */
function numbers(widths: number[], values: number[]): Buffer {
	const bytes = Buffer.allocUnsafe(sum(widths)).fill(0)
	let offset = 0

	for (const [place, width] of widths.entries()) {
		// Node writes up to six bytes, which count to 281 TB.
		bytes.writeUIntLE(values[place] ?? 0, offset, Math.min(width, 6))
		offset += width
	}

	return bytes
}

/** A ZIP's times have no zone, so they are Japan's. */
function dosTimeOf(instant: number): number {
	const time = new Date(clamp(instant + JAPAN_OFFSET_MS, ...DOS_TIMES))
	const date = ((time.getUTCFullYear() - 1980) << 9) | ((time.getUTCMonth() + 1) << 5) | time.getUTCDate()

	return date * 2 ** 16 + ((time.getUTCHours() << 11) | (time.getUTCMinutes() << 5) | (time.getUTCSeconds() >> 1))
}

/** Info-ZIP's extended timestamp, which is right in any zone and to the second. */
function exactTime({ savedAt }: Written): Buffer {
	return numbers([2, 2, 1, 4], [0x5455, 5, 1, clamp(Math.floor(savedAt / 1000), 0, MOST_32)])
}

/** The part that an entry's header and its line in the directory have in common. */
function description({ name, savedAt, isStreamed, crc, packedSize, size }: Written, version: number, extra: Buffer): Buffer {
	const [flags, method] = isStreamed ? [NAMES_ARE_UTF8 | SIZES_FOLLOW, DEFLATE] : [NAMES_ARE_UTF8, STORED]

	return numbers(
		[2, 2, 2, 4, 4, 4, 4, 2, 2],
		[version, flags, method, dosTimeOf(savedAt), crc, packedSize, size, name.length, extra.length]
	)
}

function header(entry: Written): Buffer[] {
	const extra = exactTime(entry)

	return [numbers([4], [0x04034b50]), description(entry, VERSION, extra), entry.name, extra]
}

function directoryLine(entry: Written): Buffer {
	const is64 = Math.max(entry.packedSize, entry.offset) >= MOST_32
	const sizes = is64 ? [numbers([2, 2, 8, 8, 8], [1, 24, entry.size, entry.packedSize, entry.offset])] : []
	const extra = Buffer.concat([...sizes, exactTime(entry)])
	const shown = is64 ? { ...entry, size: MOST_32, packedSize: MOST_32, offset: MOST_32 } : entry

	return Buffer.concat([
		numbers([4, 2], [0x02014b50, MADE_ON_UNIX | VERSION_64]),
		description(shown, is64 ? VERSION_64 : VERSION, extra),
		numbers([2, 2, 2, 4, 4], [0, 0, 0, entry.name.at(-1) === SLASH ? FOLDER : PLAIN_FILE, shown.offset]),
		entry.name,
		extra
	])
}

function ending(count: number, offset: number, size: number): Buffer {
	const [count16, size32, offset32] = [Math.min(count, MOST_16), Math.min(size, MOST_32), Math.min(offset, MOST_32)]
	const end = numbers([4, 2, 2, 2, 2, 4, 4, 2], [0x06054b50, 0, 0, count16, count16, size32, offset32, 0])

	if (count < MOST_16 && Math.max(size, offset) < MOST_32) {
		return end
	}

	const end64 = numbers([4, 8, 2, 2, 4, 4, 8, 8, 8, 8], [0x06064b50, 44, VERSION_64, VERSION_64, 0, 0, count, count, size, offset])

	return Buffer.concat([end64, numbers([4, 4, 8, 4], [0x07064b50, 0, offset + size, 1]), end])
}

/** Adds the piece to the entry's checksum and sizes. */
function plainBlocks(entry: Written, piece: Buffer): Buffer[] {
	const blocks: Buffer[] = []

	for (let start = 0; start < piece.length; start += MOST_16) {
		const block = piece.subarray(start, start + MOST_16)

		blocks.push(numbers([1, 2, 2], [0, block.length, MOST_16 - block.length]), block)
		entry.crc = crc32(block, entry.crc)
		entry.size += block.length
		entry.packedSize += 5 + block.length
	}

	return blocks
}

function trailer(entry: Written): Buffer[] {
	entry.packedSize += LAST_BLOCK.length

	const width = entry.packedSize >= MOST_32 ? 8 : 4

	return [LAST_BLOCK, numbers([4, 4, width, width], [0x08074b50, entry.crc, entry.packedSize, entry.size])]
}

async function* archiveBytes(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Buffer> {
	const directory = createSpool()
	const unsent: Buffer[] = []
	let [count, offset, sentUntil, directorySize] = [0, 0, 0, 0]

	/** True when enough has gathered to send. */
	function add(pieces: Buffer[]): boolean {
		unsent.push(...pieces)
		offset += sum(pieces.map(piece => piece.length))

		return offset - sentUntil >= SENT_AT_ONCE
	}

	function gathered(): Buffer {
		sentUntil = offset

		return Buffer.concat(unsent.splice(0))
	}

	try {
		for await (const { name, savedAt, body } of entries) {
			const isStreamed = !Buffer.isBuffer(body)
			const [crc, size] = isStreamed ? [0, 0] : [crc32(body), body.length]
			const entry = { name: Buffer.from(name), savedAt: new Date(savedAt).getTime(), isStreamed, offset, crc, size, packedSize: size }

			// Nothing is yielded between here and the body's first piece, so an aborted ZIP closes the body.
			add(header(entry))

			for await (const piece of isStreamed ? body : []) {
				if (add(plainBlocks(entry, piece))) {
					yield gathered()
				}
			}

			if (add(isStreamed ? trailer(entry) : [body])) {
				yield gathered()
			}

			const line = directoryLine(entry)

			count++
			directorySize += line.length

			await directory.add(line)
		}

		yield gathered()
		yield* directory.read()
		yield ending(count, offset, directorySize)
	} finally {
		await directory.close()
	}
}

/** A ZIP that asks for each entry when the reader has taken the one before. A failure destroys it, so a broken archive never looks whole. */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
	return Readable.from(archiveBytes(entries), { objectMode: false })
}
