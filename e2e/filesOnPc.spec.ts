import { expect, type Page } from "@playwright/test"
import { boxOf, button, dialogButton, expectAccessible, field, menuItem, openAs, row } from "./support/app"
import { test } from "./support/fixtures"

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false })

const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true })
const selected = (page: Page, count: number) => page.getByRole("heading", { name: `${count} selected` })

/** The list reuses its rows, so their order in the page is not the one on the screen. */
async function expectOrder(page: Page, names: string[]) {
	await expect(async () => {
		const tops = await Promise.all(names.map(async name => (await boxOf(row(page, name))).y))

		expect(tops).toEqual([...new Set(tops)].sort((first, second) => first - second))
	}).toPass()
}

test("Files is a table: its headings sort, shift-click takes a range, and a right-click opens the menu", async ({ page, admin }) => {
	for (const [name, size] of Object.entries({ "a.txt": 2, "b.txt": 5, "c.txt": 1, "d.txt": 4, "e.txt": 3 })) {
		await admin.upload(admin.shared, name, "x".repeat(size))
	}

	await openAs(page, admin, `folder/${admin.shared}`)
	await button(page, "Sort by Size").click()
	await expectOrder(page, ["b.txt", "d.txt", "e.txt", "a.txt", "c.txt"])
	await button(page, "Size, descending").click()
	await expectOrder(page, ["c.txt", "a.txt", "e.txt", "d.txt", "b.txt"])

	await row(page, "b.txt").click({ button: "right" })
	await expect(menuItem(page, "Rename")).toBeInViewport({ ratio: 1 })
	await expect(menuItem(page, "Delete")).toBeInViewport({ ratio: 1 })
	await expectAccessible(page)
	await page.keyboard.press("Escape")

	await page.getByRole("checkbox", { name: "a.txt" }).click()
	await row(page, "b.txt").click({ modifiers: ["Shift"] })
	await expect(selected(page, 4)).toBeVisible()
	await row(page, "e.txt").click({ modifiers: ["Shift"] })
	await expect(selected(page, 2)).toBeVisible()
	await row(page, "b.txt").click({ modifiers: ["ControlOrMeta"] })
	await expect(selected(page, 3)).toBeVisible()
	await expectAccessible(page)

	await row(page, "a.txt").click({ button: "right" })
	await menuItem(page, "Delete").click()
	await dialogButton(page, "Delete").click()
	await expect(row(page, "a.txt")).toBeHidden()
	await expect.poll(() => admin.namesIn(admin.shared)).toEqual(["c.txt", "d.txt"])

	await page.getByRole("checkbox", { name: "Select all" }).click()
	await expect(selected(page, 2)).toBeVisible()
})

test("the navigation stays in view, asks before leaving a form, and leads to what was last opened", async ({ page, admin, member }) => {
	const sales = await admin.createFolder("Sales", admin.shared)

	await member.upload(sales, "2027 セブン-イレブン.txt", "longer")
	await member.upload(admin.shared, "セブンイレブン 2027.txt", "short")
	await openAs(page, admin, `folder/${sales.id}`)

	await button(page, "Search").click()
	await page.getByRole("searchbox").fill("ｾﾌﾞﾝｰｲﾚﾌﾞﾝ 2027")
	await expectOrder(page, ["2027 セブン-イレブン.txt", "セブンイレブン 2027.txt"])
	await button(page, "Name, ascending").click()
	await expectOrder(page, ["セブンイレブン 2027.txt", "2027 セブン-イレブン.txt"])
	await tab(page, "In this folder").click()
	await expect(row(page, "セブンイレブン 2027.txt")).toBeHidden()
	await expect(row(page, "2027 セブン-イレブン.txt")).toContainText("Shared›Sales")

	await row(page, "2027 セブン-イレブン.txt").click()
	await expect(page.getByText("longer")).toBeVisible()
	await expect(tab(page, "Files")).toHaveAttribute("aria-selected", "true")
	await tab(page, "Recent").click()
	await expect(tab(page, "Recent")).toHaveAttribute("aria-selected", "true")
	await expect(row(page, "2027 セブン-イレブン.txt")).toBeVisible()
	await expectAccessible(page)

	await tab(page, "Files").click()
	await expect(page.getByRole("heading", { name: "Sales" })).toBeVisible()
	await tab(page, "Files").click()
	await expect(page.getByRole("heading", { name: "Files" })).toBeVisible()

	await page.goto("/app/settings/password")
	await field(page, "Current password").fill("typed")
	await tab(page, "Cards").click()
	await dialogButton(page, "Discard").click()
	await expect(tab(page, "Cards")).toHaveAttribute("aria-selected", "true")
})
