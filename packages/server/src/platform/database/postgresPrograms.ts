import { execFileSync } from "node:child_process"
import { existsSync, readdirSync } from "node:fs"
import { delimiter, join } from "node:path"
import { OperatorError } from "@/platform/operatorError"

export const OLDEST_POSTGRES = 15

// Debian, Red Hat and Homebrew keep each major version in a folder of its own, off PATH.
const VERSIONED_FOLDERS = [
	{ parent: "/usr/lib/postgresql", prefix: "" },
	{ parent: "/usr", prefix: "pgsql-" },
	{ parent: "/opt/homebrew/opt", prefix: "postgresql" },
	{ parent: "/usr/local/opt", prefix: "postgresql" },
	{ parent: "/home/linuxbrew/.linuxbrew/opt", prefix: "postgresql" }
]

export type PostgresProgram = { path: string; major: number }

/** Every installed copy of one of PostgreSQL's programs that is recent enough, newest first. */
export function findPostgresPrograms(name: string): PostgresProgram[] {
	const versioned = VERSIONED_FOLDERS.filter(({ parent }) => existsSync(parent)).flatMap(({ parent, prefix }) =>
		readdirSync(parent)
			.filter(entry => entry.startsWith(prefix))
			.map(entry => join(parent, entry, "bin"))
	)

	return [...versioned, ...(process.env.PATH ?? "").split(delimiter)]
		.map(folder => join(folder, name))
		.filter(path => existsSync(path))
		.map(path => ({ path, major: Number(/\) (\d+)/.exec(execFileSync(path, ["--version"], { encoding: "utf8" }))?.[1]) }))
		.filter(({ major }) => major >= OLDEST_POSTGRES)
		.sort((a, b) => b.major - a.major)
}

/** The path of the newest copy, or of the one with the given major version. */
export function postgresProgram(name: string, major?: number): string {
	const program = findPostgresPrograms(name).find(found => major === undefined || found.major === major)

	if (!program) {
		throw new OperatorError(
			`PostgreSQL ${major ?? `${OLDEST_POSTGRES} or newer`} is needed, and its "${name}" program was not found. ` +
				"Install it (apt install postgresql, or brew install postgresql), or put its bin folder on PATH."
		)
	}

	return program.path
}
