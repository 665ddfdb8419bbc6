import type { Locator } from "@playwright/test"
import { chunk, range } from "es-toolkit"
import { button, dialogButton, expectAccessible, openAs, text } from "./support/app"
import { expect, test } from "./support/fixtures"

const FILES = 120

test("the drill: from the alert, the device is revoked and every file is back within five taps", async ({ page, admin, member }) => {
	const colleague = await admin.addMember("Jiro")
	const folder = await admin.createFolder("Contracts", admin.shared)
	const files = await Promise.all(range(FILES).map(number => admin.upload(folder, `${number}.txt`)))
	let taps = 0

	async function tap(control: Locator) {
		await control.tap()
		taps++
	}

	await openAs(page, admin)

	for (const batch of chunk(files, 10)) {
		await Promise.all(
			batch.map(async file => {
				await member.upload(folder, file.name, "scrambled")
				await member.patch(`/files/${file.id}`, { name: `${file.name}.locked` })
			})
		)
		await colleague.upload(folder, "minutes.txt", `after ${batch.at(-1)?.name}`)
	}

	const banner = button(page, /120 files changed • Hanako • Test phone/)

	await expect(banner).toBeVisible({ timeout: 60_000 })
	await expect(page.getByRole("tab", { name: /More/ }).or(page.getByRole("link", { name: /More/ }))).toContainText("1")
	await expectAccessible(page)
	await tap(banner)

	await expect(text(page, "120 overwritten • 120 renamed")).toBeVisible()
	await expect(text(page, "Shared › Contracts")).toBeVisible()
	await expectAccessible(page)
	await tap(button(page, "Revoke this device and undo its changes"))
	await tap(dialogButton(page, "Revoke"))

	await expect(text(page, /Takes back what Hanako did on “Test phone”/)).toBeVisible()
	await expect(text(page, /version 1/).first()).toBeVisible()
	await tap(button(page, "Undo the changes"))

	await expect(text(page, "120 items were put back")).toBeVisible()

	const entries = await admin.list(`/folders/${folder.id}/children`)
	const contents = await Promise.all(entries.map(async entry => [entry.name, String(await admin.download(entry.currentVersionId))]))

	expect(taps).toBeLessThanOrEqual(5)
	expect(await member.outcome("GET", "/me")).toBe("403 device_not_approved")
	expect(Object.fromEntries(contents)).toEqual({
		...Object.fromEntries(files.map(({ name }) => [name, name])),
		"minutes.txt": `after ${FILES - 1}.txt`
	})

	await page.goBack()

	await expect(text(page, "Changes undone")).toBeVisible()

	await page.goBack()

	await expect(button(page, "Upload")).toBeVisible()
	await expect(banner).toBeHidden()
})
