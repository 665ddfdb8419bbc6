import { createHash, randomBytes, randomUUID } from "node:crypto"
import { mkdir, mkdtemp, rm, symlink } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { CreateMultipartUploadCommand, ListMultipartUploadsCommand } from "@aws-sdk/client-s3"
import fc from "fast-check"
import { v7 } from "uuid"
import { afterAll, describe, expect, test, vi } from "vitest"
import { startSeaweed } from "@/testing/seaweed"
import { createContents } from "./contents"
import { DamagedObjectError } from "./damage"
import { CHUNK_BYTES, HEADER_BYTES, SEALED_CHUNK_BYTES } from "./format"
import { newOrganisationKey } from "./keys"
import { storeKeyOf } from "./objectKeys"
import { openObjectStore } from "./objectStore"
import { inGroups } from "./smallObjects"

const MIB = 2 ** 20
const dataDir = await mkdtemp(join(tmpdir(), "bcs-contents-"))
const masterKey = randomBytes(32)
const seaweed = await startSeaweed()

Object.entries(seaweed.env).forEach(([name, value]) => vi.stubEnv(name, value))

const disk = await openObjectStore({ dataDir, s3: null })
const s3 = await openObjectStore({ dataDir, s3: { endpoint: seaweed.env.S3_ENDPOINT, bucket: seaweed.env.S3_BUCKET } })

afterAll(() => Promise.all([rm(dataDir, { recursive: true }), seaweed.stop()]))

function* inPieces(bytes, size) {
	for (let start = 0; start < bytes.length; start += size) {
		yield bytes.subarray(start, start + size)
	}
}

async function keysIn(store, folder) {
	const keys = []

	for await (const key of store.list(folder)) {
		keys.push(key)
	}

	return keys
}

describe.each([
	["disk", disk],
	["S3", s3]
])("contents on %s", (_name, store) => {
	const contents = createContents({ store, masterKey, wrappedKeyOf: async orgId => newOrganisationKey(masterKey, orgId) })
	const orgId = randomUUID()
	const rawOf = object => buffer(store.get(storeKeyOf(orgId, object.objectKey)))

	afterAll(() => contents.close())

	test.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, MIB, MIB + 1, 2 * MIB, 21 * MIB + 7])(
		"%i bytes come back as they went in",
		async size => {
			const bytes = randomBytes(size)
			const object = await contents.write(orgId, inPieces(bytes, size % 2 ? 50_001 : MIB))

			expect(object).toMatchObject({ size, sha256: createHash("sha256").update(bytes).digest("hex") })
			expect(bytes.equals(await contents.readAll(orgId, object))).toBe(true)
			expect(bytes.equals(await buffer(await contents.read(orgId, object)))).toBe(true)
		}
	)

	test("concurrent writes keep their own bytes and checksums", async () => {
		const originals = [3, 5, 2, 4].map(size => randomBytes(size * MIB + size))
		const objects = await Promise.all(originals.map(bytes => contents.write(orgId, [bytes])))
		const copies = await Promise.all(objects.map(object => contents.readAll(orgId, object)))

		expect(objects.map(object => object.sha256)).toEqual(originals.map(bytes => createHash("sha256").update(bytes).digest("hex")))
		expect(Buffer.concat(copies).equals(Buffer.concat(originals))).toBe(true)
	})

	test("small objects written and read in groups are the same as any other", async () => {
		const originals = [0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, MIB, 0, MIB - 1, 2, ...Array(40).fill(100)].map(size => randomBytes(size))

		for await (const group of inGroups(originals, bytes => bytes.length)) {
			const objects = await contents.writeSmall(
				orgId,
				group.map(bytes => [...inPieces(Buffer.from(bytes), 50_001)])
			)
			const alone = await Promise.all(objects.map(object => contents.readAll(orgId, object)))

			expect(objects.map(object => object.sha256)).toEqual(group.map(bytes => createHash("sha256").update(bytes).digest("hex")))

			for (const copies of [alone, await contents.readSmall(orgId, objects)]) {
				expect(copies.map((copy, index) => copy.equals(group[index]))).toEqual(group.map(() => true))
			}
		}
	})

	test("a group with a damaged or missing object is not read", async () => {
		const objects = await contents.writeSmall(orgId, [[randomBytes(100)], [randomBytes(100)], [randomBytes(100)]])
		const [flipped, cut, missing] = objects.map(object => storeKeyOf(orgId, object.objectKey))

		await store.put(flipped, [flip(await rawOf(objects[0]), -1)])
		await store.put(cut, [(await rawOf(objects[1])).subarray(0, -1)])
		await store.remove(missing)

		await expect(contents.readSmall(orgId, [objects[0]])).rejects.toThrow("changed")
		await expect(contents.readSmall(orgId, [objects[1]])).rejects.toThrow("cut short")
		await expect(contents.readSmall(orgId, [objects[2]])).rejects.toThrow(/missing|ENOENT/)
	})

	test("any range gives exactly its bytes", async () => {
		const bytes = randomBytes(2 * MIB + 100_000)
		const object = await contents.write(orgId, [bytes])
		const edge = fc.constantFrom(0, CHUNK_BYTES - 1, CHUNK_BYTES, MIB - 1, MIB, 2 * MIB, bytes.length - 1)
		const position = fc.oneof(edge, fc.nat(bytes.length - 1))

		await fc.assert(
			fc.asyncProperty(position, position, async (one, other) => {
				const range = { start: Math.min(one, other), end: Math.max(one, other) }

				return bytes.subarray(range.start, range.end + 1).equals(await buffer(await contents.read(orgId, object, range)))
			}),
			{ seed: 1, numRuns: 60 }
		)
	})

	const chunkAt = index => HEADER_BYTES + index * SEALED_CHUNK_BYTES
	const flip = (raw, place) => raw.fill(raw.at(place) ^ 1, (raw.length + place) % raw.length, ((raw.length + place) % raw.length) + 1)
	const spans = (raw, ...ends) => Buffer.concat(ends.map(([start, end]) => raw.subarray(start, end)))

	describe.each([3 * CHUNK_BYTES, 7 * MIB])("an object of %i bytes", size => {
		const bytes = randomBytes(size)

		test.each([
			["another version number", raw => flip(raw, 3)],
			["a flipped bit in its key", raw => flip(raw, 30)],
			["a flipped bit in a chunk", raw => flip(raw, -1000)],
			["a flipped bit in a tag", raw => flip(raw, -1)],
			["its last byte cut", raw => raw.subarray(0, -1)],
			["its last chunk cut", raw => raw.subarray(0, -SEALED_CHUNK_BYTES)],
			["only its header left", raw => raw.subarray(0, HEADER_BYTES)],
			["nothing left", () => Buffer.alloc(0)],
			["two chunks swapped", raw => spans(raw, [0, chunkAt(0)], [chunkAt(1), chunkAt(2)], [chunkAt(0), chunkAt(1)], [chunkAt(2)])],
			["another object in its place", async () => rawOf(await contents.write(orgId, [bytes]))]
		])("with %s is an error, never wrong bytes", async (_damage, damage) => {
			const object = await contents.write(orgId, [bytes])
			const given = []

			await store.put(storeKeyOf(orgId, object.objectKey), [await damage(await rawOf(object))])

			await expect(contents.read(orgId, object).then(stream => stream.forEach(piece => given.push(piece)))).rejects.toThrow(
				DamagedObjectError
			)
			expect(Buffer.concat(given).equals(bytes.subarray(0, Buffer.concat(given).length))).toBe(true)
		})
	})

	test("a size made smaller in the database does not pass for the whole object", async () => {
		const object = await contents.write(orgId, [randomBytes(2 * CHUNK_BYTES)])

		await expect(contents.readAll(orgId, { ...object, size: CHUNK_BYTES })).rejects.toThrow(DamagedObjectError)
	})

	test("the stored bytes hide the text, and do not open in another organisation", async () => {
		const object = await contents.write(orgId, [Buffer.from("payroll ".repeat(100))])
		const stranger = randomUUID()

		await store.put(storeKeyOf(stranger, object.objectKey), [await rawOf(object)])

		expect((await rawOf(object)).includes("payroll")).toBe(false)
		await expect(contents.readAll(stranger, object)).rejects.toThrow(DamagedObjectError)
	})

	test.each([100, 20 * MIB])("a source that fails after %i bytes leaves nothing", async size => {
		const newcomer = randomUUID()

		function* failing() {
			yield randomBytes(size)

			throw new Error("the phone went away")
		}

		await expect(contents.write(newcomer, failing())).rejects.toThrow("the phone went away")
		expect(await keysIn(store, newcomer)).toEqual([])
		expect(await unfinishedKeys()).toEqual([])
	})

	test("a removed object is unlisted and missing, and removing it again is no error", async () => {
		const newcomer = randomUUID()
		const [gone, kept] = [await contents.write(newcomer, []), await contents.write(newcomer, [])]

		await contents.remove(newcomer, gone.objectKey)
		await contents.remove(newcomer, gone.objectKey)

		expect(await keysIn(store, newcomer)).toEqual([storeKeyOf(newcomer, kept.objectKey)])
		await expect(contents.read(newcomer, gone)).rejects.toThrow("it is missing")
	})
})

async function unfinishedKeys() {
	const { Uploads = [] } = await seaweed.client.send(new ListMultipartUploadsCommand({ Bucket: seaweed.env.S3_BUCKET }))

	return Uploads.map(upload => upload.Key)
}

test.runIf(process.platform === "linux")("a full disk is reported as full, and leaves nothing", async () => {
	await mkdir(join(dataDir, "objects/full"))
	await symlink("/dev/full", join(dataDir, "objects/full/object"))

	await expect(disk.put("full/object", [randomBytes(MIB), randomBytes(MIB)])).rejects.toMatchObject({ code: "storage_full" })
	expect(await keysIn(disk, "full")).toEqual([])
})

test("S3 discards the parts that a dead process left, and not those of a later upload", async () => {
	const [old, recent] = [1000, 3000].map(msecs => storeKeyOf(randomUUID(), v7({ msecs })))

	for (const Key of [old, recent]) {
		await seaweed.client.send(new CreateMultipartUploadCommand({ Bucket: seaweed.env.S3_BUCKET, Key }))
	}

	await s3.discardUnfinished(new Date(2000))

	expect(await unfinishedKeys()).toEqual([recent])
})

test("an S3 store that has stopped is unavailable, which is not damage", async () => {
	await seaweed.stop()

	await expect(s3.put("a/b", [Buffer.from("text")])).rejects.toMatchObject({ code: "unavailable" })
	await expect(buffer(s3.get("a/b"))).rejects.toMatchObject({ code: "unavailable" })
})
