import { expect, onTestFinished, test, vi } from "vitest"
import { queueScheduledJobs } from "@/platform/jobs/schedule"
import { startServer } from "@/testing/server"
import { reasonToKeepBytes } from "./deletionGuard"

const everyMinute = { name: "every_minute", maxAttempts: 1, schedule: "* * * * *" }
const never = { name: "never", maxAttempts: 1, schedule: "0 0 31 2 *" }

async function start() {
	const { services } = await startServer()
	const rowsOf = async text => (await services.ownerPool.query(text)).rows

	return {
		services,
		rowsOf,
		lastRan: interval => rowsOf(`update installation set running_at = now() + interval '${interval}'`),
		dueJobs: async () =>
			(await rowsOf("select task_identifier from graphile_worker.jobs where run_at <= now()")).map(row => row.task_identifier)
	}
}

test.each(["-25 hours", "-40 days", "40 days"])("when the last run lies %s from now, deletion waits and jobs go on", async interval => {
	const { services, rowsOf, lastRan, dueJobs } = await start()

	await lastRan(interval)

	expect(await reasonToKeepBytes(services)).toMatch(/waits for 168 more hours/)

	await Promise.all([queueScheduledJobs(services, [everyMinute, never]), queueScheduledJobs(services, [everyMinute, never])])

	expect(await dueJobs()).toEqual(["every_minute"])
	expect(await reasonToKeepBytes(services)).toMatch(/waits for 168 more hours/)

	// Only running counts: a stop of 20 hours takes one minute off the wait.
	await rowsOf("update installation set hold_minutes = 1000")
	await lastRan("-20 hours")
	await queueScheduledJobs(services, [])

	expect(await rowsOf("select hold_minutes from installation")).toEqual([{ hold_minutes: 999 }])

	await rowsOf("update installation set hold_minutes = 1")
	await lastRan("-1 minute")
	await queueScheduledJobs(services, [])

	expect(await reasonToKeepBytes(services)).toBeNull()
})

test("a job that was queued under a clock that ran ahead runs once the clock is right", async () => {
	const { services, rowsOf, lastRan, dueJobs } = await start()

	await rowsOf("select graphile_worker.add_job('mail', run_at => now() + interval '3 hours')")
	await lastRan("3 hours")
	await queueScheduledJobs(services, [])

	expect(await dueJobs()).toEqual(["mail"])
	expect(await reasonToKeepBytes(services)).toBeNull()
})

test("a machine whose own clock is days from the database's deletes nothing", async () => {
	const { services } = await start()

	vi.setSystemTime(Date.now() + 40 * 86_400_000)
	onTestFinished(() => void vi.useRealTimers())

	expect(await reasonToKeepBytes(services)).toMatch(/clock jumped/)
})
