import { MAX_VOUCHER_PAGES, voucherUploadFields, type FileAsVoucherBody, type VoucherDetail } from "@bcs/shared/api/vouchers"
import { ApiError } from "@bcs/shared/errors"
import { presumedSource, requireContent } from "@bcs/shared/rules/vouchers"
import type { FastifyRequest } from "fastify"
import { v7 as timeOrderedId } from "uuid"
import { recordAudit } from "@/core/audit/recordAudit"
import { addFile } from "@/core/tree/addFile"
import { changeTree, type TreeChange } from "@/core/tree/changeTree"
import { requireItem, type FoundItem } from "@/core/tree/items.queries"
import { queueRecognition } from "@/core/tree/queueRecognition"
import { selectVersions } from "@/core/tree/versions.queries"
import { joinScan, nameOfJoined } from "@/features/uploads/joinScan"
import { receiveFiles } from "@/features/uploads/receiveFiles"
import { uploadName } from "@/features/uploads/uploadFile"
import type { RequestContext } from "@/platform/context"
import { describeVoucher } from "./describeVoucher"

type VoucherFile = { id: string; name: string; scopeId: string; sha256: string; mime: string }

async function insertVoucher(change: TreeChange, id: string, file: VoucherFile, given: FileAsVoucherBody): Promise<void> {
	const { docType = "other", source = presumedSource(file.mime) } = given

	await change.db
		.insertInto("vouchers")
		.values({
			id,
			orgId: change.caller.orgId,
			fileId: file.id,
			scopeId: file.scopeId,
			sha256: file.sha256,
			submittedBy: change.caller.userId,
			savedAt: change.now(),
			docType,
			typeChosen: given.docType !== undefined,
			source,
			sourceChosen: given.source !== undefined,
			ocrStatus: "none"
		})
		.execute()

	await recordAudit(change, "voucher_create", { type: "voucher", id }, { name: file.name, docType, source })
	await queueRecognition(change, id)
}

/** The folder chosen, or else the member's own voucher folder. */
async function requireDestination(context: RequestContext, folderId: string | undefined): Promise<FoundItem> {
	const own = context.db.selectFrom("users").select("voucherFolderId").where("id", "=", context.caller.userId)

	return requireItem(context, "folder", folderId ?? (await own.executeTakeFirstOrThrow()).voucherFolderId ?? "", "edit")
}

/** Each upload is a new voucher, whatever its name. Several files are the pages of one. */
export async function uploadVoucher(request: FastifyRequest): Promise<VoucherDetail> {
	let joined = false

	const id = await receiveFiles(request, {
		fields: voucherUploadFields,
		maxFiles: MAX_VOUCHER_PAGES,
		check: fields => requireDestination(request.context, fields.folderId),
		async merge(pages) {
			pages.forEach(requireContent)
			joined = pages.length > 1

			return joined ? joinScan(request.context, pages) : pages[0]
		},
		async commit(change, { fields, files: [content] }) {
			const folder = await requireDestination(change, fields.folderId)
			const name = uploadName(fields.name, content.filename)
			const voucherId = timeOrderedId()
			const file = await addFile(change, {
				folderId: folder.id,
				name: joined ? nameOfJoined(name, content.mime) : name,
				content,
				voucherId
			})

			await insertVoucher(
				change,
				voucherId,
				{ ...content, ...file, scopeId: folder.scopeId },
				{ ...(joined && { source: "scan" }), ...fields }
			)

			return voucherId
		}
	})

	return describeVoucher(request.context, id)
}

/** Makes a voucher of a stored file, where it lies and with its versions. This cannot be undone. */
export function fileAsVoucher(context: RequestContext, fileId: string, given: FileAsVoucherBody): Promise<VoucherDetail> {
	return changeTree(context, "exclusive", async change => {
		const file = await requireItem(change, "file", fileId, "edit")

		if (file.voucherId) {
			throw new ApiError("already_voucher", { voucherId: file.voucherId })
		}

		requireContent(file)

		const { sha256, mime } = await selectVersions(change.db).where("version.id", "=", file.currentVersionId).executeTakeFirstOrThrow()
		const voucherId = timeOrderedId()

		await change.db.updateTable("items").set({ voucherId }).where("id", "=", fileId).execute()
		await insertVoucher(change, voucherId, { ...file, sha256, mime }, given)

		return describeVoucher(change, voucherId)
	})
}
