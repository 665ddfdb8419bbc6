import type { PDFPageProxy } from "pdfjs-dist"
import { loadPdfJs } from "@/platform/previews/openPdf"

const INVISIBLE_TEXT = 3

// More than a scanner app's watermark, and fewer than any invoice.
const WRITTEN_GLYPHS = 60

/**
 * The pixels to a point of the picture that a PDF page is made of, or null for a page that was born digital.
 * A scanner's invisible text layer does not make it so, and a letterhead behind real text does not make it a scan.
 */
export async function scannedDensityOf(page: PDFPageProxy): Promise<number | null> {
	const { OPS } = await loadPdfJs()
	const { fnArray, argsArray } = await page.getOperatorList()
	const { width, height } = page.getViewport({ scale: 1 })
	const saved: number[] = []

	let area = 1
	let isVisible = true
	let glyphs = 0
	let covered = 0
	let pixels = 0

	for (const [index, operator] of fnArray.entries()) {
		const args = argsArray[index]

		if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) {
			saved.push(area)
		}

		if (operator === OPS.transform || (operator === OPS.paintFormXObjectBegin && args[0])) {
			const [a, b, c, d] = operator === OPS.transform ? args : args[0]

			area *= Math.abs(a * d - b * c)
		} else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
			area = saved.pop() ?? 1
		} else if (operator === OPS.setTextRenderingMode) {
			isVisible = args[0] !== INVISIBLE_TEXT
		} else if (operator === OPS.showText && isVisible) {
			glyphs += args[0].length
		} else if (operator === OPS.paintImageXObject || operator === OPS.paintImageMaskXObject) {
			covered += area
			pixels += operator === OPS.paintImageXObject ? args[1] * args[2] : args[0].width * args[0].height
		}
	}

	const isPicture = covered > (glyphs === 0 ? 0.1 : 0.5) * width * height

	return isPicture && glyphs < WRITTEN_GLYPHS ? Math.sqrt(pixels / covered) : null
}
