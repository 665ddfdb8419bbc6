import { TLSSocket } from "node:tls"
import { ApiError } from "@bcs/shared/errors"
import type { FastifyReply, FastifyRequest } from "fastify"
import { passGate } from "@/core/gate/passGate"

const CHECK_EVERY_MS = 1500

const refusals = new WeakMap<FastifyRequest, ApiError>()

/** Why a request was cut off. It is reported instead of the error that its handler got from the broken stream. */
export function cutOffReason(request: FastifyRequest): ApiError | undefined {
	return refusals.get(request)
}

async function refusalNow(request: FastifyRequest): Promise<ApiError | undefined> {
	const { caller } = request.context

	try {
		const { role } = (await passGate(request.context, caller.tokenHash, request.address, request)).caller

		return caller.role === "admin" && role !== "admin" ? new ApiError("forbidden") : undefined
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
		const refusal = request.raw.socket.destroyed ? undefined : (earlier ?? (await refusalNow(request)))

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
