import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { datesOf } from "@bcs/shared/rules/periods"
import { expect, type Page } from "@playwright/test"
import type { Client } from "../../packages/server/src/testing/client"
import { pdfOf, receiptLines } from "../../packages/server/src/testing/documents"
import { saveVoucher, sendVoucher } from "../../packages/server/src/testing/vouchers"
import { field } from "./app"

/** `flaw` is the field that its document lacks, or says that it is a second copy of the one before. */
export type Paper = { name: string; txDate: string; amountYen: number; counterparty: string; flaw?: "txDate" | "amountYen" | "copy" }

const SHOPS = [
	{ shop: "さくら文具", phone: "03-5550-0123", registrationNumber: "T7123456789012" },
	{ shop: "あおば書店", phone: "03-5550-0124", registrationNumber: "T7010705000725" },
	{ shop: "みどり薬局", phone: "03-5550-0125", registrationNumber: "T4011001098993" }
] as const

const FLAWS: Record<number, Paper["flaw"]> = { 2: "amountYen", 4: "copy", 6: "txDate" }

/** Last month's receipts, of which three in thirty have a flaw. Their senders have confirmed half of the others. */
export async function seedMonth(admin: Client, { vouchers, members }: { vouchers: number; members: number }) {
	const month = datesOf("lastMonth", dateInJapan(new Date())).dateFrom.slice(0, 7)
	const accountant = await admin.addMember("経理 太郎")
	const staff: Client[] = []
	const papers: Paper[] = []
	let pdf: Uint8Array = Buffer.alloc(0)

	await admin.patch(`/groups/${accountant.me.accountingGroupId}`, { memberIds: [accountant.id] })

	while (staff.length < members) {
		staff.push(await admin.addMember(`社員 ${staff.length + 1}`))
	}

	const senderOf = (index: number) => staff[index % members] ?? admin

	for (let index = 0; index < vouchers; index++) {
		const flaw = FLAWS[index % 30]
		const drawn = flaw === "copy" ? index - 1 : index
		const issuer = SHOPS[drawn % SHOPS.length] ?? SHOPS[0]
		const txDate = `${month}-${String(1 + (drawn % 28)).padStart(2, "0")}`
		const paper = { name: `receipt-${index}.pdf`, txDate, amountYen: 1100 + drawn * 110, counterparty: issuer.shop, flaw }
		const lines = receiptLines({ ...issuer, date: flaw === "txDate" ? "" : txDate.replaceAll("-", "/"), amount: paper.amountYen })

		pdf = flaw === "copy" ? pdf : pdfOf(lines.filter(line => flaw !== "amountYen" || !line.includes("¥")))
		papers.push(paper)
		await sendVoucher(senderOf(index), { name: paper.name }, pdf, "application/pdf")
	}

	const stored = async () => (await admin.list("/vouchers?direction=asc")) as { id: string; revision: number; ocrStatus: string }[]

	await expect.poll(async () => (await stored()).every(({ ocrStatus }) => ocrStatus === "done"), { timeout: 300_000 }).toBe(true)

	for (const [index, voucher] of (await stored()).entries()) {
		if (index % 2 === 1) {
			await saveVoucher(senderOf(index), voucher, {})
		}
	}

	return { accountant, papers }
}

/** The bar under the form, once its voucher has been on screen long enough to be accepted. */
export const readyBar = (page: Page) => page.locator("[role=group][aria-busy=false]")

/** Presses Tab until the control has the focus. */
export async function tabTo(page: Page, control: ReturnType<Page["locator"]>, key = "Tab") {
	await control.waitFor()

	for (let presses = 0; (await control.and(page.locator(":focus")).count()) === 0; presses++) {
		expect(presses, `Tab never reaches ${control}`).toBeLessThan(200)
		await page.keyboard.press(key)
	}
}

/** Goes down the list by keyboard, filling in what is missing and passing over second copies. `accept` presses Enter on a correct voucher. */
export async function workThrough(
	page: Page,
	papers: Paper[],
	accept: (paper: Paper) => Promise<unknown> = () => page.keyboard.press("Enter")
) {
	const left = new Map(papers.map(paper => [paper.name, paper]))

	await page.keyboard.press("ArrowDown")

	while (left.size > 0) {
		const name = (await readyBar(page).getAttribute("aria-label")) ?? ""
		const paper = left.get(name)

		if (!paper) {
			throw new Error(`${name} is shown twice, or in the wrong list.`)
		}

		if (paper.flaw === "copy") {
			await page.keyboard.press("ArrowDown")
		} else if (paper.flaw) {
			await page.keyboard.press("e")
			await tabTo(page, field(page, paper.flaw === "txDate" ? "Transaction date" : "Amount"))
			await page.keyboard.type(String(paper[paper.flaw]))
			await page.keyboard.press("Enter")
		} else {
			await accept(paper)
		}

		left.delete(name)
		await page.getByRole("group", { name, exact: true }).waitFor({ state: "detached" })
	}
}

/** Chooses last month and works through it, and then through the vouchers that have no date. */
export async function closeMonth(page: Page, papers: Paper[], accept?: Parameters<typeof workThrough>[2]) {
	const undated = papers.filter(paper => paper.flaw === "txDate")
	const dated = papers.filter(paper => paper.flaw !== "txDate")

	for (const [chip, some] of [
		[page.getByRole("switch", { name: "Last month" }), dated],
		[page.getByRole("button", { name: `No date, in no period ${undated.length}` }), undated]
	] as const) {
		await tabTo(page, chip, some === dated ? "Tab" : "Shift+Tab")
		await page.keyboard.press("Enter")
		await page.getByText(new RegExp(`^${some.length} vouchers?, `)).waitFor()
		await page.getByRole("button", { name: "Open the first voucher" }).waitFor()
		await workThrough(page, some, accept)
	}
}

/** Every voucher is as on its paper, confirmed and checked, except the second copies. */
export async function expectClosed(accountant: Client, papers: Paper[]) {
	const expected = papers.map(({ flaw, ...paper }) => ({ ...paper, checked: flaw !== "copy", confirmed: flaw !== "copy" }))

	await expect.poll(() => accountant.list("/vouchers?direction=asc"), { timeout: 20_000 }).toMatchObject(expected)
}
