import { PDFDocument } from "@napi-rs/canvas"
import encoding from "encoding-japanese"
import MailComposer from "nodemailer/lib/mail-composer"
import type Mail from "nodemailer/lib/mailer"
import "./documents"
import { excelFileOf, wordFileWith } from "./officeFiles"
import type { Line } from "./variedVouchers"

/** How a PDF's writer puts text down. Bold is faked by printing twice, a hair apart. */
export type Printing = "plain" | "by character" | "bold by line" | "bold by character"

export function pdfOfLines(lines: Line[], printing: Printing = "plain"): Buffer {
	const document = new PDFDocument()
	const page = document.beginPage(842, 842)

	for (const [row, { cells, isLarge }] of lines.entries()) {
		page.font = `${isLarge ? 16 : 10}px Print`

		for (const [column, cell] of cells.entries()) {
			let left = cells.length > 3 && column > 0 ? 150 + 36 * column : 40 + 260 * column

			for (const part of printing.endsWith("character") ? cell : [cell]) {
				for (const shift of printing.startsWith("bold") ? [0, 0.4] : [0]) {
					page.fillText(part, left + shift, 70 + 28 * row)
				}

				left += page.measureText(part).width
			}
		}
	}

	document.endPage()

	return document.close()
}

export function excelOfLines(lines: Line[]): Buffer {
	return excelFileOf(
		"Sheet1",
		lines.map(({ cells }) => cells)
	)
}

/** A line of one cell is a paragraph, whose alignment the text does not keep. */
export function wordOfLines(lines: Line[]): Buffer {
	const paragraph = (text: string) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`
	const tableRow = (cells: string[]) => `<w:tbl><w:tr>${cells.map(cell => `<w:tc>${paragraph(cell)}</w:tc>`).join("")}</w:tr></w:tbl>`

	return wordFileWith(lines.map(({ cells }) => (cells.filter(Boolean).length > 1 ? tableRow(cells) : paragraph(cells.join("")))).join(""))
}

export function mailOf(mail: Mail.Options): Promise<Buffer> {
	return new MailComposer({ from: "billing@example.com", subject: "お知らせ", date: "2026-12-24T16:00:00Z", ...mail }).compile().build()
}

export function htmlMailOfLines(lines: Line[]): Promise<Buffer> {
	const rows = lines.map(({ cells }) => `<tr>\n${cells.map(cell => `<td>\n<span>${cell}</span>\n</td>`).join("\n")}</tr>`)

	return mailOf({ html: `<style>td { width: 120px }</style><table><tr><td><table>${rows.join("\n")}</table></td></tr></table>` })
}

export function plainMailIn(charset: "ISO-2022-JP" | "Shift_JIS" | "EUC-JP", text: string): Buffer {
	const to = ({ "ISO-2022-JP": "JIS", Shift_JIS: "SJIS", "EUC-JP": "EUCJP" } as const)[charset]
	const head = `From: billing@example.com\r\nSubject: Notice\r\nContent-Type: text/plain; charset=${charset}\r\n\r\n`

	return Buffer.concat([Buffer.from(head), Buffer.from(encoding.convert(encoding.stringToCode(text), { from: "UNICODE", to }))])
}
