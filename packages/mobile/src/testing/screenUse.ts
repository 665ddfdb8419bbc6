import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

const FEATURES = join(__dirname, "../features")

function filesLike(pattern: RegExp) {
	return readdirSync(FEATURES, { recursive: true, encoding: "utf8" })
		.filter(path => pattern.test(path))
		.sort()
		.map(path => join(FEATURES, path))
}

/** The names of the components in which a test has pressed or typed. */
export const usedComponents = new Set<string>()

export const tourFiles = () => filesLike(/\.tour\.ts$/)

/** Also those outside the navigator, such as sign-in. */
export function exportedScreens() {
	return filesLike(/\/screens\/.*\.tsx$/).flatMap(path => readFileSync(path, "utf8").match(/(?<=export function )\w+Screen\b/g) ?? [])
}
