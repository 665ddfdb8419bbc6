import { degrees, PDFDocument, rgb, type PDFPage } from "pdf-lib"
import { expect, test } from "vitest"
import { invoiceLines, pdfOf } from "@/testing/documents"
import { statedPiece } from "@/recognition/layout/statedText"
import { readPages } from "./readPages"

const read = (pdf: Buffer) => readPages(pdf, { today: "2027-01-06" })

async function invoiceWith(draw: (page: PDFPage, document: PDFDocument) => void) {
	const document = await PDFDocument.create()
	const page = document.addPage([595, 842])

	page.setFontSize(12)
	page.drawText("Invoice", { x: 50, y: 760, size: 24 })
	page.drawText("Invoice date", { x: 50, y: 700 })
	page.drawText("Total", { x: 50, y: 650 })
	page.drawText("Tel 03-5550-0123", { x: 50, y: 100 })
	draw(page, document)

	return Buffer.from(await document.save())
}

test("filled form fields are read, and hidden ones are not", async () => {
	const pdf = await invoiceWith((page, document) => {
		for (const [text, y, hidden] of [
			["2026-05-25", 695, false],
			["JPY 124,300", 645, false],
			["Amount due JPY 1,000", 500, true]
		] as const) {
			const field = document.getForm().createTextField(`at${y}`)

			field.setText(text)
			field.addToPage(page, { x: 200, y, width: 200, height: 18, hidden })
		}
	})

	expect(await read(pdf)).toMatchObject({ txDate: "2026-05-25", amountYen: 124_300 })
})

test("text that is white, or was painted over, gives way to what shows", async () => {
	const white = rgb(1, 1, 1)

	const pdf = await invoiceWith(page => {
		page.drawText("2026-05-25", { x: 200, y: 700 })
		page.drawText("Amount due JPY 1,000", { x: 50, y: 500, color: white })
		page.drawText("JPY 99,000", { x: 200, y: 650 })
		page.drawRectangle({ x: 190, y: 640, width: 120, height: 30, color: white })
		page.drawText("JPY 88,000", { x: 201, y: 650 })
	})

	expect(await read(pdf)).toMatchObject({ amountYen: 88_000, alternatives: { amountYen: [] } })
})

test("digits that each lean their own way are one figure", async () => {
	const pdf = await invoiceWith(page => {
		for (const [index, digit] of Array.from("¥15,950").entries()) {
			page.drawText(digit, { x: 300 + 7 * index, y: 650, rotate: degrees(index % 2 ? 4 : -3) })
		}
	})

	expect(await read(pdf)).toMatchObject({ amountYen: 15_950 })
})

test("the total is found on a middle page, past a page's own sum and before the terms", async () => {
	const first = [...invoiceLines().slice(0, 6), "保守料\t¥30,000", "合計\t¥30,000", "\t次ページへ続く"]
	const items = ["配送料\t¥20,000"]
	const terms = ["発行日 2026年4月1日", "再配送の合計金額は5,500円です"]

	expect(await read(pdfOf(first, items, ["消費税\t¥5,000", "ご請求金額\t¥55,000"], terms))).toMatchObject({
		txDate: "2026-10-31",
		amountYen: 55_000
	})
})

test("radicals are read as their kanji", () => {
	expect(statedPiece("⻄⻑⾕⻘果 神⼾ ⽬⿊ 合計⾦額", { left: 0, right: 1, middle: 0, height: 1 }).text).toBe(
		"西長谷青果 神戸 目黒 合計金額"
	)
})
