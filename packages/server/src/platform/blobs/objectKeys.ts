import { v7, validate, version } from "uuid"

/** An older object may not be committed, so the sweep can safely remove one that no row refers to. */
export const LONGEST_UPLOAD_MS = 24 * 3_600_000

/** A version 7 UUID, so the key itself tells when its upload began. */
export function newObjectKey(): string {
	// By default the library's time never goes back, so it would keep a wrong clock's time after the clock was corrected.
	return v7({ msecs: Date.now() })
}

export function begunAt(objectKey: string): Date {
	return new Date(parseInt(objectKey.slice(0, 13).replace("-", ""), 16))
}

/** Where an object lies in the store. A key's first six digits change every 4.7 hours, so concurrent uploads share a folder and its sync. */
export function storeKeyOf(orgId: string, objectKey: string): string {
	return `${orgId}/${objectKey.slice(0, 6)}/${objectKey}`
}

/** Null for anything in the store that is not an object of ours. */
export function parseStoreKey(storeKey: string): { orgId: string; objectKey: string; begunAt: Date } | null {
	const [orgId = "", , objectKey = ""] = storeKey.split("/")

	if (!validate(objectKey) || version(objectKey) !== 7 || storeKeyOf(orgId, objectKey) !== storeKey) {
		return null
	}

	return { orgId, objectKey, begunAt: begunAt(objectKey) }
}
