import { Logger as QueueLogger } from "graphile-worker"
import type { Logger } from "pino"

export function queueLogger(log: Logger): QueueLogger {
	return new QueueLogger(() => (level, message) => {
		log[level === "error" ? "error" : level === "warning" ? "warn" : "debug"](message)
	})
}
