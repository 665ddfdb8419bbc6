import { chunk, range } from "es-toolkit"
import { boxOf, button, openAs, row } from "./support/app"
import { expect, test } from "./support/fixtures"

test("a long list loads its pages as it scrolls, keeps its place behind other screens, and selects on a long press", async ({
	page,
	member
}) => {
	const last = row(page, "file 219.txt")

	for (const numbers of chunk(range(100, 220), 20)) {
		await Promise.all(numbers.map(number => member.upload(member.shared, `file ${number}.txt`)))
	}

	await openAs(page, member)
	await row(page, "Shared").click()
	await row(page, "file 100.txt").hover()
	await expect(async () => {
		await page.mouse.wheel(0, 4000)
		await expect(last).toBeInViewport({ ratio: 1, timeout: 300 })
	}).toPass()
	await expect(row(page, "file 100.txt")).toHaveCount(0)

	await last.click()
	await expect(page.getByRole("heading", { name: "file 219.txt" })).toBeVisible()
	await button(page, "Back").click()
	await page.getByRole("tab", { name: "Cards" }).click()
	await expect(last).toHaveCount(0)
	await page.getByRole("tab", { name: "Files" }).click()
	await expect(last).toBeInViewport()

	await last.hover()
	await page.mouse.down()
	await expect(last).toHaveRole("checkbox")
	await page.mouse.up()
	await row(page, "file 218.txt").press("Space")
	await expect(page.getByRole("heading", { name: "2 selected" })).toBeVisible()

	await page.getByRole("tab", { name: "Files" }).click()
	await expect(row(page, "Shared")).toBeVisible()
})

test.describe(() => {
	// Playwright can miss the requests of a page that a service worker controls.
	test.use({ serviceWorkers: "block" })

	test("after a restart a folder shows what was kept of it, and then what has changed", async ({ page, member }) => {
		await member.upload(member.shared, "kept.txt")
		await openAs(page, member)
		await row(page, "Shared").click()
		await expect(row(page, "kept.txt")).toBeVisible()

		let release = () => {}
		const released = new Promise<void>(resolve => (release = resolve))

		await page.route(`**/folders/${member.shared}/children*`, route => released.then(() => route.continue()))
		await member.upload(member.shared, "added.txt")
		await openAs(page, member)
		await row(page, "Shared").click()
		await expect(row(page, "kept.txt")).toBeVisible()
		await expect(row(page, "added.txt")).toHaveCount(0)

		release()
		await expect(row(page, "added.txt")).toBeVisible()
	})
})

test("the app's script comes compressed, and may be kept for good", async ({ request }) => {
	const [script = ""] = /\/app\/_expo\/[^"]+\.js/.exec(await (await request.get("/app/")).text()) ?? []
	const reply = await request.get(script, { headers: { "accept-encoding": "br" } })
	const plain = await request.get(script, { headers: { "accept-encoding": "identity" } })

	expect(reply.headers()).toMatchObject({
		"content-encoding": "br",
		"content-type": expect.stringContaining("javascript"),
		"cache-control": expect.stringContaining("immutable"),
		vary: "accept-encoding"
	})
	expect((await reply.body()).equals(await plain.body())).toBe(true)
})

test("the header and the tabs stay clear of a phone's notch and home bar", async ({ page, member }) => {
	const devtools = await page.context().newCDPSession(page)

	await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 59, bottom: 34 } })
	await openAs(page, member)

	await expect.poll(async () => (await button(page, "More actions").boundingBox())?.y).toBeGreaterThanOrEqual(59)

	const tab = await boxOf(page.getByRole("tab", { name: "Files" }))

	expect(tab.y + tab.height).toBeLessThanOrEqual(844 - 34)
})
