import fs from "node:fs"
import { basename, dirname, join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

// The native half of expo-file-system, on this machine's disk. The library's own JavaScript runs on top of it.

type Creating = { intermediates?: boolean; idempotent?: boolean }

export function requireFreeBytes(size: number) {
	if (size > phone.freeBytes) {
		throw new Error("十分な空き領域がありません。")
	}
}

class Place {
	constructor(public uri: string) {}

	get path() {
		return fileURLToPath(this.uri)
	}

	get exists() {
		return fs.existsSync(this.path)
	}

	/** Android reads the address with java.net.URI, which refuses these. */
	validatePath() {
		if (/[[\]^| ]/.test(this.uri)) {
			throw new Error(`Illegal character in path: ${this.uri}`)
		}
	}

	delete() {
		fs.rmSync(this.path, { recursive: true })
	}
}

export class FileSystemDirectory extends Place {
	create({ intermediates, idempotent }: Creating = {}) {
		if (!this.exists || !idempotent) {
			fs.mkdirSync(this.path, { recursive: intermediates })
		}
	}

	listAsRecords() {
		return fs.readdirSync(this.path, { withFileTypes: true }).map(entry => ({
			isDirectory: entry.isDirectory(),
			uri: pathToFileURL(join(this.path, entry.name)).href.replace(/[[\]^|]/g, encodeURIComponent)
		}))
	}
}

export async function pickDirectoryAsync() {
	return phone.pickedFolder
		? { uri: pathToFileURL(phone.pickedFolder).href }
		: Promise.reject(Object.assign(new Error("Cancelled"), { code: "ERR_PICKER_CANCELLED" }))
}

export class FileSystemFile extends Place {
	get size() {
		return this.exists ? fs.statSync(this.path).size : 0
	}

	get lastModified() {
		return this.exists ? Math.floor(fs.statSync(this.path).mtimeMs) : null
	}

	create({ intermediates }: Creating = {}) {
		if (intermediates) {
			fs.mkdirSync(dirname(this.path), { recursive: true })
		}

		fs.writeFileSync(this.path, "", { flag: "wx" })
	}

	get contentUri() {
		return this.uri.replace("file://", "content://app")
	}

	write(text: string) {
		fs.writeFileSync(this.path, text)
	}

	async text() {
		return fs.readFileSync(this.path, "utf8")
	}

	async bytes() {
		phone.largestRead = Math.max(phone.largestRead, this.size)

		return new Uint8Array(fs.readFileSync(this.path))
	}

	async copy(to: FileSystemFile) {
		requireFreeBytes(this.size)
		fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL)
	}

	async move(to: FileSystemFile) {
		if (to.exists || Buffer.byteLength(basename(to.path)) > 255) {
			throw new Error("The destination exists, or its name is too long")
		}

		fs.renameSync(this.path, to.path)
		this.uri = to.uri
	}

	open(mode: string) {
		const descriptor = fs.openSync(this.path, mode === "r" ? "r" : "r+")

		return {
			offset: 0,
			readBytes(length: number) {
				const room = new Uint8Array(length)
				const bytes = room.slice(0, fs.readSync(descriptor, room, { position: this.offset }))

				this.offset += bytes.length
				phone.largestRead = Math.max(phone.largestRead, length)
				phone.nativeBuffers.add(bytes.buffer)

				return bytes
			},
			writeBytes(bytes: Uint8Array) {
				requireFreeBytes(this.offset + bytes.length)
				this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset)
			},
			close: () => fs.closeSync(descriptor)
		}
	}
}
