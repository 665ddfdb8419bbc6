import { EXCEL_MIME, WORD_MIME, type TextPreview } from "@bcs/shared/api/previews"
import { MAX_TEXT_LENGTH } from "@/platform/decoder/limits"

async function textOfWord(bytes: Buffer): Promise<string> {
	const { default: mammoth } = await import("mammoth")

	return (await mammoth.extractRawText({ buffer: bytes })).value.replaceAll("\n\n", "\n")
}

function textOfCell(cell: unknown): string {
	if (cell instanceof Date) {
		// A spreadsheet's dates have no zone, and the library hands them over as UTC.
		return cell.toISOString().slice(0, 16).replace("T00:00", "").replace("T", " ")
	}

	// Excel shows 15 digits, which hides the noise of binary fractions.
	return String(typeof cell === "number" ? Number(cell.toPrecision(15)) : (cell ?? ""))
}

async function textOfExcel(bytes: Buffer): Promise<string> {
	const { default: readExcelFile } = await import("read-excel-file/node")
	const sheets = await readExcelFile(bytes)

	return sheets
		.map(({ sheet, data }) => [`[${sheet}]`, ...data.map(row => row.map(textOfCell).join("\t").trimEnd())].join("\n"))
		.join("\n\n")
}

async function textOfPlainFile(bytes: Buffer): Promise<string> {
	const { default: encoding } = await import("encoding-japanese")

	// Japanese Windows saves text and CSV in Shift_JIS as often as in UTF-8.
	return encoding.convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" }).replace(/^\ufeff/, "")
}

const READERS: Record<string, (bytes: Buffer) => Promise<string>> = { [WORD_MIME]: textOfWord, [EXCEL_MIME]: textOfExcel }

export async function extractText(bytes: Buffer, mime: string): Promise<TextPreview> {
	const text = (await (READERS[mime] ?? textOfPlainFile)(bytes)).replaceAll("\r\n", "\n")

	return { text: text.slice(0, MAX_TEXT_LENGTH).replace(/\p{Cs}$/u, ""), truncated: text.length > MAX_TEXT_LENGTH }
}
