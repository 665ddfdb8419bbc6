import { uniq } from "es-toolkit/array/uniq"
import { askForFiles, describeFile } from "@/lib/device/fileInput.web"
import type { LocalFile } from "@/lib/device/localFile"
import type { DropWatch, Picked, PickedEntry } from "@/lib/device/pickedEntry"

/** The picker gives only files. Chrome's newer one would give folders too, but silently leaves out files that it thinks unsafe. */
export const pickerSeesEmptyFolders: boolean = false

/** Null when the member cancels. */
export async function chooseFolder(): Promise<Picked | null> {
	const files = await askForFiles({ webkitdirectory: true })
	const names = uniq(files.map(file => file.webkitRelativePath.split("/")[0] ?? ""))
	const read = async (): Promise<PickedEntry[]> =>
		files.map(file => ({ path: file.webkitRelativePath, kind: "file", file: describeFile(file) }))

	return files.length > 0 ? { names, read } : null
}

async function childrenOf(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
	const reader = folder.createReader()
	const children: FileSystemEntry[] = []

	// Each call gives up to a hundred, and the last gives none.
	for (let count = -1; count < children.length;) {
		count = children.length
		children.push(...(await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject))))
	}

	return children
}

async function walk(entry: FileSystemEntry, path: string): Promise<PickedEntry[]> {
	try {
		if (entry.isFile) {
			const file = await new Promise<File>((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject))

			return [{ path, kind: "file", file: describeFile(file) }]
		}

		const children = await childrenOf(entry as FileSystemDirectoryEntry)
		const below = await Promise.all(children.map(child => walk(child, `${path}/${child.name}`)))

		return [{ path, kind: "folder" }, ...below.flat()]
	} catch {
		return [{ path, kind: "unreadable" }]
	}
}

/** The items can be taken only while the event lasts. A file that is not on disk, such as a mail's attachment, has no entry. */
function takeDropped({ items }: DataTransfer): Picked {
	const dropped = Array.from(items).flatMap(item => {
		const entry = item.webkitGetAsEntry()
		const file = item.getAsFile()

		if (entry) {
			return { name: entry.name, read: () => walk(entry, entry.name) }
		}

		return file ? { name: file.name, read: (): PickedEntry[] => [{ path: file.name, kind: "file", file: describeFile(file) }] } : []
	})

	return { names: dropped.map(({ name }) => name), read: async () => (await Promise.all(dropped.map(({ read }) => read()))).flat() }
}

/** Takes files and folders dropped anywhere on the page, until the returned function is called. */
export function watchDrops({ onOver, onDrop }: DropWatch): () => void {
	const watching = new AbortController()
	let depth = 0

	function listen(type: "dragenter" | "dragover" | "dragleave" | "drop", handle: (data: DataTransfer) => void): void {
		const listener = (event: DragEvent): void => {
			if (event.dataTransfer?.types.includes("Files")) {
				event.preventDefault()
				handle(event.dataTransfer)
			}
		}

		window.addEventListener(type, listener, { signal: watching.signal })
	}

	// Each element under the pointer is entered before the last is left.
	listen("dragenter", () => onOver(++depth > 0))
	listen("dragleave", () => onOver((depth = Math.max(0, depth - 1)) > 0))
	listen("dragover", data => (data.dropEffect = "copy"))
	listen("drop", data => {
		depth = 0
		onOver(false)
		onDrop(takeDropped(data))
	})

	return () => watching.abort()
}

export async function readPicked({ blob }: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
	return new Uint8Array(await new Response(blob).arrayBuffer())
}
