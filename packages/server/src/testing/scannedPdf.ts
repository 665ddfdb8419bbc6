import { PDFDocument, setTextRenderingMode, TextRenderingMode } from "pdf-lib"

export const ADDED_TEXT = ["none", "fax header", "invisible", "transparent", "under the picture"] as const

/** A scanner's PDF of one JPEG at 250 dpi, with text that is not what the paper says, added as another program would. */
export async function scannedPdfOf(jpeg: Buffer, added: (typeof ADDED_TEXT)[number] | "over the picture" = "none"): Promise<Buffer> {
	const document = await PDFDocument.create()
	const picture = await document.embedJpg(new Uint8Array(jpeg))
	const { width, height } = picture.scale(72 / 250)
	const page = document.addPage([width, height])
	const misread = "Invoice from Misread Trading Inc.\nDate of issue 2020-01-02\nTotal JPY 99,999\nThank you for your business"
	const body = { x: 10, y: height * 0.7, size: 8, lineHeight: 10 }

	if (added === "under the picture") {
		page.drawText(misread, body)
	}

	page.drawImage(picture, { width, height })

	if (added === "fax header") {
		page.drawText("2020-01-02 09:15 FROM: 03-5550-0199 TO: 06-5550-0100 Internet Fax Service No.000123 P.001/001", {
			x: 4,
			y: height - 5,
			size: 4
		})
	} else if (added === "invisible" || added === "transparent" || added === "over the picture") {
		page.pushOperators(setTextRenderingMode(added === "invisible" ? TextRenderingMode.Invisible : TextRenderingMode.Fill))
		page.drawText(misread, { ...body, opacity: added === "transparent" ? 0 : 1 })
	}

	return Buffer.from(await document.save())
}
