import { PassThrough, type Readable } from "node:stream"
import { formatInJapan } from "@bcs/shared/rules/japanTime"
import ZipStream from "zip-stream"

export type ZipEntry = { name: string; savedAt: Date | string; body: Readable }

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

	async function write(): Promise<void> {
		for await (const entry of entries) {
			await append(entry)
		}

		zip.finalize()
	}

	zip.on("error", error => output.destroy(error)).pipe(output)
	output.once("close", () => abandon?.())
	write().catch(error => output.destroy(error))

	return output
}
