import { openFileInput } from "@/lib/device/fileInput.web"
import type { LocalFile } from "@/lib/device/localFile"

export async function takePhoto(): Promise<LocalFile | null> {
	const [photo] = await openFileInput({ accept: "image/*", capture: "environment" })

	return photo ?? null
}

/** A browser has no scanner, so the pages are chosen as pictures. */
export function scanDocument(): Promise<LocalFile[]> {
	return openFileInput({ accept: "image/*", multiple: true })
}

export async function recoverPhotos(): Promise<LocalFile[]> {
	return []
}
