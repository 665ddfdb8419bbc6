import type { PurgedFiles } from "@bcs/shared/api/trash"
import { sql } from "kysely"
import type { Reader } from "@/core/access/access"
import { folderRow, holds } from "@/core/access/accessRule"
import { plannerFence } from "@/platform/database/plannerFence"

const FILES_NAMED = 20

/** The nearest folder at or above `place` that a member deleted. One that was only purged with its parent has the two times equal. */
const nearestDeletion = sql`(
	select place.lineage[max(array_position(place.lineage, above.id))] from items above
	where above.id = any(place.lineage) and above.deleted_at is not null and above.deleted_at is distinct from above.purged_at
)`

/** The ordinary files that went to the trash with a folder and have been purged, while its vouchers kept it there. */
export async function purgedInside({ db, caller }: Reader, folderId: string): Promise<PurgedFiles> {
	const { rows } = await sql<{ name: string; count: number }>`
		select file.name, count(*) over () from items deletion,
			lateral (select * from folders where lineage @> array[${folderId}::uuid] ${plannerFence}) place,
			lateral (
				select name, sort_name from items
				where parent_id = place.id and kind = 'file' and purged_at = deleted_at and purged_at > deletion.deleted_at ${plannerFence}
			) file
		where deletion.id = (select ${nearestDeletion} from folders place where id = ${folderId})
			and deletion.purge_at is null and ${nearestDeletion} = deletion.id
			and ${holds(caller, "view", folderRow("place"))}
		order by file.sort_name limit ${FILES_NAMED}`.execute(db)

	return { count: rows[0]?.count ?? 0, names: rows.map(row => row.name) }
}
