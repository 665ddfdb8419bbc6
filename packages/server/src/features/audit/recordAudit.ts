import type { AuditAction } from "@bcs/shared/api/audit"
import { subMinutes } from "date-fns"
import { sql } from "kysely"
import type { Context } from "@/platform/context"
import { prepared } from "@/platform/database/prepared"

export type AuditTarget = { type: string; id: string }
export type AuditDetail = Record<string, unknown>

/** Call it with the change's own transaction, so that the two commit together. */
export async function recordAudit(
	{ db, caller, now }: Context,
	action: AuditAction,
	target: AuditTarget,
	detail: AuditDetail = {}
): Promise<void> {
	await sql`
		insert into audit_entries (org_id, user_id, device_id, ip, action, target_type, target_id, detail, at)
		values (
			${caller.orgId}, ${caller.userId}, ${caller.deviceId}, ${caller.ip ?? ""},
			${action}, ${target.type}, ${target.id}, ${JSON.stringify(detail)}, ${now()}
		) ${prepared}`.execute(db)
}

/** Records a look at something once in five minutes per device, so that polling and paging do not flood the log. */
export async function recordView(context: Context, target: AuditTarget, detail: AuditDetail = {}): Promise<void> {
	const { rows } = await sql`
		select from audit_entries
		where action = 'view' and device_id = ${context.caller.deviceId} and target_id = ${target.id} and at > ${subMinutes(context.now(), 5)}
		limit 1 ${prepared}`.execute(context.db)

	if (rows.length === 0) {
		await recordAudit(context, "view", target, detail)
	}
}
