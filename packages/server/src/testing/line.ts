import { once } from "node:events"
import { type ClientRequest, createServer, type IncomingMessage, request, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { ApiError, type ErrorCode } from "@bcs/shared/errors"
import { OFFICE } from "./client"

type Fault = {
	/** Applies once, to the next request whose "METHOD /path" matches. */
	on: RegExp
	/** The reply stops after so many bytes, and the connection stays open. */
	stallAfter?: number
	cutAfter?: number
	/** The server gets this much of the request's body. Then the connection breaks, or stays open and silent. */
	cutRequestAfter?: number
	stallRequestAfter?: number
	/** The server does the work, and its answer never arrives. */
	holdReply?: boolean
	/** The server does the work, and then the connection breaks. */
	dropReply?: boolean
	/** Answered in the server's place with this error. */
	refuseAs?: ErrorCode
	flipByte?: boolean
	ignoreRange?: boolean
}

export type Line = Awaited<ReturnType<typeof startLine>>

async function passOn(reply: IncomingMessage, outgoing: ServerResponse, { stallAfter, cutAfter, flipByte }: Partial<Fault>) {
	let left = stallAfter ?? cutAfter ?? Infinity

	outgoing.writeHead(reply.statusCode ?? 502, reply.headers)

	for await (const chunk of reply) {
		if (flipByte) {
			chunk[0] ^= 1
			flipByte = false
		}

		await new Promise(resolve => outgoing.write(chunk.subarray(0, left), resolve))

		left -= chunk.length

		if (left <= 0) {
			return cutAfter === undefined ? undefined : outgoing.socket?.end()
		}
	}

	outgoing.end()
}

async function passBodyOn(incoming: IncomingMessage, onward: ClientRequest, { cutRequestAfter, stallRequestAfter }: Partial<Fault>) {
	let left = cutRequestAfter ?? stallRequestAfter ?? Infinity

	for await (const chunk of incoming.iterator({ destroyOnReturn: false })) {
		await new Promise(resolve => onward.write(chunk.subarray(0, left), resolve))

		left -= chunk.length

		if (left <= 0) {
			return cutRequestAfter === undefined ? undefined : onward.socket?.end()
		}
	}

	onward.end()
}

/** A proxy that simulates a weak mobile connection. The server trusts it, and sees the caller at `ip`. */
export async function startLine(serverUrl: string) {
	const faults: Fault[] = []
	const seen: { call: string; range?: string; offset?: number; status?: number }[] = []
	let isUp = true

	const relay = createServer((incoming, outgoing) => {
		if (!isUp) {
			return incoming.socket.destroy()
		}

		const entry: (typeof seen)[number] = {
			call: `${incoming.method} ${incoming.url}`,
			range: incoming.headers.range,
			offset: Number(incoming.headers["upload-offset"])
		}
		const place = faults.findIndex(({ on }) => on.test(entry.call))
		const [fault] = place < 0 ? [] : faults.splice(place, 1)

		if (fault?.refuseAs) {
			const refusal = new ApiError(fault.refuseAs, { retryAfter: 1 })

			seen.push({ ...entry, status: refusal.status })

			return outgoing.writeHead(refusal.status, { "content-type": "application/json" }).end(JSON.stringify(refusal))
		}

		const { range, ...headers } = incoming.headers

		const onward = request(serverUrl + incoming.url, {
			method: incoming.method,
			headers: { ...headers, ...(range && !fault?.ignoreRange && { range }), "x-forwarded-for": line.ip }
		})

		seen.push(entry)
		outgoing.on("close", () => onward.destroy())
		onward.on("error", () => outgoing.destroy())
		onward.on("response", reply => {
			if (fault?.cutRequestAfter) {
				return outgoing.destroy()
			}

			entry.status = reply.statusCode

			if (fault?.dropReply) {
				outgoing.destroy()
			} else if (!fault?.holdReply) {
				passOn(reply, outgoing, fault ?? {}).catch(() => outgoing.destroy())
			}
		})

		if (fault?.cutRequestAfter ?? fault?.stallRequestAfter) {
			passBodyOn(incoming, onward, fault).catch(() => onward.destroy())
		} else {
			incoming.pipe(onward)
		}
	})

	await once(relay.listen(0, "127.0.0.1"), "listening")

	const line = {
		url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
		ip: OFFICE,
		fail: (fault: Fault) => void faults.push(fault),
		calls: (pattern: RegExp) => seen.filter(({ call }) => pattern.test(call)),
		up() {
			isUp = true
		},
		down() {
			isUp = false
			relay.closeAllConnections()
		},
		close() {
			line.down()
			relay.close()
		}
	}

	return line
}
