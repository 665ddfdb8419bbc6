import contentDisposition from "content-disposition"

/** Headers that make a reply a download under its real name, with an ASCII name for clients that know no other. */
export function attachmentHeaders(name: string, mime: string): Record<string, string> {
	return {
		"content-type": mime,
		"content-disposition": contentDisposition(name.replaceAll("\\", "_"), { fallback: name.replace(/[^\x20-\x7e]|["%\\]/gu, "_") })
	}
}
