import { OFFICE_MIMES, type TextPreview } from "@bcs/shared/api/previews"
import type { RequestContext } from "@/platform/context"
import { MAX_TEXT_LENGTH } from "@/platform/decoder/limits"
import { decodeVersion, requirePreviewSource } from "./previewSource"

// More characters than are shown, in any encoding, so a log of any size can be previewed.
const PLAIN_TEXT_BYTES = 5 * MAX_TEXT_LENGTH

/** Half a character at the end would hide the encoding. A space, comma or line break is never part of another character. */
function upToLastBreak(start: Buffer): Buffer {
	const end = start.findLastIndex(byte => byte < 0x30)

	return end > 0 ? start.subarray(0, end) : start
}

export async function previewText(context: RequestContext, versionId: string): Promise<TextPreview> {
	const { version, recordView } = await requirePreviewSource(context, versionId, "text")
	const length = OFFICE_MIMES.includes(version.mime) ? version.size : Math.min(version.size, PLAIN_TEXT_BYTES)
	const isCut = length < version.size

	const preview = await context.queues.decoders({ company: context.caller.orgId, member: context.caller.userId }, () =>
		decodeVersion(context, version, bytes => context.decoder.extractText(isCut ? upToLastBreak(bytes) : bytes, version.mime), length)
	)

	await recordView()

	return { ...preview, truncated: preview.truncated || isCut }
}
