import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from "node:http"
import { Socket } from "node:net"
import helmet from "helmet"

/** What helmet would set on each reply. Nothing in it depends on the request, so it is asked once. */
export function securityHeaders(): OutgoingHttpHeaders {
	const reply = new ServerResponse(new IncomingMessage(new Socket()))

	const setHeaders = helmet({
		contentSecurityPolicy: {
			directives: {
				imgSrc: ["'self'", "data:", "blob:"],
				workerSrc: ["'self'", "blob:"],
				connectSrc: ["'self'", "blob:"],
				upgradeInsecureRequests: null
			}
		}
	})

	setHeaders(reply.req, reply, () => undefined)

	return { ...reply.getHeaders() }
}
