import { statfs } from "node:fs/promises"
import { ApiError } from "@bcs/shared/errors"
import { clamp, sumBy } from "es-toolkit"
import type { ByteSource, ObjectStore } from "./objectStore"

/** How much a process writes before it looks at the disk again. Others write there too. */
const STEP_BYTES = 8 * 2 ** 20

/** Bytes that may still be written before the reserve is reached. */
export type Room = () => Promise<number>

/** By default a tenth of the disk is kept free, from 128 MiB to 2 GiB. PostgreSQL's log alone can grow to 1 GB. */
export function roomOnDisk(folder: string, minFreeBytes: number | null): Room {
	return async () => {
		const { bsize, blocks, bavail } = await statfs(folder)

		return bavail * bsize - (minFreeBytes ?? clamp((blocks * bsize) / 10, 128 * 2 ** 20, 2 * 2 ** 30))
	}
}

/** The smallest file takes a block of the disk. */
function onDisk(bytes: number): number {
	return Math.max(bytes, 4096)
}

/** A store whose writes stop at the reserve. Each piece is claimed before it is written, so concurrent ones cannot pass it together. */
export function withReserve(store: ObjectStore, room: Room): ObjectStore {
	let allowance = 0
	let unwritten = 0

	async function claim(bytes: number): Promise<void> {
		if (bytes > allowance) {
			const left = (await room()) - unwritten

			if (bytes > left) {
				throw new ApiError("storage_full")
			}

			allowance = Math.min(left, STEP_BYTES)
		}

		allowance -= bytes
		unwritten += bytes
	}

	async function* claimed(source: ByteSource): AsyncGenerator<Buffer> {
		for await (const piece of source) {
			const bytes = onDisk(piece.length)

			await claim(bytes)

			try {
				yield piece
			} finally {
				unwritten -= bytes
			}
		}
	}

	const { local } = store

	return {
		...store,
		put: (key, source) => store.put(key, claimed(source)),
		local: local && {
			...local,
			async putWith(keys, write, sizes) {
				const bytes = sumBy(sizes, onDisk)

				await claim(bytes)

				return local.putWith(keys, write, sizes).finally(() => (unwritten -= bytes))
			}
		}
	}
}
