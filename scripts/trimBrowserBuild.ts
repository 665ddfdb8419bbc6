import { createHash } from "node:crypto"
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { createRequire } from "node:module"
import { basename, extname, join } from "node:path"
import { brotliCompressSync } from "node:zlib"
import subsetFont from "subset-font"

const GLYPHS = "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json"

function filesIn(build: string, ...extensions: string[]): string[] {
	return readdirSync(build, { recursive: true, encoding: "utf8" })
		.filter(path => extensions.includes(extname(path)))
		.map(path => join(build, path))
}

/** Keeps the icons whose names stand in quotes in the sources, so a name must never be put together from pieces. */
export async function trimIconFont(build: string, sources: string[]): Promise<void> {
	const glyphs = new Map(Object.entries<number>(createRequire(import.meta.url)(GLYPHS)))
	const quoted = sources.flatMap(path => readFileSync(path, "utf8").match(/(?<=")[a-z-]+(?=")/g) ?? [])
	const used = String.fromCodePoint(...new Set(quoted.flatMap(name => glyphs.get(name) ?? [])))
	const scripts = filesIn(build, ".js")
	// Browsers keep both for good under their names, so the font's name must change when a script's does, and only then.
	const name = `Ionicons.${scripts.reduce((hash, path) => hash.update(basename(path)), createHash("md5")).digest("hex")}.ttf`

	for (const whole of filesIn(build, ".ttf").filter(path => basename(path).startsWith("Ionicons."))) {
		const subset = await subsetFont(readFileSync(whole), used)

		rmSync(whole)
		writeFileSync(join(whole, "..", name), subset)

		for (const script of scripts) {
			writeFileSync(script, readFileSync(script, "utf8").replaceAll(basename(whole), name))
		}
	}
}

/** The server sends these twins as they are, in place of compressing at each request. */
export function addBrotliTwins(build: string): void {
	for (const path of filesIn(build, ".js", ".css", ".ttf")) {
		writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)))
	}
}
