import { spawn } from "node:child_process"
import { once } from "node:events"
import { availableParallelism } from "node:os"
import { parseArgs, stripVTControlCharacters } from "node:util"
import { limitAsync } from "es-toolkit"

const { values } = parseArgs({ options: { with: { type: "string", multiple: true, default: [] } } })

// The longest come first, so that the short ones fill the gaps at the end.
const SCRIPTS = ["test:e2e", "test:server", ...values.with, "bundles", "test:app", "lint", "types", "format:check"]

// Each keeps about two cores busy.
const AT_ONCE = Math.max(1, Math.floor(availableParallelism() / 2))

/** Prints a script's output in one piece when it ends. */
async function run(script: string): Promise<{ script: string; passed: boolean; seconds: number; printed: string }> {
	const started = Date.now()
	const child = spawn("npm", ["run", "--silent", script], { stdio: ["ignore", "pipe", "pipe"] })
	const output: Buffer[] = []

	console.log(`Started ${script}`)

	for (const stream of [child.stdout, child.stderr]) {
		stream.on("data", (bytes: Buffer) => output.push(bytes))
	}

	const [status] = await once(child, "close")
	const printed = Buffer.concat(output).toString()

	console.log(`\n── npm run ${script} ──\n${printed}`)

	return { script, passed: status === 0, seconds: Math.round((Date.now() - started) / 1000), printed }
}

const results = await Promise.all(SCRIPTS.map(limitAsync(run, AT_ONCE)))

// What failed is named again, as CI may keep only the end of a log.
for (const { script, printed } of results.filter(({ passed }) => !passed)) {
	const lines = stripVTControlCharacters(printed).trimEnd().split("\n")
	const failures = lines.filter(line => /^\s*(✘|FAIL |●|\w*Error:)/.test(line))

	console.log(`\n── ${script} failed ──\n${(failures.length > 0 ? failures : lines).slice(-12).join("\n")}\n`)
}

for (const { script, passed, seconds } of results) {
	console.log(`${passed ? "ok    " : "FAILED"}  ${script.padEnd(14)}${String(seconds).padStart(4)} s`)
}

process.exitCode = results.every(({ passed }) => passed) ? 0 : 1
