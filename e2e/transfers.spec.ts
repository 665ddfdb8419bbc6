import { createHash, randomBytes } from "node:crypto"
import { createReadStream } from "node:fs"
import { readFile, writeFile } from "node:fs/promises"
import { pipeline } from "node:stream/promises"
import { unzipSync } from "fflate"
import { sendVoucher } from "../packages/server/src/testing/vouchers"
import { actOn, button, dialogButton, expectAccessible, field, menuItem, openAs, row, text } from "./support/app"
import { choose, keptFiles, setHidden, test } from "./support/device"
import { expect } from "./support/fixtures"

const MB = 2 ** 20
const CONTENT = /content$/

test("acceptance check 11: a 200 MB download survives a reload, the background and a cut, and passes its checksum", async ({
	page,
	line,
	member
}) => {
	const name = "契約書 最終(1).bin"
	const file = await member.upload(member.shared, name, Buffer.alloc(200 * MB, randomBytes(65_537)))
	const bar = page.getByRole("progressbar", { name })
	const percent = async () => Number(await bar.getAttribute("aria-valuenow"))

	line.fail({ on: CONTENT, stallAfter: 50 * MB })
	line.fail({ on: CONTENT, stallAfter: 50 * MB })

	await openAs(page, member.from(member.ip, line.url), `file/${file.id}`)
	await button(page, "Download").first().click()
	await expect(text(page, "25% • 50 MB of 200 MB")).toBeVisible()

	await page.reload()
	await expect.poll(percent).toBe(50)

	const saved = page.waitForEvent("download", { timeout: 60_000 })

	await setHidden(page, true)
	line.down()
	await expect(text(page, "Offline – read only")).toBeVisible()
	line.up()

	const hash = createHash("sha256")

	await pipeline(createReadStream(await (await saved).path()), hash)
	await setHidden(page, false)

	await expect(text(page, "Downloaded and verified")).toBeVisible()
	expect(await percent()).toBe(100)
	expect([(await saved).suggestedFilename(), hash.digest("hex")]).toEqual([name, file.currentVersion.sha256])
	expect(line.calls(CONTENT).map(({ range }) => range)).toEqual([undefined, `bytes=${50 * MB}-`, `bytes=${100 * MB}-`])
})

test("a download can be cancelled, a damaged one is deleted and retried, and revocation removes it", async ({
	page,
	line,
	admin,
	member
}) => {
	const file = await member.upload(member.shared, "plan.bin", randomBytes(2 * MB))

	line.fail({ on: CONTENT, stallAfter: MB })
	line.fail({ on: CONTENT, flipByte: true })
	line.fail({ on: CONTENT, cutAfter: MB })
	line.fail({ on: CONTENT, ignoreRange: true })

	await openAs(page, member.from(member.ip, line.url), `file/${file.id}`)
	await button(page, "Download").first().click()
	await expect(text(page, /^50%/)).toBeVisible()
	await button(page, "Cancel").click()
	await expect.poll(() => keptFiles(page)).toEqual([])

	await button(page, "Download").first().click()
	await expect(text(page, "The download was damaged")).toBeVisible()
	expect(await keptFiles(page)).toEqual([])

	await page.goto(`${line.url}/app/`)
	await button(page, "1 transfer failed").click()
	await expectAccessible(page)
	await button(page, "Retry: plan.bin").click()
	await expect(text(page, "Downloaded and verified")).toBeVisible()
	expect(await keptFiles(page)).toEqual([2 * MB])

	await admin.post(`/devices/${member.deviceId}/revoke`)
	await page.reload()

	await expect(button(page, "Check again")).toBeVisible()
	await expect.poll(() => keptFiles(page)).toEqual([])
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("plan.bin")
})

test("uploads join the list, and one that would replace a voucher asks why", async ({ page, member }) => {
	const voucher = await sendVoucher(member, { name: "invoice.pdf", folderId: member.shared })
	const files = ["invoice.pdf", "100%25.txt"].map(name => ({ name, mimeType: "text/plain", buffer: Buffer.from(name) }))

	await openAs(page, member, `folder/${member.shared}`)
	await button(page, "Upload").first().click()
	await choose(page, () => menuItem(page, "Choose files").click(), ...files)
	await field(page, "Reason").fill("Reissued")
	await dialogButton(page, "Replace").click()

	await expect(row(page, "100%25.txt")).toBeVisible()
	await expect
		.poll(() => member.list(`/vouchers/${voucher.id}/edits`))
		.toContainEqual(expect.objectContaining({ field: "file", reason: "Reissued" }))
})

test("a large upload goes on from its bytes after a cut, and after a reload once it is chosen again", async ({ page, line, member }) => {
	const [path, bytes] = [test.info().outputPath("図面.bin"), Buffer.alloc(60 * MB, randomBytes(65_537))]

	async function chooseIt() {
		await button(page, "Upload").first().click()

		const [chooser] = await Promise.all([page.waitForEvent("filechooser"), menuItem(page, "Choose files").click()])

		await chooser.setFiles(path)
	}

	await writeFile(path, bytes)
	line.fail({ on: /^PATCH/, cutRequestAfter: 17 * MB })
	line.fail({ on: /^PATCH/, holdReply: true })

	await openAs(page, member.from(member.ip, line.url), `folder/${member.shared}`)
	await chooseIt()
	await expect.poll(() => line.calls(/^PATCH/)[1]?.status, { timeout: 30_000 }).toBeDefined()

	await page.goto(`${line.url}/app/transfers`)
	await expect(text(page, "Choose the same file again")).toBeVisible()
	await page.goto(`${line.url}/app/folder/${member.shared}`)
	await chooseIt()
	await expect(row(page, "図面.bin")).toBeVisible({ timeout: 30_000 })

	const [file] = await member.list(`/folders/${member.shared}/children`)

	expect((await member.download(file.currentVersionId)).equals(bytes)).toBe(true)
	expect(line.calls(/^POST \/uploads/)).toHaveLength(1)
	expect(line.calls(/^PATCH/).at(-1)?.offset).toBeGreaterThanOrEqual(16 * MB)
})

test("a folder, and for an administrator the whole company, is saved as a ZIP", async ({ page, admin }) => {
	async function namesSaved(press: () => Promise<void>) {
		const [saved] = await Promise.all([page.waitForEvent("download"), press()])

		return [saved.suggestedFilename(), ...Object.keys(unzipSync(await readFile(await saved.path())))]
	}

	await admin.upload(await admin.createFolder("契約", admin.shared), "覚書.txt")
	await openAs(page, admin, `folder/${admin.shared}`)

	expect(await namesSaved(() => actOn(page, "契約", "Download as ZIP"))).toEqual(["契約.zip", "契約/", "契約/覚書.txt"])

	await page.goto(`${admin.url}/app/more`)
	await button(page, "Download all files").click()
	await expect(text(page, /^1 file, /)).toBeVisible()

	expect(await namesSaved(() => dialogButton(page, "Download").click())).toContainEqual(expect.stringMatching(/Shared\/契約\/覚書\.txt$/))
})
