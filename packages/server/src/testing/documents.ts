import { createCanvas, GlobalFonts, PDFDocument, type SKRSContext2D } from "@napi-rs/canvas"
import { japaneseFontFile } from "@/platform/decoder/packageFile"

/** A line of print. A tab parts a label at the left from a value at the right, "^" centres it, and "#" makes it large. */
export type Lines = string[]

GlobalFonts.registerFromPath(japaneseFontFile(), "Print")

const LINE_HEIGHT = 48
const MARGIN = 40

function heightOf(lines: Lines) {
	return 2 * MARGIN + lines.reduce((sum, line) => sum + LINE_HEIGHT * (line.includes("#") ? 1.6 : 1), 0)
}

function print(context: Pick<SKRSContext2D, "fillStyle" | "font" | "fillText" | "measureText">, lines: Lines, width: number) {
	let y = MARGIN

	context.fillStyle = "#1c1b22"

	for (const line of lines) {
		const scale = line.includes("#") ? 1.6 : 1
		const [left = "", right = ""] = line.replace(/[#^]/g, "").split("\t")

		y += LINE_HEIGHT * scale
		context.font = `${30 * scale}px Print`
		context.fillText(left, line.includes("^") ? (width - context.measureText(left).width) / 2 : MARGIN, y - 12)
		context.fillText(right, width - MARGIN - context.measureText(right).width, y - 12)
	}
}

/** A colour scan, at about 250 dpi. */
export function pictureOf(lines: Lines, { width = 720, format = "jpeg" as "jpeg" | "png" } = {}): Buffer {
	const canvas = createCanvas(width, Math.round(heightOf(lines)))
	const context = canvas.getContext("2d")

	context.fillStyle = "#fbf8ee"
	context.fillRect(0, 0, canvas.width, canvas.height)
	print(context, lines, width)

	return format === "png" ? canvas.toBuffer("image/png") : canvas.toBuffer("image/jpeg", 90)
}

/** A PDF that is born digital. Its text layer is read in a moment, without loading the recognition models. */
export function pdfOf(...pages: Lines[]): Buffer {
	const document = new PDFDocument()

	for (const lines of pages) {
		print(document.beginPage(1200, Math.max(1697, heightOf(lines))), lines, 1200)
		document.endPage()
	}

	return document.close()
}

function yen(amount: number) {
	return `¥${amount.toLocaleString("en")}`
}

export function receiptLines({
	shop = "さくら文具",
	date = "2026年11月6日",
	amount = 1100,
	phone = "03-5550-0123",
	registrationNumber = "T7123456789012"
} = {}): Lines {
	const tendered = Math.ceil((amount + 1) / 5000) * 5000

	return [
		`^#${shop}`,
		`^TEL ${phone}`,
		`^登録番号 ${registrationNumber}`,
		"^領収書",
		`${date} 12:34`,
		`事務用品\t${yen(amount)}`,
		`合計\t${yen(amount)}`,
		`(内消費税\t${yen(Math.floor(amount / 11))})`,
		`お預り\t${yen(tendered)}`,
		`お釣り\t${yen(tendered - amount)}`
	]
}

export function invoiceLines({
	issuer = "株式会社あおば商事",
	date = "2026年10月31日",
	amount = 55_000,
	phone = "06-5550-0456",
	registrationNumber = "T7000012050002"
} = {}): Lines {
	const tax = Math.floor(amount / 11)

	return [
		"^#請求書",
		`\t発行日 ${date}`,
		"みなと工業株式会社 御中",
		`\t${issuer}`,
		`\tTEL ${phone}`,
		`\t登録番号 ${registrationNumber}`,
		`ご請求金額 ${yen(amount)}`,
		"お支払期限 2026年11月30日",
		`小計\t${yen(amount - tax)}`,
		`消費税\t${yen(tax)}`,
		`合計\t${yen(amount)}`
	]
}

export function cardLines({ personName = "青木 花子", company = "株式会社あおば商事", email = "aoki@example.co.jp" } = {}): Lines {
	return [company, "営業部 課長", `#${personName}`, "〒100-0001 東京都千代田区千代田1-2-3", "TEL 03-5550-0123 FAX 03-5550-0124", email]
}
