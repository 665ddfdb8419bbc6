import { EventEmitter } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { groupBy } from "es-toolkit"
import { run, type Runner, type Task, type WorkerEvents } from "graphile-worker"
import { openSession } from "@/platform/database/sessionLock"
import { RECOGNITION_PROCESSES } from "@/platform/decoder/decoder"
import type { Services } from "@/platform/services"
import { freeAbandonedJobs, markAlive } from "./abandonedJobs"
import type { Job } from "./job"
import { queueLogger } from "./queueLogger"
import { queueScheduledJobs } from "./schedule"

const CONCURRENCY: Record<string, number> = { general: 3, recognition: RECOGNITION_PROCESSES }
const UPKEEP_MS = 3000
const RETRY_MS = 1000
const SHUTDOWN_GRACE_MS = 25_000

function runPool(services: Services, pool: string, jobs: Job[], events: WorkerEvents): Promise<Runner> {
	const taskOf =
		(job: Job): Task =>
		(payload, helpers) =>
			job.run(services, payload as never, { isLast: helpers.job.attempts >= helpers.job.max_attempts })

	return run({
		events,
		pgPool: services.ownerPool,
		logger: queueLogger(services.log),
		concurrency: CONCURRENCY[pool],
		noHandleSignals: true,
		// Unbatched, the queue leaves a failure to record a job's outcome unhandled, which ends the process.
		preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
		taskList: Object.fromEntries(jobs.map(job => [job.name, taskOf(job)])),
		parsedCronItems: []
	})
}

/** Runs until stopped or until the database connection is lost, which some of graphile-worker's workers do not survive. */
async function runWorkers(services: Services, jobs: Job[], stopping: AbortSignal): Promise<void> {
	const session = await openSession(services.config.databaseUrl)
	const running = new AbortController()
	const end = (): void => running.abort()
	const events = new EventEmitter() as WorkerEvents
	const runners: Runner[] = []

	session.once("end", end)
	stopping.addEventListener("abort", end, { signal: running.signal })
	events.on("worker:fatalError", end).on("pool:fatalError", end)
	events.on("pool:create", ({ workerPool }) => markAlive(session, workerPool.id).catch(end))

	try {
		for (const [pool, poolJobs] of Object.entries(groupBy(jobs, job => job.workerPool))) {
			const runner = await runPool(services, pool, poolJobs, events)

			runners.push(runner)
			runner.promise.then(end, end)
		}

		while (!running.signal.aborted && !stopping.aborted) {
			await freeAbandonedJobs(services)
			await queueScheduledJobs(services, jobs)
			await sleep(UPKEEP_MS, undefined, { signal: running.signal }).catch(() => {})
		}
	} finally {
		end()

		await Promise.allSettled(runners.map(runner => runner.stop()))
		await session.end()
	}
}

export async function startWorkers(services: Services, jobs: Job[]): Promise<{ stop: () => Promise<void> }> {
	const stopping = new AbortController()

	async function work(): Promise<void> {
		while (!stopping.signal.aborted) {
			await runWorkers(services, jobs, stopping.signal).catch((err: unknown) =>
				services.log.warn({ err }, "the workers will start again")
			)
			await sleep(RETRY_MS, undefined, { signal: stopping.signal }).catch(() => {})
		}
	}

	const working = work()

	return {
		async stop() {
			stopping.abort()

			// A job that outlasts this is taken up again, as after a crash.
			await Promise.race([working, sleep(SHUTDOWN_GRACE_MS, undefined, { ref: false })])
		}
	}
}
