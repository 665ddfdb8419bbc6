import { ALERT_THRESHOLDS } from "@bcs/shared/rules/alerts"
import { sql } from "kysely"
import { recordAudit } from "@/core/audit/recordAudit"
import { mayBeHeld } from "@/core/gate/deviceHold"
import { mailAdministrators } from "@/core/mailAdministrators"
import { organisationOf } from "@/core/organisation"
import type { Context } from "@/platform/context"
import { alertMail } from "./alertMail"
import { requireAlert } from "./alerts.queries"
import { alertWindow, isFrom, isOwnChange, type Source } from "./readActivity"

type Tally = { count: number; firstAt: string; lastAt: string }

/** Moves a device's recent files into its alert. */
export async function addRecentFiles({ db }: Context, source: Source, alertId: string): Promise<void> {
	await sql`
		with taken as (delete from recent_files where ${isFrom(source)} returning *),
		added as (
			insert into alert_files as known (alert_id, file_id, folder_id, overwritten, renamed, moved, deleted)
			select ${alertId}, file_id, (array_agg(folder_id order by at))[1], bool_or(overwritten), bool_or(renamed), bool_or(moved), bool_or(deleted)
			from taken group by file_id
			on conflict (alert_id, file_id) do update set overwritten = known.overwritten or excluded.overwritten,
				renamed = known.renamed or excluded.renamed, moved = known.moved or excluded.moved, deleted = known.deleted or excluded.deleted
		)
		update alerts set started_at = least(started_at, (select min(at) from taken)), last_at = greatest(last_at, (select max(at) from taken))
		where id = ${alertId}`.execute(db)

	await sql`update alerts set file_count = (select count(*) from alert_files where alert_id = ${alertId}) where id = ${alertId}`.execute(
		db
	)
}

/** An attack may begin with what does not count, such as folders' names or the files that the device has just added. Its undo must reach those. */
async function startOf({ db }: Context, source: Source, { firstAt, lastAt }: Tally): Promise<string> {
	if (source.kind === "mass_download") {
		return firstAt
	}

	const { rows } = await sql<{ at: string }>`
		select at from changes change
		where org_id = ${source.orgId} and device_id = ${source.deviceId} and at < ${firstAt} and ${isOwnChange}
			and at > greatest(${lastAt}::timestamptz - ${alertWindow}, (select max(last_at) from alerts where ${isFrom(source)}))
		order by at limit 1`.execute(db)

	return rows[0]?.at ?? firstAt
}

async function announce(change: Context, alertId: string): Promise<void> {
	const { config } = change
	const organisation = await organisationOf(change)
	const alert = await requireAlert(change, alertId)
	const { kind, user, device, count, held } = alert

	await recordAudit(change, `alert_${kind}`, { type: "alert", id: alertId }, { name: device.name, member: user.displayName, count, held })

	await mailAdministrators(change, alertMail(organisation, alert, `${config.publicUrl}/app/alerts/${alertId}`))
}

export async function raiseIfDue(change: Context, source: Source): Promise<void> {
	const { db, now } = change

	const tally = await db
		.selectFrom("recentFiles")
		.select([sql<number>`count(distinct file_id)`.as("count"), sql<string>`min(at)`.as("firstAt"), sql<string>`max(at)`.as("lastAt")])
		.where(isFrom(source))
		.executeTakeFirstOrThrow()

	if (tally.count < ALERT_THRESHOLDS[source.kind]) {
		return
	}

	const member = await db
		.selectFrom("devices")
		.innerJoin("users", "users.id", "devices.userId")
		.select(["userId", "role"])
		.where("devices.id", "=", source.deviceId)
		.executeTakeFirstOrThrow()

	const holds = source.kind === "mass_change" && (await organisationOf(change)).holdOnAlert && (await mayBeHeld(change, member))
	const startedAt = await startOf(change, source, tally)

	const { id } = await db
		.insertInto("alerts")
		.values({ ...source, fileCount: tally.count, startedAt, lastAt: tally.lastAt, raisedAt: now(), holds })
		.returning("id")
		.executeTakeFirstOrThrow()

	await addRecentFiles(change, source, id)
	await announce(change, id)
}
