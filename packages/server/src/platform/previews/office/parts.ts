import { posix } from "node:path"
import { unzipSync } from "fflate"
import { MAX_OFFICE_PART_BYTES } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { elementsNamed } from "./xml"

/** `type` is the last word of the relationship's type, such as "styles". */
export type Relation = { id?: string; type: string; path: string }

/** An Office file is a ZIP of XML parts, whose names ignore case. */
function findPart(file: Buffer, path: string): Uint8Array | undefined {
	const parts = unzipSync(file, {
		filter({ name, originalSize }) {
			const isWanted = name.toLowerCase() === path.toLowerCase()

			if (isWanted && originalSize > MAX_OFFICE_PART_BYTES) {
				throw new UnreadableError("too_large", `${name} unpacks to ${originalSize} bytes.`)
			}

			return isWanted
		}
	})

	return Object.values(parts)[0]
}

export function readPart(file: Buffer, path: string | undefined): Uint8Array {
	const part = path && findPart(file, path)

	if (!part) {
		throw new UnreadableError("damaged", `The part ${path} is missing.`)
	}

	return part
}

/** The parts that the part at `path` refers to. */
export function relationsOf(file: Buffer, path: string): Relation[] {
	const { dir, base } = posix.parse(path)
	const list = findPart(file, posix.join(dir, "_rels", `${base}.rels`)) ?? new Uint8Array()

	return Array.from(elementsNamed(list, "Relationship"), ({ attributes: { Id, Type = "", Target = "" } }) => ({
		id: Id,
		type: posix.basename(Type),
		path: posix.resolve("/", dir, Target).slice(1)
	}))
}

/** Not every program gives the main part its usual name. */
export function mainPartPath(file: Buffer, usualPath: string): string {
	return relationsOf(file, "").find(({ type }) => type === "officeDocument")?.path ?? usualPath
}
