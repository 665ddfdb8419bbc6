import { link, mkdir, stat } from "node:fs/promises"
import { dirname, join } from "node:path"
import { memoize } from "es-toolkit"
import { syncFolder } from "@/platform/blobs/diskFiles"
import { HEADER_BYTES, sealedSize } from "@/platform/blobs/format"
import { storeKeyOf } from "@/platform/blobs/objectKeys"
import { OperatorError } from "@/platform/operatorError"
import { OBJECTS, readManifest, requireSameKey } from "./backupFolder"
import type { StoredVersion } from "./verifyVersions"

export type Linker = {
	/** False where the earlier backup has no sound copy. */
	link: (version: StoredVersion) => Promise<boolean>
	/** Makes the links durable. */
	sync: () => Promise<void>
}

/** Objects never change, so one that an earlier backup has read back right is the same file under a second name. */
export async function openLinker(previous: string, folder: string, masterKey: Buffer): Promise<Linker> {
	const manifest = await readManifest(previous)

	requireSameKey(manifest, masterKey)

	if (manifest.format === 1) {
		throw new OperatorError(`${previous} does not record which of its objects are sound. Make one backup without --link-from first.`)
	}

	if ((await stat(previous)).dev !== (await stat(folder)).dev) {
		throw new OperatorError("--link-from needs both backups on one file system.")
	}

	const damaged = new Set(manifest.damaged)
	const folders = new Set<string>()

	const makeFolder = memoize((path: string) => {
		folders.add(path).add(dirname(path)).add(join(folder, OBJECTS))

		return mkdir(path, { recursive: true, mode: 0o700 })
	})

	return {
		async link({ orgId, objectKey, size }) {
			const key = join(OBJECTS, storeKeyOf(orgId, objectKey))
			const earlier = await stat(join(previous, key)).catch(() => null)

			if (damaged.has(objectKey) || earlier?.size !== HEADER_BYTES + sealedSize(size)) {
				return false
			}

			await makeFolder(dirname(join(folder, key)))
			await link(join(previous, key), join(folder, key))

			return true
		},

		async sync() {
			for (const path of folders) {
				await syncFolder(path)
			}
		}
	}
}
