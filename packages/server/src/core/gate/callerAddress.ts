import type { IncomingMessage } from "node:http"
import type { Socket } from "node:net"
import type { ProxyTrouble } from "@bcs/shared/api/networks"
import { contains, firstAddress, readAddress, readRange, type Range } from "@bcs/shared/rules/addresses"

const FORWARDING_HEADERS = ["x-forwarded-for", "forwarded", "x-real-ip", "cf-connecting-ip", "true-client-ip"]

/** Some proxies write the caller's port too. A link-local peer comes with its interface. */
function readHop(hop: string): Range | null {
	return readAddress(
		hop
			.trim()
			.replace(/^([\d.]+):\d{1,5}$/, "$1")
			.replace(/^\[(.+)\](?::\d{1,5})?$/, "$1")
			.replace(/^(fe80:[^%]*)%[\w.-]+$/i, "$1")
	)
}

function trusting(trustedProxies: string[]): (address: Range) => boolean {
	const ranges = trustedProxies.flatMap(entry => readRange(entry) ?? readAddress(entry) ?? [])

	return address => ranges.some(range => contains(range, address))
}

/**
 * Makes the function that tells a request's address, or null where it cannot be read.
 * Each proxy appends its own peer, so only what a trusted one appended can be believed: the chain is read from the right.
 */
export function addressReader(trustedProxies: string[]): (request: IncomingMessage) => string | null {
	const isTrusted = trusting(trustedProxies)

	function addressIn(peer: string, chain: string | undefined): string | null {
		const hops = chain?.split(",") ?? []
		let address = readHop(peer)

		while (address && hops.length > 0 && isTrusted(address)) {
			address = readHop(hops.pop() ?? "")
		}

		return address && firstAddress(address)
	}

	const lastRead = new WeakMap<Socket, { chain: string | undefined; address: string | null }>()

	return ({ socket, headers }) => {
		const chain = headers["x-forwarded-for"]?.toString()
		let read = lastRead.get(socket)

		if (!read || read.chain !== chain) {
			read = { chain, address: addressIn(socket.remoteAddress ?? "", chain) }
			lastRead.set(socket, read)
		}

		return read.address
	}
}

/** Detects a misconfigured proxy, which makes every caller appear to have the proxy's address. */
export function proxyTroubleOf(trustedProxies: string[], { socket, headers }: IncomingMessage): ProxyTrouble | null {
	const peer = readHop(socket.remoteAddress ?? "")

	if (peer && trusting(trustedProxies)(peer)) {
		return headers["x-forwarded-for"] === undefined ? "silent" : null
	}

	return FORWARDING_HEADERS.some(name => name in headers) ? "untrusted" : null
}
