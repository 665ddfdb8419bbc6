import type pg from "pg"
import type { Services } from "@/platform/services"

/** The lock lasts as long as the session, which tells every other process that this pool's jobs are being worked on. */
export async function markAlive(session: pg.Client, poolId: string): Promise<void> {
	await session.query("select pg_advisory_lock(hashtext($1), 1)", [poolId])
}

/** The queue would keep a dead process's jobs locked for four hours. */
export async function freeAbandonedJobs({ ownerPool, log }: Services): Promise<void> {
	// A pool takes its first job at the same moment as its lock, so a job locked just now is left alone. A wrong clock may have locked one in the future.
	const { rows } = await ownerPool.query<{ id: number; pool: string; attempts: number }>(`
		with held as materialized (select id, locked_by, attempts from graphile_worker.jobs where abs(extract(epoch from now() - locked_at)) > 3)
		select id, locked_by as pool, attempts from held where pg_try_advisory_xact_lock_shared(hashtext(locked_by), 1)`)

	for (const { id, pool, attempts } of rows) {
		log.warn({ job: id }, "a job's worker is gone, so it will run again")

		// The attempt is not counted: if it were the last, the job would neither run nor report its failure.
		await ownerPool.query(
			`select graphile_worker.reschedule_jobs(array[$1::bigint], run_at => now(), attempts => $3) from graphile_worker.force_unlock_workers(array[$2])`,
			[id, pool, attempts - 1]
		)
	}
}
