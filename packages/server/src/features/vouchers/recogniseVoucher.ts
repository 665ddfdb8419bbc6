import { dateInJapan } from "@bcs/shared/rules/japanTime"
import { changeTree } from "@/core/tree/changeTree"
import { recogniseVoucher, type VoucherToRead } from "@/core/tree/queueRecognition"
import { asOperator, type Context } from "@/platform/context"
import type { ObjectRef } from "@/platform/blobs/contents"
import { MAX_DECODE_BYTES } from "@/platform/decoder/limits"
import { UnreadableError } from "@/platform/decoder/unreadable"
import type { Job } from "@/platform/jobs/job"
import { applyReading, type Outcome } from "./applyReading"
import { lockVoucher } from "./vouchers.queries"

/** A file that cannot be read is an outcome. Any other failure is thrown for the queue to try again, until the last attempt. */
async function decode(context: Context, file: ObjectRef & { ownName: string }, isLast: boolean): Promise<Outcome> {
	const outcome: Outcome = {}

	if (file.size > MAX_DECODE_BYTES) {
		return outcome
	}

	try {
		const bytes = await context.contents.readAll(context.caller.orgId, file)

		outcome.quality = await context.decoder.inspectScan(bytes)
		outcome.reading = await context.decoder.readVoucher(bytes, { today: dateInJapan(context.now()), ownNames: [file.ownName] })
	} catch (error) {
		if (!(error instanceof UnreadableError) && !isLast) {
			throw error
		}

		context.log.info({ err: error }, "a voucher could not be read")
	}

	return outcome
}

export const recogniseVoucherJob: Job<VoucherToRead> = {
	...recogniseVoucher,
	workerPool: "recognition",
	async run(services, { orgId, voucherId }, { isLast }) {
		const context = asOperator(services, orgId)

		const file = await services.db
			.selectFrom("vouchers")
			.innerJoin("items", "items.id", "vouchers.fileId")
			.innerJoin("fileVersions as version", "version.id", "items.currentVersionId")
			.innerJoin("organisations", "organisations.id", "vouchers.orgId")
			.select("organisations.name as ownName")
			.select(["items.name", "version.mime", "version.objectKey", "version.size", "version.sha256"])
			.where("vouchers.id", "=", voucherId)
			.where("vouchers.ocrStatus", "=", "queued")
			.executeTakeFirst()

		if (!file) {
			return
		}

		const { quality, reading } = await decode(context, file, isLast)

		await changeTree(context, "shared", async transaction => {
			const voucher = await lockVoucher(transaction, voucherId)

			// Another run got here first, or the file was replaced and has a job of its own.
			if (voucher.ocrStatus !== "queued" || voucher.sha256 !== file.sha256) {
				return
			}

			await applyReading(transaction, { ...voucher, name: file.name, mime: file.mime, ownName: file.ownName }, { quality, reading })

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
