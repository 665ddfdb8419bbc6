import { join } from "node:path"
import type { Config } from "@/platform/config/config"
import { openDiskStore } from "./diskStore"

/** Both ends are inside the range, as in HTTP. */
export type ByteRange = { start: number; end: number }

export type ByteSource = AsyncIterable<Buffer> | Iterable<Buffer>

/**
 * Bytes by key, exactly as stored. A key is a relative path with forward slashes.
 * A full store throws the ApiError "storage_full", and one that cannot be reached "unavailable".
 */
export type ObjectStore = {
	/** Durable once it resolves. If it or the source throws, no bytes are left. It uses up the pieces. */
	put(key: string, source: ByteSource): Promise<void>
	/** Throws DamagedObjectError while iterating if there is no such key. A range is cut at the object's end. The pieces are the caller's to change. */
	get(key: string, range?: ByteRange): AsyncIterable<Buffer>
	/** A key that is already gone is no error. A versioned bucket keeps what is removed, unless `leaveNoVersion` asks otherwise and it allows that. */
	remove(key: string, options?: { leaveNoVersion?: boolean }): Promise<void>
	/** Every key under a folder such as "a/b", or in the whole store, in no particular order. */
	list(folder?: string): AsyncIterable<string>
	/** Removes the partial uploads begun before this time by processes that died. `list` does not show them. */
	discardUnfinished(before: Date): Promise<void>
	close(): Promise<void>
	/** Only a store in a local folder has this, for threads that read and write its files themselves. */
	local?: {
		pathOf(key: string): string
		/** Like `put`, where `write` makes and syncs files of about these sizes. */
		putWith<Result>(keys: string[], write: () => Promise<Result>, sizes: number[]): Promise<Result>
	}
}

export async function openObjectStore(config: Pick<Config, "dataDir" | "s3">): Promise<ObjectStore> {
	if (!config.s3) {
		return openDiskStore(join(config.dataDir, "objects"))
	}

	// The SDK is slow to load, and most installations never need it.
	const { openS3Store } = await import("./s3Store")

	return openS3Store(config.s3)
}
