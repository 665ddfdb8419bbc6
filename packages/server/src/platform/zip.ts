import { Readable } from "node:stream"
import { crc32 } from "node:zlib"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import { sum } from "es-toolkit"
import { createSpool } from "./spool"

// The records are those of PKWARE's APPNOTE.TXT, section 4.3. They are written here to save memory, not time: ZIP libraries hold every
// entry until they write the archive's directory, and an export may have a million.

export type ZipEntry = { name: string; savedAt: Date | string; body: AsyncIterable<Buffer> | Iterable<Buffer> }

type Written = { name: Buffer; dosTime: number; offset: number; crc: number; size: number; packedSize: number }

const [VERSION, VERSION_64] = [20, 45]
const SIZES_FOLLOW_AND_NAMES_ARE_UTF8 = 0x0808
const [MOST_16, MOST_32] = [0xffff, 0xffffffff]

// Info-ZIP's unzip garbles the names of an archive that says it was made on DOS.
const MADE_ON_UNIX = 3 << 8
const PLAIN_FILE = 0o100644 * 2 ** 16

// Pictures and PDFs do not shrink, so they go in deflate's plain blocks, which more programs read from a stream than stored entries.
const DEFLATE = 8
const LAST_BLOCK = Buffer.of(1, 0, 0, 0xff, 0xff)

/** Little-endian numbers, each as wide as the same place in `widths` says. */
function numbers(widths: number[], values: number[]): Buffer {
	const bytes = Buffer.alloc(sum(widths))
	let offset = 0

	for (const [place, width] of widths.entries()) {
		// Node writes up to six bytes, which count to 281 TB.
		bytes.writeUIntLE(values[place] ?? 0, offset, Math.min(width, 6))
		offset += width
	}

	return bytes
}

/** A ZIP's times have no zone, so they are Japan's. */
function dosTimeOf(instant: Date | string): number {
	const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = formatInJapan(instant, "y M d H m s").split(" ").map(Number)

	return (year - 1980) * 2 ** 25 + ((month << 21) | (day << 16) | (hour << 11) | (minute << 5) | (second >> 1))
}

/** The part that an entry's header and its line in the directory have in common. */
function description({ name, dosTime, crc, packedSize, size }: Written, extraLength: number): Buffer {
	const version = extraLength > 0 ? VERSION_64 : VERSION

	return numbers(
		[2, 2, 2, 4, 4, 4, 4, 2, 2],
		[version, SIZES_FOLLOW_AND_NAMES_ARE_UTF8, DEFLATE, dosTime, crc, packedSize, size, name.length, extraLength]
	)
}

function directoryLine(entry: Written): Buffer {
	const is64 = Math.max(entry.packedSize, entry.offset) >= MOST_32
	const extra = is64 ? numbers([2, 2, 8, 8, 8], [1, 24, entry.size, entry.packedSize, entry.offset]) : Buffer.of()
	const shown = is64 ? { ...entry, size: MOST_32, packedSize: MOST_32, offset: MOST_32 } : entry

	return Buffer.concat([
		numbers([4, 2], [0x02014b50, MADE_ON_UNIX | VERSION_64]),
		description(shown, extra.length),
		numbers([2, 2, 2, 4, 4], [0, 0, 0, PLAIN_FILE, shown.offset]),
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

/** Fills in the entry's checksum and sizes. It yields nothing until the body is being read, so that an aborted ZIP closes the body. */
async function* entryBytes(entry: Written, body: ZipEntry["body"]): AsyncGenerator<Buffer> {
	const pending = [numbers([4], [0x04034b50]), description(entry, 0), entry.name]

	for await (const piece of body) {
		for (let start = 0; start < piece.length; start += MOST_16) {
			const block = piece.subarray(start, start + MOST_16)
			const header = numbers([1, 2, 2], [0, block.length, MOST_16 - block.length])

			entry.crc = crc32(block, entry.crc)
			entry.size += block.length
			entry.packedSize += header.length + block.length

			yield Buffer.concat([...pending.splice(0), header, block])
		}
	}

	entry.packedSize += LAST_BLOCK.length

	const width = entry.packedSize >= MOST_32 ? 8 : 4

	yield Buffer.concat([...pending, LAST_BLOCK, numbers([4, 4, width, width], [0x08074b50, entry.crc, entry.packedSize, entry.size])])
}

async function* archiveBytes(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Buffer> {
	const directory = createSpool()
	let [count, offset, directorySize] = [0, 0, 0]

	try {
		for await (const { name, savedAt, body } of entries) {
			const entry = { name: Buffer.from(name), dosTime: dosTimeOf(savedAt), offset, crc: 0, size: 0, packedSize: 0 }

			for await (const bytes of entryBytes(entry, body)) {
				offset += bytes.length

				yield bytes
			}

			const line = directoryLine(entry)

			count++
			directorySize += line.length

			await directory.add(line)
		}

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
