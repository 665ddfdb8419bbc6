import type { ArchiveItem } from "@bcs/shared/api/archive"
import { keyBy } from "es-toolkit"
import type { FastifyReply, FastifyRequest } from "fastify"
import { visibleItems } from "@/core/access/access"
import { leftOutNotice } from "@/core/access/leftOutNotice"
import { holdLockedFolder } from "@/core/access/markedFolders"
import { recordAudit } from "@/core/audit/recordAudit"
import { sendExport } from "@/core/audit/sendExport"
import { passGate } from "@/core/gate/passGate"
import { forEachItem } from "@/core/tree/candidates"
import { itemModifiedAt } from "@/core/tree/items.queries"
import { createSpool, type Spool } from "@/platform/spool"
import { mapAhead } from "@/platform/workAhead"
import { zipStream, type ZipEntry } from "@/platform/zip"
import { withBytes, type StoredEntry } from "@/platform/zipEntries"
import { listArchive, type Listed } from "./listArchive"

// A batch is audited before its first byte is sent, so these bound what the log overstates of a download that is cancelled.
const BATCH = { items: 250, bytes: 16 * 2 ** 20 }
const BATCHES_AHEAD = 2

const NEWLINE = 0x0a

async function* spooledItems(spool: Spool): AsyncGenerator<Listed[]> {
	let rest = Buffer.of()

	for await (const piece of spool.read()) {
		rest = Buffer.concat([rest, piece])

		for (let end = rest.indexOf(NEWLINE); end >= 0; end = rest.indexOf(NEWLINE)) {
			yield JSON.parse(rest.toString("utf8", 0, end))

			rest = rest.subarray(end + 1)
		}
	}
}

async function* inBatches(pages: AsyncIterable<Listed[]>): AsyncGenerator<Listed[]> {
	const batch: Listed[] = []
	let bytes = 0

	for await (const page of pages) {
		for (const item of page) {
			bytes += item.size

			if (batch.push(item) === BATCH.items || bytes >= BATCH.bytes) {
				bytes = 0

				yield batch.splice(0)
			}
		}
	}

	yield batch
}

/** Checks a batch against the rights of this moment, and audits its files. What was deleted or hidden since the listing is left out. */
async function admit(request: FastifyRequest, batch: Listed[], archive: string): Promise<StoredEntry[]> {
	const context = await passGate(request.context, request.context.caller.tokenHash, request.address, request)

	const { rows } = await forEachItem(
		batch.map(item => item.id),
		only =>
			visibleItems(context, { only })
				.leftJoin("fileVersions as version", "version.id", "item.currentVersionId")
				.select(["item.id", "item.name", "item.size", itemModifiedAt.as("savedAt"), "version.number", "version.objectKey"])
	).execute(context.db)

	const visible = keyBy(rows, row => row.id)
	const files = rows.filter(row => row.objectKey !== null)

	await Promise.all(
		files.map(({ id, name, number }) => recordAudit(context, "download", { type: "file", id }, { name, version: number, archive }))
	)

	// By the batch, as a file that was selected along with its folder has two paths.
	return batch.flatMap(({ id, path }) => {
		const { savedAt, objectKey, size = 0 } = visible[id] ?? {}

		return savedAt ? [{ name: path, savedAt, object: objectKey ? { fileId: id, objectKey, size } : null }] : []
	})
}

async function* entriesOf(request: FastifyRequest, spool: Spool, archive: string, items: ArchiveItem[]): AsyncGenerator<ZipEntry> {
	for await (const entries of mapAhead(inBatches(spooledItems(spool)), BATCHES_AHEAD, batch => admit(request, batch, archive))) {
		yield* withBytes(request.context, entries)
	}

	const selectedIds = items.map(item => item.id)

	if (await holdLockedFolder(request.context, selectedIds)) {
		yield leftOutNotice(request.context.now())
	}
}

/** The listing waits in a temporary file, so that no connection to the database is held while bytes stream. */
export async function sendArchive(request: FastifyRequest, reply: FastifyReply, items: ArchiveItem[]): Promise<void> {
	const spool = createSpool()

	try {
		const name = await listArchive(request.context, items, page => spool.add(Buffer.from(`${JSON.stringify(page)}\n`)))

		await sendExport(reply, name, "application/zip", zipStream(entriesOf(request, spool, name, items)))
	} finally {
		await spool.close()
	}
}
