import { pipeline, Readable } from "node:stream"
import { stringify, type Options } from "csv-stringify"
import { stringify as stringifyNow } from "csv-stringify/sync"

export type CsvCell = string | number | null

/** CSV as Japanese Excel opens it: UTF-8 with a byte-order mark, CRLF, and no cell that runs as a formula. */
const FOR_EXCEL: Options = { bom: true, record_delimiter: "windows", escape_formulas: true, quoted_match: /[\r\n]/ }

export function csvLine(row: CsvCell[], { isHeader = false } = {}): Buffer {
	return Buffer.from(stringifyNow([row], { ...FOR_EXCEL, bom: isHeader }))
}

export function csvStream(header: string[], rows: AsyncIterable<CsvCell[]>): Readable {
	const writer = stringify(FOR_EXCEL)

	writer.write(header)

	// A failure destroys the writer, which is how its reader learns of it.
	return pipeline(Readable.from(rows), writer, () => undefined)
}
