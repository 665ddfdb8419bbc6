import { ApiError, invalidField, invalidInput } from "@bcs/shared/errors"
import type { MultipartFile } from "@fastify/multipart"
import mimeTypes from "mime"
import type { z } from "zod"

// Clients send these when they do not know. Windows gives the last one for CSV.
const VAGUE_TYPES = new Set(["application/octet-stream", "application/vnd.ms-excel"])

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
	const result = schema.safeParse(input)

	if (!result.success) {
		throw invalidInput(result.error.issues)
	}

	return result.data
}

export function mimeOf(part: Pick<MultipartFile, "mimetype">, name: string): string {
	const isUsable = /^[\w.+-]{1,60}\/[\w.+-]{1,100}$/.test(part.mimetype) && !VAGUE_TYPES.has(part.mimetype)

	return isUsable ? part.mimetype : (mimeTypes.getType(name) ?? "application/octet-stream")
}

/** A parser error, such as a body that ends early, is reported as bad input. */
export async function* wellFormed<Chunk>(source: AsyncIterable<Chunk>): AsyncGenerator<Chunk> {
	try {
		yield* source
	} catch (error) {
		throw error instanceof Error && "statusCode" in error && error.statusCode === 413
			? new ApiError("too_large")
			: invalidField("file", "malformed")
	}
}
