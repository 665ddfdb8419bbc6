import type { StoredFile } from "@bcs/shared/api/files"
import { uploadFields, type UploadQuery } from "@bcs/shared/api/uploads"
import { MAX_VOUCHER_PAGES } from "@bcs/shared/api/vouchers"
import { itemName } from "@bcs/shared/rules/names"
import type { FastifyRequest } from "fastify"
import { z } from "zod"
import { addFileOrVersion, replaceFile } from "@/core/tree/addFile"
import { describeFile } from "@/core/tree/describeItem"
import { requireItem } from "@/core/tree/items.queries"
import { joinScan, nameOfJoined } from "./joinScan"
import { parseOrRefuse } from "./multipart"
import { receiveFiles } from "./receiveFiles"
import { takeUploadedName } from "./takeUploadedName"

const named = z.object({ name: itemName })

/** The `name` field, or else the part's own file name. */
export function uploadName(name: string | undefined, filename: string): string {
	return name ?? parseOrRefuse(named, { name: filename }).name
}

export async function uploadToFolder(request: FastifyRequest, folderId: string, { joinPages }: UploadQuery): Promise<StoredFile> {
	let joined = false

	await requireItem(request.context, "folder", folderId, "edit")

	const id = await receiveFiles(request, {
		fields: uploadFields,
		maxFiles: joinPages ? MAX_VOUCHER_PAGES : 1,
		async merge(pages) {
			joined = pages.length > 1

			return joined ? joinScan(request.context, pages) : pages[0]
		},
		async commit(change, { fields, files: [content] }) {
			const name = uploadName(fields.name, content.filename)

			await requireItem(change, "folder", folderId, "edit")

			return addFileOrVersion(change, { folderId, name: joined ? nameOfJoined(name, content.mime) : name, content }, fields.reason)
		}
	})

	return describeFile(request.context, id)
}

export async function uploadVersion(request: FastifyRequest, fileId: string): Promise<StoredFile> {
	let filename: string | undefined

	await requireItem(request.context, "file", fileId, "edit")

	await receiveFiles(request, {
		fields: uploadFields,
		async commit(change, { fields, files: [content] }) {
			await replaceFile(change, await requireItem(change, "file", fileId, "edit"), content, fields.reason)
			filename = fields.name ?? content.filename

			return fileId
		}
	})
	await takeUploadedName(request.context, fileId, filename)

	return describeFile(request.context, fileId)
}
