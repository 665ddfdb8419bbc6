import { createReadStream } from "node:fs"
import { pipeline, type Readable } from "node:stream"
import { crc32 } from "node:zlib"
import { CsvError, parse } from "csv-parse"
import { fileTypeFromFile } from "file-type"
import { openPromise, type Entry } from "yauzl"
import { OperatorError } from "@/platform/operatorError"
import { issuerIn, type IssuerRow } from "./registerRow"

const MAX_ROW_LENGTH = 20_000

/** The Finder adds a hidden copy of each name to a ZIP that it makes. */
const CSV_NAME = /^(?!__MACOSX\/).*\.csv$/i

async function* asText(bytes: Readable, entry?: Entry): AsyncGenerator<string> {
	const decoder = new TextDecoder("utf-8", { fatal: true })

	let checksum = 0

	for await (const chunk of bytes) {
		checksum = crc32(chunk, checksum)

		yield decoder.decode(chunk, { stream: true })
	}

	if (entry && checksum !== entry.crc32) {
		throw new OperatorError("It is damaged. Download it again.")
	}

	yield decoder.decode()
}

function reasonOf(error: unknown): string {
	const { code, message } = error as NodeJS.ErrnoException

	if (code === "ERR_ENCODING_INVALID_ENCODED_DATA") {
		return "It is not UTF-8. Give the file as it was downloaded."
	}

	return error instanceof CsvError ? `It is not the register's CSV: ${message}` : message
}

async function* rowsOfCsv(name: string, text: AsyncIterable<string>): AsyncGenerator<IssuerRow> {
	const parser = parse({ relax_column_count: true, max_record_size: MAX_ROW_LENGTH, record_delimiter: ["\r\n", "\n", "\r"] })

	let line = 0

	try {
		// A failure reaches the reader as the error of the last stream.
		for await (const cells of pipeline(text, parser, () => undefined) as AsyncIterable<string[]>) {
			line++

			if (cells.some(cell => cell.trim() !== "")) {
				yield issuerIn(cells, line)
			}
		}
	} catch (error) {
		throw new OperatorError(`${name}: ${reasonOf(error)}`)
	}
}

async function* rowsOfZip(path: string): AsyncGenerator<IssuerRow> {
	try {
		const zip = await openPromise(path)

		for await (const entry of zip.eachEntry()) {
			if (CSV_NAME.test(entry.fileName)) {
				yield* rowsOfCsv(`${path}, ${entry.fileName}`, asText(await zip.openReadStreamPromise(entry), entry))
			}
		}
	} catch (error) {
		throw error instanceof OperatorError ? error : new OperatorError(`${path} is damaged. Download it again. (${reasonOf(error)})`)
	}
}

/** The rows of one of the tax agency's files, a ZIP or the CSV out of it, as a stream. The signature beside the CSV is passed over. */
export async function* readRegisterFile(path: string): AsyncGenerator<IssuerRow> {
	const isZip = (await fileTypeFromFile(path))?.ext === "zip"

	let isEmpty = true

	for await (const row of isZip ? rowsOfZip(path) : rowsOfCsv(path, asText(createReadStream(path)))) {
		isEmpty = false

		yield row
	}

	if (isEmpty) {
		throw new OperatorError(`${path} has no rows of the register. Download it in CSV format, not XML or JSON.`)
	}
}
