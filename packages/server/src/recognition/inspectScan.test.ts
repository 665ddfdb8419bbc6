import { PDFDocument } from "pdf-lib"
import sharp from "sharp"
import { expect, test } from "vitest"
import { invoiceLines, pdfOf, pictureOf, receiptLines } from "@/testing/documents"
import { ADDED_TEXT, scannedPdfOf } from "@/testing/scannedPdf"
import { inspectScan } from "./inspectScan"

const paper = pictureOf(receiptLines())

test.each(ADDED_TEXT)("a scanner's PDF is a scan, and is judged as one, with added text: %s", async added => {
	const grey = await sharp(paper).greyscale().resize(400).toBuffer()

	expect(await inspectScan(await scannedPdfOf(paper, added))).toEqual({ bornDigital: false, lowResolution: false, colour: true })
	expect(await inspectScan(await scannedPdfOf(grey, added))).toEqual({ bornDigital: false, lowResolution: true, colour: false })
})

test("real text on a letterhead is born digital", async () => {
	expect(await inspectScan(await scannedPdfOf(paper, "over the picture"))).toMatchObject({ bornDigital: true })
})

test("real text under a watermark is born digital", async () => {
	const document = await PDFDocument.load(pdfOf(invoiceLines()))
	const veil = sharp({ create: { width: 50, height: 50, channels: 4, background: "#ff000020" } })

	document.getPage(0).drawImage(await document.embedPng(await veil.png().toBuffer()), document.getPage(0).getSize())

	expect(await inspectScan(Buffer.from(await document.save()))).toMatchObject({ bornDigital: true })
})

test("an invoice with a scanned receipt attached is born digital", async () => {
	const document = await PDFDocument.load(pdfOf(invoiceLines()))
	const [attached] = await document.copyPages(await PDFDocument.load(await scannedPdfOf(paper)), [0])

	document.addPage(attached)

	expect(await inspectScan(Buffer.from(await document.save()))).toMatchObject({ bornDigital: true })
})
