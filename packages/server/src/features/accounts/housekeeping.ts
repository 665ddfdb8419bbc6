import { subDays, subHours } from "date-fns"
import { SESSION_IDLE_HOURS } from "@/core/gate/passGate"
import type { Job } from "@/platform/jobs/job"

// A scan can wait in a phone's outbox for a long time between two sends.
const IDEMPOTENCY_DAYS = 400

export const housekeepingJob: Job<unknown> = {
	name: "forget_expired",
	workerPool: "general",
	maxAttempts: 1,
	schedule: "41 * * * *",
	async run({ db, now }) {
		await db.deleteFrom("sessions").where("lastUsedAt", "<", subHours(now(), SESSION_IDLE_HOURS).toISOString()).execute()
		await db.deleteFrom("links").where("expiresAt", "<", now().toISOString()).execute()
		await db.deleteFrom("throttles").where("expire", "<", Date.now()).execute()
		await db.deleteFrom("idempotencyKeys").where("createdAt", "<", subDays(now(), IDEMPOTENCY_DAYS).toISOString()).execute()
	}
}
