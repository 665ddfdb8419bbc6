import { clamp, median } from "es-toolkit"
import type { PDFPageProxy } from "pdfjs-dist"
import { loadPdfJs } from "@/platform/previews/openPdf"
import { scaleFor, type Page } from "@/platform/previews/pages"
import { joinRuns, type Run } from "./joinRuns"
import { rowsOf, type Row } from "./rows"
import { columnsOf, statedPiece } from "./statedText"

/** What is used of pdf.js's untyped description of an annotation. */
type Annotation = {
	subtype: string
	rect: number[]
	hidden?: boolean
	fieldType?: string
	fieldValue?: string | string[] | null
	textContent?: string[]
	textAlignment?: number | null
	defaultAppearanceData?: { fontSize?: number }
}

const MAX_RUNS = 20_000
const SAMPLE_PIXELS = 700_000
const FAINTEST_INK = 24
const MAX_LEAN = 10

function directionOf(degrees: number): [number, number] {
	return [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)]
}

/** Tells whether anything is drawn in a run's place. Nothing is where text is invisible, white, or under a blank patch. */
async function inkDetectorFor(page: Page): Promise<(run: Run) => boolean> {
	const scale = scaleFor(page, SAMPLE_PIXELS)
	const { data, info } = await (await page.draw(scale)).greyscale().raw().toBuffer({ resolveWithObject: true })

	return ({ left, right, middle, height, angle }) => {
		const [cos, sin] = directionOf(angle)
		const length = clamp((right - left) * scale, 1, info.width + info.height)
		let [darkest, lightest] = [255, 0]

		for (let step = 0; step <= length && lightest - darkest < FAINTEST_INK; step++) {
			for (let tenth = -3; tenth <= 4; tenth++) {
				const [along, across] = [left * scale + step, (middle + (height * tenth) / 10) * scale]
				const [x, y] = [Math.floor(along * cos - across * sin), Math.floor(along * sin + across * cos)]
				const shade = x >= 0 && x < info.width ? data[y * info.width + x] : undefined

				darkest = Math.min(darkest, shade ?? 255)
				lightest = Math.max(lightest, shade ?? 0)
			}
		}

		return lightest - darkest >= FAINTEST_INK
	}
}

async function printedRuns(pdf: PDFPageProxy): Promise<Run[]> {
	const { Util } = await loadPdfJs()
	const { items } = await pdf.getTextContent()
	const view = pdf.getViewport({ scale: 1 }).transform

	const placed = items.slice(0, MAX_RUNS).flatMap(item => {
		if (!("str" in item) || item.str.trim() === "") {
			return []
		}

		const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = Util.transform(view, item.transform) as number[]

		return [{ text: item.str, width: item.width, height: Math.hypot(c, d), x, y, tilt: (Math.atan2(b, a) * 180) / Math.PI }]
	})

	const pageTilt = median(placed.map(({ tilt }) => tilt - 90 * Math.round(tilt / 90)))

	return placed.map(({ text, width, height, x, y, tilt }, order) => {
		// Lettering that imitates a hand leans a little, each character its own way, and still runs along its line.
		const square = pageTilt + 90 * Math.round((tilt - pageTilt) / 90)
		const angle = Math.abs(tilt - square) < MAX_LEAN ? square : tilt
		const [cos, sin] = directionOf(angle)
		const left = x * cos + y * sin

		return { text, left, right: left + width, middle: y * cos - x * sin - height / 3, height, angle, order }
	})
}

/** A field's appearance is what the page shows. Its value is used when it was saved without one. */
function linesShownBy({ subtype, fieldType = "", hidden, textContent, fieldValue }: Annotation): string[] {
	const isText = !hidden && (subtype === "FreeText" || ["Tx", "Ch"].includes(fieldType))
	const lines = textContent?.length ? textContent : [fieldValue ?? []].flat().flatMap(value => value.split(/[\r\n]+/))

	return isText ? lines.filter(line => line.trim() !== "") : []
}

/** Filled form fields, and text typed onto the page in a viewer. */
async function filledRuns(pdf: PDFPageProxy): Promise<Run[]> {
	const view = pdf.getViewport({ scale: 1 })
	const annotations: Annotation[] = await pdf.getAnnotations({ intent: "display" })

	return annotations.slice(0, MAX_RUNS).flatMap(annotation => {
		const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = view.convertToViewportRectangle(annotation.rect) as number[]
		const lines = linesShownBy(annotation)
		const pitch = Math.abs(y2 - y1) / lines.length
		const height = Math.min(pitch, annotation.defaultAppearanceData?.fontSize || 0.7 * pitch)

		return lines.map((text, index) => {
			const width = Math.min(Math.abs(x2 - x1), (columnsOf(text) * height) / 2)
			const left = Math.min(x1, x2) + ((Math.abs(x2 - x1) - width) * (annotation.textAlignment ?? 0)) / 2

			return { text, left, right: left + width, middle: Math.min(y1, y2) + (index + 0.5) * pitch, height, angle: 0, order: MAX_RUNS }
		})
	})
}

/** The text that a PDF states and shows, laid out like the text recognised in a picture. */
export async function readTextLayer(page: Page, pdf: PDFPageProxy): Promise<Row[]> {
	const printed = await printedRuns(pdf)
	const shown = printed.length > 0 ? printed.filter(await inkDetectorFor(page)) : []
	const runs = joinRuns([...shown, ...(await filledRuns(pdf))])

	return rowsOf(runs.map(({ text, left, right, middle, height }) => statedPiece(text, { left, right, middle, height })))
}
