import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, chmodSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import pg from "pg"
import { expect, onTestFinished, test, vi } from "vitest"
import { startPrivateCluster } from "@/platform/database/privateCluster"

async function query(url, text) {
	const client = new pg.Client(url)

	await client.connect()

	return (await client.query(text).finally(() => client.end())).rows
}

test("a private cluster is shared, returns after a crash, and stops with its last user", async () => {
	const parent = mkdtempSync(join(tmpdir(), "bcs-cluster-"))
	const dataDir = join(parent, "保存先, too long for a socket ".repeat(3).trim())
	const pidFile = join(dataDir, "postgres/postmaster.pid")

	chmodSync(parent, 0o711)
	onTestFinished(() => rmSync(parent, { recursive: true }))

	const [server, command] = await Promise.all([startPrivateCluster(dataDir), startPrivateCluster(dataDir)])
	const socketFolder = new URL(server.url).searchParams.get("host")

	expect(statSync(socketFolder).mode & 0o077).toBe(0)

	await query(command.url, "create extension pg_trgm; create table kept as select show_trgm('請求書') as trigrams")
	await command.stop()

	process.kill(parseInt(readFileSync(pidFile, "utf8")), "SIGKILL")

	const [kept] = await vi.waitFor(() => query(server.url, "select * from kept"), { timeout: 40_000 })

	expect(kept.trigrams).toHaveLength(4)

	await server.stop()

	expect(existsSync(pidFile)).toBe(false)

	rmSync(socketFolder, { recursive: true })
})
