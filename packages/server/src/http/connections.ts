import type { IncomingMessage, Server, ServerResponse } from "node:http"
import { once } from "es-toolkit"
import type { Api } from "@/platform/routing"

const MOST_CONNECTIONS = 10_000
const SHUTDOWN_GRACE_MS = 25_000

// Longer than the 60 s for which proxies keep a connection, so that they never reuse one that we are closing.
export const PATIENCE = { headersMs: 20_000, idleMs: 75_000, bodyWindowMs: 30_000, leastBytesPerWindow: 4096 }

/** An upload may take hours, so a body has a minimum rate and no overall time limit. */
function requirePace(request: IncomingMessage, { bodyWindowMs, leastBytesPerWindow }: typeof PATIENCE): void {
	const { socket } = request
	let read = socket.bytesRead

	const timer = setInterval(() => {
		if (request.complete || socket.destroyed) {
			clearInterval(timer)
		} else if (socket.bytesRead - read < leastBytesPerWindow) {
			socket.destroy()
		}

		read = socket.bytesRead
	}, bodyWindowMs).unref()

	request.once("close", () => request.complete && clearInterval(timer))
}

/** Call it before the server listens. */
export function limitConnections(server: Server, patience = PATIENCE): void {
	Object.assign(server, {
		maxConnections: MOST_CONNECTIONS,
		headersTimeout: patience.headersMs,
		connectionsCheckingInterval: patience.headersMs / 4,
		keepAliveTimeout: patience.idleMs,
		timeout: patience.idleMs
	})

	// A client that sent "Expect: 100-continue" is asked for its body only once it is read, so a refusal comes before it.
	server.on("checkContinue", (request: IncomingMessage, response: ServerResponse) => {
		const askForBody = once(() => response.writeContinue())

		request.on("newListener", event => (event === "data" || event === "readable") && askForBody())
		server.emit("request", request, response)
	})

	server.on("request", (request: IncomingMessage) => {
		if (request.headers["content-length"] || request.headers["transfer-encoding"]) {
			requirePace(request, patience)
		}
	})
}

/** Takes no new connection, and lets the requests under way finish for a while. */
export async function closeGracefully(app: Api): Promise<void> {
	const closingIdle = setInterval(() => app.server.closeIdleConnections(), 100)
	const cuttingOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS)

	await app.close()

	clearInterval(closingIdle)
	clearTimeout(cuttingOff)
}
