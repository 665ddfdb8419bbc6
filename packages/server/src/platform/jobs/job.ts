import { sql } from "kysely"
import type { Db } from "@/platform/database/db"
import type { Services } from "@/platform/services"

export type Job<Payload = never> = {
	name: string
	/** Recognition has workers of its own, so that a backlog of scans delays no mail or purge. */
	workerPool: "general" | "recognition"
	maxAttempts: number
	/** A crontab time such as "17 * * * *", for a job that runs by itself. */
	schedule?: string
	/** A job can run again after a crash, so it must be safe to repeat. */
	run: (services: Services, payload: Payload, attempt: { isLast: boolean }) => Promise<void>
}

/** Enough of a job to queue it, for code that cannot import what the job runs. */
export type JobType<Payload> = Pick<Job<Payload>, "name" | "maxAttempts"> & Partial<Job<Payload>>

/** A lower priority runs first. A key replaces the waiting job that has the same one. */
type JobOptions = { priority?: number; key?: string; runAt?: Date }

/** Pass the change's transaction, so that the job exists exactly when the change does. */
export async function enqueue<Payload>(db: Db, job: JobType<Payload>, payload: Payload, options: JobOptions = {}): Promise<void> {
	await sql`select enqueue_job(
		${job.name}, ${JSON.stringify(payload)}, ${options.priority ?? 0}, ${job.maxAttempts}, ${options.key ?? null}, ${options.runAt ?? null}
	)`.execute(db)
}
