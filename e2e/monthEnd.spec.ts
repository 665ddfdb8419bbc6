import { readFile } from "node:fs/promises"
import { fileVoucher, saveVoucher, sendVoucher } from "../packages/server/src/testing/vouchers"
import { button, dialogButton, expectAccessible, field, menuItem, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"
import { closeMonth, expectClosed, readyBar, seedMonth } from "./support/monthEnd"

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, serviceWorkers: "block" })

const amountsIn = page => page.getByRole("button").filter({ hasText: /¥\d/ })

test("a month with a duplicate and gaps is closed by keyboard alone, and its list is downloaded", async ({ page, admin }) => {
	const { accountant, papers } = await seedMonth(admin, { vouchers: 8, members: 2 })

	await openAs(page, accountant, "vouchers")
	await expect(page.getByRole("switch")).toContainText(["To confirm 4", "Unchecked 8", "A field empty 2", "Possible duplicate 2"])

	await closeMonth(page, papers)
	await expectClosed(accountant, papers)

	await page.getByRole("switch", { name: "Last month" }).click()
	await button(page, "Sort by Amount").click()
	await expect(amountsIn(page).first()).toContainText("¥1,870")
	await page.getByRole("switch", { name: "Unchecked 1" }).click()
	await expect(amountsIn(page)).toHaveText([/Possible duplicate.*¥1,430/])
	await amountsIn(page).click()
	await expect(field(page, "Amount")).toHaveValue("1,430")
	await expectAccessible(page)

	await button(page, "More actions").click()

	const [download] = await Promise.all([page.waitForEvent("download"), menuItem(page, /^Download the list as CSV/).click()])

	expect((await readFile(await download.path(), "utf8")).trim().split("\r\n")).toEqual([
		expect.stringContaining("連番"),
		expect.stringContaining("receipt-4.pdf")
	])
})

test("no key checks a voucher that has not been shown, or has changed since", async ({ page, admin, member }) => {
	const vouchers = []

	for (const counterparty of ["Fourth", "Third", "Second", "First"]) {
		vouchers.unshift(await fileVoucher(member, { counterparty, amountYen: 100 }, { name: `${counterparty}.jpg` }))
	}

	const checked = async () => (await admin.list("/vouchers?checked=true")).map(voucher => voucher.counterparty)
	const showing = name => expect(readyBar(page)).toHaveAttribute("aria-label", `${name}.jpg`)
	let releasePicture
	const pictureHeld = new Promise(resolve => (releasePicture = resolve))

	await page.route(`**/versions/${vouchers[2].currentVersionId}/preview*`, route => pictureHeld.then(() => route.continue()))
	await openAs(page, admin, "vouchers")
	await row(page, "First").click()
	await showing("First")

	// Held down, however long.
	await page.keyboard.down("Enter")
	await showing("Second")
	await page.keyboard.down("Enter")
	await page.keyboard.up("Enter")
	await expect.poll(checked).toEqual(["First"])
	await showing("Second")

	// Pressed again before the next picture has come.
	await page.keyboard.press("Enter")
	await expect(field(page, "Counterparty")).toHaveValue("Third")
	await page.keyboard.press("Enter")
	releasePicture()
	await showing("Third")
	await expect.poll(checked).toEqual(["First", "Second"])

	// Changed by a colleague between the key and the server.
	await page.route(
		"**/vouchers/check",
		async route => {
			await saveVoucher(member, vouchers[2], { amountYen: 99_000, reason: "Typo" })
			await route.continue()
		},
		{ times: 1 }
	)
	await page.keyboard.press("Enter")
	await expect(text(page, "“Third” was not checked")).toBeVisible()
	await dialogButton(page, "OK").click()
	expect(await checked()).toEqual(["First", "Second"])

	await expect(row(page, "Third")).toContainText("¥99,000")
	await page.getByRole("checkbox", { name: "Select all" }).click()
	await button(page, "Mark as checked").click()
	await expect(page.getByRole("switch", { name: "Unchecked 0" })).toBeVisible()
})

test("another search, order or width closes the voucher beside the table, unless something has been typed in it", async ({
	page,
	admin
}) => {
	await fileVoucher(admin, { counterparty: "Sakura", amountYen: 100 })
	await openAs(page, admin, "vouchers")

	for (const change of [button(page, "Sort by Amount"), page.getByRole("switch", { name: "Unchecked 1" })]) {
		await row(page, "Sakura").click()
		await expect(field(page, "Amount")).toHaveValue("100")
		await change.click()
		await expect(button(page, "Open the first voucher")).toBeVisible()
	}

	await row(page, "Sakura").click()
	await field(page, "Counterparty").fill("Fuji")
	await page.getByRole("switch", { name: "Last month" }).click()
	await expect(row(page, "Sakura")).toBeHidden()
	await expect(field(page, "Counterparty")).toHaveValue("Fuji")

	await page.getByRole("switch", { name: "Last month" }).click()
	await page.setViewportSize({ width: 800, height: 1280 })
	await expect(button(page, "Cancel")).toBeVisible()
	await expect(field(page, "Counterparty")).toHaveValue("Fuji")
	await page.setViewportSize({ width: 1280, height: 800 })
	await expect(button(page, "Search vouchers")).toBeVisible()
	await expect(field(page, "Counterparty")).toHaveValue("Fuji")

	await page.setViewportSize({ width: 800, height: 1280 })
	await button(page, "Cancel").click()
	await dialogButton(page, "Discard").click()
	await expect(row(page, "Sakura")).toBeVisible()
	await expect(button(page, "Search vouchers")).toBeVisible()
})

test("a voucher reader is not asked to confirm, on a phone or a PC", async ({ page, admin, member }) => {
	const readers = (await admin.list("/groups")).find(group => group.builtIn === "voucher_readers")

	await admin.patch(`/groups/${readers.id}`, { memberIds: [member.id] })
	await sendVoucher(admin, { name: "paper.txt" }, "paper", "text/plain")
	await openAs(page, member, "vouchers")
	await row(page, "paper.txt").click()
	await expect(readyBar(page).getByRole("button").first()).toHaveText("Next")
	await expect(field(page, "Amount")).not.toBeEditable()

	await page.setViewportSize({ width: 390, height: 844 })
	await expect(readyBar(page)).toBeHidden()
	await expect(text(page, /^1 voucher/)).toBeVisible()
	await expect(button(page, "Confirm 1")).toBeHidden()
	await row(page, "paper.txt").click()
	await expect(field(page, "Amount")).not.toBeEditable()
	await expect(button(page, "Skip")).toBeHidden()
})
