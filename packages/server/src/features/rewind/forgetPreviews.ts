import { subDays } from "date-fns"
import { sql } from "kysely"
import type { Job } from "@/platform/jobs/job"

export const forgetRewindPreviewsJob: Job = {
	name: "forget_rewind_previews",
	workerPool: "general",
	maxAttempts: 3,
	schedule: "41 18 * * *",
	async run({ db, now }) {
		await sql`
			with forgotten as (delete from rewinds where applied_at is null and previewed_at < ${subDays(now(), 1)} returning id)
			delete from rewind_items where rewind_id in (select id from forgotten)`.execute(db)
	}
}
