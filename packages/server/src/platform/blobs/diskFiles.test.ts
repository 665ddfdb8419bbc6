import { randomBytes } from "node:crypto"
import { mkdtemp, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { range } from "es-toolkit"
import { expect, onTestFinished, test } from "vitest"
import { CACHED_BYTES } from "./appender"
import { writeDurably } from "./diskFiles"

const BYTES = randomBytes(CACHED_BYTES + 5_000_000)

test.each([-1, 0, 1, 65_535, 65_536, 65_537, 5_000_000])("a file that ends %i bytes past its cached part is whole", async past => {
	const folder = await mkdtemp(join(tmpdir(), "bcs-disk-"))
	const bytes = BYTES.subarray(0, CACHED_BYTES + past)

	onTestFinished(() => rm(folder, { recursive: true }))

	for (const size of [40_001, 2 ** 20, 3_333_333]) {
		const pieces = range(0, bytes.length, size).map(start => bytes.subarray(start, start + size))

		await writeDurably(join(folder, "file"), pieces)

		expect((await readFile(join(folder, "file"))).equals(bytes), `in pieces of ${size}`).toBe(true)
	}
})
