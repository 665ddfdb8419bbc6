import type { Page } from "@playwright/test"
import { pdfOf, pictureOf, receiptLines } from "../packages/server/src/testing/documents"
import { workbookOf } from "../packages/server/src/testing/officeFiles"
import { boxOf, button, expectAccessible, menuItem, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

const picture = (page: Page, name: string, number = 1) => page.getByRole("img", { name: `Preview of ${name}, page ${number}` })

/** Each finger moves along the middle of the screen, from one x to another. */
async function touch(page: Page, ...fingers: [from: number, to: number][]) {
	const browser = await page.context().newCDPSession(page)

	for (let step = 0; step <= 10; step++) {
		const touchPoints = fingers.map(([from, to], id) => ({ id, x: from + ((to - from) * step) / 10, y: 420 }))

		await browser.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints })
	}

	await browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

test("a picture opens full screen, and is pinched, and swiped to the next page and file", async ({ page, member }) => {
	await member.upload(member.shared, "b.pdf", pdfOf(receiptLines(), ["別紙"]))
	await member.upload(member.shared, "c.png", "damaged")
	await member.upload(member.shared, "d.txt")
	await openAs(page, member, `folder/${member.shared}`)

	const chooser = page.waitForEvent("filechooser")

	await button(page, "Upload").first().click()
	await menuItem(page, "Choose photos").click()
	await (await chooser).setFiles({ name: "a.jpg", mimeType: "image/jpeg", buffer: pictureOf(receiptLines()) })
	await expect(page.getByTestId("thumbnail")).toHaveCount(2)
	await expectAccessible(page)

	await row(page, "a.jpg").click()
	await expect(picture(page, "a.jpg")).toBeVisible()
	await expectAccessible(page)

	const { width } = await boxOf(picture(page, "a.jpg"))

	await touch(page, [170, 40], [220, 350])
	await expect.poll(async () => (await boxOf(picture(page, "a.jpg"))).width).toBeGreaterThan(1.5 * width)
	await expect(button(page, "Zoom out")).toBeEnabled()

	// While it is zoomed, a drag moves the picture and turns nothing.
	const { x } = await boxOf(picture(page, "a.jpg"))

	await touch(page, [320, 60])
	await expect.poll(async () => (await boxOf(picture(page, "a.jpg"))).x).toBeLessThan(x)

	await button(page, "Next file").click()
	await expect(picture(page, "b.pdf")).toBeVisible()
	await touch(page, [320, 60])
	await expect(picture(page, "b.pdf", 2)).toBeVisible()

	await page.mouse.click(200, 300)
	await expect(button(page, "Details")).toBeHidden()
	await touch(page, [320, 60])
	await expect(text(page, /could not be read/)).toBeVisible()
	await expect(button(page, "Next page")).toBeDisabled()

	await touch(page, [60, 320])
	await expect(picture(page, "b.pdf")).toBeVisible()
	await page.reload()
	await button(page, "Details").click()
	await expect(text(page, "SHA-256")).toBeVisible()
})

test("a workbook is a grid of what Excel shows, with a tab for each sheet", async ({ page, member }) => {
	const hours = Array.from({ length: 500 }, (_, index) => `<row><c s="0"><v>${index + 1}</v></c><c s="1"><v>1.5625</v></c></row>`)
	const sheets = [
		{ name: "勤務", xml: hours.join("") },
		{ name: "率", xml: '<row><c s="2"><v>0.1</v></c></row>' }
	]
	const file = await member.upload(member.shared, "集計.xlsx", workbookOf(sheets, { formats: ["00000", "[h]:mm", 9] }))

	await openAs(page, member, `file/${file.id}`)
	await button(page, "Full screen").click()
	await text(page, /^00001$/).hover()
	await expectAccessible(page)
	await page.mouse.wheel(0, 50_000)
	await expect(text(page, /^00500$/)).toBeInViewport()
	await page.getByRole("tab", { name: "率" }).click()
	await expect(text(page, /^10%$/)).toBeVisible()
})
