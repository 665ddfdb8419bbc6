import { sumBy } from "es-toolkit"
import type { ObjectRef, StoredObject } from "./contents"
import { BLOCK_CHUNKS, CHUNK_BYTES } from "./format"
import { release } from "./memory"
import { newObjectKey, storeKeyOf } from "./objectKeys"
import { collect, readObject } from "./readObject"
import { DIGEST_BYTES } from "./smallFileTasks"
import { returnBlock, takeBlock } from "./spareBlocks"
import type { Vault } from "./vault"
import { writeObject } from "./writeObject"

// Small objects go to a thread a group at a time, and are stored exactly as any other.

/** The most that a group holds. */
export const SMALL_BYTES = BLOCK_CHUNKS * CHUNK_BYTES
const GROUP_OBJECTS = 32

/** How many groups of one transfer are in work at once. */
export const GROUPS_AHEAD = 4

/** Gathers items, in order, into groups for `readSmall` and `writeSmall`. One over `SMALL_BYTES` comes alone, before the next is asked for. */
export async function* inGroups<Item>(items: AsyncIterable<Item> | Item[], sizeOf: (item: Item) => number): AsyncGenerator<Item[]> {
	const group: Item[] = []
	let bytes = 0

	for await (const item of items) {
		if (group.length > 0 && bytes + sizeOf(item) > SMALL_BYTES) {
			yield group.splice(0)
		}

		bytes = (group.length > 0 ? bytes : 0) + sizeOf(item)

		if (group.push(item) === GROUP_OBJECTS || bytes > SMALL_BYTES) {
			yield group.splice(0)
		}
	}

	if (group.length > 0) {
		yield group
	}
}

async function writeEach(vault: Vault, sources: Buffer[][]): Promise<StoredObject[]> {
	const writes = sources.map(pieces => writeObject(vault, pieces))
	const written = (await Promise.allSettled(writes)).flatMap(result => (result.status === "fulfilled" ? result.value : []))

	if (written.length < writes.length) {
		await Promise.all(written.map(({ objectKey }) => vault.store.remove(storeKeyOf(vault.orgId, objectKey))))
	}

	return Promise.all(writes)
}

export async function writeSmall(vault: Vault, sources: Buffer[][]): Promise<StoredObject[]> {
	const { store, threads, orgId, organisationKey } = vault
	const { local } = store

	if (!local) {
		return writeEach(vault, sources)
	}

	const objects = sources.map(pieces => ({ objectKey: newObjectKey(), size: sumBy(pieces, piece => piece.length) }))
	const files = objects.map(({ objectKey, size }) => ({ objectKey, size, path: local.pathOf(storeKeyOf(orgId, objectKey)) }))
	const bytes = takeBlock()

	sources.flat().reduce((offset, piece) => offset + piece.copy(bytes, offset), 0)
	sources.flat().forEach(release)

	const digests = await local.putWith(
		objects.map(({ objectKey }) => storeKeyOf(orgId, objectKey)),
		() => threads.leastBusy()({ kind: "writeFiles", organisationKey, files, bytes }),
		objects.map(({ size }) => size)
	)

	const stored = objects.map(({ objectKey, size }, index) => ({
		objectKey,
		size,
		sha256: digests.toString("hex", index * DIGEST_BYTES, (index + 1) * DIGEST_BYTES)
	}))

	returnBlock(digests)

	return stored
}

export async function readSmall(vault: Vault, objects: ObjectRef[]): Promise<Buffer[]> {
	const { store, threads, orgId, organisationKey } = vault
	const { local } = store

	if (!local) {
		return Promise.all(objects.map(object => collect(readObject(vault, object))))
	}

	const files = objects.map(({ objectKey, size }) => ({ objectKey, size, path: local.pathOf(storeKeyOf(orgId, objectKey)) }))
	const empty = Buffer.allocUnsafeSlow(sumBy(objects, object => object.size))
	const bytes = await threads.leastBusy()({ kind: "readFiles", organisationKey, files, bytes: empty })
	let offset = 0

	return objects.map(({ size }) => bytes.subarray(offset, (offset += size)))
}
