import { ApiError } from "@bcs/shared/errors"
import { rankOf } from "@bcs/shared/rules/rights"
import { v7 as timeOrderedId } from "uuid"
import { recordAudit } from "@/core/audit/recordAudit"
import { addVersion, insertVersion, type Content } from "./addVersion"
import type { TreeChange } from "./changeTree"
import { insertBeside, insertItem, type NewItem } from "./insertItem"
import { findItem, type FoundItem } from "./items.queries"

type NewFile = { folderId: string; name: string; content: Content; voucherId?: string }

function itemFor({ folderId, name, content, voucherId }: NewFile, currentVersionId: string): NewItem & { parentId: string } {
	const { size, mime, modifiedAt } = content

	return { kind: "file", parentId: folderId, name, size, mime, modifiedAt, voucherId, currentVersionId }
}

export function auditUpload(change: TreeChange, file: { id: string; name: string }, content: Content, version: number): Promise<void> {
	return recordAudit(
		change,
		"upload",
		{ type: "file", id: file.id },
		{ name: file.name, version, size: content.size, sha256: content.sha256 }
	)
}

/** Always a new file: a clash of names gives "name (2)". The folder's rights are the caller's to check. */
export async function addFile(change: TreeChange, wanted: NewFile): Promise<{ id: string; name: string }> {
	const versionId = timeOrderedId()
	const file = await insertBeside(change, itemFor(wanted, versionId))

	await auditUpload(change, file, wanted.content, await insertVersion(change, versionId, file.id, wanted.content))

	return file
}

export async function replaceFile(
	change: TreeChange,
	file: Pick<FoundItem, "id" | "name" | "voucherId">,
	content: Content,
	reason: string | undefined
): Promise<void> {
	await auditUpload(change, file, content, await addVersion(change, file, content, reason))
}

/** A new file, or a new version of the file that has the name. Returns the file's id. */
export async function addFileOrVersion(change: TreeChange, wanted: NewFile, reason: string | undefined): Promise<string> {
	const { folderId, name, content } = wanted
	const versionId = timeOrderedId()
	const id = await insertItem(change, itemFor(wanted, versionId))

	if (id) {
		await auditUpload(change, { id, name }, content, await insertVersion(change, versionId, id, content))

		return id
	}

	const namesake = await change.db
		.selectFrom("items")
		.select(["id", "kind"])
		.where(eb => eb.and({ parentId: folderId, name }))
		.where("deletedAt", "is", null)
		.executeTakeFirstOrThrow()

	const existing = await findItem(change, namesake.kind, namesake.id)

	if (existing?.kind === "folder") {
		throw new ApiError("name_taken")
	}

	// The existing file of this name was restored here, and keeps the rights of the folder that it came from.
	if (!existing || existing.rank < rankOf("edit")) {
		return (await addFile(change, wanted)).id
	}

	await replaceFile(change, existing, content, reason)

	return existing.id
}
