import { ApiError, invalidField } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import { removeObjects } from "@/features/uploads/commitUpload"
import type { StoredObject } from "@/platform/blobs/contents"
import { release } from "@/platform/blobs/memory"
import { inTransaction, type RequestContext } from "@/platform/context"
import { piecesOf } from "@/platform/piecesOf"
import { finishUpload } from "./finishUpload"
import { advance, metadataOf, requireTarget, type Upload } from "./tus.queries"

/** A part is closed once it has this much, so a server that dies loses no more of a request. */
export const PART_BYTES = 16 * 2 ** 20

type Body = {
	hasMore: () => Promise<boolean>
	nextPart: () => AsyncGenerator<Buffer>
	wasCut: () => boolean
	close: () => Promise<unknown>
}

function tooLong(): ApiError {
	return new ApiError("too_large", {}, "The body goes past the upload's length.")
}

/** A body, a part at a time. A cut ends it like its end does, so that the bytes before the cut are kept. */
function inParts({ raw }: FastifyRequest, room: number): Body {
	const pieces = piecesOf(raw)
	let waiting: Buffer | undefined
	let wasCut = false

	async function hasMore(): Promise<boolean> {
		try {
			waiting ??= (await pieces.next()).value
		} catch {
			wasCut = true
		}

		if (waiting && waiting.length > room) {
			throw tooLong()
		}

		return waiting !== undefined
	}

	async function* nextPart(): AsyncGenerator<Buffer> {
		// `hasMore` comes first, so that a surplus byte is met before the last part is closed.
		for (let taken = 0; (await hasMore()) && waiting && taken < PART_BYTES; waiting = undefined) {
			taken += waiting.length
			room -= waiting.length

			yield waiting
		}
	}

	return { hasMore, nextPart, wasCut: () => wasCut, close: () => pieces.return(undefined) }
}

async function keepPart(context: RequestContext, upload: Upload, part: StoredObject): Promise<Upload> {
	try {
		return await inTransaction(context, async transaction => {
			const advanced = await advance(transaction, upload, part.size)

			await transaction.db
				.insertInto("uploadParts")
				.values({ orgId: upload.orgId, uploadId: upload.id, start: upload.received, size: part.size, objectKey: part.objectKey })
				.execute()

			return advanced
		})
	} catch (error) {
		// After any other error the commit may have succeeded, so only the orphan sweep may remove the part.
		await removeObjects(context, error instanceof ApiError ? [part] : [])

		throw error
	}
}

/**
 * Each part is a new object with a random key of its own, so bytes sent again for an offset never meet a key and nonce that were used.
 * No lock is held while they stream: of two requests at one offset, the first to close a part goes on, and the other gets 409.
 */
export async function appendToUpload(request: FastifyRequest, found: Upload, offset: number): Promise<Upload> {
	const { context } = request
	let upload = found

	if (offset !== upload.received) {
		throw new ApiError("offset_mismatch")
	}

	if (Number(request.headers["content-length"]) > upload.size - offset) {
		throw tooLong()
	}

	await requireTarget(context, metadataOf(upload.metadata))

	const body = inParts(request, upload.size - offset)

	try {
		while (await body.hasMore()) {
			const part = await context.contents.write(upload.orgId, body.nextPart(), release)

			upload = await (upload.received + part.size === upload.size
				? finishUpload(request, upload, part)
				: keepPart(context, upload, part))
		}
	} finally {
		await body.close()
	}

	if (body.wasCut()) {
		throw invalidField("body", "malformed")
	}

	return upload
}
