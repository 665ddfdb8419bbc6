import type { Duplicate, VoucherDetail } from "@bcs/shared/api/vouchers"
import { uniqBy } from "es-toolkit"
import type { Reader } from "@/core/access/access"
import { recordView } from "@/core/audit/recordAudit"
import { lookUpIssuer } from "@/features/issuers/issuers.queries"
import type { RequestContext } from "@/platform/context"
import { liveVouchers, loadVouchers, requireVoucher, toVoucher, type VoucherRow } from "./vouchers.queries"

const MAX_DUPLICATES = 5

async function duplicatesOf(reader: Reader, row: VoucherRow): Promise<Duplicate[]> {
	const { txDate, amountYen, searchCounterparty, sha256 } = row
	const others = liveVouchers(reader).select("voucher.id").where("voucher.id", "<>", row.id).limit(MAX_DUPLICATES)
	const sameFile = await others.where("voucher.sha256", "=", sha256).execute()

	const sameAttributes =
		txDate === null || amountYen === null || searchCounterparty === null
			? []
			: await others.where(eb => eb.and({ txDate, amountYen, searchCounterparty })).execute()

	const ids = uniqBy([...sameFile, ...sameAttributes], other => other.id).map(other => other.id)
	const rows = ids.length > 0 ? await loadVouchers(reader, ids.slice(0, MAX_DUPLICATES)) : []

	return rows.map(other => ({ ...toVoucher(other), same: other.sha256 === sha256 ? "file" : "attributes" }))
}

export async function describeVoucher(reader: Reader, id: string): Promise<VoucherDetail> {
	const row = await requireVoucher(reader, id, "view")

	return {
		...toVoucher(row),
		alternatives: row.alternatives ?? { txDate: [], counterparty: [], amountYen: [] },
		issuer: await lookUpIssuer(reader.db, row.registrationNumber),
		duplicates: await duplicatesOf(reader, row),
		differences: row.differences
	}
}

export async function viewVoucher(context: RequestContext, id: string): Promise<VoucherDetail> {
	const voucher = await describeVoucher(context, id)

	await recordView(context, { type: "voucher", id }, { name: voucher.name })

	return voucher
}
