import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import type { Page } from "@playwright/test"
import { multipart } from "../packages/server/src/testing/client"
import { pdfOf, receiptLines } from "../packages/server/src/testing/documents"
import { actOn, button, dialogButton, expectAccessible, field, fromMenu, menuItem, openAs, row, text } from "./support/app"
import { expect, test } from "./support/fixtures"

async function upload(page: Page, source: string | RegExp, files: Parameters<Page["setInputFiles"]>[1]) {
	const chooser = page.waitForEvent("filechooser")

	await button(page, "Upload").first().click()
	await menuItem(page, source).click()
	await (await chooser).setFiles(files)
}

const receipt = () => pdfOf(receiptLines())

test("acceptance check 4: with view rights Delete is disabled, and a direct call is refused", async ({ page, admin, member }) => {
	const folder = await admin.createFolder("Contracts")
	const file = await admin.upload(folder, "lease.txt")

	await admin.grant(folder, member, "view")
	await openAs(page, member, `folder/${folder.id}`)
	await button(page, "Actions for lease.txt").click()

	await expect(menuItem(page, "Delete")).toBeDisabled()
	await expect(menuItem(page, "Download")).toBeEnabled()
	await menuItem(page, "Delete").click({ force: true })
	await expect(text(page, "This needs edit rights on the folder.")).toBeVisible()
	await expectAccessible(page)
	await dialogButton(page, "Close").click()
	await expect(button(page, "Upload")).toBeDisabled()

	expect(await member.outcome("DELETE", `/files/${file.id}`)).toBe("403 forbidden")
	expect(await member.namesIn(folder)).toEqual(["lease.txt"])
})

test("a member makes a folder, uploads a file, previews it, downloads it, renames it and moves it", async ({ page, member }) => {
	await openAs(page, member)
	await row(page, "Shared").click()
	await expect(text(page, "No files yet")).toBeVisible()
	await expectAccessible(page)

	await fromMenu(page, "New folder")
	await field(page, "Folder name").fill("a/b")
	await dialogButton(page, "Create").click()
	await expect(page.getByRole("alert")).toHaveText('A name cannot contain "/".')
	await field(page, "Folder name").fill("議事録")
	await dialogButton(page, "Create").click()

	await upload(page, "Choose files", { name: "memo.txt", mimeType: "text/plain", buffer: Buffer.from("Minutes of the first meeting") })
	await row(page, "memo.txt").click()
	await page.reload()
	await expect(text(page, "Minutes of the first meeting")).toBeVisible()
	await expectAccessible(page)

	const download = page.waitForEvent("download")

	await button(page, "Download").click()
	expect(readFileSync(await (await download).path(), "utf8")).toBe("Minutes of the first meeting")

	await fromMenu(page, "Rename")
	await field(page, "Name").fill("議事録")
	await dialogButton(page, "Save").click()
	await dialogButton(page, "Change it").click()
	await expect(page.getByRole("alert")).toHaveText("This name is already in use here.")
	await field(page, "Name").fill("1月.txt")
	await field(page, "Name").press("Enter")
	await expect(page.getByRole("heading", { name: "1月.txt" })).toBeVisible()

	await fromMenu(page, "Move")
	await row(page, "議事録").click()
	await expect(text(page, "No folders in here")).toBeVisible()
	await expectAccessible(page)
	await dialogButton(page, "Move here").click()
	await button(page, "Files › Shared › 議事録").click()
	await expect(row(page, "1月.txt")).toBeVisible()
})

test("files are searched, sorted, and deleted several at once, with a reason where one is a voucher", async ({ page, admin }) => {
	await admin.upload(admin.shared, "ガイド.txt", "x".repeat(9_000_000))
	await admin.upload(admin.shared, "keep.txt")

	const voucher = await admin.post("/vouchers", multipart({ name: "receipt.pdf", folderId: admin.shared }, { content: await receipt() }))

	await openAs(page, admin)
	await button(page, "Search").click()
	await page.getByRole("searchbox").fill("ｶﾞｲﾄﾞ")
	await expect(row(page, "ガイド.txt")).toBeVisible()
	await button(page, "Close search").click()

	await row(page, "Shared").click()
	await fromMenu(page, "Sort")
	await menuItem(page, "Largest first").click()
	await expect
		.poll(async () => {
			const [large, small] = await Promise.all(["ガイド.txt", "keep.txt"].map(name => row(page, name).boundingBox()))

			return Number(large?.y) < Number(small?.y)
		})
		.toBe(true)

	await fromMenu(page, "Select")
	await row(page, "ガイド.txt").click()
	await row(page, "receipt.pdf").click()
	await expect(page.getByRole("heading", { name: "2 selected" })).toBeVisible()
	await expectAccessible(page)
	await fromMenu(page, "Delete")
	await dialogButton(page, "Delete").click()
	await field(page, "Reason").fill("Filed twice")
	await dialogButton(page, "Delete").click()

	await expect(row(page, "receipt.pdf")).toBeHidden()
	expect(await admin.namesIn(admin.shared)).toEqual(["keep.txt"])
	expect(await admin.list(`/vouchers/${voucher.id}/edits`)).toContainEqual(expect.objectContaining({ reason: "Filed twice" }))
})

test("a whole folder is uploaded into the folders already there, and the tree stands beside the list", async ({ page, member }, info) => {
	const top = await member.createFolder("Project", member.shared)

	mkdirSync(info.outputPath("Project/図面/2027"), { recursive: true })
	writeFileSync(info.outputPath("Project/plan.txt"), "plan")
	writeFileSync(info.outputPath("Project/図面/2027/east.txt"), "east")

	await page.setViewportSize({ width: 1280, height: 800 })
	await openAs(page, member, `folder/${member.shared}`)
	await expect(row(page, "Project").first()).toBeVisible()
	await upload(page, /^Choose a folder/, info.outputPath("Project"))
	await dialogButton(page, "Done").click()

	expect(await member.namesIn(top)).toEqual(["図面", "plan.txt"])

	for (const name of ["Shared", "Project", "図面"]) {
		await button(page, `Expand ${name}`).click()
	}

	await button(page, "2027").click()
	await expect(row(page, "east.txt")).toBeVisible()
	await expectAccessible(page)
})

test("a share reaches the colleague's list, and shows nothing of a file they cannot open", async ({ page, admin, member, newPhone }) => {
	const secret = await admin.upload(await admin.createFolder("Board"), "merger.txt")

	await admin.upload(admin.shared, "agenda.txt")
	await openAs(page, admin, `folder/${admin.shared}`)
	await actOn(page, "agenda.txt", "Share")
	await row(page, "Hanako").click()
	await field(page, "Message (optional)").fill("For Monday")
	await expectAccessible(page)
	await dialogButton(page, "Send").click()
	await expect(page.getByRole("dialog")).toHaveCount(0)

	await page.goto(`/app/file/${secret.id}`)
	await button(page, "Share").click()
	await row(page, "Hanako").click()
	await dialogButton(page, "Send").click()
	await expect(text(page, "Hanako cannot open this file")).toBeVisible()

	const phone = await openAs(await newPhone(), member, "more")

	await button(phone, "Shared with me 2").click()
	await expect(row(phone, "agenda.txt")).toContainText("For Monday")
	await expect(phone.getByText("merger.txt")).toHaveCount(0)
	await expectAccessible(phone)
	await actOn(phone, "No access", "Remove from this list")
	await expect(row(phone, "No access")).toBeHidden()
})
