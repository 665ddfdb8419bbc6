import { readdirSync, readFileSync } from "node:fs"
import { basename, join } from "node:path"
import { build } from "esbuild"

const root = join(import.meta.dirname, "..")
const source = join(root, "packages/server/src")
const manifest = JSON.parse(readFileSync(join(root, "package.json"), "utf8")) as { dependencies: Record<string, string> }

// Each name.entry.ts starts a process or a thread of its own, and becomes dist/name.js.
const entries = readdirSync(source, { recursive: true, encoding: "utf8" }).filter(path => path.endsWith(".entry.ts"))

await build({
	entryPoints: entries.map(path => ({ in: join(source, path), out: basename(path, ".entry.ts") })),
	outdir: join(root, "dist"),
	tsconfig: join(root, "packages/server/tsconfig.json"),
	external: Object.keys(manifest.dependencies),
	bundle: true,
	format: "esm",
	platform: "node",
	target: "node20",
	sourcemap: true,
	logLevel: "warning"
})
