import { spawn } from "node:child_process"
import { createHash } from "node:crypto"
import { once } from "node:events"
import { createReadStream, existsSync } from "node:fs"
import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import { z } from "zod"
import { findPostgresPrograms, postgresProgram } from "@/platform/database/postgresPrograms"
import { postgresMajorOf, withSession } from "@/platform/database/sessionLock"
import { OperatorError } from "@/platform/operatorError"

export const MANIFEST = "manifest.json"
export const DUMP = "database.sql"
export const OBJECTS = "objects"

const manifestSchema = z.object({
	format: z.literal(1),
	takenAt: z.iso.datetime(),
	keyCheck: z.string(),
	/** The sha256 of each migration that the database had been through, by name. */
	migrations: z.record(z.string(), z.string()),
	databaseSha256: z.string()
})

export type Manifest = z.infer<typeof manifestSchema>

export async function sha256OfFile(path: string): Promise<string> {
	const hash = createHash("sha256")

	await pipeline(createReadStream(path), hash)

	return hash.digest("hex")
}

export async function readManifest(folder: string): Promise<Manifest> {
	if (!existsSync(join(folder, MANIFEST))) {
		throw new OperatorError(`${folder} is not a finished backup: it has no ${MANIFEST}.`)
	}

	try {
		return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), "utf8")))
	} catch {
		throw new OperatorError(`${join(folder, MANIFEST)} is damaged, or was written by a newer release.`)
	}
}

/** Runs pg_dump or psql against a database, and yields what it prints. */
export async function* runClient(name: "pg_dump" | "psql", databaseUrl: string, flags: string[]): AsyncGenerator<Buffer> {
	// A newer pg_dump writes settings that the server which it dumped would not take back.
	const major = await withSession(databaseUrl, postgresMajorOf)
	const program = findPostgresPrograms(name).findLast(found => found.major >= major)?.path ?? postgresProgram(name, major)
	const url = new URL(databaseUrl)

	// Every user of the machine can read a command line.
	const password = url.searchParams.get("password") ?? decodeURIComponent(url.password)

	url.password = ""
	url.search = url.search.replace(/(?<=[?&])password=[^&]*&?/, "")

	const child = spawn(program, [`--dbname=${url.href}`, "--no-password", ...flags], {
		env: { ...process.env, ...(password && { PGPASSWORD: password }) },
		stdio: ["ignore", "pipe", "pipe"]
	})

	const ending = Promise.all([text(child.stderr), once(child, "close")])

	yield* child.stdout

	const [complaint, [status]] = await ending

	if (status !== 0) {
		throw new OperatorError(`${name} failed: ${complaint.trim()}`)
	}
}
