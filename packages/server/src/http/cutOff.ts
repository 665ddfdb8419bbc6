import { TLSSocket } from "node:tls"
import { ApiError } from "@bcs/shared/errors"
import type { FastifyReply, FastifyRequest } from "fastify"
import { sql } from "kysely"
import { anyIsMarked } from "@/core/access/markedFolders"
import { recordRefusal } from "@/core/audit/recordRefusal"
import { passGate, requestTarget } from "@/core/gate/passGate"
import type { Caller } from "@/platform/context"

const CHECK_EVERY_MS = 1500

const refusals = new WeakMap<FastifyRequest, ApiError>()

/** Why a request was cut off. It is reported instead of the error that its handler got from the broken stream. */
export function cutOffReason(request: FastifyRequest): ApiError | undefined {
	return refusals.get(request)
}

/** Whether the request is at work on something that has since become locked to its caller. */
async function meetsLock({ context: { db, caller } }: FastifyRequest, reply: FastifyReply, current: Caller): Promise<boolean> {
	if (!current.marksLocked) {
		return false
	}

	// An export, which has no length, may hold any file that its caller could see when it began.
	const isExport = reply.raw.headersSent && !reply.hasHeader("content-length")

	if (isExport && (!caller.marksLocked || caller.lastMarkedAt !== current.lastMarkedAt)) {
		return true
	}

	const { rows } = await sql`select where ${anyIsMarked(sql`${[...(caller.opened?.keys() ?? [])]}::uuid[]`)}`.execute(db)

	return rows.length > 0
}

async function refusalNow(request: FastifyRequest, reply: FastifyReply): Promise<ApiError | undefined> {
	const { caller } = request.context

	try {
		const current = (await passGate(request.context, caller.tokenHash, request.address, request)).caller

		if (caller.role === "admin" && current.role !== "admin") {
			return new ApiError("forbidden")
		}

		if (!(await meetsLock(request, reply, current))) {
			return undefined
		}

		// A refusal is audited when it is answered, which a reply that has begun never will be.
		if (reply.raw.headersSent) {
			await recordRefusal(request.context, "refused", "company_network_required", requestTarget(request))
		}

		return new ApiError("company_network_required")
	} catch (error) {
		if (error instanceof ApiError) {
			return error
		}

		// A database outage does not stop transfers, since nobody's access can change during one.
		request.log.warn({ err: error }, "a running request could not be checked again")

		return undefined
	}
}

/** A reset drops what the kernel still holds for a slow reader, which a plain close would go on sending. */
function hangUp({ raw: { socket } }: FastifyRequest): void {
	if (!socket.destroyed && !(socket instanceof TLSSocket)) {
		socket.resetAndDestroy()
	}

	socket.destroy()
}

/** Repeats the gate's checks while a request runs, so that an upload, download or export stops when its caller loses access. */
export function watchAccess(request: FastifyRequest, reply: FastifyReply): void {
	let isAnswered = false

	const timer = setTimeout(async () => {
		const earlier = refusals.get(request)
		const refusal = request.raw.socket.destroyed ? undefined : (earlier ?? (await refusalNow(request, reply)))

		if (request.raw.socket.destroyed || (isAnswered && request.raw.complete)) {
			return
		}

		if (refusal && (reply.raw.headersSent || (earlier && !request.raw.complete))) {
			return hangUp(request)
		}

		// A body still arriving is failed first, so that its sender gets the refusal before the connection goes.
		if (refusal && !earlier) {
			refusals.set(request, refusal)

			if (!request.raw.complete && request.raw.listenerCount("error") > 0) {
				request.raw.emit("error", refusal)
			}
		}

		timer.refresh()
	}, CHECK_EVERY_MS).unref()

	reply.raw.once("close", () => {
		isAnswered = true

		if (!refusals.has(request)) {
			clearTimeout(timer)
		}
	})
}
