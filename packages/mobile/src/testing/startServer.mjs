import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { tsImport } from "tsx/esm/api"

/** The real server, started as for the browser tests, and a folder for the phones' disks. */
export default async function startServer({ rootDir }) {
	const options = { cwd: join(rootDir, "../.."), stdio: "inherit" }

	execFileSync("npx", ["--no", "tsx", "scripts/setUp.ts", "postgres"], options)
	execFileSync("npm", ["run", "-s", "build:server"], options)

	const stop = await (await tsImport("../../../../e2e/support/globalSetup.ts", import.meta.url)).default()
	const phones = mkdtempSync(join(tmpdir(), "bcs-phones-"))

	process.env.PHONES_DIR = phones

	Object.assign(globalThis, { stopServer: () => stop().finally(() => rmSync(phones, { recursive: true, force: true })) })
}
