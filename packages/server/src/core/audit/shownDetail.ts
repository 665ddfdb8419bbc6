import { sql, type RawBuilder } from "kysely"
import { anyIsMarked } from "@/core/access/markedFolders"
import type { Viewer } from "@/platform/context"
import type { AuditDetail } from "./recordAudit"

/** The `detail` of a row of `audit_entries`. Away from company networks it is withheld where it may name something in a marked folder. */
export function shownDetail({ marksLocked }: Viewer): RawBuilder<AuditDetail> {
	const named = sql`array[
		case
			when target_type in ('file', 'folder') then target_id::uuid
			when target_type = 'voucher' then (select file_id from vouchers where id = target_id::uuid)
		end,
		(detail->>'fileId')::uuid,
		(detail->>'toFolderId')::uuid
	]`

	return marksLocked ? sql`case when ${anyIsMarked(named, { below: true })} then '{"withheld": true}' else detail end` : sql`detail`
}
