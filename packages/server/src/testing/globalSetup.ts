import { chmod, mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { pino } from "pino"
import type { TestProject } from "vitest/node"
import { openPool } from "@/platform/database/connect"
import { migrate } from "@/platform/database/migrate"
import { startPrivateCluster } from "@/platform/database/privateCluster"

declare module "vitest" {
	// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges with vitest's
	interface ProvidedContext {
		templateUrl: string
		scratchDir: string
	}
}

/** One cluster for the run, with a migrated database that each test server clones. */
export default async function setup(project: TestProject) {
	await import("../../../../scripts/buildServer")

	const scratchDir = await mkdtemp(join(tmpdir(), "bcs-test-"))

	await chmod(scratchDir, 0o711)

	const cluster = await startPrivateCluster(join(scratchDir, "cluster"))
	const log = pino({ level: "silent" })
	const pool = openPool(cluster.url, 2, log)

	await migrate(pool, log)
	await pool.end()

	project.provide("templateUrl", cluster.url)
	project.provide("scratchDir", scratchDir)

	return async () => {
		await cluster.stop()
		await rm(scratchDir, { recursive: true, force: true })
	}
}
