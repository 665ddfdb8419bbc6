import { invalidField } from "@bcs/shared/errors"
import { sql } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import { recordVoucherEvent } from "@/features/vouchers/voucherEvents"
import type { StoredObject } from "@/platform/blobs/contents"
import { prepared } from "@/platform/database/prepared"
import type { TreeChange } from "./changeTree"

export type Content = StoredObject & { mime: string; restoredFrom?: number }

export async function insertVersion({ db, caller, now }: TreeChange, id: string, fileId: string, content: Content): Promise<number> {
	const { objectKey, size, sha256, mime, restoredFrom = null } = content

	const { number } = await db
		.insertInto("fileVersions")
		.values({
			id,
			orgId: caller.orgId,
			fileId,
			number: sql`(select coalesce(max(number), 0) + 1 from file_versions where file_id = ${fileId})`,
			objectKey,
			size,
			sha256,
			mime,
			restoredFrom,
			createdBy: caller.userId,
			createdAt: now()
		})
		.returning("number")
		.modifyEnd(prepared)
		.executeTakeFirstOrThrow()

	return number
}

/** Appends a version to a file that the caller may edit, makes it current, and returns its number. */
export async function addVersion(
	change: TreeChange,
	file: { id: string; voucherId: string | null },
	content: Content,
	reason?: string
): Promise<number> {
	if (file.voucherId && !reason) {
		throw invalidField("reason", "reason_required")
	}

	const id = timeOrderedId()

	// The update locks the file's row, so racing uploads take their numbers in turn.
	await change.db
		.updateTable("items")
		.set({ currentVersionId: id, size: content.size, mime: content.mime, updatedAt: change.now() })
		.where("id", "=", file.id)
		.execute()

	const number = await insertVersion(change, id, file.id, content)

	if (file.voucherId) {
		await recordVoucherEvent(
			change,
			{ kind: "file", id: file.id },
			{ field: "file", oldValue: String(number - 1), newValue: String(number), reason }
		)
	}

	return number
}
