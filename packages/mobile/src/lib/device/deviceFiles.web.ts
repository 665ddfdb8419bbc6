import { type LocalFile, UNKNOWN_MIME } from "@/lib/device/localFile"
import { isNamed, locate, openSlot } from "@/lib/device/originFiles.web"
import { runFileJob } from "@/lib/device/runFileJob.web"
import { TransferError } from "@/lib/transport/transferError"

const LINK_LIFE_MS = 60_000

/** Chosen files are not copied, so they can be read only until the page is closed. */
const held = new Map<string, LocalFile>()

function hasStorage(): Promise<boolean> {
	// Missing on a page served without HTTPS, and refused in some private windows.
	return Promise.resolve(navigator.storage?.getDirectory()).then(Boolean, () => false)
}

export async function requireStorage(bytes: number): Promise<void> {
	if (!(await hasStorage())) {
		throw new TransferError("noStorage")
	}

	const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()

	if (quota - usage < bytes) {
		throw new TransferError("deviceFull")
	}
}

export async function holdFile(slot: string, file: LocalFile): Promise<void> {
	held.set(slot, file)
}

export async function keepFile(slot: string, { blob, size }: LocalFile): Promise<void> {
	await requireStorage(size)

	// Asks the browser not to evict these files when its disk runs low.
	void navigator.storage.persist()

	const handle = await openSlot(slot, { create: true })

	try {
		await blob?.stream().pipeTo(await handle.createWritable())
	} catch (error) {
		throw new TransferError(isNamed(error, "QuotaExceededError") ? "deviceFull" : "sourceGone")
	}

	if ((await handle.getFile()).size !== size) {
		throw new TransferError("deviceFull")
	}
}

async function read(slot: string): Promise<File | null> {
	return openSlot(slot).then(
		handle => handle.getFile(),
		() => null
	)
}

export async function storedFile(slot: string, { name, mime }: Pick<LocalFile, "name" | "mime">): Promise<LocalFile | null> {
	const blob = held.get(slot)?.blob ?? (await read(slot))

	return blob && { name, mime, uri: "", size: blob.size, blob }
}

export async function keepText(slot: string, text: string): Promise<void> {
	await new Blob([text]).stream().pipeTo(await (await openSlot(slot, { create: true })).createWritable())
}

export async function storedText(slot: string): Promise<string | undefined> {
	return (await read(slot))?.text()
}

export async function discardStored(slot: string): Promise<void> {
	if (held.delete(slot) || !(await hasStorage())) {
		return
	}

	const { folder, name } = await locate(slot)

	await folder
		.removeEntry(name, { recursive: true })
		.catch(error => (isNamed(error, "NotFoundError") ? undefined : Promise.reject(error)))
}

export function discardPicked(): void {
	held.clear()
}

export function discardCaptures(): void {}

export function releaseFile({ uri }: LocalFile): void {
	URL.revokeObjectURL(uri)
}

export async function sha256Of(slot: string, signal: AbortSignal): Promise<string> {
	return (await runFileJob({ job: "hash", slot }, signal)).sha256 ?? ""
}

/** Saves the file as the browser saves any download. */
export async function handOver(slot: string, { name }: Pick<LocalFile, "name" | "mime">): Promise<void> {
	const file = await read(slot)

	if (!file) {
		throw new TransferError("copyGone")
	}

	// Given its real type, a stored HTML file could run scripts as this origin.
	const href = URL.createObjectURL(file.slice(0, file.size, UNKNOWN_MIME))

	Object.assign(document.createElement("a"), { href, download: name }).click()
	setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS)
}
