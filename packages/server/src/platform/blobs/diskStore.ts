import { createReadStream } from "node:fs"
import { mkdir, open, opendir, rm, writeFile } from "node:fs/promises"
import { dirname, join, posix } from "node:path"
import { ApiError } from "@bcs/shared/errors"
import { DamagedObjectError } from "./damage"
import type { ObjectStore } from "./objectStore"

export async function openDiskStore(root: string): Promise<ObjectStore> {
	await mkdir(root, { recursive: true, mode: 0o700 })
	await syncFolder(dirname(root))

	const store: ObjectStore = {
		async put(key, source) {
			const path = join(root, key)

			try {
				await mkdir(dirname(path), { recursive: true, mode: 0o700 })
				await writeFile(path, source, { mode: 0o600, flush: true })

				for (let folder = dirname(path); folder.length >= root.length; folder = dirname(folder)) {
					await syncFolder(folder)
				}
			} catch (error) {
				await rm(path, { force: true })

				throw hasCode(error, "ENOSPC", "EDQUOT") ? new ApiError("storage_full") : error
			}
		},

		async *get(key, range) {
			try {
				yield* createReadStream(join(root, key), { ...range, highWaterMark: 1024 * 1024 })
			} catch (error) {
				throw hasCode(error, "ENOENT") ? new DamagedObjectError("it is missing", { cause: error }) : error
			}
		},

		remove: key => rm(join(root, key), { force: true }),

		async *list(folder = "") {
			try {
				for await (const entry of await opendir(join(root, folder))) {
					const key = posix.join(folder, entry.name)

					yield* entry.isDirectory() ? store.list(key) : [key]
				}
			} catch (error) {
				if (!hasCode(error, "ENOENT")) {
					throw error
				}
			}
		},

		close: async () => {}
	}

	return store
}

async function syncFolder(path: string): Promise<void> {
	const folder = await open(path)

	await folder.sync().finally(() => folder.close())
}

function hasCode(error: unknown, ...codes: string[]): boolean {
	return codes.includes((error as NodeJS.ErrnoException | undefined)?.code ?? "")
}
