import { ApiError, invalidInput } from "@bcs/shared/errors"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod"
import pg from "pg"
import { recordRefusal, REFUSALS_BEHIND_GATE } from "@/core/audit/recordRefusal"
import { requestTarget } from "@/core/gate/passGate"
import { DamagedObjectError } from "@/platform/blobs/damage"

/** Raised by the trigger that counts stored bytes. */
const OVER_QUOTA = "BQ507"
const DISK_FULL = new Set(["53100", "ENOSPC"])
const DATABASE_AWAY = /^(08|57P0|57014|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)/

// pg gives these no code of its own. The last is the private cluster's socket, gone while it restarts.
const CONNECTION_LOST =
	/^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|connect ENOENT)/

function toApiError(error: FastifyError): ApiError {
	if (error instanceof ApiError) {
		return error
	}

	if (error instanceof DamagedObjectError) {
		return new ApiError("damaged")
	}

	if (error.code === OVER_QUOTA) {
		return new ApiError("storage_full", { overQuota: true })
	}

	if (hasZodFastifySchemaValidationErrors(error)) {
		// A path with a malformed id names nothing.
		return error.validationContext === "params"
			? new ApiError("not_found")
			: invalidInput(
					error.validation.map(issue => ({ path: issue.instancePath.split("/").filter(Boolean), message: issue.message ?? "" }))
				)
	}

	if (error.statusCode !== undefined && error.statusCode < 500) {
		return error.statusCode === 413 ? new ApiError("too_large", {}, error.message) : new ApiError("invalid", {}, error.message)
	}

	if (DISK_FULL.has(error.code) || error.message?.includes("No space left on device")) {
		return new ApiError("storage_full")
	}

	const endedSession = error instanceof pg.DatabaseError && error.severity !== "ERROR"

	return new ApiError(endedSession || DATABASE_AWAY.test(error.code) || CONNECTION_LOST.test(error.message) ? "unavailable" : "internal")
}

export async function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
	const answer = toApiError(error)

	if (answer.status >= 500 && !answer.details.overQuota) {
		request.log.error({ err: error }, "the request failed")
	}

	if (REFUSALS_BEHIND_GATE.includes(answer.code) && request.context) {
		await recordRefusal(request.context, "refused", answer.code, requestTarget(request))
	}

	if (answer.details.retryAfter) {
		reply.header("retry-after", answer.details.retryAfter)
	}

	// A browser shows an upload's answer only once it has sent the whole body.
	request.raw.unpipe().resume()

	// A stream that failed before its first byte has left its headers behind.
	for (const header of ["content-length", "content-disposition", "x-content-sha256", "etag"]) {
		reply.removeHeader(header)
	}

	// The reply to a HEAD has no body to carry the code.
	if (request.method === "HEAD") {
		reply.header("x-error-code", answer.code)
	}

	return reply.code(answer.status).type("application/json").send(answer.toJSON())
}
