import type { PDFDocument, PDFImage } from "pdf-lib"
import sharp from "sharp"
import { fileTypeFromBuffer } from "file-type"
import { withPages } from "./withPages"

type Matrix = [number, number, number, number, number, number]

// The paper's size is unknown. Each page takes the size that it would have at the law's 200 dpi.
const POINTS_PER_PIXEL = 72 / 200

/** Where each EXIF orientation puts an image on a page of one unit by one. */
const UPRIGHT: Matrix = [1, 0, 0, 1, 0, 0]
const PLACEMENTS: Record<number, Matrix> = {
	2: [-1, 0, 0, 1, 1, 0],
	3: [-1, 0, 0, -1, 1, 1],
	4: [1, 0, 0, -1, 0, 1],
	5: [0, -1, -1, 0, 1, 1],
	6: [0, -1, 1, 0, 0, 1],
	7: [0, 1, 1, 0, 0, 0],
	8: [0, 1, -1, 0, 1, 0]
}

type Embedded = { image: PDFImage; width: number; height: number; placement: Matrix }

function embed(document: PDFDocument, bytes: Buffer, number: number): Promise<Embedded> {
	return withPages(bytes, async pages => {
		const type = await fileTypeFromBuffer(bytes)

		if (!type?.mime.startsWith("image/") || pages.count > 1) {
			throw new Error(`Page ${number} is not a single picture.`)
		}

		const { width, height, draw } = await pages.page(1)

		if (type.ext === "jpg") {
			const { orientation = 1 } = await sharp(bytes).metadata()

			// pdf-lib reads from the start of the underlying memory, so it is given a copy of its own.
			return { image: await document.embedJpg(new Uint8Array(bytes)), width, height, placement: PLACEMENTS[orientation] ?? UPRIGHT }
		}

		// A PDF can hold no other format as it is. The page keeps every pixel, and the file that was received is attached.
		await document.attach(new Uint8Array(bytes), `page-${number}.${type.ext}`, { mimeType: type.mime })

		return {
			image: await document.embedPng(await (await draw(1)).png({ compressionLevel: 1 }).toBuffer()),
			width,
			height,
			placement: UPRIGHT
		}
	})
}

/** One PDF from the pages of one scan. Nothing is recompressed: a JPEG's bytes go in as they came. */
export async function joinPages(pictures: Buffer[]): Promise<Buffer> {
	const { PDFDocument, concatTransformationMatrix } = await import("pdf-lib")
	const document = await PDFDocument.create({ updateMetadata: false })

	for (const [index, bytes] of pictures.entries()) {
		const { image, width, height, placement } = await embed(document, bytes, index + 1)
		const page = document.addPage([width * POINTS_PER_PIXEL, height * POINTS_PER_PIXEL])

		page.pushOperators(
			concatTransformationMatrix(page.getWidth(), 0, 0, page.getHeight(), 0, 0),
			concatTransformationMatrix(...placement)
		)
		page.drawImage(image, { width: 1, height: 1 })

		// Writing each image at once lets go of its decoded pixels.
		await image.embed()
	}

	return Buffer.from(await document.save())
}
