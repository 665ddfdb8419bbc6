import { Client } from "../packages/server/src/testing/client"
import { actOn, button, dialogButton, expectAccessible, field, fromMenu, openAs, row, text } from "./support/app"
import { newEmail } from "./support/company"
import { expect, test } from "./support/fixtures"

test("117 devices are approved at once, and a lost phone among them is revoked in five taps and one name", async ({
	page,
	admin,
	member
}) => {
	const sato = await admin.addMember("佐藤 美咲", { approved: false })

	// Hers is the oldest request, so it is not on the first page.
	for (let count = 3; count < 117; count++) {
		await new Client(member.url, member.email).signIn()
	}

	await openAs(page, admin, "admin/devices")
	await button(page, "Approve all").click()
	await expect(text(page, "Approve all 115 devices?")).toBeVisible()
	await dialogButton(page, "Approve").click()
	await expect(text(page, "No device is waiting")).toBeVisible()
	expect(await admin.list("/devices?status=approved")).toHaveLength(117)
	expect(await sato.outcome("GET", "/me")).toBe("ok")

	await openAs(page, admin)
	await page.evaluate(() => addEventListener("pointerdown", () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true))
	await page.getByRole("tab", { name: /More/ }).click()
	await row(page, "Devices").click()
	await page.getByRole("searchbox").click()
	await page.keyboard.insertText("佐藤")
	await expect(page.getByRole("group", { name: /^佐藤/ })).toContainText("Last used")
	await expect(button(page, "Revoke")).toBeInViewport()
	await button(page, "Revoke").click()
	await dialogButton(page, "Revoke").click()

	await expect.poll(() => sato.outcome("GET", "/me")).toBe("403 device_not_approved")
	expect(await page.evaluate(() => Number(sessionStorage.taps))).toBe(5)
})

test("a pasted list is invited, a mistyped invitation withdrawn, and a member's page opened", async ({ page, admin, member }) => {
	const [ken, typo] = [newEmail(), newEmail()]

	await openAs(page, admin, "admin/members")
	await fromMenu(page, "Invite from a list")
	await field(page, "Email addresses").fill(`氏名\tメール\n健\t${ken}\n次郎 <${typo.toUpperCase()}>; ${member.email}`)
	await expect(text(page, "3 to invite")).toBeVisible()
	await button(page, "Invite").click()
	await expect(text(page, "2 invited")).toBeVisible()
	await expectAccessible(page)
	await button(page, "Back").click()

	await actOn(page, typo, "Withdraw invitation")
	await dialogButton(page, "Withdraw invitation").click()
	await expect(row(page, typo)).toHaveCount(0)
	await expect(row(page, ken)).toBeVisible()

	await row(page, "Hanako").click()
	await expect(text(page, "Hanako signed in")).toBeVisible()
	await expectAccessible(page)
})

test("in Japanese, a revoked device is not said to be waiting for approval", async ({ newPhone, admin, member }) => {
	await admin.post(`/devices/${member.deviceId}/revoke`)

	const phone = await openAs(await newPhone({ locale: "ja-JP" }), member)

	await expect(phone.getByRole("heading")).toHaveText("この端末は利用できません")
})
