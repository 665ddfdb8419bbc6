import { TUS_BYTES, writeMetadata } from "@bcs/shared/api/tus"
import { strFromU8, unzipSync } from "fflate"
import { describe, expect, test } from "vitest"
import { backends, refused } from "@/testing/backends"
import { TUS } from "@/testing/tus"

describe.each(backends)("$name", ({ company }) => {
	test("takes an upload in pieces, and gives its folder back as a ZIP", async () => {
		const { admin, jiro, folder } = await company()
		const metadata = writeMetadata({ folderId: folder.id, filename: "覚書?.txt" })
		const begun = await jiro.createUpload({ headers: { ...TUS, "upload-length": "4", "upload-metadata": metadata } })
		const id = begun.headers.location.replace("/uploads/", "")

		function append(by, offset, text) {
			const headers = { ...TUS, "content-type": TUS_BYTES, "upload-offset": String(offset) }

			return by.appendToUpload({ id, headers, body: new TextEncoder().encode(text).buffer })
		}

		await append(jiro, 0, "12")
		await refused(append(jiro, 0, "12"), "offset_mismatch")
		await refused(append(admin, 2, "34"), "not_found")

		expect((await jiro.getUploadOffset({ id, headers: TUS })).headers["upload-offset"]).toBe("2")

		await append(jiro, 2, "34")

		const saved = await jiro.saveArchive({ body: { items: [{ kind: "folder", id: folder.id }] } })
		const files = unzipSync((await jiro.downloadSavedArchive(saved)).bytes)

		expect(saved).toMatchObject({ name: "契約.zip", fileCount: 1, size: 4 })
		expect(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
			["契約/", ""],
			["契約/覚書_.txt", "1234"]
		])
	})
})
