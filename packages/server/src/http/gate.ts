import { ApiError } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import { passGate } from "@/features/accounts/passGate"
import { bearerHash } from "@/features/accounts/sessions"
import type { Api } from "@/platform/routing"
import type { Services } from "@/platform/services"

/** Runs before a body is read or input is validated, so a refused caller learns nothing and costs little. */
export function requireMember(app: Api, services: Services): void {
	app.addHook("onRequest", async (request: FastifyRequest) => {
		request.context = await passGate(services, bearerHash(request), request.address, request)
	})
}

export function requireAdmin(app: Api): void {
	app.addHook("onRequest", async (request: FastifyRequest) => {
		if (request.context.caller.role !== "admin") {
			throw new ApiError("forbidden")
		}
	})
}
