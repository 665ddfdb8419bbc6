import { Readable, type Writable } from "node:stream"
import { createCipherThreads } from "./cipherThreads"
import { openOrganisationKey } from "./keys"
import { storeKeyOf } from "./objectKeys"
import type { ByteRange, ByteSource, ObjectStore } from "./objectStore"
import { collect, readObject } from "./readObject"
import { sendBlocks } from "./sendBlocks"
import { readSmall, writeSmall } from "./smallObjects"
import type { Vault } from "./vault"
import { writeObject } from "./writeObject"

export type ObjectRef = { objectKey: string; size: number }

/** `size` and `sha256` (hex) are those of the plain bytes. */
export type StoredObject = ObjectRef & { sha256: string }

/** Immutable file contents, always encrypted. */
export type Contents = {
	/** Durable once it resolves. If it or the source throws, no bytes are left. `onCopied` is given each piece that it has done with. */
	write(orgId: string, source: ByteSource, onCopied?: (piece: Buffer) => void): Promise<StoredObject>
	/** Writes a group from `inGroups`, each given as its pieces, which it uses up. All are durable once it resolves, and none is left if it throws. */
	writeSmall(orgId: string, sources: Buffer[][]): Promise<StoredObject[]>
	/** Reads a group from `inGroups`. */
	readSmall(orgId: string, objects: ObjectRef[]): Promise<Buffer[]>
	/** Rejects if the first bytes cannot be read. Damage further on ends the stream with a DamagedObjectError. */
	read(orgId: string, object: ObjectRef, range?: ByteRange): Promise<Readable>
	/** Like `read`, but reuses its buffers, so the target must be done with each piece when it calls back. The caller must start it. */
	prepareSending(orgId: string, object: ObjectRef, range?: ByteRange): Promise<(target: Writable) => Promise<void>>
	readAll(orgId: string, object: ObjectRef, range?: ByteRange): Promise<Buffer>
	remove(orgId: string, objectKey: string): Promise<void>
	/** Leaves the store open: whoever opened it closes it. */
	close(): Promise<void>
}

type Options = { store: ObjectStore; masterKey: Buffer; wrappedKeyOf: (orgId: string) => Promise<Buffer> }

export function createContents({ store, masterKey, wrappedKeyOf }: Options): Contents {
	const threads = createCipherThreads()
	const organisationKeys = new Map<string, Buffer>()

	async function vaultOf(orgId: string): Promise<Vault> {
		const key = organisationKeys.get(orgId) ?? openOrganisationKey(masterKey, orgId, await wrappedKeyOf(orgId))

		organisationKeys.set(orgId, key)

		return { store, threads, orgId, organisationKey: key }
	}

	return {
		write: async (orgId, source, onCopied) => writeObject(await vaultOf(orgId), source, onCopied),
		writeSmall: async (orgId, sources) => writeSmall(await vaultOf(orgId), sources),
		readSmall: async (orgId, objects) => readSmall(await vaultOf(orgId), objects),

		async read(orgId, object, range) {
			const bytes = readObject(await vaultOf(orgId), object, range)
			const first = await bytes.next()
			const stream = Readable.from(bytes, { objectMode: false })

			stream.unshift(first.value)

			return stream
		},

		async prepareSending(orgId, object, range) {
			const blocks = readObject(await vaultOf(orgId), object, range)
			const first = await blocks.next()

			return target => sendBlocks(first, blocks, target)
		},

		readAll: async (orgId, object, range) => collect(readObject(await vaultOf(orgId), object, range)),
		remove: (orgId, objectKey) => store.remove(storeKeyOf(orgId, objectKey)),
		close: threads.close
	}
}
