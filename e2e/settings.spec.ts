import { PASSWORD } from "../packages/server/src/testing/client"
import { button, dialogButton, expectAccessible, field, menuItem, openAs, text } from "./support/app"
import { bcs, newEmail } from "./support/company"
import { expect, test } from "./support/fixtures"

// Playwright can miss the requests of a page that a service worker controls.
test.use({ serviceWorkers: "block" })

test("the device's name, the password and the language are changed in Settings, and stay so", async ({ page, admin }) => {
	await openAs(page, admin, "more")
	await expect(button(page, "Settings")).toBeVisible()
	await expectAccessible(page)
	await button(page, "Settings").click()

	await button(page, /^Device name/).click()
	await field(page, "Device name").fill("経理部のiPad")
	await dialogButton(page, "Save").click()
	await expect(button(page, /^Device name/)).toContainText("経理部のiPad")
	await expectAccessible(page)

	await button(page, "Change password").click()
	await field(page, "Current password").fill("not the password")
	await field(page, "New password").fill("a brand new password")
	await button(page, "Save").click()
	await expect(page.getByRole("alert")).toHaveText("The password is wrong.")
	await expectAccessible(page)
	await field(page, "Current password").fill(PASSWORD)
	await button(page, "Save").click()

	await button(page, /^Language/).click()
	await menuItem(page, "日本語").click()
	await expect(page.getByRole("heading", { name: "設定" })).toBeVisible()
	await page.reload()
	await expect(button(page, "ログアウト")).toBeVisible()

	expect(await admin.outcome("POST", "/auth/sign-in", { ...admin.signInBody(), password: "a brand new password" })).toBe("ok")
})

test("a support request is not lost by going back or by a failed send, and reaches the operator", async ({ page, admin }) => {
	const subject = `Question ${newEmail()}`

	await openAs(page, admin, "settings")
	await button(page, "Contact support").click()
	await field(page, "Subject").fill(subject)
	await field(page, "Message").fill("請求書が見つかりません。")

	await button(page, "Back").click()
	await dialogButton(page, "Keep editing").click()
	await page.evaluate("history.back()")
	await dialogButton(page, "Keep editing").click()

	await page.route("**/support", route => route.fulfill({ status: 500, json: { code: "internal" } }), { times: 1 })
	await button(page, "Send").click()
	await expect(text(page, "Something went wrong on the server.")).toBeVisible()
	await expectAccessible(page)

	await button(page, "Send").click()
	await expect(button(page, "Contact support")).toBeVisible()
	expect(await bcs("support", "list")).toContain(subject)
})
