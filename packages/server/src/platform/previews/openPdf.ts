import { type Canvas, createCanvas, GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas"
import { once } from "es-toolkit"
import type { PDFPageProxy } from "pdfjs-dist"
import sharp, { type Sharp } from "sharp"
import { MAX_PIXELS } from "@/platform/decoder/limits"
import { japaneseFontFile, packageFile } from "@/platform/decoder/packageFile"
import { sizeAt, type Pages } from "./pages"
import { drawVerticalForms } from "./verticalText"

type Surface = { canvas: Canvas; context: SKRSContext2D }

/** pdf.js draws a page's transparent layers on canvases of their own, which it takes from here. */
class CanvasFactory {
	create(width: number, height: number): Surface {
		const canvas = createCanvas(width, height)
		const context = canvas.getContext("2d")

		drawVerticalForms(context)

		return { canvas, context }
	}

	reset({ canvas }: Surface, width: number, height: number): void {
		Object.assign(canvas, { width, height })
	}

	destroy(surface: Surface): void {
		this.reset(surface, 0, 0)
	}
}

export const loadPdfJs = once(async () => {
	// Japanese PDFs often embed no font, and pdf.js then asks the canvas for one of these.
	for (const family of ["sans-serif", "serif", "monospace"]) {
		GlobalFonts.registerFromPath(japaneseFontFile(), family)
	}

	return import("pdfjs-dist/legacy/build/pdf.mjs")
})

async function draw(page: PDFPageProxy, scale: number): Promise<Sharp> {
	const viewport = page.getViewport({ scale })
	const { width, height } = sizeAt(viewport, 1)
	const { canvas, context } = new CanvasFactory().create(width, height)

	await page.render({ canvas: canvas as never, viewport }).promise

	return sharp(context.getImageData(0, 0, width, height).data, { raw: { width, height, channels: 4 } }).removeAlpha()
}

export async function openPdf(bytes: Buffer): Promise<Pages> {
	const { getDocument, VerbosityLevel } = await loadPdfJs()

	const loading = getDocument({
		data: new Uint8Array(bytes),
		CanvasFactory,
		cMapUrl: packageFile("pdfjs-dist", "cmaps/"),
		iccUrl: packageFile("pdfjs-dist", "iccs/"),
		standardFontDataUrl: packageFile("pdfjs-dist", "standard_fonts/"),
		wasmUrl: packageFile("pdfjs-dist", "wasm/"),
		isEvalSupported: false,
		maxImageSize: MAX_PIXELS,
		verbosity: VerbosityLevel.ERRORS
	})

	const document = await loading.promise.catch(async (error: unknown) => {
		await loading.destroy()

		throw error
	})

	return {
		count: document.numPages,
		async page(number) {
			const pdf = await document.getPage(number)
			const { width, height } = pdf.getViewport({ scale: 1 })

			return { width, height, pdf, draw: scale => draw(pdf, scale) }
		},
		close: () => loading.destroy()
	}
}
