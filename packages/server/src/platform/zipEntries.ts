import type { ObjectRef } from "./blobs/contents"
import { GROUPS_AHEAD, inGroups, SMALL_BYTES } from "./blobs/smallObjects"
import type { Context } from "./context"
import { mapAhead } from "./workAhead"
import type { ZipEntry } from "./zip"

type FileObject = ObjectRef & { fileId: string }

/** A stored file, or with no object a folder. */
export type StoredEntry = Omit<ZipEntry, "body"> & { object: FileObject | null }

/** Small files are read ahead of their turn. A large one is not opened before it. A failure names the file, for the log. */
export async function* withBytes(
	{ contents, caller }: Context,
	entries: AsyncIterable<StoredEntry> | StoredEntry[]
): AsyncGenerator<ZipEntry> {
	async function* streamed(object: FileObject): AsyncGenerator<Buffer> {
		try {
			yield* await contents.read(caller.orgId, object)
		} catch (error) {
			throw Object.assign(error as Error, { fileId: object.fileId })
		}
	}

	async function withBodies(group: StoredEntry[]): Promise<ZipEntry[]> {
		const objects = group.flatMap(({ object }) => object ?? [])
		const isSmall = objects.every(({ size }) => size <= SMALL_BYTES)
		// A group that fails is read again one by one, so that the failure comes in its file's turn and names it.
		const bodies = (isSmall && (await contents.readSmall(caller.orgId, objects).catch(() => null))) || objects.map(streamed)

		return group.map(({ name, savedAt, object }) => ({ name, savedAt, body: (object && bodies.shift()) || Buffer.of() }))
	}

	for await (const group of mapAhead(
		inGroups(entries, ({ object }) => object?.size ?? 0),
		GROUPS_AHEAD,
		withBodies
	)) {
		yield* group
	}
}
