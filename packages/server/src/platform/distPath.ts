import { join } from "node:path"

/** The path of something built: the browser app, or the bundle of a `*.entry.ts`. Tests run the sources, and name the folder. */
export function distPath(name: string): string {
	return join(process.env.BCS_DIST ?? import.meta.dirname, name)
}
