import { readMetadata, uploadMetadata, type UploadMetadata } from "@bcs/shared/api/tus"
import { ApiError } from "@bcs/shared/errors"
import { addHours } from "date-fns"
import type { Selectable } from "kysely"
import type { Reader } from "@/core/access/access"
import { requireItem, type FoundItem } from "@/core/tree/items.queries"
import { parseOrRefuse } from "@/features/uploads/multipart"
import type { RequestContext } from "@/platform/context"
import type { Tables } from "@/platform/database/db"

export type Upload = Selectable<Tables["uploads"]>

/** Counted from the last bytes received. It outlasts a weekend. */
const KEPT_HOURS = 72

export function nextExpiry({ now }: RequestContext): Date {
	return addHours(now(), KEPT_HOURS)
}

export function metadataOf(header: string): UploadMetadata {
	const values = readMetadata(header)

	return parseOrRefuse(uploadMetadata(values), values)
}

/** The file or folder that the upload is for, which the caller must be able to edit. */
export function requireTarget(reader: Reader, metadata: UploadMetadata): Promise<FoundItem> {
	return "fileId" in metadata
		? requireItem(reader, "file", metadata.fileId, "edit")
		: requireItem(reader, "folder", metadata.folderId, "edit")
}

/** An upload is the device's that began it. To any other it does not exist. */
export function requireUpload({ db, caller, now }: RequestContext, id: string): Promise<Upload> {
	return db
		.selectFrom("uploads")
		.selectAll()
		.where(eb => eb.and({ id, deviceId: caller.deviceId }))
		.where("expiresAt", ">", now().toISOString())
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))
}

/** Moves the offset on, unless another request has moved it since `upload` was read. The row stays locked until the commit. */
export function advance(context: RequestContext, upload: Upload, bytes: number): Promise<Upload> {
	return context.db
		.updateTable("uploads")
		.set({ received: upload.received + bytes, expiresAt: nextExpiry(context) })
		.where(eb => eb.and({ id: upload.id, received: upload.received }))
		.returningAll()
		.executeTakeFirstOrThrow(() => new ApiError("offset_mismatch"))
}
