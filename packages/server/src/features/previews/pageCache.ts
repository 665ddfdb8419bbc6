import type { PreviewQuery } from "@bcs/shared/api/previews"
import type { VersionRow } from "@/core/tree/versions.queries"
import { DamagedObjectError } from "@/platform/blobs/damage"
import type { RenderedPage } from "@/platform/decoder/results"
import type { Services } from "@/platform/services"

export async function findCachedPage(
	{ db, contents }: Services,
	version: VersionRow,
	query: PreviewQuery
): Promise<RenderedPage | undefined> {
	const kept = await db
		.selectFrom("previews")
		.selectAll()
		.where("versionId", "=", version.id)
		.where("page", "=", query.page)
		.where("variant", "=", query.size)
		.executeTakeFirst()

	try {
		return kept && { image: await contents.readAll(kept.orgId, kept), mime: kept.mime, pageCount: kept.pageCount }
	} catch (error) {
		if (error instanceof DamagedObjectError) {
			return undefined
		}

		throw error
	}
}

/** The orphan sweep removes any object that this replaces or fails to record. */
export async function cachePage({ db, contents }: Services, version: VersionRow, query: PreviewQuery, drawn: RenderedPage): Promise<void> {
	const { objectKey, size } = await contents.write(version.orgId, [drawn.image])
	const stored = { objectKey, size, mime: drawn.mime, pageCount: drawn.pageCount }

	await db
		.insertInto("previews")
		.values({ versionId: version.id, page: query.page, variant: query.size, orgId: version.orgId, ...stored })
		.onConflict(conflict => conflict.columns(["versionId", "page", "variant"]).doUpdateSet(stored))
		.execute()
}
