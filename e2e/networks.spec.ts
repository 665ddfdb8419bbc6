import type { Page } from "@playwright/test"
import { OFFICE, type Client } from "../packages/server/src/testing/client"
import {
	actOn,
	button,
	comeFrom,
	dialogButton,
	expectAccessible,
	field,
	fromMenu,
	menuItem,
	openAs,
	row,
	signIn,
	text
} from "./support/app"
import { expect, test } from "./support/fixtures"

// Playwright can miss the requests of a page that a service worker controls.
test.use({ serviceWorkers: "block" })

const HOTEL = "198.51.100.9"
const BLOCKED = "Access from this network is not allowed"

async function signInOnOwnDevice(page: Page, client: Client) {
	await openAs(page, Object.assign(client.from(client.ip), { token: "ended" }))
	await signIn(page, client)
}

async function guardOffice(admin: Client) {
	await admin.post("/ip-rules", { cidr: OFFICE, label: "Head office" })
	await admin.put("/ip-enforcement", { enforced: true })
}

test("an administrator turns the restriction on, covers who would be cut off, and gets back in when the address changes", async ({
	page,
	admin,
	member
}) => {
	const enforce = page.getByRole("switch", { name: "Allow listed networks only" })

	await member.from(HOTEL).get("/me")
	await signInOnOwnDevice(page, admin)
	await expect(row(page, "Shared")).toBeVisible()
	await page.goto("/app/admin/ip-rules")
	await enforce.click()
	await dialogButton(page, "Add the network I am on").click()
	await field(page, "Label (optional)").fill("Head office")
	await button(page, "Save").click()
	await expect(row(page, "Head office")).toContainText(`${OFFICE}/32`)

	await enforce.click()
	await expect(page.getByRole("dialog")).toContainText(/1 member would be cut off.*Hanako.*198\.51\.100\.9/)
	await dialogButton(page, "Allow this network").click()
	await menuItem(page, "1 week").click()
	await dialogButton(page, "Turn on").click()
	await button(page, "Create codes").click()

	const [code] = (await text(page, /^\w{4}-\w{4}-\w{4}-\w{4}/).innerText()).split("\n")

	await button(page, "Done").click()
	await dialogButton(page, "I have kept them").click()
	await expect(enforce).toBeChecked()
	await expectAccessible(page)
	expect(await member.from(HOTEL).outcome("GET", "/me")).toBe("ok")
	expect((await admin.list("/ip-rules"))[1]).toMatchObject({ label: "Used by Hanako", expiresAt: expect.any(String) })

	await actOn(page, "Head office", "Switch off")
	await expect(text(page, "This would lock you out")).toBeVisible()

	await comeFrom(page, "192.0.2.77")
	await page.reload()
	await button(page, "Use a recovery code").click()
	await field(page, "Recovery code").fill(code ?? "")
	await field(page, "Password").fill("not the password")
	await button(page, "Let me in").click()
	await expect(text(page, "The code or the password is wrong")).toBeVisible()
	await field(page, "Password").fill(admin.password)
	await button(page, "Let me in").click()
	await dialogButton(page, "Open IP rules").click()
	await expect(text(page, "A recovery code was used")).toBeVisible()
	await button(page, "Add the network I am on").click()
	await expect(field(page, "Address or range")).toHaveValue("192.0.2.77/32")
})

test("acceptance check 3: signing in from outside shows the network message and is audited, and a day's allowance lets the member in", async ({
	page,
	newPhone,
	admin,
	member
}) => {
	await guardOffice(admin)
	await signInOnOwnDevice(page, member.from(HOTEL))
	await expect(page.getByRole("heading", { name: BLOCKED })).toBeVisible()
	await expect(text(page, HOTEL)).toBeVisible()
	await expect(text(page, admin.email)).toBeVisible()
	await expectAccessible(page)
	expect((await admin.list("/audit?action=sign_in_refused"))[0]).toMatchObject({
		userId: member.id,
		ip: HOTEL,
		detail: { code: "ip_blocked" }
	})

	const office = await openAs(await newPhone(), admin, "admin/ip-rules/refused")

	await expect(text(office, "Right password, approved device")).toBeVisible()
	await button(office, "Allow for a day").click()
	await expect(button(office, "Allow for a day")).toBeHidden()

	await button(page, "Check again").click()
	await expect(row(page, "Shared")).toBeVisible()
})

test("a blocked member sees nothing cached, even offline, can scan for later, and is let in when the network changes", async ({
	page,
	context,
	admin,
	member
}) => {
	await guardOffice(admin)
	await openAs(page, member)
	await expect(row(page, "Shared")).toBeVisible()

	await comeFrom(page, HOTEL)
	await page.reload()
	await expect(text(page, BLOCKED)).toBeVisible()

	const chooser = page.waitForEvent("filechooser")
	const png = await page.screenshot()

	await button(page, "Scan a voucher to send later").click()
	await (await chooser).setFiles({ name: "receipt.png", mimeType: "image/png", buffer: png })
	await expect(page.getByRole("heading", { name: "1 scan waiting to be sent" })).toBeVisible()

	await page.route("**/me", route => route.abort())
	await page.reload()
	await expect(text(page, BLOCKED)).toBeVisible()
	await expect(text(page, "Shared")).toHaveCount(0)
	await page.unrouteAll()

	await context.setOffline(true)
	await comeFrom(page, OFFICE)
	await context.setOffline(false)
	await expect(row(page, "Shared")).toBeVisible()
	await expect.poll(() => member.list("/vouchers")).toHaveLength(1)

	await comeFrom(page, HOTEL)
	await page.reload()
	await expect(text(page, BLOCKED)).toBeVisible()
	await openAs(page, member)
	await expect(row(page, "Shared")).toBeVisible()
})

test("rules are typed, pasted, limited to one member, tested and deleted", async ({ page, admin, member }) => {
	await guardOffice(admin)
	await openAs(page, admin, "admin/ip-rules")
	await button(page, "Add a rule").click()
	await field(page, "Address or range").fill("198.051.100.9")
	await button(page, "Save").click()
	await expect(text(page, "Remove the leading zeros")).toBeVisible()
	await field(page, "Address or range").fill("１９８．５１．１００．７７／２４")
	await expect(text(page, "198.51.100.0 to 198.51.100.255")).toBeVisible()
	await field(page, "Label (optional)").fill("Hotel")
	await button(page, "Limit to certain people or days").click()
	await button(page, "For: Everyone").click()
	await menuItem(page, "One member").click()
	await row(page, "Hanako").click()
	await button(page, "Ends: Never").click()
	await menuItem(page, "In 7 days").click()
	await expectAccessible(page)
	await button(page, "Save").click()
	await expect(row(page, "Hotel")).toContainText(/198\.51\.100\.0\/24 • Until .* • Hanako/)

	await fromMenu(page, "Paste a list")
	await field(page, "Addresses, one per line").fill(`Range,Site\n192.0.2.0/28,Osaka\n192.0.2.300,Nagoya\n${OFFICE}`)
	await expect(page.getByRole("listitem")).toContainText([/Line 3.*0 to 255/, /Line 4.*already allows/, /Line 1.*Skipped/, /Osaka/])
	await button(page, "Add 3 rules").click()
	await expect(text(page, "Nothing was added")).toBeVisible()
	await field(page, "Addresses, one per line").fill("192.0.2.0/28,Osaka\n192.0.2.30,Nagoya")
	await button(page, "Add 2 rules").click()
	await row(page, "Nagoya").click()
	await field(page, "Label (optional)").fill("Nagoya branch")
	await button(page, "Save").click()
	await expect(row(page, "Nagoya branch")).toBeVisible()

	await member.from(HOTEL).get("/me")
	await row(page, "Test an address").click()
	await field(page, "IP address").fill(HOTEL)
	await button(page, "Test").click()
	await expect(text(page, "Allowed only for Hanako.")).toBeVisible()
	await expect(row(page, "Hotel")).toContainText("Last admitted someone")

	await actOn(page, "Hotel", "Delete")
	await dialogButton(page, "Delete anyway").click()
	await expect(text(page, "No rule allows this address.")).toBeVisible()
	expect(await member.from(HOTEL).outcome("GET", "/me")).toBe("403 ip_blocked")
})

test("a member is let in from any network until the end of a typed day", async ({ page, admin, member }) => {
	await guardOffice(admin)
	await openAs(page, admin, "admin/ip-rules/new")
	await button(page, "Limit to certain people or days").click()
	await button(page, "For: Everyone").click()
	await menuItem(page, "One member").click()
	await row(page, "Hanako").click()
	await page.getByRole("switch", { name: "Any network" }).click()
	await expect(field(page, "Address or range")).toHaveCount(0)

	await button(page, "Ends: Never").click()
	await menuItem(page, "On a date").click()
	await field(page, "Last day").fill("2020/1/6")
	await button(page, "Save").click()
	await expect(page.getByRole("alert")).toHaveText("Choose an end that is still to come.")
	await field(page, "Last day").fill("２０９９／３／３１")
	await button(page, "Save").click()

	await expect.poll(() => member.from(HOTEL).outcome("GET", "/me")).toBe("ok")
	expect(await admin.from(HOTEL).outcome("GET", "/me")).toBe("403 ip_blocked")
	expect(await admin.list("/ip-rules")).toContainEqual(
		expect.objectContaining({ principalId: member.id, expiresAt: "2099-03-31T14:59:59.000Z" })
	)
})

test("a proxy that names no caller is pointed out, and questioned before the restriction goes on", async ({ page, admin }) => {
	await admin.post("/ip-rules", { cidr: "127.0.0.1" })
	await openAs(page, admin.from(null), "admin/ip-rules")
	await expect(page.getByRole("alert")).toContainText("Everyone may look like one address")
	await page.getByRole("switch").click()
	await expect(dialogButton(page, "Go on anyway")).toBeVisible()
	await dialogButton(page, "Cancel").click()
	await expect(page.getByRole("switch")).not.toBeChecked()
})
