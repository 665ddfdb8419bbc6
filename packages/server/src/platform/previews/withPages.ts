import { fileTypeFromBuffer } from "file-type"
import { MAX_DECODE_BYTES, MAX_PAGES } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { openPdf } from "./openPdf"
import { openHeic, openPicture } from "./openPicture"
import type { Pages } from "./pages"

async function open(bytes: Buffer): Promise<Pages> {
	const type = await fileTypeFromBuffer(bytes)

	if (type?.ext === "heic") {
		return openHeic(bytes)
	}

	// Some programs write a few bytes ahead of a PDF's header, and viewers accept that.
	return type?.mime.startsWith("image/") ? openPicture(bytes) : openPdf(bytes)
}

/** Opens a picture or a PDF by what its bytes are, whatever it was called. */
export async function withPages<Result>(bytes: Buffer, use: (pages: Pages) => Promise<Result>): Promise<Result> {
	if (bytes.length > MAX_DECODE_BYTES) {
		throw new UnreadableError("too_large", "The file is too large to decode.")
	}

	const pages = await open(bytes)

	try {
		if (pages.count > MAX_PAGES) {
			throw new UnreadableError("too_large", `The file has ${pages.count} pages.`)
		}

		return await use(pages)
	} finally {
		await pages.close()
	}
}
