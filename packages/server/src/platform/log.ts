import { destination, pino, type Logger } from "pino"

// Libraries hang rows, headers and addresses with passwords on their errors. Only these fields are logged.
function describeError(error: unknown): object {
	if (!(error instanceof Error)) {
		return { message: String(error) }
	}

	const { name, message, code, stack, cause } = error as NodeJS.ErrnoException

	return { name, message, code, stack, cause: cause === undefined ? undefined : describeError(cause) }
}

/** JSON lines on standard error, which leaves standard output to the commands. A full disk or a stalled reader costs lines, not service. */
export function createLog(level: string): Logger {
	const output = destination({ dest: 2, sync: false, minLength: 2048, periodicFlush: 200, maxLength: 8 * 1024 * 1024 }).on(
		"error",
		() => {}
	)

	return pino(
		{
			level,
			timestamp: pino.stdTimeFunctions.isoTime,
			formatters: { level: label => ({ level: label }) },
			serializers: { err: describeError }
		},
		output
	)
}
