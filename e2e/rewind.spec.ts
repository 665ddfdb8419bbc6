import { range } from "es-toolkit"
import { actOn, button, expectAccessible, field, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

// Playwright can miss the requests of a page that a service worker controls.
test.use({ serviceWorkers: "block" })

test("a manager rewinds one device's burst, is stopped once by a stale plan, unticks a file, and undoes the rewind", async ({
	page,
	admin,
	member
}) => {
	const project = await admin.createFolder("Project", admin.shared)
	const files = await Promise.all(
		range(21).map(number => admin.upload(project, `quote ${number}.txt`, undefined, { type: "text/plain" }))
	)

	await Promise.all(
		files.map(async file => {
			await member.upload(project, file.name, "scrambled")
			await member.patch(`/files/${file.id}`, { name: `${file.name}.locked` })
		})
	)

	await openAs(page, admin, `folder/${admin.shared}`)
	await actOn(page, "Project", "Rewind")

	const burst = button(page, /21 items changed.*Hanako.*21 overwritten.*21 renamed/)

	await expect(burst).toBeVisible()
	await expectAccessible(page)

	await burst.click()

	await expect(text(page, /what Hanako did on “Test phone”/)).toBeVisible()
	await expect(text(page, "Gets the contents of version 1").first()).toBeVisible()

	await admin.upload(project, "quote 0.txt.locked", "repaired by hand")
	await button(page, "Rewind").click()

	await expect(text(page, /have just changed, so nothing was done/)).toBeVisible()

	await button(page, "Search").click()
	await page.getByRole("searchbox").fill("ＱＵＯＴＥ 20")

	await expect(page.getByRole("checkbox")).toHaveCount(1)

	await button(page, "Open the version that quote 20.txt.locked gets back").click()

	await expect(page.getByRole("dialog").getByText("quote 20.txt", { exact: true })).toBeVisible()

	await page.getByRole("dialog").getByRole("button", { name: "Close", exact: true }).last().click()
	await page.getByRole("checkbox", { name: "Rewind quote 20.txt.locked" }).click()
	await button(page, "Close search").click()
	await button(page, "Update the preview").click()
	await page.getByRole("tab", { name: "Left (2)" }).click()

	await expect(page.getByRole("checkbox", { name: "Rewind quote 20.txt.locked" })).not.toBeChecked()
	await expectAccessible(page)

	await button(page, "Rewind").click()

	await expect(text(page, "20 items were put back")).toBeVisible()
	await expect(text(page, /Someone else changed it afterwards/)).toBeVisible()
	await expect(text(page, /Unticked, so it is left/)).toBeVisible()

	expect((await admin.namesIn(project)).filter(name => name.endsWith(".locked"))).toEqual(["quote 20.txt.locked"])

	await button(page, "Undo this rewind").click()

	await expect(text(page, "Gets the contents of version 2").first()).toBeVisible()
	await expect(page.getByRole("heading", { name: "Undo a rewind" })).toBeVisible()
	await expect(text(page, /^Puts these items as they were just before the rewind/)).toBeVisible()
	await expectAccessible(page)

	await button(page, "Undo this rewind").click()
	await button(page, "Open the folder").click()

	await expect(row(page, "quote 1.txt.locked")).toBeVisible()
})

test("a member with edit rewinds one of their own devices to a typed moment", async ({ page, admin, member }) => {
	await member.upload(member.shared, "mine.txt")
	await admin.upload(admin.shared, "theirs.txt")
	await openAs(page, member, "more")
	await button(page, "Rewind").click()

	await expect(button(page, /mine\.txt/)).toBeVisible()
	await expect(button(page, /theirs\.txt/)).toBeHidden()

	await button(page, "Choose a date and time").click()
	await field(page, "Date").fill("2020/1/6")
	await field(page, "Time (Japan)").fill("９時")
	await button(page, "Which device: Any device").click()
	await page.getByRole("menuitem", { name: "Test phone" }).click()
	await button(page, "Show what would change").click()

	await expect(text(page, /Hanako did on “Test phone” since 6 Jan 2020 09:00:00/)).toBeVisible()

	// The first answer is lost on the way, as when a long rewind outlasts its call.
	await page.route("**/rewind", route => route.fetch().then(() => route.abort()), { times: 1 })
	await button(page, "Rewind").click()

	await expect(text(page, "1 item was put back")).toBeVisible()

	expect(await admin.namesIn(admin.shared)).toEqual(["theirs.txt"])

	await page.goBack()

	await expect(button(page, /mine\.txt.*Rewound/)).toBeVisible()
})
