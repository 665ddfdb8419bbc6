import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { sql } from "kysely"
import { asOperator, inTransaction, type Context } from "@/platform/context"
import type { ObjectRef } from "@/platform/blobs/contents"
import { MAX_DECODE_BYTES } from "@/platform/decoder/limits"
import type { ScanQuality, VoucherReading } from "@/platform/decoder/results"
import { UnreadableError } from "@/platform/decoder/unreadable"
import { enqueue, type Job } from "@/platform/jobs/job"
import { applyReading } from "./applyReading"
import { lockVoucher } from "./vouchers.queries"

type Outcome = { quality?: ScanQuality; reading?: VoucherReading }

/** The queue's priority is a smallint. */
const MAX_BACKLOG = 10_000

/** A file that cannot be read is an outcome. Any other failure is thrown for the queue to try again, until the last attempt. */
async function decode(context: Context, object: ObjectRef, isLast: boolean): Promise<Outcome> {
	const outcome: Outcome = {}

	if (object.size > MAX_DECODE_BYTES) {
		return outcome
	}

	try {
		const bytes = await context.contents.readAll(context.caller.orgId, object)

		outcome.quality = await context.decoder.inspectScan(bytes)
		outcome.reading = await context.decoder.readVoucher(bytes, { today: dateInJapan(context.now()) })
	} catch (error) {
		if (!(error instanceof UnreadableError) && !isLast) {
			throw error
		}

		context.log.info({ err: error }, "a voucher could not be read")
	}

	return outcome
}

export const recogniseVoucherJob: Job<{ orgId: string; voucherId: string }> = {
	name: "recognise_voucher",
	lane: "recognition",
	maxAttempts: 4,
	async run(services, { orgId, voucherId }, { isLast }) {
		const context = asOperator(services, orgId)

		const file = await services.db
			.selectFrom("vouchers")
			.innerJoin("items", "items.id", "vouchers.fileId")
			.innerJoin("fileVersions as version", "version.id", "items.currentVersionId")
			.select(["items.name", "version.objectKey", "version.size", "version.sha256"])
			.where("vouchers.id", "=", voucherId)
			.where("vouchers.ocrStatus", "=", "queued")
			.executeTakeFirst()

		if (!file) {
			return
		}

		const { quality, reading } = await decode(context, file, isLast)

		await inTransaction(context, async transaction => {
			const voucher = await lockVoucher(transaction, orgId, voucherId)

			// Another run got here first, or the file was replaced and has a job of its own.
			if (voucher.ocrStatus !== "queued" || voucher.sha256 !== file.sha256) {
				return
			}

			if (reading) {
				await applyReading(transaction, { ...voucher, name: file.name }, reading)
			}

			await transaction.db
				.updateTable("vouchers")
				.set({
					ocrStatus: reading ? "done" : "failed",
					phone: reading?.phoneNumbers[0] ?? null,
					lowResolution: quality?.lowResolution ?? false,
					notColour: quality?.colour === false
				})
				.where("id", "=", voucherId)
				.execute()
		})
	}
}

/** An organisation's priority is its backlog, so that one company's thousand scans do not hold up another's first. */
export async function queueRecognition({ db, caller }: Context, voucherId: string): Promise<void> {
	const { orgId } = caller

	await db.updateTable("vouchers").set({ ocrStatus: "queued" }).where("id", "=", voucherId).execute()

	const { rows } = await sql<{ backlog: number }>`
		select count(*) as backlog from (select from vouchers where org_id = ${orgId} and ocr_status = 'queued' limit ${MAX_BACKLOG}) queued`.execute(
		db
	)

	await enqueue(db, recogniseVoucherJob, { orgId, voucherId }, { priority: rows[0]?.backlog, key: `voucher:${voucherId}` })
}
