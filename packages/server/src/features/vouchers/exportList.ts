import { Readable } from "node:stream"
import type { VoucherList } from "@bcs/shared/api/vouchers"
import { voucherListName } from "@bcs/shared/rules/vouchers"
import { keyBy } from "es-toolkit"
import { recordAudit } from "@/core/audit/recordAudit"
import type { RequestContext } from "@/platform/context"
import { csvLines } from "@/platform/csv"
import { eachPage } from "@/platform/database/paging"
import { INDEX_HEADER, indexRow } from "./exportTables"
import { pathOf } from "./exportVouchers"
import { searchVouchers, totalVouchers } from "./searchVouchers"

const BATCH = 500

async function* linesOf(context: RequestContext, list: VoucherList): AsyncGenerator<Buffer> {
	let serial = 0

	yield csvLines([INDEX_HEADER], { isHeader: true })

	for await (const { items } of eachPage(cursor => searchVouchers(context, { ...list, cursor, limit: BATCH }))) {
		const versions = await context.db
			.selectFrom("fileVersions")
			.select(["id", "number", "mime", "sha256"])
			.where(eb => eb("id", "=", eb.fn.any(eb.val(items.map(voucher => voucher.currentVersionId)))))
			.execute()

		const versionOf = keyBy(versions, version => version.id)

		yield csvLines(
			items.flatMap(voucher => {
				const version = versionOf[voucher.currentVersionId]

				serial++

				return version ? [indexRow(serial, voucher, version.number, { ...version, path: pathOf(serial, voucher, version) })] : []
			})
		)
	}
}

/** The full export's `index.csv`, without the originals. */
export async function exportList(context: RequestContext, list: VoucherList): Promise<{ name: string; body: Readable }> {
	const { count, complete } = await totalVouchers(context, list)

	await recordAudit(context, "export", { type: "vouchers", id: context.caller.orgId }, { name: "vouchers.csv", filter: list, count })

	return { name: voucherListName(context.now(), complete), body: Readable.from(linesOf(context, list)) }
}
