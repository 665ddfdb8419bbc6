import { createHash } from "node:crypto"
import { Readable } from "node:stream"
import { buffer } from "node:stream/consumers"
import { DamagedObjectError } from "./damage"
import { CHUNK_BYTES, chunkCount, HEADER_BYTES, newHeader, openHeader, openRun, SEALED_CHUNK_BYTES, sealedSize, sealRun } from "./format"
import { openOrganisationKey } from "./keys"
import { newObjectKey, storeKeyOf } from "./objectKeys"
import type { ByteRange, ByteSource, ObjectStore } from "./objectStore"

export type ObjectRef = { objectKey: string; size: number }

/** `size` and `sha256` (hex) are those of the plain bytes. */
export type StoredObject = ObjectRef & { sha256: string }

/** Immutable file contents, always encrypted. */
export type Contents = {
	/** Durable once it resolves. If it or the source throws, no bytes are left. */
	write(orgId: string, source: ByteSource): Promise<StoredObject>
	/** Rejects if the first bytes cannot be read. Damage further on ends the stream with a DamagedObjectError. */
	read(orgId: string, object: ObjectRef, range?: ByteRange): Promise<Readable>
	readAll(orgId: string, object: ObjectRef): Promise<Buffer>
	remove(orgId: string, objectKey: string): Promise<void>
	/** Leaves the store open: whoever opened it closes it. */
	close(): Promise<void>
}

type Options = { store: ObjectStore; masterKey: Buffer; wrappedKeyOf: (orgId: string) => Promise<Buffer> }

export function createContents({ store, masterKey, wrappedKeyOf }: Options): Contents {
	const organisationKeys = new Map<string, Buffer>()

	async function keyOf(orgId: string): Promise<Buffer> {
		const key = organisationKeys.get(orgId) ?? openOrganisationKey(masterKey, orgId, await wrappedKeyOf(orgId))

		organisationKeys.set(orgId, key)

		return key
	}

	async function* plainBytes(orgId: string, { objectKey, size }: ObjectRef, range?: ByteRange): AsyncGenerator<Buffer> {
		const { start, end } = range ?? { start: 0, end: Math.max(0, size - 1) }
		const storeKey = storeKeyOf(orgId, objectKey)
		const key = openHeader(await keyOf(orgId), objectKey, await buffer(store.get(storeKey, { start: 0, end: HEADER_BYTES - 1 })))
		const lastChunk = Math.floor(end / CHUNK_BYTES)
		let chunk = Math.floor(start / CHUNK_BYTES)
		const sealedEnd = Math.min((lastChunk + 1) * SEALED_CHUNK_BYTES, sealedSize(size))
		const sealed = store.get(storeKey, { start: HEADER_BYTES + chunk * SEALED_CHUNK_BYTES, end: HEADER_BYTES + sealedEnd - 1 })

		for await (const { bytes } of blocks(sealed, SEALED_CHUNK_BYTES)) {
			for (const plain of openRun({ key, firstChunk: chunk, endsObject: chunk === chunkCount(size) - 1 }, bytes)) {
				yield plain.subarray(Math.max(0, start - chunk * CHUNK_BYTES), end + 1 - chunk++ * CHUNK_BYTES)
			}
		}

		if (chunk <= lastChunk) {
			throw new DamagedObjectError("it is cut short")
		}
	}

	return {
		async write(orgId, source) {
			const objectKey = newObjectKey()
			const { header, key } = newHeader(await keyOf(orgId), objectKey)
			const hash = createHash("sha256")
			let size = 0

			async function* sealed(): AsyncGenerator<Buffer> {
				yield header

				for await (const { bytes, last } of blocks(source, 16 * CHUNK_BYTES)) {
					yield sealRun(
						{ key, firstChunk: size / CHUNK_BYTES, endsObject: last },
						bytes,
						Buffer.allocUnsafe(sealedSize(bytes.length))
					)

					hash.update(bytes)
					size += bytes.length
				}
			}

			await store.put(storeKeyOf(orgId, objectKey), sealed())

			return { objectKey, size, sha256: hash.digest("hex") }
		},

		async read(orgId, object, range) {
			const bytes = plainBytes(orgId, object, range)
			const first = await bytes.next()
			const stream = Readable.from(bytes, { objectMode: false })

			stream.unshift(first.value)

			return stream
		},

		readAll: (orgId, object) => buffer(plainBytes(orgId, object)),
		remove: (orgId, objectKey) => store.remove(storeKeyOf(orgId, objectKey)),
		close: async () => organisationKeys.clear()
	}
}

async function* blocks(source: ByteSource, size: number): AsyncGenerator<{ bytes: Buffer; last: boolean }> {
	let pieces: Buffer[] = []
	let length = 0

	for await (const piece of source) {
		pieces.push(piece)
		length += piece.length

		if (length > size) {
			let bytes = Buffer.concat(pieces)

			for (; bytes.length > size; bytes = bytes.subarray(size)) {
				yield { bytes: bytes.subarray(0, size), last: false }
			}

			pieces = [bytes]
			length = bytes.length
		}
	}

	yield { bytes: Buffer.concat(pieces), last: true }
}
