import { destination, pino, type Logger } from "pino"

// Libraries attach rows, headers and URLs with passwords to their errors, so only these fields are logged.
function describeError(error: unknown): object {
	if (!(error instanceof Error)) {
		return { message: String(error) }
	}

	const { name, message, code, stack, cause, fileId } = error as NodeJS.ErrnoException & { fileId?: string }

	return { name, message, code, stack, fileId, cause: cause === undefined ? undefined : describeError(cause) }
}

/** JSON lines on standard error, leaving standard output to the commands. On a full disk or a stalled pipe, lines are dropped. */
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
