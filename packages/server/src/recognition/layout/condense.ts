import { groupBy, range } from "es-toolkit"
import { Image } from "paddleocr"

// As shares of the strip's height.
const WIDEST_GAP = 0.3
const WIDEST_MARGIN = 0.12
const WIDEST_HALF_WIDTH = 0.42

const SQUEEZE = 0.7

/** Whether each column has print in it, leaving out the edges, where neighbouring lines intrude. */
function inkedColumns({ width, height, data }: Image): boolean[] {
	const contrasts = Array.from({ length: width }, (_, x) => {
		let [darkest, lightest] = [255, 0]

		for (let y = Math.round(0.12 * height); y < 0.88 * height; y++) {
			const green = data[3 * (y * width + x) + 1] ?? 0

			darkest = Math.min(darkest, green)
			lightest = Math.max(lightest, green)
		}

		return lightest - darkest
	})

	const strongest = contrasts.reduce((most, contrast) => Math.max(most, contrast), 0)

	return contrasts.map(contrast => contrast > 0.3 * strongest)
}

/** How wide each column is to become. A run of ink too long for one character may be digits that touch, and is left alone. */
function columnWidths(inked: boolean[], height: number): number[] {
	const widths: number[] = []

	for (let start = 0, end = 0; start < inked.length; start = end) {
		while (inked[end] === inked[start]) {
			end++
		}

		const length = end - start
		const widest = height * (start === 0 || end === inked.length ? WIDEST_MARGIN : WIDEST_GAP)
		const squeezed = length > 1.6 * height ? length : Math.max(SQUEEZE * length, WIDEST_HALF_WIDTH * height)

		widths.push(...Array<number>(length).fill(Math.min(1, (inked[start] ? squeezed : widest) / length)))
	}

	return widths
}

/** Reading takes time in proportion to a strip's width. This closes its gaps and narrows its wide characters, but not its digits. */
export function condense(strip: Image): Image {
	const widths = columnWidths(inkedColumns(strip), strip.height)

	let position = 0

	const targets = widths.map(share => Math.floor((position += share) - share))
	const sources = Object.values(groupBy(range(strip.width), x => targets[x] ?? 0))
	const data = new Uint8Array(3 * sources.length * strip.height)

	for (const [target, columns] of sources.entries()) {
		for (let y = 0; y < strip.height; y++) {
			for (let channel = 0; channel < 3; channel++) {
				const total = columns.reduce((sum, x) => sum + (strip.data[3 * (y * strip.width + x) + channel] ?? 0), 0)

				data[3 * (y * sources.length + target) + channel] = total / columns.length
			}
		}
	}

	return new Image(sources.length, strip.height, 3, data)
}
