import fastifyStatic from "@fastify/static"
import { distPath } from "@/platform/distPath"
import type { Api } from "@/platform/routing"

// Expo names these after a hash of their contents.
const FINGERPRINTED = /[.-][0-9a-f]{32}\./

/** The app's browser build. Any path that is no file is one of its screens. */
export async function serveBrowserApp(app: Api): Promise<void> {
	await app.register(fastifyStatic, {
		root: distPath("app"),
		cacheControl: false,
		preCompressed: true,
		setHeaders(response, path) {
			response.setHeader("cache-control", FINGERPRINTED.test(path) ? "public, max-age=31536000, immutable" : "no-cache")
			// The plugin does not say that its choice of file depends on this.
			response.setHeader("vary", "accept-encoding")
		}
	})

	app.setNotFoundHandler((request, reply) =>
		/^[^?]*\.\w+(\?|$)/.test(request.url) ? reply.code(404).send() : reply.sendFile("index.html")
	)
}
