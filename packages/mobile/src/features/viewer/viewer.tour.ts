import { readFileSync } from "node:fs"
import { join } from "node:path"
import { until } from "@/testing/lifecycle"
import { launchAsAdmin } from "@/testing/screens"

test("viewer: library photos and a scan of three pages are uploaded, and read page by page and file by file", async () => {
	const picture = readFileSync(join(__dirname, "../../../assets/badge.png"))
	const { admin, app } = await launchAsAdmin()

	phone.libraryPhotos = [1, 2].map(() => ({ uri: phone.leaveFile(picture), fileName: "IMG_0001.png", mimeType: "image/png" }))
	phone.scannerPages = [1, 2, 3].map(() => phone.leaveFile(picture))

	await app.press(/^Shared$|^Shared [^w]/)
	await app.see("No files yet")
	await app.press("Upload")
	await app.press("Choose photos")
	await app.control(/^photo_/)
	await app.press("Upload")
	await app.press("Scan a document")
	await app.control(/^scan_.*\.pdf/)
	expect((await admin.namesIn(admin.shared)).join(" ")).toMatch(/^IMG_0001\.png photo_\w+_2\.png scan_\w+\.pdf$/)
	await until(() => expect(app.screen.queryAllByTestId("thumbnail", { includeHiddenElements: true }).length).toBe(3))
	expect(await admin.list("/audit?action=view")).toEqual([])

	await app.press(/^photo_/)
	await app.press("Next file")
	await app.see("1 / 3")
	await app.press("Next page")
	await app.see("2 / 3")
	await app.press("Details")
	await app.see("PDF")
})
