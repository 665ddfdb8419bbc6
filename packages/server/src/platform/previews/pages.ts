import type { PDFPageProxy } from "pdfjs-dist"
import type { Sharp } from "sharp"

export type Page = {
	/** In pixels for a picture and in points for a PDF, as it is shown. */
	width: number
	height: number
	/** Upright, on white, at `scale` pixels to the unit. */
	draw: (scale: number) => Promise<Sharp>
	pdf?: PDFPageProxy
}

export type Pages = { count: number; page: (number: number) => Promise<Page>; close: () => Promise<void> }

/** The scale at which a page has this many pixels. A picture is never enlarged, and a long thin one stays within the encoder's limit. */
export function scaleFor(page: Page, pixels: number): number {
	const scale = Math.min(Math.sqrt(pixels / (page.width * page.height)), 16_000 / Math.max(page.width, page.height))

	return page.pdf ? scale : Math.min(scale, 1)
}

export function sizeAt({ width, height }: Pick<Page, "width" | "height">, scale: number): { width: number; height: number } {
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}
