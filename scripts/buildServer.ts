import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs"
import { basename, join } from "node:path"
import { build } from "esbuild"
import { brandList } from "./brandList"

const root = join(import.meta.dirname, "..")
const source = join(root, "packages/server/src")
const manifest = JSON.parse(readFileSync(join(root, "package.json"), "utf8")) as { dependencies: Record<string, string> }

// Each name.entry.ts starts a process or a thread of its own, and becomes dist/name.js.
const entries = readdirSync(source, { recursive: true, encoding: "utf8" }).filter(path => path.endsWith(".entry.ts"))

const { outputFiles } = await build({
	entryPoints: entries.map(path => ({ in: join(source, path), out: basename(path, ".entry.ts") })),
	outdir: join(root, "dist"),
	tsconfig: join(root, "packages/server/tsconfig.json"),
	external: Object.keys(manifest.dependencies),
	bundle: true,
	format: "esm",
	platform: "node",
	target: "node20",
	write: false,
	logLevel: "warning"
})

mkdirSync(join(root, "dist"), { recursive: true })

const files = [...outputFiles, { path: join(root, "dist/brands.json"), text: brandList() }]

// A running server starts its helpers from these files, so each is replaced in one step.
for (const { path, text } of files.filter(file => !existsSync(file.path) || readFileSync(file.path, "utf8") !== file.text)) {
	writeFileSync(`${path}.${process.pid}`, text, { mode: 0o755 })
	renameSync(`${path}.${process.pid}`, path)
}
