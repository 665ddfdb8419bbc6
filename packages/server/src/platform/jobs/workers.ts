import { groupBy } from "es-toolkit"
import { parseCronItems, run, type Task } from "graphile-worker"
import type { Services } from "@/platform/services"
import type { Job } from "./job"
import { queueLogger } from "./queueLogger"

const CONCURRENCY: Record<string, number> = { general: 2, recognition: 1 }

export async function startWorkers(services: Services, jobs: Job[]): Promise<{ stop: () => Promise<void> }> {
	const taskOf =
		(job: Job): Task =>
		(payload, helpers) =>
			job.run(services, payload as never, { isLast: helpers.job.attempts >= helpers.job.max_attempts })

	const runners = await Promise.all(
		Object.entries(groupBy(jobs, job => job.lane)).map(([lane, laneJobs]) =>
			run({
				pgPool: services.ownerPool,
				logger: queueLogger(services.log),
				concurrency: CONCURRENCY[lane],
				noHandleSignals: true,
				taskList: Object.fromEntries(laneJobs.map(job => [job.name, taskOf(job)])),
				parsedCronItems: parseCronItems(
					laneJobs.flatMap(job =>
						job.schedule
							? [{ task: job.name, match: job.schedule, options: { maxAttempts: job.maxAttempts, jobKey: job.name } }]
							: []
					)
				)
			})
		)
	)

	return {
		async stop() {
			await Promise.all(runners.map(runner => runner.stop()))
		}
	}
}
