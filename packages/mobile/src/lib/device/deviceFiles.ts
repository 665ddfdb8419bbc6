import { splitExtension } from "@bcs/shared/rules/names"
import { CryptoDigestAlgorithm, digest } from "expo-crypto"
import { Directory, File, FileMode, Paths } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import { createHash } from "react-native-quick-crypto"
import type { Handover, LocalFile } from "@/lib/device/localFile"
import { TransferError } from "@/lib/transport/transferError"

// A slot, such as "downloads/<version id>", is a folder that holds one file. So the file is found without knowing its name.

const CHUNK_BYTES = 1024 * 1024
const BUSY_MS = 8
const SPARE_BYTES = 16 * 1024 * 1024
const MAX_NAME_BYTES = 255
const FLAG_GRANT_READ_URI_PERMISSION = 1

/** Where the pickers leave their copies, and iOS the body of an upload that was killed. */
const PICKED = ["DocumentPicker", "ImagePicker", "forms", "uploads"]

export function folderOf(slot: string): Directory {
	return new Directory(Paths.document, slot)
}

export function fileIn(slot: string): File {
	const folder = folderOf(slot)

	return (folder.exists ? folder.list() : []).find(item => item instanceof File) ?? new File(folder, "content")
}

export function isShortOf(bytes: number): boolean {
	// iOS gives null when it cannot tell.
	return (Paths.availableDiskSpace ?? Infinity) < bytes + SPARE_BYTES
}

/** What iOS reports as free leaves out the caches and synced photos that it clears on demand, often many gigabytes. There only a try tells. */
export function requireRoom(bytes: number): void {
	if (Platform.OS !== "ios" && isShortOf(bytes)) {
		throw new TransferError("deviceFull")
	}
}

/** Runs a write of this size. The system's errors come as text in the member's language, so the free space says why one failed. */
export async function withRoom<Result>(bytes: number, write: () => Promise<Result>): Promise<Result> {
	requireRoom(bytes)

	try {
		return await write()
	} catch (error) {
		throw !(error instanceof TransferError) && isShortOf(bytes) ? new TransferError("deviceFull") : error
	}
}

export type ByteSpan = { offset: number; length: number }

/** Reading blocks the screen's thread, so it pauses for a frame every few milliseconds. */
export async function readInChunks(file: File, take: (chunk: Uint8Array) => void, signal: AbortSignal, span?: ByteSpan): Promise<void> {
	const handle = file.open(FileMode.ReadOnly)
	let busySince = Date.now()
	let left = span?.length ?? Infinity

	// On iOS a chunk lies in native memory that Hermes does not count, so nothing would make it collect them. The copy does.
	const next = (): Uint8Array => handle.readBytes(Math.min(CHUNK_BYTES, left)).slice()

	try {
		if (span) {
			handle.offset = span.offset
		}

		for (let chunk = next(); chunk.length > 0; chunk = left > 0 ? next() : new Uint8Array()) {
			left -= chunk.length
			take(chunk)

			if (Date.now() - busySince >= BUSY_MS) {
				await new Promise(resolve => setTimeout(resolve))

				busySince = Date.now()
			}

			if (signal.aborted) {
				throw new TransferError("interrupted")
			}
		}
	} finally {
		handle.close()
	}
}

function emptySlot(slot: string): File {
	folderOf(slot).create({ intermediates: true, idempotent: true })

	return fileIn(slot)
}

/** Takes over a picker's copy until it has been uploaded. */
export async function holdFile(slot: string, file: LocalFile): Promise<void> {
	await new File(file.uri).move(emptySlot(slot))
}

/** Keeps a copy that survives a restart. */
export async function keepFile(slot: string, file: LocalFile): Promise<void> {
	await withRoom(file.size, () => new File(file.uri).copy(emptySlot(slot)))
}

export async function storedFile(slot: string, facts: Pick<LocalFile, "name" | "mime">): Promise<LocalFile | null> {
	const file = fileIn(slot)

	return file.exists ? { name: facts.name, mime: facts.mime, uri: file.uri, size: file.size } : null
}

export async function keepText(slot: string, text: string): Promise<void> {
	emptySlot(slot).write(text)
}

export async function storedText(slot: string): Promise<string | undefined> {
	const file = fileIn(slot)

	return file.exists ? file.text() : undefined
}

/** Takes a slot, or a folder of slots. */
export async function discardStored(slot: string): Promise<void> {
	removeFolder(folderOf(slot))
}

export function discardPicked(): void {
	PICKED.forEach(name => removeFolder(new Directory(Paths.cache, name)))
}

/** Only at a start: when a session ends, pages just scanned may still be on their way to the outbox. */
export function discardCaptures(): void {
	removeFolder(new Directory(Paths.cache, "captures"))
}

/** Deletes a picker's or the camera's copy, once another is safe. */
export function releaseFile({ uri }: LocalFile): void {
	new File(uri).delete()
}

function removeFolder(folder: Directory): void {
	if (folder.exists) {
		folder.delete()
	}
}

export async function sha256Of(slot: string, signal: AbortSignal): Promise<string> {
	const file = fileIn(slot)

	if (file.size <= CHUNK_BYTES) {
		const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await file.bytes()))

		return Array.from(sum, byte => byte.toString(16).padStart(2, "0")).join("")
	}

	const hash = createHash("sha256")

	await readInChunks(file, chunk => hash.update(chunk), signal)

	return hash.digest("hex")
}

/** A name may have 255 characters, and a phone's disk takes 255 bytes. */
function fitName(name: string): string {
	const { stem, extension } = splitExtension(name)
	const characters = Array.from(stem)

	while (new TextEncoder().encode(characters.join("") + extension).length > MAX_NAME_BYTES) {
		characters.pop()
	}

	return characters.join("") + extension
}

/** Opens the system's sheet, from which the file is sent or saved. Only that of iOS also opens it, so Android has `view`. */
export async function handOver(slot: string, { name, mime }: Pick<LocalFile, "name" | "mime">, to: Handover): Promise<void> {
	const file = fileIn(slot)
	// Encoded here, as the library's own joining leaves [ ] ^ | in the address.
	const named = new File(`${folderOf(slot).uri.replace(/\/$/, "")}/${encodeURIComponent(fitName(name))}`)

	if (!file.exists) {
		throw new TransferError("copyGone")
	}

	if (!named.exists) {
		await file.move(named)
	}

	const share = (): Promise<void> => shareAsync(named.uri, { mimeType: mime, dialogTitle: name })

	if (Platform.OS === "android" && to === "view") {
		const intent = { data: named.contentUri, type: mime, flags: FLAG_GRANT_READ_URI_PERMISSION }

		// It is refused where no app shows this type.
		await startActivityAsync("android.intent.action.VIEW", intent).catch(share)
	} else {
		await share()
	}
}
