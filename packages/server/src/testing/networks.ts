import { once } from "node:events"
import { request, type IncomingMessage } from "node:http"
import { json } from "node:stream/consumers"
import type { Client } from "./client"
import { startCompany, type TestServer } from "./server"

export const ELSEWHERE = "198.51.100.9"

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString()

export const only = (member: Client) => ({ principalType: "user", principalId: member.id })

/** A company that admits its office, 203.0.113.0/24, and nothing else. */
export async function startGuardedCompany(server?: TestServer) {
	const company = await startCompany(server)
	const office = await company.admin.post("/ip-rules", { cidr: "203.0.113.0/24", label: "Office" })

	await company.admin.put("/ip-enforcement", { enforced: true })

	return { ...company, office }
}

/** "ok", or the refusal's code and the address that the server saw. */
export async function standing(member: Client, ip: string | null) {
	const { status, body } = await member.from(ip).call("GET", "/me")

	return status === 200 ? "ok" : `${body.code} ${body.ip}`
}

/** GET /me over a socket that is bound to this loopback address. */
export async function meFromSocket(member: Client, localAddress: string, port: number | string, headers = {}) {
	const sent = request({
		host: localAddress.includes(":") ? "::1" : "127.0.0.1",
		port,
		localAddress,
		path: "/me",
		agent: false,
		headers: { authorization: `Bearer ${member.token}`, ...headers }
	}).end()

	const [response] = (await once(sent, "response")) as [IncomingMessage]

	return `${response.statusCode} ${((await json(response)) as { ip: string }).ip}`
}
