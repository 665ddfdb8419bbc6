import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { Readable } from "node:stream"
import { text } from "node:stream/consumers"
import { rootCertificates } from "node:tls"
import { findPostgresPrograms, postgresProgram } from "@/platform/database/postgresPrograms"
import { postgresMajorOf, withSession } from "@/platform/database/sessionLock"
import { OperatorError } from "@/platform/operatorError"

/** The authorities that the server's own connections trust. PostgreSQL's programs have none unless they are given a file. */
async function trustedAuthorities(): Promise<string> {
	const { NODE_EXTRA_CA_CERTS } = process.env

	return [...rootCertificates, NODE_EXTRA_CA_CERTS ? await readFile(NODE_EXTRA_CA_CERTS, "utf8") : ""].join("\n")
}

/** Runs pg_dump or psql against a database, and yields what it prints. */
export async function* runClient(name: "pg_dump" | "psql", databaseUrl: string, flags: string[], input?: Readable): AsyncGenerator<Buffer> {
	// A newer pg_dump writes settings that the server which it dumped would not take back.
	const major = await withSession(databaseUrl, postgresMajorOf)
	const program = findPostgresPrograms(name).findLast(found => found.major >= major)?.path ?? postgresProgram(name, major)
	const url = new URL(databaseUrl)

	// Every user of the machine can read a command line.
	const password = url.searchParams.get("password") ?? decodeURIComponent(url.password)

	url.password = ""
	url.search = url.search.replace(/(?<=[?&])password=[^&]*&?/, "")

	const folder = await mkdtemp(join(tmpdir(), "bcs-client-"))
	const authorities = url.searchParams.has("sslmode") ? { PGSSLROOTCERT: join(folder, "root.crt") } : undefined

	if (authorities) {
		await writeFile(authorities.PGSSLROOTCERT, await trustedAuthorities())
	}

	const child = spawn(program, [`--dbname=${url.href}`, "--no-password", ...flags], {
		env: { ...authorities, ...process.env, ...(password && { PGPASSWORD: password }) }
	})

	try {
		const ending = Promise.all([text(child.stderr), once(child, "close")])

		// psql commits when its input ends, so one that breaks off must never end.
		input?.once("error", () => child.kill("SIGKILL")).pipe(child.stdin.on("error", () => undefined))

		yield* child.stdout

		const [complaint, [status]] = await ending

		if (status !== 0) {
			throw input?.errored ?? new OperatorError(`${name} failed: ${complaint.trim()}`)
		}
	} finally {
		child.kill()

		await rm(folder, { recursive: true })
	}
}
