import { MAX_MISSING_LISTED, type MissingOriginals, type VoucherFilter } from "@bcs/shared/api/vouchers"
import { sql } from "kysely"
import type { Reader } from "@/core/access/access"
import { DamagedObjectError } from "@/platform/blobs/damage"
import type { Context } from "@/platform/context"
import { plannerFence } from "@/platform/database/plannerFence"
import type { ZipEntry } from "@/platform/zip"
import { withBytes, type StoredEntry } from "@/platform/zipEntries"
import { matches } from "./voucherConditions"

export type Original = StoredEntry & { voucherId: string; object: { id: string; number: number } }

/** A file up to this size is held in memory. A larger one is read twice. */
const HELD_BYTES = 8 * 2 ** 20

/** A ZIP cannot take back an entry that it has begun, so the whole file is read first. Null if it is lost or damaged. */
async function wholeBody({ contents, caller }: Context, { object }: Original, body: ZipEntry["body"]): Promise<ZipEntry["body"] | null> {
	if (Buffer.isBuffer(body)) {
		return body
	}

	const fitsInMemory = object.size <= HELD_BYTES
	const pieces: Buffer[] = []

	try {
		for await (const piece of body) {
			if (fitsInMemory) {
				pieces.push(piece)
			}
		}
	} catch (error) {
		// A store that cannot be reached has lost nothing, and still breaks the export off.
		if (error instanceof DamagedObjectError) {
			return null
		}

		throw error
	}

	return fitsInMemory ? Buffer.concat(pieces) : contents.read(caller.orgId, object)
}

/** Yields the originals that can be read, and returns the others. They are remembered until an export reads them again. */
export async function* readableOriginals(context: Context, originals: Original[]): AsyncGenerator<ZipEntry, Set<Original>> {
	const { db, caller } = context
	const missing = new Set<Original>()
	let place = 0

	for await (const entry of withBytes(context, originals)) {
		const original = originals[place++] as Original
		const body = await wholeBody(context, original, entry.body)

		if (body) {
			yield { ...entry, body }
		} else {
			missing.add(original)
		}
	}

	const found = originals.filter(original => !missing.has(original)).map(({ object }) => object.id)

	await sql`delete from missing_originals where version_id = any(${found})`.execute(db)

	if (missing.size > 0) {
		const rows = [...missing].map(({ voucherId, object }) => ({
			orgId: caller.orgId,
			voucherId,
			versionId: object.id,
			number: object.number
		}))

		context.log.error({ versionIds: rows.map(row => row.versionId) }, "an export left out originals that are lost or damaged")
		await db
			.insertInto("missingOriginals")
			.values(rows)
			.onConflict(conflict => conflict.doNothing())
			.execute()
	}

	return missing
}

/** For the screen, which cannot look inside a ZIP that it has saved. */
export async function listMissingOriginals(reader: Reader, filter: VoucherFilter): Promise<MissingOriginals> {
	const { rows } = await sql<MissingOriginals["originals"][number] & { count: number }>`
		select voucher.id as voucher_id, voucher.tx_date, voucher.counterparty, voucher.amount_yen, missing.number as version,
			(select name from items where id = voucher.file_id) as name, count(*) over () as count
		from missing_originals missing, lateral (select * from vouchers where id = missing.voucher_id ${plannerFence}) voucher
		where missing.org_id = ${reader.caller.orgId} and ${matches(reader, filter)}
		order by missing.voucher_id desc, missing.number desc limit ${MAX_MISSING_LISTED}`.execute(reader.db)

	return { count: rows[0]?.count ?? 0, originals: rows }
}
