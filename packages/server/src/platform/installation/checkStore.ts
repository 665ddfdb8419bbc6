import { randomUUID } from "node:crypto"
import { text } from "node:stream/consumers"
import { ApiError } from "@bcs/shared/errors"
import type { ObjectStore } from "@/platform/blobs/objectStore"
import { OperatorError } from "@/platform/operatorError"
import { MARKER_FOLDER } from "./storeMarker"

/** Writes, reads and removes a small object. A full store passes: the server must start, so that members can free space. */
export async function checkStore(store: ObjectStore): Promise<void> {
	const probe = randomUUID()
	const key = `${MARKER_FOLDER}/probe-${probe}`

	try {
		await store.put(key, [Buffer.from(probe)])

		if ((await text(store.get(key))) !== probe) {
			throw new OperatorError("The store of contents gives back other bytes than it was given.")
		}

		await store.remove(key, { leaveNoVersion: true })
	} catch (error) {
		if (!(error instanceof ApiError && error.code === "storage_full")) {
			throw error
		}
	}
}
