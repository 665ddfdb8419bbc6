import { Readable } from "node:stream"
import { buffer } from "node:stream/consumers"
import { range } from "es-toolkit"
import { unzipSync, zipSync } from "fflate"
import { expect, test, vi } from "vitest"
import { zipStream } from "./zip"

test("an archive closes the file it is reading when its reader leaves, and fails when that file does", async () => {
	const archiveOf = (body: Readable) => zipStream(Readable.from([{ name: "a", savedAt: new Date(), body }]))
	const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) })
	const archive = archiveOf(endless)

	archive.once("data", () => archive.destroy())
	await vi.waitFor(() => expect(endless.destroyed).toBe(true))

	const failing = new Readable({ read: () => failing.destroy(new Error("damaged")) })

	await expect(buffer(archiveOf(failing))).rejects.toThrow("damaged")
})

test("an entry bears the time in Japan and the checksum that another writer gives it", async () => {
	const bytes = Buffer.from("領収書")
	const ours = await buffer(
		zipStream(Readable.from([{ name: "a", savedAt: "2027-12-31T15:30:58Z", body: Readable.from([bytes, bytes]) }]))
	)
	const theirs = Buffer.from(zipSync({ a: Buffer.concat([bytes, bytes]) }, { mtime: new Date(2028, 0, 1, 0, 30, 58) }))
	const timeAndChecksum = archive => archive.subarray(archive.indexOf("PK\x01\x02")).toString("hex", 12, 20)

	expect(timeAndChecksum(ours)).toBe(timeAndChecksum(theirs))
})

test("an archive holds more entries than 16 bits can count", async () => {
	const entries = range(66_000).map(number => ({ name: `領収書${number}`, savedAt: new Date(), body: Buffer.from(String(number)) }))
	const files = unzipSync(await buffer(zipStream(Readable.from(entries))))

	expect(Object.keys(files)).toHaveLength(66_000)
	expect(Buffer.from(files.領収書65999).toString()).toBe("65999")
})
