import { mkdirSync, utimesSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { launchAsAdmin } from "@/testing/screens"
import { pathsUnder } from "../../../../server/src/testing/batches"
import { litterIn } from "./litter"

const THEN = "2019-04-01T03:00:00.000Z"

test("litter is told by whole names, and a folder of it is listed once", () => {
	const litter = ["a/THUMBS.DB", "a/._見積.xlsx", "~$見積.xlsx", "a/.~lock.x.odt#", "a/__MACOSX/b/c.txt"]
	const wanted = ["a/Thumbs.db.txt", "a/~見積.xlsx", "a/.gitignore", "price~$.txt", "a/draft.tmp"]

	expect(litter.map(litterIn)).toEqual([...litter.slice(0, -1), "a/__MACOSX"])
	expect(wanted.filter(litterIn)).toEqual([])
})

test("a folder picked on the phone arrives with its dates and empty folders, and a changed file is asked about", async () => {
	const { admin, app } = await launchAsAdmin()
	const top = join(phone.root, "system", "現場 2019")

	mkdirSync(join(top, "空"), { recursive: true })

	for (const name of ["report.txt", "photo #1.jpg", ".DS_Store"]) {
		writeFileSync(join(top, name), name)
		utimesSync(join(top, name), new Date(THEN), new Date(THEN))
	}

	await app.press(/^Shared/)
	await app.see("No files yet")

	phone.pickedFolder = top

	await app.press("Upload")
	await app.press("Choose a folder")
	await app.see("2 files")
	await app.see("現場 2019/.DS_Store")
	await app.press("Done")

	expect(await pathsUnder(admin, admin.shared)).toEqual(["", "空/", "photo #1.jpg", "report.txt"].map(path => `現場 2019/${path}`))

	writeFileSync(join(top, "report.txt"), "revised")

	await app.press("Upload")
	await app.press("Choose a folder")
	await app.press("Save as new versions")
	await app.see("New versions")

	const [folder] = await admin.list(`/folders/${admin.shared}/children`)
	const [, photo, report] = await admin.list(`/folders/${folder.id}/children`)

	expect(photo.modifiedAt).toBe(THEN)
	expect((await admin.download(report.currentVersionId)).toString()).toBe("revised")
})
