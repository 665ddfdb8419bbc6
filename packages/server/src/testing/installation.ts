import { chmodSync, existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { onTestFailed, onTestFinished } from "vitest"
import { startPrivateCluster } from "@/platform/database/privateCluster"
import { withSession } from "@/platform/database/sessionLock"
import { commandWith, type Settings } from "./command"
import { freePorts } from "./seaweed"

/** A folder that goes when the test ends. */
export function scratchFolder() {
	const folder = mkdtempSync(join(tmpdir(), "bcs-test-"))

	chmodSync(folder, 0o711)
	onTestFinished(() => rmSync(folder, { recursive: true, force: true }))

	return folder
}

export async function rowsOf(databaseUrl: string, query: string) {
	return (await withSession(databaseUrl, client => client.query(query))).rows
}

/** A data folder and a port for the built command. Whatever runs on them is stopped when the test ends. */
export async function newInstallation(settings: Settings = {}, program?: string) {
	const dataDir = settings.DATA_DIR ?? scratchFolder()
	const [port] = await freePorts(1)
	const bcs = commandWith({ DATA_DIR: dataDir, PORT: String(port), PROCESSES: "1", ...settings }, program)

	async function query(text: string) {
		if (settings.DATABASE_URL) {
			return rowsOf(settings.DATABASE_URL, text)
		}

		const cluster = await startPrivateCluster(dataDir)

		return rowsOf(cluster.url, text).finally(cluster.stop)
	}

	const pidFile = join(dataDir, "postgres/postmaster.pid")

	// A killed server leaves its cluster up. Its last user stops it.
	onTestFinished(async () => void (existsSync(pidFile) && (await query("select"))))

	return {
		...bcs,
		dataDir,
		query,
		masterKey: () => readFileSync(join(dataDir, "master.key"), "utf8").trim(),
		postgresPid: () => parseInt(readFileSync(pidFile, "utf8")),
		async serve(...args: string[]) {
			const server = await bcs.serve(...args)

			onTestFinished(async () => void (await server.stop()))
			onTestFailed(() => console.error(server.output().slice(-3000)))

			return server
		}
	}
}

export type TestInstallation = Awaited<ReturnType<typeof newInstallation>>
