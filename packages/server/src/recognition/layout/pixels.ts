import { Image } from "paddleocr"
import sharp, { type Sharp } from "sharp"

export async function pixelsOf(picture: Sharp): Promise<Image> {
	const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true })

	return new Image(info.width, info.height, info.channels, data)
}

export function sharpOf({ data, width, height, channels }: Image): Sharp {
	return sharp(data, { raw: { width, height, channels: channels as 1 | 3 } })
}

/** Each pixel's brightness as a share of the paper around it, which takes out shadows and the paper's tint. */
export async function againstPaper(picture: Image, softness: number): Promise<Image> {
	const grey = await pixelsOf(sharpOf(picture).greyscale())
	const ink = await pixelsOf(sharpOf(grey).blur(softness).greyscale())
	const eighth = { width: 5 + Math.floor(grey.width / 8), height: 5 + Math.floor(grey.height / 8) }
	const coarse = await pixelsOf(
		sharpOf(grey)
			.resize({ ...eighth, fit: "fill" })
			.median(5)
			.greyscale()
	)
	const paper = await pixelsOf(sharpOf(coarse).resize(grey.width, grey.height, { fit: "fill", kernel: "linear" }).greyscale())

	return new Image(
		grey.width,
		grey.height,
		1,
		ink.data.map((value, at) => Math.min(255, (255 * (value + 1)) / ((paper.data[at] ?? 0) + 1)))
	)
}

/** For faded, dotted or patterned paper: joins the dots, whitens the paper and blackens the print. */
export async function restored(picture: Image): Promise<Image> {
	const flat = await againstPaper(picture, 0.9)
	const stretched = await pixelsOf(sharpOf(flat).normalise({ lower: 1, upper: 60 }).greyscale())

	stretched.data.set(stretched.data.map(value => 255 * Math.min(1, value / 225) ** 1.5))

	return pixelsOf(sharpOf(stretched).toColourspace("srgb"))
}
