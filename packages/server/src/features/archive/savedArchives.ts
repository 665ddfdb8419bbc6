import type { ArchiveItem, SavedArchive } from "@bcs/shared/api/archive"
import { ApiError } from "@bcs/shared/errors"
import { subDays } from "date-fns"
import { sumBy } from "es-toolkit"
import type { RequestContext } from "@/platform/context"
import { listArchive } from "./listArchive"

const KEPT_DAYS = 7

/** Keeps only the selection. Its contents and the caller's rights are read again at each download. */
export async function saveArchive(context: RequestContext, items: ArchiveItem[]): Promise<SavedArchive> {
	const { db, caller, now } = context
	const totals = { fileCount: 0, size: 0 }

	const name = await listArchive(context, items, page => {
		const files = page.filter(item => item.kind === "file")

		totals.fileCount += files.length
		totals.size += sumBy(files, file => file.size)
	})

	await db.deleteFrom("archives").where("createdAt", "<", subDays(now(), KEPT_DAYS).toISOString()).execute()

	const { id } = await db
		.insertInto("archives")
		.values({ orgId: caller.orgId, deviceId: caller.deviceId, items: JSON.stringify(items), createdAt: now() })
		.returning("id")
		.executeTakeFirstOrThrow()

	return { id, name, ...totals }
}

export async function savedItems({ db, caller, now }: RequestContext, id: string): Promise<ArchiveItem[]> {
	const { items } = await db
		.selectFrom("archives")
		.select("items")
		.where(eb => eb.and({ id, deviceId: caller.deviceId }))
		.where("createdAt", ">=", subDays(now(), KEPT_DAYS).toISOString())
		.executeTakeFirstOrThrow(() => new ApiError("not_found"))

	return items
}
