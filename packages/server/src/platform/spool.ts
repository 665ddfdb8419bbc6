import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto"
import { open, rm, type FileHandle } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"

export type Spool = {
	add: (bytes: Buffer) => Promise<void>
	read: () => AsyncGenerator<Buffer>
	close: () => Promise<void>
}

export const HELD_BYTES = 256 * 1024

async function openNameless(): Promise<FileHandle> {
	const path = join(tmpdir(), `bcs-${randomUUID()}`)
	const file = await open(path, "ax+", 0o600)

	await rm(path)

	return file
}

/** Bytes that are gathered now and read once later. Past a little memory they go to a temporary file, under a key that is never stored. */
export function createSpool(): Spool {
	const secret = ["aes-256-ctr", randomBytes(32), randomBytes(16)] as const
	const cipher = createCipheriv(...secret)
	const held: Buffer[] = []
	let heldBytes = 0
	let file: FileHandle | undefined

	return {
		async add(bytes) {
			held.push(bytes)
			heldBytes += bytes.length

			if (heldBytes >= HELD_BYTES) {
				heldBytes = 0
				file ??= await openNameless()

				await file.appendFile(cipher.update(Buffer.concat(held.splice(0))))
			}
		},

		async *read() {
			const decipher = createDecipheriv(...secret)
			const block = Buffer.alloc(file ? HELD_BYTES : 0)

			for (let position = 0, more = true; file && more;) {
				const { bytesRead } = await file.read({ buffer: block, position })

				position += bytesRead
				more = bytesRead > 0

				yield decipher.update(block.subarray(0, bytesRead))
			}

			yield Buffer.concat(held)
		},

		close: async () => file?.close()
	}
}
