import { mkdirSync, rmSync, utimesSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"
import { pathsUnder } from "../packages/server/src/testing/batches"
import { dialogButton, expectAccessible, openAs, row, text } from "./support/app"
import { dragOver } from "./support/drop"
import { expect, test } from "./support/fixtures"

// Playwright can miss the requests of a page that a service worker controls.
test.use({ serviceWorkers: "block" })

const THEN = new Date("2019-04-01T03:00:00Z")

function write(top: string, files: Record<string, string>, time = THEN) {
	for (const [path, content] of Object.entries(files)) {
		mkdirSync(dirname(join(top, path)), { recursive: true })
		writeFileSync(join(top, path), content)
		utimesSync(join(top, path), time, time)
	}
}

test("a dropped folder keeps its dates and empty folders, and dropping it again sends only what differs", async ({
	page,
	member
}, info) => {
	const top = info.outputPath("営業")
	const many = Object.fromEntries(Array.from({ length: 120 }, (_, index) => [`many/${index}.txt`, String(index)]))
	const sent: string[] = []

	write(top, { "plan.txt": "plan", "touched.txt": "same", "Thumbs.db": "x", "~$plan.docx": "x", "bad\u0007.txt": "x", ...many })
	mkdirSync(join(top, "空"))

	await openAs(page, member, `folder/${member.shared}`)
	await expect(text(page, "No files yet")).toBeVisible()

	const drop = await dragOver(page, [top])

	await expect(text(page, "Drop to upload to “Shared”")).toBeVisible()
	await drop()

	for (const line of [
		"1 item could not be uploaded.",
		/^122 files$/,
		"This cannot contain control characters.",
		"営業/Thumbs.db",
		"営業/~$plan.docx"
	]) {
		await expect(text(page, line)).toBeVisible()
	}

	await expectAccessible(page)
	await dialogButton(page, "Done").click()

	const paths = await pathsUnder(member, member.shared)

	expect(paths.filter(path => !path.includes("many"))).toEqual(["営業/", "営業/空/", "営業/plan.txt", "営業/touched.txt"])

	rmSync(join(top, "bad\u0007.txt"))
	write(top, { "plan.txt": "PLAN", "touched.txt": "same", "new.txt": "new" }, new Date())
	page.on("response", async response => {
		if (response.url().endsWith("/batch")) {
			sent.push(...(await response.json()).items.map((item: { path: string }) => item.path))
		}
	})

	await (
		await dragOver(page, [top])
	)()
	await expect(text(page, "1 name is already in use")).toBeVisible()
	await dialogButton(page, "Keep both").click()
	await dialogButton(page, "Done").click()

	await expect.poll(() => sent).toEqual(["営業/new.txt", "営業/plan.txt"])

	await row(page, "営業").click()
	await expect(row(page, "plan (2).txt")).toBeVisible()
	await expect(row(page, "plan.txt")).toContainText("2019")
})

test("a move that is refused half way continues, and a file that has vanished fails alone", async ({ page, member }, info) => {
	const top = info.outputPath("Archive")

	write(top, { "a.txt": "a", "gone.txt": "b", "sub/c.txt": "c", "sub/film.mp4": "x".repeat(17_000_000) })

	await openAs(page, member, `folder/${member.shared}`)
	await expect(text(page, "No files yet")).toBeVisible()
	await page.route("**/batch", route => route.fulfill({ status: 507, json: { code: "storage_full", message: "" } }), { times: 1 })
	await (
		await dragOver(page, [top])
	)()
	await expect(text(page, "There is no room for more files")).toBeVisible()

	rmSync(join(top, "gone.txt"))

	const resumable = page.waitForRequest(request => request.method() === "PATCH")

	await dialogButton(page, "Continue").click()
	await resumable
	await expect(text(page, "The file can no longer be read on this device")).toBeVisible()
	await expect(dialogButton(page, "Retry")).toBeVisible()

	expect(await pathsUnder(member, member.shared)).toEqual([
		"Archive/",
		"Archive/sub/",
		"Archive/sub/c.txt",
		"Archive/sub/film.mp4",
		"Archive/a.txt"
	])
})
