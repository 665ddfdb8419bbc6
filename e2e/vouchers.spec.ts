import { readFile } from "node:fs/promises"
import type { Page } from "@playwright/test"
import { unzipSync } from "fflate"
import type { Client } from "../packages/server/src/testing/client"
import { invoiceLines, pdfOf, pictureOf, receiptLines } from "../packages/server/src/testing/documents"
import { saveVoucher, sendVoucher } from "../packages/server/src/testing/vouchers"
import { actOn, button, dialogButton, expectAccessible, field, fromMenu, menuItem, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

const tab = (page: Page, name: string) => page.getByRole("tab", { name })
const historyLines = (page: Page) => page.getByRole("listitem")

async function pick(page: Page, open: () => Promise<unknown>, files: Record<string, Buffer>) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), open()])

	await chooser.setFiles(
		Object.entries(files).map(([name, buffer]) => ({
			name,
			buffer,
			mimeType: name.endsWith(".pdf") ? "application/pdf" : "image/jpeg"
		}))
	)
}

/** Recognition cannot read it, and so changes nothing under the test. */
async function confirmed(client: Client, values: object) {
	return saveVoucher(client, await sendVoucher(client, { name: "paper.txt" }, crypto.randomUUID(), "text/plain"), values)
}

test("acceptance check 5: a scanned receipt's date, counterparty and amount appear as proposals, with system-ocr in the history", async ({
	page,
	member
}) => {
	await openAs(page, member, "vouchers")
	await expect(text(page, "No vouchers yet")).toBeVisible()
	await pick(page, () => button(page, "Scan voucher").last().click(), {
		"scan.jpg": pictureOf(receiptLines({ shop: "さくら文具", amount: 5500 }))
	})

	await expect(row(page, "さくら文具")).toContainText(/6 Nov 2026.*¥5,500.*To confirm/, { timeout: 60_000 })
	await expect(text(page, "1 voucher, ¥5,500")).toBeVisible()
	await row(page, "さくら文具").click()

	await expect(field(page, "Transaction date")).toHaveValue("2026/11/06")
	await expect(field(page, "Counterparty")).toHaveValue("さくら文具")
	await expect(field(page, "Amount")).toHaveValue("5,500")
	await expect(text(page, /^Proposed$/)).toHaveCount(4)
	await expectAccessible(page)

	await tab(page, "Edit history").click()
	await expect(historyLines(page).filter({ hasText: "system-ocr" })).toContainText([
		/Amount.*¥5,500/,
		/Counterparty.*さくら文具/,
		/Transaction date/
	])
})

test.describe("on a phone in another time zone", () => {
	test.use({ timezoneId: "America/Los_Angeles" })

	test("acceptance check 6: a confirmed amount changes only with a reason, and the history shows both values, the user and the reason", async ({
		page,
		member
	}) => {
		await confirmed(member, { txDate: "2026-11-06", counterparty: "Sakura Trading", amountYen: 5500 })
		await openAs(page, member, "vouchers")
		await row(page, "Sakura Trading").click()
		await field(page, "Amount").fill("５，０００")
		await button(page, "Save").click()
		await expect(text(page, "Give a reason")).toBeVisible()

		await field(page, "Reason for the change").fill("Discount applied")
		await button(page, "Save").click()
		await expect(field(page, "Reason for the change")).toHaveValue("")
		await tab(page, "Edit history").click()
		await expect(historyLines(page).first()).toContainText(/Amount.*¥5,500 → ¥5,000.*Discount applied.*Hanako/)
		await expect(historyLines(page).filter({ hasText: "Discount applied" })).toHaveCount(1)

		await page.goBack()
		await expect(row(page, "Sakura Trading")).toContainText(/6 Nov 2026.*¥5,000/)
	})
})

test("acceptance check 7: a search by counterparty and amounts lists only the matches, and those are what is printed and downloaded", async ({
	page,
	admin
}) => {
	await confirmed(admin, { counterparty: "Sakura Trading", amountYen: 5500, memo: "<b>pens</b>" })
	await confirmed(admin, { counterparty: "Sakura Trading", amountYen: 55_000 })
	await confirmed(admin, { counterparty: "Fuji Foods", amountYen: 3000 })
	await openAs(page, admin, "vouchers")
	await expect(text(page, "3 vouchers, ¥63,500 in total")).toBeVisible()

	await button(page, "Search vouchers").click()
	await field(page, "Counterparty").fill("Sakura Trading")
	await field(page, "Amount from").fill("1,000")
	await field(page, "Amount to").fill("10,000")
	await dialogButton(page, "Search").click()

	await expect(text(page, "1 voucher, ¥5,500")).toBeVisible()
	await expect(row(page, "Sakura Trading")).toHaveText([/¥5,500/])
	await expect(row(page, "Fuji Foods")).toHaveCount(0)
	await expectAccessible(page)

	await button(page, "More actions").click()

	const [download] = await Promise.all([page.waitForEvent("download"), menuItem(page, /^Download as ZIP/).click()])

	expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual([
		"files/000001_Sakura Trading_5500.txt",
		"index.csv",
		"history.csv"
	])

	await page.evaluate(() => (window.print = () => undefined))
	await fromMenu(page, "Print this list")
	await page.emulateMedia({ media: "print" })
	await expect(page.getByRole("row")).toHaveText([/Transaction date/, /¥5,500Sakura TradingOther<b>pens<\/b>/])
	await expect(button(page, "Search vouchers")).toBeHidden()
})

test("several files become vouchers in one go, and are confirmed one after another", async ({ page, member }) => {
	const invoice = pdfOf(invoiceLines({ issuer: "株式会社あおば商事" }))

	await openAs(page, member, "vouchers")
	await button(page, "More actions").click()
	await pick(page, () => menuItem(page, /^Upload electronic/).click(), {
		"a.pdf": invoice,
		"b.pdf": invoice,
		"c.pdf": Buffer.from("%PDF-broken")
	})
	await expect(row(page, "c.pdf")).toContainText("Not read")
	await expect(row(page, "株式会社あおば商事")).toHaveCount(2)
	await button(page, "Confirm 3").click()

	await expect(button(page, "Read again")).toBeEnabled()
	await field(page, "Counterparty").fill("Typed by hand")
	await button(page, "Save and next").click()
	await dialogButton(page, "Save anyway").click()

	for (const name of ["b.pdf", "a.pdf"]) {
		await expect(text(page, name)).toBeVisible()
		await expect(text(page, "Hanako saved the same file")).toBeVisible()
		await button(page, "Save and next").click()
	}

	await expect(row(page, "Typed by hand")).toBeVisible()
	await expect(page.getByRole("button").filter({ hasText: "To confirm" })).toHaveCount(0)
	expect(await member.list("/vouchers?source=electronic&confirmed=true")).toHaveLength(3)
})

test("a stored file is filed as a voucher, and a colleague's save loses nothing that was typed", async ({ page, admin, member }) => {
	await member.upload(member.shared, "invoice.pdf", pdfOf(invoiceLines({ amount: 55_000 })))
	await openAs(page, member)
	await row(page, "Shared").click()
	await actOn(page, "invoice.pdf", "File as voucher")
	await dialogButton(page, "Electronic data").click()
	await expect(field(page, "Amount")).toHaveValue("55,000")
	await field(page, "Counterparty").fill("Mine")

	const [voucher] = await admin.list("/vouchers")

	await saveVoucher(admin, voucher, { amountYen: 50_000 })
	await button(page, "Save").click()

	await expect(field(page, "Amount")).toHaveValue("50,000")
	await field(page, "Reason for the change").fill("Trading name")
	await button(page, "Save").click()
	await expect.poll(() => admin.get(`/vouchers/${voucher.id}`)).toMatchObject({ counterparty: "Mine", amountYen: 50_000 })
})

test("two pages are kept as one voucher, which is deleted with a reason and still found by an administrator", async ({ page, admin }) => {
	await openAs(page, admin, "vouchers")
	await pick(page, () => button(page, "Scan voucher").first().click(), { "one.jpg": pictureOf(["1"]), "two.jpg": pictureOf(["2"]) })
	await dialogButton(page, "As one voucher").click()
	await row(page, "one.pdf").filter({ hasText: "No date" }).click()
	await expect(text(page, "1 / 2")).toBeVisible()

	await field(page, "Counterparty").fill("Never saved")
	await fromMenu(page, "Delete")
	await field(page, "Reason for deleting").fill("Scanned by mistake")
	await dialogButton(page, "Delete").click()
	await dialogButton(page, "Discard").click()
	await expect(text(page, "No vouchers yet")).toBeVisible()

	await button(page, "Search vouchers").click()
	await button(page, "More conditions").click()
	await button(page, /^Deleted vouchers/).click()
	await menuItem(page, "Only deleted").click()
	await dialogButton(page, "Search").click()
	await row(page, "one.pdf").click()
	await tab(page, "Edit history").click()
	await expect(historyLines(page).filter({ hasText: "Deleted" })).toContainText(/Scanned by mistake.*Taro/)
})
