import type { Proof } from "@bcs/shared/api/networks"
import { addSeconds, subSeconds } from "date-fns"
import { clamp } from "es-toolkit"
import { sql } from "kysely"
import { inTransaction, type Actor, type Context } from "@/platform/context"
import { enqueue, type Job } from "@/platform/jobs/job"
import { noteRefusedAddresses } from "./noteRefusedAddresses"
import { recordAudit, type AuditTarget } from "./recordAudit"

/** For each member and code. Past it, one entry a minute gives the count. */
export const REFUSALS_AUDITED_PER_HOUR = 500

// A tally is closed a little after its minute, as the clocks of several servers differ.
const CLOSE_AFTER_SECONDS = 65

export type Refusal = {
	context: Context<Actor & { userId: string }>
	action: "refused" | "sign_in_refused"
	code: string
	target: AuditTarget
	proof?: Proof
}

export const closeTalliesJob: Job<unknown> = {
	name: "close_refusal_tallies",
	workerPool: "general",
	maxAttempts: 10,
	schedule: "53 * * * *",
	run: services =>
		inTransaction(services, async change => {
			const tallies = await change.db
				.deleteFrom("refusalTallies")
				.where("minute", "<=", subSeconds(change.now(), CLOSE_AFTER_SECONDS).toISOString())
				.returningAll()
				.execute()

			for (const { action, code, count, minute, ...caller } of tallies) {
				await recordAudit({ ...change, caller }, action, { type: "user", id: caller.userId }, { code, count, minute })
			}
		})
}

/** Returns how many of these refusals are still within the hour's budget. */
async function spendBudget({ db, now, caller: { orgId, userId } }: Refusal["context"], code: string, count: number): Promise<number> {
	const hour = sql<string>`date_trunc('hour', ${now()}::timestamptz)`

	const { used } = await db
		.insertInto("refusalBudgets")
		.values({ orgId, userId, code, hour, used: count })
		.onConflict(conflict =>
			conflict.columns(["userId", "code"]).doUpdateSet({
				hour: sql`greatest(refusal_budgets.hour, excluded.hour)`,
				used: sql`excluded.used + case when excluded.hour > refusal_budgets.hour then 0 else refusal_budgets.used end`
			})
		)
		.returning("used")
		.executeTakeFirstOrThrow()

	return clamp(REFUSALS_AUDITED_PER_HOUR - (used - count), 0, count)
}

async function tally({ db, now }: Context, { context, action, code }: Refusal, count: number): Promise<void> {
	const { orgId, userId, deviceId, ip } = context.caller

	const row = await db
		.insertInto("refusalTallies")
		.values({ orgId, userId, deviceId, ip, action, code, count, minute: sql<string>`date_trunc('minute', ${now()}::timestamptz)` })
		.onConflict(conflict =>
			conflict.columns(["userId", "code", "minute"]).doUpdateSet({ count: sql`refusal_tallies.count + excluded.count` })
		)
		.returning(["count", "minute"])
		.executeTakeFirstOrThrow()

	if (row.count === count) {
		await enqueue(db, closeTalliesJob, {}, { runAt: addSeconds(row.minute, CLOSE_AFTER_SECONDS + 1) })
	}
}

/** Writes refusals of one member with one code. Returns how many were only counted. */
export async function writeRefusals(change: Refusal["context"], refusals: Refusal[]): Promise<number> {
	const audited = await spendBudget(change, refusals[0]?.code ?? "", refusals.length)
	const firstOver = refusals[audited]

	for (const { context, action, code, target } of refusals.slice(0, audited)) {
		await recordAudit({ ...change, caller: context.caller }, action, target, { code })
	}

	if (firstOver) {
		await tally(change, firstOver, refusals.length - audited)
	}

	await noteRefusedAddresses(
		change,
		refusals.flatMap(({ context, proof }) => (proof ? { ip: context.caller.ip, deviceId: context.caller.deviceId, proof } : []))
	)

	return refusals.length - audited
}
