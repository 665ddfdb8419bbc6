import { mapAhead } from "@/platform/workAhead"
import { inBlocks, type Block } from "./blocks"
import { runHere, type CipherRunner } from "./cipherThreads"
import type { StoredObject } from "./contents"
import { BLOCK_CHUNKS, CHUNK_BYTES, newHeader } from "./format"
import { newObjectKey, storeKeyOf } from "./objectKeys"
import type { ByteSource } from "./objectStore"
import { BLOCKS_AHEAD, type Vault } from "./vault"

export async function writeObject(
	{ store, threads, orgId, organisationKey }: Vault,
	source: ByteSource,
	onCopied?: (piece: Buffer) => void
): Promise<StoredObject> {
	const objectKey = newObjectKey()
	const { header, key } = newHeader(organisationKey, objectKey)
	let hasher: CipherRunner = runHere
	let size = 0
	let sha256 = ""

	async function seal({ bytes, index, last }: Block): Promise<Buffer> {
		if (index === 0 && !last) {
			hasher = threads.leastBusy()
		}

		size += bytes.length

		const hashed = await hasher({ kind: "hash", objectKey, bytes })
		const sealer = hasher === runHere ? runHere : threads.leastBusy()
		const sealed = await sealer({ kind: "seal", run: { key, firstChunk: index * BLOCK_CHUNKS, endsObject: last }, bytes: hashed })

		return index === 0 ? Buffer.concat([header, sealed]) : sealed
	}

	async function* sealedBlocks(): AsyncGenerator<Buffer> {
		try {
			yield* mapAhead(inBlocks(source, BLOCK_CHUNKS * CHUNK_BYTES, { onCopied }), BLOCKS_AHEAD, seal)
		} finally {
			// Also after a failure, so that the thread forgets the hash.
			sha256 = (await hasher({ kind: "digest", objectKey })).toString("hex")
		}
	}

	await store.put(storeKeyOf(orgId, objectKey), sealedBlocks())

	return { objectKey, size, sha256 }
}
