import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { chmodSync, mkdtempSync, rmSync } from "node:fs"
import { type AddressInfo, createServer } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"

async function freePort() {
	const probe = createServer().listen(0, "127.0.0.1")

	await once(probe, "listening")

	const { port } = probe.address() as AddressInfo

	await once(probe.close(), "close")

	return port
}

/** The real server, with a database of its own, for the whole run. */
export default async function startServer({ rootDir }: { rootDir: string }) {
	const checkout = join(rootDir, "../..")
	const scratch = mkdtempSync(join(tmpdir(), "bcs-app-test-"))
	const port = await freePort()
	const settings = { DATA_DIR: join(scratch, "server"), PORT: String(port), PROCESSES: "1", TRUSTED_PROXIES: "127.0.0.1", LOG_LEVEL: "error" }
	const env = { PATH: process.env.PATH, HOME: process.env.HOME, ...settings } as unknown as NodeJS.ProcessEnv
	const command = join(checkout, "dist/bcs.js")

	chmodSync(scratch, 0o711)
	execFileSync("npx", ["--no", "tsx", "scripts/setUp.ts", "postgres"], { cwd: checkout, stdio: "inherit" })
	execFileSync("npm", ["run", "-s", "build:server"], { cwd: checkout, stdio: "inherit" })

	const server = spawn(process.execPath, [command, "serve", "--only", "api"], { env, stdio: ["ignore", "pipe", "inherit"] })
	const exited = once(server, "exit")

	await Promise.race([once(server.stdout, "data"), exited.then(() => Promise.reject(new Error("The server did not start")))])

	process.env.TEST_SERVER = JSON.stringify({ url: `http://127.0.0.1:${port}`, command, env, scratch })

	Object.assign(globalThis, {
		async stopServer() {
			server.kill()
			await exited
			rmSync(scratch, { recursive: true, force: true })
		}
	})
}
