/** A file on this device, from a picker, the camera or the scanner. */
export type LocalFile = {
	/** Usable as an image's source. */
	uri: string
	name: string
	size: number
	mime: string
	modifiedAt?: string
	/** The contents, in a browser. */
	blob?: Blob
}

export type FileChoice = { types?: string[]; multiple?: boolean }

/** What another app is to do with a file. */
export type Handover = "view" | "share"

export const UNKNOWN_MIME = "application/octet-stream"

/** Systems give milliseconds, and 0 or nothing when they do not know. */
export function toModifiedAt(lastModified: number | null | undefined): string | undefined {
	return lastModified ? new Date(lastModified).toISOString() : undefined
}
