import { PassThrough, type Readable } from "node:stream"
import { pipeline } from "node:stream/promises"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import ZipStream from "zip-stream"
import { createSpool } from "./spool"

export type ZipEntry = { name: string; savedAt: Date | string; body: Readable }

/** The writer would keep every entry in memory for the archive's directory. These of its parts let the directory be spooled instead. */
type Internals = {
	offset: number
	_entries: unknown[] | { length: number; forEach: () => void }
	_writeCentralFileHeader: (this: { write: (piece: Buffer | string) => void }, entry: unknown) => void
}

function takeDirectoryRecord(zip: Internals): Buffer {
	const pieces: Buffer[] = []

	zip._writeCentralFileHeader.call({ write: piece => pieces.push(Buffer.from(piece)) }, (zip._entries as unknown[]).pop())

	return Buffer.concat(pieces)
}

/** A ZIP that asks for each entry when the reader has taken the one before. A failure destroys it, so a broken archive never looks whole. */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
	// Pictures and PDFs do not shrink. Deflate at level 0 costs nothing, and more programs read it from a stream than plain storing.
	const zip = new ZipStream({ zlib: { level: 0 } })
	const internals = zip as unknown as Internals
	const output = new PassThrough()
	const directory = createSpool()
	let abandon: (() => void) | undefined

	function append({ name, savedAt, body }: ZipEntry): Promise<void> {
		// A ZIP's times have no zone. The writer takes a date's UTC fields, and these are Japan's.
		const date = new Date(formatInJapan(savedAt, "yyyy-MM-dd'T'HH:mm:ss'Z'"))

		return new Promise((resolve, reject) => {
			abandon = () => {
				body.destroy()
				reject(new Error("the archive's reader has gone"))
			}

			body.once("error", reject)

			if (output.destroyed) {
				return abandon()
			}

			zip.entry(body, { name, date, store: false }, error => (error ? reject(error) : resolve()))
		})
	}

	async function write(): Promise<void> {
		let [count, directoryBytes] = [0, 0]

		for await (const entry of entries) {
			await append(entry)

			const record = takeDirectoryRecord(internals)

			count++
			directoryBytes += record.length

			await directory.add(record)
		}

		const directoryOffset = internals.offset

		await pipeline(directory.read(), zip, { end: false })

		// To close the archive, the writer counts the entries and measures how far writing their records takes it.
		internals.offset = directoryOffset
		internals._entries = { length: count, forEach: () => (internals.offset += directoryBytes) }
		zip.finalize()
	}

	zip.on("error", error => output.destroy(error)).pipe(output)
	output.once("close", () => {
		abandon?.()
		zip.destroy()
	})

	write()
		.finally(directory.close)
		.catch(error => output.destroy(error))

	return output
}
