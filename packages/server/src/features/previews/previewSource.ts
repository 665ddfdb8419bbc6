import { previewKindOf } from "@bcs/shared/api/previews"
import { ApiError, type ErrorCode } from "@bcs/shared/errors"
import { recordView } from "@/core/audit/recordAudit"
import { requireVersion, type VersionRow } from "@/core/tree/versions.queries"
import type { RequestContext } from "@/platform/context"
import { MAX_DECODE_BYTES } from "@/platform/decoder/limits"
import { UnreadableError, type UnreadableReason } from "@/platform/decoder/unreadable"

export type PreviewSource = { version: VersionRow; recordView: () => Promise<void> }

const REFUSALS: Record<UnreadableReason, ErrorCode> = {
	damaged: "unreadable",
	too_large: "preview_too_large",
	gave_up: "preview_too_large",
	no_such_page: "not_found"
}

/** A deleted file can be previewed too, so that the right one is restored. */
export async function requirePreviewSource(context: RequestContext, versionId: string, kind: "image" | "text"): Promise<PreviewSource> {
	const { version, file } = await requireVersion(context, versionId, "view", { inTrash: true })

	if (previewKindOf(version.mime) !== kind) {
		throw new ApiError("no_preview")
	}

	return { version, recordView: () => recordView(context, { type: "file", id: file.id }, { name: file.name, version: version.number }) }
}

/** Passes the file, or its first `length` bytes, to `decode`, and turns a decoder error into an API error. */
export async function decodeVersion<Result>(
	{ contents, log }: RequestContext,
	version: VersionRow,
	decode: (bytes: Buffer) => Promise<Result>,
	length: number = version.size
): Promise<Result> {
	if (length > MAX_DECODE_BYTES) {
		throw new ApiError("preview_too_large")
	}

	try {
		return await decode(
			await contents.readAll(version.orgId, version, length < version.size ? { start: 0, end: length - 1 } : undefined)
		)
	} catch (error) {
		if (!(error instanceof UnreadableError)) {
			throw error
		}

		log.info({ versionId: version.id, reason: error.reason }, "a file could not be previewed")

		throw new ApiError(REFUSALS[error.reason])
	}
}
