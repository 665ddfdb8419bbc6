import { readFileSync } from "node:fs"
import { join } from "node:path"
import { button, dialogButton, expectAccessible, openAs, row, signIn, text } from "./support/app"
import { choose, keptFiles, shellIsKept, test } from "./support/device"
import { expect } from "./support/fixtures"

const SEND = /^POST \/vouchers$/
const OFFLINE = "Offline – read only"
const PICTURE = {
	name: "image.png",
	mimeType: "image/png",
	buffer: readFileSync(join(import.meta.dirname, "../packages/mobile/assets/badge.png"))
}

test("acceptance check 12: reloaded offline, a folder shows from the cache with its upload disabled", async ({
	page,
	context,
	line,
	admin,
	member
}) => {
	const upload = button(page, "Upload").first()

	await member.upload(member.shared, "契約書.pdf")
	await openAs(page, member.from(member.ip, line.url), `folder/${member.shared}`)
	await expect(row(page, "契約書.pdf")).toBeVisible()
	await expect(upload).toBeEnabled()
	await shellIsKept(page)

	line.down()
	await context.setOffline(true)
	await page.reload()

	await expect(text(page, OFFLINE)).toBeVisible()
	await expect(row(page, "契約書.pdf")).toBeVisible()
	await expect(upload).toBeDisabled()

	await button(page, "Back").click()
	await page.reload()
	await expect(page.getByRole("heading", { name: "Files" })).toBeVisible()
	await page.goto(`${line.url}/app/folder/${member.shared}`)

	await admin.upload(member.shared, "見積書.pdf")
	line.up()
	await context.setOffline(false)

	await expect(row(page, "見積書.pdf")).toBeVisible()
	await expect(upload).toBeEnabled()

	// After a refusal of the network nothing cached is shown, even offline.
	await admin.post("/ip-rules", { cidr: admin.ip, label: "Office" })
	await admin.put("/ip-enforcement", { enforced: true })
	line.ip = "198.51.100.9"
	await page.reload()
	await expect(text(page, "Access from this network is not allowed")).toBeVisible()
	await expect(text(page, OFFLINE)).toHaveCount(0)

	line.down()
	await page.reload()
	await expect(text(page, "Access from this network is not allowed")).toBeVisible()
	await expect(page.getByText("契約書")).toHaveCount(0)
})

test("a scan made offline waits through sign-out and a reload in mid-send, and is filed once", async ({ page, line, member }) => {
	await openAs(page, member.from(member.ip, line.url), "vouchers")
	await expect(text(page, "No vouchers yet")).toBeVisible()
	await shellIsKept(page)

	line.down()
	await page.reload()
	await expect(text(page, OFFLINE)).toBeVisible()
	await choose(page, () => button(page, "Scan voucher").first().click(), PICTURE)
	await expect(text(page, "1 scan waiting to be sent")).toBeVisible()
	await expectAccessible(page)

	await page.goto(`${line.url}/app/settings`)
	await button(page, "Sign out").click()
	await dialogButton(page, "Sign out").click()
	await page.reload()
	await expect(button(page, "Sign in")).toBeVisible()
	expect(await page.evaluate(() => Object.keys(localStorage).filter(key => key.startsWith("cache")))).toEqual([])

	line.fail({ on: SEND, holdReply: true })
	line.up()
	await signIn(page, member)
	await expect.poll(() => line.calls(SEND)[0]?.status).toBe(201)
	await page.goto(`${line.url}/app/vouchers`)

	await expect.poll(() => keptFiles(page)).toEqual([])
	await expect(text(page, "waiting to be sent")).toHaveCount(0)
	expect(line.calls(SEND)).toHaveLength(2)

	// The sign-out made offline has reached the server by now.
	await expect.poll(() => member.outcome("GET", "/me")).toBe("401 unauthenticated")
	await member.signIn()
	expect(await member.list("/vouchers")).toMatchObject([{ name: "image.png" }])
})
