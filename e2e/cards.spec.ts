import { cardLines, pdfOf } from "../packages/server/src/testing/documents"
import { actOn, button, dialogButton, expectAccessible, field, fromMenu, menuItem, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

test('acceptance check 10: a member without rights to a linked file sees "No access"', async ({ page, newPhone, admin, member }) => {
	await admin.upload(await admin.createFolder("Contracts"), "Supply contract.txt")

	await openAs(page, admin, "cards")
	await button(page, "Add a card").first().click()
	await menuItem(page, "Type it in").click()
	await field(page, "Name").fill("Ichiro Aoki")
	await field(page, "Company").fill("Aoba Trading")
	await field(page, "Phone").fill("０３－５５５０－０１２３")
	await expectAccessible(page)
	await button(page, "Save").click()
	await expect(button(page, "03-5550-0123")).toBeVisible()

	await button(page, "Link file").click()
	await row(page, "Contracts").click()
	await row(page, "Supply contract.txt").click()
	await field(page, "Note (optional)").fill("Renews in April")
	await dialogButton(page, "Link").click()
	await expect(row(page, "Supply contract.txt")).toContainText("Renews in April")
	await expectAccessible(page)

	const phone = await openAs(await newPhone(), member, "cards")

	await row(phone, "Ichiro Aoki").click()
	await row(phone, "Restricted file").click()
	await expect(phone.getByRole("dialog")).toContainText("No access")
	await expect(phone.getByText(/Supply contract|Renews/)).toHaveCount(0)

	await actOn(page, "Supply contract.txt", "Unlink")
	await expect(row(page, "Supply contract.txt")).toHaveCount(0)
})

test("a pictured card fills its form, is found by its company, and comes back after a delete", async ({ page, admin }) => {
	await admin.post("/cards", { personName: "Mary Smith", company: "Acme" })
	await openAs(page, admin, "cards")
	await button(page, "Add a card").click()

	const chooser = page.waitForEvent("filechooser")

	await menuItem(page, "Choose a picture").click()
	await (await chooser).setFiles({ name: "card.pdf", mimeType: "application/pdf", buffer: pdfOf(cardLines()) })
	await field(page, "Title").fill("Typed by hand")
	await expect(field(page, "Company")).toHaveValue("株式会社あおば商事", { timeout: 60_000 })
	await expect(field(page, "Title")).toHaveValue("Typed by hand")
	await button(page, "Save").click()

	await button(page, "Search").click()
	await page.getByRole("searchbox").fill("アオバ")
	await expect(row(page, "Mary Smith")).toHaveCount(0)
	await expectAccessible(page)
	await row(page, "青木 花子").click()
	await fromMenu(page, "Delete")
	await expect(text(page, "Nothing found")).toBeVisible()
	await button(page, "Undo").click()
	await expect(row(page, "青木 花子")).toBeVisible()
})
