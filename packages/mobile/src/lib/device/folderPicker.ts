import { noop } from "es-toolkit/function/noop"
import { delay } from "es-toolkit/promise/delay"
import { Directory, File } from "expo-file-system"
import { ExplainedError } from "@/lib/api/errorText"
import { type LocalFile, toModifiedAt, UNKNOWN_MIME } from "@/lib/device/localFile"
import type { DropWatch, Picked, PickedEntry } from "@/lib/device/pickedEntry"
import { t } from "@/lib/i18n/i18n"

export const pickerSeesEmptyFolders: boolean = true

// The library takes names from addresses, and Android's other providers put ids of their own there.
const ANDROID_STORAGE = "content://com.android.externalstorage.documents/"

/** A folder at the top of an Android volume is called "primary:Documents". */
function nameOf({ uri, name }: Directory): string {
	return uri.startsWith(ANDROID_STORAGE) && !/%2F/i.test(uri) ? name.replace(/^[^:]*:(?=.)/, "") : name
}

function toLocalFile({ uri, name, size, type, lastModified }: File): LocalFile {
	return { uri, name, size, mime: type || UNKNOWN_MIME, modifiedAt: toModifiedAt(lastModified) }
}

async function walk(place: Directory | File, path: string, found: PickedEntry[]): Promise<PickedEntry[]> {
	// Every call blocks, so the screen gets a turn now and then.
	if (found.length % 50 === 0) {
		await delay(0)
	}

	try {
		const children = place instanceof File ? [] : place.list()

		found.push(place instanceof File ? { path, kind: "file", file: toLocalFile(place) } : { path, kind: "folder" })

		for (const child of children) {
			await walk(child, `${path}/${child.name}`, found)
		}
	} catch {
		found.push({ path, kind: "unreadable" })
	}

	return found
}

/** Null when the member cancels. */
export async function chooseFolder(): Promise<Picked | null> {
	const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
		error.code?.endsWith("_CANCELLED") ? null : Promise.reject(error)
	)

	if (folder?.uri.startsWith("content:") && !folder.uri.startsWith(ANDROID_STORAGE)) {
		throw new ExplainedError(t("moveIn.notOnDevice"))
	}

	return folder && { names: [nameOf(folder)], read: () => walk(folder, nameOf(folder), []) }
}

/** Nothing can be dropped on a phone. */
export function watchDrops(_watch: DropWatch): () => void {
	return noop
}

export function readPicked({ uri }: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
	return new File(uri).bytes()
}
