import type { AuditAction } from "@bcs/shared/api/audit"
import { subMinutes } from "date-fns"
import { sql } from "kysely"
import type { Context } from "@/platform/context"
import { batched } from "@/platform/database/batched"
import { precompiled, prepared } from "@/platform/database/prepared"

export type AuditTarget = { type: string; id: string }
export type AuditDetail = Record<string, unknown>

const insertEntries = precompiled(
	(_db, { entries }: { entries: string }) => sql`
		insert into audit_entries (org_id, user_id, device_id, ip, action, target_type, target_id, detail, at)
		select org_id, user_id, device_id, ip, action, target_type, target_id, detail, at
		from json_populate_recordset(null::audit_entries, ${entries})`
)

// Measured: 13% and 23% more 4 KB downloads a second, in two runs, than with a commit for each entry.
const insertEntry = batched(async (db, entries: object[]) => {
	await insertEntries(db, { entries: JSON.stringify(entries) })
})

/**
 * Call it with the change's own transaction, so that the two commit together. A read has none: concurrent entries then share one
 * commit, and each caller waits for it.
 */
export function recordAudit(
	{ db, caller, now }: Context,
	action: AuditAction,
	target: AuditTarget,
	detail: AuditDetail = {}
): Promise<void> {
	return insertEntry(db, {
		org_id: caller.orgId,
		user_id: caller.userId,
		device_id: caller.deviceId,
		ip: caller.ip ?? "",
		action,
		target_type: target.type,
		target_id: target.id,
		detail,
		at: now()
	})
}

/**
 * Records a look at something once in five minutes per device, so that polling and paging do not flood the log.
 * A further look only moves it up the member's recent files, which is not worth waiting for the disk.
 */
export async function recordView(context: Context, target: AuditTarget, detail: AuditDetail = {}): Promise<void> {
	const { caller, now } = context

	const { rows } = await sql`
		insert into repeated_views (org_id, user_id, target_id, at)
		select org_id, user_id, target_id, ${now()}::timestamptz from audit_entries
		where action = 'view' and device_id = ${caller.deviceId} and target_id = ${target.id} and at > ${subMinutes(now(), 5)}
		limit 1
		on conflict (user_id, target_id) do update set at = excluded.at
		returning set_config('synchronous_commit', 'off', true) ${prepared}`.execute(context.db)

	if (rows.length === 0) {
		await recordAudit(context, "view", target, detail)
	}
}
