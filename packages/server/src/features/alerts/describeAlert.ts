import type { AlertDetail } from "@bcs/shared/api/alerts"
import { sumBy } from "es-toolkit"
import { sql } from "kysely"
import { visibleItems } from "@/core/access/access"
import { forEachItem } from "@/core/tree/candidates"
import { pathTo } from "@/core/tree/describeItem"
import type { RequestContext } from "@/platform/context"
import { requireAlert } from "./alerts.queries"

const FOLDERS_NAMED = 5

type FolderTally = AlertDetail["counts"] & { id: string; count: number }

export async function describeAlert(context: RequestContext, alertId: string): Promise<AlertDetail> {
	const alert = await requireAlert(context, alertId)

	const { rows: tallies } = await sql<FolderTally>`
		select folder_id as id, count(*), count(*) filter (where overwritten) as overwritten, count(*) filter (where renamed) as renamed,
			count(*) filter (where moved) as moved, count(*) filter (where deleted) as deleted
		from alert_files where alert_id = ${alertId} group by folder_id order by count desc, folder_id`.execute(context.db)

	const { rows: named } = await forEachItem(
		tallies.map(folder => folder.id),
		only => visibleItems(context, { inTrash: true, only }).select(["item.id", "item.name", "place.lineage"]),
		FOLDERS_NAMED
	).execute(context.db)

	const total = (way: keyof AlertDetail["counts"]): number => sumBy(tallies, folder => folder[way])
	const folders: AlertDetail["folders"] = []

	for (const folder of named) {
		const count = tallies.find(({ id }) => id === folder.id)?.count ?? 0

		folders.push({ id: folder.id, name: folder.name, path: await pathTo(context, folder), count })
	}

	return {
		...alert,
		counts: { overwritten: total("overwritten"), renamed: total("renamed"), moved: total("moved"), deleted: total("deleted") },
		folders,
		otherFolders: tallies.length - folders.length
	}
}
