import { range, sortBy, sumBy } from "es-toolkit"
import { Image } from "paddleocr"
import type { ScanQuality } from "@/platform/decoder/results"
import { scaleFor, type Page } from "@/platform/previews/pages"
import { withPages } from "@/platform/previews/withPages"
import { formatOf } from "./formats/formatOf"
import { againstPaper, pixelsOf } from "./layout/pixels"
import { scannedDensityOf } from "./scannedImage"

const MAX_PAGES_INSPECTED = 10
const SAMPLE_PIXELS = 2_000_000
const A4_AT_200_DPI = 3_800_000

// The ink of ordinary print is about 2.4 mm high, and that of fine print 1.6 mm.
const PRINT_AT_200_DPI = 19
const FINE_PRINT_AT_200_DPI = 12.5

/** A colour scan of a black and white page still has tinted paper and fringes. A grey one has none at all. */
function hasColour({ data }: Image): boolean {
	let tinted = 0

	for (let at = 0; at < data.length; at += 3) {
		const [red = 0, green = 0, blue = 0] = [data[at], data[at + 1], data[at + 2]]

		tinted += Math.abs(red - green) + Math.abs(green - blue) > 2 ? 1 : 0
	}

	return tinted > data.length / 3 / 5000
}

/** The size of a typical character, from the blots of ink on the page. Null when there is too little print to tell. */
async function printSizeIn(picture: Image): Promise<number | null> {
	const { data, width, height } = await againstPaper(picture, 0.9)

	const blots = new Image(
		width,
		height,
		1,
		data.map(value => (value < 215 ? 255 : 0))
	)
		.contours({ minArea: 8 })
		.filter(blot => blot.width < 3 * blot.height && blot.height < 3 * blot.width)
		.map(blot => ({ size: Math.max(blot.width, blot.height) }))
		.filter(({ size }) => size < Math.min(width, height) / 10)

	// Weighted by size, since a kanji falls apart into several small blots.
	let remaining = 0.6 * sumBy(blots, blot => blot.size)

	return blots.length < 30 ? null : (sortBy(blots, ["size"]).find(({ size }) => (remaining -= size) <= 0)?.size ?? null)
}

async function inspectPage(page: Page, density: number): Promise<Omit<ScanQuality, "bornDigital">> {
	const scale = Math.min(density, scaleFor(page, SAMPLE_PIXELS))
	const sample = await pixelsOf(await page.draw(scale))
	const printSize = await printSizeIn(sample)
	const wouldFillA4 = page.width * page.height * density ** 2 >= A4_AT_200_DPI

	return {
		colour: hasColour(sample),
		lowResolution:
			printSize === null ? !wouldFillA4 : (printSize * density) / scale < (wouldFillA4 ? FINE_PRINT_AT_200_DPI : PRINT_AT_200_DPI)
	}
}

/** A photograph's stated dpi means nothing and the paper's size is unknown, so resolution is judged by the size of the print. */
export async function inspectScan(bytes: Buffer): Promise<ScanQuality> {
	if (formatOf(bytes) !== "pages") {
		return { bornDigital: true, lowResolution: false, colour: true }
	}

	return withPages(bytes, async pages => {
		const inspected = Math.min(pages.count, MAX_PAGES_INSPECTED)
		const scans = []

		for (const index of range(inspected)) {
			const page = await pages.page(index + 1)
			const density = page.pdf ? await scannedDensityOf(page.pdf) : 1

			if (density !== null) {
				scans.push(await inspectPage(page, density))
			}
		}

		return {
			bornDigital: scans.length < inspected,
			lowResolution: scans.some(scan => scan.lowResolution),
			colour: scans.every(scan => scan.colour)
		}
	})
}
