import { createHash } from "node:crypto"
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"

/** Adds the service worker to a browser build, with the list of that build's files. */
export function writeServiceWorker(build: string, template: string): void {
	const files = readdirSync(build, { recursive: true, encoding: "utf8" })
		.filter(file => statSync(join(build, file)).isFile() && file !== "metadata.json")
		.sort()
	const version = files.reduce((hash, file) => hash.update(readFileSync(join(build, file))), createHash("sha256")).digest("hex")
	const shell = { version, paths: files.map(file => `/app/${file}`) }

	writeFileSync(join(build, "serviceWorker.js"), `const SHELL = ${JSON.stringify(shell)}\n\n${readFileSync(template, "utf8")}`)
}
