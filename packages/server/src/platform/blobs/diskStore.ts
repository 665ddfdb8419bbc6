import { mkdir, opendir, rm } from "node:fs/promises"
import { dirname, join, posix, resolve } from "node:path"
import { ApiError } from "@bcs/shared/errors"
import { inBatches } from "@/platform/batches"
import { DamagedObjectError } from "./damage"
import { readPieces, syncFolder, writeDurably } from "./diskFiles"
import type { ObjectStore } from "./objectStore"

const REMEMBERED_FOLDERS = 1000

function hasCode(error: unknown, ...codes: string[]): boolean {
	return codes.includes((error as NodeJS.ErrnoException | undefined)?.code ?? "")
}

export async function openDiskStore(location: string): Promise<ObjectStore> {
	const root = resolve(location)
	const folderSyncs = new Map<string, (item: null) => Promise<void>>()

	/** Makes the folder durable, even if another process has just made it, and returns the sync that its new files share. */
	async function prepareFolder(folder: string): Promise<(item: null) => Promise<void>> {
		await mkdir(folder, { recursive: true, mode: 0o700 })

		for (let made = folder; made.length >= root.length; made = dirname(made)) {
			await syncFolder(dirname(made))
		}

		if (folderSyncs.size === REMEMBERED_FOLDERS) {
			folderSyncs.clear()
		}

		const sync = inBatches<null>(() => syncFolder(folder))

		folderSyncs.set(folder, sync)

		return sync
	}

	async function* list(folder = ""): AsyncGenerator<string> {
		try {
			for await (const entry of await opendir(join(root, folder), { bufferSize: 1024 })) {
				const key = posix.join(folder, entry.name)

				yield* entry.isDirectory() ? list(key) : [key]
			}
		} catch (error) {
			if (!hasCode(error, "ENOENT")) {
				throw error
			}
		}
	}

	function pathOf(key: string): string {
		return join(root, key)
	}

	async function putWith<Result>(keys: string[], write: () => Promise<Result>): Promise<Result> {
		const paths = keys.map(pathOf)
		const folders = [...new Set(paths.map(path => dirname(path)))]

		try {
			const syncs = await Promise.all(folders.map(folder => folderSyncs.get(folder) ?? prepareFolder(folder)))
			const result = await write()

			await Promise.all(syncs.map(sync => sync(null)))

			return result
		} catch (error) {
			folders.forEach(folder => folderSyncs.delete(folder))

			await Promise.all(paths.map(path => rm(path, { force: true })))

			throw hasCode(error, "ENOSPC", "EDQUOT") ? Object.assign(new ApiError("storage_full"), { cause: error }) : error
		}
	}

	await prepareFolder(root)

	return {
		put: (key, source) => putWith([key], () => writeDurably(pathOf(key), source)),
		local: { pathOf, putWith },

		async *get(key, range) {
			try {
				yield* readPieces(pathOf(key), range)
			} catch (error) {
				throw hasCode(error, "ENOENT") ? new DamagedObjectError("it is missing", { cause: error }) : error
			}
		},

		remove: key => rm(pathOf(key), { force: true }),
		list,

		// An unfinished file is listed like any other.
		discardUnfinished: async () => {},
		close: async () => {}
	}
}
