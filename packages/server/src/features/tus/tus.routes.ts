import { byteCount, TUS_BYTES, TUS_EXTENSIONS, TUS_VERSION, type tusRoutes } from "@bcs/shared/api/tus"
import { ApiError, invalidField } from "@bcs/shared/errors"
import type { FastifyRequest } from "fastify"
import { z } from "zod"
import { parseOrRefuse } from "@/features/uploads/multipart"
import type { Handlers } from "@/platform/routing"
import { appendToUpload } from "./appendToUpload"
import { createUpload } from "./createUpload"
import { discardUpload } from "./discardUploads"
import { requireUpload, type Upload } from "./tus.queries"

// The protocol is spoken here and not by @tus/server, whose stores keep plain bytes and which holds a lock while they stream.

type Headers = Record<string, string>

const creationHeaders = z.object({ "upload-length": byteCount, "upload-metadata": z.string().default("") })
const appendHeaders = z.object({ "upload-offset": byteCount })

function requireVersion({ headers }: FastifyRequest): void {
	if (headers["tus-resumable"] !== TUS_VERSION) {
		throw new ApiError("tus_version")
	}
}

function stateOf({ received, expiresAt, fileId }: Upload): Headers {
	return {
		"upload-offset": String(received),
		...(fileId ? { "x-file-id": fileId } : { "upload-expires": new Date(expiresAt).toUTCString() })
	}
}

async function answer(request: FastifyRequest, id: string, method: string): Promise<Headers> {
	const upload = await requireUpload(request.context, id)

	requireVersion(request)

	switch (method) {
		case "HEAD":
			return { ...stateOf(upload), "upload-length": String(upload.size), "upload-metadata": upload.metadata }
		case "PATCH":
			if (request.headers["content-type"] !== TUS_BYTES) {
				throw new ApiError("unsupported_media_type")
			}

			return stateOf(await appendToUpload(request, upload, parseOrRefuse(appendHeaders, request.headers)["upload-offset"]))
		case "DELETE":
			await discardUpload(request.context, id)

			return {}
		default:
			throw invalidField("X-HTTP-Method-Override", "malformed")
	}
}

export const tusHandlers: Handlers<typeof tusRoutes> = {
	describeTus: ({ services }) => ({ "tus-extension": TUS_EXTENSIONS, "tus-max-size": String(services.config.maxFileBytes) }),
	createUpload: async ({ request }) => {
		requireVersion(request)

		const headers = parseOrRefuse(creationHeaders, request.headers)
		const upload = await createUpload(request, headers["upload-length"], headers["upload-metadata"])

		return { ...stateOf(upload), location: `/uploads/${upload.id}` }
	},
	getUploadOffset: ({ request, params }) => answer(request, params.id, "HEAD"),
	appendToUpload: ({ request, params }) => answer(request, params.id, "PATCH"),
	terminateUpload: ({ request, params }) => answer(request, params.id, "DELETE"),
	overrideUploadMethod: ({ request, params }) =>
		answer(request, params.id, String(request.headers["x-http-method-override"]).toUpperCase())
}
