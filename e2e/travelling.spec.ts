import { OFFICE } from "../packages/server/src/testing/client"
import { button, comeFrom, dialogButton, expectAccessible, field, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

const HOTEL = "198.51.100.9"

test("a member who is blocked in the middle of a form asks, is let in with one tap, and finds the form as it was and payroll locked", async ({
	page,
	newPhone,
	admin,
	member
}) => {
	const payroll = await admin.createFolder("Payroll", admin.shared)

	await admin.upload(payroll, "salaries.txt")
	await admin.post("/ip-rules", { cidr: OFFICE })
	await admin.put("/ip-enforcement", { enforced: true })
	await admin.patch(`/folders/${payroll.id}`, { companyNetworksOnly: true })
	await openAs(page, member, "new-card")
	await field(page, "Name").fill("Half typed")

	await comeFrom(page, HOTEL)
	await button(page, "Save").click()
	await button(page, "Ask an administrator").click()
	await expect(field(page, "Name")).toBeHidden()
	await field(page, "Note (optional)").fill("At the hotel until Friday")
	await dialogButton(page, "Send").click()
	await expect(text(page, "Waiting for an administrator")).toBeVisible()
	await expectAccessible(page)

	const office = await openAs(await newPhone(), admin, "admin/ip-rules/requests")

	await expect(text(office, "At the hotel until Friday")).toBeVisible()
	await expectAccessible(office)
	await button(office, "Allow this device on any network: 1 week").click()
	await expect(field(page, "Name")).toHaveValue("Half typed", { timeout: 30_000 })
	await button(page, "Save").click()
	await expect.poll(() => admin.list("/cards")).toMatchObject([{ personName: "Half typed" }])

	await page.goto("/app/")
	await row(page, "Shared").click()
	await row(page, "Payroll").click()
	await expect(text(page, "For company networks only")).toBeVisible()

	await comeFrom(page, OFFICE)
	await button(page, "Try again").click()
	await expect(row(page, "salaries.txt")).toBeVisible()
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("salaries")
})
