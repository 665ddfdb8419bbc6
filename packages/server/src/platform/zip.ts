import { PassThrough, type Readable } from "node:stream"
import { setImmediate } from "node:timers/promises"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import ZipStream from "zip-stream"

export type ZipEntry = { name: string; savedAt: Date | string; body: Readable }

const PIECES_AT_ONCE = 4096

/** A ZIP that asks for each entry when the reader has taken the one before. A failure destroys it, so a broken archive never looks whole. */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
	// Pictures and PDFs do not shrink. Deflate at level 0 costs nothing, and more programs read it from a stream than plain storing.
	const zip = new ZipStream({ zlib: { level: 0 } })
	const output = new PassThrough()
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

	// The writer puts out the whole directory at once, in 19 pieces an entry. Queued one by one, they would take 7 KB an entry.
	async function finish(): Promise<void> {
		const pieces: Buffer[] = []

		zip.unpipe()
		zip.on("data", (piece: Buffer) => pieces.push(piece) === PIECES_AT_ONCE && output.write(Buffer.concat(pieces.splice(0))))
		zip.once("end", () => output.end(Buffer.concat(pieces))).resume()

		await setImmediate()

		zip.finalize()
	}

	async function write(): Promise<void> {
		for await (const entry of entries) {
			await append(entry)
		}

		await finish()
	}

	zip.on("error", error => output.destroy(error)).pipe(output)
	output.once("close", () => abandon?.())
	write().catch(error => output.destroy(error))

	return output
}
