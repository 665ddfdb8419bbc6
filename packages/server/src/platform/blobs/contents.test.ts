import { createHash, randomBytes, randomUUID } from "node:crypto"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { afterAll, expect, test } from "vitest"
import { createContents } from "./contents"
import { newOrganisationKey } from "./keys"
import { openObjectStore } from "./objectStore"

const dataDir = await mkdtemp(join(tmpdir(), "bcs-contents-"))
const masterKey = randomBytes(32)
const store = await openObjectStore({ dataDir, s3: null })
const contents = createContents({ store, masterKey, wrappedKeyOf: async orgId => newOrganisationKey(masterKey, orgId) })
const orgId = randomUUID()

afterAll(() => rm(dataDir, { recursive: true }))

test.each([0, 1, 65_536, 65_537, 1_048_576, 3_000_000])("%i bytes come back as they went in", async size => {
	const bytes = randomBytes(size)
	const object = await contents.write(orgId, [bytes])
	const range = { start: size >> 1, end: Math.max(0, size - 1) }

	expect(object).toMatchObject({ size, sha256: createHash("sha256").update(bytes).digest("hex") })
	expect(bytes.equals(await contents.readAll(orgId, object))).toBe(true)
	expect(bytes.subarray(range.start).equals(await buffer(await contents.read(orgId, object, range)))).toBe(true)
})
