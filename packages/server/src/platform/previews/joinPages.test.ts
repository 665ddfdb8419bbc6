import sharp from "sharp"
import { expect, test } from "vitest"
import { pdfOf, pictureOf } from "@/testing/documents"
import { joinPages } from "./joinPages"
import { withPages } from "./withPages"

/** Whether each corner of a page is dark. */
function cornersOf(bytes: Buffer, number: number) {
	return withPages(bytes, async pages => {
		const page = await pages.page(number)
		const drawn = await (await page.draw(1)).png().toBuffer()
		const corners = await sharp(drawn).resize(2, 2, { fit: "fill", kernel: "nearest" }).greyscale().raw().toBuffer()

		return { isWide: page.width > page.height, dark: Array.from(corners, value => value < 128) }
	})
}

test("every page keeps its bytes, and stands as its camera meant it to", async () => {
	const marked = sharp({ create: { width: 80, height: 50, channels: 3, background: "black" } }).extend({
		right: 40,
		bottom: 25,
		background: "white"
	})
	const picture = await marked.resize(50, 30).png().toBuffer()
	const photos = await Promise.all(
		[1, 2, 3, 4, 5, 6, 7, 8].map(orientation => sharp(picture).withMetadata({ orientation }).jpeg().toBuffer())
	)
	const pages = [...photos, picture]
	const joined = await joinPages(pages)

	expect(photos.map(photo => joined.includes(photo))).not.toContain(false)

	for (const [index, page] of pages.entries()) {
		const expected = await cornersOf(page, 1)

		expect(expected.dark.filter(Boolean)).toHaveLength(1)
		expect(await cornersOf(joined, index + 1)).toEqual(expected)
	}
})

test("a PDF is no page of a scan", async () => {
	await expect(joinPages([pictureOf(["一"]), pdfOf(["二"])])).rejects.toThrow("Page 2 is not a single picture")
})
