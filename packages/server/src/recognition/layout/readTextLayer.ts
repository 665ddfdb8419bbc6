import type { PDFPageProxy } from "pdfjs-dist"
import { loadPdfJs } from "@/platform/previews/openPdf"
import { rowsOf, tidy, type Piece, type Row } from "./rows"

type Run = Omit<Piece, "readClosely">

const MAX_RUNS = 20_000

/** A PDF may place every character by itself. Those that touch are one piece of text. */
function joinTouching(runs: Run[]): Run[] {
	const joined: Run[] = []

	for (const run of runs) {
		const last = joined.at(-1)
		const gap = last && Math.abs(last.middle - run.middle) < 0.4 * run.height ? (run.left - last.right) / run.height : Infinity

		if (last && gap > -0.5 && gap < 1.2) {
			last.text += gap > 0.3 ? ` ${run.text}` : run.text
			last.right = run.right
		} else {
			joined.push(run)
		}
	}

	return joined
}

/** The text that a PDF states, laid out like the text recognised in a picture. */
export async function readTextLayer(page: PDFPageProxy): Promise<Row[]> {
	const { Util } = await loadPdfJs()
	const { items } = await page.getTextContent()
	const view = page.getViewport({ scale: 1 }).transform

	const runs = items.slice(0, MAX_RUNS).flatMap((item): Run[] => {
		if (!("str" in item) || item.str.trim() === "") {
			return []
		}

		const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = Util.transform(view, item.transform) as number[]
		const [alongX, alongY, height] = [a / Math.hypot(a, b), b / Math.hypot(a, b), Math.hypot(c, d)]
		const left = x * alongX + y * alongY

		return [{ text: item.str, confidence: 1, left, right: left + item.width, middle: y * alongX - x * alongY - height / 3, height }]
	})

	return rowsOf(
		joinTouching(runs).map(run => {
			const reading = { text: tidy(run.text), confidence: 1 }

			return { ...run, ...reading, readClosely: async () => reading }
		})
	)
}
