import { pipeline, Readable } from "node:stream"
import { stringify } from "csv-stringify"

export type CsvCell = string | number | null

/** CSV as Japanese Excel opens it: UTF-8 with a byte-order mark, CRLF, and no cell that runs as a formula. */
export function csvStream(header: string[], rows: AsyncIterable<CsvCell[]>): Readable {
	const writer = stringify({ bom: true, record_delimiter: "windows", escape_formulas: true, quoted_match: /[\r\n]/ })

	writer.write(header)

	// A failure destroys the writer, which is how its reader learns of it.
	return pipeline(Readable.from(rows), writer, () => undefined)
}
