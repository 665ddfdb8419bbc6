import type { PreviewQuery } from "@bcs/shared/api/previews"
import type { VersionRow } from "@/core/tree/versions.queries"
import type { RequestContext } from "@/platform/context"
import type { RenderedPage } from "@/platform/decoder/results"
import { findCachedPage, cachePage } from "./pageCache"
import { decodeVersion, requirePreviewSource } from "./previewSource"

async function drawPage(context: RequestContext, version: VersionRow, query: PreviewQuery): Promise<RenderedPage> {
	const drawn = await decodeVersion(context, version, bytes => context.decoder.renderPage(bytes, query.page, query.size))

	// A full disk must not stop anyone from looking at a file.
	await cachePage(context, version, query, drawn).catch((error: unknown) => context.log.warn({ err: error }, "a preview was not kept"))

	return drawn
}

export async function previewPage(context: RequestContext, versionId: string, query: PreviewQuery): Promise<RenderedPage> {
	const { version, recordView } = await requirePreviewSource(context, versionId, "image")
	const kept = (): Promise<RenderedPage | undefined> => findCachedPage(context, version, query)

	// An open page has a line of its own, so that it does not wait behind its folder's thumbnails.
	const asker = { company: context.caller.orgId, member: `${context.caller.userId} ${query.size}` }

	const page = (await kept()) ?? (await context.queues.decoders(asker, async () => (await kept()) ?? drawPage(context, version, query)))

	// Thumbnails are not audited: they are too small to read, and come with every list.
	if (query.size === "page") {
		await recordView()
	}

	return page
}
