import type { PreviewSize } from "@bcs/shared/api/previews"
import type { RenderedPage } from "@/platform/decoder/results"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { scaleFor } from "./pages"
import { withPages } from "./withPages"

// Sizes are areas, so that a long receipt keeps its width. A page is A4 at over 200 dpi, where 4-point text can be read.
const PIXELS: Record<PreviewSize, number> = { page: 4_500_000, thumbnail: 40_000 }

export function renderPage(bytes: Buffer, number: number, size: PreviewSize): Promise<RenderedPage> {
	return withPages(bytes, async pages => {
		if (number > pages.count) {
			throw new UnreadableError("no_such_page")
		}

		const page = await pages.page(number)
		const picture = await page.draw(scaleFor(page, PIXELS[size]))

		return { image: await picture.jpeg({ quality: 85 }).toBuffer(), mime: "image/jpeg", pageCount: pages.count }
	})
}
