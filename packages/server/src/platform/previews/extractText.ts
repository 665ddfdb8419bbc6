import { EXCEL_MIME, POWERPOINT_MIME, WORD_MIME, type TextPreview } from "@bcs/shared/api/previews"
import encoding, { type Encoding } from "encoding-japanese"
import { MAX_TEXT_LENGTH } from "@/platform/decoder/limits"
import { textOfSlides, textOfWord } from "./office/documentText"
import { readSheets } from "./office/readSheets"

const EUC_JP_HIRAGANA = 0xa4

function textOfPlainFile(bytes: Buffer): string {
	// A bank's half-width katakana in Shift_JIS can be valid EUC-JP too, and the first encoding that fits is taken.
	const legacy: Encoding[] = bytes.includes(EUC_JP_HIRAGANA) ? ["EUCJP", "SJIS"] : ["SJIS", "EUCJP"]
	const from = encoding.detect(bytes, ["UTF32", "UTF16", "ASCII", "JIS", "UTF8", ...legacy]) || "AUTO"

	return encoding.convert(bytes, { from, to: "UNICODE", type: "string" }).replace(/^\ufeff/, "")
}

const READERS: Record<string, (bytes: Buffer) => string> = { [WORD_MIME]: textOfWord, [POWERPOINT_MIME]: textOfSlides }

export async function extractText(bytes: Buffer, mime: string): Promise<TextPreview> {
	const read = mime === EXCEL_MIME ? readSheets(bytes) : { text: (READERS[mime] ?? textOfPlainFile)(bytes), truncated: false }
	const text = read.text.replaceAll("\r\n", "\n")

	return {
		...read,
		text: text.slice(0, MAX_TEXT_LENGTH).replace(/\p{Cs}$/u, ""),
		truncated: read.truncated || text.length > MAX_TEXT_LENGTH
	}
}
