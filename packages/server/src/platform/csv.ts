import { stringify } from "csv-stringify/sync"

export type CsvCell = string | number | null

/** CSV as Japanese Excel opens it: UTF-8 with a byte-order mark, CRLF, and no cell that runs as a formula. */
export function csvLines(rows: CsvCell[][], { isHeader = false } = {}): Buffer {
	return Buffer.from(stringify(rows, { bom: isHeader, record_delimiter: "windows", escape_formulas: true, quoted_match: /[\r\n]/ }))
}
