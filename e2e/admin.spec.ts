import { readFile } from "node:fs/promises"
import { actOn, button, dialogButton, expectAccessible, field, menuItem, openAs, row, text } from "./support/app"
import { newEmail } from "./support/company"
import { expect, test } from "./support/fixtures"

test("acceptance check 2: a revoked device is signed out at its next action, and shows Device Pending", async ({
	page,
	newPhone,
	admin,
	member
}) => {
	await member.upload(member.shared, "Price list.txt")

	const phone = await openAs(await newPhone(), member)

	await expect(row(phone, "Shared")).toBeVisible()

	await openAs(page, admin, "more")
	await row(page, "Devices").click()
	await page.getByRole("tab", { name: "Approved" }).click()
	await page
		.getByRole("group", { name: /^Hanako/ })
		.getByRole("button", { name: "Revoke" })
		.click()
	await dialogButton(page, "Revoke").click()
	await page.getByRole("tab", { name: "Rejected or revoked" }).click()
	await expect(page.getByRole("group", { name: /^Hanako/ })).toContainText("Revoked")
	await expectAccessible(page)

	// The app may have made its next request by itself by now.
	await row(phone, "Shared")
		.click({ timeout: 2000 })
		.catch(() => undefined)
	await expect(text(phone, "Device Pending")).toBeVisible()
	await expect(text(phone, "Price list")).toHaveCount(0)

	await button(page, "Approve").click()
	await dialogButton(page, "Approve").click()
	await expect(text(page, "No rejected or revoked devices")).toBeVisible()
	await button(phone, "Check again").click()
	await expect(button(phone, "Sign in")).toBeVisible()
})

test("a new administrator is led to invite a member and fill Accounting, and can close the prompt for good", async ({ page, admin }) => {
	const email = newEmail()

	await openAs(page, admin)
	await row(page, "Invite members").click()
	await button(page, "Invite a member").click()
	await field(page, "Email address").fill(email)
	await expectAccessible(page)
	await dialogButton(page, "Invite").click()
	await expect(text(page, /\/app\/link#token=/)).toBeVisible()
	await dialogButton(page, "Close").click()

	await expect(text(page, /^Invited$/)).toBeVisible()
	await expectAccessible(page)

	await page.goBack()
	await row(page, "Fill the Accounting group").click()
	await row(page, "Taro").click()
	await expectAccessible(page)
	await button(page, "Save").click()
	await expect.poll(async () => (await admin.get(`/groups/${admin.me.accountingGroupId}`)).memberIds).toEqual([admin.id])
	await expect(button(page, "Save")).toBeDisabled()

	await page.goBack()
	await expect(row(page, "Approve a second device or administrator")).toBeVisible()
	await expect(row(page, "Invite members")).toHaveCount(0)
	await button(page, "Don't show again").click()
	await page.reload()
	await expect(row(page, "Shared")).toBeVisible()
	await expect(text(page, "First steps")).toHaveCount(0)
})

test("a folder is made private to a new group, after a warning about who loses access", async ({ page, admin, member }) => {
	const ken = await admin.addMember("Ken")

	await admin.createFolder("Payroll", admin.shared)
	await openAs(page, admin, "admin/groups")
	await button(page, "New group").click()
	await field(page, "Group name").fill("HR")
	await dialogButton(page, "Save").click()
	await row(page, "Ken").click()
	await button(page, "Save").click()
	await expect(button(page, "Save")).toBeDisabled()

	await openAs(page, admin, `folder/${admin.shared}`)
	await actOn(page, "Payroll", "Folder rights")
	await expect(text(page, "Inherited")).toBeVisible()
	await button(page, "Add a group").click()
	await menuItem(page, "HR").click()
	await expect(page.getByRole("dialog")).toContainText("1 member will lose accessHanako")
	await expectAccessible(page)
	await dialogButton(page, "Save").click()

	await page.getByRole("tab", { name: "Who can open it" }).click()
	await expect(text(page, "HR: View")).toBeVisible()
	await expectAccessible(page)
	expect([await member.namesIn(member.shared), await ken.namesIn(ken.shared)]).toEqual([[], ["Payroll"]])

	await page.getByRole("tab", { name: "Rights" }).click()
	await actOn(page, "HR", "Remove")
	await dialogButton(page, "Remove").click()
	await expect(text(page, "Inherited")).toBeVisible()
	expect(await member.namesIn(member.shared)).toEqual(["Payroll"])
})

test("the audit log reads as sentences, filters by member, action and date, and exports what it shows", async ({ page, admin, member }) => {
	await member.delete(await member.upload(member.shared, "Old quote.txt"))
	await admin.delete(await admin.upload(admin.shared, "Draft.txt"))
	await openAs(page, admin, "admin/audit")
	await expect(text(page, "Taro deleted Draft.txt")).toBeVisible()
	await expectAccessible(page)

	await button(page, "Filter").click()
	await button(page, "Member: Any").click()
	await row(page, "Hanako").click()
	await button(page, "Action: Any").click()
	await menuItem(page, "Delete").click()
	await field(page, "From").fill("令和2年1月1日")
	await dialogButton(page, "Show").click()

	await expect(text(page, /^(Taro|Hanako) (deleted|uploaded)/)).toHaveText(["Hanako deleted Old quote.txt"])

	const download = page.waitForEvent("download")

	await button(page, "Export CSV").click()

	const lines = (await readFile(await (await download).path(), "utf8")).trimEnd().split("\r\n")

	expect(lines).toEqual([expect.stringContaining("(JST)"), expect.stringContaining("Old quote.txt")])
})
