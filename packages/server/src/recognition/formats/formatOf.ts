import { mainPartPath } from "@/platform/previews/office/parts"

/** "pages" is a PDF or a picture, and also whatever is unknown, which then fails to open as one. */
export type Format = "pages" | "excel" | "word" | "xml" | "mail"

const OFFICE_FOLDERS: Record<string, Format> = { xl: "excel", word: "word" }

const MAIL_HEADERS = [/^([\w-]+:|From )/, /^from:/im, /^(date|subject|mime-version):/im]

// Servers add many long headers ahead of the sender's own.
const HEAD_BYTES = 2 ** 17

/** By what the bytes are, whatever the file was called. */
export function formatOf(bytes: Buffer): Format {
	const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTES)).trimStart()

	if (head.startsWith("PK\x03\x04")) {
		return OFFICE_FOLDERS[mainPartPath(bytes, "").split("/")[0] ?? ""] ?? "pages"
	}

	if (head.slice(0, 1024).includes("%PDF-")) {
		return "pages"
	}

	return head.startsWith("<") ? "xml" : MAIL_HEADERS.every(header => header.test(head)) ? "mail" : "pages"
}
