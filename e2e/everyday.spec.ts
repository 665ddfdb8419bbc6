import { pdfOf } from "../packages/server/src/testing/documents"
import { actOn, button, dialogButton, field, fromMenu, openAs, row, text } from "./support/app"
import { keptFiles, shellIsKept, test } from "./support/device"
import { expect } from "./support/fixtures"

test("Escape cancels a conversion in Japanese input, and only then closes the form", async ({ page, context, member }) => {
	const input = await context.newCDPSession(page)

	await openAs(page, member, `folder/${member.shared}`)
	await expect(button(page, "Upload").first()).toBeEnabled()
	await fromMenu(page, "New folder")
	await field(page, "Folder name").fill("見積")
	await input.send("Input.imeSetComposition", { text: "しょ", selectionStart: 2, selectionEnd: 2 })
	await page.keyboard.down("Escape")
	await input.send("Input.imeSetComposition", { text: "", selectionStart: 0, selectionEnd: 0 })
	await page.keyboard.up("Escape")

	await expect(page.getByRole("dialog")).toHaveCount(1)
	await expect(field(page, "Folder name")).toHaveValue("見積")

	await page.keyboard.press("Escape")
	await expect(dialogButton(page, "Keep editing")).toBeVisible()
})

test("a downloaded PDF is read offline, and goes with the rights to its folder", async ({ page, context, line, admin, member }) => {
	const folder = await admin.createFolder("人事", admin.shared)
	const file = await admin.upload(folder, "給与.pdf", pdfOf(["One"], ["Two"]))

	await openAs(page, member.from(member.ip, line.url), `folder/${folder.id}`)
	await actOn(page, "給与.pdf", "Download")
	await expect.poll(async () => (await keptFiles(page)).filter(Boolean)).toHaveLength(4)
	await shellIsKept(page)

	line.down()
	await context.setOffline(true)
	await page.goto(`${line.url}/app/file/${file.id}`)
	await button(page, "Next page").click()
	await expect(page.getByRole("img", { name: /給与\.pdf.*2/ }).first()).toBeVisible()

	await admin.grant(folder, member, "none")
	await page.goto(`${line.url}/app/`)
	line.up()
	await context.setOffline(false)
	await expect.poll(() => keptFiles(page)).toEqual([])

	line.down()
	await page.goto(`${line.url}/app/folder/${folder.id}`)
	await expect(text(page, /cannot be reached/)).toBeVisible()
	await expect(row(page, "給与.pdf")).toHaveCount(0)
})
