import { Readable } from "node:stream"
import { setImmediate } from "node:timers/promises"
import type { FastifyReply } from "fastify"
import { attachmentHeaders } from "@/platform/attachment"
import type { RequestContext } from "@/platform/context"
import { recordAudit } from "./recordAudit"

/** Making a piece keeps the event loop busy, so a company's exports make one in each round of it. A slow reader holds no turn. */
async function* inTurns({ queues, caller }: RequestContext, body: Readable): AsyncGenerator<Buffer> {
	const pieces = body[Symbol.asyncIterator]()

	try {
		for (;;) {
			const piece = await queues.exportPieces({ company: caller.orgId }, () => setImmediate().then(() => pieces.next()))

			if (piece.done) {
				return
			}

			yield piece.value
		}
	} finally {
		body.destroy()
	}
}

/**
 * Streams a ZIP or a CSV. A failure half way breaks the connection, so that nobody takes what arrived for the whole. It is logged, and
 * audited after the entry that recorded the start.
 */
export function sendExport(reply: FastifyReply, name: string, mime: string, body: Readable): FastifyReply {
	const { context } = reply.request

	body.once("error", (err: Error & { fileId?: string }) => {
		// A failure before the first byte is answered and logged like any request's.
		if (reply.raw.headersSent) {
			reply.log.error({ err }, "an export failed half way")
		}

		const target = err.fileId ? { type: "file", id: err.fileId } : { type: "organisation", id: context.caller.orgId }

		recordAudit(context, "export_failed", target, { name }).catch((cause: unknown) =>
			reply.log.error({ err: cause }, "a failed export was not audited")
		)
	})

	return reply.headers(attachmentHeaders(name, mime)).send(Readable.from(inTurns(context, body), { objectMode: false }))
}
