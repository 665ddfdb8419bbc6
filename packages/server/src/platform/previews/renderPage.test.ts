import { PDFDocument, PDFName, PDFString } from "pdf-lib"
import sharp from "sharp"
import { expect, test } from "vitest"
import { pictureOf, receiptLines } from "@/testing/documents"
import { renderPage } from "./renderPage"

async function drawn(bytes: Buffer) {
	const { image } = await renderPage(bytes, 1, "page")

	return sharp(image)
}

test.each([
	[204, 98, [408, 408]],
	[200, 400, [816, 196]],
	[300, 300, [408, 196]]
])("a TIFF of %i by %i dpi keeps the paper's shape", async (across, down, size) => {
	const fax = sharp({ create: { width: 408, height: 196, channels: 3, background: "white" } })
	const { width, height } = await (await drawn(await fax.tiff({ xres: across / 25.4, yres: down / 25.4 }).toBuffer())).metadata()

	expect([width, height]).toEqual(size)
})

test.each([2, 12, 200])("a JPEG that lacks its last %i bytes is drawn", async missing => {
	const photo = pictureOf(receiptLines())
	const top = async (bytes: Buffer) => (await drawn(bytes)).extract({ left: 0, top: 0, width: 720, height: 400 }).raw().toBuffer()

	expect((await top(photo.subarray(0, -missing))).equals(await top(photo))).toBe(true)
})

/** The box around the ink of one character, in hundredths of its cell. Its font is not embedded. */
async function inkOf(character: string, direction: "H" | "V") {
	const document = await PDFDocument.create()
	const page = document.addPage([100, 100])
	const BaseFont = "HeiseiMin-W3"
	const CIDSystemInfo = { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Japan1"), Supplement: 2 }
	const FontDescriptor = { Type: "FontDescriptor", FontName: BaseFont, Flags: 6 }
	const DescendantFonts = [{ Type: "Font", Subtype: "CIDFontType0", BaseFont, CIDSystemInfo, FontDescriptor, DW: 1000 }]
	const font = document.context.obj({ Type: "Font", Subtype: "Type0", BaseFont, Encoding: `UniJIS-UCS2-${direction}`, DescendantFonts })
	const content = `BT /F 100 Tf ${direction === "V" ? "50 100" : "0 12"} Td <${character.charCodeAt(0).toString(16)}> Tj ET`

	page.node.setFontDictionary(PDFName.of("F"), document.context.register(font))
	page.node.addContentStream(document.context.register(document.context.stream(content)))

	const { image } = await renderPage(Buffer.from(await document.save()), 1, "thumbnail")
	const pixels = await sharp(image).resize(100, 100).greyscale().raw().toBuffer()
	const inked = [...pixels.keys()].filter(index => pixels[index] < 128)
	const [across, down] = [inked.map(index => index % 100), inked.map(index => Math.floor(index / 100))]
	const [left, right, top, bottom] = [Math.min(...across), Math.max(...across), Math.min(...down), Math.max(...down)]

	return { isUpperRight: left > 50 && bottom < 50 && inked.length > 0, isTall: bottom - top > right - left }
}

test("punctuation in vertical Japanese takes its vertical form and place, and only there", async () => {
	for (const character of "、。") {
		expect([(await inkOf(character, "V")).isUpperRight, (await inkOf(character, "H")).isUpperRight]).toEqual([true, false])
	}

	for (const [character, isTall] of Object.entries({ ー: true, "…": true, "「": false, "（": false })) {
		expect([character, (await inkOf(character, "V")).isTall, (await inkOf(character, "H")).isTall]).toEqual([
			character,
			isTall,
			!isTall
		])
	}
})
