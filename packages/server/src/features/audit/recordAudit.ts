import type { AuditAction } from "@bcs/shared/api/audit"
import { subMinutes } from "date-fns"
import { sql } from "kysely"
import { inBatches } from "@/platform/batches"
import type { Context } from "@/platform/context"
import type { Db } from "@/platform/database/db"
import { precompiled, prepared } from "@/platform/database/prepared"

export type AuditTarget = { type: string; id: string }
export type AuditDetail = Record<string, unknown>

const insertEntries = precompiled(
	(_db, { entries }: { entries: string }) => sql`
		insert into audit_entries (org_id, user_id, device_id, ip, action, target_type, target_id, detail, at)
		select org_id, user_id, device_id, ip, action, target_type, target_id, detail, at
		from json_populate_recordset(null::audit_entries, ${entries})`
)

function entryFor({ caller, now }: Context, action: AuditAction, target: AuditTarget, detail: AuditDetail): string {
	const who = { org_id: caller.orgId, user_id: caller.userId, device_id: caller.deviceId, ip: caller.ip ?? "" }

	return JSON.stringify({ ...who, action, target_type: target.type, target_id: target.id, detail, at: now() })
}

/** Call it with the change's own transaction, so that the two commit together. */
export async function recordAudit(context: Context, action: AuditAction, target: AuditTarget, detail: AuditDetail = {}): Promise<void> {
	await insertEntries(context.db, { entries: `[${entryFor(context, action, target, detail)}]` })
}

const sharedCommits = new WeakMap<Db, (entry: string) => Promise<void>>()

/** For a read, which has no transaction of its own. Concurrent entries share one commit, and each caller waits for it. */
export function recordRead(context: Context, action: "download" | "view", target: AuditTarget, detail: AuditDetail): Promise<void> {
	const { db } = context
	const commit = sharedCommits.get(db) ?? inBatches<string>(entries => insertEntries(db, { entries: `[${entries.join()}]` }))

	sharedCommits.set(db, commit)

	return commit(entryFor(context, action, target, detail))
}

/** Records a look at something once in five minutes per device, so that polling and paging do not flood the log. */
export async function recordView(context: Context, target: AuditTarget, detail: AuditDetail = {}): Promise<void> {
	const { rows } = await sql`
		select from audit_entries
		where action = 'view' and device_id = ${context.caller.deviceId} and target_id = ${target.id} and at > ${subMinutes(context.now(), 5)}
		limit 1 ${prepared}`.execute(context.db)

	if (rows.length === 0) {
		await recordRead(context, "view", target, detail)
	}
}
