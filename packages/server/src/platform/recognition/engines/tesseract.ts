import type { Image } from "paddleocr"
import sharp from "sharp"
import { createWorker, OEM, PSM } from "tesseract.js"
import { packageFile } from "@/platform/decoder/packageFile"
import type { Engines } from "./engines"

const HEIGHT = 48
const MARGIN = 12

async function prepare(strip: Image): Promise<{ png: Buffer; width: number }> {
	const width = Math.max(1, Math.round((HEIGHT * strip.width) / strip.height))
	const grey = await sharp(strip.data, { raw: { width: strip.width, height: strip.height, channels: 3 } })
		.resize(width, HEIGHT, { fit: "fill" })
		.greyscale()
		.normalise()
		.raw()
		.toBuffer()

	const isLightOnDark = grey.filter(value => value < 128).length > 0.6 * grey.length

	const png = await sharp(isLightOnDark ? grey.map(value => 255 - value) : grey, { raw: { width, height: HEIGHT, channels: 1 } })
		.linear(1.25, 0)
		.extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: "white" })
		.png({ compressionLevel: 1 })
		.toBuffer()

	return { png, width }
}

export async function loadTesseract(): Promise<Pick<Engines, "readJapanese">> {
	// Left to itself, the library downloads its language data and writes a copy to the working folder.
	const worker = await createWorker("jpn", OEM.LSTM_ONLY, {
		langPath: packageFile("@tesseract.js-data/jpn", "4.0.0_best_int"),
		cacheMethod: "none"
	})

	await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: "300" })

	return {
		async readJapanese(strip) {
			const { png, width } = await prepare(strip)
			const { data } = await worker.recognize(png, {}, { text: false, blocks: true })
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
	}
}
