import { splitExtension } from "./names"

/** In UTF-16 code units, which is how Windows counts. */
const LONGEST_NAME = 255

/** Windows takes these for devices, with any extension. */
const DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[0-9¹²³])(?= *(?:\.|$))/i

/** Replaces what Windows refuses in a name, takes for a path, or drops from its end. */
export function windowsName(name: string): string {
	return name
		.replace(/[\\/:*?"<>|]/g, "_")
		.replace(/[. ]$/, "_")
		.replace(DEVICE, "$1_")
}

function withNumber(name: string, number: number, kind: "file" | "folder"): string {
	const { stem, extension } = kind === "file" ? splitExtension(name) : { stem: name, extension: "" }
	const ending = (number > 1 ? ` (${number})` : "") + extension

	// One unit is left for a device name's "_", and half a surrogate pair is not kept.
	const room = name.length + ending.length - extension.length < LONGEST_NAME ? stem.length : LONGEST_NAME - 1 - ending.length

	return windowsName(stem.slice(0, room).replace(/[\ud800-\udbff]$/, "") + ending)
}

/** Names the items of one folder so that Windows takes each and no two are the same there, where letter case does not count. */
export function windowsNamer(): (name: string, kind: "file" | "folder") => string {
	/** For each name given out, the last number tried by those that clashed with it. */
	const taken = new Map<string, number>()
	const keyOf = (name: string): string => name.toLowerCase().toUpperCase()

	return (name, kind) => {
		let free = name.length <= LONGEST_NAME && windowsName(name) === name ? name : withNumber(name, 1, kind)
		const wanted = keyOf(free)
		let number = taken.get(wanted) ?? 1

		while (taken.has(keyOf(free))) {
			free = withNumber(name, ++number, kind)
		}

		taken.set(keyOf(free), 1).set(wanted, number)

		return free
	}
}
