import type { Me } from "@bcs/shared/api/accounts"
import type { Folder } from "@bcs/shared/api/files"
import { api, type CallOptions, urlOf } from "@/lib/api/client"

export type UploadTarget = { folderId: string } | { fileId: string; reason?: string }

export function fetchMe(options: CallOptions): Promise<Me> {
	return api.getMe({}, options)
}

export function fetchFolder(id: string, options: CallOptions): Promise<Folder> {
	return api.getFolder({ params: { id } }, options)
}

export function downloadUrl(versionId: string): string {
	return urlOf("downloadVersion", { params: { id: versionId } })
}

export function uploadUrl(target: UploadTarget): string {
	return "folderId" in target
		? urlOf("uploadFile", { params: { id: target.folderId } })
		: urlOf("uploadVersion", { params: { id: target.fileId } })
}

/** A single photo keeps the plain address, as the server knows a resend by its address too. */
export function scanUploadUrl(folderId: string, pageCount: number): string {
	return urlOf("uploadFile", { params: { id: folderId }, query: pageCount > 1 ? { joinPages: true } : undefined })
}

export function voucherUploadUrl(): string {
	return urlOf("uploadVoucher")
}
