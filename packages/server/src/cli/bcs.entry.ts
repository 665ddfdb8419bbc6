#!/usr/bin/env node
import { ApiError } from "@bcs/shared/errors"
import { Command } from "commander"
import { OperatorError } from "@/platform/operatorError"
import { backupCommand } from "./backup"
import { databaseCommand } from "./database"
import { issuersCommand } from "./issuers"
import { keyCommand } from "./key"
import { orgCommand } from "./org"
import { purgeCommand } from "./purge"
import { recoverCommand } from "./recover"
import { restoreCommand } from "./restore"
import { serveCommand } from "./serve"
import { supportCommand } from "./support"
import { verifyCommand } from "./verify"

const program = new Command("bcs").description("Business Cloud Storage's server. Its settings are environment variables.")

for (const command of [
	serveCommand,
	orgCommand,
	recoverCommand,
	supportCommand,
	issuersCommand,
	backupCommand,
	restoreCommand,
	verifyCommand,
	purgeCommand,
	keyCommand,
	databaseCommand
]) {
	program.addCommand(command)
}

/** An error of configuration or environment is printed as one line. Anything else is a bug, and keeps its stack. */
function explain(error: unknown): string {
	if (error instanceof ApiError && error.cause instanceof Error) {
		const cause = error.cause.message || error.cause.name

		return error.code === "storage_full"
			? `There is no room left where this command writes: ${cause}`
			: `The store of contents cannot be used (check S3_ENDPOINT, S3_BUCKET and the credentials): ${cause}`
	}

	if (!(error instanceof Error)) {
		return String(error)
	}

	return error instanceof OperatorError || "code" in error ? error.message : String(error.stack)
}

try {
	await program.parseAsync()
} catch (error) {
	console.error(explain(error))
	process.exitCode = 1
}

// A child's channel to its parent, or a pool left by a failed start, would keep the process alive.
process.stdout.write("", () => process.exit())
