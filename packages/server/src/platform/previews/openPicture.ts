import sharp, { type Metadata, type Sharp } from "sharp"
import { MAX_PIXELS } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { sizeAt, type Page, type Pages } from "./pages"
import { tiffStretch } from "./tiffStretch"

/** What heic-decode returns. Its published types lack the sizes and `dispose`. */
type HeicImages = { width: number; height: number; decode: () => Promise<{ data: Uint8ClampedArray }> }[] & { dispose: () => void }

const JPEG_START = Buffer.from([0xff, 0xd8])
const JPEG_END = Buffer.from([0xff, 0xd9])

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

/** The decoder leaves what a JPEG lacks a flat grey. Without its last tenth, a document may have lost its total. */
async function requireNearlyWhole(jpeg: Buffer): Promise<void> {
	const data = await sharp(jpeg, { failOn: "error", limitInputPixels: false })
		.resize(100, 100, { fit: "fill", kernel: "nearest" })
		.extract({ left: 0, top: 90, width: 100, height: 10 })
		.raw()
		.toBuffer()

	if (data.every(value => value === 128)) {
		throw new UnreadableError("damaged", "Much of the picture is missing.")
	}
}

/** The size with square pixels, upright. The coarser direction is stretched, so no detail is lost. */
function shownSize({ width, height, orientation = 1 }: Metadata, stretch: number): { width: number; height: number } {
	const size = { width: Math.round(width / Math.min(stretch, 1)), height: Math.round(height * Math.max(stretch, 1)) }

	return orientation > 4 ? { width: size.height, height: size.width } : size
}

export async function openPicture(received: Buffer): Promise<Pages> {
	const lacksEnd = received.subarray(0, 2).equals(JPEG_START) && !received.subarray(-2).equals(JPEG_END)
	const bytes = lacksEnd ? Buffer.concat([received, JPEG_END]) : received
	// Some phones write JPEGs that draw well but raise warnings, on which sharp would stop.
	const load = (page: number): Sharp => sharp(bytes, { page, autoOrient: true, failOn: "error", limitInputPixels: false })
	const { format, pages = 1 } = await load(0).metadata()

	return {
		// A fax arrives as a TIFF of several pages. An animation's frames are not pages.
		count: format === "tiff" ? pages : 1,
		async page(number) {
			const size = shownSize(await load(number - 1).metadata(), format === "tiff" ? tiffStretch(bytes, number - 1) : 1)
			const page = pageOf(size, async () => load(number - 1))

			if (lacksEnd) {
				await requireNearlyWhole(bytes)
			}

			return page
		},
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
