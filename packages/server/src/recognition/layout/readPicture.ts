import { memoize, orderBy, partition, sumBy } from "es-toolkit"
import type { Image } from "paddleocr"
import { scaleFor, sizeAt, type Page } from "@/platform/previews/pages"
import type { Engines, Quad } from "@/recognition/engines/engines"
import { aspectOf, centreOf, directionOf, heightOf, turned, widthOf } from "./geometry"
import { pixelsOf, restored, sharpOf } from "./pixels"
import { readStrip } from "./readStrip"
import { rowsOf, type Piece, type Row } from "./rows"

/** "restored" is slower, and is for print that could not be read as it is. "exact" narrows no line, for text that no sum can check. */
export type Treatment = "plain" | "restored" | "exact"

type CutOut = (quad: Quad) => Image

const READING_PIXELS = 3_000_000
const FINDING_PIXELS: Record<Treatment, number> = { plain: 500_000, exact: 500_000, restored: 900_000 }

// A receipt that fills its picture has print large enough to be found at half the pixels, in half the time.
const COARSE_PIXELS = 250_000
const SMALLEST_COARSE_PRINT = 17

// Time grows with the text. A page with more than this is a contract or a statement, whose heading and foot are what matter.
const MAX_PIECES = 240

async function findQuads(engines: Engines, picture: Image, pixels: number): Promise<Quad[]> {
	const { width, height } = picture
	const wanted = sizeAt(picture, Math.min(1.5, Math.sqrt(pixels / (width * height))))
	const [across, down] = [wanted.width, wanted.height].map(side => Math.min(4000, Math.max(1, Math.round(side / 32)) * 32))
	const small = await pixelsOf(sharpOf(picture).resize(across, down, { fit: "fill" }))

	return (await engines.findText(small)).map(
		quad => quad.map(({ x, y }) => ({ x: (x * width) / small.width, y: (y * height) / small.height })) as Quad
	)
}

async function findText(engines: Engines, picture: Image, treatment: Treatment): Promise<Quad[]> {
	const coarse = treatment === "plain" ? await findQuads(engines, picture, COARSE_PIXELS) : []
	const scale = Math.sqrt(COARSE_PIXELS / (picture.width * picture.height))
	const large = coarse.filter(quad => scale * Math.min(widthOf(quad), heightOf(quad)) >= SMALLEST_COARSE_PRINT)

	return large.length > 0.7 * coarse.length ? coarse : findQuads(engines, picture, FINDING_PIXELS[treatment])
}

/** Text that runs one way. A till prints a formal receipt sideways above its itemised one, so a page can have two such blocks. */
function blocksOf(quads: Quad[]): Quad[][] {
	const lengthOf = (block: Quad[]): number => sumBy(block, quad => (aspectOf(quad) > 2 ? aspectOf(quad) : 0))
	const along = lengthOf(quads.map(turned)) > lengthOf(quads) ? quads.map(turned) : quads
	const [across, main] = partition(along, quad => aspectOf(quad) < 0.4)
	const side = across.map(turned)

	return side.length >= 3 ? [main, side] : [main]
}

async function turnUpright(engines: Engines, cutOut: CutOut, block: Quad[]): Promise<Quad[]> {
	let lead = 0

	for (const quad of orderBy(block, [aspectOf], ["desc"]).slice(0, 24)) {
		lead += 2 * (await engines.isUpsideDown(cutOut(quad))) - 1

		if (Math.abs(lead) > 5) {
			break
		}
	}

	return lead > 0 ? block.map(quad => turned(turned(quad))) : block
}

async function readBlock(engines: Engines, cutOut: CutOut, block: Quad[], treatment: Treatment): Promise<Row[]> {
	const direction = directionOf(block)

	const placed = block.map(quad => {
		const { x, y } = centreOf(quad)
		const centre = x * direction.x + y * direction.y

		return { quad, left: centre - widthOf(quad) / 2, right: centre + widthOf(quad) / 2, middle: y * direction.x - x * direction.y }
	})

	const downThePage = orderBy(placed, ["middle"], ["asc"])
	const pieces: Piece[] = []

	downThePage.splice(MAX_PIECES / 2, Math.max(0, placed.length - MAX_PIECES))

	for (const { quad, ...place } of downThePage) {
		pieces.push({ ...place, ...(await readStrip(engines, cutOut(quad), { narrowed: treatment !== "exact" })), height: heightOf(quad) })
	}

	return rowsOf(pieces)
}

/** The text of a page in any of the four rotations, from top to bottom. */
export async function readPicture(engines: Engines, page: Page, treatment: Treatment): Promise<Row[]> {
	const drawn = await pixelsOf(await page.draw(scaleFor(page, READING_PIXELS)))
	const picture = treatment === "restored" ? await restored(drawn) : drawn
	const cutOut = memoize((quad: Quad) => picture.cropRotated(quad))
	const rows: Row[] = []

	for (const block of blocksOf(await findText(engines, picture, treatment))) {
		rows.push(...(await readBlock(engines, cutOut, await turnUpright(engines, cutOut, block), treatment)))
	}

	return rows
}
