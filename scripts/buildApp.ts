import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs"
import { join, relative } from "node:path"
import { precompress } from "./precompress"
import { writeServiceWorker } from "./writeServiceWorker"

const root = join(import.meta.dirname, "..")
const mobile = join(root, "packages/mobile")
const output = join(root, "dist/app")
const draft = join(mobile, ".cache/web")
const stamp = join(root, "dist/.app-sources")

const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|testing|uniwind-types\.d\.ts|.*\.(test|tour)\.tsx?|.*\.tsbuildinfo)$/

function sourcesIn(folder: string): string[] {
	return readdirSync(folder, { withFileTypes: true })
		.filter(entry => !NOT_A_SOURCE.test(entry.name))
		.flatMap(entry => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : [join(folder, entry.name)]))
}

function fingerprint(): string {
	const paths = [...sourcesIn(mobile), ...sourcesIn(join(root, "packages/shared")), join(root, "package-lock.json")].sort()

	return paths.reduce((hash, path) => hash.update(relative(root, path)).update(readFileSync(path)), createHash("sha256")).digest("hex")
}

const sources = fingerprint()

if (!existsSync(output) || !existsSync(stamp) || readFileSync(stamp, "utf8") !== sources) {
	console.error("Building the browser app. The first time takes a minute or two…")

	// The browser app talks to the server that serves it, so no setting meant for a phone build may reach it.
	const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith("EXPO_PUBLIC_")))

	execFileSync("npx", ["--no", "expo", "export", "--platform", "web", "--output-dir", draft], {
		cwd: mobile,
		env: { ...env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", NODE_ENV: "production" },
		stdio: ["ignore", 2, 2]
	})

	writeServiceWorker(draft, join(mobile, "scripts/serviceWorker.js"))
	precompress(draft)
	rmSync(output, { recursive: true, force: true })
	mkdirSync(join(root, "dist"), { recursive: true })
	renameSync(draft, output)
	writeFileSync(stamp, sources)
}
