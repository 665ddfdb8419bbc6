import { ApiError } from "@bcs/shared/errors"
import type { FastifyError, FastifyRequest } from "fastify"
import { passGate } from "@/core/gate/passGate"
import { bearerHash } from "@/core/gate/sessions"
import type { Api } from "@/platform/routing"
import type { Services } from "@/platform/services"
import { cutOffReason, watchAccess } from "./cutOff"
import { replyWithError } from "./errorReplies"

/** Runs before a body is read or input is validated, so a refused caller learns nothing and costs little. */
export function requireMember(app: Api, services: Services): void {
	app.addHook("onRequest", async (request: FastifyRequest, reply) => {
		request.context = await passGate(services, bearerHash(request), request.address, request)

		// nginx would otherwise take a whole download at once, and go on serving it after the caller is cut off.
		reply.header("x-accel-buffering", "no")
		watchAccess(request, reply)
	})

	app.setErrorHandler((error: FastifyError, request, reply) => replyWithError(cutOffReason(request) ?? error, request, reply))
}

export function requireAdmin(app: Api): void {
	app.addHook("onRequest", async (request: FastifyRequest) => {
		if (request.context.caller.role !== "admin") {
			throw new ApiError("forbidden")
		}
	})
}
