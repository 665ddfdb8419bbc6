import { finished } from "node:stream/promises"
import type { Route } from "@bcs/shared/api/route"
import type { RouteName } from "@bcs/shared/api/routes"
import { networkAround } from "@bcs/shared/rules/addresses"
import type { FastifyReply, FastifyRequest } from "fastify"
import type { Queues } from "@/platform/fairness/queues"
import type { Services } from "@/platform/services"

type Handler = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>

const QUEUE_OF_ROUTE: Partial<Record<RouteName, keyof Queues>> = {
	signIn: "passwords",
	recoverNetwork: "links",
	changePassword: "passwords",
	setUp: "links",
	acceptInvitation: "links",
	resetPassword: "links",
	downloadVersion: "transfers",
	appendToUpload: "transfers",
	overrideUploadMethod: "transfers",
	saveArchive: "reports",
	totalVouchers: "reports",
	previewImpact: "reports",
	previewRewind: "reports",
	previewUndo: "reports",
	previewAlertRewind: "reports",
	getUsage: "reports"
}

function queueOf(name: RouteName, { multipart, sends }: Route): keyof Queues | undefined {
	if (sends === "application/zip" || sends === "text/csv") {
		return "exports"
	}

	return multipart ? "transfers" : QUEUE_OF_ROUTE[name]
}

/** Makes a route that uses something scarce wait for its turn. The place is held until the handler has ended and its reply has left. */
export function takingTurns({ queues }: Services, name: RouteName, route: Route, handler: Handler): Handler {
	const queue = queueOf(name, route)

	if (!queue) {
		return handler
	}

	return (request, reply) => {
		const caller = request.context?.caller
		const asker = caller ? { company: caller.orgId, member: caller.userId } : { company: networkAround(String(request.address)) }

		return queues[queue](asker, async () => {
			if (request.raw.socket.destroyed) {
				return reply.hijack()
			}

			await handler(request, reply)
			await finished(reply.raw).catch(() => undefined)
		})
	}
}
