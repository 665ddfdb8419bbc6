import { MAX_NAME_LENGTH } from "@bcs/shared/rules/limits"
import { splitExtension } from "@bcs/shared/rules/names"
import { sumBy } from "es-toolkit"
import mimeTypes from "mime"
import type { RequestContext } from "@/platform/context"
import { MAX_DECODE_BYTES } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { zipStream, type ZipEntry } from "@/platform/zip"
import type { Received, ReceivedFile } from "./receiveFiles"

async function asPdf({ contents, decoder, caller }: RequestContext, pages: ReceivedFile[]): Promise<Buffer | null> {
	if (sumBy(pages, page => page.size) > MAX_DECODE_BYTES) {
		return null
	}

	try {
		return await decoder.joinPages(await Promise.all(pages.map(page => contents.readAll(caller.orgId, page))))
	} catch (error) {
		if (error instanceof UnreadableError) {
			return null
		}

		throw error
	}
}

async function* numbered({ contents, caller, now }: RequestContext, pages: ReceivedFile[]): AsyncGenerator<ZipEntry> {
	for (const [index, page] of pages.entries()) {
		const name = `${String(index + 1).padStart(3, "0")}.${mimeTypes.getExtension(page.mime) ?? "bin"}`

		yield { name, savedAt: now(), body: await contents.read(caller.orgId, page) }
	}
}

/** One file of a scan's pages, with no page recompressed. Pages that a PDF cannot hold are kept whole in a ZIP rather than refused. */
export async function joinScan(context: RequestContext, pages: Received<unknown>["files"]): Promise<ReceivedFile> {
	const { contents, caller, queues } = context

	const joined = await queues.decoders({ company: caller.orgId, member: caller.userId }, async () => {
		const pdf = await asPdf(context, pages)

		return pdf && contents.write(caller.orgId, [pdf])
	})

	const object = joined ?? (await contents.write(caller.orgId, zipStream(numbered(context, pages))))

	return { ...object, filename: pages[0].filename, mime: joined ? "application/pdf" : "application/zip" }
}

export function nameOfJoined(name: string, mime: string): string {
	const ending = `.${mimeTypes.getExtension(mime)}`
	const { stem, extension } = splitExtension(name)
	const kept = Array.from(mimeTypes.getType(extension) ? stem : name).slice(0, MAX_NAME_LENGTH - ending.length)

	return kept.join("") + ending
}
