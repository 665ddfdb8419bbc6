import { memoize } from "es-toolkit"
import type { Image } from "paddleocr"
import sharp from "sharp"
import { createWorker, OEM, PSM, type Worker } from "tesseract.js"
import { packageFile } from "@/platform/decoder/packageFile"
import { sharpOf } from "@/recognition/layout/pixels"
import type { Engines } from "./engines"

type Look = { model: string; height: number; blur: number }

const USUAL: Look = { model: "4.0.0", height: 36, blur: 0.3 }
const LOOKS: Look[] = [USUAL, { model: "4.0.0_best_int", height: 36, blur: 0.3 }, { model: "4.0.0_best_int", height: 48, blur: 1 }]

const MARGIN = 12

/** Dark print on white with a margin, which is what Tesseract was trained on. A till's thin strokes are darkened. */
async function prepare(strip: Image, { height, blur }: Look): Promise<{ png: Buffer; width: number }> {
	const width = Math.max(1, Math.round((height * strip.width) / strip.height))
	const grey = await sharpOf(strip).resize(width, height, { fit: "fill" }).greyscale().blur(blur).normalise().raw().toBuffer()
	const edges = [...grey.subarray(0, width), ...grey.subarray(-width)]
	const isLightOnDark = edges.filter(value => value < 128).length > 0.6 * edges.length
	const darkened = grey.map(value => 255 * Math.min(1, (isLightOnDark ? 255 - value : value) / 232) ** 2)

	const png = await sharp(darkened, { raw: { width, height, channels: 1 } })
		.extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: "white" })
		.png({ compressionLevel: 1 })
		.toBuffer()

	return { png, width }
}

const workerFor = memoize(async (model: string): Promise<Worker> => {
	// Left to itself, the library downloads its language data and writes a copy to the working folder.
	const worker = await createWorker("jpn", OEM.LSTM_ONLY, { langPath: packageFile("@tesseract.js-data/jpn", model), cacheMethod: "none" })

	await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: "300" })

	return worker
})

export const readJapanese: Engines["readJapanese"] = async (strip, lookNumber) => {
	const look = LOOKS[lookNumber] ?? USUAL
	const { png, width } = await prepare(strip, look)
	const { data } = await (await workerFor(look.model)).recognize(png, {}, { text: false, blocks: true })
	const words = (data.blocks ?? []).flatMap(block => block.paragraphs.flatMap(({ lines }) => lines.flatMap(line => line.words)))

	// A symbol's own confidence is nearly always above 90. Its word's tells more.
	return words.flatMap(({ symbols, confidence }) =>
		symbols.map(({ text, bbox }) => ({
			character: text.normalize("NFKC"),
			confidence: confidence / 100,
			centre: ((bbox.x0 + bbox.x1) / 2 - MARGIN) / width
		}))
	)
}
