import { refusalToReplace } from "@bcs/shared/rules/vouchers"
import { sql, type Insertable } from "kysely"
import { v7 as timeOrderedId } from "uuid"
import type { StoredObject } from "@/platform/blobs/contents"
import { precompiled } from "@/platform/database/prepared"
import type { Tables } from "@/platform/database/db"
import type { TreeChange } from "./changeTree"
import { recordReplacements } from "./voucherEvents"

export type Content = StoredObject & { mime: string; modifiedAt?: string; restoredFrom?: number }

const insertNext = precompiled((db, row: Omit<Insertable<Tables["fileVersions"]>, "number">) =>
	db
		.insertInto("fileVersions")
		.values({ ...row, number: sql`(select coalesce(max(number), 0) + 1 from file_versions where file_id = ${row.fileId})` })
		.returning("number")
)

export async function insertVersion({ db, caller, now }: TreeChange, id: string, fileId: string, content: Content): Promise<number> {
	const { objectKey, size, sha256, mime, modifiedAt = null, restoredFrom = null } = content
	const { orgId, userId: createdBy } = caller
	const [row] = await insertNext(db, {
		id,
		orgId,
		fileId,
		createdBy,
		createdAt: now(),
		objectKey,
		size,
		sha256,
		mime,
		modifiedAt,
		restoredFrom
	})

	return row?.number ?? NaN
}

/** Appends a version to a file that the caller may edit, makes it current, and returns its number. */
export async function addVersion(
	change: TreeChange,
	file: { id: string; voucherId: string | null },
	content: Content,
	reason?: string
): Promise<number> {
	const refusal = file.voucherId && refusalToReplace(content, reason)

	if (refusal) {
		throw refusal
	}

	const id = timeOrderedId()

	// The update locks the file's row, so concurrent uploads get consecutive version numbers.
	await change.db
		.updateTable("items")
		.set({
			currentVersionId: id,
			size: content.size,
			mime: content.mime,
			updatedAt: change.now(),
			modifiedAt: content.modifiedAt ?? null
		})
		.where("id", "=", file.id)
		.execute()

	const number = await insertVersion(change, id, file.id, content)

	if (file.voucherId && reason) {
		await recordReplacements(change, [file.id], reason)
	}

	return number
}
