import { parseCronItem } from "graphile-worker"
import { sql } from "kysely"
import { queryBuilderOn } from "@/platform/database/connect"
import { countMinute } from "@/platform/installation/clockJumps"
import type { Services } from "@/platform/services"
import { enqueue, type Job } from "./job"

function isDue({ name, schedule }: Job, at: Date): boolean {
	const time = {
		min: at.getUTCMinutes(),
		hour: at.getUTCHours(),
		date: at.getUTCDate(),
		month: at.getUTCMonth() + 1,
		dow: at.getUTCDay()
	}

	return schedule !== undefined && parseCronItem({ task: name, match: schedule }).match(time)
}

/** Queues this minute's scheduled jobs, once. The queue's own cron would stop for as long as a job's last run lies in the future. */
export function queueScheduledJobs({ ownerPool, log }: Services, jobs: Job[]): Promise<void> {
	return queryBuilderOn(ownerPool)
		.transaction()
		.execute(async db => {
			const counted = await countMinute(db, log)

			if (counted?.wentBack) {
				await sql`select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), run_at => now())`.execute(
					db
				)
			}

			for (const job of counted ? jobs.filter(each => isDue(each, counted.minute)) : []) {
				await enqueue(db, job, {} as never, { key: job.name })
			}
		})
}
