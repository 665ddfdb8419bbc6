import type { OutgoingHttpHeaders } from "node:http"
import { ApiError } from "@bcs/shared/errors"
import type { FastifyReply, FastifyRequest } from "fastify"
import parseRange from "range-parser"
import { recordAudit } from "@/core/audit/recordAudit"
import { refuseIfDeleted, requireVersion } from "@/core/tree/versions.queries"
import { attachmentHeaders } from "@/platform/attachment"

// Setting a stream up costs more than sending this much.
const SENT_WHOLE_BYTES = 256 * 1024

/** One range of bytes is honoured. Anything else that is no error gets the whole file, as HTTP allows. */
function requestedRange({ headers }: FastifyRequest, reply: FastifyReply, size: number, etag: string): parseRange.Range | undefined {
	if (!headers.range?.startsWith("bytes=") || (headers["if-range"] ?? etag) !== etag) {
		return undefined
	}

	// A suffix longer than the file means all of it, which the parser takes for unsatisfiable.
	if (Number(/^bytes=-(\d+)$/.exec(headers.range)?.[1]) >= size) {
		return size > 0 ? { start: 0, end: size - 1 } : undefined
	}

	const ranges = parseRange(size, headers.range, { combine: true })

	if (ranges === -1) {
		reply.header("content-range", `bytes */${size}`)

		throw new ApiError("range_not_satisfiable")
	}

	return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined
}

export async function sendContent(request: FastifyRequest, reply: FastifyReply, versionId: string): Promise<FastifyReply> {
	const { context } = request
	const { version, file } = await requireVersion(context, versionId, "view", { inTrash: true })

	refuseIfDeleted(context, file)

	const etag = `"${version.sha256}"`
	const range = requestedRange(request, reply, version.size, etag)
	const length = range ? range.end - range.start + 1 : version.size
	const { contents, caller } = context

	// Nothing is sent before its audit entry has committed, but a small file is read meanwhile.
	const [, whole] = await Promise.all([
		recordAudit(context, "download", { type: "file", id: file.id }, { name: file.name, version: version.number, range }),
		length <= SENT_WHOLE_BYTES ? contents.readAll(caller.orgId, version, range) : undefined
	])

	const body = whole ?? (await contents.prepareSending(caller.orgId, version, range))

	if (range) {
		reply.code(206).header("content-range", `bytes ${range.start}-${range.end}/${version.size}`)
	}

	reply.headers(attachmentHeaders(file.name, version.mime))
	reply.headers({ "content-length": length, "accept-ranges": "bytes", "x-content-sha256": version.sha256, etag })

	if (Buffer.isBuffer(body)) {
		return reply.send(body)
	}

	reply.hijack().raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders)

	await body(reply.raw).catch((err: unknown) => request.log.error({ err }, "a download failed half way"))

	return reply
}
