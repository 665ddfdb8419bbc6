import sharp, { type Sharp } from "sharp"
import { MAX_PIXELS } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { sizeAt, type Page, type Pages } from "./pages"

/** What heic-decode returns. Its published types lack the sizes and `dispose`. */
type HeicImages = { width: number; height: number; decode: () => Promise<{ data: Uint8ClampedArray }> }[] & { dispose: () => void }

sharp.block({ operation: ["VipsForeignLoad"] })
sharp.unblock({ operation: ["Jpeg", "Png", "Webp", "Nsgif", "Tiff", "Heif"].map(format => `VipsForeignLoad${format}Buffer`) })
sharp.cache(false)
sharp.concurrency(1)

function pageOf(size: { width: number; height: number }, load: () => Promise<Sharp>): Page {
	const { width, height } = size

	if (width * height > MAX_PIXELS) {
		throw new UnreadableError("too_large", `The picture is ${width} by ${height} pixels.`)
	}

	return {
		width,
		height,
		draw: async scale =>
			(await load())
				.resize({ ...sizeAt(size, scale), fit: "fill" })
				.flatten({ background: "white" })
				.toColourspace("srgb")
	}
}

export async function openPicture(bytes: Buffer): Promise<Pages> {
	// Some phones write JPEGs that draw well but raise warnings, on which sharp would stop.
	const load = (page: number): Sharp => sharp(bytes, { page, autoOrient: true, failOn: "error", limitInputPixels: false })
	const { format, pages = 1 } = await load(0).metadata()

	return {
		// A fax arrives as a TIFF of several pages. An animation's frames are not pages.
		count: format === "tiff" ? pages : 1,
		page: async number => pageOf((await load(number - 1).metadata()).autoOrient, async () => load(number - 1)),
		close: async () => undefined
	}
}

/** sharp's own build has no decoder for the iPhone's format. */
export async function openHeic(bytes: Buffer): Promise<Pages> {
	const { default: heic } = await import("heic-decode")
	const images = (await heic.all({ buffer: bytes })) as unknown as HeicImages
	const [image] = images

	return {
		count: 1,
		async page() {
			if (!image) {
				throw new UnreadableError("damaged")
			}

			return pageOf(image, async () => {
				const { width, height } = image
				const { data } = await image.decode()

				return sharp(data, { raw: { width, height, channels: 4 } })
			})
		},
		close: async () => images.dispose()
	}
}
