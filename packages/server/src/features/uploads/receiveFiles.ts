import { hash } from "node:crypto"
import { ApiError, invalidField, invalidInput } from "@bcs/shared/errors"
import type { MultipartFile } from "@fastify/multipart"
import type { FastifyRequest } from "fastify"
import mimeTypes from "mime"
import type { z } from "zod"
import { passGate } from "@/core/gate/passGate"
import type { Content } from "@/core/tree/addVersion"
import { changeTree, type TreeChange } from "@/core/tree/changeTree"
import { release } from "@/platform/blobs/memory"
import { begunAt, LONGEST_UPLOAD_MS } from "@/platform/blobs/objectKeys"
import type { RequestContext } from "@/platform/context"
import { piecesOf } from "@/platform/piecesOf"
import { onceForKey } from "./idempotency"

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

// Clients send these when they do not know. Windows gives the last one for CSV.
const VAGUE_TYPES = new Set(["application/octet-stream", "application/vnd.ms-excel"])

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
	const result = schema.safeParse(input)

	if (!result.success) {
		throw invalidInput(result.error.issues)
	}

	return result.data
}

function mimeOf(part: MultipartFile, name: string): string {
	const isUsable = /^[\w.+-]{1,60}\/[\w.+-]{1,100}$/.test(part.mimetype) && !VAGUE_TYPES.has(part.mimetype)

	return isUsable ? part.mimetype : (mimeTypes.getType(name) ?? "application/octet-stream")
}

/** A parser error, such as a body that ends early, is reported as bad input. */
async function* wellFormed<Chunk>(source: AsyncIterable<Chunk>): AsyncGenerator<Chunk> {
	try {
		yield* source
	} catch (error) {
		throw error instanceof Error && "statusCode" in error && error.statusCode === 413
			? new ApiError("too_large")
			: invalidField("file", "malformed")
	}
}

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
			received.files = [await upload.merge(received.files)]
			stored.push(...received.files.filter(file => !stored.includes(file)))
		}

		const context: RequestContext = await passGate(request.context, request.context.caller.tokenHash, request.address, request)
		const key = request.headers["idempotency-key"]?.toString()

		return await changeTree(context, "shared", change =>
			onceForKey(change, { key, fingerprint }, async () => {
				if (received.files.some(file => Date.now() - begunAt(file.objectKey).getTime() > LONGEST_UPLOAD_MS)) {
					throw new ApiError("unavailable", {}, "The upload took more than a day. Send it again.")
				}

				const id = await upload.commit(change, received)

				// From here the commit may succeed even if we get an error, so only the orphan sweep may remove these objects.
				kept = received.files

				return id
			})
		)
	} finally {
		for (const file of stored.filter(file => !kept.includes(file))) {
			await request.context.contents.remove(request.context.caller.orgId, file.objectKey)
		}
	}
}
