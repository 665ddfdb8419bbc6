import type { UploadMetadata } from "@bcs/shared/api/tus"
import { ApiError } from "@bcs/shared/errors"
import { rankOf } from "@bcs/shared/rules/rights"
import { refusalToReplace } from "@bcs/shared/rules/vouchers"
import type { FastifyRequest } from "fastify"
import { visibleItems } from "@/core/access/access"
import { selectEntries } from "@/core/tree/items.queries"
import { requireRoom } from "@/features/usage/requireRoom"
import type { RequestContext } from "@/platform/context"
import { finishUpload } from "./finishUpload"
import { metadataOf, nextExpiry, requireTarget, type Upload } from "./tus.queries"

/** Refuses now what the commit would refuse after the last byte. */
async function checkTarget(context: RequestContext, metadata: UploadMetadata, size: number): Promise<void> {
	const target = await requireTarget(context, metadata)

	const replaced =
		"fileId" in metadata
			? target
			: await selectEntries(visibleItems(context), context.caller)
					.where(eb => eb.and({ "item.parentId": target.id, "item.name": metadata.filename }))
					.executeTakeFirst()

	if (replaced?.kind === "folder") {
		throw new ApiError("name_taken")
	}

	const refusal = replaced?.voucherId && replaced.rank >= rankOf("edit") && refusalToReplace({ size }, metadata.reason)

	if (refusal) {
		throw refusal
	}
}

export async function createUpload(request: FastifyRequest, size: number, metadata: string): Promise<Upload> {
	const { context } = request
	const { orgId, deviceId } = context.caller

	if (size > context.config.maxFileBytes) {
		throw new ApiError("too_large")
	}

	await checkTarget(context, metadataOf(metadata), size)
	await requireRoom(context, size)

	const upload = await context.db
		.insertInto("uploads")
		.values({ orgId, deviceId, metadata, size, expiresAt: nextExpiry(context) })
		.returningAll()
		.executeTakeFirstOrThrow()

	// A client sends no bytes for an empty file.
	return size === 0 ? finishUpload(request, upload, await context.contents.write(orgId, [])) : upload
}
