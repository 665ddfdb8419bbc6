import { batchManifest, type BatchManifest } from "@bcs/shared/api/batches"
import { ApiError, invalidField } from "@bcs/shared/errors"
import { checkEntry, type CheckedEntry } from "@bcs/shared/rules/batches"
import { MAX_BATCH_ENTRIES } from "@bcs/shared/rules/limits"
import type { MultipartFile } from "@fastify/multipart"
import { attempt } from "es-toolkit"
import type { FastifyRequest } from "fastify"
import type { Content } from "@/core/tree/addVersion"
import { mimeOf, parseOrRefuse, wellFormed } from "@/features/uploads/multipart"
import type { StoredObject } from "@/platform/blobs/contents"
import { release } from "@/platform/blobs/memory"
import { GROUPS_AHEAD, inGroups, SMALL_BYTES } from "@/platform/blobs/smallObjects"
import type { RequestContext } from "@/platform/context"
import { piecesOf } from "@/platform/piecesOf"
import { awaitedLater } from "@/platform/workAhead"

export type ReceivedEntry = CheckedEntry & { content?: Content }

/** `entries` follows the manifest's order, with the reason in place of each that cannot be stored. */
export type ReceivedBatch = { manifest: BatchManifest; entries: (ReceivedEntry | ApiError)[] }

const MAX_MANIFEST_BYTES = 4 * 2 ** 20

/** A file as far as it has been read. One that is not small has a `rest`, which has to be read before the next file comes. */
type Incoming = { index: number; entry: CheckedEntry; mime: string; pieces: Buffer[]; size: number; rest?: Rest }
type Rest = { pieces: AsyncGenerator<Buffer>; drain: () => void }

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

async function readStart(part: MultipartFile): Promise<Pick<Incoming, "pieces" | "size" | "rest">> {
	const source = wellFormed(piecesOf(part.file))
	const pieces: Buffer[] = []
	let size = 0

	for (let next = await source.next(); !next.done; next = await source.next()) {
		pieces.push(next.value)

		if ((size += next.value.length) > SMALL_BYTES) {
			return { pieces, size, rest: { pieces: source, drain: () => void source.return(undefined).finally(() => part.file.resume()) } }
		}
	}

	return { pieces, size }
}

async function* filesOf(parts: AsyncGenerator<MultipartFile>, { manifest, entries }: ReceivedBatch): AsyncGenerator<Incoming> {
	for (const [index, entry] of entries.entries()) {
		if (manifest.entries[index]?.kind === "folder") {
			continue
		}

		const part: MultipartFile | undefined = (await parts.next()).value

		if (part?.fieldname !== "file") {
			throw invalidField("file", "required")
		}

		if (entry instanceof ApiError) {
			part.file.resume()
		} else {
			yield Object.assign(await readStart(part), { index, entry, mime: mimeOf(part, entry.name) })
		}
	}

	if (!(await parts.next()).done) {
		throw invalidField("file", "too_many_files")
	}
}

async function writeGroup({ contents, caller }: RequestContext, group: Incoming[]): Promise<StoredObject[]> {
	const { pieces = [], rest } = group[0] ?? {}

	if (!rest) {
		return contents.writeSmall(
			caller.orgId,
			group.map(file => file.pieces)
		)
	}

	async function* whole({ pieces: later }: Rest): AsyncGenerator<Buffer> {
		yield* pieces
		yield* later
	}

	return [await contents.write(caller.orgId, whole(rest), release).finally(rest.drain)]
}

/** Streams a batch's files into new objects, several at a time. Each is added to `stored` once it is durable, also if the batch then fails. */
export async function receiveBatch(request: FastifyRequest, stored: Content[]): Promise<ReceivedBatch> {
	const { maxFileBytes } = request.context.config

	if (!request.isMultipart()) {
		throw invalidField("manifest", "required")
	}

	// Every part is read as bytes, whether or not it has a file name. The parser drops what lies past `fileSize`, and goes on to the next.
	const limits = { fileSize: Math.max(maxFileBytes, MAX_MANIFEST_BYTES) + 1, parts: MAX_BATCH_ENTRIES + 2 }
	const parts = wellFormed(request.files({ isPartAFile: () => true, throwFileSizeLimit: false, limits }))
	const manifest = await readManifest((await parts.next()).value)
	const batch: ReceivedBatch = { manifest, entries: manifest.entries.map(checkEntry) }
	const writes: Promise<void>[] = []

	async function store(group: Incoming[]): Promise<void> {
		const objects = await writeGroup(request.context, group)

		group.forEach(({ index, entry, mime }, place) => {
			const content = Object.assign(objects[place] as StoredObject, { mime, modifiedAt: entry.modifiedAt })

			stored.push(content)
			batch.entries[index] = content.size > maxFileBytes ? new ApiError("too_large") : Object.assign(entry, { content })
		})
	}

	try {
		for await (const group of inGroups(filesOf(parts, batch), file => file.size)) {
			writes.push(awaitedLater(store(group)))

			await writes.at(-GROUPS_AHEAD)
		}

		await Promise.all(writes)

		return batch
	} finally {
		await Promise.allSettled(writes)
	}
}
