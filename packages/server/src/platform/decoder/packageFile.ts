import { createRequire } from "node:module"
import { existsSync } from "node:fs"
import { join } from "node:path"

/** The path of a font, model or table that an installed package ships, whether or not it exports the file. */
export function packageFile(name: string, path: string): string {
	const folders = createRequire(import.meta.url).resolve.paths(name) ?? []
	const found = folders.map(folder => join(folder, name, path)).find(existsSync)

	if (!found) {
		throw new Error(`${name}/${path} is not installed.`)
	}

	return found
}

export function japaneseFontFile(): string {
	return packageFile("@expo-google-fonts/biz-udgothic", "400Regular/BIZUDGothic_400Regular.ttf")
}
