import { startBuiltServer } from "../packages/server/src/testing/builtServer"
import { PASSWORD } from "../packages/server/src/testing/client"
import { button, dialogButton, expectAccessible, field, openAs, row, signIn, text } from "./support/app"
import { createOrganisation, newEmail } from "./support/company"
import { expect, test } from "./support/fixtures"

test("acceptance check 1: an invited member waits on Device Pending until the administrator approves", async ({
	page,
	newPhone,
	admin
}) => {
	const adminPhone = await openAs(await newPhone(), admin, "admin/members")

	await button(adminPhone, "Invite a member").click()
	await field(adminPhone, "Email address").fill(newEmail())
	await dialogButton(adminPhone, "Invite").click()

	const link = new URL(await text(adminPhone, /\/app\/link#token=/).innerText())

	await page.goto(link.pathname + link.hash)
	await field(page, "Your name").fill("Hanako")
	await field(page, "Password").fill("too short")
	await button(page, "Create account").click()
	await expect(page.getByRole("alert")).toHaveText("A password needs 12 characters or more.")
	await expectAccessible(page)

	await field(page, "Password").fill(PASSWORD)
	await button(page, "Create account").click()
	await expect(page.getByRole("heading", { name: "Device Pending" })).toBeVisible()
	await expect(text(page, /^Chrome \(/)).toBeVisible()

	await page.goto("/app/more")
	await button(page, "Check again").click()
	await expect(text(page, "This device is still not approved.")).toBeVisible()
	await expect(page.getByRole("tab")).toHaveCount(0)
	await expectAccessible(page)

	await openAs(adminPhone, admin, "more")
	await row(adminPhone, "Devices").click()
	await button(adminPhone, "Approve").click()
	await expect(text(adminPhone, "No device is waiting")).toBeVisible()

	await page.goto("/app/")
	await button(page, "Check again").click()
	await expect(row(page, "Shared")).toBeVisible()
})

test("the first administrator pastes the invitation and is let straight in, and the link then is spent", async ({ page }) => {
	const { invitationUrl } = await createOrganisation()

	await page.goto("/app/")
	await button(page, "Use an invitation link").click()
	await field(page, "Link").fill(`Welcome! ${invitationUrl} (valid for a week)`)
	await dialogButton(page, "Continue").click()
	await expect(text(page, "Sakura Trading")).toBeVisible()
	await field(page, "Your name").fill("Taro")
	await field(page, "Password").fill(PASSWORD)
	await button(page, "Create account").click()
	await expect(row(page, "Shared")).toBeVisible()

	await page.goto(invitationUrl)
	await expect(text(page, "This link has expired or was already used.")).toBeVisible()
})

test("a wrong password is named, and the right one leads to the address that was asked for", async ({ page, admin }) => {
	await openAs(page, admin, "settings")
	await button(page, "Sign out").click()
	await dialogButton(page, "Sign out").click()
	await expect.poll(() => admin.outcome("GET", "/me")).toBe("401 unauthenticated")

	await page.goto("/app/settings/support")
	await signIn(page, { email: admin.email, password: "not the password" })
	await expect(page.getByRole("alert")).toContainText("The email address or the password is wrong.")
	await expectAccessible(page)

	await signIn(page, { email: admin.email.toUpperCase(), password: PASSWORD })
	await expect(field(page, "Subject")).toBeVisible()
})

test("a disabled member is signed out by their next action, and told why", async ({ page, admin, member }) => {
	await openAs(page, member)
	await expect(row(page, "Shared")).toBeVisible()
	await admin.patch(`/members/${member.id}`, { status: "disabled" })
	await row(page, "Shared").click()

	await expect(text(page, "This account is disabled.")).toBeVisible()
	await expect(button(page, "Sign in")).toBeVisible()
})

test("a reset link sets a new password and signs the member in on their approved device", async ({ page, admin, member }) => {
	await openAs(page, member)

	const { resetUrl } = await admin.post(`/members/${member.id}/password-reset`)

	await page.goto(`/app/link${new URL(resetUrl).hash}`)
	await field(page, "New password").fill("a brand new password")
	await button(page, "Set password").click()

	await expect(row(page, "Shared")).toBeVisible()
	expect(await member.outcome("POST", "/auth/sign-in", member.signInBody())).toBe("401 unauthenticated")
})

test("the link that a new server prints creates the first company, and opens its files", async ({ page }) => {
	const server = await startBuiltServer({ PROCESSES: "1" })

	try {
		await expect.poll(server.output).toContain("#token=")
		await page.goto(`${server.url}/app/link${/#token=\S+/.exec(server.output())?.[0]}`)
		await field(page, "Company name").fill("さくら商事株式会社")
		await field(page, "Your name").fill("Taro")
		await field(page, "Email address").fill("ｔａｒｏ＠example.co.jp")
		await field(page, "Password").fill(PASSWORD)
		await button(page, "Create company").click()

		await expect(row(page, "Shared")).toBeVisible()
		await expect(text(page, "さくら商事株式会社")).toBeVisible()
	} finally {
		await server.stop()
	}
})
