import type { Page } from "@playwright/test"
import { multipart } from "../packages/server/src/testing/client"
import { cardLines, invoiceLines, pdfOf, pictureOf, receiptLines } from "../packages/server/src/testing/documents"
import { scannedPdfOf } from "../packages/server/src/testing/scannedPdf"
import { saveVoucher, sendVoucher } from "../packages/server/src/testing/vouchers"
import { boxOf, button, dialogButton, expectAccessible, field, fromMenu, menuItem, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

test.use({ serviceWorkers: "block" })

const NUMBER = "T7000012050002"
const READ = { timeout: 60_000 }

const dialog = (page: Page) => page.getByRole("dialog")

async function whenRead(client, { id }) {
	await expect.poll(async () => (await client.get(`/vouchers/${id}`)).ocrStatus, READ).not.toBe("queued")

	return client.get(`/vouchers/${id}`)
}

const unreadable = async (client, name = "paper.txt") =>
	whenRead(client, await sendVoucher(client, { name }, crypto.randomUUID(), "text/plain"))

const invoice = async (client, name, values) =>
	whenRead(client, await sendVoucher(client, { name }, pdfOf(invoiceLines(values)), "application/pdf"))

async function pick(page: Page, open: () => Promise<unknown>, files: Record<string, Buffer>) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), open()])

	await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: "application/pdf" })))
}

/** The page goes on getting the replies that `rewrite` makes of the server's. */
function rewriteReplies(page: Page, address: RegExp, rewrite) {
	return page.route(address, async route => {
		const response = await route.fetch()

		await route.fulfill({ response, json: rewrite(await response.json()) })
	})
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }))

test("a review starts with what is ready, asks about what is empty or still being read, and says what is left", async ({
	page,
	member
}) => {
	await invoice(member, "ready.pdf", { amount: 11_000 })
	await unreadable(member, "skipped.txt")

	const newest = await unreadable(member, "newest.txt")
	const held = voucher => (voucher.id === newest.id && !voucher.confirmed ? { ...voucher, ocrStatus: "queued" } : voucher)

	await rewriteReplies(page, /(?<!app)\/vouchers(\?|\/[\da-f-]{36}$)/, reply =>
		reply.items ? { ...reply, items: reply.items.map(held) } : held(reply)
	)
	await page.setViewportSize({ width: 390, height: 844 })
	await openAs(page, member, "vouchers")
	await button(page, "Confirm 3").click()
	await expect(text(page, "skipped.txt").last()).toBeVisible()
	await button(page, "Skip").click()
	await expect(field(page, "Amount")).toHaveValue("11,000")

	const [picture, amount, save] = [page.getByRole("img", { name: /ready\.pdf/ }), field(page, "Amount"), button(page, "Save")]

	await expect(picture).toBeInViewport({ ratio: 1 })
	expect((await boxOf(amount)).y + (await boxOf(amount)).height).toBeLessThan((await boxOf(save)).y - 40)
	await button(page, "Save and next").click()

	await expect(text(page, /^Reading the document/)).toBeVisible()
	await field(page, "Amount").fill("0")
	await button(page, "Save and next").click()
	await expect(dialog(page)).toContainText(/still being read.*Empty: Transaction date, Counterparty\./s)
	await expectAccessible(page)
	await dialogButton(page, "Keep editing").click()
	expect((await member.get(`/vouchers/${newest.id}`)).confirmed).toBe(false)

	await button(page, "Save and next").click()
	await dialogButton(page, "Save anyway").click()
	await expect(text(page, "1 voucher is still unconfirmed.")).toBeVisible()
	expect(await member.list("/vouchers?confirmed=false")).toMatchObject([{ name: "skipped.txt" }])
})

test("a replaced file is read, and what differs is offered beside the fields until it is taken or declined", async ({ page, member }) => {
	const voucher = await saveVoucher(member, await invoice(member, "first.pdf", { amount: 55_000 }), {})

	async function replaceWith(name: string, amount: number) {
		await pick(page, () => fromMenu(page, "Replace the file"), { [name]: pdfOf(invoiceLines({ amount })) })
		await dialog(page).getByRole("textbox").fill("Reissued")
		await dialogButton(page, "Replace").click()
		await expect(text(page, "The document reads differently")).toBeVisible(READ)
	}

	await openAs(page, member, `voucher/${voucher.id}`)
	await replaceWith("second.pdf", 66_000)
	await expect(text(page, "Amount: ¥55,000 → ¥66,000")).toBeVisible()
	await expect(button(page, "Use ¥66,000 as Amount")).toBeVisible()
	await expectAccessible(page)
	await button(page, "Use the reading").click()
	await button(page, "Save").click()
	await expect.poll(() => member.get(`/vouchers/${voucher.id}`)).toMatchObject({ name: "second.pdf", amountYen: 66_000, differences: [] })

	await replaceWith("third.pdf", 77_000)
	await button(page, "Save").click()
	await dialogButton(page, "Save anyway").click()
	await expect(text(page, "The document reads differently")).toHaveCount(0)
	await page.getByRole("tab", { name: "Edit history" }).click()
	await expect(page.getByRole("listitem").filter({ hasText: /^Confirmed/ })).toContainText("Hanako")
	expect((await member.get(`/vouchers/${voucher.id}`)).amountYen).toBe(66_000)
})

test("names are suggested, a search offers other spellings, and what is added during it shows", async ({ page, member }) => {
	for (const [amountYen, counterparty] of ["さくら商事", "さくら商事", "SAKURA"].entries()) {
		await saveVoucher(member, await unreadable(member), { counterparty, amountYen, registrationNumber: NUMBER })
	}

	await openAs(page, member, `voucher/${(await unreadable(member)).id}`)
	await field(page, "Counterparty").fill("ｻｸﾗ")
	await button(page, "Use さくら商事 as Counterparty").click()
	await expect(field(page, "Counterparty")).toHaveValue("さくら商事")
	await field(page, "Counterparty").fill("")

	await openAs(page, member, "vouchers")
	await row(page, "SAKURA").click()
	await expect(button(page, "Use さくら商事 as Counterparty")).toBeVisible()
	await page.goBack()
	await button(page, "Search vouchers").click()
	await field(page, "Counterparty").fill("さくら")
	await dialogButton(page, "Search").click()
	await expect(text(page, /^1 more voucher has the same registration number/)).toContainText("SAKURA")
	await button(page, "Search by this number").click()
	await expect(text(page, /^3 vouchers/)).toBeVisible()

	await button(page, "More actions").click()
	await pick(page, () => menuItem(page, /^Upload electronic/).click(), {
		"empty.pdf": Buffer.alloc(0),
		"copier.pdf": await scannedPdfOf(pictureOf(receiptLines({ shop: "ふじ文具" })), "fax header")
	})
	await expect(dialog(page)).toContainText(/0 bytes.*empty\.pdf/s)
	await dialogButton(page, "OK").click()
	await row(page, "ふじ文具").click(READ)
	await expect(text(page, /only pictures of pages/)).toBeVisible()
	await expect(button(page, "Received as: Paper, scanned")).toBeVisible()
	expect(await member.list("/vouchers")).toHaveLength(5)
})

test("the screen names the originals that a ZIP lacks, also when it is retried from Transfers", async ({ page, member }) => {
	const originals = [{ ...(await unreadable(member, "lost.txt")), amountYen: 5500, version: 1 }]

	await rewriteReplies(page, /\/vouchers\/missing/, () => ({ count: 3, originals }))
	await openAs(page, member, "vouchers")
	await expect(text(page, /^1 voucher/)).toBeVisible()
	await button(page, "More actions").click()
	await Promise.all([page.waitForEvent("download"), menuItem(page, /^Download as ZIP/).click()])
	await expect(dialog(page)).toContainText(/3 originals are missing.*lost\.txt • Version 1 • ¥5,500.*and 2 more/s)
	await dialogButton(page, "OK").click()

	await page.route(/export\.zip/, route => route.fulfill({ status: 409, json: { code: "wrong_state" } }), { times: 1 })
	await button(page, "More actions").click()
	await menuItem(page, /^Download as ZIP/).click()
	await dialogButton(page, "OK").click()
	await openAs(page, member, "transfers")
	await Promise.all([page.waitForEvent("download"), button(page, /^(Retry|Try again)/).click()])
	await expect(dialog(page)).toContainText("3 originals are missing")
})

test("a card discarded at its review is shown to nobody", async ({ page, admin, member }) => {
	await openAs(page, member, "cards")
	await button(page, "Add a card").first().click()
	await pick(page, () => menuItem(page, "Choose a picture").click(), { "card.pdf": pdfOf(cardLines()) })
	await expect(field(page, "Company")).toHaveValue("株式会社あおば商事", READ)
	await button(page, "Back").click()
	await dialogButton(page, "Discard").click()
	await expect(text(page, "No cards yet")).toBeVisible()
	expect(await admin.list("/cards")).toEqual([])
})

test("while a card is being read, typing replaces recognition's value unasked, and a colleague's only when chosen", async ({
	page,
	admin,
	member
}) => {
	const card = await admin.post("/cards/photo", multipart({}, { name: "card.pdf", content: pdfOf(cardLines()) }))
	let isHeld = true

	await rewriteReplies(page, new RegExp(`/cards/${card.id}$`), reply => (isHeld ? card : reply))
	await openAs(page, member, `card/${card.id}/edit`)
	await field(page, "Company").fill("Mine")
	await field(page, "Title").fill("Buyer")
	await expect.poll(async () => (await admin.get(`/cards/${card.id}`)).proposed, READ).toContain("company")
	await admin.patch(`/cards/${card.id}`, { title: "Manager" })
	isHeld = false
	await expect(field(page, "Name")).not.toHaveValue("")
	await button(page, "Save").click()

	await expect(page.getByRole("radio")).toHaveText([/Manager/, /Buyer/])
	await page.getByRole("radio", { name: /Manager/ }).click()
	await dialogButton(page, "Save my choice").click()
	await expect.poll(() => admin.get(`/cards/${card.id}`)).toMatchObject({ company: "Mine", title: "Manager" })
})
