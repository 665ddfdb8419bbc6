import { hash } from "node:crypto"
import { withModificationTime } from "@bcs/shared/api/uploads"
import { ApiError, invalidField } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import type { z } from "zod"
import type { Content } from "@/core/tree/addVersion"
import type { TreeChange } from "@/core/tree/changeTree"
import { release } from "@/platform/blobs/memory"
import { piecesOf } from "@/platform/piecesOf"
import { commitUpload, removeObjects } from "./commitUpload"
import { onceForKey } from "./idempotency"
import { mimeOf, parseOrRefuse, wellFormed } from "./multipart"

export type ReceivedFile = Content & { filename: string }
export type Received<Fields> = { fields: Fields; files: [ReceivedFile, ...ReceivedFile[]] }

type Upload<Fields> = {
	fields: z.ZodType<Fields>
	maxFiles?: number
	maxFileBytes?: number
	/** Refuses what it can before a byte is stored. It sees the fields sent ahead of the first file. */
	check?: (fields: Fields, filename: string) => Promise<unknown>
	/** Slow work outside the transaction, which makes one file of those received. They are removed if it returns another. */
	merge?: (files: Received<Fields>["files"]) => Promise<ReceivedFile>
	/** Checks rights again and writes the rows. Returns the id of what was made, which a resend gets too. */
	commit: (change: TreeChange, received: Received<Fields>) => Promise<string>
}

const MULTIPART_OVERHEAD = 2 ** 20

async function storeParts<Fields>(request: FastifyRequest, upload: Upload<Fields>, stored: ReceivedFile[]): Promise<Received<Fields>> {
	const { contents, caller, config } = request.context
	const { maxFiles = 1, maxFileBytes = config.maxFileBytes } = upload
	const fileSize = Math.min(maxFileBytes, config.maxFileBytes)
	const typed: Record<string, unknown> = {}

	if (!request.isMultipart()) {
		throw invalidField("file", "required")
	}

	if (Number(request.headers["content-length"]) > fileSize * maxFiles + MULTIPART_OVERHEAD) {
		throw new ApiError("too_large")
	}

	for await (const part of wellFormed(request.parts({ preservePath: true, limits: { fileSize, fields: 20, fieldSize: 8192 } }))) {
		if (part.type === "field") {
			typed[part.fieldname] = part.value
			continue
		}

		if (part.fieldname !== "file" || stored.length === maxFiles) {
			throw invalidField("file", part.fieldname === "file" ? "too_many_files" : "required")
		}

		if (stored.length === 0) {
			await upload.check?.(parseOrRefuse(upload.fields, typed), part.filename)
		}

		// The parser would read an oversize file to its end before saying so.
		part.file.once("limit", () => part.file.destroy(Object.assign(new Error("too large"), { statusCode: 413 })))

		if (part.file.truncated) {
			throw new ApiError("too_large")
		}

		const object = await contents.write(caller.orgId, wellFormed(piecesOf(part.file)), release)

		stored.push({ filename: part.filename, mime: mimeOf(part, String(typed.name ?? part.filename)), ...object })
	}

	const [first, ...others] = stored

	if (!first) {
		throw invalidField("file", "required")
	}

	first.modifiedAt = parseOrRefuse(withModificationTime, typed).modifiedAt

	return { fields: parseOrRefuse(upload.fields, typed), files: [first, ...others] }
}

/**
 * Streams a multipart upload into new objects with no lock or connection held, passes the gate again, and commits.
 * It honours `Idempotency-Key`, and returns the id that `commit` gave.
 */
export async function receiveFiles<Fields>(request: FastifyRequest, upload: Upload<Fields>): Promise<string> {
	const stored: ReceivedFile[] = []
	let kept: ReceivedFile[] = []

	try {
		const received = await storeParts(request, upload, stored)
		const fingerprint = hash("sha256", `${request.url} ${stored.map(file => file.sha256).join()}`)

		if (upload.merge) {
			received.files = [Object.assign(await upload.merge(received.files), { modifiedAt: received.files[0].modifiedAt })]
			stored.push(...received.files.filter(file => !stored.includes(file)))
		}

		const key = request.headers["idempotency-key"]?.toString()

		return await commitUpload(request, received.files, change =>
			onceForKey(change, { key, fingerprint }, async () => {
				const id = await upload.commit(change, received)

				// From here the commit may succeed even if we get an error, so only the orphan sweep may remove these objects.
				kept = received.files

				return id
			})
		)
	} finally {
		await removeObjects(
			request.context,
			stored.filter(file => !kept.includes(file))
		)
	}
}
