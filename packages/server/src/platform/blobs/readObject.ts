import { mapAhead } from "@/platform/workAhead"
import { inBlocks, type Block } from "./blocks"
import { runHere } from "./cipherThreads"
import type { ObjectRef } from "./contents"
import { DamagedObjectError } from "./damage"
import { BLOCK_CHUNKS, CHUNK_BYTES, HEADER_BYTES, openHeader, SEALED_BLOCK_BYTES, SEALED_CHUNK_BYTES, sealedSize } from "./format"
import { storeKeyOf } from "./objectKeys"
import type { ByteRange } from "./objectStore"
import { BLOCKS_AHEAD, type Vault } from "./vault"

export async function collect(source: AsyncIterable<Buffer>): Promise<Buffer> {
	const pieces: Buffer[] = []

	for await (const piece of source) {
		pieces.push(piece)
	}

	return pieces.length === 1 && pieces[0] ? pieces[0] : Buffer.concat(pieces)
}

/** No byte is given out before its chunk has been authenticated. */
export async function* readObject(vault: Vault, { objectKey, size }: ObjectRef, range?: ByteRange): AsyncGenerator<Buffer> {
	const { store, threads, orgId, organisationKey } = vault
	const { start, end } = range ?? { start: 0, end: Math.max(0, size - 1) }
	const storeKey = storeKeyOf(orgId, objectKey)
	const firstChunk = Math.floor(start / CHUNK_BYTES)

	// Counted from the end of the header.
	const from = firstChunk * SEALED_CHUNK_BYTES
	const until = Math.min((Math.floor(end / CHUNK_BYTES) + 1) * SEALED_CHUNK_BYTES, sealedSize(size))

	// A small object comes with its header, in one trip to the store.
	const isSmall = until <= SEALED_BLOCK_BYTES
	const head = await collect(store.get(storeKey, { start: 0, end: HEADER_BYTES + (isSmall ? until : 0) - 1 }))
	const key = openHeader(organisationKey, objectKey, head)
	const sealed = isSmall
		? [head.subarray(HEADER_BYTES + from)]
		: store.get(storeKey, { start: HEADER_BYTES + from, end: HEADER_BYTES + until - 1 })

	async function open({ bytes, index, last }: Block): Promise<Buffer> {
		if (last && from + index * SEALED_BLOCK_BYTES + bytes.length !== until) {
			throw new DamagedObjectError("it is cut short")
		}

		const run = { key, firstChunk: firstChunk + index * BLOCK_CHUNKS, endsObject: last && until === sealedSize(size) }
		const plain = await (index === 0 && last ? runHere : threads.leastBusy())({ kind: "open", run, bytes })
		const offset = run.firstChunk * CHUNK_BYTES

		return plain.subarray(Math.max(0, start - offset), end + 1 - offset)
	}

	yield* mapAhead(inBlocks(sealed, SEALED_BLOCK_BYTES, { adopt: true }), BLOCKS_AHEAD, open)
}
