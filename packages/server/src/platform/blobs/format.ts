import { randomBytes } from "node:crypto"
import { decrypt, encrypt, KEY_BYTES, NONCE_BYTES, TAG_BYTES } from "./aead"
import { DamagedObjectError } from "./damage"
import { unwrapKey, WRAPPED_KEY_BYTES, wrapKey } from "./keys"
import { release } from "./memory"

// docs/storage-format.md describes these bytes. Stored objects must stay readable: a change needs a new version.
const MAGIC = "BCS"
const VERSION = 1

export const HEADER_BYTES = MAGIC.length + 1 + WRAPPED_KEY_BYTES
export const CHUNK_BYTES = 64 * 1024
export const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES

/** How many chunks are read, ciphered and written at a time. It is no part of the format. */
export const BLOCK_CHUNKS = 16
export const SEALED_BLOCK_BYTES = BLOCK_CHUNKS * SEALED_CHUNK_BYTES

/** Consecutive chunks of one object. */
export type Run = { key: Uint8Array; firstChunk: number; endsObject: boolean }

/** An empty object has one empty chunk, so that cutting every chunk off is noticed too. */
export function chunkCount(size: number): number {
	return Math.max(1, Math.ceil(size / CHUNK_BYTES))
}

export function sealedSize(size: number): number {
	return size + chunkCount(size) * TAG_BYTES
}

export function newHeader(organisationKey: Uint8Array, objectKey: string): { header: Buffer; key: Buffer } {
	const key = randomBytes(KEY_BYTES)
	const header = Buffer.concat([Buffer.from(MAGIC), Buffer.of(VERSION), wrapKey(organisationKey, key, keyOwner(objectKey))])

	return { header, key }
}

export function openHeader(organisationKey: Uint8Array, objectKey: string, header: Buffer): Buffer {
	if (header.toString("latin1", 0, MAGIC.length) !== MAGIC || header[MAGIC.length] !== VERSION) {
		throw new DamagedObjectError(`it does not begin as format version ${VERSION} does`)
	}

	const key = unwrapKey(organisationKey, header.subarray(MAGIC.length + 1, HEADER_BYTES), keyOwner(objectKey))

	if (!key) {
		throw new DamagedObjectError("its header was changed, or is another object's")
	}

	return key
}

/** The plain bytes' own block, if they have one to themselves. */
function roomToSeal(plain: Uint8Array): Uint8Array {
	return plain.buffer.byteLength === SEALED_BLOCK_BYTES ? new Uint8Array(plain.buffer) : Buffer.allocUnsafe(sealedSize(plain.length))
}

export function sealRun(run: Run, plain: Uint8Array, sealed: Uint8Array = roomToSeal(plain)): Uint8Array {
	const count = chunkCount(plain.length)

	// Last chunk first, since each moves forward to make room for the tags before it.
	for (let index = count - 1; index >= 0; index--) {
		const chunk = plain.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)
		const [ciphertext, tag] = encrypt(run.key, chunkNonce(run, index, count), chunk)

		sealed.set(ciphertext, index * SEALED_CHUNK_BYTES)
		sealed.set(tag, index * SEALED_CHUNK_BYTES + chunk.length)
		release(ciphertext)
	}

	return sealed.subarray(0, sealedSize(plain.length))
}

/** Decrypts in place, unless it is given a target. */
export function openRun(run: Run, sealed: Uint8Array, target: Uint8Array = sealed): Uint8Array {
	const count = Math.ceil(sealed.length / SEALED_CHUNK_BYTES)

	for (let index = 0; index < count; index++) {
		const chunk = sealed.subarray(index * SEALED_CHUNK_BYTES, (index + 1) * SEALED_CHUNK_BYTES)
		const plain = decrypt(run.key, chunkNonce(run, index, count), chunk)

		if (!plain) {
			throw new DamagedObjectError(`chunk ${run.firstChunk + index} was changed or moved`)
		}

		target.set(plain, index * CHUNK_BYTES)
		release(plain)
	}

	return target.subarray(0, sealed.length - count * TAG_BYTES)
}

function keyOwner(objectKey: string): string {
	return `object:${VERSION}:${objectKey}`
}

// A key encrypts only one object, so a counter never repeats a nonce.
function chunkNonce({ firstChunk, endsObject }: Run, index: number, count: number): Buffer {
	const nonce = Buffer.alloc(NONCE_BYTES)

	nonce.writeUInt32BE(firstChunk + index, NONCE_BYTES - 5)
	nonce.writeUInt8(endsObject && index === count - 1 ? 1 : 0, NONCE_BYTES - 1)

	return nonce
}
