import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buildSync } from "esbuild"
import { afterAll, expect, onTestFinished, test, vi } from "vitest"
import { createProcessPool } from "./processPool"

const folder = mkdtempSync(join(tmpdir(), "bcs-pool-"))
const script = join(folder, "child.mjs")

buildSync({
	stdin: {
		resolveDir: import.meta.dirname,
		contents: `
			import { getPriority } from "node:os"
			import { answerCalls } from "./answerCalls"

			answerCalls({
				describe: async () => ({ pid: process.pid, priority: getPriority(), env: process.env }),
				spin: async () => { for (;;); },
				crash: async () => process.kill(process.pid, "SIGBUS"),
				swell: async () => { for (const kept = []; kept.length < 48; ) kept.push(Buffer.alloc(2 ** 26, 1)); for (;;); },
				refuse: async () => { throw new TypeError("bad marker") }
			})`
	},
	tsconfig: join(import.meta.dirname, "../../../tsconfig.json"),
	bundle: true,
	format: "esm",
	platform: "node",
	outfile: script
})

afterAll(() => rmSync(folder, { recursive: true }))

function openPool({ timeoutMs = 600_000, path = script } = {}) {
	const pool = createProcessPool({ script: path, processes: 1, niceness: 10, timeoutMs })

	onTestFinished(pool.close)

	return { ...pool, call: (name: string) => pool.operation(name)() }
}

test.each([
	["spin", 1500],
	["crash", undefined],
	["swell", undefined]
])("a process that does %s is replaced, and the call behind it is answered", async (misdeed, timeoutMs) => {
	const { call } = openPool({ timeoutMs })
	const [before, failure, after] = await Promise.all([call("describe"), call(misdeed).catch(error => error), call("describe")])

	expect(failure).toMatchObject({ name: "UnreadableError", reason: "gave_up" })
	expect(after.pid).not.toBe(before.pid)
	expect(() => process.kill(before.pid, 0)).toThrow()
})

test("a file that a library refuses costs no process", async () => {
	const { call } = openPool()
	const { pid } = await call("describe")

	await expect(call("refuse")).rejects.toMatchObject({ name: "UnreadableError", reason: "damaged" })
	expect(await call("describe")).toMatchObject({ pid })
})

test("the process runs at low priority, without the server's secrets", async () => {
	vi.stubEnv("MASTER_KEY", "secret")

	const { priority, env } = await openPool().call("describe")

	vi.unstubAllEnvs()

	expect(priority).toBeGreaterThanOrEqual(10)
	expect(env).not.toHaveProperty("MASTER_KEY")
})

test("a shutdown or a broken installation is not blamed on the file", async () => {
	const { call, close } = openPool()

	await call("describe")

	const [interrupted] = await Promise.all([call("spin").catch(error => error), close()])

	expect(interrupted).toMatchObject({ name: "Error" })
	await expect(openPool({ path: join(folder, "missing.js") }).call("describe")).rejects.toMatchObject({ name: "Error" })
})
