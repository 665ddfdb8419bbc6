import type { Api } from "@/platform/routing"

const PROBES = new Set(["/health", "/ready"])

/** One line a request. It names the route and not the URL, whose query holds what members search for. */
export function logRequests(app: Api): void {
	app.addHook("onRequest", (request, reply, done) => {
		reply.header("x-request-id", request.id)
		done()
	})

	app.addHook("onResponse", (request, reply, done) => {
		const route = request.routeOptions.url
		const caller = request.context?.caller

		request.log[route && PROBES.has(route) ? "debug" : "info"](
			{
				method: request.method,
				route,
				status: reply.statusCode,
				ms: Math.round(reply.elapsedTime),
				ip: request.address,
				orgId: caller?.orgId,
				userId: caller?.userId
			},
			"request"
		)

		done()
	})
}
