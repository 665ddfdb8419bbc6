import type { ReadingOptions, VoucherReading } from "@/platform/decoder/results"
import { formatOf } from "./formats/formatOf"
import { readMail } from "./formats/readMail"
import { readExcel, readWord } from "./formats/readOffice"
import { readPages } from "./formats/readPages"
import { readPint } from "./formats/readPint"

const READERS = { pages: readPages, excel: readExcel, word: readWord, xml: readPint }

/** An attachment that is locked, damaged or of another kind leaves the mail itself to be read. */
async function readAttachment(bytes: Buffer, options: ReadingOptions): Promise<VoucherReading | null> {
	try {
		const format = formatOf(bytes)

		// A forwarded mail is read without its own attachments, which bounds the work.
		return await (format === "mail" ? readMail(bytes, options, async () => null) : READERS[format](bytes, options))
	} catch {
		return null
	}
}

export async function readVoucher(bytes: Buffer, options: ReadingOptions): Promise<VoucherReading> {
	const format = formatOf(bytes)

	return format === "mail" ? readMail(bytes, options, attached => readAttachment(attached, options)) : READERS[format](bytes, options)
}
