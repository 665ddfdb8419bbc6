/** A file on this device, from a picker, the camera or the scanner. */
export type LocalFile = {
	/** Usable as an image's source. */
	uri: string
	name: string
	size: number
	mime: string
	/** "a/b/c.txt", when a whole folder was chosen. */
	relativePath?: string
	/** The contents, in a browser. */
	blob?: Blob
}

export type FileChoice = { types?: string[]; multiple?: boolean }

export const UNKNOWN_MIME = "application/octet-stream"
