import type { FastifyReply } from "fastify"
import { attachmentHeaders } from "./attachment"
import type { ObjectRef } from "./blobs/contents"
import type { Context } from "./context"
import { mapAhead } from "./workAhead"
import { zipStream, type ZipEntry } from "./zip"

/** A stored file, or with no object a folder. */
export type StoredEntry = Omit<ZipEntry, "body"> & { object: (ObjectRef & { fileId: string }) | null }

const FILES_AHEAD = 32
const SMALL_BYTES = 2 ** 20

/** Small files are read ahead of their turn. A large one is not opened before it. A failure names the file, for the log. */
export function withBytes({ contents, caller }: Context, entries: AsyncIterable<StoredEntry> | StoredEntry[]): AsyncGenerator<ZipEntry> {
	function failed({ fileId }: { fileId: string }, cause: unknown): never {
		throw Object.assign(cause as Error, { fileId })
	}

	async function* streamed(object: ObjectRef & { fileId: string }): AsyncGenerator<Buffer> {
		try {
			yield* await contents.read(caller.orgId, object)
		} catch (error) {
			failed(object, error)
		}
	}

	return mapAhead(entries, FILES_AHEAD, async ({ name, savedAt, object }) => {
		if (!object || object.size > SMALL_BYTES) {
			return { name, savedAt, body: object ? streamed(object) : Buffer.of() }
		}

		return { name, savedAt, body: await contents.readAll(caller.orgId, object).catch((error: unknown) => failed(object, error)) }
	})
}

/** A failure half way breaks the connection before the ZIP's directory, so no program opens what arrived. */
export function sendZip(reply: FastifyReply, name: string, entries: AsyncIterable<ZipEntry>): FastifyReply {
	// One before the first byte is answered and logged like any request's.
	const archive = zipStream(entries).once("error", err => reply.raw.headersSent && reply.log.error({ err }, "a ZIP failed half way"))

	return reply.headers(attachmentHeaders(name, "application/zip")).send(archive)
}
