import { ApiError } from "@bcs/shared/errors"
import { sumBy } from "es-toolkit"
import type { FastifyRequest } from "fastify"
import { addFileOrVersion, replaceFile } from "@/core/tree/addFile"
import type { TreeChange } from "@/core/tree/changeTree"
import { commitUpload, removeObjects } from "@/features/uploads/commitUpload"
import { mimeOf } from "@/features/uploads/multipart"
import { takeUploadedName } from "@/features/uploads/takeUploadedName"
import type { ObjectRef, StoredObject } from "@/platform/blobs/contents"
import { DamagedObjectError } from "@/platform/blobs/damage"
import type { RequestContext } from "@/platform/context"
import { discardUpload } from "./discardUploads"
import { advance, metadataOf, requireTarget, requireUpload, type Upload } from "./tus.queries"

async function* bytesOf({ contents, caller }: RequestContext, parts: ObjectRef[]): AsyncGenerator<Buffer> {
	for (const part of parts) {
		yield* await contents.read(caller.orgId, part)
	}
}

async function join(context: RequestContext, upload: Upload, parts: ObjectRef[]): Promise<StoredObject> {
	try {
		return await context.contents.write(upload.orgId, bytesOf(context, parts))
	} catch (err) {
		if (!(err instanceof DamagedObjectError)) {
			throw err
		}

		// Another request may have finished or terminated the upload, and removed its parts.
		if ((await requireUpload(context, upload.id)).fileId) {
			throw new ApiError("offset_mismatch")
		}

		// A backup holds no parts, so this also follows a restore. On 404 a client begins again.
		context.log.error({ err }, "an upload lost a part, and was discarded")
		await discardUpload(context, upload.id)

		throw new ApiError("not_found")
	}
}

async function addToTree(change: TreeChange, upload: Upload, object: StoredObject): Promise<string> {
	const metadata = metadataOf(upload.metadata)
	const { filetype: mimetype = "", modifiedAt, reason } = metadata
	const target = await requireTarget(change, metadata)
	const content = { ...object, modifiedAt, mime: mimeOf({ mimetype }, metadata.filename ?? target.name) }

	if (!("fileId" in metadata)) {
		return addFileOrVersion(change, { folderId: target.id, name: metadata.filename, content }, reason)
	}

	await replaceFile(change, target, content, reason)

	return target.id
}

/**
 * Joins the parts and the last bytes into one object, and commits it as any upload is. The offset reaches the length in that same
 * transaction, since a client takes a full offset to mean that its file is safe.
 */
export async function finishUpload(request: FastifyRequest, upload: Upload, last: StoredObject): Promise<Upload> {
	const { context } = request
	const spare = new Set<ObjectRef>([last])

	try {
		const parts = await context.db
			.selectFrom("uploadParts")
			.select(["objectKey", "size"])
			.where("uploadId", "=", upload.id)
			.orderBy("start")
			.execute()

		// Another request has added parts, or finished the upload and dropped them.
		if (sumBy(parts, part => part.size) !== upload.received) {
			throw new ApiError("offset_mismatch")
		}

		const whole = parts.length === 0 ? last : await join(context, upload, [...parts, last])

		spare.add(whole)

		const finished = await commitUpload(request, [whole], async change => {
			const advanced = await advance(change, upload, last.size)
			const fileId = await addToTree(change, upload, whole)

			await change.db.updateTable("uploads").set({ fileId }).where("id", "=", upload.id).execute()
			await change.db.deleteFrom("uploadParts").where("uploadId", "=", upload.id).execute()

			// From here the commit may succeed even if we get an error, so only the orphan sweep may remove it.
			spare.delete(whole)

			return { ...advanced, fileId }
		})

		const metadata = metadataOf(upload.metadata)

		parts.forEach(part => spare.add(part))

		if ("fileId" in metadata) {
			await takeUploadedName(context, metadata.fileId, metadata.filename)
		}

		return finished
	} finally {
		await removeObjects(context, [...spare])
	}
}
