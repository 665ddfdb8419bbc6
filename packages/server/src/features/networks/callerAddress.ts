import type { IncomingMessage } from "node:http"
import { isIP } from "node:net"
import ipaddr from "ipaddr.js"

/** Makes the function that tells a request's address, or null where it cannot be read. */
export function addressReader(trustedProxies: string[]): (request: IncomingMessage) => string | null {
	const ranges = trustedProxies.map(range => ipaddr.parseCIDR(range.includes("/") ? range : `${range}/${isIP(range) === 4 ? 32 : 128}`))

	return request => {
		const hops = [...(request.headers["x-forwarded-for"]?.toString().split(",") ?? []), request.socket.remoteAddress ?? ""]

		for (let hop = hops.pop(); hop !== undefined; hop = hops.pop()) {
			if (!isIP(hop.trim())) {
				return null
			}

			const address = ipaddr.process(hop.trim())

			if (hops.length === 0 || !ranges.some(range => range[0].kind() === address.kind() && address.match(range))) {
				return address.toString()
			}
		}

		return null
	}
}
