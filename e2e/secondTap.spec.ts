import type { Locator } from "@playwright/test"
import { invoiceLines, pdfOf } from "../packages/server/src/testing/documents"
import { sendVoucher } from "../packages/server/src/testing/vouchers"
import { boxOf, button, field, menuItem, openAs, row, text } from "./support/app"
import { test } from "./support/device"
import { expect } from "./support/fixtures"

const STEP_MS = 20

test.beforeEach(({ page }) => page.clock.install())

/** The page's clock is stepped by hand, so that the taps are `gapMs` apart on a machine of any speed. */
async function tapTwice(target: Locator, gapMs: number) {
	const page = target.page()

	await target.tap({ trial: true })

	const { x, y, width, height } = await boxOf(target)

	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
	await page.touchscreen.tap(x + width / 2, y + height / 2)

	for (let passed = 0; passed < gapMs; passed += STEP_MS) {
		// A round trip, in which the app's own requests are answered too.
		await page.request.get("/health")
		await page.clock.runFor(STEP_MS)
	}

	await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 6)
	await page.clock.resume()
}

test("a double tap approves one device, restores one item and saves one rule", async ({ page, admin }) => {
	await admin.addMember("Hanako", { approved: false })
	await admin.addMember("Ken", { approved: false })
	await openAs(page, admin, "admin/devices")
	await tapTwice(button(page, "Approve").first(), 700)
	await button(page, "Reject").click()
	await expect(text(page, "No device is waiting")).toBeVisible()
	expect(await admin.list("/devices?status=closed")).toHaveLength(1)

	for (const name of ["a.txt", "b.txt"]) {
		await admin.delete(await admin.upload(admin.shared, name))
	}

	await openAs(page, admin, "trash")
	await tapTwice(button(page, "Restore b.txt"), 700)
	await row(page, "a.txt").click()
	await expect(button(page, "Restore")).toBeVisible()
	expect(await admin.namesIn(admin.shared)).toEqual(["b.txt"])

	for (const gapMs of [120, 400]) {
		await openAs(page, admin, "admin/ip-rules")
		await button(page, "Add a rule").first().click()
		await field(page, "Address or range").fill(`192.0.2.${gapMs / 10}`)
		await tapTwice(button(page, "Save"), gapMs)
		await expect(page.getByRole("switch", { name: "Allow listed networks only" })).toBeVisible()
	}

	expect(await admin.list("/ip-rules")).toHaveLength(2)
})

test("a double tap confirms one voucher, and does not cancel the download that it starts", async ({ page, line, member }) => {
	for (const amount of [1100, 2200]) {
		await sendVoucher(member, { name: "invoice.pdf" }, pdfOf(invoiceLines({ amount })), "application/pdf")
	}

	await openAs(page, member, "vouchers")
	await expect(text(page, "2 vouchers, ¥3,300")).toBeVisible({ timeout: 60_000 })
	await button(page, "Confirm 2").click()
	await tapTwice(button(page, "Save and next"), 700)
	await button(page, "Back").click()
	await expect(button(page, "Confirm 1")).toBeVisible()
	expect(await member.list("/vouchers?confirmed=true")).toHaveLength(1)

	const file = await member.upload(member.shared, "large.bin", Buffer.alloc(2 ** 22))

	line.fail({ on: /content$/, stallAfter: 2 ** 21 })
	await openAs(page, member.from(member.ip, line.url), `file/${file.id}`)
	await tapTwice(button(page, "Download").first(), 400)
	await expect(text(page, "50% • 2 MB of 4 MB")).toBeVisible()
	await expect(button(page, "Cancel")).toBeVisible()
})

test("a double tap opens one folder or menu, while quick taps elsewhere and on checkboxes all count", async ({ page, member }) => {
	const outer = await member.createFolder("Outer", member.shared)

	await member.createFolder("Inner", outer)
	await member.createFolder("Other", outer)
	await openAs(page, member, `folder/${outer.id}`)
	await expect(row(page, "Inner")).toBeVisible()
	await openAs(page, member, `folder/${member.shared}`)
	await tapTwice(row(page, "Outer"), 400)
	await expect(page.getByRole("heading", { name: "Outer" })).toBeVisible()

	await tapTwice(button(page, "More actions"), 120)
	await menuItem(page, "Select").click()
	await tapTwice(row(page, "Other"), 120)
	await expect(row(page, "Other")).not.toBeChecked()

	// With the clock stopped, the spot of the last tap stays shielded.
	await button(page, "Cancel").click()
	await button(page, "More actions").tap({ trial: true })
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
	await button(page, "More actions").tap()
	await menuItem(page, "Select").tap()
	await row(page, "Inner").tap()
	await row(page, "Other").tap()
	await expect(page.getByRole("heading", { name: "2 selected" })).toBeVisible()
})
