import { sumBy } from "es-toolkit"
import type { PDFPageProxy } from "pdfjs-dist"
import { loadPdfJs } from "@/platform/previews/openPdf"

type Picture = { area: number; pixels: number; glyphsBefore: number; opaqueId?: string }
type Paint = { pictures: Picture[]; glyphs: number }

const INVISIBLE_TEXT_MODES = [3, 7]

// More than a scanner app's watermark, and fewer than any invoice.
const WRITTEN_GLYPHS = 60

// The share of the page, along each edge, where a fax service or a timestamp adds its line.
const MARGIN = 0.06

/** The pictures on a page and the count of its inked characters, in the order of painting. */
async function paintOn(page: PDFPageProxy): Promise<Paint> {
	const { OPS } = await loadPdfJs()
	const { fnArray, argsArray } = await page.getOperatorList()
	const paint: Paint = { pictures: [], glyphs: 0 }

	let state = { area: 1, isInked: true, ca: 1, BM: "source-over" }

	const saved: (typeof state)[] = []

	for (const [index, operator] of fnArray.entries()) {
		const args = argsArray[index]
		const picture = { area: state.area, glyphsBefore: paint.glyphs }

		if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) {
			saved.push(state)
		}

		if (operator === OPS.transform || (operator === OPS.paintFormXObjectBegin && args[0])) {
			const [a, b, c, d] = operator === OPS.transform ? args : args[0]

			state = { ...state, area: state.area * Math.abs(a * d - b * c) }
		} else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
			state = saved.pop() ?? state
		} else if (operator === OPS.setGState) {
			state = { ...state, ...Object.fromEntries(args[0]) }
		} else if (operator === OPS.setTextRenderingMode) {
			state = { ...state, isInked: !INVISIBLE_TEXT_MODES.includes(args[0]) }
		} else if (operator === OPS.showText && state.isInked && state.ca > 0) {
			paint.glyphs += sumBy<{ unicode?: string }>(args[0], glyph =>
				glyph.unicode?.trim() === "" || typeof glyph === "number" ? 0 : 1
			)
		} else if (operator === OPS.paintImageXObject) {
			const isSolid = state.ca === 1 && state.BM === "source-over"

			paint.pictures.push({ ...picture, pixels: args[1] * args[2], opaqueId: isSolid ? args[0] : undefined })
		} else if (operator === OPS.paintImageMaskXObject || operator === OPS.paintInlineImageXObject) {
			paint.pictures.push({ ...picture, pixels: args[0].width * args[0].height })
		}
	}

	return paint
}

/** A watermark laid over real text has an alpha channel, and hides nothing. */
async function hidesWhatIsUnder(page: PDFPageProxy, { opaqueId }: Picture): Promise<boolean> {
	if (!opaqueId) {
		return false
	}

	const { ImageKind } = await loadPdfJs()
	const store = opaqueId.startsWith("g_") ? page.commonObjs : page.objs
	const image = await new Promise<{ kind: number } | null>(resolve => store.get(opaqueId, resolve))

	return image !== null && image.kind !== ImageKind.RGBA_32BPP
}

/** Some programs put their recognised text down first, and the picture on top of it. */
async function glyphsUnderPictures(page: PDFPageProxy, pictures: Picture[], pageArea: number): Promise<number> {
	let covered = 0

	for (const picture of pictures.filter(({ glyphsBefore }) => glyphsBefore > 0).reverse()) {
		covered += (await hidesWhatIsUnder(page, picture)) ? picture.area : 0

		if (covered > 0.5 * pageArea) {
			return picture.glyphsBefore
		}
	}

	return 0
}

async function glyphsInMargins(page: PDFPageProxy): Promise<number> {
	const view = page.getViewport({ scale: 1 })
	const { items } = await page.getTextContent()

	return sumBy(items, item => {
		if (!("str" in item)) {
			return 0
		}

		const [x, y] = view.convertToViewportPoint(item.transform[4], item.transform[5])
		const runsDown = Math.abs(item.transform[1]) > Math.abs(item.transform[0]) === (view.rotation % 180 === 0)
		const across = runsDown ? x / view.width : y / view.height

		return Math.min(across, 1 - across) < MARGIN ? item.str.replace(/\s/g, "").length : 0
	})
}

/** Such a picture may be a printed form, with only the values as text over it. */
export async function isOnLargePicture(page: PDFPageProxy): Promise<boolean> {
	const { width, height } = page.getViewport({ scale: 1 })

	return sumBy((await paintOn(page)).pictures, picture => picture.area) > 0.25 * width * height
}

/**
 * The pixels to a point of the picture that a PDF page is made of, or null for a page that was born digital.
 * Hidden text and a fax's header do not make it born digital, and a letterhead behind real text does not make it a scan.
 */
export async function scannedDensityOf(page: PDFPageProxy): Promise<number | null> {
	const { width, height } = page.getViewport({ scale: 1 })
	const { pictures, glyphs } = await paintOn(page)
	const covered = sumBy(pictures, picture => picture.area)

	if (covered <= 0.1 * width * height) {
		return null
	}

	const shown = glyphs - (await glyphsUnderPictures(page, pictures, width * height))
	const written = shown > 0 ? shown - (await glyphsInMargins(page)) : 0
	const isScan = written <= 0 || (written < WRITTEN_GLYPHS && covered > 0.5 * width * height)

	return isScan ? Math.sqrt(sumBy(pictures, picture => picture.pixels) / covered) : null
}
