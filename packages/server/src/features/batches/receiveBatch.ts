import { batchManifest, type BatchManifest } from "@bcs/shared/api/batches"
import { ApiError, invalidField } from "@bcs/shared/errors"
import { checkEntry, type CheckedEntry } from "@bcs/shared/rules/batches"
import { MAX_BATCH_ENTRIES } from "@bcs/shared/rules/limits"
import type { MultipartFile } from "@fastify/multipart"
import { attempt } from "es-toolkit"
import type { FastifyRequest } from "fastify"
import type { Content } from "@/core/tree/addVersion"
import { mimeOf, parseOrRefuse, wellFormed } from "@/features/uploads/multipart"
import { release } from "@/platform/blobs/memory"
import type { RequestContext } from "@/platform/context"
import { piecesOf } from "@/platform/piecesOf"
import { awaitedLater } from "@/platform/workAhead"

export type ReceivedEntry = CheckedEntry & { content?: Content }

/** `entries` follows the manifest's order, with the reason in place of each that cannot be stored. */
export type ReceivedBatch = { manifest: BatchManifest; entries: (ReceivedEntry | ApiError)[] }

const MAX_MANIFEST_BYTES = 4 * 2 ** 20

// A disk completes many syncs in the time of one. Each write holds at most a few megabytes.
const WRITES_AT_ONCE = 32

async function readManifest(part: MultipartFile | undefined): Promise<BatchManifest> {
	const pieces: Buffer[] = []
	let size = 0

	if (part?.fieldname !== "manifest") {
		throw invalidField("manifest", "required")
	}

	for await (const piece of wellFormed(piecesOf(part.file))) {
		if ((size += piece.length) > MAX_MANIFEST_BYTES) {
			throw invalidField("manifest", "too_long")
		}

		pieces.push(piece)
	}

	const [error, manifest] = attempt(() => JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(Buffer.concat(pieces))))

	if (error) {
		throw invalidField("manifest", "malformed")
	}

	return parseOrRefuse(batchManifest, manifest)
}

async function storeFile(
	{ contents, caller, config }: RequestContext,
	part: MultipartFile,
	entry: CheckedEntry,
	stored: Content[]
): Promise<ReceivedEntry | ApiError> {
	const object = await contents.write(caller.orgId, wellFormed(piecesOf(part.file)), release)
	const content = Object.assign(object, { mime: mimeOf(part, entry.name), modifiedAt: entry.modifiedAt })

	stored.push(content)

	return content.size > config.maxFileBytes ? new ApiError("too_large") : Object.assign(entry, { content })
}

/** Streams a batch's files into new objects, several at a time. Each is added to `stored` once it is durable, also if the batch then fails. */
export async function receiveBatch(request: FastifyRequest, stored: Content[]): Promise<ReceivedBatch> {
	if (!request.isMultipart()) {
		throw invalidField("manifest", "required")
	}

	// Every part is read as bytes, whether or not it has a file name. The parser drops what lies past `fileSize`, and goes on to the next.
	const limits = { fileSize: Math.max(request.context.config.maxFileBytes, MAX_MANIFEST_BYTES) + 1, parts: MAX_BATCH_ENTRIES + 2 }
	const parts = wellFormed(request.files({ isPartAFile: () => true, throwFileSizeLimit: false, limits }))
	const manifest = await readManifest((await parts.next()).value)
	const entries: (Promise<ReceivedEntry | ApiError> | ReceivedEntry | ApiError)[] = []

	try {
		for (const given of manifest.entries) {
			const entry = checkEntry(given)
			const part: MultipartFile | undefined = given.kind === "file" ? (await parts.next()).value : undefined

			if (given.kind === "file" && part?.fieldname !== "file") {
				throw invalidField("file", "required")
			}

			// The next part arrives only once this one has been read, so one that is not stored is drained.
			if (part && !(entry instanceof ApiError)) {
				entries.push(awaitedLater(storeFile(request.context, part, entry, stored).finally(() => part.file.resume())))
			} else {
				part?.file.resume()
				entries.push(entry)
			}

			await entries.at(-WRITES_AT_ONCE)
		}

		if (!(await parts.next()).done) {
			throw invalidField("file", "too_many_files")
		}

		return { manifest, entries: await Promise.all(entries) }
	} finally {
		await Promise.allSettled(entries)
	}
}
