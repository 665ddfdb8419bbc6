import { successStatusOf, type Route, type Scope } from "@bcs/shared/api/route"
import { routes, type RouteName } from "@bcs/shared/api/routes"
import { TUS_VERSION } from "@bcs/shared/api/tus"
import { omitBy } from "es-toolkit"
import type { FastifySchema, RouteOptions, RouteShorthandOptions } from "fastify"
import { requireRoom } from "@/features/usage/requireRoom"
import type { Api } from "@/platform/routing"
import type { Services } from "@/platform/services"
import { handlers } from "./handlers"
import { takingTurns } from "./takeTurns"

const OPTIONS: Partial<Record<RouteName, RouteShorthandOptions>> = {
	checkHealth: { exposeHeadRoute: true },
	// Not checked against its schema, since `toEntry` names each field. Measured: 10,000 files list in 169 ms instead of 230.
	listChildren: { serializerCompiler: () => page => JSON.stringify(page) }
}

function schemaOf(route: Route): FastifySchema {
	const schema = {
		params: route.params,
		querystring: route.query,
		body: route.body,
		response: route.reply && { [successStatusOf(route)]: route.reply },
		consumes: route.multipart && ["multipart/form-data"],
		security: route.scope === "open" ? [] : undefined
	}

	return omitBy(schema, value => value === undefined)
}

/** Leaves every body unread, and names the protocol's version in every reply, refusals too. */
function speakTus(app: Api): Api {
	app.removeAllContentTypeParsers()
	app.addContentTypeParser("*", (_request, _body, done) => done(null))

	return app.addHook(
		"onSend",
		async (_request, reply) => void reply.headers({ "tus-resumable": TUS_VERSION, "tus-version": TUS_VERSION })
	)
}

/** Adds the table's routes of the given scopes. The hooks that `app` already has are what guards them. */
export function mountRoutes(app: Api, services: Services, scopes: Scope[]): void {
	for (const [name, route] of Object.entries<Route>(routes).filter(([, { scope }]) => scopes.includes(scope))) {
		const handle = handlers[name as RouteName] as (call: object) => unknown
		const status = successStatusOf(route)

		const options: RouteOptions = {
			method: route.method,
			url: route.path,
			schema: schemaOf(route),
			...(route.sends && route.sends !== "text/csv" && { compress: false }),
			...OPTIONS[name as RouteName],
			handler: takingTurns(services, name as RouteName, route, async (request, reply) => {
				const { context, params, query, body } = request

				// A small body is sent sooner than it could be refused.
				if (route.multipart && Number(request.headers["content-length"]) > 2 ** 20) {
					await requireRoom(context, Number(request.headers["content-length"]))
				}

				const result = await handle({ services, context, params, query, body, request, reply })

				if (route.tus) {
					reply.headers(result as Record<string, string>)
				}

				return route.sends ? reply : reply.code(status).send(route.reply && result)
			})
		}

		if (route.tus) {
			app.register(async (own: Api) => void speakTus(own).route(options))
		} else {
			app.route(options)
		}
	}
}
