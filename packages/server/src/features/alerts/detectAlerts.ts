import { setTimeout as sleep } from "node:timers/promises"
import { BURST_GAP_SECONDS } from "@bcs/shared/rules/restoration"
import { sql } from "kysely"
import { asOperator, inTransaction, type Context } from "@/platform/context"
import type { Services } from "@/platform/services"
import { addRecentFiles, raiseIfDue } from "./raiseAlert"
import { alertWindow, isFrom, oldestUnread, readActivity, type Source } from "./readActivity"

const LOOK_EVERY_MS = 2000

/**
 * The alert that activity at this time belongs to. An open one takes whatever follows within the window. Work that was called intended
 * may also go on to its end, or start again after its hold, but a new burst after it is a new incident.
 */
async function ongoingAlert({ db }: Context, source: Source, at: string): Promise<string | undefined> {
	const { rows } = await sql<{ id: string }>`
		select id from (select * from alerts where ${isFrom(source)} order by last_at desc, raised_at desc limit 1) latest
		where ${at} <= greatest(
			least(last_at + ${alertWindow}, closed_at),
			case when outcome = 'intended' then last_at + ${sql.lit(BURST_GAP_SECONDS)} * interval '1 second' end,
			case when outcome = 'intended' and holds and last_at <= closed_at then closed_at + ${alertWindow} end
		)`.execute(db)

	return rows[0]?.id
}

/** Judges the next few seconds of a device's activity, and tells whether there were any. */
async function judgeNext(change: Context, source: Source, until: string): Promise<boolean> {
	// Every process with workers looks. The lock is the organisation's, since holding one administrator depends on the others.
	await sql`select pg_advisory_xact_lock(hashtext('alerts'), hashtext(${source.orgId}))`.execute(change.db)

	const at = await oldestUnread(change.db, source, until)

	if (at && (await readActivity(change.db, source, at))) {
		const alertId = await ongoingAlert(change, source, at)

		await (alertId ? addRecentFiles(change, source, alertId) : raiseIfDue(change, source))
	}

	return at !== undefined
}

/** Reads what every device has done since the last look, and raises or grows its alerts. Any number of processes may run it at once. */
export async function detectAlerts(services: Services): Promise<void> {
	const { rows } = await sql<Source & { until: string }>`
		select org_id, device_id, kind, max(at) as until from unread_activity group by org_id, device_id, kind order by count(*)`.execute(
		services.db
	)

	const failures: unknown[] = []

	for (const { until, ...source } of rows) {
		try {
			while (await inTransaction(asOperator(services, source.orgId), change => judgeNext(change, source, until))) {
				// Each step commits, so an alert does not wait for the rest of a backlog.
			}
		} catch (error) {
			failures.push(error)
		}
	}

	if (failures.length > 0) {
		throw new AggregateError(failures, `Detection failed for ${failures.length} of ${rows.length} devices: ${String(failures[0])}`)
	}
}

/** A loop and not a job: the queue's schedule is by the minute, and its workers may all be busy. */
export function watchForAlerts(services: Services): { stop: () => Promise<void> } {
	const stopping = new AbortController()

	async function watch(): Promise<void> {
		while (!stopping.signal.aborted) {
			await detectAlerts(services).catch((err: unknown) => services.log.warn({ err }, "detection will try again"))
			await sleep(LOOK_EVERY_MS, undefined, { signal: stopping.signal }).catch(() => {})
		}
	}

	const watching = watch()

	return {
		stop() {
			stopping.abort()

			return watching
		}
	}
}
