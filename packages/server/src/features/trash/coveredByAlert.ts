import { sql, type SqlBool } from "kysely"
import { plannerFence } from "@/platform/database/plannerFence"

const isByDevice = sql`change.device_id = alert.device_id and change.at >= alert.started_at`

const isTouched = sql`(
	exists (select from alert_files where alert_id = alert.id and file_id = affected.id ${plannerFence})
	or (alert.kind = 'mass_change' and exists (select from changes change where item_id = affected.id and ${isByDevice} ${plannerFence}))
)`

/**
 * Whether purging the deleted `item` would take something that an open alert covers: an item that its device touched, whoever deleted it
 * since, or a folder that such a file has to return to.
 */
export const isCoveredByAlert = sql<SqlBool>`exists (
	select from alerts alert where alert.org_id = item.org_id and alert.closed_at is null and (
		exists (select from (select item.id) affected where ${isTouched})
		or (item.kind = 'folder' and exists (
			select from folders below where below.lineage @> array[item.id] and (
				exists (select from alert_files where alert_id = alert.id and folder_id = below.id ${plannerFence})
				or exists (select from (select id from items where parent_id = below.id ${plannerFence}) affected where ${isTouched})
			) ${plannerFence}
		))
	) ${plannerFence}
)`
