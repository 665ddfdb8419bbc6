import { randomUUID } from "node:crypto"
import { ApiError } from "@bcs/shared/errors"
import compress from "@fastify/compress"
import multipart from "@fastify/multipart"
import swagger from "@fastify/swagger"
import Fastify, { LogController, type FastifyBaseLogger } from "fastify"
import { jsonSchemaTransform, serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod"
import { addressReader } from "@/core/gate/callerAddress"
import type { Api } from "@/platform/routing"
import type { Services } from "@/platform/services"
import { serveBrowserApp } from "./browserApp"
import { limitConnections } from "./connections"
import { replyWithError } from "./errorReplies"
import { requireAdmin, requireMember } from "./gate"
import { mountRoutes } from "./mountRoutes"
import { forbidOfflineCopies } from "./offlineCopies"
import { logRequests } from "./requestLog"
import { securityHeaders } from "./securityHeaders"

async function serveApi(app: Api, services: Services): Promise<void> {
	const addressOf = addressReader(services.config.trustedProxies)

	await app.register(multipart)

	app.addHook("onRequest", (request, reply, done) => {
		request.address = addressOf(request.raw)
		reply.header("cache-control", "no-store")
		done()
	})

	app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"))
	app.get("/openapi.json", { schema: { security: [] } }, () => app.swagger())
	mountRoutes(app, services, ["open", "token"])

	await app.register(async (members: Api) => {
		requireMember(members, services)
		forbidOfflineCopies(members)
		mountRoutes(members, services, ["member"])

		await members.register(async (admins: Api) => {
			requireAdmin(admins)
			mountRoutes(admins, services, ["admin"])
		})
	})
}

/** The server, not yet listening. Its routes are added when it becomes ready. */
export function buildApp(services: Services): Api {
	const app = Fastify({
		loggerInstance: services.log as FastifyBaseLogger,
		logController: new LogController({ disableRequestLogging: true }),
		https: services.config.tls,
		genReqId: () => randomUUID(),
		return503OnClosing: false,
		exposeHeadRoutes: false
	}).withTypeProvider<ZodTypeProvider>()

	// Declared up front, so that V8 gives every request the same hidden class.
	app.decorateRequest("context", null as never)
	app.decorateRequest("address", null)

	limitConnections(app.server)
	logRequests(app)

	app.setValidatorCompiler(validatorCompiler)
	app.setSerializerCompiler(serializerCompiler)
	app.setErrorHandler(replyWithError)
	app.setNotFoundHandler((_request, reply) => reply.code(404).send(new ApiError("not_found").toJSON()))

	// Many clients name JSON on every call, also on one with no body.
	const parseJson = app.getDefaultJsonParser("error", "error")

	app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
		body === "" ? done(null, undefined) : parseJson(request, String(body), done)
	)

	const headers = securityHeaders()

	app.addHook("onRequest", (_request, reply, done) => {
		reply.headers(headers)
		done()
	})

	app.register(compress, { globalDecompression: false, encodings: ["gzip"], threshold: 4096, zlibOptions: { level: 3 } })
	app.register(swagger, {
		openapi: {
			info: { title: "Business Cloud Storage", version: "1" },
			components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
			security: [{ session: [] }]
		},
		exposeHeadRoutes: true,
		transform: jsonSchemaTransform
	})
	app.register(serveBrowserApp, { prefix: "/app" })
	app.register((api: Api) => serveApi(api, services))

	return app
}
