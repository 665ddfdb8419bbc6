import { sql } from "kysely"
import type { Context } from "@/platform/context"
import { enqueue, type JobType } from "@/platform/jobs/job"

export type VoucherToRead = { orgId: string; voucherId: string }

/** Any change to a voucher's file queues this job. The vouchers feature runs it. */
export const recogniseVoucher: JobType<VoucherToRead> = { name: "recognise_voucher", maxAttempts: 4 }

/** The queue's priority is a smallint. */
const MAX_BACKLOG = 10_000

/** An organisation's priority is its backlog, so that one company's thousand scans do not hold up another's first. */
export async function queueRecognition({ db, caller }: Context, vouchers: string | string[]): Promise<void> {
	const { orgId } = caller
	const ids = [vouchers].flat()

	await sql`update vouchers set ocr_status = 'queued' where id = any(${ids})`.execute(db)

	const { rows } = await sql<{ backlog: number }>`
		select count(*) as backlog from (select from vouchers where org_id = ${orgId} and ocr_status = 'queued' limit ${MAX_BACKLOG}) queued`.execute(
		db
	)

	for (const voucherId of ids) {
		await enqueue(db, recogniseVoucher, { orgId, voucherId }, { priority: rows[0]?.backlog, key: `voucher:${voucherId}` })
	}
}
